// Package circulation reads and changes a member's account. An ILS may trust its caller, so this package
// checks ownership and the library's rules, serializes a member's writes and makes them safe to repeat.
package circulation

import (
	"context"
	"log/slog"
	"time"

	"leselicht/server/internal/domain"
)

// Catalog reads the catalog mirror.
type Catalog interface {
	// GetRecords returns the records by title id, omitting unknown titles.
	GetRecords(ctx context.Context, titleIDs []string) (map[string]domain.CatalogRecord, error)
}

// Service implements the account routes. Each method divides the time until its context's deadline among
// its steps, so the context should have one. A method for a member whom the ILS has deleted fails with
// domain.ErrMemberNotFound.
type Service struct {
	ILS             domain.CirculationILS
	Catalog         Catalog
	Locker          domain.Locker
	PendingWrites   PendingWriteStore
	ReservationFees ReservationFeeStore
	Alerter         domain.OperatorAlerter
	Rules           domain.CirculationRules
	Fees            domain.FeeSchedule
	Location        *time.Location
	Logger          *slog.Logger
	Now             func() time.Time
}

// GetCapabilities returns the optional features that both the connector and the library support.
func (s *Service) GetCapabilities() domain.CirculationCapabilities {
	supported := s.ILS.GetCirculationCapabilities()
	return domain.CirculationCapabilities{
		ReservationPause: supported.ReservationPause && s.Rules.ReservationPause,
		LoanHistory:      supported.LoanHistory && s.Rules.LoanHistory,
	}
}

// GetProfile returns the member's name and card state.
func (s *Service) GetProfile(ctx context.Context, memberID string) (domain.Member, error) {
	return s.ILS.GetMember(ctx, memberID)
}

// ListFees returns the member's open fees and credits.
func (s *Service) ListFees(ctx context.Context, memberID string) ([]domain.Fee, error) {
	return s.ILS.ListFees(ctx, memberID)
}

var errNotSupported = domain.NewError(domain.CodeNotSupported, "Diese Funktion bietet Ihre Bibliothek nicht an.")

// withMargin returns a context that ends margin before ctx does.
func withMargin(ctx context.Context, margin time.Duration) (context.Context, context.CancelFunc) {
	deadline, ok := ctx.Deadline()
	if !ok {
		return context.WithCancel(ctx)
	}
	return context.WithDeadline(ctx, deadline.Add(-margin))
}

func isOutage(err error) bool {
	code := domain.GetErrorCode(err)
	return code == domain.CodeILSUnavailable || code == domain.CodeInternal
}
