package search

import (
	"cmp"
	"encoding/binary"
	"errors"
	"fmt"
	"math"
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

// attributes are the values by which every hit is counted and compared. They are small and apart
// from titleKeys, because the time for a broad query is mostly that of loading them from memory.
type attributes struct {
	// sortKeyPrefix is the start of titleKeys.sortKey, as a number of the same order.
	sortKeyPrefix uint64
	// addedDate is YYYYMMDD, or 0.
	addedDate int32
	year      int16
	// formatIndex is an index of domain.Formats.
	formatIndex    uint8
	titleWordCount uint8
}

// titleKeys are read for ties and for hits in the title.
type titleKeys struct {
	titleID string
	// titleKey and shortTitleKey are the title with and without its article, as getPhraseKey returns it.
	titleKey      string
	shortTitleKey string
	sortKey       string
}

// encodeAttributes returns the stored form, which decodes faster than JSON when the server starts.
func encodeAttributes(title domain.Title) []byte {
	shortTitleWords := splitWords(cmp.Or(title.SortTitle, title.Title))
	return []byte(strings.Join([]string{
		getPhraseKey(splitWords(title.Title)),
		getPhraseKey(shortTitleWords),
		getSortKey(shortTitleWords),
		cmp.Or(strings.ReplaceAll(string(title.AddedDate), "-", ""), "0"),
		strconv.Itoa(title.Year),
		string(title.Format),
	}, attributeSeparator))
}

func decodeAttributes(titleID, encoded string) (attributes, titleKeys, error) {
	values := strings.Split(encoded, attributeSeparator)
	if len(values) != attributeCount {
		return attributes{}, titleKeys{}, fmt.Errorf("title %q has %d attributes, expected %d", titleID, len(values), attributeCount)
	}
	keys := titleKeys{titleID: titleID, titleKey: values[0], shortTitleKey: values[1], sortKey: values[2]}
	addedDate, dateError := strconv.Atoi(values[3])
	year, yearError := strconv.Atoi(values[4])
	if err := errors.Join(dateError, yearError); err != nil {
		return attributes{}, titleKeys{}, fmt.Errorf("decode attributes of title %q: %w", titleID, err)
	}
	formatIndex := slices.Index(domain.Formats, domain.Format(values[5]))
	if formatIndex < 0 {
		formatIndex = slices.Index(domain.Formats, domain.FormatOther)
	}
	var sortKeyPrefix [8]byte
	copy(sortKeyPrefix[:], keys.sortKey)
	return attributes{
		sortKeyPrefix:  binary.BigEndian.Uint64(sortKeyPrefix[:]),
		addedDate:      int32(addedDate),
		year:           int16(year),
		formatIndex:    uint8(formatIndex),
		titleWordCount: uint8(min(strings.Count(keys.titleKey, " ")+1, math.MaxUint8)),
	}, keys, nil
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
