package httpapi

import (
	"cmp"

	"leselicht/server/internal/catalog"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
)

// mapTitles maps the rows of a list, with their availability at one branch, or at all if branchID is empty.
func (s *Server) mapTitles(records []domain.CatalogRecord, branchID string) []api.CatalogTitle {
	return mapSlice(records, func(record domain.CatalogRecord) api.CatalogTitle {
		return s.mapTitleSummary(s.Catalog.SummarizeTitle(record, branchID))
	})
}

func (s *Server) mapTitleSummary(summary catalog.TitleSummary) api.CatalogTitle {
	title := summary.Title
	mapped := api.CatalogTitle{
		ID:           title.ID,
		Title:        title.Title,
		Subtitle:     toNullable(title.Subtitle),
		Authors:      toList(title.Authors),
		Format:       api.MediaFormat(title.Format),
		Year:         toNullable(title.Year),
		ISBN:         toNullable(cmp.Or(title.ISBNs...)),
		CoverURL:     s.getCoverURL(title),
		IsDigital:    title.IsDigital,
		PortalURL:    toNullable(title.PortalURL),
		Reservable:   summary.Reservability.Reservable,
		Availability: mapAvailability(summary.Availability),
	}
	if summary.ReservationFee != nil {
		mapped.ReservationFee = new(summary.ReservationFee.String())
	}
	return mapped
}

func mapAvailability(availability domain.Availability) api.Availability {
	return api.Availability{
		Status:         api.AvailabilityStatus(availability.Status),
		AvailableCount: availability.AvailableCount,
		CopyCount:      availability.CopyCount,
		NextDueDate:    toNullable(string(availability.NextDueDate)),
	}
}

func mapTitleDetails(title domain.Title) *api.TitleDetails {
	return &api.TitleDetails{
		People: mapSlice(title.People, func(person domain.Person) api.Person {
			return api.Person{Name: person.Name, Role: toNullable(person.Role)}
		}),
		Isbns:     toList(title.ISBNs),
		Publisher: toNullable(title.Publisher),
		Edition:   toNullable(title.Edition),
		Extent:    toNullable(title.Extent),
		Language:  toNullable(title.Language),
		Series: mapSlice(title.Series, func(series domain.Series) api.Series {
			return api.Series{Name: series.Name, Volume: toNullable(series.Volume)}
		}),
		Subjects: toList(title.Subjects),
		Summary:  toNullable(title.Summary),
		Audience: toNullable(title.Audience),
	}
}

func mapCopy(titleID string, titleCopy catalog.CopyDetail) api.Copy {
	return api.Copy{
		TitleID:    titleID,
		CopyID:     titleCopy.ID,
		Branch:     titleCopy.BranchID,
		BranchName: titleCopy.BranchName,
		ShelfMark:  titleCopy.ShelfMark,
		Volume:     toNullable(titleCopy.Volume),
		Status:     api.CopyStatus(titleCopy.Status),
		DueDate:    toNullable(string(titleCopy.DueDate)),
		Reservable: titleCopy.IsReservable,
	}
}

func mapTitleAvailability(title catalog.TitleAvailability) api.TitleAvailability {
	return api.TitleAvailability{
		TitleID:      title.TitleID,
		Availability: mapAvailability(title.Availability),
		ShelfLocations: mapSlice(title.ShelfLocations, func(location catalog.ShelfLocation) api.ShelfLocation {
			return api.ShelfLocation{Branch: location.BranchID, ShelfMark: location.ShelfMark}
		}),
	}
}
