package circulation

import (
	"cmp"
	"context"
	"maps"

	"leselicht/server/internal/domain"
)

// linkedRecords holds the mirror's records by the ILS's title id.
type linkedRecords map[string]domain.CatalogRecord

// getLinkedRecords omits an imported record whose own id merely equals one of the ILS.
func (s *Service) getLinkedRecords(ctx context.Context, titleIDs []string) (linkedRecords, error) {
	records, err := s.Catalog.GetRecords(ctx, titleIDs)
	maps.DeleteFunc(records, func(_ string, record domain.CatalogRecord) bool { return !record.Title.LinkedToILS })
	return records, err
}

// describeTitle returns the mirror's title, or one made of the ILS's text if the mirror lacks it.
// Only the former has LinkedToILS set.
func (r linkedRecords) describeTitle(titleID, ilsTitle, ilsAuthor, volume string) domain.Title {
	record, found := r[titleID]
	title := record.Title
	if !found {
		title = domain.Title{ID: titleID, Title: cmp.Or(ilsTitle, "Titel nicht mehr im Katalog"), Format: domain.FormatOther}
		if ilsAuthor != "" {
			title.Authors = []string{ilsAuthor}
		}
	}
	if volume != "" {
		title.Title += " (" + volume + ")"
	}
	return title
}

func (s *Service) getRecord(ctx context.Context, titleID string) (domain.CatalogRecord, error) {
	records, err := s.Catalog.GetRecords(ctx, []string{titleID})
	if err != nil {
		return domain.CatalogRecord{}, err
	}
	record, found := records[titleID]
	if !found {
		return domain.CatalogRecord{}, domain.ErrTitleNotFound
	}
	if !record.Title.LinkedToILS {
		return domain.CatalogRecord{}, domain.NewRefusal(domain.ReasonNotReservable)
	}
	return record, nil
}

func listTitleIDs[T any](rows []T, getTitleID func(T) string) []string {
	titleIDs := make([]string, len(rows))
	for index, row := range rows {
		titleIDs[index] = getTitleID(row)
	}
	return titleIDs
}
