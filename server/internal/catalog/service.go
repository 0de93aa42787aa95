// Package catalog imports titles and describes them with their copies and availability.
package catalog

import (
	"context"
	"time"

	"leselicht/server/internal/domain"
)

// CopySnapshot is the state of a title's copies at one time.
type CopySnapshot struct {
	Copies []domain.Copy
	// IsLive is false if the copies come from the mirror.
	IsLive    bool
	UpdatedAt time.Time
}

// CopySource supplies the current copies of a title.
type CopySource interface {
	// GetCopies falls back to the record's own copies during an ILS outage.
	// Errors: domain.ErrTitleNotFound if the ILS has deleted or suppressed the title.
	GetCopies(ctx context.Context, record domain.CatalogRecord) (CopySnapshot, error)
}

// BranchNameSource supplies the names of the branches by id.
type BranchNameSource interface {
	GetBranchNames(ctx context.Context) (map[string]string, error)
}

// Service answers the questions about single titles.
type Service struct {
	Records  domain.CatalogReader
	Copies   CopySource
	Branches BranchNameSource
	Rules    domain.ReservationRules
	Fees     domain.FeeSchedule
}

// TitleSummary is what a list shows of a title.
type TitleSummary struct {
	Title         domain.Title
	Availability  domain.Availability
	Reservability domain.Reservability
	// ReservationFee is the standard amount. It is nil if it is unknown or the title is not reservable.
	ReservationFee *domain.Cents
}

// SummarizeTitle summarizes a record, with its availability at one branch, or at all if branchID is empty.
func (s *Service) SummarizeTitle(record domain.CatalogRecord, branchID string) TitleSummary {
	summary := TitleSummary{
		Title:         record.Title,
		Availability:  SummarizeAvailability(record, branchID),
		Reservability: s.Rules.GetReservability(record.Title, record.Copies),
	}
	if amount, isKnown := s.Fees.GetReservationAmount(""); isKnown && summary.Reservability.Reservable {
		summary.ReservationFee = &amount
	}
	return summary
}
