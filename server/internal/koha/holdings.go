package koha

import (
	"context"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"golang.org/x/sync/errgroup"

	"leselicht/server/internal/domain"
)

// holdingItem avoids the _status embed, which Koha 24.11 lacks.
type holdingItem struct {
	ID               int64       `json:"item_id"`
	Barcode          string      `json:"external_id"`
	HoldingLibraryID string      `json:"holding_library_id"`
	Volume           string      `json:"serial_issue_number"`
	ItemType         string      `json:"effective_item_type_id"`
	DueDate          domain.Date `json:"checked_out_date"`
	Lost             int         `json:"lost_status"`
	Withdrawn        int         `json:"withdrawn"`
	Damaged          int         `json:"damaged_status"`
	Restricted       int         `json:"restricted_status"`
	NotForLoan       int         `json:"not_for_loan_status"`
	// EffectiveNotForLoan includes the flag of the item type.
	EffectiveNotForLoan int       `json:"effective_not_for_loan_status"`
	Transfer            *struct{} `json:"transfer"`
}

// GetHoldings implements domain.AccountReader.
func (c *Client) GetHoldings(ctx context.Context, memberID, titleID string) (domain.Holdings, error) {
	biblioID, ok := parseID(titleID)
	if !ok {
		return domain.Holdings{}, domain.ErrTitleNotFound
	}
	priority := priorityMember
	if memberID == "" {
		priority = priorityAnonymous
	}

	var biblio biblioSummary
	var items []holdingItem
	var holds []patronHold
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		items, err = fetchList[holdingItem](ctx, c, apiCall{path: "/biblios/" + titleID + "/items", embed: "transfer", priority: priority})
		return translateBiblioError(err)
	})
	group.Go(func() (err error) {
		holds, err = fetchList[patronHold](ctx, c, apiCall{path: "/holds", query: newFilter("biblio_id", biblioID), priority: priority})
		return err
	})
	group.Go(func() (err error) {
		biblio, err = fetchObject[biblioSummary](ctx, c, apiCall{path: "/biblios/" + titleID, priority: priority})
		return translateBiblioError(err)
	})
	if err := group.Wait(); err != nil {
		return domain.Holdings{}, err
	}

	holdings := mapHoldings(items, holds)
	holdings.Suppressed = biblio.Suppressed
	holdings.ReservedByOthers = slices.ContainsFunc(holds, func(row patronHold) bool { return formatID(row.PatronID) != memberID })
	return holdings, nil
}

func mapHoldings(items []holdingItem, holds []patronHold) domain.Holdings {
	var holdings domain.Holdings
	for _, row := range items {
		isMissing := row.Lost != 0 || row.Withdrawn != 0
		if row.DueDate == "" {
			holdings.UnloanedCount++
			// The fork's fee rule reads only the item's own not-for-loan flag.
			if !isMissing && row.NotForLoan == 0 {
				holdings.UnloanedLendableCount++
				if row.Damaged == 0 {
					holdings.UnloanedUndamagedCount++
				}
			}
		}
		if isMissing {
			continue
		}
		holdings.Copies = append(holdings.Copies, domain.LiveCopy{Key: formatID(row.ID), Copy: domain.Copy{
			ID:       row.Barcode,
			BranchID: row.HoldingLibraryID,
			Volume:   strings.TrimSpace(row.Volume),
			ItemType: row.ItemType,
			Status:   row.getStatus(holds),
			DueDate:  row.DueDate,
		}})
	}
	return holdings
}

func (i holdingItem) getStatus(holds []patronHold) domain.CopyStatus {
	switch {
	case i.DueDate != "":
		return domain.CopyOnLoan
	case i.NotForLoan != 0 || i.EffectiveNotForLoan != 0 || i.Damaged != 0 || i.Restricted != 0:
		return domain.CopyNotLendable
	case i.Transfer != nil:
		return domain.CopyInTransit
	case slices.ContainsFunc(holds, func(row patronHold) bool { return row.ItemID == i.ID && row.Status != "" }):
		return domain.CopyReserved
	default:
		return domain.CopyAvailable
	}
}

// ListPickupBranches implements domain.AccountReader.
func (c *Client) ListPickupBranches(ctx context.Context, order domain.ReservationOrder) ([]domain.PickupBranch, error) {
	if _, ok := parseID(order.TitleID); !ok {
		return nil, domain.ErrTitleNotFound
	}
	call := apiCall{path: "/biblios/" + order.TitleID + "/pickup_locations", query: url.Values{"patron_id": {order.MemberID}}}
	if order.CopyKey != "" {
		call.path = "/items/" + url.PathEscape(order.CopyKey) + "/pickup_locations"
	}
	locations, err := fetchList[struct {
		ID   string `json:"library_id"`
		Name string `json:"name"`
		// NeedsOverride marks a branch that only staff may choose. Koha lists those under AllowHoldPolicyOverride.
		NeedsOverride bool `json:"needs_override"`
	}](ctx, c, call)
	if err != nil {
		return nil, translateBiblioError(err)
	}
	var branches []domain.PickupBranch
	for _, location := range locations {
		if !location.NeedsOverride {
			branches = append(branches, domain.PickupBranch{ID: location.ID, Name: location.Name})
		}
	}
	return branches, nil
}

func translateBiblioError(err error) error {
	if hasStatus(err, http.StatusNotFound) {
		return domain.ErrTitleNotFound
	}
	return err
}
