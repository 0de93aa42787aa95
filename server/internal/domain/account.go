package domain

import "time"

// Loan is a copy that a member has borrowed and not yet returned.
type Loan struct {
	ID      string
	TitleID string
	// Title and Author are the ILS's text, for a title that the catalog mirror lacks.
	Title  string
	Author string
	// Volume names the borrowed issue or volume, or is empty.
	Volume       string
	LoanDate     Date
	DueDate      Date
	RenewalsUsed int
	// RenewalFee is what one renewal costs before any discount. It is void if RenewalFeeUnknown is set.
	RenewalFee        Cents
	RenewalFeeUnknown bool
}

// Renewability is the ILS's verdict on renewing one loan now.
type Renewability struct {
	// RefusalReason is German text for the member, or empty if the loan can be renewed.
	RefusalReason    string
	ReservedByOthers bool
	// RenewalsMax is nil where the ILS gives no limit.
	RenewalsMax *int
}

// Renewal is the state of a loan after the ILS has renewed it.
type Renewal struct {
	DueDate      Date
	RenewalsUsed int
}

// PastLoan is a returned loan. TitleID is empty if the ILS has deleted the title.
type PastLoan struct {
	ID         string
	TitleID    string
	Title      string
	Author     string
	Volume     string
	LoanDate   Date
	ReturnDate Date
}

// ReservationStage is the processing stage of an open reservation.
type ReservationStage string

// The stages of a reservation. StageInTransit covers every step between the queue and the hold shelf.
const (
	StageQueued         ReservationStage = "queued"
	StageInTransit      ReservationStage = "in_transit"
	StageReadyForPickup ReservationStage = "ready_for_pickup"
)

// Reservation is a member's open request for a title.
type Reservation struct {
	ID      string
	TitleID string
	// Title and Author are the ILS's text, for a title that the catalog mirror lacks.
	Title  string
	Author string
	// CopyKey is the LiveCopy.Key of the requested or assigned copy, or empty. Volume is that copy's.
	CopyKey        string
	Volume         string
	PickupBranchID string
	CreatedAt      time.Time
	Stage          ReservationStage
	// QueuePosition starts at 1. It is 0 if it is unknown or the reservation has left the queue.
	QueuePosition  int
	PickupDeadline Date
	Paused         bool
	// PausedUntil is empty for a pause without an end.
	PausedUntil Date
}

// ReservationOrder asks the ILS for a reservation.
type ReservationOrder struct {
	MemberID string
	TitleID  string
	// CopyKey is the LiveCopy.Key of one copy, or empty for any copy.
	CopyKey        string
	PickupBranchID string
}

// LiveCopy is a copy with the key by which the ILS's reservations refer to it.
type LiveCopy struct {
	Copy
	Key string
}

// Holdings is the live state of a title, as far as reservations and their fees depend on it.
type Holdings struct {
	// Suppressed is true if the library hides the title from its public catalog.
	Suppressed bool
	// Copies omits lost and withdrawn copies. It can include those that the public catalog hides.
	// A copy without a barcode has an empty ID.
	Copies []LiveCopy
	// UnloanedCount counts every copy that is not on loan, even a lost one.
	UnloanedCount int
	// UnloanedLendableCount leaves out those that are lost, withdrawn or not for loan.
	UnloanedLendableCount int
	// UnloanedUndamagedCount also leaves out those that are damaged.
	UnloanedUndamagedCount int
	// ReservedByOthers is true if another member has an open reservation for the title.
	ReservedByOthers bool
}

// PickupBranch is a branch at which a reservation can be collected.
type PickupBranch struct {
	ID   string
	Name string
}

// Fee is an open amount in a member's account. A credit is negative.
type Fee struct {
	ID string
	// Reason is a German label.
	Reason string
	// Description usually names the title concerned. It can be empty.
	Description string
	// Amount is the part that is still open; OriginalAmount is what was charged.
	Amount         Cents
	OriginalAmount Cents
	Date           Date
	// ForReservation is true for the fee that placing a reservation incurs.
	ForReservation bool
}

// SumFees returns what the member owes, which is negative if the credits exceed the fees.
func SumFees(fees []Fee) Cents {
	var total Cents
	for _, fee := range fees {
		total += fee.Amount
	}
	return total
}
