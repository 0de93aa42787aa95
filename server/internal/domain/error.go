package domain

import (
	"errors"
	"fmt"
	"time"
)

// ErrorCode classifies an Error. The HTTP API maps each code to one status.
type ErrorCode string

// The codes that the API reports.
const (
	CodeInvalidRequest     ErrorCode = "invalid_request"
	CodeLimitExceeded      ErrorCode = "limit_exceeded"
	CodeBodyTooLarge       ErrorCode = "body_too_large"
	CodeNotFound           ErrorCode = "not_found"
	CodeNotSupported       ErrorCode = "not_supported"
	CodeInvalidCredentials ErrorCode = "invalid_credentials"
	CodePasswordExpired    ErrorCode = "password_expired"
	CodeSessionExpired     ErrorCode = "session_expired"
	CodeCardBlocked        ErrorCode = "card_blocked"
	CodeTooManyAttempts    ErrorCode = "too_many_attempts"
	CodeTooManyRequests    ErrorCode = "too_many_requests"
	CodeRefused            ErrorCode = "refused"
	CodeFeeChanged         ErrorCode = "fee_changed"
	CodeFeeUnknown         ErrorCode = "fee_unknown"
	CodeILSUnavailable     ErrorCode = "ils_unavailable"
	CodeUnavailable        ErrorCode = "unavailable"
	CodeInternal           ErrorCode = "internal"
)

// Error is a failure that the API can explain to a member.
type Error struct {
	Code ErrorCode
	// Message is German text for the member. It is never logged.
	Message string
	// RetryAfter is how long the client should wait, or zero.
	RetryAfter time.Duration
	// Cause is logged, so it must hold no personal data.
	Cause error
}

// NewError returns an Error with a German message for the member.
func NewError(code ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewILSOutage returns the error for an ILS that is unreachable, misconfigured or unintelligible.
func NewILSOutage(cause error) *Error {
	return &Error{
		Code:    CodeILSUnavailable,
		Message: "Das Bibliothekssystem ist gerade nicht erreichbar. Bitte versuchen Sie es später erneut.",
		Cause:   cause,
	}
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return string(e.Code)
	}
	return fmt.Sprintf("%s: %v", e.Code, e.Cause)
}

func (e *Error) Unwrap() error { return e.Cause }

// GetErrorCode returns the code of the Error in err's chain, "" for nil, and CodeInternal otherwise.
func GetErrorCode(err error) ErrorCode {
	if err == nil {
		return ""
	}
	if domainError, ok := errors.AsType[*Error](err); ok {
		return domainError.Code
	}
	return CodeInternal
}

// ExplainError returns the Error in err's chain. Any other error comes from the database, the disk
// or a timeout, and is explained as an unavailable service.
func ExplainError(err error) *Error {
	if domainError, ok := errors.AsType[*Error](err); ok {
		return domainError
	}
	return NewError(CodeUnavailable, "Der Dienst ist gerade nicht verfügbar. Bitte versuchen Sie es später erneut.")
}

// Errors that several packages return.
var (
	ErrNoILS              = NewILSOutage(errors.New("no ILS is configured"))
	ErrTitleNotFound      = NewError(CodeNotFound, "Dieser Titel ist nicht mehr im Katalog.")
	ErrInvalidCredentials = NewError(CodeInvalidCredentials, "Ausweisnummer oder Passwort stimmen nicht.")
	ErrPasswordExpired    = NewError(CodePasswordExpired,
		"Ihr Passwort ist abgelaufen. Bitte vergeben Sie im Online-Katalog oder in der Bibliothek ein neues.")
	ErrSessionExpired = NewError(CodeSessionExpired, "Ihre Anmeldung ist abgelaufen. Bitte melden Sie sich erneut an.")
)
