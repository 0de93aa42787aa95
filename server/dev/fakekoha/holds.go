package fakekoha

import (
	"cmp"
	"slices"
)

// HoldStatus is Koha's `found` code.
type HoldStatus string

// HoldWaiting means that the copy is on the hold shelf.
const (
	HoldQueued     HoldStatus = ""
	HoldInTransit  HoldStatus = "T"
	HoldProcessing HoldStatus = "P"
	HoldWaiting    HoldStatus = "W"
	HoldFilled     HoldStatus = "F"
)

const pickupPeriodDays = 7

// Hold is a Koha hold. Queued holds rank by ID.
type Hold struct {
	ID               ID
	MemberID         ID
	TitleID          ID
	CopyID           ID // the requested copy of a queued hold, else the assigned one
	PickupBranch     string
	Status           HoldStatus
	HoldDate         Date
	PickupDeadline   Date // expiration_date
	Suspended        bool
	SuspendedUntil   Date
	CancellationDate Date

	isItemLevel bool
	waitingDate Date
}

// AddHold stores a hold without checks or charges. Without a TitleID and a
// CopyID it also creates a title and a copy. A hold that is not queued and has
// no CopyID gets a new copy.
func (k *Koha) AddHold(hold Hold) Hold {
	defer k.lock()()
	hold.isItemLevel = hold.Status == HoldQueued && hold.CopyID != 0
	if hold.Status != HoldQueued && hold.CopyID == 0 {
		hold.CopyID = k.addCopy(Copy{TitleID: hold.TitleID}).ID
	}
	if hold.CopyID != 0 {
		hold.TitleID = k.copies.mustFind(hold.CopyID).TitleID
	}
	if hold.TitleID == 0 {
		hold.TitleID = k.addCopy(Copy{}).TitleID
	}
	stored := k.addHold(hold)
	if hold.Status != HoldQueued {
		k.assignCopy(stored, hold.CopyID, hold.Status)
	}
	return *stored
}

// ListHolds returns a patron's holds that are neither filled nor cancelled.
func (k *Koha) ListHolds(memberID ID) []Hold {
	defer k.lock()()
	return copyRows(k.listMemberHolds(memberID))
}

// IsCopyOnHold reports whether a hold names the copy.
func (k *Koha) IsCopyOnHold(copyID ID) bool {
	defer k.lock()()
	return k.findFirstHold(k.copies.mustFind(copyID)) != nil
}

// UpdateHold edits a hold.
func (k *Koha) UpdateHold(id ID, update func(*Hold)) {
	defer k.lock()()
	update(k.holds.mustFind(id))
}

// SetHoldWaiting puts a copy on the hold shelf, which moves no timestamp.
func (k *Koha) SetHoldWaiting(holdID, copyID ID) {
	defer k.lock()()
	k.assignCopy(k.holds.mustFind(holdID), copyID, HoldWaiting)
}

// SetHoldInTransit sends a copy to the hold's pickup branch.
func (k *Koha) SetHoldInTransit(holdID, copyID ID) {
	defer k.lock()()
	k.assignCopy(k.holds.mustFind(holdID), copyID, HoldInTransit)
}

// CancelHold cancels a hold at the desk. Its fee stays open.
func (k *Koha) CancelHold(id ID) {
	defer k.lock()()
	k.cancelHold(k.holds.mustFind(id))
}

func (k *Koha) addHold(hold Hold) *Hold {
	k.members.mustFind(hold.MemberID)
	k.titles.mustFind(hold.TitleID)
	hold.ID = k.holds.allocateID(hold.ID)
	hold.PickupBranch = cmp.Or(hold.PickupBranch, k.branches[0].ID)
	hold.HoldDate = cmp.Or(hold.HoldDate, k.Today())
	k.holds.insert(hold.ID, &hold)
	return &hold
}

func (k *Koha) assignCopy(hold *Hold, copyID ID, status HoldStatus) {
	item := k.copies.mustFind(copyID)
	hold.CopyID, hold.Status = copyID, status
	hold.Suspended, hold.SuspendedUntil = false, ""
	if status == HoldInTransit {
		item.TransferTo = hold.PickupBranch
		k.touchCopy(item)
	}
	if status == HoldWaiting {
		item.TransferTo, item.HoldingBranch = "", hold.PickupBranch
		hold.waitingDate = k.Today()
		hold.PickupDeadline = cmp.Or(hold.PickupDeadline, k.Today().AddDays(pickupPeriodDays))
	}
}

func (k *Koha) cancelHold(hold *Hold) {
	hold.CancellationDate = k.Today()
}

func (k *Koha) fillHold(memberID ID, item *Copy) {
	hold, exists := findRow(k.listMemberHolds(memberID), func(hold *Hold) bool { return hold.TitleID == item.TitleID })
	if !exists {
		return
	}
	hold.CopyID, hold.Status = item.ID, HoldFilled
	if k.preferences.HoldFeeMode == HoldFeeWhenCollected {
		k.chargeHoldFee(hold)
	}
}

func isActive(hold *Hold) bool {
	return hold.Status != HoldFilled && hold.CancellationDate == ""
}

func (k *Koha) listMemberHolds(memberID ID) []*Hold {
	return filterRows(k.holds.rows, func(hold *Hold) bool { return hold.MemberID == memberID && isActive(hold) })
}

func (k *Koha) listTitleHolds(titleID ID) []*Hold {
	return filterRows(k.holds.rows, func(hold *Hold) bool { return hold.TitleID == titleID && isActive(hold) })
}

// getPriority returns the 1-based queue position, or 0 for a hold that is not queued.
func (k *Koha) getPriority(hold *Hold) int {
	queue := filterRows(k.listTitleHolds(hold.TitleID), func(other *Hold) bool { return other.Status == HoldQueued })
	return slices.Index(queue, hold) + 1
}
