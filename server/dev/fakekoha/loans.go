package fakekoha

import (
	"cmp"
	"fmt"
	"time"
)

// anonymousPatronID is the AnonymousPatron preference.
const anonymousPatronID ID = 999999

// Loan is a Koha checkout.
type Loan struct {
	ID           ID
	MemberID     ID
	CopyID       ID
	TitleID      ID // set by AddLoan
	CheckoutDate Date
	DueDate      Date // default: in 14 days
	ReturnDate   Date // set for a loan of the history
	RenewalCount int
	AutoRenew    bool
	// RenewalError forces a refusal with this code.
	RenewalError string

	renewedAt time.Time
}

// AddLoan stores a loan without charges. Without a CopyID it also creates a
// copy, of TitleID if that is set.
func (k *Koha) AddLoan(loan Loan) Loan {
	defer k.lock()()
	return *k.addLoan(loan)
}

// GetLoan returns the current state of an open or returned loan.
func (k *Koha) GetLoan(id ID) Loan {
	defer k.lock()()
	return *k.loans.mustFind(id)
}

// FindOpenLoan returns the open loan of a copy.
func (k *Koha) FindOpenLoan(copyID ID) (Loan, bool) {
	defer k.lock()()
	loan := k.copies.mustFind(copyID).openLoan
	if loan == nil {
		return Loan{}, false
	}
	return *loan, true
}

// ListLoans returns a patron's open loans.
func (k *Koha) ListLoans(memberID ID) []Loan {
	defer k.lock()()
	return copyRows(k.listOpenLoans(memberID))
}

// UpdateLoan edits an open loan.
func (k *Koha) UpdateLoan(id ID, update func(*Loan)) {
	defer k.lock()()
	loan := k.loans.mustFind(id)
	update(loan)
	k.touchCopy(k.copies.mustFind(loan.CopyID))
}

// CheckOut lends a copy at the desk: it fills the patron's hold on the title
// and charges the rental fee and a hold fee that is due on collection.
func (k *Koha) CheckOut(memberID, copyID ID) Loan {
	defer k.lock()()
	item := k.copies.mustFind(copyID)
	itemType := k.getItemType(item.ItemType)
	loan := k.addLoan(Loan{
		MemberID:     memberID,
		CopyID:       copyID,
		CheckoutDate: k.Today(),
		DueDate:      k.Today().AddDays(itemType.LoanDays),
	})
	item.TransferTo = ""
	k.fillHold(memberID, item)
	k.chargeRental(loan, "RENT", "RENT_DAILY")
	return *loan
}

// CheckIn returns a loan at the desk.
func (k *Koha) CheckIn(loanID ID) {
	defer k.lock()()
	k.checkIn(k.loans.mustFind(loanID))
}

func (k *Koha) addLoan(loan Loan) *Loan {
	k.members.mustFind(loan.MemberID)
	if loan.CopyID == 0 {
		loan.CopyID = k.addCopy(Copy{TitleID: loan.TitleID}).ID
	}
	item := k.copies.mustFind(loan.CopyID)
	loan.ID = k.loans.allocateID(loan.ID)
	loan.TitleID = item.TitleID
	loan.DueDate = cmp.Or(loan.DueDate, loan.ReturnDate, k.Today().AddDays(14))
	loan.CheckoutDate = cmp.Or(loan.CheckoutDate, min(k.Today(), loan.DueDate.AddDays(-28)))
	if isOpen(&loan) {
		if item.openLoan != nil {
			panic(fmt.Sprintf("fakekoha: copy %d is on loan already", item.ID))
		}
		item.openLoan = &loan
		k.touchCopy(item)
	}
	k.loans.insert(loan.ID, &loan)
	return &loan
}

func (k *Koha) checkIn(loan *Loan) {
	item := k.copies.mustFind(loan.CopyID)
	item.openLoan = nil
	k.touchCopy(item)
	loan.ReturnDate = k.Today()
	if k.members.mustFind(loan.MemberID).Privacy == PrivacyNever {
		loan.MemberID = anonymousPatronID
	}
}

func (k *Koha) listOpenLoans(memberID ID) []*Loan {
	return filterRows(k.loans.rows, func(loan *Loan) bool { return loan.MemberID == memberID && isOpen(loan) })
}

func isOpen(loan *Loan) bool {
	return loan.ReturnDate == ""
}

func (k *Koha) getLoanRules(loan *Loan) ItemType {
	return k.getItemType(k.copies.mustFind(loan.CopyID).ItemType)
}

// getRenewalError returns Koha's refusal code, or "". It ignores the rules of
// the OPAC: an expired or lost card and debt (up to 25.11) do not matter.
func (k *Koha) getRenewalError(loan *Loan) string {
	member := k.members.mustFind(loan.MemberID)
	rules := k.getLoanRules(loan)
	isTooSoon := rules.NoRenewalBeforeDays > 0 && k.Today() < loan.DueDate.AddDays(-rules.NoRenewalBeforeDays)
	debtLimit := k.preferences.FineNoRenewals

	switch {
	case loan.RenewalError != "":
		return loan.RenewalError
	case k.copies.mustFind(loan.CopyID).DenyRenewal:
		return "item_denied_renewal"
	case isTooSoon && k.options.Release == ReleaseFork:
		return "too_soon"
	case loan.RenewalCount >= rules.RenewalsAllowed:
		return "too_many"
	case member.Restricted && k.preferences.RestrictionBlockRenewing:
		return "restriction"
	case loan.DueDate < k.Today() && k.preferences.OverduesBlockRenewing:
		return "overdue"
	case k.options.Release == Release2605 && debtLimit > 0 && k.getBalance(member.ID) > debtLimit:
		return "too_much_owing"
	case k.isReservedByOthers(loan):
		return "on_reserve"
	case isTooSoon:
		return "too_soon"
	}
	return ""
}

func (k *Koha) isReservedByOthers(loan *Loan) bool {
	_, exists := findRow(k.listTitleHolds(loan.TitleID), func(hold *Hold) bool {
		matchesCopy := hold.CopyID == 0 || hold.CopyID == loan.CopyID
		return hold.Status == HoldQueued && !hold.Suspended && hold.MemberID != loan.MemberID && matchesCopy
	})
	return exists
}

func (k *Koha) renewLoan(loan *Loan) {
	loan.DueDate = loan.DueDate.AddDays(k.getLoanRules(loan).LoanDays)
	loan.RenewalCount++
	loan.renewedAt = k.now()
	k.touchCopy(k.copies.mustFind(loan.CopyID))
	k.chargeRental(loan, "RENT_RENEW", "RENT_DAILY_RENEW")
}

func (k *Koha) chargeRental(loan *Loan, fixedType, dailyType string) {
	rules := k.getLoanRules(loan)
	fee := Fee{MemberID: loan.MemberID, LoanID: loan.ID, CopyID: loan.CopyID}
	fee.Type, fee.Amount = fixedType, rules.RentalCharge
	k.chargeFee(fee)
	fee.Type, fee.Amount = dailyType, rules.DailyRentalCharge*Cents(rules.LoanDays)
	k.chargeFee(fee)
}
