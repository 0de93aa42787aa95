package servertest

import (
	"sync/atomic"
	"time"
)

// Clock is the system clock plus an offset that a test advances. The zero value is ready to use.
type Clock struct {
	offset atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
