package domain

import "context"

// SaveResult says what CatalogWriter.SaveRecords did with each record.
type SaveResult struct {
	AddedCount     int
	UpdatedCount   int
	UnchangedCount int
	// ConflictIndexes are the indexes of unlinked records that were skipped because an ILS title has their id.
	ConflictIndexes []int
}

// CatalogWriter writes the catalog mirror. A title takes a new revision only if its content changes.
type CatalogWriter interface {
	// SaveRecords adds or replaces titles in one transaction and marks them with the current generation.
	// A linked record replaces an unlinked one with the same id, never the reverse.
	SaveRecords(ctx context.Context, records []CatalogRecord) (SaveResult, error)
	// ReplaceCopies replaces the copies of linked titles in one transaction. It ignores unknown ids.
	ReplaceCopies(ctx context.Context, copiesByTitleID map[string][]Copy) (changedCount int, err error)
	// DeleteTitles deletes, in one transaction, those of the titles whose LinkedToILS equals linkedToILS.
	DeleteTitles(ctx context.Context, titleIDs []string, linkedToILS bool) (deletedCount int, err error)
	// StartGeneration begins a full harvest: every title is unseen until SaveRecords receives it again.
	StartGeneration(ctx context.Context) (generation int64, err error)
	// CountUnseenTitles counts the linked titles not saved since generation began, and all linked titles.
	CountUnseenTitles(ctx context.Context, generation int64) (unseenCount, totalCount int, err error)
	// DeleteUnseenTitles deletes the linked titles not saved since generation began.
	DeleteUnseenTitles(ctx context.Context, generation int64) (deletedCount int, err error)
}
