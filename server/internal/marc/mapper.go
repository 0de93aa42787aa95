package marc

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"

	"leselicht/server/internal/domain"
)

// MaxTitleIDLength is the longest title id in bytes.
const MaxTitleIDLength = 128

// nonBibliographicTypes are the leader/06 codes of authority, holdings and other MARC 21 formats.
const nonBibliographicTypes = "quvwxyz"

// Mapper maps MARC 21 records to catalog records. The zero Mapper uses only what a record says.
type Mapper struct {
	// ItemTypeFormats overrides the format of titles by their item type.
	ItemTypeFormats map[string]domain.Format
	// PortalURLTemplate is the link for an Onleihe record that has none. "{id}" stands for field 001.
	PortalURLTemplate string
}

// MapRecord maps a record, suppressed or not. It fails if the record has no usable id or no title.
func (m Mapper) MapRecord(record Record) (domain.CatalogRecord, error) {
	titleID, linkedToILS := record.GetTitleID()
	return m.mapRecordWithID(record, titleID, linkedToILS)
}

// MapILSRecord is MapRecord for a record whose id the ILS has named. It ignores field 999, which a
// library can hide, and which a migrated record can still have from another system.
func (m Mapper) MapILSRecord(record Record, titleID string) (domain.CatalogRecord, error) {
	return m.mapRecordWithID(record, titleID, true)
}

func (m Mapper) mapRecordWithID(record Record, titleID string, linkedToILS bool) (domain.CatalogRecord, error) {
	if err := validateRecord(record, titleID); err != nil {
		return domain.CatalogRecord{}, err
	}
	statement := mapTitleStatement(record)
	if statement.title == "" {
		return domain.CatalogRecord{}, fmt.Errorf("title %q has no title proper (245 $a)", titleID)
	}
	people, authors := mapContributors(record)
	subjects, keywords := mapSubjects(record)
	series := mapSeries(record)
	format, isDigital := m.selectFormat(record)
	title := domain.Title{
		ID:          titleID,
		LinkedToILS: linkedToILS,
		Title:       statement.title,
		SortTitle:   statement.sortTitle,
		Subtitle:    joinNonEmpty(partSeparator, statement.subtitle, getVolumeLabel(record, statement, series)),
		OtherTitles: mapOtherTitles(record, statement.title),
		Authors:     authors,
		People:      people,
		Format:      format,
		Year:        mapYear(record),
		ISBNs:       mapISBNs(record),
		Publisher:   mapPublisher(record),
		Edition:     cleanPhrase(cutResponsibility(record.getValue("250", 'a'))),
		Extent:      mapExtent(record),
		Language:    mapLanguage(record),
		Series:      series,
		Subjects:    subjects,
		Keywords:    keywords,
		Summary:     mapSummary(record),
		Audience:    mapAudience(record),
		IsDigital:   isDigital,
		CoverLink:   mapCoverLink(record),
	}
	if isDigital {
		title.PortalURL = mapPortalURL(record, m.PortalURLTemplate)
	}
	mapped := domain.CatalogRecord{Title: title, Copies: mapCopies(record, titleID)}
	mapped.Title.AddedDate = mapAddedDate(record, mapped)
	return mapped, nil
}

func validateRecord(record Record, titleID string) error {
	recordType := getPosition(record.Leader, 6)
	switch {
	case titleID == "":
		return errors.New("record has no id (999 $c or 001)")
	case len(titleID) > MaxTitleIDLength:
		return fmt.Errorf("id has %d bytes; the limit is %d", len(titleID), MaxTitleIDLength)
	case strings.IndexByte(nonBibliographicTypes, recordType) >= 0:
		return fmt.Errorf("record %q is not bibliographic (leader/06 is %q)", titleID, recordType)
	default:
		return nil
	}
}

func (m Mapper) selectFormat(record Record) (format domain.Format, isDigital bool) {
	evidence := collectFormatEvidence(record)
	format = cmp.Or(
		m.ItemTypeFormats[record.getValue("942", 'c')],
		m.ItemTypeFormats[record.getValue("952", 'y')],
		evidence.detectFormat())
	return format, format == domain.FormatEbook || format != domain.FormatBook && evidence.isOnline()
}

// GetTitleID returns the ILS's id from 999 $c, else the control number from 001, else "".
func (r Record) GetTitleID() (titleID string, linkedToILS bool) {
	for field := range r.getFields("999") {
		// Other systems describe a copy in 999, with its barcode in $i and its number, usually 1, in $c.
		if ilsID := field.getValue('c'); ilsID != "" && field.getValue('i') == "" {
			return ilsID, true
		}
	}
	return strings.TrimSpace(r.getField("001").Value), false
}

// IsSuppressed reports whether the library hides the record (942 $n) or has deleted it (leader/05).
func (r Record) IsSuppressed() bool {
	return getPosition(r.Leader, 5) == 'd' || isFlagSet(r.getValue("942", 'n'))
}

// isFlagSet interprets a coded status, which an export can also spell out.
func isFlagSet(value string) bool {
	return !slices.Contains([]string{"", "0", "no", "nein", "false"}, strings.ToLower(value))
}
