package demolibrary

import (
	"errors"
	"fmt"
	"io/fs"

	"leselicht/server/dev/fakekoha"
)

type memberEntry struct {
	CardNumber    string             `yaml:"cardNumber"`
	Password      string             `yaml:"password"`
	FirstName     string             `yaml:"firstName"`
	Surname       string             `yaml:"surname"`
	Description   string             `yaml:"description"`
	Category      string             `yaml:"category"`
	HomeBranch    string             `yaml:"homeBranch"`
	ExpiresInDays int                `yaml:"expiresInDays"`
	Blocked       bool               `yaml:"blocked"`
	Privacy       fakekoha.Privacy   `yaml:"privacy"`
	Loans         []loanEntry        `yaml:"loans"`
	Reservations  []reservationEntry `yaml:"reservations"`
	Fees          []feeEntry         `yaml:"fees"`
	History       []historyEntry     `yaml:"history"`
}

// loanEntry adds a copy to those of the catalog file.
type loanEntry struct {
	TitleID      fakekoha.ID `yaml:"titleId"`
	DueInDays    int         `yaml:"dueInDays"`
	RenewalCount int         `yaml:"renewalCount"`
}

// reservationEntry adds a copy if its status needs one.
type reservationEntry struct {
	TitleID       fakekoha.ID `yaml:"titleId"`
	Status        string      `yaml:"status"`
	Branch        string      `yaml:"branch"`
	PlacedDaysAgo int         `yaml:"placedDaysAgo"`
	PickupInDays  int         `yaml:"pickupInDays"`
	PausedForDays int         `yaml:"pausedForDays"`
}

type feeEntry struct {
	Type         string         `yaml:"type"`
	Cents        fakekoha.Cents `yaml:"cents"`
	DaysAgo      int            `yaml:"daysAgo"`
	Description  string         `yaml:"description"`
	Status       string         `yaml:"status"`
	InternalNote string         `yaml:"internalNote"`
}

type historyEntry struct {
	TitleID         fakekoha.ID `yaml:"titleId"`
	ReturnedDaysAgo int         `yaml:"returnedDaysAgo"`
}

func (l loader) loadMembers(directory fs.FS) error {
	entries, err := readFile[[]memberEntry](directory, "members.json")
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if err := l.addMember(entry); err != nil {
			return fmt.Errorf("members.json: card %s: %w", entry.CardNumber, err)
		}
	}
	return nil
}

func (l loader) addMember(entry memberEntry) error {
	memberID := l.koha.AddMember(fakekoha.Member{
		CardNumber: entry.CardNumber,
		Password:   entry.Password,
		FirstName:  entry.FirstName,
		Surname:    entry.Surname,
		Category:   entry.Category,
		HomeBranch: entry.HomeBranch,
		ExpiryDate: l.today.AddDays(entry.ExpiresInDays),
		Restricted: entry.Blocked,
		Privacy:    entry.Privacy,
	}).ID
	for _, loan := range entry.Loans {
		l.koha.AddLoan(fakekoha.Loan{
			MemberID:     memberID,
			CopyID:       l.addMainBranchCopy(loan.TitleID),
			DueDate:      l.today.AddDays(loan.DueInDays),
			RenewalCount: loan.RenewalCount,
		})
	}
	for _, fee := range entry.Fees {
		l.koha.AddFee(fakekoha.Fee{
			MemberID:     memberID,
			Type:         fee.Type,
			Amount:       fee.Cents,
			Date:         l.today.AddDays(-fee.DaysAgo),
			Description:  fee.Description,
			Status:       fee.Status,
			InternalNote: fee.InternalNote,
		})
	}
	var errs []error
	for _, reservation := range entry.Reservations {
		errs = append(errs, l.addReservation(memberID, reservation))
	}
	for _, returned := range entry.History {
		errs = append(errs, l.addReturnedLoan(memberID, returned))
	}
	return errors.Join(errs...)
}

func (l loader) addMainBranchCopy(titleID fakekoha.ID) fakekoha.ID {
	return l.koha.AddCopy(l.newCopy(titleID, l.settings.Branches[0].ID)).ID
}

func (l loader) addReservation(memberID fakekoha.ID, entry reservationEntry) error {
	hold := fakekoha.Hold{
		MemberID:     memberID,
		TitleID:      entry.TitleID,
		PickupBranch: entry.Branch,
		HoldDate:     l.today.AddDays(-entry.PlacedDaysAgo),
	}
	switch entry.Status {
	case "waiting":
		if entry.PausedForDays > 0 {
			hold.Suspended, hold.SuspendedUntil = true, l.today.AddDays(entry.PausedForDays)
		}
	case "in_transit":
		hold.Status, hold.CopyID = fakekoha.HoldInTransit, l.addMainBranchCopy(entry.TitleID)
	case "ready_for_pickup":
		hold.Status, hold.CopyID = fakekoha.HoldWaiting, l.addMainBranchCopy(entry.TitleID)
		hold.PickupDeadline = l.today.AddDays(entry.PickupInDays)
	case "cancelled":
		hold.CancellationDate = l.today
	default:
		return fmt.Errorf("unknown reservation status %q", entry.Status)
	}
	l.koha.AddHold(hold)
	return nil
}

func (l loader) addReturnedLoan(memberID fakekoha.ID, entry historyEntry) error {
	copies := l.koha.ListCopies(entry.TitleID)
	if len(copies) == 0 {
		return fmt.Errorf("title %d of the history has no copy", entry.TitleID)
	}
	l.koha.AddLoan(fakekoha.Loan{MemberID: memberID, CopyID: copies[0].ID, ReturnDate: l.today.AddDays(-entry.ReturnedDaysAgo)})
	return nil
}
