package circulation

import (
	"context"
	"fmt"

	"leselicht/server/internal/domain"
)

// ExpectedLoan is a loan as the member saw it before confirming.
type ExpectedLoan struct {
	RenewalsUsed int
	RenewalFee   domain.Cents
}

// buildRenewalKey names the renewal that follows renewalsUsed earlier ones.
func buildRenewalKey(loanID string, renewalsUsed int) string {
	return fmt.Sprintf("renew/%s/%d", loanID, renewalsUsed)
}

// planRenewal decides whether the loan needs a write, is refused, or has been renewed already.
func (s *Service) planRenewal(
	ctx context.Context, loanID string, loans []domain.Loan, memberStanding standing, expectedLoans map[string]ExpectedLoan,
) *renewalAttempt {
	loan, isOwnLoan := findLoan(loans, loanID)
	if !isOwnLoan {
		return &renewalAttempt{loan: domain.Loan{ID: loanID}, err: domain.NewRefusal(domain.ReasonLoanNotFound)}
	}
	expected, hasExpectation := expectedLoans[loanID]
	attempt := &renewalAttempt{loan: loan, hasExpectation: hasExpectation}
	if !hasExpectation {
		if expected, attempt.err = s.inferExpectation(ctx, memberStanding.member.ID, loan); attempt.err != nil {
			return attempt
		}
	}
	fee, refusal := s.getRenewalTerms(loan, memberStanding)
	switch {
	// This comes before the rules, because the first request's fee may have pushed the debt over the limit.
	case loan.RenewalsUsed > expected.RenewalsUsed:
		attempt.renewal = domain.Renewal{DueDate: loan.DueDate, RenewalsUsed: loan.RenewalsUsed}
	case loan.RenewalsUsed < expected.RenewalsUsed:
		attempt.err = domain.NewRefusal("Diese Ausleihe hat sich geändert. Bitte aktualisieren Sie Ihr Konto.")
	case refusal != "":
		attempt.err = domain.NewRefusal(refusal)
	case fee == expected.RenewalFee:
		attempt.needsWrite = true
	case hasExpectation:
		attempt.err = domain.NewRefusal(fmt.Sprintf(
			"Die Gebühr für die Verlängerung beträgt jetzt %s. Bitte bestätigen Sie erneut.", fee.FormatGerman()))
	default:
		attempt.err = domain.NewRefusal(fmt.Sprintf(
			"Diese Verlängerung kostet %s. Bitte verlängern Sie im Online-Katalog oder in der Bibliothek.", fee.FormatGerman()))
	}
	return attempt
}

// inferExpectation is for a client that does not say what the member saw. The member has then seen no fee,
// and a request that follows a renewal within PendingWriteTTL counts as its repeat.
func (s *Service) inferExpectation(ctx context.Context, memberID string, loan domain.Loan) (ExpectedLoan, error) {
	previousCount := loan.RenewalsUsed - 1
	isRepeat, err := s.PendingWrites.HasPendingWrite(ctx, memberID, buildRenewalKey(loan.ID, previousCount), s.Now())
	if isRepeat {
		return ExpectedLoan{RenewalsUsed: previousCount}, nil
	}
	return ExpectedLoan{RenewalsUsed: loan.RenewalsUsed}, err
}
