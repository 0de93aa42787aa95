package domain

import "context"

// Member is a card holder in the ILS.
type Member struct {
	ID           string
	CardNumber   string
	DisplayName  string
	CategoryID   string
	HomeBranchID string
	ExpiryDate   Date
	Expired      bool
	// Blocked is true if the library has restricted the account.
	Blocked  bool
	CardLost bool
	// AddressInvalid is true if the library has found the postal address to be wrong.
	AddressInvalid bool
	// KeepsLoanHistory is false if the member's privacy setting erases a loan on return.
	KeepsLoanHistory bool
}

// ErrMemberNotFound means that the ILS does not know the member.
var ErrMemberNotFound = NewError(CodeNotFound, "Dieser Ausweis ist im Bibliothekssystem nicht bekannt.")

// MemberDirectory identifies members in the ILS. Every method can fail with CodeILSUnavailable.
type MemberDirectory interface {
	// AuthenticateMember checks the password once, without a retry, and returns the member whose card
	// number equals cardNumber, ignoring case, whatever the state of the card.
	// Errors: ErrInvalidCredentials, ErrPasswordExpired.
	AuthenticateMember(ctx context.Context, cardNumber, password string) (Member, error)
	// FindMember returns the member with exactly this card number, ignoring case. Errors: CodeNotFound.
	FindMember(ctx context.Context, cardNumber string) (Member, error)
}
