// Package mysqltest gives each test a database of its own on the server that DATABASE_URL names.
package mysqltest

import (
	"context"
	"crypto/rand"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"leselicht/server/internal/mysql"
)

// CreateDatabase creates an empty database, drops it after the test, and returns its URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	name := "leselicht_test_" + strings.ToLower(rand.Text())
	databaseURL, err := EnsureDatabase(t.Context(), name)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, DropDatabase(context.WithoutCancel(t.Context()), name)) })
	return databaseURL
}

// OpenDatabase returns a new, migrated database.
func OpenDatabase(t testing.TB) *mysql.Database {
	t.Helper()
	return OpenURL(t, CreateDatabase(t))
}

// OpenURL connects to an existing database, as another replica would.
func OpenURL(t testing.TB, databaseURL string) *mysql.Database {
	t.Helper()
	database, err := mysql.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	return database
}
