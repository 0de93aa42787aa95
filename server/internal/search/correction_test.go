package search

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/domain"
)

func TestCorrectionReportsTheQueryThatWasRun(t *testing.T) {
	f := indexTitles(t,
		domain.Title{Title: "Die Zauberflöte", Authors: []string{"Wolfgang Amadeus Mozart"}},
		domain.Title{Title: "Harry Potter"},
	)
	for misspelled, expected := range map[string]string{
		"Zauerflöte":        "Zauberflöte",
		"die zaubreflöte":   "die zauberflöte",
		"Zaubberflöte":      "Zauberflöte",
		"Zauberflte":        "Zauberflöte",
		"Zauerfloete":       "Zauberfloete",
		"Sauberflöde":       "Zauberflöte",
		"Mozrat Zauerflöte": "Mozart Zauberflöte",
		"Harrypotter":       "Harry potter",
	} {
		result := f.search(newRequest(misspelled))
		assert.Equal(t, expected, result.CorrectedQuery, "query %q", misspelled)
		assert.Len(t, result.Records, 1, "query %q", misspelled)
	}
}

func TestCorrectionFitsTheOtherWords(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Rote Hand"}, domain.Title{Title: "Kalte Hand"}, domain.Title{Title: "Treuer Hund"})
	assert.Equal(t, "treuer hund", f.search(newRequest("treuer hnd")).CorrectedQuery)
}

func TestCorrectionReplacesTypoThatIsARealWord(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Der kleine Prinz"}, domain.Title{Title: "Keine Angst"})
	assert.Equal(t, "kleine Prinz", f.search(newRequest("keine Prinz")).CorrectedQuery)
}

func TestCorrectionLeavesQueryWithHits(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Hand"}, domain.Title{Title: "Hund"}, domain.Title{Title: "Hund"})
	assert.Equal(t, []string{"1"}, f.findIDs("Hand"))
}

func TestCorrectionLeavesQueryWhoseHitsAreFilteredOut(t *testing.T) {
	f := indexRecords(t,
		domain.CatalogRecord{Title: domain.Title{Title: "Hand"}, Copies: []domain.Copy{{BranchID: "ZB", Status: domain.CopyOnLoan}}},
		domain.CatalogRecord{Title: domain.Title{Title: "Hund"}, Copies: []domain.Copy{{BranchID: "ZB", Status: domain.CopyAvailable}}},
	)
	request := newRequest("Hand")
	request.AvailableOnly = true
	result := f.search(request)
	assert.Empty(t, result.CorrectedQuery)
	assert.Empty(t, result.Records)
}

func TestCorrectionLeavesNumbers(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "1984"})
	assert.Empty(t, f.findIDs("1985"))
}

func TestCorrectionIgnoresWordsOfDeletedTitles(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Tintenherz"}, domain.Title{Title: "Momo"})
	f.catalog.DeleteTitle("1")
	f.catchUp()
	assert.Empty(t, f.findIDs("Tintnherz"))
}

func TestCorrectionGivesUpOnWordsOutsideTheSearchedFields(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Hand Hund Mond"})
	request := newRequest("Hand Mond")
	request.Type = domain.SearchTypeAuthor
	assert.Empty(t, f.search(request).CorrectedQuery)
}
