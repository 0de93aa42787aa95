package fakekoha

import (
	"fmt"
	"time"
)

// Branch is a Koha library.
type Branch struct {
	ID             string
	Name           string
	Street         string
	PostalCode     string
	City           string
	Phone          string
	Email          string
	PickupLocation bool
	Private        bool // not listed in the OPAC
	OpeningHours   map[time.Weekday]OpeningHours
	// ClosedDates are holidays. With OpeningHours set, a weekday without hours is closed too.
	ClosedDates []Date
}

// OpeningHours holds two HH:MM times.
type OpeningHours struct {
	Open  string
	Close string
}

// ItemType is a Koha item type with the circulation rules that match it.
type ItemType struct {
	ID                string
	Description       string
	NotForLoan        bool
	RentalCharge      Cents
	DailyRentalCharge Cents

	LoanDays            int
	RenewalsAllowed     int
	NoRenewalBeforeDays int  // 0 allows a renewal at any time
	RenewalRuleMissing  bool // makes allows_renewal answer 500
	HoldsForbidden      bool // reservesallowed=0
	HoldsPerRecord      int
	HoldFee             *Cents // 26.05 only; overrides the category's fee
}

// Category is a patron category.
type Category struct {
	ID              string
	Name            string
	HoldFee         *Cents // nil: no hold_fee rule on 26.05, a null reserve_fee before
	ReservesAllowed int    // 0 is unlimited
}

// NewItemType returns an item type with 28-day loans, 2 renewals and 1 hold per record.
func NewItemType(id, description string) ItemType {
	return ItemType{ID: id, Description: description, LoanDays: 28, RenewalsAllowed: 2, HoldsPerRecord: 1}
}

func defaultItemTypes() []ItemType {
	bestseller := NewItemType("BEST", "Bestseller")
	bestseller.RentalCharge = 200
	reference := NewItemType("PRAES", "Präsenzbestand")
	reference.NotForLoan = true
	return []ItemType{
		bestseller,
		NewItemType("BUCH", "Buch"),
		NewItemType("CD", "Musik-CD"),
		NewItemType("DVD", "DVD"),
		NewItemType("EBOOK", "E-Book"),
		NewItemType("HOERBUCH", "Hörbuch"),
		reference,
		NewItemType("SPIEL", "Spiel"),
		NewItemType("ZS", "Zeitschrift"),
	}
}

func defaultBranches() []Branch {
	return []Branch{
		{ID: "ZB", Name: "Zentralbibliothek", Street: "Marktplatz 1", PostalCode: "12345", City: "Musterstadt", PickupLocation: true},
		{ID: "NORD", Name: "Stadtteilbibliothek Nord", Street: "Mühlenweg 7", PostalCode: "12345", City: "Musterstadt", PickupLocation: true},
		{ID: "BUS", Name: "Bücherbus", Street: "Depotstraße 2", PostalCode: "12345", City: "Musterstadt"},
	}
}

func defaultCategories() []Category {
	return []Category{
		{ID: "ERW", Name: "Erwachsene", HoldFee: new(Cents(100))},
		{ID: "KIND", Name: "Kinder", HoldFee: new(Cents(0))},
	}
}

// UpdateBranch edits a branch.
func (k *Koha) UpdateBranch(id string, update func(*Branch)) {
	defer k.lock()()
	branch, exists := k.findBranch(id)
	requireSetting(exists, "branch", id)
	update(branch)
}

// UpdateItemType edits an item type and its rules.
func (k *Koha) UpdateItemType(id string, update func(*ItemType)) {
	defer k.lock()()
	itemType, exists := k.findItemType(id)
	requireSetting(exists, "item type", id)
	update(itemType)
}

// UpdateCategory edits a patron category.
func (k *Koha) UpdateCategory(id string, update func(*Category)) {
	defer k.lock()()
	category, exists := k.findCategory(id)
	requireSetting(exists, "category", id)
	update(category)
}

func requireSetting(exists bool, kind, id string) {
	if !exists {
		panic(fmt.Sprintf("fakekoha: no %s has id %q", kind, id))
	}
}

func (k *Koha) findBranch(id string) (*Branch, bool) {
	return findRow(k.branches, func(branch *Branch) bool { return branch.ID == id })
}

func (k *Koha) findItemType(id string) (*ItemType, bool) {
	return findRow(k.itemTypes, func(itemType *ItemType) bool { return itemType.ID == id })
}

func (k *Koha) findCategory(id string) (*Category, bool) {
	return findRow(k.categories, func(category *Category) bool { return category.ID == id })
}

// getItemType applies the default rules to an item type that is not configured.
func (k *Koha) getItemType(id string) ItemType {
	if itemType, exists := k.findItemType(id); exists {
		return *itemType
	}
	return NewItemType(id, id)
}

func (k *Koha) getCategory(id string) Category {
	if category, exists := k.findCategory(id); exists {
		return *category
	}
	return Category{ID: id}
}
