package config_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/config"
	"leselicht/server/internal/domain"
)

func TestParseLibraryNormalizesOpeningHours(t *testing.T) {
	library, err := config.ParseLibrary([]byte(`branches: [{id: ZB, openingHours: {monday: ["9:30 – 13:00"]}}]`))

	require.NoError(t, err)
	expected := []domain.OpeningPeriod{{Weekday: time.Monday, Opens: "09:30", Closes: "13:00"}}
	assert.Equal(t, expected, library.BranchSettings.Overrides[0].OpeningHours)
}

func TestParseLibraryReadsASingleClosingDay(t *testing.T) {
	library, err := config.ParseLibrary([]byte(`closingDays: [{firstDate: 2027-12-24}]`))

	require.NoError(t, err)
	assert.Equal(t, []domain.ClosingPeriod{{FirstDate: "2027-12-24", LastDate: "2027-12-24"}}, library.BranchSettings.ClosingPeriods)
}

func TestParseLibraryNamesAnInvalidBranchOrCoverKey(t *testing.T) {
	for content, expectedKey := range map[string]string{
		`branches: [{name: Nord}]`:                                      "branches[0].id",
		`branches: [{id: ZB}, {id: ZB}]`:                                "branches[1].id",
		`branches: [{id: ZB, openingHours: {montag: ["10:00-13:00"]}}]`: "branches[0].openingHours",
		`branches: [{id: ZB, openingHours: {monday: ["13:00-10:00"]}}]`: "branches[0].openingHours.monday",
		`branches: [{id: ZB, openingHours: {monday: ["10:00-25:00"]}}]`: "branches[0].openingHours.monday",
		`branches: [{id: ZB, closingDays: [{firstDate: 24.12.2027}]}]`:  "branches[0].closingDays[0]",
		`closingDays: [{firstDate: 2027-12-24, lastDate: 2027-01-01}]`:  "closingDays[0]",
		`covers: {hosts: ["https://cover.example"]}`:                    "covers.hosts[0]",
	} {
		_, err := config.ParseLibrary([]byte(content))

		assert.ErrorContains(t, err, expectedKey, content)
	}
}
