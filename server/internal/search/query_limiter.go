package search

import (
	"context"
	"errors"
	"runtime"
	"time"

	"golang.org/x/sync/semaphore"

	"leselicht/server/internal/domain"
)

// maxPendingQueries is about what two cores answer in a second on a large catalog.
const maxPendingQueries = 512

var errTooManyQueries = &domain.Error{
	Code:       domain.CodeUnavailable,
	Message:    "Die Suche ist gerade überlastet. Bitte versuchen Sie es gleich noch einmal.",
	RetryAfter: time.Second,
	Cause:      errors.New("too many queries are waiting for the search index"),
}

// queryLimiter runs one query for each core. More would finish no sooner, each would take memory
// for every title, and the account routes and the sync would wait for a core behind them.
type queryLimiter struct {
	pending *semaphore.Weighted
	running *semaphore.Weighted
}

func newQueryLimiter() queryLimiter {
	return queryLimiter{
		pending: semaphore.NewWeighted(maxPendingQueries),
		running: semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0))),
	}
}

// runQuery waits in arrival order until a core is free or ctx ends. It fails at once if the queue is full.
func (l queryLimiter) runQuery(ctx context.Context, execute func() error) error {
	if !l.pending.TryAcquire(1) {
		return errTooManyQueries
	}
	defer l.pending.Release(1)
	if err := l.running.Acquire(ctx, 1); err != nil {
		return err
	}
	defer l.running.Release(1)
	return execute()
}
