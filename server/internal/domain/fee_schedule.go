package domain

// ReservationFeeMode says when the library charges its reservation fee.
type ReservationFeeMode string

// The modes. "Reserved" means by another member.
const (
	FeeAlways                 ReservationFeeMode = "always"
	FeeOnPickup               ReservationFeeMode = "on_pickup"
	FeeIfAllOnLoanAndReserved ReservationFeeMode = "if_all_on_loan_and_reserved"
	FeeIfAllOnLoanOrReserved  ReservationFeeMode = "if_all_on_loan_or_reserved"
)

// DependsOnHoldings reports whether the state of a title's copies decides if the fee is charged.
func (m ReservationFeeMode) DependsOnHoldings() bool {
	return m == FeeIfAllOnLoanAndReserved || m == FeeIfAllOnLoanOrReserved
}

// AnyCategory is the key of FeeSchedule.ReservationAmounts that covers every category not listed.
const AnyCategory = "*"

// FeeSchedule mirrors the fees that the ILS charges without announcing them.
type FeeSchedule struct {
	ReservationMode ReservationFeeMode
	// StandardReservationAmount applies to an anonymous visitor. Nil means unknown.
	StandardReservationAmount *Cents
	// ReservationAmounts is keyed by member category.
	ReservationAmounts map[string]Cents
	// IgnoreUnlendableCopies is true if "all on loan" disregards lost, withdrawn and not-for-loan copies.
	IgnoreUnlendableCopies bool
	// IgnoreDamagedCopies is true if it disregards damaged copies as well.
	IgnoreDamagedCopies bool
	// RenewalDiscountPercents is keyed by member category.
	RenewalDiscountPercents map[string]int
}

// GetReservationAmount returns the amount for a member category, or the standard amount for "".
func (s FeeSchedule) GetReservationAmount(categoryID string) (amount Cents, known bool) {
	if categoryID == "" && s.StandardReservationAmount != nil {
		return *s.StandardReservationAmount, true
	}
	if amount, known = s.ReservationAmounts[categoryID]; known {
		return amount, true
	}
	amount, known = s.ReservationAmounts[AnyCategory]
	return amount, known
}

// ChargesReservation reports whether reserving a title with these holdings costs the category's amount.
func (s FeeSchedule) ChargesReservation(holdings Holdings) bool {
	allOnLoan := holdings.UnloanedCount == 0 ||
		s.IgnoreUnlendableCopies && holdings.UnloanedLendableCount == 0 ||
		s.IgnoreDamagedCopies && holdings.UnloanedUndamagedCount == 0
	switch s.ReservationMode {
	case FeeIfAllOnLoanAndReserved:
		return allOnLoan && holdings.ReservedByOthers
	case FeeIfAllOnLoanOrReserved:
		return allOnLoan || holdings.ReservedByOthers
	default:
		return true
	}
}

// GetRenewalFee applies the category's discount to the loan's fee, rounding half a cent up.
func (s FeeSchedule) GetRenewalFee(loan Loan, categoryID string) (fee Cents, known bool) {
	chargedPercent := Cents(100 - s.RenewalDiscountPercents[categoryID])
	return (loan.RenewalFee*chargedPercent + 50) / 100, !loan.RenewalFeeUnknown
}
