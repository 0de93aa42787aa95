package search

import (
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"slices"

	"github.com/blevesearch/bleve/v2"
	"github.com/blevesearch/bleve/v2/index/scorch"
	"golang.org/x/sync/errgroup"

	"leselicht/server/internal/domain"
)

// indexVersion must be incremented whenever a record would yield other terms or attributes.
// An index of another version is rebuilt.
const indexVersion = 3

const (
	checkpointKey = "checkpoint"
	// batchSize is the number of titles in a new segment.
	batchSize = 1200
)

// checkpoint says which mirror an index follows, and up to which revision it is complete.
type checkpoint struct {
	IndexVersion int    `json:"indexVersion"`
	MirrorID     string `json:"mirrorId"`
	Revision     int64  `json:"revision"`
}

// store is a Bleve index on disk.
type store struct {
	directory  string
	index      bleve.Index
	checkpoint checkpoint
}

func getScorchConfig() map[string]any {
	return map[string]any{
		// Without a timeout, opening an index that another process has locked blocks forever.
		"bolt_timeout": "1s",
		"scorchMergePlanOptions": map[string]any{
			// Every segment adds to the time of every query, so merge earlier than by default.
			"MaxSegmentsPerTier": 2,
			"TierGrowth":         8,
			"FloorSegmentSize":   batchSize,
			// Large segments are left alone, which bounds the time and memory of a merge.
			"MaxSegmentSize": 120_000,
		},
	}
}

// createStore replaces whatever is in directory with an empty index.
func createStore(directory, mirrorID string) (*store, error) {
	if err := os.RemoveAll(directory); err != nil {
		return nil, fmt.Errorf("remove search index: %w", err)
	}
	index, err := bleve.NewUsing(directory, bleve.NewIndexMapping(), scorch.Name, scorch.Name, getScorchConfig())
	if err != nil {
		return nil, fmt.Errorf("create search index in %s: %w", directory, err)
	}
	created := &store{directory: directory, index: index}
	if err := created.saveCheckpoint(checkpoint{IndexVersion: indexVersion, MirrorID: mirrorID}); err != nil {
		return nil, errors.Join(err, index.Close())
	}
	return created, nil
}

// openStore opens and verifies an existing index.
func openStore(directory string) (*store, error) {
	var index bleve.Index
	err := catchPanic(func() (err error) {
		index, err = bleve.OpenUsing(directory, getScorchConfig())
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("open search index in %s: %w", directory, err)
	}
	opened := &store{directory: directory, index: index}
	if err := errors.Join(opened.verifySegments(), opened.loadCheckpoint()); err != nil {
		return nil, errors.Join(err, index.Close())
	}
	return opened, nil
}

func (s *store) loadCheckpoint() error {
	encoded, err := s.index.GetInternal([]byte(checkpointKey))
	if err != nil {
		return fmt.Errorf("read checkpoint: %w", err)
	}
	if err := json.Unmarshal(encoded, &s.checkpoint); err != nil {
		return fmt.Errorf("decode checkpoint: %w", err)
	}
	return nil
}

// checkOrigin returns an error unless the index is an earlier or the current state of mirror.
func (s *store) checkOrigin(mirror domain.MirrorState) error {
	switch {
	case s.checkpoint.IndexVersion != indexVersion:
		return fmt.Errorf("index has version %d, expected %d", s.checkpoint.IndexVersion, indexVersion)
	case s.checkpoint.MirrorID != mirror.MirrorID:
		return fmt.Errorf("index is of mirror %q, expected %q", s.checkpoint.MirrorID, mirror.MirrorID)
	case s.checkpoint.Revision > mirror.Revision:
		return fmt.Errorf("index revision %d is ahead of mirror revision %d", s.checkpoint.Revision, mirror.Revision)
	default:
		return nil
	}
}

// applyChanges returns once changes are on disk. The checkpoint advances after them, so a kill in
// between only repeats them. Bleve builds a segment on one core, so batches are written in parallel,
// which is safe because changes has each title once.
func (s *store) applyChanges(changes []domain.CatalogChange) error {
	var writers errgroup.Group
	for batch := range slices.Chunk(changes, batchSize) {
		writers.Go(func() error { return s.writeBatch(batch) })
	}
	if err := writers.Wait(); err != nil {
		return err
	}
	advanced := s.checkpoint
	advanced.Revision = changes[len(changes)-1].Revision
	return s.saveCheckpoint(advanced)
}

func (s *store) writeBatch(changes []domain.CatalogChange) error {
	batch := s.index.NewBatch()
	for _, change := range changes {
		if change.Record == nil {
			batch.Delete(change.TitleID)
		} else if err := batch.IndexAdvanced(buildDocument(*change.Record)); err != nil {
			return fmt.Errorf("index title %q: %w", change.TitleID, err)
		}
	}
	if err := s.index.Batch(batch); err != nil {
		return fmt.Errorf("write search index in %s: %w", s.directory, err)
	}
	return nil
}

func (s *store) saveCheckpoint(value checkpoint) error {
	encoded, err := json.Marshal(value)
	if err != nil {
		return fmt.Errorf("encode checkpoint: %w", err)
	}
	if err := s.index.SetInternal([]byte(checkpointKey), encoded); err != nil {
		return fmt.Errorf("write checkpoint in %s: %w", s.directory, err)
	}
	s.checkpoint = value
	return nil
}

// openReader returns the current state of the index. The caller closes it.
func (s *store) openReader() (*scorch.IndexSnapshot, error) {
	engine, err := s.index.Advanced()
	if err != nil {
		return nil, fmt.Errorf("access search index: %w", err)
	}
	reader, err := engine.Reader()
	if err != nil {
		return nil, fmt.Errorf("open search index reader: %w", err)
	}
	scorchReader, isScorch := reader.(*scorch.IndexSnapshot)
	if !isScorch {
		return nil, errors.Join(fmt.Errorf("index reader is a %T, expected scorch", reader), reader.Close())
	}
	return scorchReader, nil
}
