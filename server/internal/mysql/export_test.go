package mysql

import "context"

// NewLocker lets a test choose a short session timeout.
var NewLocker = newLocker

// LockWithoutHeartbeats takes the lock as a host does that fails right afterwards.
func (l *Locker) LockWithoutHeartbeats(ctx context.Context, name string) (discard func(), err error) {
	connection, err := l.getLockedConnection(ctx, name)
	return func() { discardConnection(connection) }, err
}

// Close closes the connections of a Locker from NewLocker.
func (l *Locker) Close() error {
	return l.pool.Close()
}
