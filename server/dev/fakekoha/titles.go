package fakekoha

import (
	"cmp"
	"fmt"
	"slices"
	"time"
)

// Title is a Koha biblio. Its MARC record consists of Fields, of 020, 100, 245
// and 264 built from the values below unless Fields has that tag, and of 942,
// 952 and 999.
type Title struct {
	ID         ID
	Title      string
	Subtitle   string
	PartNumber string
	PartName   string
	Author     string // "Surname, First name"
	Year       int
	ISBN       string
	ItemType   string
	Suppressed bool
	Leader     string
	Fields     []Field
	// Cover returns the local cover as a PNG; nil means no cover.
	Cover func() []byte
	// BreaksOAI makes every OAI-PMH reply with this record HTTP 500, as a control character in a copy's note does.
	BreaksOAI bool

	changedAt       time.Time
	copiesChangedAt time.Time
	copies          []*Copy
}

// Copy is a Koha item.
type Copy struct {
	ID              ID
	TitleID         ID
	Barcode         string
	HomeBranch      string
	HoldingBranch   string
	Location        string
	CallNumber      string
	ItemType        string
	Issue           string // enumchron: the issue or volume
	AcquisitionDate Date
	InternalNote    string
	TransferTo      string // the destination branch while in transit

	NotForLoan  int // -1 is on order
	Lost        bool
	Withdrawn   bool
	Damaged     bool
	Hidden      bool // matches OpacHiddenItems
	DenyRenewal bool // matches ItemsDeniedRenewal
	// TransferPending means that the transfer is requested and not yet sent.
	TransferPending bool

	changedAt time.Time
	openLoan  *Loan
}

// AddTitle stores a title without copies.
func (k *Koha) AddTitle(title Title) Title {
	defer k.lock()()
	return *k.addTitle(title)
}

// UpdateTitle edits a title and moves its datestamp.
func (k *Koha) UpdateTitle(id ID, update func(*Title)) {
	defer k.lock()()
	title := k.titles.mustFind(id)
	update(title)
	title.changedAt = k.now()
}

// HasTitle reports whether the title exists and is not deleted.
func (k *Koha) HasTitle(id ID) bool {
	defer k.lock()()
	_, exists := k.titles.find(id)
	return exists
}

// DeleteTitle deletes a title with its copies and cancels its holds.
func (k *Koha) DeleteTitle(id ID) {
	defer k.lock()()
	title := k.titles.mustFind(id)
	for _, hold := range k.listTitleHolds(id) {
		k.cancelHold(hold)
	}
	for _, item := range slices.Clone(title.copies) {
		k.deleteCopy(item)
	}
	k.titles.remove(id)
	k.deletedTitles.insert(id, &Title{ID: id, changedAt: k.now()})
}

// AddCopy stores a copy. Without a TitleID it also creates a title.
func (k *Koha) AddCopy(item Copy) Copy {
	defer k.lock()()
	return *k.addCopy(item)
}

// ListCopies returns the copies of a title.
func (k *Koha) ListCopies(titleID ID) []Copy {
	defer k.lock()()
	return copyRows(k.titles.mustFind(titleID).copies)
}

// UpdateCopy edits a copy and moves its timestamp.
func (k *Koha) UpdateCopy(id ID, update func(*Copy)) {
	defer k.lock()()
	item := k.copies.mustFind(id)
	update(item)
	k.touchCopy(item)
}

// SetCopyHidden edits OpacHiddenItems, which moves no timestamp.
func (k *Koha) SetCopyHidden(id ID, hidden bool) {
	defer k.lock()()
	k.copies.mustFind(id).Hidden = hidden
}

// CancelTransfer cancels a copy's transfer, which moves no timestamp.
func (k *Koha) CancelTransfer(id ID) {
	defer k.lock()()
	k.copies.mustFind(id).TransferTo = ""
}

// DeleteCopy deletes a copy. Only OAI-PMH reports the change.
func (k *Koha) DeleteCopy(id ID) {
	defer k.lock()()
	k.deleteCopy(k.copies.mustFind(id))
}

func (k *Koha) addTitle(title Title) *Title {
	title.ID = k.titles.allocateID(title.ID)
	title.Title = cmp.Or(title.Title, fmt.Sprintf("Titel %d", title.ID))
	title.ItemType = cmp.Or(title.ItemType, "BUCH")
	title.changedAt = k.now()
	title.copies = nil
	k.titles.insert(title.ID, &title)
	return &title
}

func (k *Koha) addCopy(item Copy) *Copy {
	if item.TitleID == 0 {
		item.TitleID = k.addTitle(Title{ItemType: item.ItemType}).ID
	}
	title := k.titles.mustFind(item.TitleID)
	item.ID = k.copies.allocateID(item.ID)
	item.Barcode = cmp.Or(item.Barcode, fmt.Sprintf("M%07d", item.ID))
	item.HomeBranch = cmp.Or(item.HomeBranch, k.branches[0].ID)
	item.HoldingBranch = cmp.Or(item.HoldingBranch, item.HomeBranch)
	item.ItemType = cmp.Or(item.ItemType, title.ItemType)
	item.AcquisitionDate = cmp.Or(item.AcquisitionDate, k.Today())
	k.copies.insert(item.ID, &item)
	title.copies = append(title.copies, &item)
	k.touchCopy(&item)
	return &item
}

func (k *Koha) deleteCopy(item *Copy) {
	if item.openLoan != nil {
		k.checkIn(item.openLoan)
	}
	k.touchCopy(item)
	title := k.titles.mustFind(item.TitleID)
	title.copies = filterRows(title.copies, func(other *Copy) bool { return other != item })
	k.copies.remove(item.ID)
}

func (k *Koha) touchCopy(item *Copy) {
	item.changedAt = k.now()
	k.titles.mustFind(item.TitleID).copiesChangedAt = item.changedAt
}

func (item *Copy) getDueDate() Date {
	if item.openLoan == nil {
		return ""
	}
	return item.openLoan.DueDate
}

func isVisible(item *Copy) bool {
	return !item.Hidden
}
