package auth

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"leselicht/server/internal/domain"
)

const sessionLifetime = 12 * time.Hour

var signingMethod = jwt.SigningMethodHS256

// openSession issues a token that names only the session, so it reveals nothing of the member.
func (s *Service) openSession(ctx context.Context, member domain.Member) (LoginResult, error) {
	session := Session{ID: rand.Text(), MemberID: member.ID}
	expiresAt := s.Now().Add(sessionLifetime).Truncate(time.Second).UTC()
	if err := s.Sessions.InsertSession(ctx, session, s.hashCardNumber(member.CardNumber), expiresAt); err != nil {
		return LoginResult{}, err
	}
	claims := jwt.RegisteredClaims{ID: session.ID, ExpiresAt: jwt.NewNumericDate(expiresAt)}
	token, err := jwt.NewWithClaims(signingMethod, claims).SignedString(s.Secret)
	return LoginResult{Token: token, ExpiresAt: expiresAt, DisplayName: member.DisplayName}, err
}

// VerifyToken returns the token's session, or domain.ErrSessionExpired if it is invalid, expired or revoked.
func (s *Service) VerifyToken(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{signingMethod.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Session{}, domain.ErrSessionExpired
	}
	return s.Sessions.GetSession(ctx, claims.ID)
}

// LogOut revokes the session.
func (s *Service) LogOut(ctx context.Context, session Session) error {
	return s.Sessions.DeleteSession(ctx, session.ID)
}
