package domain

// Reasons for a refusal that both the server's own rules and an ILS can give.
const (
	ReasonCardExpired         = "Ihr Ausweis ist abgelaufen. Bitte lassen Sie ihn in der Bibliothek verlängern."
	ReasonCardBlocked         = "Ihr Ausweis ist gesperrt. Bitte wenden Sie sich an die Bibliothek."
	ReasonCardLost            = "Ihr Ausweis ist als verloren gemeldet. Bitte wenden Sie sich an die Bibliothek."
	ReasonAddressInvalid      = "Ihre Anschrift ist nicht mehr aktuell. Bitte wenden Sie sich an die Bibliothek."
	ReasonLoanNotFound        = "Diese Ausleihe steht nicht auf Ihrem Konto."
	ReasonNotReservable       = "Dieser Titel kann nicht vorbestellt werden."
	ReasonPickupBranchInvalid = "An diesem Standort kann der Titel nicht abgeholt werden."
)

// ErrReservationNotFound means that the member has no such open reservation.
var ErrReservationNotFound = NewError(CodeNotFound, "Diese Vorbestellung steht nicht auf Ihrem Konto.")

// NewRefusal returns the error for a write that the library does not allow. The reason is German text.
func NewRefusal(reason string) *Error {
	return NewError(CodeRefused, reason)
}
