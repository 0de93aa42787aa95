// Package mysqltest gives each test a database of its own on the server that DATABASE_URL names.
package mysqltest

import (
	"cmp"
	"crypto/rand"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"leselicht/server/internal/mysql"
)

const defaultServerURL = "mysql://root@127.0.0.1:3306"

// CreateDatabase creates an empty database, drops it after the test, and returns its URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
	config, err := mysql.ParseURL(serverURL)
	require.NoError(t, err)
	config.DBName = ""
	server, err := sql.Open("mysql", config.FormatDSN())
	require.NoError(t, err)
	server.SetMaxIdleConns(0)

	name := "leselicht_test_" + strings.ToLower(rand.Text())
	_, err = server.Exec("CREATE DATABASE " + name)
	require.NoError(t, err, "create a test database at %s; set DATABASE_URL to use another server", config.Addr)
	t.Cleanup(func() {
		_, err := server.Exec("DROP DATABASE " + name)
		require.NoError(t, err)
		require.NoError(t, server.Close())
	})

	databaseURL, err := url.Parse(serverURL)
	require.NoError(t, err)
	databaseURL.Path = "/" + name
	return databaseURL.String()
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
