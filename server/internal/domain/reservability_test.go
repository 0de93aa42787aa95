package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/domain"
)

var (
	linkedBook  = domain.Title{LinkedToILS: true, Format: domain.FormatBook}
	copyOnShelf = domain.Copy{ID: "shelf", Status: domain.CopyAvailable}
	copyOnLoan  = domain.Copy{ID: "loan", Status: domain.CopyOnLoan}
)

func newReservationRules(onShelf domain.OnShelfRule) domain.ReservationRules {
	return domain.ReservationRules{Enabled: true, OnShelf: onShelf, ExcludedItemTypes: []string{"BEST"}}
}

func TestGetReservabilityFollowsOnShelfRule(t *testing.T) {
	holdings := [][]domain.Copy{{copyOnShelf}, {copyOnShelf, copyOnLoan}, {copyOnLoan}}
	for rule, expected := range map[domain.OnShelfRule][]bool{
		domain.ReserveIfAllUnavailable: {false, false, true},
		domain.ReserveIfAnyUnavailable: {false, true, true},
		domain.ReserveAlways:           {true, true, true},
	} {
		var actual []bool
		for _, copies := range holdings {
			actual = append(actual, newReservationRules(rule).GetReservability(linkedBook, copies).Reservable)
		}

		assert.Equal(t, expected, actual, rule)
	}
}

func TestGetReservabilityRefusesWhatCannotBeLent(t *testing.T) {
	records := map[string]domain.CatalogRecord{
		"no copy":       {Title: linkedBook},
		"not lendable":  {Title: linkedBook, Copies: []domain.Copy{{Status: domain.CopyNotLendable}}},
		"excluded type": {Title: linkedBook, Copies: []domain.Copy{{Status: domain.CopyOnLoan, ItemType: "BEST"}}},
		"not linked":    {Copies: []domain.Copy{copyOnLoan}},
		"digital":       {Title: domain.Title{LinkedToILS: true, IsDigital: true}, Copies: []domain.Copy{copyOnLoan}},
	}
	for name, record := range records {
		actual := newReservationRules(domain.ReserveAlways).GetReservability(record.Title, record.Copies)

		assert.Equal(t, domain.Reservability{RefusalReason: domain.ReasonNotReservable}, actual, name)
	}
}

func TestGetReservabilityRefusesIfLibraryHasDisabledReservations(t *testing.T) {
	rules := domain.ReservationRules{OnShelf: domain.ReserveAlways}

	assert.False(t, rules.GetReservability(linkedBook, []domain.Copy{copyOnLoan}).Reservable)
}

func TestGetReservabilityJudgesEachVolumeByItsOwnCopies(t *testing.T) {
	copies := []domain.Copy{
		{ID: "1a", Volume: "1", Status: domain.CopyOnLoan},
		{ID: "1b", Volume: "1", Status: domain.CopyAvailable},
		{ID: "2a", Volume: "2", Status: domain.CopyOnLoan},
	}

	actual := newReservationRules(domain.ReserveIfAllUnavailable).GetReservability(linkedBook, copies)

	assert.Equal(t, domain.Reservability{Reservable: true, RequiresCopyID: true, ReservableCopyIDs: []string{"2a"}}, actual)
}

func TestGetReservabilityRequiresCopyIDForSingleVolumeOnlyOfMagazine(t *testing.T) {
	copies := []domain.Copy{{Volume: "1", Status: domain.CopyOnLoan}}
	for format, expected := range map[domain.Format]bool{domain.FormatMagazine: true, domain.FormatBook: false} {
		actual := newReservationRules(domain.ReserveAlways).GetReservability(domain.Title{LinkedToILS: true, Format: format}, copies)

		assert.Equal(t, expected, actual.RequiresCopyID, format)
	}
}
