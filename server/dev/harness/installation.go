package harness

import (
	"context"
	"os/exec"
	"path/filepath"
)

const sessionSecret = "session-secret-of-32-bytes-for-tests"

// BuildBinary builds the server into outputDirectory and returns the binary's path.
func BuildBinary(ctx context.Context, outputDirectory string) (string, error) {
	path := filepath.Join(outputDirectory, "leselicht")
	_, err := RunCommand(NewCommand(ctx, "", "go", "build", "-o", path, "leselicht/server/cmd/leselicht"))
	return path, err
}

// Installation is the server's binary with its settings. Its commands inherit no environment variable.
type Installation struct {
	BinaryPath    string
	DatabaseURL   string
	DataDirectory string
	// CPUList restricts the commands to some cores, as in NewCommand.
	CPUList string
	// Environment holds further variables.
	Environment map[string]string
}

// NewCommand returns `leselicht arguments...`.
func (i Installation) NewCommand(ctx context.Context, arguments ...string) *exec.Cmd {
	command := NewCommand(ctx, i.CPUList, append([]string{i.BinaryPath}, arguments...)...)
	command.Env = []string{"DATABASE_URL=" + i.DatabaseURL, "DATA_DIRECTORY=" + i.DataDirectory, "SESSION_SECRET=" + sessionSecret}
	for name, value := range i.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// StartServer runs `leselicht serve` on a free port and returns once its index has caught up.
func (i Installation) StartServer(ctx context.Context) (*Server, error) {
	address, err := FindFreeAddress()
	if err != nil {
		return nil, err
	}
	command := i.NewCommand(ctx, "serve")
	command.Env = append(command.Env, "LISTEN_ADDRESS="+address)
	return StartServer(ctx, command, address, "/readyz")
}
