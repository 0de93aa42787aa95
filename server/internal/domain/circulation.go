package domain

import (
	"context"
	"errors"
)

// Causes that an error with CodeILSUnavailable can have in its chain.
var (
	// ErrIncompleteList means that the ILS sent a list that contradicts itself.
	ErrIncompleteList = errors.New("list is incomplete")
	// ErrWritePending means that the ILS may still be processing a write, as after a timeout.
	// After any other outage the write is over, and a read of the account shows whether it took effect.
	ErrWritePending = errors.New("write may still take effect")
)

// CirculationCapabilities lists the optional methods of CirculationILS that a connector implements.
type CirculationCapabilities struct {
	ReservationPause bool
	LoanHistory      bool
}

// CirculationILS is the account side of an ILS. Every method can fail with CodeILSUnavailable.
type CirculationILS interface {
	AccountReader
	AccountWriter
	GetCirculationCapabilities() CirculationCapabilities
}

// AccountReader reads a member's account. A method that takes a memberID can fail with ErrMemberNotFound.
type AccountReader interface {
	GetMember(ctx context.Context, memberID string) (Member, error)
	// ListLoans returns all open loans of exactly this member.
	ListLoans(ctx context.Context, memberID string) ([]Loan, error)
	// ListReturnedLoanIDs returns those of loanIDs that the ILS confirms as closed.
	ListReturnedLoanIDs(ctx context.Context, memberID string, loanIDs []string) ([]string, error)
	// GetRenewability takes the id of one of the member's open loans.
	GetRenewability(ctx context.Context, memberID, loanID string) (Renewability, error)
	// ListPastLoans returns one page, newest first. The first page is 1.
	ListPastLoans(ctx context.Context, memberID string, page, pageSize int) (loans []PastLoan, hasMore bool, err error)
	// ListReservations returns all open reservations of exactly this member.
	ListReservations(ctx context.Context, memberID string) ([]Reservation, error)
	// IsReservationCancelled reports whether the reservation was this member's and has been cancelled.
	IsReservationCancelled(ctx context.Context, memberID, reservationID string) (bool, error)
	// GetHoldings takes an empty memberID for an anonymous visitor. Errors: ErrTitleNotFound.
	GetHoldings(ctx context.Context, memberID, titleID string) (Holdings, error)
	// ListPickupBranches ignores order.PickupBranchID. Errors: ErrTitleNotFound.
	ListPickupBranches(ctx context.Context, order ReservationOrder) ([]PickupBranch, error)
	ListFees(ctx context.Context, memberID string) ([]Fee, error)
}

// AccountWriter changes a member's account. An ILS need not check ownership or the rules of its public
// catalog, and need not detect a repeat, so the caller does all three. No method retries.
// A refusal by the ILS has CodeRefused; see ErrWritePending for outages.
type AccountWriter interface {
	RenewLoan(ctx context.Context, memberID, loanID string) (Renewal, error)
	PlaceReservation(ctx context.Context, order ReservationOrder) error
	CancelReservation(ctx context.Context, memberID, reservationID string) error
	PauseReservation(ctx context.Context, memberID, reservationID string, until Date) error
	ResumeReservation(ctx context.Context, memberID, reservationID string) error
}
