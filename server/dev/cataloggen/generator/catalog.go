// Package generator creates synthetic catalogs that resemble a German public library's.
package generator

import (
	"bufio"
	"errors"
	"fmt"
	"math/rand/v2"
	"os"
	"slices"
	"strconv"
	"strings"
	"time"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/marc"
	"leselicht/server/internal/marc/marctest"
)

const lastYear = 2026

// BranchIDs are the branches that hold copies, the largest first.
var BranchIDs = []string{"ZB", "NORD", "SUED", "OST", "WEST", "BUS"}

// medium is how MARC codes a format, and the format's share of the catalog.
type medium struct {
	format      domain.Format
	percentage  int
	leaderType  string
	physical007 string
	extent      string
}

var media = []medium{
	{domain.FormatBook, 68, "am", "tu", "320 Seiten"},
	{domain.FormatEbook, 10, "am", "cr", "1 Online-Ressource"},
	{domain.FormatAudiobook, 8, "im", "sd f", "6 CDs"},
	{domain.FormatDVD, 7, "gm", "vd cv", "1 DVD-Video"},
	{domain.FormatMusicCD, 4, "jm", "sd f", "1 CD"},
	{domain.FormatGame, 2, "rm", "zu", "1 Spiel"},
	{domain.FormatMagazine, 1, "as", "tu", "Hefte"},
}

// WriteCatalog writes titleCount titles to path. A smaller catalog is the start of a larger one with the same seed.
func WriteCatalog(path string, titleCount int, seed uint64) (err error) {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	output := bufio.NewWriter(file)
	random := rand.New(rand.NewPCG(seed, 0))
	source := recordSource{random: random, vocabulary: newVocabulary(random)}
	for number := 1; number <= titleCount; number++ {
		if _, err := output.Write(marctest.EncodeISO2709(source.createRecord(number))); err != nil {
			return err
		}
	}
	return output.Flush()
}

type recordSource struct {
	random     *rand.Rand
	vocabulary *vocabulary
}

func (s recordSource) createRecord(number int) marc.Record {
	titleID := strconv.Itoa(number)
	kind := s.chooseMedium()
	year := lastYear - min(int(s.random.ExpFloat64()*9), 70)
	fields := []marc.Field{
		{Tag: "001", Value: titleID},
		{Tag: "007", Value: kind.physical007},
		{Tag: "008", Value: fmt.Sprintf("260101s%d    gw | p||||| |||| 00||||ger  ", year)},
		newDataField("020", "a", createISBN(number)),
		newDataField("100", "a", s.vocabulary.people.sample(), "4", "aut"),
		newDataField("245", "a", s.vocabulary.createPhrase(1+s.random.IntN(3)), "b", s.createSubtitle()),
		newDataField("264", "b", s.vocabulary.publishers.sample(), "c", strconv.Itoa(year)),
		newDataField("300", "a", kind.extent),
	}
	fields = append(fields, s.createDescription()...)
	fields = append(fields, newDataField("942", "c", string(kind.format)))
	isAvailable := true
	if kind.format != domain.FormatEbook {
		copies := s.createCopies(number, kind.format, year)
		fields = append(fields, copies...)
		isAvailable = slices.ContainsFunc(copies, isOnShelf)
	}
	// Zebra cannot derive availability from field 952, so Koha supplies it in 999 $x.
	fields = append(fields, newDataField("999", "c", titleID, "x", strconv.FormatBool(isAvailable)))
	return marc.Record{Leader: "00000n" + kind.leaderType + " a2200000 c 4500", Fields: fields}
}

func (s recordSource) chooseMedium() medium {
	remainder := s.random.IntN(100)
	for _, candidate := range media {
		if remainder -= candidate.percentage; remainder < 0 {
			return candidate
		}
	}
	return media[0]
}

func (s recordSource) createSubtitle() string {
	switch {
	case s.isChosen(20):
		return "Roman"
	case s.isChosen(55):
		return s.vocabulary.createPhrase(2 + s.random.IntN(4))
	default:
		return ""
	}
}

// createDescription returns the series, summary, subjects, keywords, genre and further contributors.
func (s recordSource) createDescription() []marc.Field {
	var fields []marc.Field
	if s.isChosen(33) {
		fields = append(fields, newDataField("490", "a", s.vocabulary.series.sample(), "v", strconv.Itoa(1+s.random.IntN(30))))
	}
	if s.isChosen(50) {
		fields = append(fields, newDataField("520", "a", s.vocabulary.createPhrase(12+s.random.IntN(25))+"."))
	}
	for range s.random.IntN(4) {
		fields = append(fields, newDataField("650", "a", s.vocabulary.words.sample()))
	}
	if s.isChosen(55) {
		for range s.random.IntN(16) {
			fields = append(fields, newDataField("653", "a", s.vocabulary.words.sample()))
		}
	}
	if s.isChosen(65) {
		fields = append(fields, newDataField("655", "a", s.vocabulary.genres.sample()))
	}
	for range s.random.IntN(3) {
		fields = append(fields, newDataField("700", "a", s.vocabulary.people.sample(), "4", "trl"))
	}
	return fields
}

// createCopies uses Koha's subfields: $b is the holding branch, $d the acquisition date and $q the due date.
func (s recordSource) createCopies(number int, format domain.Format, year int) []marc.Field {
	copies := make([]marc.Field, 1+min(int(s.random.ExpFloat64()*1.3), 11))
	for index := range copies {
		branchID := BranchIDs[min(int(s.random.ExpFloat64()*1.6), len(BranchIDs)-1)]
		dueDate := ""
		if s.isChosen(28) {
			dueDate = s.createDate(lastYear + 1)
		}
		copies[index] = newDataField("952", "a", branchID, "b", branchID, "d", s.createDate(year),
			"o", fmt.Sprintf("Sach %d", number%900), "p", fmt.Sprintf("%08d%02d", number, index), "q", dueDate, "y", string(format))
	}
	return copies
}

func isOnShelf(titleCopy marc.Field) bool {
	return !slices.ContainsFunc(titleCopy.Subfields, func(subfield marc.Subfield) bool { return subfield.Code == 'q' })
}

func (s recordSource) createDate(year int) string {
	return time.Date(year, time.January, 1+s.random.IntN(365), 0, 0, 0, 0, time.UTC).Format(time.DateOnly)
}

func (s recordSource) isChosen(percentage int) bool {
	return s.random.IntN(100) < percentage
}

// createISBN returns a distinct ISBN-13 for each number below 100,000,000.
func createISBN(number int) string {
	body := fmt.Sprintf("9783%08d", number*7_654_321%100_000_000)
	for checkDigit := 0; ; checkDigit++ {
		if isbn, isValid := domain.ParseISBN(body + strconv.Itoa(checkDigit)); isValid {
			return isbn
		}
	}
}

// newDataField takes subfield codes and values in turn, and omits empty values.
func newDataField(tag string, codesAndValues ...string) marc.Field {
	field := marc.Field{Tag: tag, Indicator1: ' ', Indicator2: ' '}
	for index := 0; index < len(codesAndValues); index += 2 {
		if value := strings.TrimSpace(codesAndValues[index+1]); value != "" {
			field.Subfields = append(field.Subfields, marc.Subfield{Code: codesAndValues[index][0], Value: value})
		}
	}
	return field
}
