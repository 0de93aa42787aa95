package auth

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"leselicht/server/internal/domain"
)

// Erasure reports what DeleteCardData removed.
type Erasure struct {
	MemberIDs    []string
	SessionCount int64
	AttemptCount int64
	// LookupErr is set if the ILS could not say whose card it is. Only a session then identified the member.
	LookupErr error
}

// DeleteCardData revokes every session of the card's holder and deletes the card's login attempts.
// Sessions identify the holder even if the ILS has deleted the member or replaced the card,
// so deleteMemberData runs before they are deleted.
func (s *Service) DeleteCardData(ctx context.Context, cardNumberInput string, deleteMemberData func(ctx context.Context, memberID string) error) (Erasure, error) {
	cardNumber, err := parseCardNumber(cardNumberInput)
	if err != nil {
		return Erasure{}, errors.New("the card number must have 4 to 20 letters or digits")
	}
	var erasure Erasure
	cardHash := s.hashCardNumber(cardNumber)
	if erasure.MemberIDs, err = s.Sessions.ListMemberIDs(ctx, cardHash); err != nil {
		return Erasure{}, err
	}
	if s.Members != nil {
		member, err := s.Members.FindMember(ctx, cardNumber)
		if err == nil && !slices.Contains(erasure.MemberIDs, member.ID) {
			erasure.MemberIDs = append(erasure.MemberIDs, member.ID)
		} else if err != nil && domain.GetErrorCode(err) != domain.CodeNotFound {
			erasure.LookupErr = fmt.Errorf("look up the card in the ILS: %w", err)
		}
	}
	for _, memberID := range erasure.MemberIDs {
		if err := deleteMemberData(ctx, memberID); err != nil {
			return Erasure{}, err
		}
		sessionCount, err := s.Sessions.DeleteMemberSessions(ctx, memberID)
		if err != nil {
			return Erasure{}, err
		}
		erasure.SessionCount += sessionCount
	}
	erasure.AttemptCount, err = s.Attempts.DeleteCardAttempts(ctx, cardHash)
	return erasure, err
}
