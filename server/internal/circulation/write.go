package circulation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"leselicht/server/internal/domain"
)

// The steps of a write end this long before the request's deadline, so that the later ones have time.
const (
	lockWaitMargin   = 5 * time.Second
	writeStartMargin = 4 * time.Second
	writeReplyMargin = 2500 * time.Millisecond
	cleanupMargin    = 1500 * time.Millisecond
	rereadMargin     = 500 * time.Millisecond
)

// PendingWriteTTL is how long a write without a reply blocks its repetition. It matches the time
// for which a web server in front of an ILS usually lets a request run.
const PendingWriteTTL = 5 * time.Minute

// PendingWriteStore records the writes that the ILS may still be processing. A record outlives the process.
type PendingWriteStore interface {
	// InsertPendingWrite reports false if the member has a record with this key that has not expired at now.
	InsertPendingWrite(ctx context.Context, memberID, key string, now, expiresAt time.Time) (bool, error)
	HasPendingWrite(ctx context.Context, memberID, key string, now time.Time) (bool, error)
	DeletePendingWrite(ctx context.Context, memberID, key string) error
	DeleteMemberWrites(ctx context.Context, memberID string) error
	PurgePendingWrites(ctx context.Context, now time.Time) error
}

var (
	errAccountBusy = &domain.Error{
		Code:    domain.CodeUnavailable,
		Message: "Für dieses Konto läuft gerade ein anderer Vorgang. Bitte versuchen Sie es gleich noch einmal.",
		Cause:   domain.ErrLockBusy,
	}
	errOutOfTime = &domain.Error{
		Code:    domain.CodeILSUnavailable,
		Message: "Das Bibliothekssystem antwortet zu langsam. Bitte versuchen Sie es noch einmal.",
		Cause:   errors.New("write was not sent because the deadline is too close"),
	}
	errEarlierWritePending = errors.New("write was not sent because an identical one has had no reply")
	// errOutcomeUnknown is in the chain of every error from newUnconfirmedError.
	errOutcomeUnknown = errors.New("outcome is unknown")
)

// newUnconfirmedError reports a write whose outcome the server could not learn.
func newUnconfirmedError(cause error) error {
	return &domain.Error{
		Code: domain.CodeILSUnavailable,
		Message: "Das Bibliothekssystem hat den Vorgang noch nicht bestätigt. " +
			"Bitte sehen Sie in einigen Minuten in Ihrem Konto nach.",
		Cause: fmt.Errorf("%w: %w", errOutcomeUnknown, cause),
	}
}

// lockAccount serializes the member's writes across replicas. The returned context keeps the deadline of
// ctx but not its cancellation, so a client that disconnects neither interrupts a write nor frees the lock.
func (s *Service) lockAccount(ctx context.Context, memberID string) (context.Context, func(), error) {
	writeCtx, cancel := context.WithoutCancel(ctx), func() {}
	if deadline, ok := ctx.Deadline(); ok {
		writeCtx, cancel = context.WithDeadline(writeCtx, deadline)
	}
	waitCtx, cancelWait := withMargin(writeCtx, lockWaitMargin)
	defer cancelWait()
	release, err := s.Locker.AcquireLock(waitCtx, "account/"+memberID)
	if err != nil {
		cancel()
		if errors.Is(err, domain.ErrLockBusy) {
			return nil, nil, errAccountBusy
		}
		return nil, nil, err
	}
	return writeCtx, func() { release(); cancel() }, nil
}

// sendWrite calls send unless too little time is left to wait for its reply.
func sendWrite(ctx context.Context, send func(context.Context) error) error {
	if deadline, ok := ctx.Deadline(); ok && time.Until(deadline) < writeStartMargin {
		return errOutOfTime
	}
	ctx, cancel := withMargin(ctx, writeReplyMargin)
	defer cancel()
	err := send(ctx)
	if errors.Is(err, domain.ErrWritePending) {
		return newUnconfirmedError(err)
	}
	return err
}

// writeRecord describes the row that a write has in the PendingWriteStore.
type writeRecord struct {
	memberID string
	key      string
	// outlivesSuccess keeps the row until it expires, where nothing else would identify a repeat.
	outlivesSuccess bool
}

// sendWriteOnce is sendWrite for a write that the ILS would apply twice. The lock cannot prevent that
// after a timeout or a crash: the ILS may still be processing the first write while a repeat reads the
// account and finds it unchanged. So the key is recorded first, and removed only when the write is over.
func (s *Service) sendWriteOnce(ctx context.Context, record writeRecord, send func(context.Context) error) error {
	now := s.Now()
	inserted, err := s.PendingWrites.InsertPendingWrite(ctx, record.memberID, record.key, now, now.Add(PendingWriteTTL))
	if err != nil {
		return fmt.Errorf("record pending write: %w", err)
	}
	if !inserted {
		return newUnconfirmedError(errEarlierWritePending)
	}
	err = sendWrite(ctx, send)
	if errors.Is(err, domain.ErrWritePending) || err == nil && record.outlivesSuccess {
		return err
	}
	ctx, cancel := withMargin(ctx, cleanupMargin)
	defer cancel()
	s.logFailure(ctx, "delete pending write", s.PendingWrites.DeletePendingWrite(ctx, record.memberID, record.key))
	return err
}

// logFailure is for a step whose failure must not fail the request.
func (s *Service) logFailure(ctx context.Context, step string, err error) {
	if err != nil {
		s.Logger.WarnContext(ctx, "circulation step failed", "step", step, "error", err)
	}
}
