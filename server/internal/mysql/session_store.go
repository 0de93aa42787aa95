package mysql

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"leselicht/server/internal/auth"
	"leselicht/server/internal/domain"
)

// SessionStore implements auth.SessionStore.
type SessionStore struct {
	database *Database
}

// NewSessionStore returns the store for the sessions table.
func NewSessionStore(database *Database) *SessionStore {
	return &SessionStore{database: database}
}

// InsertSession stores a new session.
func (s *SessionStore) InsertSession(ctx context.Context, session auth.Session, cardHash []byte, expiresAt time.Time) error {
	_, err := s.database.ExecContext(ctx,
		"INSERT INTO sessions (id, member_id, card_hash, expires_at) VALUES (?, ?, ?, ?)",
		session.ID, session.MemberID, cardHash, expiresAt)
	return err
}

// GetSession returns domain.ErrSessionExpired for an unknown id.
func (s *SessionStore) GetSession(ctx context.Context, sessionID string) (auth.Session, error) {
	session := auth.Session{ID: sessionID}
	err := s.database.GetContext(ctx, &session.MemberID, "SELECT member_id FROM sessions WHERE id = ?", sessionID)
	if errors.Is(err, sql.ErrNoRows) {
		return auth.Session{}, domain.ErrSessionExpired
	}
	return session, err
}

// DeleteSession revokes one session.
func (s *SessionStore) DeleteSession(ctx context.Context, sessionID string) error {
	_, err := s.database.ExecContext(ctx, "DELETE FROM sessions WHERE id = ?", sessionID)
	return err
}

// ListMemberIDs returns the members who have a session that was opened with the card.
func (s *SessionStore) ListMemberIDs(ctx context.Context, cardHash []byte) ([]string, error) {
	var memberIDs []string
	err := s.database.SelectContext(ctx, &memberIDs, "SELECT DISTINCT member_id FROM sessions WHERE card_hash = ?", cardHash)
	return memberIDs, err
}

// DeleteMemberSessions revokes all sessions of a member and returns their number.
func (s *SessionStore) DeleteMemberSessions(ctx context.Context, memberID string) (int64, error) {
	return s.database.countAffectedRows(ctx, "DELETE FROM sessions WHERE member_id = ?", memberID)
}

// PurgeSessions deletes the sessions that expired before cutoff.
func (s *SessionStore) PurgeSessions(ctx context.Context, cutoff time.Time) error {
	_, err := s.database.ExecContext(ctx, "DELETE FROM sessions WHERE expires_at < ?", cutoff)
	return err
}
