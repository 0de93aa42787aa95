package mysql

import (
	"context"
	"crypto/sha256"
	"time"
)

// PendingWriteStore implements circulation.PendingWriteStore.
type PendingWriteStore struct {
	database *Database
}

// NewPendingWriteStore returns the store for the pending_writes table.
func NewPendingWriteStore(database *Database) *PendingWriteStore {
	return &PendingWriteStore{database: database}
}

// InsertPendingWrite is atomic, so it also excludes a second writer whose lock was lost with its connection.
func (s *PendingWriteStore) InsertPendingWrite(ctx context.Context, memberID, key string, now, expiresAt time.Time) (bool, error) {
	// An unexpired row keeps its value, and so does not count as affected.
	rowCount, err := s.database.countAffectedRows(ctx, `
		INSERT INTO pending_writes (member_id, key_hash, expires_at) VALUES (?, ?, ?)
		ON DUPLICATE KEY UPDATE expires_at = IF(expires_at <= ?, ?, expires_at)`,
		memberID, hashWriteKey(key), expiresAt, now, expiresAt)
	return rowCount > 0, err
}

// HasPendingWrite reports whether the record exists and has not expired at now.
func (s *PendingWriteStore) HasPendingWrite(ctx context.Context, memberID, key string, now time.Time) (bool, error) {
	var exists bool
	err := s.database.GetContext(ctx, &exists,
		"SELECT EXISTS (SELECT 1 FROM pending_writes WHERE member_id = ? AND key_hash = ? AND expires_at > ?)",
		memberID, hashWriteKey(key), now)
	return exists, err
}

// DeletePendingWrite deletes one record, if it exists.
func (s *PendingWriteStore) DeletePendingWrite(ctx context.Context, memberID, key string) error {
	_, err := s.database.ExecContext(ctx,
		"DELETE FROM pending_writes WHERE member_id = ? AND key_hash = ?", memberID, hashWriteKey(key))
	return err
}

// DeleteMemberWrites deletes all records of a member.
func (s *PendingWriteStore) DeleteMemberWrites(ctx context.Context, memberID string) error {
	_, err := s.database.ExecContext(ctx, "DELETE FROM pending_writes WHERE member_id = ?", memberID)
	return err
}

// PurgePendingWrites deletes the records that have expired at now.
func (s *PendingWriteStore) PurgePendingWrites(ctx context.Context, now time.Time) error {
	_, err := s.database.ExecContext(ctx, "DELETE FROM pending_writes WHERE expires_at <= ?", now)
	return err
}

func hashWriteKey(key string) []byte {
	hash := sha256.Sum256([]byte(key))
	return hash[:]
}
