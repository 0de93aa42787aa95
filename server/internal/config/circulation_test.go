package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/config"
	"leselicht/server/internal/domain"
)

func TestCirculationKeepsDefaultsBesideConfiguredKey(t *testing.T) {
	library, err := config.ParseLibrary([]byte("circulation: { reservations: { maxDebt: 12.5 } }"))

	require.NoError(t, err)
	expected := domain.CirculationRules{
		RenewalsEnabled:       true,
		MaxDebtForRenewal:     500,
		MaxDebtForReservation: 1250,
		Reservations:          domain.ReservationRules{Enabled: true, OnShelf: domain.ReserveIfAllUnavailable},
		PickupBranchChoice:    true,
	}
	assert.Equal(t, expected, library.Circulation.GetRules())
}

func TestFeesReadAmountsAsEurosHoweverTheyAreWritten(t *testing.T) {
	library, err := config.ParseLibrary([]byte(`
fees:
  reservation:
    mode: always
    amountByCategory:
      A: 1
      B: 1.50
      C: 1,15
      10: "0.00"
`))

	require.NoError(t, err)
	assert.Equal(t, map[string]domain.Cents{"A": 100, "B": 150, "C": 115, "10": 0}, library.Fees.GetSchedule().ReservationAmounts)
}

func TestCirculationAndFeeErrorsNameTheKey(t *testing.T) {
	for expectedKey, content := range map[string]string{
		"circulation.renewals.maxDebt":            "circulation: { renewals: { maxDebt: -1 } }",
		"circulation.reservations.onShelf":        "circulation: { reservations: { onShelf: never } }",
		"fees.reservation.mode":                   "fees: { reservation: { amountByCategory: { ERW: 1 } } }",
		"fees.reservation.amountByCategory is":    "fees: { reservation: { mode: always, standardAmount: 1 } }",
		"fees.reservation.amountByCategory.ERW":   "fees: { reservation: { mode: always, amountByCategory: { ERW: -1 } } }",
		"fees.reservation.amountByCategory.KIND":  "fees: { reservation: { mode: always, amountByCategory: { KIND: null } } }",
		"fees.reservation.ignoreUnlendableCopies": "fees: { reservation: { mode: if_all_on_loan_or_reserved } }",
		"discountPercentByCategory.ERW":           "fees: { renewal: { discountPercentByCategory: { ERW: 101 } } }",
	} {
		_, err := config.ParseLibrary([]byte(content))

		assert.ErrorContains(t, err, expectedKey)
	}
}
