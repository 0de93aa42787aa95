package koha

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"strings"
	"time"

	"leselicht/server/internal/domain"
)

type patronHold struct {
	ID               int64         `json:"hold_id"`
	PatronID         int64         `json:"patron_id"`
	BiblioID         int64         `json:"biblio_id"`
	ItemID           int64         `json:"item_id"`
	PickupLibraryID  string        `json:"pickup_library_id"`
	HoldDate         string        `json:"hold_date"`
	Status           string        `json:"status"`
	Priority         int           `json:"priority"`
	ExpirationDate   domain.Date   `json:"expiration_date"`
	CancellationDate domain.Date   `json:"cancellation_date"`
	Suspended        bool          `json:"suspended"`
	SuspendedUntil   time.Time     `json:"suspended_until"`
	Biblio           biblioSummary `json:"biblio"`
}

// ListReservations implements domain.AccountReader.
func (c *Client) ListReservations(ctx context.Context, memberID string) ([]domain.Reservation, error) {
	call := apiCall{path: buildPatronPath(memberID, "/holds"), embed: "biblio"}
	holds, err := fetchList[patronHold](ctx, c, call)
	if err != nil {
		return nil, translatePatronError(err)
	}
	volumes, err := c.fetchVolumes(ctx, holds)
	if err != nil {
		return nil, err
	}

	reservations := make([]domain.Reservation, len(holds))
	for index, row := range holds {
		if formatID(row.PatronID) != memberID {
			return nil, call.newOutage(errForeignRow)
		}
		if reservations[index], err = c.mapReservation(row, volumes[row.ItemID]); err != nil {
			return nil, call.newOutage(err)
		}
	}
	return reservations, nil
}

// fetchVolumes returns the issue or volume by item id. It makes no call if no hold names an item.
func (c *Client) fetchVolumes(ctx context.Context, holds []patronHold) (map[int64]string, error) {
	var itemIDs []int64
	for _, row := range holds {
		if row.ItemID != 0 {
			itemIDs = append(itemIDs, row.ItemID)
		}
	}
	volumes := map[int64]string{}
	for batch := range slices.Chunk(itemIDs, maxIDsPerFilter) {
		items, err := fetchList[struct {
			ID     int64  `json:"item_id"`
			Volume string `json:"serial_issue_number"`
		}](ctx, c, apiCall{path: "/items", query: newFilter("item_id", batch)})
		if err != nil {
			return nil, err
		}
		for _, row := range items {
			volumes[row.ID] = strings.TrimSpace(row.Volume)
		}
	}
	return volumes, nil
}

func (c *Client) mapReservation(row patronHold, volume string) (domain.Reservation, error) {
	createdAt, err := time.ParseInLocation(time.DateOnly, row.HoldDate, c.config.Location)
	if err != nil {
		return domain.Reservation{}, errors.New("a hold has no valid hold_date")
	}
	reservation := domain.Reservation{
		ID:             formatID(row.ID),
		TitleID:        formatID(row.BiblioID),
		Title:          row.Biblio.getTitle(),
		Author:         row.Biblio.Author,
		CopyKey:        formatOptionalID(row.ItemID),
		Volume:         volume,
		PickupBranchID: row.PickupLibraryID,
		CreatedAt:      createdAt,
		Paused:         row.Suspended,
	}
	if row.Suspended && !row.SuspendedUntil.IsZero() {
		reservation.PausedUntil = domain.NewDate(row.SuspendedUntil, c.config.Location)
	}
	switch row.Status {
	case "":
		reservation.Stage = domain.StageQueued
		reservation.QueuePosition = row.Priority
	case "W":
		// Koha's "waiting" means waiting on the hold shelf.
		reservation.Stage = domain.StageReadyForPickup
		reservation.PickupDeadline = row.ExpirationDate
	default:
		reservation.Stage = domain.StageInTransit
	}
	return reservation, nil
}

// IsReservationCancelled implements domain.AccountReader.
func (c *Client) IsReservationCancelled(ctx context.Context, memberID, reservationID string) (bool, error) {
	holdID, ok := parseID(reservationID)
	if !ok {
		return false, nil
	}
	call := apiCall{path: buildPatronPath(memberID, "/holds"), query: newFilter("hold_id", holdID)}
	call.query.Set("old", "true")
	holds, err := fetchList[patronHold](ctx, c, call)
	if hasStatus(err, http.StatusBadRequest) {
		// This Koha version does not list closed holds.
		return false, nil
	}
	isCancelled := slices.ContainsFunc(holds, func(row patronHold) bool {
		return row.ID == holdID && row.CancellationDate != ""
	})
	return isCancelled, translatePatronError(err)
}
