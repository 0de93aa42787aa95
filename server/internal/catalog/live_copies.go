package catalog

import (
	"context"
	"errors"
	"log/slog"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"
	"golang.org/x/time/rate"

	"leselicht/server/internal/domain"
)

const (
	liveCacheLifetime = 15 * time.Second
	liveCacheSize     = 1024
	// Past either bound a visitor gets the mirror's copies at once, and the ILS gets no call.
	maxConcurrentLiveReads = 4
	liveReadsPerSecond     = 5
	liveReadBurst          = 20
	// liveReadTimeout is how long a visitor waits for the ILS before the mirror answers.
	liveReadTimeout = 2500 * time.Millisecond
)

var errLiveReadLimit = errors.New("limit on live reads is reached")

// CopyLister is the part of domain.CatalogSource that reads a title's copies.
type CopyLister interface {
	ListCopies(ctx context.Context, titleID string) ([]domain.Copy, error)
}

// SyncStatusReader tells how current the mirror is.
type SyncStatusReader interface {
	GetSyncStatus(ctx context.Context) (domain.SyncStatus, error)
}

// LiveCopiesDependencies are what LiveCopies needs.
type LiveCopiesDependencies struct {
	// ILS is nil if the server has none.
	ILS        CopyLister
	SyncStatus SyncStatusReader
	Logger     *slog.Logger
	Now        func() time.Time
}

// LiveCopies is a CopySource that reads from the ILS within fixed bounds. It is safe for concurrent use.
type LiveCopies struct {
	LiveCopiesDependencies
	cache       *lru.Cache[string, liveReading]
	reads       singleflight.Group
	activeReads *semaphore.Weighted
	readRate    *rate.Limiter
}

// liveReading is the outcome of one read.
type liveReading struct {
	copies []domain.Copy
	err    error
	readAt time.Time
}

// NewLiveCopies returns a source with an empty cache.
func NewLiveCopies(dependencies LiveCopiesDependencies) *LiveCopies {
	// New fails only for a size below 1.
	cache, _ := lru.New[string, liveReading](liveCacheSize)
	return &LiveCopies{
		LiveCopiesDependencies: dependencies,
		cache:                  cache,
		activeReads:            semaphore.NewWeighted(maxConcurrentLiveReads),
		readRate:               rate.NewLimiter(liveReadsPerSecond, liveReadBurst),
	}
}

// GetCopies implements CopySource.
func (l *LiveCopies) GetCopies(ctx context.Context, record domain.CatalogRecord) (CopySnapshot, error) {
	if l.ILS == nil || !record.Title.LinkedToILS {
		return CopySnapshot{Copies: record.Copies, UpdatedAt: record.UpdatedAt}, nil
	}
	reading := l.waitForReading(ctx, record.Title.ID)
	switch {
	case reading.err == nil:
		return CopySnapshot{Copies: reading.copies, IsLive: true, UpdatedAt: reading.readAt}, nil
	case errors.Is(reading.err, domain.ErrTitleNotFound):
		return CopySnapshot{}, reading.err
	default:
		return l.getMirrorSnapshot(ctx, record)
	}
}

// waitForReading shares one read among all visitors. A read that outlasts the timeout still fills the cache.
func (l *LiveCopies) waitForReading(ctx context.Context, titleID string) liveReading {
	results := l.reads.DoChan(titleID, func() (any, error) {
		return l.readCopies(context.WithoutCancel(ctx), titleID), nil
	})
	waitCtx, cancel := context.WithTimeout(ctx, liveReadTimeout)
	defer cancel()
	select {
	case result := <-results:
		reading, _ := result.Val.(liveReading)
		return reading
	case <-waitCtx.Done():
		return liveReading{err: waitCtx.Err()}
	}
}

func (l *LiveCopies) readCopies(ctx context.Context, titleID string) liveReading {
	now := l.Now()
	if cached, isCached := l.cache.Get(titleID); isCached && now.Sub(cached.readAt) < liveCacheLifetime {
		return cached
	}
	if !l.activeReads.TryAcquire(1) {
		return liveReading{err: errLiveReadLimit}
	}
	defer l.activeReads.Release(1)
	if !l.readRate.AllowN(now, 1) {
		return liveReading{err: errLiveReadLimit}
	}
	copies, err := l.ILS.ListCopies(ctx, titleID)
	reading := liveReading{copies: copies, err: err, readAt: now}
	if err != nil && !errors.Is(err, domain.ErrTitleNotFound) {
		l.Logger.Warn("live copies unavailable", "error", err)
		return reading
	}
	l.cache.Add(titleID, reading)
	return reading
}

// getMirrorSnapshot dates the copies by the last sync, which confirms a record without writing it.
func (l *LiveCopies) getMirrorSnapshot(ctx context.Context, record domain.CatalogRecord) (CopySnapshot, error) {
	status, err := l.SyncStatus.GetSyncStatus(ctx)
	if err != nil {
		return CopySnapshot{}, err
	}
	snapshot := CopySnapshot{Copies: record.Copies, UpdatedAt: record.UpdatedAt}
	if status.RefreshedAt.After(record.UpdatedAt) {
		snapshot.UpdatedAt = status.RefreshedAt
	}
	return snapshot, nil
}
