package marc_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/domain"
)

func TestAddedDateIsTheFirstAcquisition(t *testing.T) {
	title := mapTitle(t, "008 240312", "952 $aZB$d2026-12-01", "952 $aZB$d2019-05-02$11", "952 $aZB$d0000-00-00")

	assert.Equal(t, domain.Date("2019-05-02"), title.AddedDate)
}

func TestAddedDateFallsBackToTheDateOfTheRecord(t *testing.T) {
	for name, testCase := range map[string]struct {
		lines    []string
		expected domain.Date
	}{
		"file without copies":          {[]string{"008 240312s2024"}, "2024-03-12"},
		"copy without a date":          {[]string{"008 240312", "952 $aZB", "999 $c1"}, "2024-03-12"},
		"digital title":                {[]string{"007 cr", "008 240312", "999 $c1"}, "2024-03-12"},
		"last century":                 {[]string{"008 981130"}, "1998-11-30"},
		"ILS title without copies":     {[]string{"008 240312", "999 $c1"}, ""},
		"not a date":                   {[]string{"008 000000"}, ""},
		"later than the latest change": {[]string{"005 20240101120000.0", "008 550101"}, ""},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, mapTitle(t, testCase.lines...).AddedDate)
		})
	}
}
