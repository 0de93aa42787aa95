package catalog

import (
	"context"
	"log/slog"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/domain"
)

// gatedILS answers once its gate is closed.
type gatedILS struct {
	gate      chan struct{}
	callCount atomic.Int32
}

func (i *gatedILS) ListCopies(context.Context, string) ([]domain.Copy, error) {
	i.callCount.Add(1)
	<-i.gate
	return []domain.Copy{{ID: "live"}}, nil
}

func (i *gatedILS) GetSyncStatus(context.Context) (domain.SyncStatus, error) {
	return domain.SyncStatus{}, nil
}

func newGatedLiveCopies(now func() time.Time) (*LiveCopies, *gatedILS) {
	ils := &gatedILS{gate: make(chan struct{})}
	return NewLiveCopies(LiveCopiesDependencies{ILS: ils, SyncStatus: ils, Logger: slog.New(slog.DiscardHandler), Now: now}), ils
}

func getLinkedCopies(t *testing.T, liveCopies *LiveCopies, titleNumber int) CopySnapshot {
	record := domain.CatalogRecord{Title: domain.Title{ID: strconv.Itoa(titleNumber), LinkedToILS: true}, Copies: []domain.Copy{{ID: "mirror"}}}
	snapshot, err := liveCopies.GetCopies(t.Context(), record)
	assert.NoError(t, err)
	return snapshot
}

func TestLiveCopiesFallBackToTheMirrorAfterTheTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		liveCopies, ils := newGatedLiveCopies(time.Now)
		defer close(ils.gate)

		snapshot := getLinkedCopies(t, liveCopies, 1)

		assert.Equal(t, CopySnapshot{Copies: []domain.Copy{{ID: "mirror"}}}, snapshot)
	})
}

func TestLiveCopiesShareOneReadAmongVisitors(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		liveCopies, ils := newGatedLiveCopies(time.Now)
		var visitors sync.WaitGroup
		for range 50 {
			visitors.Go(func() { assert.True(t, getLinkedCopies(t, liveCopies, 1).IsLive) })
		}
		synctest.Wait()

		close(ils.gate)
		visitors.Wait()

		assert.EqualValues(t, 1, ils.callCount.Load())
	})
}

func TestLiveCopiesBoundTheReadsAtAHangingILS(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		liveCopies, ils := newGatedLiveCopies(time.Now)
		defer close(ils.gate)

		for titleNumber := range 50 {
			getLinkedCopies(t, liveCopies, titleNumber)
		}

		assert.EqualValues(t, maxConcurrentLiveReads, ils.callCount.Load())
	})
}

func TestLiveCopiesBoundTheRateOfReads(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		liveCopies, ils := newGatedLiveCopies(time.Now)
		close(ils.gate)

		for titleNumber := range 100 {
			getLinkedCopies(t, liveCopies, titleNumber)
		}

		assert.EqualValues(t, liveReadBurst, ils.callCount.Load())
	})
}

func TestLiveCopiesAreCachedForTheirLifetime(t *testing.T) {
	for age, expectedCallCount := range map[time.Duration]int{liveCacheLifetime - time.Second: 1, liveCacheLifetime: 2} {
		now := time.Date(2027, 3, 1, 10, 0, 0, 0, time.UTC)
		liveCopies, ils := newGatedLiveCopies(func() time.Time { return now })
		close(ils.gate)
		getLinkedCopies(t, liveCopies, 1)
		now = now.Add(age)

		getLinkedCopies(t, liveCopies, 1)

		assert.EqualValues(t, expectedCallCount, ils.callCount.Load(), "age %s", age)
	}
}

func TestLiveCopiesNeverAskTheILSAboutAnUnlinkedTitle(t *testing.T) {
	liveCopies, ils := newGatedLiveCopies(time.Now)
	close(ils.gate)

	_, err := liveCopies.GetCopies(t.Context(), domain.CatalogRecord{Title: domain.Title{ID: "1"}})

	require.NoError(t, err)
	assert.Zero(t, ils.callCount.Load())
}
