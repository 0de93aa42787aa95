package mysql

import (
	"bytes"
	"context"
	"maps"
	"slices"

	"leselicht/server/internal/domain"
)

// SaveRecords implements domain.CatalogWriter.
func (m *CatalogMirror) SaveRecords(ctx context.Context, records []domain.CatalogRecord) (domain.SaveResult, error) {
	rows := make([]catalogRow, len(records))
	titleIDs := make([]string, len(records))
	for index, record := range records {
		row, err := encodeCatalogRow(record)
		if err != nil {
			return domain.SaveResult{}, err
		}
		rows[index], titleIDs[index] = row, row.TitleID
	}
	var plan savePlan
	err := m.runTransaction(ctx, func(transaction *catalogTransaction) error {
		storedRows, err := selectCatalogRows(ctx, transaction, titleIDs)
		if err != nil {
			return err
		}
		plan = planSave(rows, storedRows, transaction.generation)
		if err := transaction.markSeen(ctx, plan.unseenTitleIDs); err != nil {
			return err
		}
		return transaction.writeRows(ctx, plan.changedRows)
	})
	if err != nil {
		return domain.SaveResult{}, err
	}
	return plan.result, nil
}

type savePlan struct {
	changedRows []catalogRow
	// unseenTitleIDs are the unchanged titles of an earlier generation.
	unseenTitleIDs []string
	result         domain.SaveResult
}

// planSave compares rows with storedRows. It updates storedRows, so that the last of two rows with one id wins.
func planSave(rows []catalogRow, storedRows map[string]catalogRow, generation int64) savePlan {
	var plan savePlan
	for index, row := range rows {
		stored, isStored := storedRows[row.TitleID]
		switch {
		case !isStored:
			plan.result.AddedCount++
		case stored.LinkedToILS && !row.LinkedToILS:
			plan.result.ConflictIndexes = append(plan.result.ConflictIndexes, index)
			continue
		case bytes.Equal(stored.TitleJSON, row.TitleJSON) && bytes.Equal(stored.CopiesJSON, row.CopiesJSON):
			plan.result.UnchangedCount++
			if stored.Generation < generation {
				plan.unseenTitleIDs = append(plan.unseenTitleIDs, row.TitleID)
			}
			continue
		default:
			plan.result.UpdatedCount++
		}
		row.Generation = generation
		storedRows[row.TitleID] = row
		plan.changedRows = append(plan.changedRows, row)
	}
	return plan
}

// ReplaceCopies implements domain.CatalogWriter.
func (m *CatalogMirror) ReplaceCopies(ctx context.Context, copiesByTitleID map[string][]domain.Copy) (int, error) {
	titleIDs := slices.Sorted(maps.Keys(copiesByTitleID))
	var changedRows []catalogRow
	err := m.runTransaction(ctx, func(transaction *catalogTransaction) error {
		storedRows, err := selectCatalogRows(ctx, transaction, titleIDs)
		if err != nil {
			return err
		}
		for _, titleID := range titleIDs {
			copiesJSON, err := encodeCopies(copiesByTitleID[titleID])
			if err != nil {
				return err
			}
			if row := storedRows[titleID]; row.LinkedToILS && !bytes.Equal(row.CopiesJSON, copiesJSON) {
				row.CopiesJSON = copiesJSON
				changedRows = append(changedRows, row)
			}
		}
		return transaction.writeRows(ctx, changedRows)
	})
	if err != nil {
		return 0, err
	}
	return len(changedRows), nil
}

// DeleteTitles implements domain.CatalogWriter.
func (m *CatalogMirror) DeleteTitles(ctx context.Context, titleIDs []string, linkedToILS bool) (int, error) {
	return m.deleteMatchingTitles(ctx, titleIDs, func(row catalogRow) bool { return row.LinkedToILS == linkedToILS })
}

// deleteMatchingTitles writes a tombstone for each of the titles whose current row matches.
func (m *CatalogMirror) deleteMatchingTitles(ctx context.Context, titleIDs []string, isMatch func(catalogRow) bool) (int, error) {
	var tombstones []catalogRow
	err := m.runTransaction(ctx, func(transaction *catalogTransaction) error {
		storedRows, err := selectCatalogRows(ctx, transaction, titleIDs)
		if err != nil {
			return err
		}
		for _, titleID := range slices.Sorted(maps.Keys(storedRows)) {
			if isMatch(storedRows[titleID]) {
				tombstones = append(tombstones, catalogRow{TitleID: titleID})
			}
		}
		return transaction.writeRows(ctx, tombstones)
	})
	if err != nil {
		return 0, err
	}
	return len(tombstones), nil
}
