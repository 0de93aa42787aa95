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

	"leselicht/server/internal/domain"
)

const (
	lockPollInterval = 25 * time.Millisecond
	unlockTimeout    = 5 * time.Second
)

// Locker implements domain.Locker with GET_LOCK. A holder pins one connection; a waiter polls and holds none.
type Locker struct {
	pool         *sql.DB
	databaseName string
}

// AcquireLock implements domain.Locker.
func (l *Locker) AcquireLock(ctx context.Context, name string) (func(), error) {
	for {
		release, err := l.TryLock(ctx, name)
		if err == nil {
			return release, nil
		}
		if ctx.Err() != nil {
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
	return sync.OnceFunc(func() { releaseLock(connection) }), nil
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
