package httpapi

import (
	"context"

	"leselicht/server/internal/circulation"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
)

const (
	maxKnownLoanIDs = 500
	maxRenewalCount = 200
)

// ListLoans implements GET /account/loans.
func (s *Server) ListLoans(ctx context.Context, request api.ListLoansRequestObject) (api.ListLoansResponseObject, error) {
	knownLoanIDs := fromOptional(request.Params.KnownLoanIds)
	if err := checkItemCount("knownLoanIds", len(knownLoanIDs), maxKnownLoanIDs); err != nil {
		return nil, err
	}
	list, err := s.Circulation.ListLoans(ctx, getSession(ctx).MemberID, knownLoanIDs)
	if err != nil {
		return nil, err
	}
	return api.ListLoans200JSONResponse{
		Loans:           mapSlice(list.Loans, s.mapLoan),
		Error:           list.Incomplete,
		ReturnedLoanIds: toList(list.ReturnedLoanIDs),
	}, nil
}

func (s *Server) mapLoan(details circulation.LoanDetails) api.Loan {
	return api.Loan{
		ID:                 details.Loan.ID,
		TitleID:            details.Loan.TitleID,
		Title:              details.Title.Title,
		Authors:            toList(details.Title.Authors),
		CoverURL:           s.getCoverURL(details.Title),
		Format:             api.MediaFormat(details.Title.Format),
		LoanDate:           string(details.Loan.LoanDate),
		DueDate:            string(details.Loan.DueDate),
		RenewalsUsed:       details.Loan.RenewalsUsed,
		RenewalsMax:        details.Renewability.RenewalsMax,
		Renewable:          details.Renewability.RefusalReason == "",
		NotRenewableReason: toNullable(details.Renewability.RefusalReason),
		ReservedByOthers:   details.Renewability.ReservedByOthers,
		RenewalFee:         details.RenewalFee.String(),
	}
}

// ListLoanHistory implements GET /account/loan-history.
func (s *Server) ListLoanHistory(ctx context.Context, request api.ListLoanHistoryRequestObject) (api.ListLoanHistoryResponseObject, error) {
	page, err := parsePage(request.Params.Page)
	if err != nil {
		return nil, err
	}
	history, err := s.Circulation.ListLoanHistory(ctx, getSession(ctx).MemberID, page)
	if err != nil {
		return nil, err
	}
	return api.ListLoanHistory200JSONResponse{
		Loans:       mapSlice(history.Loans, s.mapPastLoan),
		HasMore:     history.HasMore,
		HistoryKept: history.HistoryKept,
	}, nil
}

func (s *Server) mapPastLoan(details circulation.PastLoanDetails) api.PastLoan {
	loan := api.PastLoan{
		ID:         details.Loan.ID,
		Title:      details.Title.Title,
		Authors:    toList(details.Title.Authors),
		CoverURL:   s.getCoverURL(details.Title),
		Format:     api.MediaFormat(details.Title.Format),
		LoanDate:   string(details.Loan.LoanDate),
		ReturnDate: string(details.Loan.ReturnDate),
	}
	if details.Title.LinkedToILS {
		loan.TitleID = &details.Title.ID
	}
	return loan
}

// RenewLoans implements POST /account/renew.
func (s *Server) RenewLoans(ctx context.Context, request api.RenewLoansRequestObject) (api.RenewLoansResponseObject, error) {
	loanIDs := request.Body.LoanIds
	if len(loanIDs) == 0 {
		return nil, newInvalidParameterError("loanIds")
	}
	if err := checkItemCount("loanIds", len(loanIDs), maxRenewalCount); err != nil {
		return nil, err
	}
	expectedLoans, err := parseExpectedLoans(fromOptional(request.Body.ExpectedLoans))
	if err != nil {
		return nil, err
	}
	results, err := s.Circulation.RenewLoans(ctx, getSession(ctx).MemberID, loanIDs, expectedLoans)
	if err != nil {
		return nil, err
	}
	return api.RenewLoans200JSONResponse{Results: mapSlice(results, mapRenewalResult)}, nil
}

func parseExpectedLoans(rows []api.ExpectedLoan) (map[string]circulation.ExpectedLoan, error) {
	if err := checkItemCount("expectedLoans", len(rows), maxRenewalCount); err != nil {
		return nil, err
	}
	expectedLoans := make(map[string]circulation.ExpectedLoan, len(rows))
	for _, row := range rows {
		fee, err := domain.ParseCents(row.RenewalFee)
		if err != nil || row.ID == "" || row.RenewalsUsed < 0 {
			return nil, newInvalidParameterError("expectedLoans")
		}
		expectedLoans[row.ID] = circulation.ExpectedLoan{RenewalsUsed: row.RenewalsUsed, RenewalFee: fee}
	}
	return expectedLoans, nil
}

func mapRenewalResult(result circulation.RenewalResult) api.RenewalResult {
	if result.Reason != "" {
		return api.RenewalResult{ID: result.LoanID, Reason: &result.Reason}
	}
	return api.RenewalResult{
		ID:           result.LoanID,
		Ok:           true,
		DueDate:      new(string(result.Renewal.DueDate)),
		RenewalsUsed: &result.Renewal.RenewalsUsed,
	}
}
