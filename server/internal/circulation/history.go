package circulation

import (
	"context"

	"leselicht/server/internal/domain"
)

const historyPageSize = 20

// PastLoanDetails is a returned loan as the member sees it.
type PastLoanDetails struct {
	Loan  domain.PastLoan
	Title domain.Title
}

// HistoryPage is one page of returned loans, newest first.
type HistoryPage struct {
	Loans   []PastLoanDetails
	HasMore bool
	// HistoryKept is false if the member's privacy setting keeps no history.
	HistoryKept bool
}

// ListLoanHistory returns one page. It shows nothing to a member who has opted out,
// even if the ILS has not yet erased their earlier loans.
func (s *Service) ListLoanHistory(ctx context.Context, memberID string, page int) (HistoryPage, error) {
	if !s.GetCapabilities().LoanHistory {
		return HistoryPage{}, errNotSupported
	}
	member, err := s.ILS.GetMember(ctx, memberID)
	if err != nil || !member.KeepsLoanHistory {
		return HistoryPage{}, err
	}
	loans, hasMore, err := s.ILS.ListPastLoans(ctx, memberID, page, historyPageSize)
	if err != nil {
		return HistoryPage{}, err
	}
	records, err := s.getLinkedRecords(ctx, listTitleIDs(loans, func(loan domain.PastLoan) string { return loan.TitleID }))
	if err != nil {
		return HistoryPage{}, err
	}

	history := HistoryPage{HasMore: hasMore, HistoryKept: true}
	for _, loan := range loans {
		title := records.describeTitle(loan.TitleID, loan.Title, loan.Author, loan.Volume)
		history.Loans = append(history.Loans, PastLoanDetails{Loan: loan, Title: title})
	}
	return history, nil
}
