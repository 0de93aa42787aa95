package marc

import (
	"time"

	"leselicht/server/internal/domain"
)

// mapAddedDate returns the earliest acquisition date (952 $d), so that a replacement copy does not make
// a title new. Without one it returns the record's own date, but not for an ILS title with nothing to lend.
func mapAddedDate(record Record, mapped domain.CatalogRecord) domain.Date {
	var earliest domain.Date
	for _, value := range record.getValues("952", 'd') {
		if date := parseDatePrefix(value); date != "" && (earliest == "" || date < earliest) {
			earliest = date
		}
	}
	hasNothingToLend := mapped.Title.LinkedToILS && !mapped.Title.IsDigital && len(mapped.Copies) == 0
	if earliest != "" || hasNothingToLend {
		return earliest
	}
	return getCreationDate(record)
}

// getCreationDate returns 008/00-05, or "". A date after the record's latest change (005) is
// a placeholder or of the last century, and would stay at the top of the new titles.
func getCreationDate(record Record) domain.Date {
	createdAt, err := time.Parse("060102", getPositions(record.getField("008").Value, 0, 6))
	if err != nil {
		return ""
	}
	changedAt, err := time.Parse("20060102", getPositions(record.getField("005").Value, 0, 8))
	if err == nil && createdAt.After(changedAt) {
		return ""
	}
	return domain.NewDate(createdAt, time.UTC)
}
