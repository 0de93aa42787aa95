package catalogsync

import (
	"context"
	"fmt"
	"slices"

	"leselicht/server/internal/domain"
)

// maxTransferLookups is above the titles that a busy library's desks touch between two refreshes.
// Each lookup is one ILS call, so a batch edit or a large catalog must not cause one for every title.
const maxTransferLookups = 250

// transferLookups counts the lookups of one harvest.
type transferLookups struct {
	remainingCount int
}

func newTransferLookups() *transferLookups {
	return &transferLookups{remainingCount: maxTransferLookups}
}

// updateTransfers asks the ILS whether a copy that looks available is in transit.
// A title with a known transfer is always looked up, so that the arrival is never missed.
func (r *run) updateTransfers(ctx context.Context, record domain.CatalogRecord, lookups *transferLookups) error {
	titleID := record.Title.ID
	if _, hasTransfer := r.state.Transfers[titleID]; !hasTransfer {
		isAvailable := func(candidate domain.Copy) bool { return candidate.Status == domain.CopyAvailable }
		if lookups.remainingCount == 0 || !slices.ContainsFunc(record.Copies, isAvailable) {
			return nil
		}
		lookups.remainingCount--
	}
	transfers, err := r.Source.ListTransferredCopies(ctx, titleID)
	if err != nil {
		return fmt.Errorf("read the transfers of title %s: %w", titleID, err)
	}
	if len(transfers) == 0 {
		delete(r.state.Transfers, titleID)
		return nil
	}
	if r.state.Transfers == nil {
		r.state.Transfers = map[string]domain.Allocations{}
	}
	r.state.Transfers[titleID] = transfers
	return nil
}
