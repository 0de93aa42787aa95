package circulation

import (
	"context"
	"slices"

	"leselicht/server/internal/domain"
)

// ListPickupBranches returns the branches at which the member may collect the title, or the copy if one is named.
func (s *Service) ListPickupBranches(ctx context.Context, memberID, titleID, copyID string) ([]domain.PickupBranch, error) {
	record, err := s.getRecord(ctx, titleID)
	if err != nil {
		return nil, err
	}
	order := domain.ReservationOrder{MemberID: memberID, TitleID: titleID}
	if copyID != "" {
		holdings, err := s.ILS.GetHoldings(ctx, memberID, titleID)
		if err != nil {
			return nil, err
		}
		_, selectedCopy := s.evaluateHoldings(record, holdings, copyID)
		order.CopyKey = selectedCopy.Key
	}
	branches, err := s.ILS.ListPickupBranches(ctx, order)
	if err != nil || s.Rules.PickupBranchChoice {
		return branches, err
	}
	member, err := s.ILS.GetMember(ctx, memberID)
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(branches, func(branch domain.PickupBranch) bool { return branch.ID != member.HomeBranchID }), nil
}
