package fakekoha

import (
	"encoding/json"
	"net/http"
	"slices"
)

type publicItemJSON struct {
	ItemID                    ID              `json:"item_id"`
	BiblioID                  ID              `json:"biblio_id"`
	ExternalID                string          `json:"external_id"`
	HomeLibraryID             string          `json:"home_library_id"`
	HoldingLibraryID          string          `json:"holding_library_id"`
	Location                  *string         `json:"location"`
	CallNumber                *string         `json:"callnumber"`
	SerialIssueNumber         *string         `json:"serial_issue_number"`
	ItemTypeID                string          `json:"item_type_id"`
	EffectiveItemTypeID       string          `json:"effective_item_type_id"`
	AcquisitionDate           Date            `json:"acquisition_date"`
	CheckedOutDate            *Date           `json:"checked_out_date"` // the due date
	NotForLoanStatus          int             `json:"not_for_loan_status"`
	EffectiveNotForLoanStatus int             `json:"effective_not_for_loan_status"`
	LostStatus                int             `json:"lost_status"`
	Withdrawn                 int             `json:"withdrawn"`
	DamagedStatus             int             `json:"damaged_status"`
	Biblio                    json.RawMessage `json:"biblio,omitempty"`
}

type itemJSON struct {
	publicItemJSON
	InternalNotes *string         `json:"internal_notes"`
	Timestamp     *string         `json:"timestamp"`
	Status        []string        `json:"_status,omitempty"`
	Checkout      json.RawMessage `json:"checkout,omitempty"`
	Transfer      json.RawMessage `json:"transfer,omitempty"`
	FirstHold     json.RawMessage `json:"first_hold,omitempty"`
}

type transferJSON struct {
	ItemNumber  ID      `json:"itemnumber"`
	FromBranch  string  `json:"frombranch"`
	ToBranch    string  `json:"tobranch"`
	DateSent    *string `json:"datesent"`
	DateArrived *string `json:"datearrived"`
}

var itemColumns = columns[Copy]{
	"item_id":     func(item *Copy) cell { return newIDCell(item.ID) },
	"biblio_id":   func(item *Copy) cell { return newIDCell(item.TitleID) },
	"external_id": func(item *Copy) cell { return newTextCell(item.Barcode) },
	"timestamp":   func(item *Copy) cell { return newTimeCell(item.changedAt) },
}

func (k *Koha) describeItemEndpoints() map[Route]endpoint {
	permissions := []Permission{PermissionCatalogue}
	statusEmbeds := []string{"checkout", "transfer", "first_hold"}
	if k.options.Release != Release2411 {
		statusEmbeds = append(statusEmbeds, "_status")
	}
	return map[Route]endpoint{
		RouteBiblioItems: {handle: k.withTitle(k.listBiblioItems), permissions: permissions, embeds: statusEmbeds, isList: true},
		RouteItems: {
			handle:      k.listItems,
			permissions: permissions,
			embeds:      []string{"biblio"},
			isList:      true,
			parameters:  []string{"external_id"},
		},
		RouteItem: {handle: k.getItem, permissions: permissions},
		RoutePublicBiblioItems: {
			handle: k.withTitle(func(request *request, title *Title) reply { return k.listPublicItems(request, title.copies) }),
			isList: true,
		},
		RoutePublicItems: {
			handle:     func(request *request) reply { return k.listPublicItems(request, k.copies.rows) },
			isList:     true,
			parameters: []string{"external_id"},
		},
	}
}

func (k *Koha) listBiblioItems(request *request, title *Title) reply {
	return newListReply(k, request, title.copies, itemColumns, func(item *Copy) itemJSON {
		encoded := k.encodeItem(item)
		if request.hasEmbed("_status") {
			encoded.Status = k.listItemStatuses(item)
		}
		if request.hasEmbed("checkout") {
			encoded.Checkout = embedRow(item.openLoan, k.encodeCheckout)
		}
		if request.hasEmbed("transfer") {
			encoded.Transfer = encodeJSON(encodeTransfer(item))
		}
		if request.hasEmbed("first_hold") {
			encoded.FirstHold = embedRow(k.findFirstHold(item), k.encodeHold)
		}
		return encoded
	})
}

