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
	ctx, cancel := context.WithTimeout(t.Context(), 2*time.Second)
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

const shortSessionTimeout = 2 * time.Second

func openLockerWithShortSessions(t *testing.T) *mysql.Locker {
	t.Helper()
	config, err := mysql.ParseURL(mysqltest.CreateDatabase(t))
	require.NoError(t, err)
	locker, err := mysql.NewLocker(config, shortSessionTimeout)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, locker.Close()) })
	return locker
}

func TestLockOfFailedHostEndsWithItsSession(t *testing.T) {
	t.Parallel()
	locker := openLockerWithShortSessions(t)
	discardConnection, err := locker.LockWithoutHeartbeats(t.Context(), "member:1")
	require.NoError(t, err)
	defer discardConnection()
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()

	release, err := locker.AcquireLock(ctx, "member:1")

	require.NoError(t, err)
	release()
}

func TestLockOfLiveHolderOutlastsTheSessionTimeout(t *testing.T) {
	t.Parallel()
	locker := openLockerWithShortSessions(t)
	release, err := locker.TryLock(t.Context(), "member:1")
	require.NoError(t, err)
	defer release()
	ctx, cancel := context.WithTimeout(t.Context(), shortSessionTimeout+time.Second)
	defer cancel()

	_, err = locker.AcquireLock(ctx, "member:1")

	assert.ErrorIs(t, err, domain.ErrLockBusy)
}

func TestTimeoutWithoutAHolderIsNotReportedAsBusy(t *testing.T) {
	t.Parallel()
	database := mysqltest.OpenDatabase(t)
	ctx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	_, err := database.Locker.AcquireLock(ctx, "member:1")

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
