package search

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"
	"pgregory.net/rapid"

	"leselicht/server/internal/domain"
)

// propertyCaseCount is the number of inputs, from the seeds 0 and up, on which a property is checked.
const propertyCaseCount = 500

var (
	germanTexts = rapid.StringMatching(`[a-zA-ZäöüÄÖÜßé0-9]{1,12}([ ,:.'+#?!-]{1,4}[a-zA-ZäöüÄÖÜßé0-9]{1,12}){0,6}`)
	anyTexts    = rapid.OneOf(germanTexts, rapid.StringN(0, 60, -1))
)

func parseAllFields(text string) query {
	return parseQuery(text, domain.SearchTypeAll)
}

func TestParseQueryIgnoresNormalizationForm(t *testing.T) {
	for seed := range propertyCaseCount {
		text := anyTexts.Example(seed)
		require.Equal(t, parseAllFields(norm.NFC.String(text)), parseAllFields(norm.NFD.String(text)), "text %q", text)
	}
}

func TestParseQueryIgnoresCase(t *testing.T) {
	for seed := range propertyCaseCount {
		text := germanTexts.Example(seed)
		require.Equal(t, buildClauses(parseAllFields(text)), buildClauses(parseAllFields(strings.ToUpper(text))), "text %q", text)
	}
}

func TestParseQueryIgnoresEnclosingOperators(t *testing.T) {
	for seed := range propertyCaseCount {
		text := germanTexts.Example(seed)
		require.Equal(t, buildClauses(parseAllFields(text)), buildClauses(parseAllFields(`-("`+text+`")*`)), "text %q", text)
	}
}

func TestParseQueryReadsISBNWithAnySeparators(t *testing.T) {
	spellings := rapid.Custom(func(t *rapid.T) string {
		text := rapid.SampledFrom([]string{"", "ISBN ", "isbn: ", "ISBN-13: "}).Draw(t, "label")
		for _, digit := range rapid.SampledFrom([]string{"9783161484100", "316148410X", "316148410x"}).Draw(t, "isbn") {
			text += string(digit) + rapid.SampledFrom([]string{"", "-", " ", "\u00a0", "–", "."}).Draw(t, "separator")
		}
		return text
	})
	for seed := range propertyCaseCount {
		text := spellings.Example(seed)
		require.Equal(t, "9783161484100", parseAllFields(text).isbnPrefix, "text %q", text)
	}
}

func TestTitleIsFoundByItsOwnTextInEveryUmlautSpelling(t *testing.T) {
	titles := make([]domain.Title, 150)
	for seed := range titles {
		titles[seed].Title = "Buch" + germanTexts.Example(seed)
	}
	f := indexTitles(t, titles...)
	respellings := []*strings.Replacer{
		strings.NewReplacer(),
		strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "ß", "ss"),
		strings.NewReplacer("ä", "a", "ö", "o", "ü", "u", "é", "e"),
	}
	for _, title := range titles {
		for _, respelling := range respellings {
			text := respelling.Replace(strings.ToLower(title.Title))
			var actual []string
			for _, record := range f.search(newRequest(text)).Records {
				actual = append(actual, record.Title.Title)
			}
			require.Contains(t, actual, title.Title, "query %q", text)
		}
	}
}

// FuzzParseQuery checks that any text parses to words inside it, and runs without an error.
func FuzzParseQuery(f *testing.F) {
	for _, text := range []string{
		"", `"`, "Öko-Küche", "C++", "Die drei ???", "ISBN 978 3 16 148410 0", "Bo\u0308ll", "\xff\u0301", "Zauerflöte", "İ ẞ ﬃ ½",
	} {
		f.Add(text)
	}
	service := indexTitles(f, wolfTitle, domain.Title{Title: "Die Zauberflöte"}).service
	f.Fuzz(func(t *testing.T, text string) {
		parsed := parseAllFields(text)
		for _, value := range parsed.words {
			require.NotEmpty(t, value.folded)
			require.NotEmpty(t, parsed.text[value.start:value.end])
		}
		expected := checkQueryLength(text)
		_, err := service.SearchTitles(t.Context(), newRequest(text))
		require.Equal(t, expected, err)
		_, err = service.ListSuggestions(t.Context(), text, domain.SearchTypeAll)
		require.Equal(t, expected, err)
	})
}
