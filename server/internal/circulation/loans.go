package circulation

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"leselicht/server/internal/domain"
)

const (
	// maxConcurrentRenewabilityReads lets the reads of other members interleave with those of a long list.
	maxConcurrentRenewabilityReads = 4
	// renewabilityMargin ends those reads early, so that a slow ILS delays the list but does not fail it.
	renewabilityMargin = 5 * time.Second

	reasonRenewalFeeUnknown = "Die Gebühr für eine Verlängerung ist nicht abrufbar. Bitte verlängern Sie in der Bibliothek."
)

// LoanDetails is a loan as the member sees it.
type LoanDetails struct {
	Loan  domain.Loan
	Title domain.Title
	// Renewability combines the library's rules with the ILS's verdict. If the ILS gave none in time,
	// the loan counts as renewable, and the ILS decides when the member tries.
	Renewability domain.Renewability
	RenewalFee   domain.Cents
}

// LoanList holds a member's open loans, by due date.
type LoanList struct {
	Loans []LoanDetails
	// Incomplete is true, and Loans empty, if the ILS's list contradicts itself.
	Incomplete      bool
	ReturnedLoanIDs []string
}

// ListLoans returns all open loans, and those of knownLoanIDs that the ILS confirms as returned.
func (s *Service) ListLoans(ctx context.Context, memberID string, knownLoanIDs []string) (LoanList, error) {
	loans, memberStanding, err := s.readLoansAndStanding(ctx, memberID)
	if errors.Is(err, domain.ErrIncompleteList) {
		s.logFailure(ctx, "list loans", err)
		return LoanList{Incomplete: true}, nil
	}
	if err != nil {
		return LoanList{}, err
	}
	slices.SortStableFunc(loans, func(a, b domain.Loan) int { return cmp.Compare(a.DueDate, b.DueDate) })

	missingLoanIDs := slices.DeleteFunc(slices.Clone(knownLoanIDs), func(loanID string) bool {
		_, isOpen := findLoan(loans, loanID)
		return isOpen
	})
	returnedLoanIDs, err := s.ILS.ListReturnedLoanIDs(ctx, memberID, missingLoanIDs)
	if err != nil {
		return LoanList{}, err
	}
	records, err := s.getLinkedRecords(ctx, listTitleIDs(loans, func(loan domain.Loan) string { return loan.TitleID }))
	if err != nil {
		return LoanList{}, err
	}

	list := LoanList{ReturnedLoanIDs: returnedLoanIDs}
	for index, renewability := range s.readRenewabilities(ctx, memberID, loans) {
		loan := loans[index]
		fee, ruleRefusal := s.getRenewalTerms(loan, memberStanding)
		renewability.RefusalReason = cmp.Or(renewability.RefusalReason, ruleRefusal)
		list.Loans = append(list.Loans, LoanDetails{
			Loan:         loan,
			Title:        records.describeTitle(loan.TitleID, loan.Title, loan.Author, loan.Volume),
			Renewability: renewability,
			RenewalFee:   fee,
		})
	}
	return list, nil
}

func (s *Service) readLoansAndStanding(ctx context.Context, memberID string) ([]domain.Loan, standing, error) {
	var loans []domain.Loan
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		loans, err = s.ILS.ListLoans(ctx, memberID)
		return err
	})
	memberStanding := s.startStandingReads(ctx, group, memberID)
	err := group.Wait()
	return loans, *memberStanding, err
}

// readRenewabilities returns one verdict for each loan; it is the zero value where the read failed.
func (s *Service) readRenewabilities(ctx context.Context, memberID string, loans []domain.Loan) []domain.Renewability {
	ctx, cancel := withMargin(ctx, renewabilityMargin)
	defer cancel()
	renewabilities := make([]domain.Renewability, len(loans))
	var group errgroup.Group
	group.SetLimit(maxConcurrentRenewabilityReads)
	for index, loan := range loans {
		group.Go(func() (err error) {
			renewabilities[index], err = s.ILS.GetRenewability(ctx, memberID, loan.ID)
			return err
		})
	}
	s.logFailure(ctx, "read renewability", group.Wait())
	return renewabilities
}

// getRenewalTerms applies the library's rules to one loan. An empty refusal means that they allow a renewal.
func (s *Service) getRenewalTerms(loan domain.Loan, memberStanding standing) (fee domain.Cents, refusal string) {
	fee, isFeeKnown := s.Fees.GetRenewalFee(loan, memberStanding.member.CategoryID)
	refusal = memberStanding.getRenewalRefusal(s.Rules)
	if refusal == "" && !isFeeKnown {
		return fee, reasonRenewalFeeUnknown
	}
	return fee, refusal
}

func findLoan(loans []domain.Loan, loanID string) (domain.Loan, bool) {
	index := slices.IndexFunc(loans, func(loan domain.Loan) bool { return loan.ID == loanID })
	if index < 0 {
		return domain.Loan{}, false
	}
	return loans[index], true
}
