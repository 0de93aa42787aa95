package search

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"sync"
	"time"

	"github.com/blevesearch/bleve/v2"
	bolterrors "go.etcd.io/bbolt/errors"

	"leselicht/server/internal/domain"
)

const (
	pollInterval  = 500 * time.Millisecond
	retryInterval = 3 * time.Second
	// changePageSize bounds the memory that indexing takes.
	changePageSize = 2 * batchSize
)

// Index is a search index on local disk that follows the catalog mirror. Queries see only states
// in which it had caught up.
type Index struct {
	directory string
	catalog   domain.CatalogReader
	logger    *slog.Logger

	// writeMutex guards store and storeSnapshot.
	writeMutex sync.Mutex
	store      *store
	// storeSnapshot is the published snapshot if that belongs to store, else nil.
	storeSnapshot *snapshot

	published publishedSnapshot
}

// NewIndex returns an Index that owns directory and replaces its content when that is unusable.
// It is not ready until CatchUp has succeeded.
func NewIndex(directory string, catalog domain.CatalogReader, logger *slog.Logger) *Index {
	return &Index{directory: directory, catalog: catalog, logger: logger}
}

// Run calls CatchUp repeatedly until ctx ends.
func (i *Index) Run(ctx context.Context) {
	for {
		delay := pollInterval
		if err := i.CatchUp(ctx); err != nil && ctx.Err() == nil {
			i.logger.Error("update of the search index failed", "error", err)
			delay = retryInterval
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(delay):
		}
	}
}

// CatchUp applies the mirror's changes, rebuilding the index if necessary, and publishes the result.
// After an error the last published state keeps serving, and the next call resumes.
func (i *Index) CatchUp(ctx context.Context) error {
	i.writeMutex.Lock()
	defer i.writeMutex.Unlock()
	mirror, err := i.catalog.GetMirrorState(ctx)
	if err != nil {
		return fmt.Errorf("read mirror state: %w", err)
	}
	if err := i.prepareStore(mirror); err != nil {
		return err
	}
	if i.store.checkpoint.Revision < mirror.Revision {
		if err := i.applyPendingChanges(ctx); err != nil {
			return err
		}
	}
	return i.publishStore()
}

// CheckReady returns an error until the index has caught up for the first time.
func (i *Index) CheckReady(context.Context) error {
	return i.published.read(func(*snapshot) error { return nil })
}

// Close releases the index. Queries in progress complete.
func (i *Index) Close() error {
	i.writeMutex.Lock()
	defer i.writeMutex.Unlock()
	i.published.replace(nil)
	return i.closeStore()
}

// prepareStore leaves store open on an index from which mirror can be followed.
func (i *Index) prepareStore(mirror domain.MirrorState) error {
	var err error
	if i.store == nil {
		i.store, err = openStore(i.directory)
	} else {
		_, err = os.Stat(i.directory)
	}
	if errors.Is(err, bolterrors.ErrTimeout) {
		return fmt.Errorf("another process uses the same DATA_DIRECTORY: %w", err)
	}
	if err == nil {
		if err = i.checkContent(mirror); err == nil {
			return nil
		}
		// Unlike a deleted index, this one must not serve during the rebuild.
		i.published.replace(nil)
	}
	if errors.Is(err, bleve.ErrorIndexPathDoesNotExist) {
		i.logger.Info("building the search index")
	} else {
		i.logger.Warn("rebuilding the search index", "reason", err)
	}
	if err := i.closeStore(); err != nil {
		return err
	}
	i.store, err = createStore(i.directory, mirror.MirrorID)
	return err
}

func (i *Index) checkContent(mirror domain.MirrorState) error {
	if i.published.hasFailedRead.Swap(false) {
		if err := i.store.verifySegments(); err != nil {
			return err
		}
	}
	return i.store.checkOrigin(mirror)
}

func (i *Index) applyPendingChanges(ctx context.Context) error {
	for {
		changes, err := i.catalog.ListChanges(ctx, i.store.checkpoint.Revision, changePageSize)
		if err != nil {
			return fmt.Errorf("list changes after revision %d: %w", i.store.checkpoint.Revision, err)
		}
		if len(changes) == 0 {
			return nil
		}
		if err := i.store.applyChanges(changes); err != nil {
			// Reopening returns to the last state on disk and verifies it.
			return errors.Join(err, i.closeStore())
		}
		if len(changes) < changePageSize {
			return nil
		}
	}
}

// publishStore also picks up the segments that Bleve has merged in the background.
func (i *Index) publishStore() error {
	reader, err := i.store.openReader()
	if err != nil {
		return err
	}
	if i.storeSnapshot != nil && i.storeSnapshot.reader == reader {
		return reader.Close()
	}
	view, err := newSnapshot(reader, i.storeSnapshot)
	if err != nil {
		return errors.Join(err, reader.Close(), i.closeStore(), os.RemoveAll(i.directory))
	}
	if i.storeSnapshot == nil {
		i.logger.Info("search index is ready", "revision", i.store.checkpoint.Revision)
	}
	i.storeSnapshot = view
	i.published.replace(view)
	return nil
}

func (i *Index) closeStore() error {
	closing := i.store
	i.store, i.storeSnapshot = nil, nil
	if closing == nil {
		return nil
	}
	return closing.index.Close()
}
