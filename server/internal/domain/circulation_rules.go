package domain

// CirculationRules are the rules that the library's public catalog applies and the ILS's API may not.
type CirculationRules struct {
	RenewalsEnabled bool
	// MaxDebtForRenewal and MaxDebtForReservation are the highest balances that still allow the action.
	MaxDebtForRenewal     Cents
	MaxDebtForReservation Cents
	Reservations          ReservationRules
	// PickupBranchChoice is false if members collect at their home branch only.
	PickupBranchChoice bool
	ReservationPause   bool
	LoanHistory        bool
}
