package search

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"leselicht/server/internal/domain"
)

const (
	attributeSeparator = "\x1f"
	attributeCount     = 6
	// sortedNumberWidth pads numbers in a sort key, so that volume 2 precedes volume 10.
	sortedNumberWidth = 6
)

// attributes are the values by which a title is counted, scored and sorted. They are held in memory
// for every title.
type attributes struct {
	titleID string
	// titleKey and shortTitleKey are the title with and without its article, as getPhraseKey returns it.
	titleKey      string
	shortTitleKey string
	sortKey       string
	addedDate     domain.Date
	year          int32
	// formatIndex is an index of domain.Formats.
	formatIndex    uint8
	titleWordCount uint16
}

// encodeAttributes returns the stored form, which decodes faster than JSON when the server starts.
func encodeAttributes(title domain.Title) []byte {
	shortTitleWords := splitWords(cmp.Or(title.SortTitle, title.Title))
	return []byte(strings.Join([]string{
		getPhraseKey(splitWords(title.Title)),
		getPhraseKey(shortTitleWords),
		getSortKey(shortTitleWords),
		string(title.AddedDate),
		strconv.Itoa(title.Year),
		string(title.Format),
	}, attributeSeparator))
}

func decodeAttributes(titleID, encoded string) (attributes, error) {
	values := strings.Split(encoded, attributeSeparator)
	if len(values) != attributeCount {
		return attributes{}, fmt.Errorf("title %q has %d attributes, expected %d", titleID, len(values), attributeCount)
	}
	year, err := strconv.ParseInt(values[4], 10, 32)
	if err != nil {
		return attributes{}, fmt.Errorf("parse year of title %q: %w", titleID, err)
	}
	formatIndex := slices.Index(domain.Formats, domain.Format(values[5]))
	if formatIndex < 0 {
		formatIndex = slices.Index(domain.Formats, domain.FormatOther)
	}
	return attributes{
		titleID:        titleID,
		titleKey:       values[0],
		shortTitleKey:  values[1],
		sortKey:        values[2],
		addedDate:      domain.Date(values[3]),
		year:           int32(year),
		formatIndex:    uint8(formatIndex),
		titleWordCount: uint16(strings.Count(values[0], " ") + 1),
	}, nil
}

// getPhraseKey returns the form in which a query is compared with a whole title. It omits "und",
// which is also written "&".
func getPhraseKey(words []word) string {
	parts := make([]string, 0, len(words))
	for _, value := range words {
		if value.folded != "und" {
			parts = append(parts, value.folded)
		}
	}
	return strings.Join(parts, " ")
}

// getSortKey orders titles as DIN 5007-1 does (ä as a), and numbers by value.
func getSortKey(words []word) string {
	parts := make([]string, len(words))
	for index, value := range words {
		parts[index] = removeDiacritics(value.written)
		if isNumber(parts[index]) {
			parts[index] = strings.Repeat("0", max(0, sortedNumberWidth-len(parts[index]))) + parts[index]
		}
	}
	return strings.Join(parts, " ")
}
