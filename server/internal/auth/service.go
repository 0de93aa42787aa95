// Package auth signs members in, limits failed logins, and issues and revokes session tokens.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"time"

	"leselicht/server/internal/config"
	"leselicht/server/internal/domain"
)

// Session is a signed-in member.
type Session struct {
	ID       string
	MemberID string
}

// SessionStore holds the sessions that are not revoked.
type SessionStore interface {
	InsertSession(ctx context.Context, session Session, cardHash []byte, expiresAt time.Time) error
	// GetSession fails with domain.ErrSessionExpired for an unknown id.
	GetSession(ctx context.Context, sessionID string) (Session, error)
	DeleteSession(ctx context.Context, sessionID string) error
	ListMemberIDs(ctx context.Context, cardHash []byte) ([]string, error)
	DeleteMemberSessions(ctx context.Context, memberID string) (int64, error)
	PurgeSessions(ctx context.Context, cutoff time.Time) error
}

// Attempt is a login that failed or is still under way.
type Attempt struct {
	CardHash    []byte
	AddressHash []byte
	AttemptedAt time.Time
}

// AttemptStore holds the attempts that count towards the login limits. Lists are newest first.
type AttemptStore interface {
	InsertAttempt(ctx context.Context, attempt Attempt) (int64, error)
	ListCardAttemptTimes(ctx context.Context, cardHash []byte, excludedID int64) ([]time.Time, error)
	ListAddressAttemptTimes(ctx context.Context, addressHash []byte, excludedID int64) ([]time.Time, error)
	DeleteAttempt(ctx context.Context, attemptID int64) error
	DeleteCardAttempts(ctx context.Context, cardHash []byte) (int64, error)
	PurgeAttempts(ctx context.Context, cutoff time.Time) error
}

// Service handles logins and sessions.
type Service struct {
	// Members is nil if the server has no ILS.
	Members  domain.MemberDirectory
	Sessions SessionStore
	Attempts AttemptStore
	Locker   domain.Locker
	Secret   []byte
	Limits   config.LoginLimits
	Now      func() time.Time
}

// PurgeExpiredData deletes expired sessions, and attempts that no limit counts any longer.
func (s *Service) PurgeExpiredData(ctx context.Context) error {
	if err := s.Sessions.PurgeSessions(ctx, s.Now()); err != nil {
		return err
	}
	return s.Attempts.PurgeAttempts(ctx, s.Now().Add(-longWindow))
}

// computeHash keeps card numbers and addresses out of the database. It is keyed, because both are easy to enumerate.
func (s *Service) computeHash(purpose, value string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte(purpose + ":" + value))
	return mac.Sum(nil)
}
