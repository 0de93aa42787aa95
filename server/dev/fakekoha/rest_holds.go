package fakekoha

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"time"
)

type holdJSON struct {
	HoldID           ID              `json:"hold_id"`
	PatronID         ID              `json:"patron_id"`
	BiblioID         ID              `json:"biblio_id"`
	ItemID           *ID             `json:"item_id"`
	ItemLevel        bool            `json:"item_level"`
	PickupLibraryID  string          `json:"pickup_library_id"`
	Status           *HoldStatus     `json:"status"`
	Priority         int             `json:"priority"`
	HoldDate         Date            `json:"hold_date"`
	WaitingDate      *Date           `json:"waiting_date"`
	ExpirationDate   *Date           `json:"expiration_date"`
	CancellationDate *Date           `json:"cancellation_date"`
	Suspended        bool            `json:"suspended"`
	SuspendedUntil   *string         `json:"suspended_until"`
	Biblio           json.RawMessage `json:"biblio,omitempty"`
	Item             json.RawMessage `json:"item,omitempty"`
	PickupLibrary    json.RawMessage `json:"pickup_library,omitempty"`
}

type suspensionJSON struct {
	EndDate *Date `json:"end_date"`
}

var holdColumns = columns[Hold]{
	"hold_id":           func(hold *Hold) cell { return newIDCell(hold.ID) },
	"patron_id":         func(hold *Hold) cell { return newIDCell(hold.MemberID) },
	"biblio_id":         func(hold *Hold) cell { return newIDCell(hold.TitleID) },
	"item_id":           func(hold *Hold) cell { return newIDCell(hold.CopyID) },
	"status":            func(hold *Hold) cell { return newTextCell(hold.Status) },
	"hold_date":         func(hold *Hold) cell { return newTextCell(hold.HoldDate) },
	"cancellation_date": func(hold *Hold) cell { return newTextCell(hold.CancellationDate) },
}

func (k *Koha) describeHoldEndpoints() map[Route]endpoint {
	permissions := []Permission{PermissionPlaceHolds}
	embeds := []string{"biblio", "item", "pickup_library"}
	return map[Route]endpoint{
		RoutePatronHolds: {
			handle:      k.listPatronHolds,
			permissions: []Permission{PermissionEditBorrowers},
			embeds:      embeds,
			isList:      true,
			parameters:  []string{"old"},
		},
		RouteHolds: {
			handle:      func(request *request) reply { return k.newHoldListReply(request, k.holds.rows) },
			permissions: permissions,
			embeds:      embeds,
			isList:      true,
			parameters:  []string{"old", "hold_id", "patron_id", "biblio_id", "item_id", "status"},
		},
		RoutePlaceHold:   {handle: k.placeHold, permissions: []Permission{PermissionAllHolds}},
		RouteCancelHold:  {handle: k.withActiveHold(k.deleteHold), permissions: permissions},
		RouteSuspendHold: {handle: k.withActiveHold(suspendHold), permissions: permissions},
		RouteResumeHold:  {handle: k.withActiveHold(resumeHold), permissions: permissions},
	}
}

func (k *Koha) listPatronHolds(request *request) reply {
	member, exists := k.members.find(request.getPathID())
	if !exists {
		return newNotFoundReply("Patron")
	}
	return k.newHoldListReply(request, filterRows(k.holds.rows, func(hold *Hold) bool { return hold.MemberID == member.ID }))
}

func (k *Koha) newHoldListReply(request *request, holds []*Hold) reply {
	listsOld := request.getFlag("old")
	holds = filterRows(holds, func(hold *Hold) bool { return isActive(hold) != listsOld })
	return newListReply(k, request, holds, holdColumns, func(hold *Hold) holdJSON {
		encoded := k.encodeHold(hold)
		if request.hasEmbed("biblio") {
			title, _ := k.titles.find(hold.TitleID)
			encoded.Biblio = embedRow(title, k.encodeBiblio)
		}
		if request.hasEmbed("item") {
			item, _ := k.copies.find(hold.CopyID)
			encoded.Item = embedRow(item, k.encodeItem)
		}
		if request.hasEmbed("pickup_library") {
			branch, _ := k.findBranch(hold.PickupBranch)
			encoded.PickupLibrary = embedRow(branch, encodeLibrary)
		}
		return encoded
	})
}

func (k *Koha) placeHold(request *request) reply {
	var body struct {
		PatronID        ID     `json:"patron_id"`
		BiblioID        ID     `json:"biblio_id"`
		ItemID          ID     `json:"item_id"`
		PickupLibraryID string `json:"pickup_library_id"`
	}
	if err := json.Unmarshal(request.body, &body); err != nil {
		return newSchemaErrorReply(http.StatusBadRequest, err.Error(), "/body")
	}
	hold := Hold{
		MemberID:     body.PatronID,
		TitleID:      body.BiblioID,
		CopyID:       body.ItemID,
		PickupBranch: body.PickupLibraryID,
		HoldDate:     k.Today(),
		isItemLevel:  body.ItemID != 0,
	}
	if item, exists := k.copies.find(hold.CopyID); exists && hold.TitleID == 0 {
		hold.TitleID = item.TitleID
	}
	if refusal, isAccepted := k.checkHold(&hold); !isAccepted {
		return refusal
	}

	unstored := k.encodeHold(&hold)
	unstored.HoldID, unstored.Priority = k.holds.lastID+1, 1
	return newJSONReply(http.StatusCreated, unstored).withCommit(func() reply {
		stored := k.addHold(hold)
		if k.isChargedOnPlacement(stored) {
			k.chargeHoldFee(stored)
		}
		return newJSONReply(http.StatusCreated, k.encodeHold(stored))
	})
}

