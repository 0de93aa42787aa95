package circulation

import (
	"context"
	"errors"
	"slices"
	"time"

	"leselicht/server/internal/domain"
)

// StoredFee is the fee of a reservation that was placed through this server. The ILS does not link the two.
// It is written before the placement, with Order set, so that a reservation whose reply is lost still gets
// its fee. ReservationID replaces Order once the server has seen the reservation.
type StoredFee struct {
	ReservationID string
	Order         OrderKey
	Fee           ReservationFee
	CreatedAt     time.Time
}

// OrderKey identifies what a member asked for. CopyKey is empty for any copy.
type OrderKey struct {
	TitleID string
	CopyKey string
}

// ReservationFeeStore keeps the StoredFee rows. A member's row is identified by its ReservationID and Order.
type ReservationFeeStore interface {
	ListFees(ctx context.Context, memberID string) ([]StoredFee, error)
	SaveFee(ctx context.Context, memberID string, fee StoredFee) error
	// AssignOrderFee moves the order's row, if there is one, to a reservation that has none.
	AssignOrderFee(ctx context.Context, memberID string, order OrderKey, reservationID string) error
	DeleteFee(ctx context.Context, memberID string, fee StoredFee) error
	DeleteMemberFees(ctx context.Context, memberID string) error
	// PurgeFees deletes the rows created before reservationCutoff, and those with an Order before orderCutoff.
	PurgeFees(ctx context.Context, reservationCutoff, orderCutoff time.Time) error
}

// ReservationDetails is a reservation as the member sees it.
type ReservationDetails struct {
	Reservation domain.Reservation
	Title       domain.Title
	// Fee is nil where it is unknown, as for a reservation made at the desk.
	Fee *domain.Cents
	// FeeCharged is true if a fee has been or may have been charged.
	FeeCharged  bool
	Cancellable bool
	Pausable    bool
}

// ListReservations returns the member's open reservations: those ready for pickup first, then in the ILS's order.
func (s *Service) ListReservations(ctx context.Context, memberID string) ([]ReservationDetails, error) {
	reservations, err := s.ILS.ListReservations(ctx, memberID)
	if err != nil {
		return nil, err
	}
	s.logFailure(ctx, "delete fees of ended reservations", s.deleteEndedFees(ctx, memberID, reservations))
	stageOrder := []domain.ReservationStage{domain.StageReadyForPickup, domain.StageInTransit, domain.StageQueued}
	slices.SortStableFunc(reservations, func(a, b domain.Reservation) int {
		return slices.Index(stageOrder, a.Stage) - slices.Index(stageOrder, b.Stage)
	})
	return s.describeReservations(ctx, memberID, reservations)
}

// deleteEndedFees spares new rows, whose reservation may have been placed after openReservations was read.
func (s *Service) deleteEndedFees(ctx context.Context, memberID string, openReservations []domain.Reservation) error {
	storedFees, err := s.ReservationFees.ListFees(ctx, memberID)
	for _, stored := range storedFees {
		_, isOpen := findReservationByID(openReservations, stored.ReservationID)
		if stored.ReservationID != "" && !isOpen && s.Now().Sub(stored.CreatedAt) >= PendingWriteTTL {
			err = errors.Join(err, s.ReservationFees.DeleteFee(ctx, memberID, stored))
		}
	}
	return err
}

func (s *Service) describeReservation(ctx context.Context, memberID string, reservation domain.Reservation) (ReservationDetails, error) {
	details, err := s.describeReservations(ctx, memberID, []domain.Reservation{reservation})
	if err != nil {
		return ReservationDetails{}, err
	}
	return details[0], nil
}

func (s *Service) describeReservations(
	ctx context.Context, memberID string, reservations []domain.Reservation,
) ([]ReservationDetails, error) {
	records, err := s.getLinkedRecords(ctx, listTitleIDs(reservations, func(row domain.Reservation) string { return row.TitleID }))
	if err != nil {
		return nil, err
	}
	storedFees, err := s.ReservationFees.ListFees(ctx, memberID)
	if err != nil {
		return nil, err
	}

	details := make([]ReservationDetails, len(reservations))
	for index, reservation := range reservations {
		isQueued := reservation.Stage == domain.StageQueued
		details[index] = ReservationDetails{
			Reservation: reservation,
			Title:       records.describeTitle(reservation.TitleID, reservation.Title, reservation.Author, reservation.Volume),
			FeeCharged:  s.Fees.ReservationMode != domain.FeeOnPickup,
			Cancellable: isQueued,
			Pausable:    isQueued && s.GetCapabilities().ReservationPause,
		}
		if stored, found := s.findStoredFee(storedFees, reservation); found {
			details[index].Fee = &stored.Fee.Amount
			details[index].FeeCharged = stored.Fee.getAmountOnPlacement() > 0
			if stored.ReservationID == "" {
				s.logFailure(ctx, "assign order fee", s.ReservationFees.AssignOrderFee(ctx, memberID, stored.Order, reservation.ID))
			}
		}
	}
	return details, nil
}

func (s *Service) findStoredFee(storedFees []StoredFee, reservation domain.Reservation) (StoredFee, bool) {
	index := slices.IndexFunc(storedFees, func(stored StoredFee) bool { return stored.ReservationID == reservation.ID })
	if index < 0 {
		index = slices.IndexFunc(storedFees, func(stored StoredFee) bool { return s.resultsFromOrder(reservation, stored) })
	}
	if index < 0 {
		return StoredFee{}, false
	}
	return storedFees[index], true
}

// resultsFromOrder compares dates, so that an order that the ILS never applied
// does not lend its fee to a reservation made at the desk on a later day.
func (s *Service) resultsFromOrder(reservation domain.Reservation, stored StoredFee) bool {
	createdDate := domain.NewDate(reservation.CreatedAt, s.Location)
	return stored.Order.TitleID == reservation.TitleID &&
		(stored.Order.CopyKey == "" || stored.Order.CopyKey == reservation.CopyKey) &&
		createdDate >= domain.NewDate(stored.CreatedAt, s.Location) &&
		createdDate <= domain.NewDate(stored.CreatedAt.Add(PendingWriteTTL), s.Location)
}
