package mysql

import (
	"context"
	"time"

	"leselicht/server/internal/auth"
)

// LoginAttemptStore implements auth.AttemptStore.
type LoginAttemptStore struct {
	database *Database
}

// NewLoginAttemptStore returns the store for the login_attempts table.
func NewLoginAttemptStore(database *Database) *LoginAttemptStore {
	return &LoginAttemptStore{database: database}
}

// InsertAttempt stores an attempt and returns its id.
func (s *LoginAttemptStore) InsertAttempt(ctx context.Context, attempt auth.Attempt) (int64, error) {
	result, err := s.database.ExecContext(ctx,
		"INSERT INTO login_attempts (card_hash, address_hash, attempted_at) VALUES (?, ?, ?)",
		attempt.CardHash, attempt.AddressHash, attempt.AttemptedAt)
	if err != nil {
		return 0, err
	}
	return result.LastInsertId()
}

// ListCardAttemptTimes returns the times of a card's attempts except excludedID, newest first.
func (s *LoginAttemptStore) ListCardAttemptTimes(ctx context.Context, cardHash []byte, excludedID int64) ([]time.Time, error) {
	var times []time.Time
	err := s.database.SelectContext(ctx, &times,
		"SELECT attempted_at FROM login_attempts WHERE card_hash = ? AND id <> ? ORDER BY attempted_at DESC",
		cardHash, excludedID)
	return times, err
}

// ListAddressAttemptTimes returns the times of an address's attempts except excludedID, newest first.
func (s *LoginAttemptStore) ListAddressAttemptTimes(ctx context.Context, addressHash []byte, excludedID int64) ([]time.Time, error) {
	var times []time.Time
	err := s.database.SelectContext(ctx, &times,
		"SELECT attempted_at FROM login_attempts WHERE address_hash = ? AND id <> ? ORDER BY attempted_at DESC",
		addressHash, excludedID)
	return times, err
}

// DeleteAttempt deletes one attempt.
func (s *LoginAttemptStore) DeleteAttempt(ctx context.Context, attemptID int64) error {
	_, err := s.database.ExecContext(ctx, "DELETE FROM login_attempts WHERE id = ?", attemptID)
	return err
}

// DeleteCardAttempts deletes a card's attempts and returns their number.
func (s *LoginAttemptStore) DeleteCardAttempts(ctx context.Context, cardHash []byte) (int64, error) {
	return s.database.countAffectedRows(ctx, "DELETE FROM login_attempts WHERE card_hash = ?", cardHash)
}

// PurgeAttempts deletes the attempts made before cutoff.
func (s *LoginAttemptStore) PurgeAttempts(ctx context.Context, cutoff time.Time) error {
	_, err := s.database.ExecContext(ctx, "DELETE FROM login_attempts WHERE attempted_at < ?", cutoff)
	return err
}
