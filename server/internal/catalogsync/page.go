package catalogsync

import (
	"context"
	"errors"
	"maps"
	"slices"

	"leselicht/server/internal/domain"
)

// harvestPage reads one page and writes it to the mirror. Repeating a page is harmless.
func (r *run) harvestPage(ctx context.Context, request domain.HarvestRequest, lookups *transferLookups) (domain.HarvestPage, error) {
	page, err := r.Source.HarvestPage(ctx, request)
	if err != nil {
		return domain.HarvestPage{}, err
	}
	if page.NextCursor != "" && page.NextCursor == request.Cursor {
		return domain.HarvestPage{}, errors.New("the ILS returned the cursor that it was sent")
	}
	// Deletions come first, because an ILS can give a deleted title's id to a new one.
	if err := r.deleteTitles(ctx, page.DeletedTitleIDs); err != nil {
		return domain.HarvestPage{}, err
	}
	if err := r.keepUnreadableTitles(ctx, page.RecordErrors); err != nil {
		return domain.HarvestPage{}, err
	}
	return page, r.saveRecords(ctx, page.Records, lookups)
}

func (r *run) deleteTitles(ctx context.Context, titleIDs []string) error {
	if len(titleIDs) == 0 {
		return nil
	}
	for _, titleID := range titleIDs {
		delete(r.state.Transfers, titleID)
	}
	deletedCount, err := r.Mirror.DeleteTitles(ctx, titleIDs, true)
	r.summary.DeletedCount += deletedCount
	return err
}

// keepUnreadableTitles saves the mirror's version again, so that a full harvest does not delete it as unseen.
func (r *run) keepUnreadableTitles(ctx context.Context, errorsByTitleID map[string]error) error {
	if len(errorsByTitleID) == 0 {
		return nil
	}
	for titleID, err := range errorsByTitleID {
		r.Logger.Warn("record skipped", "title_id", titleID, "error", err)
	}
	r.summary.SkippedCount += len(errorsByTitleID)
	records, err := r.Mirror.GetRecords(ctx, slices.Collect(maps.Keys(errorsByTitleID)))
	if err != nil {
		return err
	}
	_, err = r.Mirror.SaveRecords(ctx, slices.Collect(maps.Values(records)))
	return err
}

func (r *run) saveRecords(ctx context.Context, records []domain.CatalogRecord, lookups *transferLookups) error {
	if len(records) == 0 {
		return nil
	}
	for index, record := range records {
		r.updateTransfers(ctx, record, lookups)
		records[index].Copies = r.applyAllocations(record)
	}
	result, err := r.Mirror.SaveRecords(ctx, records)
	r.summary.AddedCount += result.AddedCount
	r.summary.UpdatedCount += result.UpdatedCount
	r.summary.UnchangedCount += result.UnchangedCount
	return err
}
