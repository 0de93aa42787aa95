package covers

import (
	"bytes"
	"context"
	"io"
	"log/slog"
	"net/http"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/domain"
)

const (
	resultPageSize = 20
	// firstLinkedID and all higher ids have a cover link in place of an image in the ILS.
	firstLinkedID = 1000
)

// slowSources is the catalog, the ILS and a cover host. The latencies pass on synctest's clock.
type slowSources struct {
	domain.CatalogReader
	image        []byte
	ilsLatency   time.Duration
	hostLatency  time.Duration
	ilsCallCount atomic.Int32
}

func (s *slowSources) GetRecords(_ context.Context, titleIDs []string) (map[string]domain.CatalogRecord, error) {
	title := domain.Title{ID: titleIDs[0], LinkedToILS: true}
	if number, _ := strconv.Atoi(title.ID); number >= firstLinkedID {
		title = domain.Title{ID: title.ID, CoverLink: "https://cover.example/" + title.ID}
	}
	return map[string]domain.CatalogRecord{title.ID: {Title: title}}, nil
}

func (s *slowSources) GetCover(ctx context.Context, _ string) ([]byte, error) {
	s.ilsCallCount.Add(1)
	return s.image, waitForLatency(ctx, s.ilsLatency)
}

func (s *slowSources) RoundTrip(request *http.Request) (*http.Response, error) {
	if err := waitForLatency(request.Context(), s.hostLatency); err != nil {
		return nil, err
	}
	return &http.Response{StatusCode: http.StatusOK, Body: io.NopCloser(bytes.NewReader(s.image))}, nil
}

func waitForLatency(ctx context.Context, latency time.Duration) error {
	select {
	case <-time.After(latency):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

// coverRequests sends requests to a service with an empty cache, and counts the failed ones.
type coverRequests struct {
	sync.WaitGroup
	service      *Service
	failureCount atomic.Int32
}

func newCoverRequests(t *testing.T, sources *slowSources) *coverRequests {
	t.Helper()
	sources.image = encodePNG(t, 2, 3)
	service := NewService(Dependencies{
		Catalog: sources, ILS: sources, Hosts: []string{"cover.example"},
		CacheDirectory: t.TempDir(), Logger: slog.New(slog.DiscardHandler), Now: time.Now,
	})
	service.links.client.Transport = sources
	return &coverRequests{service: service}
}

// startRequests returns when each request has ended or waits.
func (r *coverRequests) startRequests(t *testing.T, firstID, count int) {
	for offset := range count {
		r.Go(func() {
			if _, err := r.service.GetCover(t.Context(), strconv.Itoa(firstID+offset)); err != nil {
				r.failureCount.Add(1)
			}
		})
	}
	synctest.Wait()
}

func TestResultPageLoadsFromASlowILS(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		requests := newCoverRequests(t, &slowSources{ilsLatency: time.Second})

		requests.startRequests(t, 1, resultPageSize)
		requests.Wait()

		assert.Zero(t, requests.failureCount.Load())
	})
}

func TestResultPageLoadsFromASlowHost(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		requests := newCoverRequests(t, &slowSources{hostLatency: 3 * time.Second})

		requests.startRequests(t, firstLinkedID, resultPageSize)
		requests.Wait()

		assert.Zero(t, requests.failureCount.Load())
	})
}

func TestHangingHostDoesNotBlockTheCoversOfTheILS(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		requests := newCoverRequests(t, &slowSources{hostLatency: time.Hour})
		requests.startRequests(t, firstLinkedID, resultPageSize)

		_, err := requests.service.GetCover(t.Context(), "1")

		assert.NoError(t, err)
		requests.Wait()
	})
}

func TestILSGetsABoundedNumberOfCallsAtATime(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		sources := &slowSources{ilsLatency: time.Second}
		requests := newCoverRequests(t, sources)

		requests.startRequests(t, 1, resultPageSize)

		assert.EqualValues(t, maxConcurrentILSLoads, sources.ilsCallCount.Load())
		requests.Wait()
	})
}

func TestLoadsPastTheBurstWaitForTheRate(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		sources := &slowSources{}
		requests := newCoverRequests(t, sources)

		requests.startRequests(t, 1, loadBurst+10)

		assert.EqualValues(t, loadBurst, sources.ilsCallCount.Load())
		requests.Wait()
	})
}

func TestLoadPastTheQueueLimitIsRefusedAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		requests := newCoverRequests(t, &slowSources{ilsLatency: time.Second})

		requests.startRequests(t, 1, maxPendingLoads+1)

		assert.EqualValues(t, 1, requests.failureCount.Load())
		requests.Wait()
	})
}
