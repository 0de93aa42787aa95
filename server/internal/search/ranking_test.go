package search

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/domain"
)

func TestRankingIsExactTitleThenTitleAuthorSeriesSubject(t *testing.T) {
	f := indexTitles(t,
		domain.Title{Title: "Rudel", Subjects: []string{"Wolf"}},
		domain.Title{Title: "Fährte", Series: []domain.Series{{Name: "Wolf"}}},
		domain.Title{Title: "Kassandra", Authors: []string{"Christa Wolf"}},
		domain.Title{Title: "Peter und der Wolf"},
		domain.Title{Title: "Wolf"},
	)
	assert.Equal(t, []string{"5", "4", "3", "2", "1"}, f.findIDs("Wolf"))
}

func TestRankingTreatsTitleWithoutArticleAsExact(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Schwarm in Not"}, domain.Title{Title: "Der Schwarm", SortTitle: "Schwarm"})
	assert.Equal(t, []string{"2", "1"}, f.findIDs("Schwarm"))
}

func TestRankingPrefersNameToPartOfTitleWord(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Mannheim"}, domain.Title{Title: "Buddenbrooks", Authors: []string{"Thomas Mann"}})
	assert.Equal(t, []string{"2", "1"}, f.findIDs("Mann"))
}

func TestRankingPrefersFullNameToWordsOfSeveralNames(t *testing.T) {
	f := indexTitles(t,
		domain.Title{Title: "Briefe", Authors: []string{"Thomas Meier", "Golo Mann"}},
		domain.Title{Title: "Buddenbrooks", Authors: []string{"Thomas Mann"}},
	)
	assert.Equal(t, []string{"2", "1"}, f.findIDs("Mann, Thomas"))
}

func TestRankingPrefersWorkToTitleAboutIt(t *testing.T) {
	f := indexTitles(t,
		domain.Title{Title: "Erläuterungen zum Faust von Goethe"},
		domain.Title{Title: "Faust", Authors: []string{"Johann Wolfgang von Goethe"}},
	)
	assert.Equal(t, []string{"2", "1"}, f.findIDs("Goethe Faust"))
}

func TestRankingPrefersWordsInQueryOrder(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Prinz Kleine Wolke"}, domain.Title{Title: "Der kleine Prinz kehrt zurück"})
	assert.Equal(t, []string{"2", "1"}, f.findIDs("kleine Prinz"))
}

func TestRankingPrefersSpellingOfQuery(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Die letzte Bar"}, domain.Title{Title: "Der letzte Bär"})
	assert.Equal(t, []string{"2", "1"}, f.findIDs("Bär"))
}

func TestRankingPrefersNewerOfEqualTitles(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo", Year: 1973}, domain.Title{Title: "Momo", Year: 2021})
	assert.Equal(t, []string{"2", "1"}, f.findIDs("Momo"))
}

func TestSortNewestListsTitlesWithoutYearLast(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Wolf"}, domain.Title{Title: "Wolf", Year: 1999}, domain.Title{Title: "Wolfsblut", Year: 2020})
	request := newRequest("Wolf")
	request.Sort = domain.SortNewest
	assert.Equal(t, []string{"3", "2", "1"}, listRecordIDs(f.search(request).Records))
}

func TestSortTitleFollowsGermanFilingRules(t *testing.T) {
	f := indexTitles(t,
		domain.Title{Title: "Asterix 10"},
		domain.Title{Title: "Asterix 2"},
		domain.Title{Title: "Ärger"},
		domain.Title{Title: "Der Affe", SortTitle: "Affe"},
	)
	request := newRequest("")
	request.Sort = domain.SortTitle
	assert.Equal(t, []string{"4", "3", "2", "1"}, listRecordIDs(f.search(request).Records))
}
