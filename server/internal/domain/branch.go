package domain

import "time"

// Branch is one location of the library. The JSON form is stored in MySQL.
type Branch struct {
	ID   string `json:"id"`
	Name string `json:"name"`
	// Address has its lines separated by line feeds.
	Address string `json:"address,omitempty"`
	Phone   string `json:"phone,omitempty"`
	Email   string `json:"email,omitempty"`
	// Hidden is true for a branch that is not listed, although it can hold copies.
	Hidden       bool            `json:"hidden,omitempty"`
	OpeningHours []OpeningPeriod `json:"openingHours,omitempty"`
	// ClosedDates is the ILS's calendar in ascending order. It can include the weekly closed days.
	ClosedDates []Date `json:"closedDates,omitempty"`
	// ClosingPeriods are the exceptions to OpeningHours that members see.
	ClosingPeriods []ClosingPeriod `json:"-"`
}

// OpeningPeriod is a weekly period. Its times are HH:MM in the library's time zone.
type OpeningPeriod struct {
	Weekday time.Weekday `json:"weekday"`
	Opens   string       `json:"opens"`
	Closes  string       `json:"closes"`
}

// ClosingPeriod is an inclusive range of dates. Reason is German text, or empty.
type ClosingPeriod struct {
	FirstDate Date
	LastDate  Date
	Reason    string
}

// BranchSettings is what the operator says about the branches. It takes precedence over the ILS.
type BranchSettings struct {
	Overrides []BranchOverride
	// ClosingPeriods apply to every branch.
	ClosingPeriods []ClosingPeriod
}

// BranchOverride changes a branch of the ILS or adds one. An empty field keeps the ILS's value.
type BranchOverride struct {
	ID           string
	Name         string
	Address      string
	Phone        string
	Email        string
	Hidden       *bool
	OpeningHours []OpeningPeriod
	// ClosingPeriods add to those of the ILS.
	ClosingPeriods []ClosingPeriod
}
