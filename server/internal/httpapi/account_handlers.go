package httpapi

import (
	"context"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
)

// GetProfile implements GET /account/profile.
func (s *Server) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	member, err := s.Circulation.GetProfile(ctx, getSession(ctx).MemberID)
	if err != nil {
		return nil, err
	}
	return api.GetProfile200JSONResponse{
		DisplayName: member.DisplayName,
		CardNumber:  member.CardNumber,
		ExpiryDate:  toNullable(string(member.ExpiryDate)),
		Expired:     member.Expired,
		HomeBranch:  member.HomeBranchID,
	}, nil
}

// ListFees implements GET /account/fees.
func (s *Server) ListFees(ctx context.Context, _ api.ListFeesRequestObject) (api.ListFeesResponseObject, error) {
	fees, err := s.Circulation.ListFees(ctx, getSession(ctx).MemberID)
	if err != nil {
		return nil, err
	}
	return api.ListFees200JSONResponse{Fees: mapSlice(fees, mapFee), TotalAmount: domain.SumFees(fees).String()}, nil
}

func mapFee(fee domain.Fee) api.Fee {
	return api.Fee{
		ID:          fee.ID,
		Reason:      fee.Reason,
		Description: toNullable(fee.Description),
		Amount:      fee.Amount.String(),
		Date:        string(fee.Date),
	}
}
