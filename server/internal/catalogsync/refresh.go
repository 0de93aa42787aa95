package catalogsync

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"leselicht/server/internal/domain"
)

const (
	// refreshInterval is how long pages are read between two refreshes.
	refreshInterval = 30 * time.Second
	// checkpointOverlap covers a change that the ILS commits some time after its timestamp.
	checkpointOverlap = 30 * time.Second
	mirrorBatchSize   = 500
)

// refreshMirror applies the ILS's changes since the checkpoint, and its hold shelf, which has no timestamps.
func (r *run) refreshMirror(ctx context.Context) error {
	startedAt := r.Now()
	reservedCopies, err := r.Source.ListReservedCopies(ctx)
	if err != nil {
		return fmt.Errorf("read the hold shelf: %w", err)
	}
	r.reservedCopies = reservedCopies
	currentTitleIDs := slices.Sorted(maps.Keys(reservedCopies))
	// The titles are saved before the mirror changes, so that their allocations are undone even after a crash.
	affectedTitleIDs := slices.Concat(r.state.ReservedTitleIDs, currentTitleIDs, r.recheckTransfers(ctx))
	slices.Sort(affectedTitleIDs)
	r.state.ReservedTitleIDs = slices.Compact(affectedTitleIDs)
	if err := r.saveState(ctx); err != nil {
		return err
	}
	if err := r.updateAllocations(ctx, r.state.ReservedTitleIDs); err != nil {
		return err
	}
	r.state.ReservedTitleIDs = currentTitleIDs

	if !r.state.Checkpoint.IsZero() {
		if err := r.harvestChanges(ctx); err != nil {
			return fmt.Errorf("harvest changes: %w", err)
		}
		if len(r.state.BacklogCursors) == 0 {
			r.state.RefreshedAt = startedAt
		}
	}
	return r.saveState(ctx)
}

// harvestChanges leaves the pages that it cannot read within refreshInterval to the backlog.
// It moves the checkpoint only at its end, because pages are not in time order.
func (r *run) harvestChanges(ctx context.Context) error {
	request := domain.HarvestRequest{ChangedSince: r.state.Checkpoint.Add(-checkpointOverlap)}
	deadline := r.Now().Add(refreshInterval)
	var lookups transferLookups
	var nextCheckpoint time.Time
	for {
		page, err := r.harvestPage(ctx, request, &lookups)
		if err != nil {
			return err
		}
		if request.Cursor == "" {
			nextCheckpoint = page.ILSTime
		}
		if page.NextCursor == "" {
			break
		}
		if r.isDue(deadline) {
			r.state.BacklogCursors = append(r.state.BacklogCursors, page.NextCursor)
			break
		}
		request.Cursor = page.NextCursor
	}
	r.state.Checkpoint = nextCheckpoint
	return nil
}

func (r *run) updateAllocations(ctx context.Context, titleIDs []string) error {
	for batch := range slices.Chunk(titleIDs, mirrorBatchSize) {
		records, err := r.Mirror.GetRecords(ctx, batch)
		if err != nil {
			return err
		}
		changedCopies := map[string][]domain.Copy{}
		for titleID, record := range records {
			if copies := r.applyAllocations(record); !slices.Equal(copies, record.Copies) {
				changedCopies[titleID] = copies
			}
		}
		if len(changedCopies) == 0 {
			continue
		}
		changedCount, err := r.Mirror.ReplaceCopies(ctx, changedCopies)
		if err != nil {
			return err
		}
		r.summary.UpdatedCount += changedCount
	}
	return nil
}

// applyAllocations returns the record's copies with the known transfers and the hold shelf.
func (r *run) applyAllocations(record domain.CatalogRecord) []domain.Copy {
	allocations := domain.Allocations{}
	maps.Copy(allocations, r.state.Transfers[record.Title.ID])
	maps.Copy(allocations, r.reservedCopies[record.Title.ID])
	return allocations.ApplyTo(record.Copies)
}
