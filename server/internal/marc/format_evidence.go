package marc

import (
	"regexp"
	"slices"
	"strings"

	"leselicht/server/internal/domain"
)

// ekzAgency is field 003 of the records from ekz, the supplier of most public libraries.
const ekzAgency = "DE-Rt5"

// formatEvidence is what a record says about its medium. No single field is reliable enough alone.
type formatEvidence struct {
	recordType         byte   // leader/06
	bibliographicLevel byte   // leader/07
	fixedData          string // 008
	physicalCodes      []string
	contentTypes       []string // 336 $b
	carrierTypes       []string // 338 $b
	// medium is the extent and the medium designator; it leaves out supplements (300 $e).
	medium string
	// genres are the form terms, without the book trade's subject categories.
	genres []string
	// statement is the subtitle, the statement of responsibility, the edition and the performer note.
	statement string
	title     string
	// platform is the edition and the system details (753), where a console game names its console.
	platform string
	// onleiheFormat is empty unless the record has one of Onleihe's media types.
	onleiheFormat   domain.Format
	hasPages        bool
	isEKZRecord     bool
	hasNarrator     bool
	isOnleiheRecord bool
}

func collectFormatEvidence(record Record) formatEvidence {
	evidence := formatEvidence{
		recordType:         getPosition(record.Leader, 6),
		bibliographicLevel: getPosition(record.Leader, 7),
		fixedData:          record.getField("008").Value,
		contentTypes:       record.getValues("336", 'b'),
		carrierTypes:       record.getValues("338", 'b'),
		medium:             joinLowerCase(append(record.getValues("300", 'a'), record.getValue("245", 'h'))...),
		hasNarrator:        slices.Contains(record.getValues("700", '4'), "nrt"),
		isOnleiheRecord:    isOnleiheRecord(record),
		isEKZRecord:        strings.TrimSpace(record.getField("003").Value) == ekzAgency,
	}
	evidence.hasPages = pagesPattern.MatchString(evidence.medium)
	if evidence.isOnleiheRecord {
		evidence.onleiheFormat = formatsByOnleiheType[strings.ToLower(record.getValue("337", 'a'))]
	}
	for field := range record.getFields("007") {
		evidence.physicalCodes = append(evidence.physicalCodes, field.Value)
	}
	for field := range record.getFields("655") {
		if field.getValue('2') != "gatbeg" {
			evidence.genres = append(evidence.genres, strings.ToLower(cleanValue(field.getValue('a'))))
		}
	}
	// Koha's editor gives every new record the leader of a book.
	if evidence.recordType != 'a' || !evidence.hasPages {
		evidence.title = joinLowerCase(record.getValue("245", 'a'))
		evidence.platform = joinLowerCase(record.getValue("250", 'a'), record.getValue("753", 'a'))
		evidence.statement = joinLowerCase(record.getValue("245", 'b'), record.getValue("245", 'c'),
			record.getValue("250", 'a'), record.getValue("511", 'a'), record.getValue("538", 'a'))
	}
	return evidence
}

func joinLowerCase(values ...string) string {
	return strings.ToLower(cleanText(strings.Join(values, " ")))
}

func (e formatEvidence) hasPhysicalCode(prefix string) bool {
	return slices.ContainsFunc(e.physicalCodes, func(code string) bool { return strings.HasPrefix(code, prefix) })
}

func (e formatEvidence) hasContent(code string) bool { return slices.Contains(e.contentTypes, code) }

func (e formatEvidence) hasCarrier(code string) bool { return slices.Contains(e.carrierTypes, code) }

func (e formatEvidence) hasGenre(pattern *regexp.Regexp) bool {
	return slices.ContainsFunc(e.genres, pattern.MatchString)
}
