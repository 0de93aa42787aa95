package circulation

import (
	"context"
	"errors"
	"time"
)

const (
	// ReservationFeeRetention is how long a reservation's fee is kept. An older reservation shows none.
	ReservationFeeRetention = 365 * 24 * time.Hour
	// OrderFeeRetention is how long the fee of an order is kept whose reservation the server has not seen.
	// Unlike the others, such a row names a title.
	OrderFeeRetention = 30 * 24 * time.Hour
)

// Retention deletes what the server stores about members' circulation. It needs no ILS.
type Retention struct {
	PendingWrites   PendingWriteStore
	ReservationFees ReservationFeeStore
	Now             func() time.Time
}

// PurgeExpiredData deletes the rows whose retention period has ended.
func (r Retention) PurgeExpiredData(ctx context.Context) error {
	now := r.Now()
	return errors.Join(
		r.PendingWrites.PurgePendingWrites(ctx, now),
		r.ReservationFees.PurgeFees(ctx, now.Add(-ReservationFeeRetention), now.Add(-OrderFeeRetention)),
	)
}

// DeleteMemberData deletes every row of one member.
func (r Retention) DeleteMemberData(ctx context.Context, memberID string) error {
	return errors.Join(
		r.PendingWrites.DeleteMemberWrites(ctx, memberID),
		r.ReservationFees.DeleteMemberFees(ctx, memberID),
	)
}
