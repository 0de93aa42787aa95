package koha

import (
	"context"
	"errors"
	"net/http"
	"slices"

	"leselicht/server/internal/domain"
)

// itemLookupBatchSize keeps the URL of a lookup by id short.
const itemLookupBatchSize = 100

// foundHoldStatuses maps the statuses of a hold that occupies an item: waiting, in processing, in transit.
var foundHoldStatuses = map[string]domain.CopyStatus{
	"W": domain.CopyReserved,
	"P": domain.CopyReserved,
	"T": domain.CopyInTransit,
}

// foundHold is a hold that occupies an item.
type foundHold struct {
	ID       int64  `json:"hold_id"`
	BiblioID int64  `json:"biblio_id"`
	ItemID   int64  `json:"item_id"`
	Status   string `json:"status"`
}

// itemState is what the REST API knows of an item beyond field 952.
type itemState struct {
	ID         int64     `json:"item_id"`
	Barcode    string    `json:"external_id"`
	NotForLoan int       `json:"effective_not_for_loan_status"`
	FirstHold  foundHold `json:"first_hold"`
	Transfer   struct {
		// SentAt is empty while the transfer is only requested.
		SentAt string `json:"datesent"`
	} `json:"transfer"`
}

// ListCopies implements domain.CatalogSource.
func (s *CatalogSource) ListCopies(ctx context.Context, titleID string) ([]domain.Copy, error) {
	record, err := s.fetchRecord(ctx, titleID)
	if err != nil || len(record.Copies) == 0 {
		return nil, err
	}
	items, err := s.listItemStates(ctx, titleID, "transfer,first_hold", priorityAnonymous)
	if err != nil {
		return nil, err
	}
	allocations := findTransfers(items)
	for _, item := range items {
		if status, isFound := foundHoldStatuses[item.FirstHold.Status]; isFound {
			allocations[item.Barcode] = status
		}
		if item.NotForLoan != 0 {
			allocations[item.Barcode] = domain.CopyNotLendable
		}
	}
	return allocations.ApplyTo(record.Copies), nil
}

func (s *CatalogSource) fetchRecord(ctx context.Context, titleID string) (domain.CatalogRecord, error) {
	prefix, err := s.getIdentifierPrefix(ctx)
	if err != nil {
		return domain.CatalogRecord{}, err
	}
	oaiRecord, err := s.getOAIRecord(ctx, prefix+titleID, priorityAnonymous)
	if err != nil {
		return domain.CatalogRecord{}, err
	}
	record, err := s.mapOAIRecord(oaiRecord, titleID)
	if err != nil && !errors.Is(err, domain.ErrTitleNotFound) {
		return domain.CatalogRecord{}, oaiCall.newOutage(err)
	}
	return record, err
}

// ListTransferredCopies implements domain.CatalogSource.
func (s *CatalogSource) ListTransferredCopies(ctx context.Context, titleID string) (domain.Allocations, error) {
	items, err := s.listItemStates(ctx, titleID, "transfer", priorityBackground)
	return findTransfers(items), err
}

// listItemStates includes hidden items. It returns no items for an unknown title.
func (s *CatalogSource) listItemStates(ctx context.Context, titleID, embed string, priority callPriority) ([]itemState, error) {
	biblioID, isValid := parseID(titleID)
	if !isValid {
		return nil, nil
	}
	items, err := fetchList[itemState](ctx, s.client,
		apiCall{path: "/biblios/" + formatID(biblioID) + "/items", embed: embed, priority: priority})
	if hasStatus(err, http.StatusNotFound) {
		return nil, nil
	}
	return items, err
}

func findTransfers(items []itemState) domain.Allocations {
	transfers := domain.Allocations{}
	for _, item := range items {
		if item.Transfer.SentAt != "" {
			transfers[item.Barcode] = domain.CopyInTransit
		}
	}
	return transfers
}

// ListReservedCopies implements domain.CatalogSource.
func (s *CatalogSource) ListReservedCopies(ctx context.Context) (map[string]domain.Allocations, error) {
	holds, err := fetchList[foundHold](ctx, s.client,
		apiCall{path: "/holds", query: newFilter("status", []string{"W", "T", "P"}), priority: priorityBackground})
	if err != nil {
		return nil, err
	}
	unknownHolds := slices.DeleteFunc(slices.Clone(holds), s.barcodesByHold.Contains)
	for batch := range slices.Chunk(unknownHolds, itemLookupBatchSize) {
		if err := s.cacheBarcodes(ctx, batch); err != nil {
			return nil, err
		}
	}
	allocationsByTitleID := map[string]domain.Allocations{}
	for _, hold := range holds {
		barcode, isKnown := s.barcodesByHold.Get(hold)
		if !isKnown {
			continue
		}
		titleID := formatID(hold.BiblioID)
		if allocationsByTitleID[titleID] == nil {
			allocationsByTitleID[titleID] = domain.Allocations{}
		}
		allocationsByTitleID[titleID][barcode] = foundHoldStatuses[hold.Status]
	}
	return allocationsByTitleID, nil
}

func (s *CatalogSource) cacheBarcodes(ctx context.Context, holds []foundHold) error {
	itemIDs := make([]int64, len(holds))
	for index, hold := range holds {
		itemIDs[index] = hold.ItemID
	}
	items, err := fetchList[itemState](ctx, s.client,
		apiCall{path: "/items", query: newFilter("item_id", itemIDs), priority: priorityBackground})
	if err != nil {
		return err
	}
	for _, item := range items {
		for _, hold := range holds {
			if hold.ItemID == item.ID {
				s.barcodesByHold.Add(hold, item.Barcode)
			}
		}
	}
	return nil
}
