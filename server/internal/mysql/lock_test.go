package mysql_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/mysql"
	"leselicht/server/internal/mysql/mysqltest"
)

func holdLock(ctx context.Context, t *testing.T, database *mysql.Database) func() {
	t.Helper()
	release, err := database.Locker.AcquireLock(ctx, "member:1")
	require.NoError(t, err)
	t.Cleanup(release)
	return release
}

func TestLockExcludesAnotherReplica(t *testing.T) {
	t.Parallel()
	databaseURL := mysqltest.CreateDatabase(t)
	holdLock(t.Context(), t, mysqltest.OpenURL(t, databaseURL))
	replica := mysqltest.OpenURL(t, databaseURL)
	ctx, cancel := context.WithTimeout(t.Context(), 60*time.Millisecond)
	defer cancel()

	_, err := replica.Locker.AcquireLock(ctx, "member:1")

	assert.ErrorIs(t, err, domain.ErrLockBusy)
}

func TestLockOutlivesItsContext(t *testing.T) {
	t.Parallel()
	database := mysqltest.OpenDatabase(t)
	ctx, cancel := context.WithCancel(t.Context())
	holdLock(ctx, t, database)
	cancel()

	_, err := database.Locker.TryLock(t.Context(), "member:1")

	assert.ErrorIs(t, err, domain.ErrLockBusy)
}

func TestReleasedLockIsFree(t *testing.T) {
	t.Parallel()
	database := mysqltest.OpenDatabase(t)
	releaseFirst := holdLock(t.Context(), t, database)
	releaseFirst()

	release, err := database.Locker.TryLock(t.Context(), "member:1")

	require.NoError(t, err)
	release()
}

func TestLockDoesNotAffectAnotherDatabaseOnTheSameServer(t *testing.T) {
	t.Parallel()
	holdLock(t.Context(), t, mysqltest.OpenDatabase(t))

	release, err := mysqltest.OpenDatabase(t).Locker.TryLock(t.Context(), "member:1")

	require.NoError(t, err)
	release()
}
