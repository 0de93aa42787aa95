package httpapi

import (
	"fmt"
	"net/netip"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/time/rate"

	"leselicht/server/internal/domain"
)

const (
	// burstSeconds is how many seconds' worth of requests a client may send at once.
	burstSeconds      = 5
	maxTrackedClients = 50_000
)

// rateLimiter keeps a token bucket for each client network.
type rateLimiter struct {
	requestsPerSecond int
	now               func() time.Time
	mutex             sync.Mutex
	buckets           *simplelru.LRU[netip.Addr, *rate.Limiter]
}

func newRateLimiter(requestsPerSecond int, now func() time.Time) *rateLimiter {
	// NewLRU fails only for a size below 1.
	buckets, _ := simplelru.NewLRU[netip.Addr, *rate.Limiter](maxTrackedClients, nil)
	return &rateLimiter{requestsPerSecond: requestsPerSecond, now: now, buckets: buckets}
}

// limitRate exempts the machine itself: its health checks and benchmarks are no client.
func (r *rateLimiter) limitRate(c *gin.Context) {
	network := getClientNetwork(c)
	if network.IsLoopback() || r.getBucket(network).AllowN(r.now(), 1) {
		return
	}
	writeError(c, &domain.Error{
		Code: domain.CodeTooManyRequests,
		Message: fmt.Sprintf("Zu viele Anfragen (höchstens %d pro Sekunde). Bitte versuchen Sie es gleich erneut.",
			r.requestsPerSecond),
		RetryAfter: time.Second,
	})
}

func (r *rateLimiter) getBucket(network netip.Addr) *rate.Limiter {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	bucket, ok := r.buckets.Get(network)
	if !ok {
		bucket = rate.NewLimiter(rate.Limit(r.requestsPerSecond), r.requestsPerSecond*burstSeconds)
		r.buckets.Add(network, bucket)
	}
	return bucket
}
