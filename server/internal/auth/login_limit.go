package auth

import (
	"context"
	"fmt"
	"math"
	"time"

	"leselicht/server/internal/domain"
)

const (
	shortWindow = 15 * time.Minute
	longWindow  = 24 * time.Hour
)

func (s *Service) checkLimits(ctx context.Context, attempt Attempt, attemptID int64) error {
	cardTimes, err := s.Attempts.ListCardAttemptTimes(ctx, attempt.CardHash, attemptID)
	if err != nil {
		return err
	}
	addressTimes, err := s.Attempts.ListAddressAttemptTimes(ctx, attempt.AddressHash, attemptID)
	if err != nil {
		return err
	}
	now := attempt.AttemptedAt
	delay := max(
		computeDelay(cardTimes, s.Limits.CardPer15Minutes, shortWindow, now),
		computeDelay(cardTimes, s.Limits.CardPerDay, longWindow, now),
		computeDelay(addressTimes, s.Limits.AddressPer15Minutes, shortWindow, now),
		computeDelay(addressTimes, s.Limits.AddressPerDay, longWindow, now),
	)
	if delay <= 0 {
		return nil
	}
	return &domain.Error{
		Code:       domain.CodeTooManyAttempts,
		Message:    fmt.Sprintf("Zu viele Fehlversuche. Bitte versuchen Sie es in %s erneut.", describeDelay(delay)),
		RetryAfter: delay,
	}
}

// computeDelay returns the time until fewer than limit of failureTimes (newest first) lie within window.
func computeDelay(failureTimes []time.Time, limit int, window time.Duration, now time.Time) time.Duration {
	if len(failureTimes) < limit {
		return 0
	}
	return failureTimes[limit-1].Add(window).Sub(now)
}

func describeDelay(delay time.Duration) string {
	switch {
	case delay <= time.Minute:
		return "einer Minute"
	case delay <= time.Hour:
		return fmt.Sprintf("%.0f Minuten", math.Ceil(delay.Minutes()))
	default:
		return fmt.Sprintf("%.0f Stunden", math.Ceil(delay.Hours()))
	}
}
