package search

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/domain"
)

// assertEachFinds checks that each query finds title and no unrelated one.
func assertEachFinds(t *testing.T, title domain.Title, queries ...string) {
	t.Helper()
	f := indexTitles(t, title, domain.Title{Title: "Zyklop"})
	for _, text := range queries {
		assert.Equal(t, []string{"1"}, f.findIDs(text), "query %q", text)
	}
}

func TestSearchFindsUmlautInEverySpelling(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Ansichten", Authors: []string{"Heinrich Böll"}},
		"Böll", "Bo\u0308ll", "Boell", "Boll", "BÖLL")
}

func TestSearchFindsTransliteratedRecordByUmlaut(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Ansichten", Authors: []string{"Herta Mueller"}}, "Müller", "Muller")
}

func TestSearchTreatsSharpSAsDoubleS(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Die Straße"}, "Strasse", "Straße", "STRAẞE")
}

func TestSearchIgnoresAccents(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Café", Authors: []string{"Stanisław Lem", "Jo Nesbø"}},
		"cafe", "stanislaw", "nesbo", "nesboe", "nesbö")
}

func TestSearchIgnoresInvisibleCharacters(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Tinten\u00adherz"}, "Tintenherz", "\u202aTintenherz\u202c", "\u00a0Tintenherz ")
}

func TestSearchFindsInflectedWords(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Das alte Haus der Kinder"}, "Häuser", "altes Haus", "Kindern", "Kindes")
}

func TestSearchCompletesLastWord(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Die unendliche Geschichte", Authors: []string{"Michael Ende"}},
		"une", "unendliche G", "unendliche Geschich", "unendliche Geschichte Mich")
}

func TestSearchFindsHyphenatedWordInEverySpelling(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Öko-Küche"}, "Öko-Küche", "Öko Küche", "Ökoküche", "oeko–kueche")
}

func TestSearchFindsCompoundByHyphenatedQuery(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Ökoküche"}, "Öko-Küche")
}

func TestSearchIgnoresApostrophes(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Gregs Tagebuch"}, "Greg's Tagebuch", "Greg’s Tagebuch")
}

func TestSearchMatchesInitialsOfNames(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Der Ickabog", Authors: []string{"Joanne K. Rowling"}}, "J.K. Rowling")
}

func TestSearchDoesNotRequireStopWords(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Passagier 23", Authors: []string{"Sebastian Fitzek"}}, "Der Passagier von Fitzek")
}

func TestSearchMatchesFormatName(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Momo", Format: domain.FormatAudiobook}, "Momo Hörbuch")
}

func TestSearchFindsTitleWithSymbols(t *testing.T) {
	f := indexTitles(t,
		domain.Title{Title: "C++"}, domain.Title{Title: "C#"},
		domain.Title{Title: "Die drei ???"}, domain.Title{Title: "Die drei !!!"},
	)
	for text, expected := range map[string]string{"C++": "1", "c#": "2", "Die drei ???": "3", "drei Fragezeichen": "3", "Die drei !!!": "4"} {
		assert.Equal(t, []string{expected}, f.findIDs(text), "query %q", text)
	}
}

func TestSearchDoesNotCompleteVeryShortQuery(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Essen"}, domain.Title{Title: "Es"})
	assert.Equal(t, []string{"2"}, f.findIDs("Es"))
}

func TestSearchDoesNotCompleteNumber(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "19840 Meilen"}, domain.Title{Title: "1984"})
	assert.Equal(t, []string{"2"}, f.findIDs("1984"))
}

func TestSearchFindsNothingForPunctuationAlone(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo"})
	for _, text := range []string{`"`, "*", "-", "\\", "%", "$", "\x00", "\xff"} {
		assert.Empty(t, f.findIDs(text), "query %q", text)
	}
}

func TestSearchTreatsOperatorsAsText(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Momo"}, `"Momo`, "-Momo", "+Momo*", "(Momo)~", "/Momo/")
}

func TestSearchFindsISBNInEverySpelling(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo", ISBNs: []string{"9783161484100"}}, domain.Title{Title: "978"})
	spellings := []string{
		"978-3-16-148410-0", "316148410x", "3-16-148410-X", "ISBN 978 3 16 148410 0", "ISBN-13: 978‑3‑16‑148410‑0", "978-3-16-1484",
	}
	for _, searchType := range []domain.SearchType{domain.SearchTypeAll, domain.SearchTypeISBN} {
		for _, text := range spellings {
			request := newRequest(text)
			request.Type = searchType
			assert.Equal(t, []string{"1"}, listRecordIDs(f.search(request).Records), "query %q of type %s", text, searchType)
		}
	}
}

func TestSearchMatchesStartAndEndOfCompoundButNotItsMiddle(t *testing.T) {
	f := indexTitles(t,
		domain.Title{Title: "Nebel", Subjects: []string{"Krimis, Thriller"}},
		domain.Title{Title: "Sturm", Subtitle: "Kriminalroman"},
		domain.Title{Title: "Flut", Subtitle: "Ostseekrimi"},
		domain.Title{Title: "Die besten Urlaubskrimis"},
		domain.Title{Title: "Diskriminierung"},
	)
	assert.ElementsMatch(t, []string{"1", "2", "3", "4"}, f.findIDs("Krimi"))
}

func TestSearchMatchesCompoundHeadThatStartsWithVowel(t *testing.T) {
	assertEachFinds(t, domain.Title{Title: "Ostseeurlaub"}, "Urlaub")
}

func TestSearchDoesNotSplitCompoundInsideSyllable(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Der Landkreis"}, domain.Title{Title: "Die Weltreise"})
	assert.Equal(t, []string{"2"}, f.findIDs("Reise"))
}

func TestSearchRequiresEveryWord(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Roter Drache"}, domain.Title{Title: "Roter Mond"}, domain.Title{Title: "Drache"})
	assert.Equal(t, []string{"1"}, f.findIDs("Drache roter"))
}

func TestSearchTypeSelectsFields(t *testing.T) {
	f := indexTitles(t,
		domain.Title{Title: "Wolf"},
		domain.Title{Title: "Kassandra", People: []domain.Person{{Name: "Christa Wolf"}}},
		domain.Title{Title: "Rudel", Subjects: []string{"Wolf"}},
		domain.Title{Title: "Fährte", Series: []domain.Series{{Name: "Wolf"}}},
	)
	for searchType, expected := range map[domain.SearchType][]string{
		domain.SearchTypeTitle: {"1", "4"}, domain.SearchTypeAuthor: {"2"}, domain.SearchTypeSubject: {"3"}, domain.SearchTypeISBN: {},
	} {
		request := newRequest("Wolf")
		request.Type = searchType
		assert.Equal(t, expected, listRecordIDs(f.search(request).Records), "type %s", searchType)
	}
}
