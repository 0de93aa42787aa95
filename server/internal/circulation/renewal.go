package circulation

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync/atomic"

	"golang.org/x/sync/errgroup"

	"leselicht/server/internal/domain"
)

// maxConcurrentRenewals renews 200 loans within the deadline, and leaves one of the connector's
// four default slots to other members and to the read after a timeout.
const maxConcurrentRenewals = 3

// RenewalResult is the outcome for one loan. Renewal is void if Reason, German text, is set.
type RenewalResult struct {
	LoanID  string
	Renewal domain.Renewal
	Reason  string
}

// renewalAttempt is the progress of one loan through RenewLoans.
type renewalAttempt struct {
	// loan is the state before the request. Only its ID is set if it is not the member's.
	loan           domain.Loan
	hasExpectation bool
	needsWrite     bool
	renewal        domain.Renewal
	err            error
}

// RenewLoans returns one result for each distinct id. A loan in expectedLoans is renewed at most once,
// however often the request is repeated. Any other is renewed only free of charge, and once in PendingWriteTTL.
// The error is set if an outage left every loan without a result.
func (s *Service) RenewLoans(
	ctx context.Context, memberID string, loanIDs []string, expectedLoans map[string]ExpectedLoan,
) ([]RenewalResult, error) {
	ctx, unlock, err := s.lockAccount(ctx, memberID)
	if err != nil {
		return nil, err
	}
	defer unlock()
	loans, memberStanding, err := s.readLoansAndStanding(ctx, memberID)
	if err != nil {
		return nil, err
	}

	var attempts []*renewalAttempt
	for index, loanID := range loanIDs {
		if !slices.Contains(loanIDs[:index], loanID) {
			attempts = append(attempts, s.planRenewal(ctx, loanID, loans, memberStanding, expectedLoans))
		}
	}
	s.sendRenewals(ctx, memberID, attempts)
	s.resolveOutages(ctx, memberID, attempts)
	return s.collectResults(ctx, attempts)
}

// sendRenewals stops after the first write without a reply, because each such write blocks its loan for a while.
func (s *Service) sendRenewals(ctx context.Context, memberID string, attempts []*renewalAttempt) {
	var hasPendingWrite atomic.Bool
	var group errgroup.Group
	group.SetLimit(maxConcurrentRenewals)
	for _, attempt := range attempts {
		if !attempt.needsWrite {
			continue
		}
		group.Go(func() error {
			if hasPendingWrite.Load() {
				attempt.err = errOutOfTime
				return nil
			}
			s.sendRenewal(ctx, memberID, attempt)
			if errors.Is(attempt.err, domain.ErrWritePending) {
				hasPendingWrite.Store(true)
			}
			return nil
		})
	}
	_ = group.Wait() // Each attempt holds its own error.
}

func (s *Service) sendRenewal(ctx context.Context, memberID string, attempt *renewalAttempt) {
	record := writeRecord{
		memberID:        memberID,
		key:             buildRenewalKey(attempt.loan.ID, attempt.loan.RenewalsUsed),
		outlivesSuccess: !attempt.hasExpectation,
	}
	attempt.err = s.sendWriteOnce(ctx, record, func(ctx context.Context) (err error) {
		attempt.renewal, err = s.ILS.RenewLoan(ctx, memberID, attempt.loan.ID)
		return err
	})
}

// resolveOutages reads the loans again, because the ILS may have applied a write whose reply was lost.
func (s *Service) resolveOutages(ctx context.Context, memberID string, attempts []*renewalAttempt) {
	if !slices.ContainsFunc(attempts, (*renewalAttempt).hasOutage) {
		return
	}
	ctx, cancel := withMargin(ctx, rereadMargin)
	defer cancel()
	loans, err := s.ILS.ListLoans(ctx, memberID)
	s.logFailure(ctx, "read loans after a failed renewal", err)
	for _, attempt := range attempts {
		loan, isOpen := findLoan(loans, attempt.loan.ID)
		switch {
		case !attempt.hasOutage():
		case err != nil:
			attempt.err = newUnconfirmedError(attempt.err)
		case isOpen && loan.RenewalsUsed > attempt.loan.RenewalsUsed:
			attempt.renewal, attempt.err = domain.Renewal{DueDate: loan.DueDate, RenewalsUsed: loan.RenewalsUsed}, nil
		}
	}
}

func (a *renewalAttempt) hasOutage() bool { return isOutage(a.err) }

func (s *Service) collectResults(ctx context.Context, attempts []*renewalAttempt) ([]RenewalResult, error) {
	results := make([]RenewalResult, len(attempts))
	var outages []error
	for index, attempt := range attempts {
		results[index] = attempt.getResult()
		if attempt.hasOutage() {
			outages = append(outages, attempt.err)
		}
	}
	switch len(outages) {
	case 0:
	case len(attempts):
		return nil, outages[0]
	default:
		s.logFailure(ctx, "renew a loan", outages[0])
	}
	return results, nil
}

func (a *renewalAttempt) getResult() RenewalResult {
	switch {
	case a.err != nil:
		return RenewalResult{LoanID: a.loan.ID, Reason: domain.ExplainError(a.err).Message}
	case a.needsWrite && a.renewal.DueDate == a.loan.DueDate:
		return RenewalResult{LoanID: a.loan.ID, Reason: fmt.Sprintf(
			"Die Bibliothek hat die Verlängerung gebucht, aber das Rückgabedatum hat sich nicht geändert: Es bleibt der %s.",
			a.loan.DueDate.FormatGerman())}
	default:
		return RenewalResult{LoanID: a.loan.ID, Renewal: a.renewal}
	}
}
