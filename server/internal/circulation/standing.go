package circulation

import (
	"cmp"
	"context"
	"fmt"

	"golang.org/x/sync/errgroup"

	"leselicht/server/internal/domain"
)

// standing is what decides whether a member may renew and reserve.
type standing struct {
	member domain.Member
	fees   []domain.Fee
}

// startStandingReads fills the result by the time that group.Wait returns nil.
func (s *Service) startStandingReads(ctx context.Context, group *errgroup.Group, memberID string) *standing {
	var result standing
	group.Go(func() (err error) {
		result.member, err = s.ILS.GetMember(ctx, memberID)
		return err
	})
	group.Go(func() (err error) {
		result.fees, err = s.ILS.ListFees(ctx, memberID)
		return err
	})
	return &result
}

// getRenewalRefusal returns why the member can renew nothing, or "".
func (s standing) getRenewalRefusal(rules domain.CirculationRules) string {
	if !rules.RenewalsEnabled {
		return "Verlängerungen sind über die App nicht möglich."
	}
	return cmp.Or(s.getCardRefusal(), s.getDebtRefusal("Verlängerung", rules.MaxDebtForRenewal))
}

// getReservationRefusal returns why the member can reserve nothing, or "".
func (s standing) getReservationRefusal(rules domain.CirculationRules) string {
	refusal := cmp.Or(s.getCardRefusal(), s.getDebtRefusal("Vorbestellung", rules.MaxDebtForReservation))
	if refusal == "" && s.member.AddressInvalid {
		return domain.ReasonAddressInvalid
	}
	return refusal
}

func (s standing) getCardRefusal() string {
	switch {
	case s.member.CardLost:
		return domain.ReasonCardLost
	case s.member.Blocked:
		return domain.ReasonCardBlocked
	case s.member.Expired:
		return domain.ReasonCardExpired
	default:
		return ""
	}
}

func (s standing) getDebtRefusal(germanAction string, maxDebt domain.Cents) string {
	debt := domain.SumFees(s.fees)
	if debt <= maxDebt {
		return ""
	}
	return fmt.Sprintf("Bei offenen Gebühren über %s ist keine %s möglich. Offen sind %s.",
		maxDebt.FormatGerman(), germanAction, debt.FormatGerman())
}
