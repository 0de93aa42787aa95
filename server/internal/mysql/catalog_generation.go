package mysql

import (
	"context"
	"fmt"
	"slices"
)

// StartGeneration implements domain.CatalogWriter.
func (m *CatalogMirror) StartGeneration(ctx context.Context) (int64, error) {
	var generation int64
	err := m.runTransaction(ctx, func(transaction *catalogTransaction) error {
		transaction.generation++
		generation = transaction.generation
		return nil
	})
	return generation, err
}

// CountUnseenTitles implements domain.CatalogWriter. Tombstones are not linked, so they do not count.
func (m *CatalogMirror) CountUnseenTitles(ctx context.Context, generation int64) (unseenCount, totalCount int, err error) {
	row := m.database.QueryRowContext(ctx,
		"SELECT COUNT(CASE WHEN generation < ? THEN 1 END), COUNT(*) FROM catalog_titles WHERE linked_to_ils", generation)
	if err := row.Scan(&unseenCount, &totalCount); err != nil {
		return 0, 0, fmt.Errorf("count the titles unseen in generation %d: %w", generation, err)
	}
	return unseenCount, totalCount, nil
}

// DeleteUnseenTitles implements domain.CatalogWriter. It commits in batches, so that other writers do not wait long.
func (m *CatalogMirror) DeleteUnseenTitles(ctx context.Context, generation int64) (int, error) {
	var titleIDs []string
	err := m.database.SelectContext(ctx, &titleIDs,
		"SELECT title_id FROM catalog_titles WHERE linked_to_ils AND generation < ?", generation)
	if err != nil {
		return 0, fmt.Errorf("select the titles unseen in generation %d: %w", generation, err)
	}
	isStillUnseen := func(row catalogRow) bool { return row.LinkedToILS && row.Generation < generation }
	deletedCount := 0
	for batch := range slices.Chunk(titleIDs, maxStatementRowCount) {
		batchCount, err := m.deleteMatchingTitles(ctx, batch, isStillUnseen)
		deletedCount += batchCount
		if err != nil {
			return deletedCount, err
		}
	}
	return deletedCount, nil
}
