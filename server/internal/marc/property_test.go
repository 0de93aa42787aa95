package marc_test

import (
	"flag"
	"os"
	"slices"
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"
	"pgregory.net/rapid"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/marc"
	"leselicht/server/internal/marc/marctest"
)

// TestMain fixes the default seed; -rapid.seed overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "2709"); err != nil {
		panic(err)
	}
	os.Exit(m.Run())
}

var (
	textGenerator = rapid.Map(rapid.SliceOfN(rapid.SampledFrom([]string{
		"Ebbe", "Mu\u0308hle", "Straße", "東京", "3", "Bd.", " ", ", ", ".", " : ", " / ", " ; ", " = ", "[", "]", "[...]",
		"&", "<", "\"", "\u0098Der\u009c ", "<<Die>> ", "\n", "\u00ad", "(Produktform)",
	}), 0, 8), func(parts []string) string { return strings.Join(parts, "") })

	subfieldGenerator = rapid.Custom(func(t *rapid.T) marc.Subfield {
		return marc.Subfield{Code: rapid.SampledFrom([]byte("aaabcenptv")).Draw(t, "code"), Value: textGenerator.Draw(t, "value")}
	})

	fieldGenerator = rapid.Custom(func(t *rapid.T) marc.Field {
		return marc.Field{
			Tag:        rapid.SampledFrom(strings.Fields("100 245 245 250 264 300 490 520 650 700 710")).Draw(t, "tag"),
			Indicator1: rapid.SampledFrom([]byte(" 01")).Draw(t, "indicator1"),
			Indicator2: rapid.SampledFrom([]byte(" 014")).Draw(t, "indicator2"),
			Subfields:  rapid.SliceOfN(subfieldGenerator, 1, 4).Draw(t, "subfields"),
		}
	})

	recordGenerator = rapid.Custom(func(t *rapid.T) marc.Record {
		book := newBook(rapid.StringMatching(`[0-9X]{1,10}`).Draw(t, "id"))
		book.Fields = slices.Insert(book.Fields, 1, rapid.SliceOfN(fieldGenerator, 0, 8).Draw(t, "fields")...)
		return book
	})

	fileGenerator = rapid.SliceOfN(recordGenerator, 1, 4)
)

func encodeCollection(records []marc.Record) string {
	var elements []string
	for _, record := range records {
		elements = append(elements, marctest.EncodeXML(record))
	}
	return joinCollection(elements...)
}

func TestPropertyISO2709RoundTripKeepsFields(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		records := fileGenerator.Draw(t, "records")

		content := readFile(marctest.EncodeFile(records...))

		require.Len(t, content.records, len(records))
		for index, record := range records {
			assert.Equal(t, record.Fields, content.records[index].Fields)
		}
	})
}

func TestPropertyXMLRoundTripKeepsRecords(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		records := fileGenerator.Draw(t, "records")

		assert.Equal(t, fileContent{records: records}, readFile(encodeCollection(records)))
	})
}

func TestPropertyTruncatedXMLIsReportedAndYieldsOnlyWholeRecords(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		records := fileGenerator.Draw(t, "records")
		document := encodeCollection(records)
		truncated := document[:rapid.IntRange(len("<collection>"), len(document)-2).Draw(t, "length")]

		content := readFile(truncated)

		assert.ElementsMatch(t, records[:strings.Count(truncated, "</record>")], content.records)
		assert.Len(t, content.rejections, 1)
	})
}

func TestPropertyDamageToOneISO2709RecordSparesTheOthers(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		damaged := marctest.EncodeISO2709(recordGenerator.Draw(t, "record"))
		start := rapid.IntRange(0, len(damaged)).Draw(t, "start")
		end := rapid.IntRange(start, len(damaged)).Draw(t, "end")
		damaged = slices.Replace(damaged, start, end, rapid.SliceOfN(rapid.Byte(), 0, 8).Draw(t, "replacement")...)

		content := readFile(encodeBook("first") + string(damaged) + encodeBook("last"))

		assert.Subset(t, content.listIDs(), []string{"first", "last"})
	})
}

func TestPropertyMappedTextIsReadyForDisplay(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		mapped, err := marc.Mapper{}.MapRecord(recordGenerator.Draw(t, "record"))
		if err != nil {
			t.Skip("the record has no title proper")
		}

		for _, text := range listDisplayedText(mapped.Title) {
			assertPlainText(t, text)
			assert.NotRegexp(t, `^[ :;=/,]|[ :;=/,]$|<<`, text)
		}
	})
}

func listDisplayedText(title domain.Title) []string {
	texts := slices.Concat([]string{title.Title, title.Subtitle, title.Publisher, title.Edition, title.Extent}, title.Subjects)
	for _, person := range title.People {
		texts = append(texts, person.Name)
	}
	for _, series := range title.Series {
		texts = append(texts, series.Name, series.Volume)
	}
	return texts
}

func assertPlainText(t assert.TestingT, text string) {
	assert.True(t, utf8.ValidString(text) && norm.NFC.IsNormalString(text), "%q is not NFC", text)
	assert.False(t, strings.ContainsFunc(text, unicode.IsControl), "%q has a control character", text)
}

// FuzzReadAndMapRecords checks that any input ends, and that whatever it yields maps to plain text.
func FuzzReadAndMapRecords(f *testing.F) {
	record := marctest.NewRecord("001 1", "008 240115s2019    gw            000 1 ger d", "020 $a3-16-148410-X",
		"100 1 $aBrodersen, Hanna$4aut", "245 14$aDie Flut$n2.$pEbbe / Text$bRoman", "300 $a2 CDs$e1 Booklet",
		"490 $aKüste$v2", "653 $a(Lesealter)ab 6 Jahre", "856 40$uhttps://a.example/1", "952 $aZB$q2027-03-10")
	f.Add(marctest.EncodeFile(record, newBook("2")))
	f.Add(marctest.EncodeFile(marctest.NewRecord(marc8Leader, "001 1", "245 00$aGr\xe8un \x1bp2\x1bs &#x2013;")))
	f.Add([]byte(encodeCollection([]marc.Record{record, newBook("2")})))
	f.Fuzz(func(t *testing.T, data []byte) {
		for _, record := range readFile(data).records {
			mapped, err := marc.Mapper{}.MapRecord(record)
			if err != nil {
				continue
			}
			assert.Contains(t, domain.Formats, mapped.Title.Format)
			for _, text := range listDisplayedText(mapped.Title) {
				assertPlainText(t, text)
			}
		}
	})
}
