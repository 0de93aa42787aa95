package auth

import (
	"context"
	"encoding/hex"
	"errors"
	"fmt"
	"time"
	"unicode/utf8"

	"leselicht/server/internal/domain"
)

const (
	maxPasswordLength = 256
	cardLockTimeout   = 5 * time.Second
	// loginTimeout ends a login before the app's 15 s timeout does.
	loginTimeout   = 12 * time.Second
	cleanupTimeout = time.Second
)

var (
	errEmptyPassword = domain.NewError(domain.CodeInvalidRequest, "Bitte geben Sie Ihr Passwort ein.")
	errLongPassword  = domain.NewError(domain.CodeLimitExceeded,
		fmt.Sprintf("Das Passwort darf höchstens %d Zeichen lang sein.", maxPasswordLength))
	errCardBlocked = domain.NewError(domain.CodeCardBlocked,
		"Dieser Ausweis ist gesperrt. Bitte wenden Sie sich an die Bibliothek.")
	errCardLost = domain.NewError(domain.CodeCardBlocked,
		"Dieser Ausweis ist als verloren gemeldet. Bitte wenden Sie sich an die Bibliothek.")
)

// LoginRequest holds what a member typed, and where the request came from.
type LoginRequest struct {
	CardNumber string
	Password   string
	// ClientAddress identifies the client's network for the limit by address.
	ClientAddress string
}

// LoginResult is a new session.
type LoginResult struct {
	Token       string
	ExpiresAt   time.Time
	DisplayName string
}

// LogIn checks the credentials with the ILS and opens a session. An expired card may sign in.
func (s *Service) LogIn(ctx context.Context, request LoginRequest) (LoginResult, error) {
	cardNumber, err := parseCardNumber(request.CardNumber)
	switch {
	case err != nil:
		return LoginResult{}, err
	case request.Password == "":
		return LoginResult{}, errEmptyPassword
	case utf8.RuneCountInString(request.Password) > maxPasswordLength:
		return LoginResult{}, errLongPassword
	case s.Members == nil:
		return LoginResult{}, domain.ErrNoILS
	}
	request.CardNumber = cardNumber

	// A client that disconnects must not keep its attempt from being counted.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loginTimeout)
	defer cancel()
	member, err := s.authenticateWithinLimits(ctx, request)
	switch {
	case err != nil:
		return LoginResult{}, err
	case member.CardLost:
		return LoginResult{}, errCardLost
	case member.Blocked:
		return LoginResult{}, errCardBlocked
	}
	return s.openSession(ctx, member)
}

// authenticateWithinLimits stores the attempt before it counts the others, so that parallel requests
// cannot pass a limit together. The card lock keeps one card's valid logins from counting against each other.
func (s *Service) authenticateWithinLimits(ctx context.Context, request LoginRequest) (domain.Member, error) {
	cardHash := s.hashCardNumber(request.CardNumber)
	release, err := s.lockCard(ctx, cardHash)
	if err != nil {
		return domain.Member{}, err
	}
	defer release()

	attempt := Attempt{CardHash: cardHash, AddressHash: s.computeHash("address", request.ClientAddress), AttemptedAt: s.Now()}
	attemptID, err := s.Attempts.InsertAttempt(ctx, attempt)
	if err != nil {
		return domain.Member{}, err
	}
	if err := s.checkLimits(ctx, attempt, attemptID); err != nil {
		return domain.Member{}, s.withdrawAttempt(ctx, attemptID, err)
	}
	member, err := s.Members.AuthenticateMember(ctx, request.CardNumber, request.Password)
	if errors.Is(err, domain.ErrInvalidCredentials) {
		return domain.Member{}, err
	}
	if err != nil {
		return domain.Member{}, s.withdrawAttempt(ctx, attemptID, err)
	}
	_, err = s.Attempts.DeleteCardAttempts(ctx, cardHash)
	return member, err
}

func (s *Service) lockCard(ctx context.Context, cardHash []byte) (func(), error) {
	ctx, cancel := context.WithTimeout(ctx, cardLockTimeout)
	defer cancel()
	release, err := s.Locker.AcquireLock(ctx, "login:"+hex.EncodeToString(cardHash))
	if errors.Is(err, domain.ErrLockBusy) {
		return nil, domain.NewILSOutage(fmt.Errorf("an earlier login is still waiting for the ILS: %w", err))
	}
	return release, err
}

// withdrawAttempt deletes an attempt that did not fail for a wrong password, and returns cause.
func (s *Service) withdrawAttempt(ctx context.Context, attemptID int64, cause error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancel()
	return errors.Join(cause, s.Attempts.DeleteAttempt(ctx, attemptID))
}
