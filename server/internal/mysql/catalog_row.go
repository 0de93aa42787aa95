package mysql

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jmoiron/sqlx"

	"leselicht/server/internal/domain"
)

const catalogColumns = "title_id, revision, generation, linked_to_ils, title_json, copies_json, updated_at"

// catalogRow is a row of catalog_titles.
type catalogRow struct {
	TitleID     string    `db:"title_id"`
	Revision    int64     `db:"revision"`
	Generation  int64     `db:"generation"`
	LinkedToILS bool      `db:"linked_to_ils"`
	TitleJSON   []byte    `db:"title_json"`
	CopiesJSON  []byte    `db:"copies_json"`
	UpdatedAt   time.Time `db:"updated_at"`
}

func (r catalogRow) isTombstone() bool { return r.TitleJSON == nil }

func encodeCatalogRow(record domain.CatalogRecord) (catalogRow, error) {
	titleJSON, err := json.Marshal(record.Title)
	if err != nil {
		return catalogRow{}, fmt.Errorf("encode title %q: %w", record.Title.ID, err)
	}
	copiesJSON, err := encodeCopies(record.Copies)
	return catalogRow{
		TitleID: record.Title.ID, LinkedToILS: record.Title.LinkedToILS, TitleJSON: titleJSON, CopiesJSON: copiesJSON,
	}, err
}

// encodeCopies encodes a nil and an empty slice alike, so that neither counts as a change of the other.
func encodeCopies(copies []domain.Copy) ([]byte, error) {
	if len(copies) == 0 {
		copies = nil
	}
	return json.Marshal(copies)
}

func (r catalogRow) decodeRecord() (domain.CatalogRecord, error) {
	record := domain.CatalogRecord{UpdatedAt: r.UpdatedAt}
	if err := json.Unmarshal(r.TitleJSON, &record.Title); err != nil {
		return domain.CatalogRecord{}, fmt.Errorf("decode title %q: %w", r.TitleID, err)
	}
	if err := json.Unmarshal(r.CopiesJSON, &record.Copies); err != nil {
		return domain.CatalogRecord{}, fmt.Errorf("decode the copies of title %q: %w", r.TitleID, err)
	}
	return record, nil
}

// selectCatalogRows returns the rows of the titles by id, without tombstones.
func selectCatalogRows(ctx context.Context, queryer sqlx.QueryerContext, titleIDs []string) (map[string]catalogRow, error) {
	rowsByID := make(map[string]catalogRow, len(titleIDs))
	if len(titleIDs) == 0 {
		return rowsByID, nil
	}
	query, arguments, err := sqlx.In(
		"SELECT "+catalogColumns+" FROM catalog_titles WHERE title_id IN (?) AND title_json IS NOT NULL",
		convertToBinary(titleIDs))
	if err != nil {
		return nil, err
	}
	var rows []catalogRow
	if err := sqlx.SelectContext(ctx, queryer, &rows, query, arguments...); err != nil {
		return nil, fmt.Errorf("select %d titles: %w", len(titleIDs), err)
	}
	for _, row := range rows {
		rowsByID[row.TitleID] = row
	}
	return rowsByID, nil
}

// convertToBinary lets ids from a request reach the binary column even if they are not valid UTF-8.
func convertToBinary(titleIDs []string) [][]byte {
	binaryIDs := make([][]byte, len(titleIDs))
	for index, titleID := range titleIDs {
		binaryIDs[index] = []byte(titleID)
	}
	return binaryIDs
}
