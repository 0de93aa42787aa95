package koha

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

// countGrantedSlots takes slots until one is refused. Inside a synctest bubble the wait takes no real time.
func countGrantedSlots(t *testing.T, limiter *callLimiter, priority callPriority) int {
	for count := 0; ; count++ {
		if _, err := limiter.acquireSlot(t.Context(), priority, time.Second); err != nil {
			return count
		}
	}
}

func TestLimiterLeavesSlotForMembers(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := newCallLimiter(4)

		actual := []int{
			countGrantedSlots(t, limiter, priorityBackground),
			countGrantedSlots(t, limiter, priorityAnonymous),
			countGrantedSlots(t, limiter, priorityMember),
		}

		assert.Equal(t, []int{1, 2, 1}, actual)
	})
}

func TestLimiterLetsMembersUseEverySlot(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		assert.Equal(t, 4, countGrantedSlots(t, newCallLimiter(4), priorityMember))
	})
}

func TestLimiterRefusesAtOnceWhenQueueIsFull(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := newCallLimiter(4)
		countGrantedSlots(t, limiter, priorityMember)
		ctx, cancel := context.WithCancel(t.Context())
		defer cancel()
		for range maxQueuedCalls {
			go func() { _, _ = limiter.acquireSlot(ctx, priorityMember, time.Minute) }()
		}
		synctest.Wait()

		_, err := limiter.acquireSlot(ctx, priorityMember, time.Minute)

		assert.ErrorIs(t, err, errQueueFull)
	})
}
