package mysql_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/mysql"
	"leselicht/server/internal/mysql/mysqltest"
)

func TestParseURLDecodesThePassword(t *testing.T) {
	config, err := mysql.ParseURL("mysql://user:p%40ss%2Fword@database.example/name")

	require.NoError(t, err)
	assert.Equal(t, "p@ss/word", config.Passwd)
}

func TestParseURLVerifiesTheCertificateAgainstItsHost(t *testing.T) {
	config, err := mysql.ParseURL("mysql://user@database.example/name?tls=true")

	require.NoError(t, err)
	assert.Equal(t, "database.example", config.TLS.ServerName)
}

func TestParseURLErrorOmitsThePassword(t *testing.T) {
	_, err := mysql.ParseURL("mysql://user:se%cret@database.example/name")

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "cret")
}

func TestEveryMigrationCanRunAgainAfterAnInterruption(t *testing.T) {
	t.Parallel()
	databaseURL := mysqltest.CreateDatabase(t)
	mysqltest.OpenURL(t, databaseURL).MustExec("UPDATE schema_migrations SET version = 1, dirty = TRUE")

	database := mysqltest.OpenURL(t, databaseURL)

	var isDirty bool
	require.NoError(t, database.Get(&isDirty, "SELECT dirty FROM schema_migrations"))
	assert.False(t, isDirty)
}

func TestOpenRefusesASchemaFromALaterRelease(t *testing.T) {
	t.Parallel()
	databaseURL := mysqltest.CreateDatabase(t)
	mysqltest.OpenURL(t, databaseURL).MustExec("UPDATE schema_migrations SET version = 9999")

	_, err := mysql.Open(t.Context(), databaseURL)

	assert.ErrorContains(t, err, "newer than this binary")
}