func (k *Koha) listItems(request *request) reply {
	if request.hasEmbed("biblio") {
		return newListReply(k, request, k.copies.rows, itemColumns, k.encodeItemWithBiblio)
	}
	return newListReply(k, request, k.copies.rows, itemColumns, k.encodeItem)
}

func (k *Koha) getItem(request *request) reply {
	item, exists := k.copies.find(request.getPathID())
	if !exists {
		return newNotFoundReply("Item")
	}
	return newJSONReply(http.StatusOK, k.encodeItem(item))
}

// listPublicItems omits hidden copies, but not the copies of a suppressed title.
func (k *Koha) listPublicItems(request *request, items []*Copy) reply {
	if k.preferences.PublicAPIDisabled {
		return newErrorReply(http.StatusForbidden, "Configuration prevents the usage of this endpoint by unprivileged users", "")
	}
	return newListReply(k, request, filterRows(items, isVisible), itemColumns, k.encodePublicItem)
}

// findFirstHold returns nil if no hold names the copy. An assigned hold precedes a queued one.
func (k *Koha) findFirstHold(item *Copy) *Hold {
	holds := filterRows(k.listTitleHolds(item.TitleID), func(hold *Hold) bool { return hold.CopyID == item.ID && !hold.Suspended })
	if len(holds) == 0 {
		return nil
	}
	return slices.MinFunc(holds, func(a, b *Hold) int { return k.getPriority(a) - k.getPriority(b) })
}

func (k *Koha) listItemStatuses(item *Copy) []string {
	var statuses []string
	for _, status := range []struct {
		name    string
		applies bool
	}{
		{"checked_out", item.openLoan != nil},
		{"in_transit", item.TransferTo != ""},
		{"lost", item.Lost},
		{"withdrawn", item.Withdrawn},
		{"damaged", item.Damaged},
		{"not_for_loan", k.getEffectiveNotForLoan(item) != 0},
		{"on_hold", k.findFirstHold(item) != nil},
	} {
		if status.applies {
			statuses = append(statuses, status.name)
		}
	}
	if len(statuses) == 0 {
		return []string{"available"}
	}
	return statuses
}

func (k *Koha) getEffectiveNotForLoan(item *Copy) int {
	if item.NotForLoan != 0 {
		return item.NotForLoan
	}
	return toFlag(k.getItemType(item.ItemType).NotForLoan)
}

func (k *Koha) encodePublicItem(item *Copy) publicItemJSON {
	return publicItemJSON{
		ItemID:                    item.ID,
		BiblioID:                  item.TitleID,
		ExternalID:                item.Barcode,
		HomeLibraryID:             item.HomeBranch,
		HoldingLibraryID:          item.HoldingBranch,
		Location:                  toNullable(item.Location),
		CallNumber:                toNullable(item.CallNumber),
		SerialIssueNumber:         toNullable(item.Issue),
		ItemTypeID:                item.ItemType,
		EffectiveItemTypeID:       item.ItemType,
		AcquisitionDate:           item.AcquisitionDate,
		CheckedOutDate:            toNullable(item.getDueDate()),
		NotForLoanStatus:          item.NotForLoan,
		EffectiveNotForLoanStatus: k.getEffectiveNotForLoan(item),
		LostStatus:                toFlag(item.Lost),
		Withdrawn:                 toFlag(item.Withdrawn),
		DamagedStatus:             toFlag(item.Damaged),
	}
}

func (k *Koha) encodeItem(item *Copy) itemJSON {
	return itemJSON{
		publicItemJSON: k.encodePublicItem(item),
		InternalNotes:  toNullable(item.InternalNote),
		Timestamp:      formatTimestamp(item.changedAt),
	}
}

func (k *Koha) encodeItemWithBiblio(item *Copy) itemJSON {
	encoded := k.encodeItem(item)
	encoded.Biblio = encodeJSON(k.encodeBiblio(k.titles.mustFind(item.TitleID)))
	return encoded
}

func encodeTransfer(item *Copy) *transferJSON {
	if item.TransferTo == "" {
		return nil
	}
	transfer := &transferJSON{ItemNumber: item.ID, FromBranch: item.HoldingBranch, ToBranch: item.TransferTo}
	if !item.TransferPending {
		transfer.DateSent = formatTimestamp(item.changedAt)
	}
	return transfer
}
