package mysql

import (
	"context"
	"fmt"

	"github.com/jmoiron/sqlx"

	"leselicht/server/internal/domain"
)

// CatalogMirror is the catalog's copy in MySQL. It implements domain.CatalogReader and domain.CatalogWriter.
type CatalogMirror struct {
	database *sqlx.DB
}

// NewCatalogMirror returns the mirror in a migrated database.
func NewCatalogMirror(database *sqlx.DB) *CatalogMirror {
	return &CatalogMirror{database: database}
}

// GetMirrorState implements domain.CatalogReader.
func (m *CatalogMirror) GetMirrorState(ctx context.Context) (domain.MirrorState, error) {
	var state domain.MirrorState
	row := m.database.QueryRowContext(ctx, "SELECT mirror_id, revision FROM catalog_state")
	if err := row.Scan(&state.MirrorID, &state.Revision); err != nil {
		return domain.MirrorState{}, fmt.Errorf("select the mirror state: %w", err)
	}
	return state, nil
}

// ListChanges implements domain.CatalogReader.
func (m *CatalogMirror) ListChanges(ctx context.Context, afterRevision int64, limit int) ([]domain.CatalogChange, error) {
	var rows []catalogRow
	err := m.database.SelectContext(ctx, &rows, "SELECT "+catalogColumns+
		" FROM catalog_titles FORCE INDEX (catalog_titles_revision) WHERE revision > ? ORDER BY revision LIMIT ?",
		afterRevision, limit)
	if err != nil {
		return nil, fmt.Errorf("select changes after revision %d: %w", afterRevision, err)
	}
	changes := make([]domain.CatalogChange, len(rows))
	for index, row := range rows {
		changes[index] = domain.CatalogChange{Revision: row.Revision, TitleID: row.TitleID}
		if row.isTombstone() {
			continue
		}
		record, err := row.decodeRecord()
		if err != nil {
			return nil, err
		}
		changes[index].Record = &record
	}
	return changes, nil
}

// GetRecords implements domain.CatalogReader.
func (m *CatalogMirror) GetRecords(ctx context.Context, titleIDs []string) (map[string]domain.CatalogRecord, error) {
	rows, err := selectCatalogRows(ctx, m.database, titleIDs)
	if err != nil {
		return nil, err
	}
	records := make(map[string]domain.CatalogRecord, len(rows))
	for titleID, row := range rows {
		if records[titleID], err = row.decodeRecord(); err != nil {
			return nil, err
		}
	}
	return records, nil
}
