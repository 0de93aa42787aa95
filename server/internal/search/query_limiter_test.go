package search

import (
	"context"
	"runtime"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

// startBlockedQueries returns once each query waits or runs, and counts those that have begun to run.
func startBlockedQueries(t *testing.T, limiter queryLimiter, queryCount int) (startedCount *atomic.Int32, finishQueries func()) {
	startedCount = new(atomic.Int32)
	blockCtx, unblock := context.WithCancel(t.Context())
	for range queryCount {
		go func() {
			assert.NoError(t, limiter.runQuery(context.WithoutCancel(blockCtx), func() error {
				startedCount.Add(1)
				<-blockCtx.Done()
				return nil
			}))
		}()
	}
	synctest.Wait()
	finishQueries = func() {
		unblock()
		synctest.Wait()
	}
	t.Cleanup(finishQueries)
	return startedCount, finishQueries
}

func TestQueryLimiterRunsOneQueryForEachCore(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedCount, _ := startBlockedQueries(t, newQueryLimiter(), maxPendingQueries)

		assert.EqualValues(t, runtime.GOMAXPROCS(0), startedCount.Load())
	})
}

func TestQueryLimiterRefusesAQueryOnlyWhileTheQueueIsFull(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter, execute := newQueryLimiter(), func() error { return nil }
		_, finishQueries := startBlockedQueries(t, limiter, maxPendingQueries)

		assert.ErrorIs(t, limiter.runQuery(t.Context(), execute), errTooManyQueries)
		finishQueries()
		assert.NoError(t, limiter.runQuery(t.Context(), execute))
	})
}

func TestAbandonedSearchDoesNotReadTheIndex(t *testing.T) {
	f := indexTitles(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := f.service.SearchTitles(ctx, newRequest("Momo"))

	assert.ErrorIs(t, err, context.Canceled)
}
