// Package covers serves the titles' cover images from the ILS and from the library's own hosts.
package covers

import (
	"context"
	"log/slog"
	"time"

	"golang.org/x/sync/singleflight"

	"leselicht/server/internal/domain"
)

const (
	imageLifetime = 7 * 24 * time.Hour
	// absenceLifetime lets a cover appear that the library adds after cataloguing the title.
	absenceLifetime = 24 * time.Hour
)

// ILSSource is the part of domain.CatalogSource that supplies covers.
type ILSSource interface {
	GetCover(ctx context.Context, titleID string) ([]byte, error)
}

// Dependencies are what a Service needs.
type Dependencies struct {
	Catalog domain.CatalogReader
	// ILS is nil if the server has none.
	ILS ILSSource
	// Hosts are the only hosts, each with its port where a link names one, from which links are fetched.
	Hosts          []string
	CacheDirectory string
	Logger         *slog.Logger
	Now            func() time.Time
}

// Service loads, resizes and caches covers. It is safe for concurrent use.
type Service struct {
	Dependencies
	cache  diskCache
	links  *linkFetcher
	loads  singleflight.Group
	bounds loadBounds
}

// NewService creates the cache directory when it first stores a cover.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies: dependencies,
		cache:        diskCache{directory: dependencies.CacheDirectory},
		links:        newLinkFetcher(dependencies.Hosts),
		bounds:       newLoadBounds(),
	}
}

// origin says where a title's cover can come from. The zero origin means from nowhere.
type origin struct {
	ilsTitleID string
	link       string
}

func (o origin) getCacheKey() string {
	return o.ilsTitleID + "\n" + o.link
}

func (s *Service) getOrigin(title domain.Title) origin {
	var source origin
	if s.ILS != nil && title.LinkedToILS {
		source.ilsTitleID = title.ID
	}
	if s.links.isAllowed(title.CoverLink) {
		source.link = title.CoverLink
	}
	return source
}

// MayHaveCover is false if the title is known to have no cover. It reads only the local cache.
func (s *Service) MayHaveCover(title domain.Title) bool {
	source := s.getOrigin(title)
	if source == (origin{}) {
		return false
	}
	storedAt, isAbsent := s.cache.findAbsence(source.getCacheKey())
	return !isAbsent || s.isExpired(cacheEntry{storedAt: storedAt})
}

// GetCover returns a JPEG image. Errors: domain.ErrNoCover, also for a title that the catalog lacks.
func (s *Service) GetCover(ctx context.Context, titleID string) ([]byte, error) {
	records, err := s.Catalog.GetRecords(ctx, []string{titleID})
	if err != nil {
		return nil, err
	}
	source := s.getOrigin(records[titleID].Title)
	if source == (origin{}) {
		return nil, domain.ErrNoCover
	}
	// The load outlives a visitor who leaves, because others can be waiting for it.
	results := s.loads.DoChan(source.getCacheKey(), func() (any, error) {
		return s.getImage(context.WithoutCancel(ctx), source)
	})
	select {
	case <-ctx.Done():
		return nil, ctx.Err()
	case result := <-results:
		content, _ := result.Val.([]byte)
		if result.Err == nil && len(content) == 0 {
			return nil, domain.ErrNoCover
		}
		return content, result.Err
	}
}

// getImage returns no bytes if there is no cover. An expired image is served while its source fails.
func (s *Service) getImage(ctx context.Context, source origin) ([]byte, error) {
	cached, isCached := s.cache.readEntry(source.getCacheKey())
	if isCached && !s.isExpired(cached) {
		return cached.content, nil
	}
	content, err := s.loadWithinBounds(ctx, source)
	if err != nil && len(cached.content) > 0 {
		return cached.content, nil
	}
	if err != nil {
		return nil, err
	}
	if err := s.cache.writeEntry(source.getCacheKey(), cacheEntry{content: content, storedAt: s.Now()}); err != nil {
		s.Logger.Error("cover not cached", "error", err)
	}
	return content, nil
}

func (s *Service) isExpired(entry cacheEntry) bool {
	lifetime := imageLifetime
	if len(entry.content) == 0 {
		lifetime = absenceLifetime
	}
	return s.Now().Sub(entry.storedAt) >= lifetime
}

// TrimCache deletes the oldest covers until the cache is within its size limit.
func (s *Service) TrimCache(context.Context) error {
	return s.cache.trimTo(maxCacheBytes)
}
