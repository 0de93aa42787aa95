package mysql

import (
	"context"
	"crypto/sha256"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"sync"
	"time"

	mysqldriver "github.com/go-sql-driver/mysql"

	"leselicht/server/internal/domain"
)

const (
	// Lock holders have a pool of their own, so that they can never starve queries.
	maxLockConnections = 16
	lockPollInterval   = 25 * time.Millisecond
	// unlockTimeout delays a reply if MySQL hangs. After it the connection is closed, which also releases the lock.
	unlockTimeout = time.Second
	// lockSessionTimeout frees the lock of a host that failed without closing its connection.
	// MySQL's default would keep it for eight hours.
	lockSessionTimeout = time.Minute
)

// Locker implements domain.Locker with GET_LOCK. A holder pins one connection; a waiter polls and holds none.
type Locker struct {
	pool              *sql.DB
	databaseName      string
	heartbeatInterval time.Duration
}

func newLocker(config *mysqldriver.Config, sessionTimeout time.Duration) (*Locker, error) {
	config = config.Clone()
	if config.Params == nil {
		config.Params = map[string]string{}
	}
	config.Params["wait_timeout"] = fmt.Sprintf("%.0f", sessionTimeout.Seconds())
	heartbeatInterval := sessionTimeout / 4
	pool, err := openPool(config, maxLockConnections, heartbeatInterval)
	return &Locker{pool: pool, databaseName: config.DBName, heartbeatInterval: heartbeatInterval}, err
}

// AcquireLock implements domain.Locker.
func (l *Locker) AcquireLock(ctx context.Context, name string) (func(), error) {
	for isFirstTry := true; ; isFirstTry = false {
		release, err := l.TryLock(ctx, name)
		if err == nil {
			return release, nil
		}
		// If ctx ends during the first try, the database is the cause and no holder has been seen.
		if ctx.Err() != nil && !isFirstTry {
			return nil, domain.ErrLockBusy
		}
		if !errors.Is(err, domain.ErrLockBusy) {
			return nil, err
		}
		select {
		case <-ctx.Done():
			return nil, domain.ErrLockBusy
		case <-time.After(lockPollInterval):
		}
	}
}

// TryLock implements domain.Locker.
func (l *Locker) TryLock(ctx context.Context, name string) (func(), error) {
	connection, err := l.getLockedConnection(ctx, name)
	if err != nil {
		return nil, err
	}
	heartbeatCtx, stopHeartbeats := context.WithCancel(context.WithoutCancel(ctx))
	var heartbeats sync.WaitGroup
	heartbeats.Go(func() { l.sendHeartbeats(heartbeatCtx, connection) })
	return sync.OnceFunc(func() {
		stopHeartbeats()
		heartbeats.Wait()
		releaseLock(connection)
	}), nil
}

func (l *Locker) getLockedConnection(ctx context.Context, name string) (*sql.Conn, error) {
	connection, err := l.pool.Conn(ctx)
	if err != nil {
		return nil, fmt.Errorf("get lock connection: %w", err)
	}
	// Lock names are server-wide and limited to 64 characters.
	serverWideName := fmt.Sprintf("leselicht:%.24x", sha256.Sum256([]byte(l.databaseName+"/"+name)))
	var acquired bool
	if err := connection.QueryRowContext(ctx, "SELECT GET_LOCK(?, 0)", serverWideName).Scan(&acquired); err != nil {
		discardConnection(connection)
		return nil, fmt.Errorf("get lock: %w", err)
	}
	if !acquired {
		return nil, errors.Join(domain.ErrLockBusy, connection.Close())
	}
	return connection, nil
}

// sendHeartbeats keeps the session of a live holder from timing out, until ctx ends or the connection is lost.
func (l *Locker) sendHeartbeats(ctx context.Context, connection *sql.Conn) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(l.heartbeatInterval):
			if connection.PingContext(ctx) != nil {
				return
			}
		}
	}
}

func releaseLock(connection *sql.Conn) {
	ctx, cancel := context.WithTimeout(context.Background(), unlockTimeout)
	defer cancel()
	if _, err := connection.ExecContext(ctx, "DO RELEASE_ALL_LOCKS()"); err != nil {
		discardConnection(connection)
		return
	}
	_ = connection.Close()
}

// discardConnection keeps a connection that may hold a lock from returning to the pool.
func discardConnection(connection *sql.Conn) {
	_ = connection.Raw(func(any) error { return driver.ErrBadConn })
}
