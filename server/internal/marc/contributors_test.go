package marc_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/domain"
)

func TestNamesReadInSpokenOrder(t *testing.T) {
	for line, expected := range map[string]string{
		"100 1 $aBrodersen, Hanna,$d1970-$eVerfasserin.": "Hanna Brodersen",
		"100 1 $aArnim, Bettina \u0098von\u009c":         "Bettina von Arnim",
		"100 1 $aAlembert, Jean \u0098d'\u009c":          "Jean d'Alembert",
		"100 1 $aTolkien, J. R. R.":                      "J. R. R. Tolkien",
		"100 1 $aKing, Martin Luther, Jr.":               "Martin Luther King Jr.",
		"100 1 $aVoss, Ida, 1938-":                       "Ida Voss",
		"100 1 $aVoss, Uwe <Kapitän> [Hrsg.]":            "Uwe Voss",
		"100 1 $aVoss, Ute ¬[Verfasserin]¬":              "Ute Voss",
		"100 1 $aVoss, Jo (Übers.)":                      "Jo Voss",
		"100 1 $aMozart$DWolfgang Amadeus":               "Wolfgang Amadeus Mozart",
		"100 0 $aJohannes Paul$bII.$cPapst":              "Johannes Paul II.",
		"100 0 $aThomas$cvon Aquin, Heiliger":            "Thomas von Aquin",
		"110 1 $aLindenau.$bAmt für Bau, Umwelt":         "Lindenau, Amt für Bau, Umwelt",
	} {
		t.Run(expected, func(t *testing.T) {
			assert.Equal(t, []string{expected}, mapTitle(t, line).Authors)
		})
	}
}

func TestAuthorsAreTheMostProminentContributors(t *testing.T) {
	for name, testCase := range map[string]struct{ lines, expected []string }{
		"main entry and co-author": {[]string{"100 $aA", "700 $aB$4trl", "700 $aC$4aut"}, []string{"A", "C"}},
		"director before actor":    {[]string{"700 $aA$4act", "700 $aB$4drt"}, []string{"B"}},
		"editors":                  {[]string{"700 $aA$4edt", "700 $aB$4edt", "700 $aC$4ill"}, []string{"A", "B"}},
		"first without a role":     {[]string{"700 $aA", "700 $aB"}, []string{"A"}},
		"translator":               {[]string{"700 $aA$4trl"}, nil},
		"issuing body":             {[]string{"710 $aA$4isb"}, nil},
		"author of a named work":   {[]string{"700 $aA$tEbbe"}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, mapTitle(t, testCase.lines...).Authors)
		})
	}
}

func TestPeopleHaveGermanRoles(t *testing.T) {
	title := mapTitle(t, "700 $aA$4trl", "700 $aB$eIllustratorin.", "700 $aC$4http://id.loc.gov/vocabulary/relators/nrt", "700 $aD$4oth")

	expected := []domain.Person{
		{Name: "A", Role: "Übersetzung"}, {Name: "B", Role: "Illustration"}, {Name: "C", Role: "Sprecher:in"}, {Name: "D"},
	}
	assert.Equal(t, expected, title.People)
}

func TestRoleCanFollowTheName(t *testing.T) {
	title := mapTitle(t, "700 $aVoss, Ida ¬[Sprecherin]¬")

	assert.Equal(t, []domain.Person{{Name: "Ida Voss", Role: "Sprecher:in"}}, title.People)
}

func TestPersonWithTwoEntriesIsListedOnce(t *testing.T) {
	title := mapTitle(t, "100 $aVoss, Ida$4aut", "700 $aVoss, Ida$4ill")

	assert.Equal(t, []domain.Person{{Name: "Ida Voss", Role: "Autor:in, Illustration"}}, title.People)
}

func TestPublisherIsNoContributor(t *testing.T) {
	assert.Empty(t, mapTitle(t, "710 $aDeichverlag$4pbl").People)
}
