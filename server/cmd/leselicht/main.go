// Command leselicht is the server of the Leselicht app.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"math"
	"os"
	"os/signal"
	"slices"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"leselicht/server/internal/application"
	"leselicht/server/internal/config"
)

// invocation is what a command works with.
type invocation struct {
	application *application.Application
	arguments   []string
	stdout      io.Writer
	stderr      io.Writer
}

type command struct {
	name string
	// parameters is the usage text for the arguments.
	parameters         string
	summary            string
	minArgumentCount   int
	maxArgumentCount   int
	needsSessionSecret bool
	run                func(context.Context, invocation) error
}

var commands = []command{
	{name: "serve", summary: "serve the API and keep the catalog in sync", needsSessionSecret: true, run: runServe},
	{
		name: "import", parameters: "FILE...", summary: "load MARC 21 files into the catalog",
		minArgumentCount: 1, maxArgumentCount: math.MaxInt, run: runImport,
	},
	{
		name: "sync", parameters: "[--full]", summary: "read the catalog's changes, or all of it, from the ILS",
		maxArgumentCount: 2, run: runSync,
	},
	{
		name: "delete-member-data", parameters: "CARD", summary: "revoke a member's sessions and delete their data",
		minArgumentCount: 1, maxArgumentCount: 1, needsSessionSecret: true, run: runDeleteMemberData,
	},
	{name: "check", summary: "check the connection to Koha, its permissions and the fees", run: runCheck},
}

var errUsage = errors.New("unknown command or wrong number of arguments")

func main() {
	// Libraries log through the default logger.
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	os.Exit(runCommandLine(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout, os.Stderr))
}

// runCommandLine returns the exit status.
func runCommandLine(ctx context.Context, arguments []string, environment map[string]string, stdout, stderr io.Writer) int {
	if slices.Contains(arguments, "--help") || slices.Contains(arguments, "-h") || slices.Equal(arguments, []string{"help"}) {
		printUsage(stdout)
		return 0
	}
	selected, err := selectCommand(arguments)
	if err != nil {
		fmt.Fprintf(stderr, "leselicht: %v\n\n", err)
		printUsage(stderr)
		return 2
	}
	if err := runCommand(ctx, selected, environment, invocation{arguments: arguments[1:], stdout: stdout, stderr: stderr}); err != nil {
		fmt.Fprintf(stderr, "leselicht %s: %v\n", selected.name, err)
		return 1
	}
	return 0
}

func selectCommand(arguments []string) (command, error) {
	argumentCount := len(arguments) - 1
	for _, candidate := range commands {
		if argumentCount >= candidate.minArgumentCount && argumentCount <= candidate.maxArgumentCount && arguments[0] == candidate.name {
			return candidate, nil
		}
	}
	return command{}, errUsage
}

func runCommand(ctx context.Context, selected command, environment map[string]string, call invocation) error {
	configuration, err := config.Load(environment)
	if err == nil && selected.needsSessionSecret {
		err = configuration.RequireSessionSecret()
	}
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(call.stderr, &slog.HandlerOptions{Level: configuration.LogLevel}))
	call.application, err = application.Open(ctx, configuration, logger, time.Now)
	if err != nil {
		return err
	}
	return errors.Join(selected.run(ctx, call), call.application.Close())
}

func printUsage(output io.Writer) {
	fmt.Fprintln(output, "Usage: leselicht COMMAND\n\nEach command reads its settings from the environment and migrates the schema first.")
	fmt.Fprintln(output)
	for _, candidate := range commands {
		fmt.Fprintf(output, "  %-26s%s\n", candidate.name+" "+candidate.parameters, candidate.summary)
	}
}

func runServe(ctx context.Context, call invocation) error {
	return call.application.Serve(ctx)
}
