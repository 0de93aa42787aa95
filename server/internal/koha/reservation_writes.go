package koha

import (
	"context"
	"encoding/json"
	"net/http"
	"net/url"
	"regexp"

	"leselicht/server/internal/domain"
)

var holdRefusalPattern = regexp.MustCompile(`^Hold cannot be placed\. Reason: (.*)`)

// PlaceReservation implements domain.AccountWriter.
func (c *Client) PlaceReservation(ctx context.Context, order domain.ReservationOrder) error {
	_, err := c.sendWrite(ctx, apiCall{method: http.MethodPost, path: "/holds", body: struct {
		PatronID        json.Number `json:"patron_id"`
		BiblioID        json.Number `json:"biblio_id"`
		ItemID          json.Number `json:"item_id,omitempty"`
		PickupLibraryID string      `json:"pickup_library_id"`
	}{json.Number(order.MemberID), json.Number(order.TitleID), json.Number(order.CopyKey), order.PickupBranchID}})

	if code, isRefusal := findRefusalCode(err, holdRefusalPattern); isRefusal {
		return domain.NewRefusal(getHoldRefusalReason(code))
	}
	if refusal, ok := getAPIError(err, http.StatusBadRequest); ok && refusal.message == "The supplied pickup location is not valid" {
		return domain.NewRefusal(domain.ReasonPickupBranchInvalid)
	}
	return err
}

// CancelReservation implements domain.AccountWriter.
func (c *Client) CancelReservation(ctx context.Context, _, reservationID string) error {
	return c.changeHold(ctx, apiCall{method: http.MethodDelete, path: buildHoldPath(reservationID, "")})
}

// PauseReservation implements domain.AccountWriter.
func (c *Client) PauseReservation(ctx context.Context, _, reservationID string, until domain.Date) error {
	err := c.changeHold(ctx, apiCall{
		method: http.MethodPost,
		path:   buildHoldPath(reservationID, "/suspension"),
		body:   map[string]domain.Date{"end_date": until},
	})
	if hasStatus(err, http.StatusBadRequest) {
		return domain.NewRefusal("Diese Vorbestellung kann nicht mehr pausiert werden.")
	}
	return err
}

// ResumeReservation implements domain.AccountWriter.
func (c *Client) ResumeReservation(ctx context.Context, _, reservationID string) error {
	return c.changeHold(ctx, apiCall{method: http.MethodDelete, path: buildHoldPath(reservationID, "/suspension")})
}

func (c *Client) changeHold(ctx context.Context, call apiCall) error {
	_, err := c.sendWrite(ctx, call)
	if hasStatus(err, http.StatusNotFound) {
		return domain.ErrReservationNotFound
	}
	return err
}

func buildHoldPath(reservationID, suffix string) string {
	return "/holds/" + url.PathEscape(reservationID) + suffix
}
