package search

import (
	"errors"
	"sync"
	"sync/atomic"
	"time"

	"leselicht/server/internal/domain"
)

var errNotReady = &domain.Error{
	Code:       domain.CodeUnavailable,
	Message:    "Die Suche wird gerade vorbereitet. Bitte versuchen Sie es gleich noch einmal.",
	RetryAfter: 5 * time.Second,
	Cause:      errors.New("search index has not caught up with the catalog mirror"),
}

// publishedSnapshot is the snapshot that queries read. Replacing it waits for no query.
type publishedSnapshot struct {
	mutex   sync.Mutex
	current *snapshot
	// hasFailedRead asks the writer to verify the files, because only corruption makes a read fail.
	hasFailedRead atomic.Bool
}

// replace takes over the reference of view. A nil view makes reads fail with errNotReady.
func (p *publishedSnapshot) replace(view *snapshot) {
	p.mutex.Lock()
	previous := p.current
	p.current = view
	p.mutex.Unlock()
	if previous != nil {
		previous.release()
	}
}

// read calls use with the current snapshot, whose files stay mapped until use returns.
func (p *publishedSnapshot) read(use func(*snapshot) error) error {
	view := p.acquire()
	if view == nil {
		return errNotReady
	}
	defer view.release()
	err := catchPanic(func() error { return use(view) })
	if err != nil {
		p.hasFailedRead.Store(true)
	}
	return err
}

func (p *publishedSnapshot) acquire() *snapshot {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.current != nil {
		p.current.reader.AddRef()
	}
	return p.current
}
