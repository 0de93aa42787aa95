// Package servertest starts the whole server for a test, on a real database, and checks each reply against openapi.yaml.
package servertest

import (
	"log/slog"
	"maps"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leselicht/server/dev/harness"
	"leselicht/server/internal/application"
	"leselicht/server/internal/config"
	"leselicht/server/internal/mysql/mysqltest"
)

// Options changes the defaults: a new database, no ILS, the default library.yaml and the system clock.
type Options struct {
	// Environment adds or overrides variables. Pass another server's DATABASE_URL for a second replica.
	Environment map[string]string
	LibraryYAML string
	Now         func() time.Time
}

// Server is a running instance. It runs no scheduled jobs.
type Server struct {
	URL         string
	Application *application.Application
	Instance    *application.Instance
	// Log holds everything that the instance has logged.
	Log    *harness.LogBuffer
	client *harness.Client
	t      testing.TB
}

// Start starts an instance and stops it after the test.
func Start(t testing.TB, options Options) *Server {
	t.Helper()
	configuration, err := config.Load(buildEnvironment(t, options))
	require.NoError(t, err)
	if options.Now == nil {
		options.Now = time.Now
	}
	log := &harness.LogBuffer{}
	logger := slog.New(slog.NewJSONHandler(log, &slog.HandlerOptions{Level: slog.LevelDebug}))
	app, err := application.Open(t.Context(), configuration, logger, options.Now)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, app.Close()) })

	instance, err := app.StartInstance(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, instance.Close()) })
	httpServer := httptest.NewServer(instance.Handler)
	t.Cleanup(httpServer.Close)
	client := harness.NewClient(httpServer.Listener.Addr().String())
	return &Server{URL: httpServer.URL, Application: app, Instance: instance, Log: log, client: client, t: t}
}

// NewKohaEnvironment returns the variables for a Koha whose API and web catalog share kohaURL.
func NewKohaEnvironment(kohaURL, clientID, clientSecret string) map[string]string {
	return map[string]string{
		"KOHA_URL":           kohaURL,
		"KOHA_OPAC_URL":      kohaURL,
		"KOHA_CLIENT_ID":     clientID,
		"KOHA_CLIENT_SECRET": clientSecret,
	}
}

func buildEnvironment(t testing.TB, options Options) map[string]string {
	t.Helper()
	environment := map[string]string{
		"SESSION_SECRET": "session-secret-of-32-bytes-for-tests",
		"DATA_DIRECTORY": t.TempDir(),
		"LIBRARY_CONFIG": filepath.Join(t.TempDir(), "library.yaml"),
	}
	require.NoError(t, os.WriteFile(environment["LIBRARY_CONFIG"], []byte(options.LibraryYAML), 0o600))
	maps.Copy(environment, options.Environment)
	if environment["DATABASE_URL"] == "" {
		environment["DATABASE_URL"] = mysqltest.CreateDatabase(t)
	}
	return environment
}
