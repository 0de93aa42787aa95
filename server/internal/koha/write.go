package koha

import (
	"context"
	"errors"
	"fmt"
	"regexp"

	"leselicht/server/internal/domain"
)

// GetCirculationCapabilities implements domain.CirculationILS.
func (c *Client) GetCirculationCapabilities() domain.CirculationCapabilities {
	return domain.CirculationCapabilities{ReservationPause: true, LoanHistory: true}
}

// sendWrite is callAPI for a call that changes an account. It adds domain.ErrWritePending where that applies.
func (c *Client) sendWrite(ctx context.Context, call apiCall) (reply, error) {
	response, err := c.callAPI(ctx, call)
	if err != nil && mayStillTakeEffect(err) {
		return reply{}, domain.NewILSOutage(fmt.Errorf("%w: %w", domain.ErrWritePending, errors.Unwrap(err)))
	}
	return response, err
}

func mayStillTakeEffect(err error) bool {
	if errors.Is(err, errNotSent) {
		return false
	}
	if page, ok := errors.AsType[*errorPage](err); ok {
		return isGatewayFailure(page.status)
	}
	_, isAnswered := errors.AsType[*apiError](err)
	return !isAnswered
}

// findRefusalCode returns the first group of pattern in Koha's error message. Only the message carries
// the code in every version, and a 403 with another message is a missing permission.
func findRefusalCode(err error, pattern *regexp.Regexp) (code string, isRefusal bool) {
	errorReply, ok := errors.AsType[*apiError](err)
	if !ok {
		return "", false
	}
	match := pattern.FindStringSubmatch(errorReply.message)
	if match == nil {
		return "", false
	}
	return match[1], true
}