func (k *Koha) checkHold(hold *Hold) (reply, bool) {
	const refusalPrefix = "Hold cannot be placed. Reason: "
	if hold.TitleID == 0 && hold.CopyID == 0 {
		return newErrorReply(http.StatusBadRequest, "At least one of biblio_id, item_id should be given", ""), false
	}
	title, exists := k.titles.find(hold.TitleID)
	if !exists {
		return newSchemaErrorReply(http.StatusInternalServerError, "Expected object - got string.", "/body"), false
	}
	if item, exists := k.copies.find(hold.CopyID); hold.CopyID != 0 && (!exists || item.TitleID != title.ID) {
		return newErrorReply(http.StatusBadRequest, fmt.Sprintf("Item %d doesn't belong to biblio %d", hold.CopyID, title.ID), ""), false
	}
	member, exists := k.members.find(hold.MemberID)
	if !exists {
		return newErrorReply(http.StatusBadRequest, "patron_id not found", ""), false
	}
	if branch, exists := k.findBranch(hold.PickupBranch); !exists || !branch.PickupLocation || len(title.copies) == 0 {
		return newErrorReply(http.StatusBadRequest, "The supplied pickup location is not valid", ""), false
	}
	if code := k.getPatronHoldError(member); code != "" {
		return newErrorReply(http.StatusConflict, refusalPrefix+code, code), false
	}
	if code := k.getRuleHoldError(hold); code != "" {
		return newErrorReply(http.StatusForbidden, refusalPrefix+code, ""), false
	}
	return reply{}, true
}

// withActiveHold looks up the hold of the path, whoever owns it.
func (k *Koha) withActiveHold(handle func(*request, *Hold) reply) func(*request) reply {
	return func(request *request) reply {
		hold, exists := k.holds.find(request.getPathID())
		if !exists || !isActive(hold) {
			return newNotFoundReply("Hold")
		}
		return handle(request, hold)
	}
}

func (k *Koha) deleteHold(request *request, hold *Hold) reply {
	if hold.Status == HoldWaiting && strings.Contains(request.Header.Get("x-koha-override"), "cancellation-request-flow") {
		return newJSONReply(http.StatusAccepted, "")
	}
	return newEmptyReply().withCommit(func() reply {
		k.cancelHold(hold)
		return newEmptyReply()
	})
}

// suspendHold accepts an end date in the past, as Koha does.
func suspendHold(request *request, hold *Hold) reply {
	var suspension suspensionJSON
	if len(request.body) > 0 {
		if err := json.Unmarshal(request.body, &suspension); err != nil {
			return newSchemaErrorReply(http.StatusBadRequest, err.Error(), "/body")
		}
	}
	var endDate Date
	if suspension.EndDate != nil {
		endDate = *suspension.EndDate
		if _, err := time.Parse(time.DateOnly, string(endDate)); err != nil {
			return newSchemaErrorReply(http.StatusBadRequest, "Does not match date format.", "/body/end_date")
		}
	}
	if hold.Status != HoldQueued {
		return newErrorReply(http.StatusBadRequest, fmt.Sprintf("Found hold cannot be suspended. Status=%s", hold.Status), "")
	}
	result := newJSONReply(http.StatusCreated, suspension)
	return result.withCommit(func() reply {
		hold.Suspended, hold.SuspendedUntil = true, endDate
		return result
	})
}

func resumeHold(_ *request, hold *Hold) reply {
	return newEmptyReply().withCommit(func() reply {
		hold.Suspended, hold.SuspendedUntil = false, ""
		return newEmptyReply()
	})
}

func (k *Koha) encodeHold(hold *Hold) holdJSON {
	return holdJSON{
		HoldID:           hold.ID,
		PatronID:         hold.MemberID,
		BiblioID:         hold.TitleID,
		ItemID:           toNullable(hold.CopyID),
		ItemLevel:        hold.isItemLevel,
		PickupLibraryID:  hold.PickupBranch,
		Status:           toNullable(hold.Status),
		Priority:         k.getPriority(hold),
		HoldDate:         hold.HoldDate,
		WaitingDate:      toNullable(hold.waitingDate),
		ExpirationDate:   toNullable(hold.PickupDeadline),
		CancellationDate: toNullable(hold.CancellationDate),
		Suspended:        hold.Suspended,
		SuspendedUntil:   formatTimestamp(hold.SuspendedUntil.toTimestamp(0, 0)),
	}
}
