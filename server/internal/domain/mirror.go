package domain

import "context"

// MirrorState identifies the content of the catalog mirror.
type MirrorState struct {
	// MirrorID is unique to a database, so that an index built from another database is detected.
	MirrorID string
	// Revision is that of the last committed change. Revisions are assigned in commit order.
	Revision int64
}

// CatalogChange is the latest state of one title.
type CatalogChange struct {
	Revision int64
	TitleID  string
	// Record is nil for a deleted title.
	Record *CatalogRecord
}

// CatalogReader reads the catalog mirror.
type CatalogReader interface {
	GetMirrorState(ctx context.Context) (MirrorState, error)
	// ListChanges returns at most limit changes after afterRevision, in revision order.
	// No two titles share a revision.
	ListChanges(ctx context.Context, afterRevision int64, limit int) ([]CatalogChange, error)
	// GetRecords returns the records by title id, omitting unknown and deleted titles.
	GetRecords(ctx context.Context, titleIDs []string) (map[string]CatalogRecord, error)
}
