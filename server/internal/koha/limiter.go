package koha

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/semaphore"
)

// callPriority says on whose behalf a call is made.
type callPriority int

const (
	// priorityMember is for sign-in and a member's account. It may use every slot.
	priorityMember callPriority = iota
	// priorityAnonymous is for routes that need no session. It may use half of the slots.
	priorityAnonymous
	// priorityBackground is for scheduled jobs. It may use one slot.
	priorityBackground
)

// maxQueuedCalls is, for each priority, about what a small Koha answers within a request's deadline.
const maxQueuedCalls = 512

var errQueueFull = errors.New("too many calls are waiting for Koha")

// callLimiter bounds the calls in flight. With three or more slots, one is always left for members.
type callLimiter struct {
	slots   *semaphore.Weighted
	classes map[callPriority]priorityClass
}

type priorityClass struct {
	queue *semaphore.Weighted
	slots *semaphore.Weighted
}

func newCallLimiter(slotCount int) *callLimiter {
	newClass := func(classSlotCount int) priorityClass {
		return priorityClass{
			queue: semaphore.NewWeighted(maxQueuedCalls),
			slots: semaphore.NewWeighted(int64(classSlotCount)),
		}
	}
	return &callLimiter{
		slots: semaphore.NewWeighted(int64(slotCount)),
		classes: map[callPriority]priorityClass{
			priorityMember:     newClass(slotCount),
			priorityAnonymous:  newClass(max(1, slotCount/2)),
			priorityBackground: newClass(1),
		},
	}
}

// acquireSlot waits in arrival order until a slot is free, ctx ends or timeout passes.
func (l *callLimiter) acquireSlot(ctx context.Context, priority callPriority, timeout time.Duration) (release func(), err error) {
	class := l.classes[priority]
	if !class.queue.TryAcquire(1) {
		return nil, errQueueFull
	}
	defer class.queue.Release(1)

	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	if err := class.slots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for a call slot: %w", err)
	}
	if err := l.slots.Acquire(ctx, 1); err != nil {
		class.slots.Release(1)
		return nil, fmt.Errorf("wait for a call slot: %w", err)
	}
	return func() {
		l.slots.Release(1)
		class.slots.Release(1)
	}, nil
}
