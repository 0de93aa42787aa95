package catalog

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/domain"
)

func TestListClosingPeriods(t *testing.T) {
	const monday, tuesday, wednesday, thursday, nextTuesday, nextThursday = "2027-03-01", "2027-03-02", "2027-03-03", "2027-03-04", "2027-03-09", "2027-03-11"
	inventory := domain.ClosingPeriod{FirstDate: tuesday, LastDate: wednesday, Reason: "Inventur"}
	ongoing := domain.ClosingPeriod{FirstDate: "2027-02-01", LastDate: monday}
	for name, test := range map[string]struct {
		closedDates []domain.Date
		configured  []domain.ClosingPeriod
		expected    []domain.ClosingPeriod
	}{
		"omits weekly closed days": {closedDates: []domain.Date{monday, wednesday}},
		"joins dates across weekly closed days": {
			closedDates: []domain.Date{tuesday, thursday, nextTuesday},
			expected:    []domain.ClosingPeriod{{FirstDate: tuesday, LastDate: nextTuesday}},
		},
		"separates dates with an open day between them": {
			closedDates: []domain.Date{thursday, nextThursday},
			expected:    []domain.ClosingPeriod{{FirstDate: thursday, LastDate: thursday}, {FirstDate: nextThursday, LastDate: nextThursday}},
		},
		"prefers the configured period with its reason": {
			closedDates: []domain.Date{tuesday}, configured: []domain.ClosingPeriod{inventory}, expected: []domain.ClosingPeriod{inventory},
		},
		"omits only periods that have ended": {
			closedDates: []domain.Date{"2027-01-26"}, configured: []domain.ClosingPeriod{ongoing}, expected: []domain.ClosingPeriod{ongoing},
		},
	} {
		t.Run(name, func(t *testing.T) {
			branch := domain.Branch{
				OpeningHours:   []domain.OpeningPeriod{{Weekday: time.Tuesday}, {Weekday: time.Thursday}},
				ClosedDates:    test.closedDates,
				ClosingPeriods: test.configured,
			}

			assert.Equal(t, test.expected, listClosingPeriods(branch, monday))
		})
	}
}
