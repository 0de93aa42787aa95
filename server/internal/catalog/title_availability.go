package catalog

import (
	"context"
	"slices"

	"leselicht/server/internal/domain"
)

// TitleAvailability says whether and where a title is on the shelf.
type TitleAvailability struct {
	TitleID        string
	Availability   domain.Availability
	ShelfLocations []ShelfLocation
}

// ShelfLocation is where at least one available copy stands.
type ShelfLocation struct {
	BranchID  string
	ShelfMark string
}

// ListAvailability answers from the mirror, once for each distinct id and in the order of titleIDs.
func (s *Service) ListAvailability(ctx context.Context, titleIDs []string) (titles []TitleAvailability, missingIDs []string, err error) {
	records, err := s.Records.GetRecords(ctx, titleIDs)
	if err != nil {
		return nil, nil, err
	}
	isListed := make(map[string]bool, len(titleIDs))
	for _, titleID := range titleIDs {
		if isListed[titleID] {
			continue
		}
		isListed[titleID] = true
		record, isFound := records[titleID]
		if !isFound {
			missingIDs = append(missingIDs, titleID)
			continue
		}
		titles = append(titles, TitleAvailability{
			TitleID:        titleID,
			Availability:   SummarizeAvailability(record, ""),
			ShelfLocations: listShelfLocations(record),
		})
	}
	return titles, missingIDs, nil
}

func listShelfLocations(record domain.CatalogRecord) []ShelfLocation {
	if record.Title.IsDigital {
		return nil
	}
	var locations []ShelfLocation
	for _, titleCopy := range record.Copies {
		location := ShelfLocation{BranchID: titleCopy.BranchID, ShelfMark: titleCopy.ShelfMark}
		if titleCopy.Status == domain.CopyAvailable && !slices.Contains(locations, location) {
			locations = append(locations, location)
		}
	}
	return locations
}
