package circulation

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"leselicht/server/internal/domain"
)

// maxPauseDays keeps a mistyped year from pausing a reservation for good.
const maxPauseDays = 366

var errChangeMissing = &domain.Error{
	Code:    domain.CodeILSUnavailable,
	Message: "Die Bibliothek hat die Änderung nicht übernommen. Bitte versuchen Sie es später erneut.",
	Cause:   errors.New("the ILS accepted a change that its list of reservations does not show"),
}

// CancelReservation cancels one of the member's queued reservations. Cancelling it again succeeds.
// Errors: domain.ErrReservationNotFound, CodeRefused.
func (s *Service) CancelReservation(ctx context.Context, memberID, reservationID string) error {
	ctx, unlock, err := s.lockAccount(ctx, memberID)
	if err != nil {
		return err
	}
	defer unlock()
	reservation, err := s.getOwnReservation(ctx, memberID, reservationID)
	if errors.Is(err, domain.ErrReservationNotFound) {
		return s.requireCancelled(ctx, memberID, reservationID)
	}
	if err != nil {
		return err
	}
	if err := requireQueued(reservation, "storniert"); err != nil {
		return err
	}

	_, err = s.changeReservation(ctx, memberID, reservationID,
		func(ctx context.Context) error { return s.ILS.CancelReservation(ctx, memberID, reservationID) },
		func(_ domain.Reservation, isOpen bool) bool { return !isOpen })
	if err != nil {
		return err
	}
	// If the placement's reply was lost, its record would block reserving the title again.
	s.logFailure(ctx, "delete rows of a cancelled reservation", errors.Join(
		s.PendingWrites.DeletePendingWrite(ctx, memberID, buildPlacementKey(reservation.TitleID, reservation.Volume)),
		s.ReservationFees.DeleteFee(ctx, memberID, StoredFee{ReservationID: reservationID}),
		s.ReservationFees.DeleteFee(ctx, memberID, StoredFee{Order: OrderKey{TitleID: reservation.TitleID, CopyKey: reservation.CopyKey}}),
	))
	return nil
}

func (s *Service) requireCancelled(ctx context.Context, memberID, reservationID string) error {
	isCancelled, err := s.ILS.IsReservationCancelled(ctx, memberID, reservationID)
	if err == nil && !isCancelled {
		return domain.ErrReservationNotFound
	}
	return err
}

// PauseReservation pauses one of the member's queued reservations until a date in the next year.
// Errors: domain.ErrReservationNotFound, CodeRefused, CodeInvalidRequest, CodeNotSupported.
func (s *Service) PauseReservation(ctx context.Context, memberID, reservationID string, until domain.Date) (ReservationDetails, error) {
	if !s.GetCapabilities().ReservationPause {
		return ReservationDetails{}, errNotSupported
	}
	now := s.Now().In(s.Location)
	latestDate := domain.NewDate(now.AddDate(0, 0, maxPauseDays), s.Location)
	if until <= domain.NewDate(now, s.Location) || until > latestDate {
		return ReservationDetails{}, domain.NewError(domain.CodeInvalidRequest,
			fmt.Sprintf("Bitte wählen Sie ein Datum zwischen morgen und dem %s.", latestDate.FormatGerman()))
	}
	return s.changePause(ctx, memberID, reservationID,
		func(ctx context.Context) error { return s.ILS.PauseReservation(ctx, memberID, reservationID, until) },
		func(reservation domain.Reservation) bool {
			return reservation.Paused && reservation.PausedUntil == until
		})
}

// ResumeReservation ends the pause of one of the member's reservations.
// Errors: domain.ErrReservationNotFound, CodeRefused, CodeNotSupported.
func (s *Service) ResumeReservation(ctx context.Context, memberID, reservationID string) (ReservationDetails, error) {
	if !s.GetCapabilities().ReservationPause {
		return ReservationDetails{}, errNotSupported
	}
	return s.changePause(ctx, memberID, reservationID,
		func(ctx context.Context) error { return s.ILS.ResumeReservation(ctx, memberID, reservationID) },
		func(reservation domain.Reservation) bool { return !reservation.Paused })
}

func (s *Service) changePause(
	ctx context.Context, memberID, reservationID string,
	send func(context.Context) error, hasTargetState func(domain.Reservation) bool,
) (ReservationDetails, error) {
	ctx, unlock, err := s.lockAccount(ctx, memberID)
	if err != nil {
		return ReservationDetails{}, err
	}
	defer unlock()
	reservation, err := s.getOwnReservation(ctx, memberID, reservationID)
	if err != nil {
		return ReservationDetails{}, err
	}
	if hasTargetState(reservation) {
		return s.describeReservation(ctx, memberID, reservation)
	}
	if err := requireQueued(reservation, "geändert"); err != nil {
		return ReservationDetails{}, err
	}

	reservation, err = s.changeReservation(ctx, memberID, reservationID, send,
		func(changed domain.Reservation, isOpen bool) bool { return isOpen && hasTargetState(changed) })
	if err != nil {
		return ReservationDetails{}, err
	}
	return s.describeReservation(ctx, memberID, reservation)
}

// changeReservation sends a write that does no harm when applied twice, and confirms it by a read.
func (s *Service) changeReservation(
	ctx context.Context, memberID, reservationID string,
	send func(context.Context) error, isApplied func(reservation domain.Reservation, isOpen bool) bool,
) (domain.Reservation, error) {
	writeErr := sendWrite(ctx, send)
	if writeErr != nil && !isOutage(writeErr) {
		return domain.Reservation{}, writeErr
	}
	reservations, err := s.rereadReservations(ctx, memberID, writeErr)
	if err != nil {
		return domain.Reservation{}, err
	}
	reservation, isOpen := findReservationByID(reservations, reservationID)
	if !isApplied(reservation, isOpen) {
		return domain.Reservation{}, cmp.Or(writeErr, error(errChangeMissing))
	}
	return reservation, nil
}

func (s *Service) getOwnReservation(ctx context.Context, memberID, reservationID string) (domain.Reservation, error) {
	reservations, err := s.ILS.ListReservations(ctx, memberID)
	if err != nil {
		return domain.Reservation{}, err
	}
	reservation, isOwn := findReservationByID(reservations, reservationID)
	if !isOwn {
		return domain.Reservation{}, domain.ErrReservationNotFound
	}
	return reservation, nil
}

func findReservationByID(reservations []domain.Reservation, reservationID string) (domain.Reservation, bool) {
	for _, reservation := range reservations {
		if reservation.ID == reservationID {
			return reservation, true
		}
	}
	return domain.Reservation{}, false
}

func requireQueued(reservation domain.Reservation, germanParticiple string) error {
	switch reservation.Stage {
	case domain.StageQueued:
		return nil
	case domain.StageReadyForPickup:
		return domain.NewRefusal("Diese Vorbestellung liegt zur Abholung bereit und kann nicht mehr " + germanParticiple + " werden.")
	default:
		return domain.NewRefusal("Diese Vorbestellung ist schon unterwegs und kann nicht mehr " + germanParticiple + " werden.")
	}
}
