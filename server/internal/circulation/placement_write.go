package circulation

import (
	"context"
	"errors"
	"fmt"

	"leselicht/server/internal/domain"
)

// buildPlacementKey names the volume and not the copy, because any copy of a volume satisfies a request.
func buildPlacementKey(titleID, volume string) string {
	return "reserve/" + titleID + "/" + volume
}

// sendPlacement writes the reservation, and then reads the account to learn what really happened.
func (s *Service) sendPlacement(ctx context.Context, plan placement, quote ReservationFee) (domain.Reservation, error) {
	order := domain.ReservationOrder{
		MemberID:       plan.standing.member.ID,
		TitleID:        plan.request.TitleID,
		CopyKey:        plan.selectedCopy.Key,
		PickupBranchID: plan.request.PickupBranchID,
	}
	stored := StoredFee{Order: OrderKey{TitleID: order.TitleID, CopyKey: order.CopyKey}, Fee: quote, CreatedAt: s.Now()}
	record := writeRecord{memberID: order.MemberID, key: buildPlacementKey(order.TitleID, plan.selectedCopy.Volume)}
	writeErr := s.sendWriteOnce(ctx, record, func(ctx context.Context) error {
		if err := s.ReservationFees.SaveFee(ctx, order.MemberID, stored); err != nil {
			return fmt.Errorf("save order fee: %w", err)
		}
		return s.ILS.PlaceReservation(ctx, order)
	})

	reservation, err := s.confirmPlacement(ctx, plan, writeErr)
	switch {
	case err == nil:
		fee := s.getChargedFee(ctx, plan.standing, quote, writeErr == nil)
		s.logFailure(ctx, "save charged fee", s.replaceOrderFee(ctx, order.MemberID, stored, reservation.ID, fee))
	case !errors.Is(err, errOutcomeUnknown):
		s.logFailure(ctx, "delete order fee", s.ReservationFees.DeleteFee(ctx, order.MemberID, stored))
	}
	return reservation, err
}

func (s *Service) confirmPlacement(ctx context.Context, plan placement, writeErr error) (domain.Reservation, error) {
	if writeErr != nil && !isOutage(writeErr) {
		return domain.Reservation{}, writeErr
	}
	reservations, err := s.rereadReservations(ctx, plan.standing.member.ID, writeErr)
	if err != nil {
		return domain.Reservation{}, err
	}
	reservation, found := plan.findReservation(reservations)
	switch {
	case found:
		return reservation, nil
	case writeErr != nil:
		return domain.Reservation{}, writeErr
	default:
		return domain.Reservation{}, errPlacementMissing
	}
}

func (s *Service) rereadReservations(ctx context.Context, memberID string, writeErr error) ([]domain.Reservation, error) {
	ctx, cancel := withMargin(ctx, rereadMargin)
	defer cancel()
	reservations, err := s.ILS.ListReservations(ctx, memberID)
	if err != nil {
		return nil, newUnconfirmedError(errors.Join(writeErr, err))
	}
	return reservations, nil
}

func (s *Service) replaceOrderFee(ctx context.Context, memberID string, ordered StoredFee, reservationID string, fee ReservationFee) error {
	charged := StoredFee{ReservationID: reservationID, Fee: fee, CreatedAt: ordered.CreatedAt}
	if err := s.ReservationFees.SaveFee(ctx, memberID, charged); err != nil {
		return err
	}
	return s.ReservationFees.DeleteFee(ctx, memberID, ordered)
}
