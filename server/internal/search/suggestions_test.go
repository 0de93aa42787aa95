package search

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/domain"
)

var wolfTitle = domain.Title{
	Title:    "Wolfsblut",
	Authors:  []string{"Jack London", "Christa Wolf"},
	Series:   []domain.Series{{Name: "Wolkenkinder"}},
	Subjects: []string{"Alaska", "Wolle"},
}

func (f *fixture) suggest(text string, searchType domain.SearchType) []domain.Suggestion {
	f.t.Helper()
	suggestions, err := f.service.ListSuggestions(f.t.Context(), text, searchType)
	require.NoError(f.t, err)
	return suggestions
}

func TestSuggestionsCompleteTitlesNamesSeriesAndSubjects(t *testing.T) {
	expected := []domain.Suggestion{
		{Text: "Wolfsblut", Type: domain.SearchTypeTitle},
		{Text: "Christa Wolf", Type: domain.SearchTypeAuthor},
		{Text: "Wolkenkinder", Type: domain.SearchTypeTitle},
		{Text: "Wolle", Type: domain.SearchTypeSubject},
	}
	assert.Equal(t, expected, indexTitles(t, wolfTitle).suggest("wo", domain.SearchTypeAll))
}

func TestSuggestionsFollowTheSearchType(t *testing.T) {
	expected := []domain.Suggestion{{Text: "Christa Wolf", Type: domain.SearchTypeAuthor}}
	assert.Equal(t, expected, indexTitles(t, wolfTitle).suggest("wol", domain.SearchTypeAuthor))
}

func TestSuggestionsDoNotCombineWordsOfTwoNames(t *testing.T) {
	assert.Empty(t, indexTitles(t, wolfTitle).suggest("jack wol", domain.SearchTypeAll))
}

func TestSuggestionsKeepUmlautsThatTheQueryOmits(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Die Zauberflöte"}, domain.Title{Title: "Die Zauberflöte"})
	expected := []domain.Suggestion{{Text: "Die Zauberflöte", Type: domain.SearchTypeTitle}}
	assert.Equal(t, expected, f.suggest("die zauberflot", domain.SearchTypeAll))
}

func TestSuggestionsNeedTwoCharacters(t *testing.T) {
	assert.Empty(t, indexTitles(t, wolfTitle).suggest("w", domain.SearchTypeAll))
}

func TestSuggestionsAreLimited(t *testing.T) {
	titles := make([]domain.Title, 30)
	for index := range titles {
		titles[index].Title = fmt.Sprintf("Asterix %d", index)
	}
	assert.Len(t, indexTitles(t, titles...).suggest("aste", domain.SearchTypeAll), maxSuggestionCount)
}
