package catalogsync

import (
	"context"
	"maps"
	"slices"

	"leselicht/server/internal/domain"
)

const (
	// maxTransferLookups is above the titles that a busy library's desks touch between two refreshes.
	// Each lookup is one ILS call, so a batch edit or a large catalog must not cause one for every title.
	maxTransferLookups = 250
	// maxTransferRechecks is the number of titles in transit that one refresh looks up again.
	maxTransferRechecks = 20
	// maxFailedLookups bounds the time that one harvest loses to an ILS that hangs.
	maxFailedLookups = 3
)

// transferLookups counts the lookups of one harvest.
type transferLookups struct {
	newTitleCount int
	failureCount  int
}

// updateTransfers asks the ILS whether a copy that looks available is in transit.
// A title with a known transfer is always looked up, so that the arrival is never missed.
func (r *run) updateTransfers(ctx context.Context, record domain.CatalogRecord, lookups *transferLookups) {
	titleID := record.Title.ID
	if _, hasTransfer := r.state.Transfers[titleID]; !hasTransfer {
		isAvailable := func(candidate domain.Copy) bool { return candidate.Status == domain.CopyAvailable }
		if lookups.newTitleCount == maxTransferLookups || !slices.ContainsFunc(record.Copies, isAvailable) {
			return
		}
		lookups.newTitleCount++
		r.state.Transfers[titleID] = domain.Allocations{}
	}
	r.lookUpTransfers(ctx, titleID, lookups)
}

// recheckTransfers looks up the titles in transit in turns, because cancelling a transfer changes no
// timestamp. It returns the titles of this turn.
func (r *run) recheckTransfers(ctx context.Context) []string {
	titleIDs := slices.Sorted(maps.Keys(r.state.Transfers))
	start, isFound := slices.BinarySearch(titleIDs, r.state.LastRecheckedTitleID)
	if isFound {
		start++
	}
	titleIDs = slices.Concat(titleIDs[start:], titleIDs[:start])[:min(len(titleIDs), maxTransferRechecks)]
	var lookups transferLookups
	for _, titleID := range titleIDs {
		if lookups.failureCount == maxFailedLookups {
			break
		}
		r.lookUpTransfers(ctx, titleID, &lookups)
		r.state.LastRecheckedTitleID = titleID
	}
	return titleIDs
}

// lookUpTransfers keeps the title's entry if the ILS fails, so that one title cannot stop a harvest
// and recheckTransfers repeats the lookup.
func (r *run) lookUpTransfers(ctx context.Context, titleID string, lookups *transferLookups) {
	if lookups.failureCount == maxFailedLookups {
		return
	}
	transfers, err := r.Source.ListTransferredCopies(ctx, titleID)
	switch {
	case err != nil:
		lookups.failureCount++
		r.Logger.Warn("transfer lookup failed", "title_id", titleID, "error", err)
	case len(transfers) == 0:
		delete(r.state.Transfers, titleID)
	default:
		r.state.Transfers[titleID] = transfers
	}
}
