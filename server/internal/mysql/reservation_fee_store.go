package mysql

import (
	"context"
	"time"

	"leselicht/server/internal/circulation"
	"leselicht/server/internal/domain"
)

// ReservationFeeStore implements circulation.ReservationFeeStore.
type ReservationFeeStore struct {
	database *Database
}

// NewReservationFeeStore returns the store for the reservation_fees table.
func NewReservationFeeStore(database *Database) *ReservationFeeStore {
	return &ReservationFeeStore{database: database}
}

// ListFees returns all rows of a member.
func (s *ReservationFeeStore) ListFees(ctx context.Context, memberID string) ([]circulation.StoredFee, error) {
	var rows []struct {
		ReservationID   string       `db:"reservation_id"`
		TitleID         string       `db:"title_id"`
		CopyKey         string       `db:"copy_key"`
		Amount          domain.Cents `db:"amount_cents"`
		ChargedOnPickup bool         `db:"charged_on_pickup"`
		CreatedAt       time.Time    `db:"created_at"`
	}
	err := s.database.SelectContext(ctx, &rows, `
		SELECT reservation_id, title_id, copy_key, amount_cents, charged_on_pickup, created_at
		FROM reservation_fees WHERE member_id = ?`, memberID)
	fees := make([]circulation.StoredFee, len(rows))
	for index, row := range rows {
		fees[index] = circulation.StoredFee{
			ReservationID: row.ReservationID,
			Order:         circulation.OrderKey{TitleID: row.TitleID, CopyKey: row.CopyKey},
			Fee:           circulation.ReservationFee{Amount: row.Amount, ChargedOnPickup: row.ChargedOnPickup},
			CreatedAt:     row.CreatedAt,
		}
	}
	return fees, err
}

// SaveFee inserts or replaces one row.
func (s *ReservationFeeStore) SaveFee(ctx context.Context, memberID string, stored circulation.StoredFee) error {
	_, err := s.database.ExecContext(ctx, `
		INSERT INTO reservation_fees (member_id, reservation_id, title_id, copy_key, amount_cents, charged_on_pickup, created_at)
		VALUES (?, ?, ?, ?, ?, ?, ?)
		ON DUPLICATE KEY UPDATE amount_cents = ?, charged_on_pickup = ?, created_at = ?`,
		memberID, stored.ReservationID, stored.Order.TitleID, stored.Order.CopyKey,
		stored.Fee.Amount, stored.Fee.ChargedOnPickup, stored.CreatedAt,
		stored.Fee.Amount, stored.Fee.ChargedOnPickup, stored.CreatedAt)
	return err
}

// AssignOrderFee moves the order's row, if there is one, to a reservation that has none.
func (s *ReservationFeeStore) AssignOrderFee(ctx context.Context, memberID string, order circulation.OrderKey, reservationID string) error {
	_, err := s.database.ExecContext(ctx, `
		UPDATE IGNORE reservation_fees SET reservation_id = ?, title_id = '', copy_key = ''
		WHERE member_id = ? AND reservation_id = '' AND title_id = ? AND copy_key = ?`,
		reservationID, memberID, order.TitleID, order.CopyKey)
	return err
}

// DeleteFee deletes one row, if it exists.
func (s *ReservationFeeStore) DeleteFee(ctx context.Context, memberID string, stored circulation.StoredFee) error {
	_, err := s.database.ExecContext(ctx,
		"DELETE FROM reservation_fees WHERE member_id = ? AND reservation_id = ? AND title_id = ? AND copy_key = ?",
		memberID, stored.ReservationID, stored.Order.TitleID, stored.Order.CopyKey)
	return err
}

// DeleteMemberFees deletes all rows of a member.
func (s *ReservationFeeStore) DeleteMemberFees(ctx context.Context, memberID string) error {
	_, err := s.database.ExecContext(ctx, "DELETE FROM reservation_fees WHERE member_id = ?", memberID)
	return err
}

// PurgeFees deletes the rows created before reservationCutoff, and those of an order before orderCutoff.
func (s *ReservationFeeStore) PurgeFees(ctx context.Context, reservationCutoff, orderCutoff time.Time) error {
	_, err := s.database.ExecContext(ctx,
		"DELETE FROM reservation_fees WHERE created_at < ? OR (reservation_id = '' AND created_at < ?)",
		reservationCutoff, orderCutoff)
	return err
}
