package domain

import (
	"context"
	"errors"
)

// ErrLockBusy means that another holder kept a lock for the whole wait.
var ErrLockBusy = errors.New("lock is held by another process or request")

// Locker provides named locks that hold across replicas.
type Locker interface {
	// AcquireLock waits until ctx ends and then fails with ErrLockBusy.
	// The lock outlives ctx: it is held until release is called or the process ends.
	AcquireLock(ctx context.Context, name string) (release func(), err error)
	// TryLock fails at once with ErrLockBusy if the lock is held.
	TryLock(ctx context.Context, name string) (release func(), err error)
}
