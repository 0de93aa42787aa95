package covers

import (
	"context"
	"errors"
	"time"

	"golang.org/x/sync/semaphore"
	"golang.org/x/time/rate"

	"leselicht/server/internal/domain"
)

// These bounds protect the ILS and the library's hosts, and the memory that decoding needs.
const (
	maxPendingLoads        = 200
	loadsPerSecond         = 20
	loadBurst              = 60
	maxConcurrentILSLoads  = 2
	maxConcurrentLinkLoads = 8
	maxConcurrentResizes   = 2
	loadTimeout            = 12 * time.Second
)

var errTooManyLoads = newUnavailableError(errors.New("too many covers are being loaded"))

func newUnavailableError(cause error) error {
	return &domain.Error{Code: domain.CodeUnavailable, Message: "Das Cover kann gerade nicht geladen werden.", Cause: cause}
}

// loadBounds has separate slots for the ILS and for links, so that one slow source does not block the other.
type loadBounds struct {
	pendingLoads *semaphore.Weighted
	loadRate     *rate.Limiter
	ilsSlots     *semaphore.Weighted
	linkSlots    *semaphore.Weighted
	resizeSlots  *semaphore.Weighted
}

func newLoadBounds() loadBounds {
	return loadBounds{
		pendingLoads: semaphore.NewWeighted(maxPendingLoads),
		loadRate:     rate.NewLimiter(loadsPerSecond, loadBurst),
		ilsSlots:     semaphore.NewWeighted(maxConcurrentILSLoads),
		linkSlots:    semaphore.NewWeighted(maxConcurrentLinkLoads),
		resizeSlots:  semaphore.NewWeighted(maxConcurrentResizes),
	}
}

func (s *Service) loadWithinBounds(ctx context.Context, source origin) ([]byte, error) {
	if !s.bounds.pendingLoads.TryAcquire(1) {
		return nil, errTooManyLoads
	}
	defer s.bounds.pendingLoads.Release(1)
	ctx, cancel := context.WithTimeout(ctx, loadTimeout)
	defer cancel()
	if s.bounds.loadRate.Wait(ctx) != nil {
		return nil, errTooManyLoads
	}
	return s.loadImage(ctx, source)
}

// loadImage prefers the ILS's image to the link. It returns no bytes and no error only if both have none.
func (s *Service) loadImage(ctx context.Context, source origin) ([]byte, error) {
	var ilsErr, linkErr error
	var content []byte
	if source.ilsTitleID != "" {
		content, ilsErr = s.fetchAndResize(ctx, s.bounds.ilsSlots, func() ([]byte, error) {
			return s.ILS.GetCover(ctx, source.ilsTitleID)
		})
	}
	if content == nil && source.link != "" {
		content, linkErr = s.fetchAndResize(ctx, s.bounds.linkSlots, func() ([]byte, error) {
			return s.links.fetchImage(ctx, source.link)
		})
	}
	if content != nil {
		return content, nil
	}
	return nil, errors.Join(ilsErr, linkErr)
}

// fetchAndResize maps both a missing and an unusable image to no bytes, because a retry cures neither.
// It keeps its slot while it resizes, which bounds the number of originals in memory.
func (s *Service) fetchAndResize(ctx context.Context, slots *semaphore.Weighted, fetch func() ([]byte, error)) ([]byte, error) {
	if slots.Acquire(ctx, 1) != nil {
		return nil, errTooManyLoads
	}
	defer slots.Release(1)
	original, err := fetch()
	if errors.Is(err, domain.ErrNoCover) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	if s.bounds.resizeSlots.Acquire(ctx, 1) != nil {
		return nil, errTooManyLoads
	}
	defer s.bounds.resizeSlots.Release(1)
	content, err := resizeImage(original)
	if errors.Is(err, errUnusableImage) {
		return nil, nil
	}
	return content, err
}
