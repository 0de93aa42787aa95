// Package memorycatalog is a catalog mirror in memory, for tests and measurements of search that need no database.
package memorycatalog

import (
	"context"
	"crypto/rand"
	"sync"

	"leselicht/server/internal/domain"
)

// Catalog implements domain.CatalogReader.
type Catalog struct {
	mutex    sync.Mutex
	mirrorID string
	// history has the change of revision n at index n-1, superseded ones included.
	history []domain.CatalogChange
	latest  map[string]domain.CatalogChange
}

// New returns an empty catalog with a mirror id of its own.
func New() *Catalog {
	return &Catalog{mirrorID: rand.Text(), latest: map[string]domain.CatalogChange{}}
}

// SaveRecords adds or replaces records.
func (c *Catalog) SaveRecords(records ...domain.CatalogRecord) {
	for _, record := range records {
		c.appendChange(record.Title.ID, &record)
	}
}

// DeleteTitle leaves a tombstone.
func (c *Catalog) DeleteTitle(titleID string) {
	c.appendChange(titleID, nil)
}

func (c *Catalog) appendChange(titleID string, record *domain.CatalogRecord) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	change := domain.CatalogChange{Revision: int64(len(c.history) + 1), TitleID: titleID, Record: record}
	c.history = append(c.history, change)
	c.latest[titleID] = change
}

// GetMirrorState implements domain.CatalogReader.
func (c *Catalog) GetMirrorState(context.Context) (domain.MirrorState, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return domain.MirrorState{MirrorID: c.mirrorID, Revision: int64(len(c.history))}, nil
}

// ListChanges implements domain.CatalogReader.
func (c *Catalog) ListChanges(_ context.Context, afterRevision int64, limit int) ([]domain.CatalogChange, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	var changes []domain.CatalogChange
	for _, change := range c.history[afterRevision:] {
		if len(changes) < limit && c.latest[change.TitleID].Revision == change.Revision {
			changes = append(changes, change)
		}
	}
	return changes, nil
}

// GetRecords implements domain.CatalogReader.
func (c *Catalog) GetRecords(_ context.Context, titleIDs []string) (map[string]domain.CatalogRecord, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	records := map[string]domain.CatalogRecord{}
	for _, titleID := range titleIDs {
		if record := c.latest[titleID].Record; record != nil {
			records[titleID] = *record
		}
	}
	return records, nil
}
