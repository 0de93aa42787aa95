package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (f fixture) countRowsAfterPurge(t *testing.T, table string) int {
	t.Helper()
	require.NoError(t, f.Application.PurgeExpiredData(t.Context()))
	var rowCount int
	require.NoError(t, f.Application.Database.Get(&rowCount, "SELECT COUNT(*) FROM "+table))
	return rowCount
}

func TestPurgeDeletesOnlyExpiredSessions(t *testing.T) {
	server := startServer(t, nil)
	server.LogIn(cardNumber, password)
	server.clock.Advance(13 * time.Hour)
	server.LogIn(cardNumber, password)

	assert.Equal(t, 1, server.countRowsAfterPurge(t, "sessions"))
}

func TestPurgeDeletesOnlyAttemptsOlderThanADay(t *testing.T) {
	server := startServer(t, nil)
	server.failLogins(2)
	server.clock.Advance(2 * time.Hour)
	server.failLogins(1)
	server.clock.Advance(23 * time.Hour)

	assert.Equal(t, 1, server.countRowsAfterPurge(t, "login_attempts"))
}
