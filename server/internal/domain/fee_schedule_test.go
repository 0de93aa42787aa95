package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/domain"
)

func TestGetReservationAmountPrefersCategoryToWildcard(t *testing.T) {
	schedule := domain.FeeSchedule{ReservationAmounts: map[string]domain.Cents{"KIND": 0, domain.AnyCategory: 100}}

	for categoryID, expected := range map[string]domain.Cents{"KIND": 0, "ERW": 100, "": 100} {
		actual, isKnown := schedule.GetReservationAmount(categoryID)

		assert.True(t, isKnown, categoryID)
		assert.Equal(t, expected, actual, categoryID)
	}
}

func TestGetRenewalFeeAppliesDiscountOfCategory(t *testing.T) {
	schedule := domain.FeeSchedule{RenewalDiscountPercents: map[string]int{"KIND": 100, "ERM": 50}}

	for categoryID, expected := range map[string]domain.Cents{"KIND": 0, "ERM": 125, "ERW": 250} {
		actual, _ := schedule.GetRenewalFee(domain.Loan{RenewalFee: 250}, categoryID)

		assert.Equal(t, expected, actual, categoryID)
	}
}

func TestGetRenewalFeeStaysUnknownDespiteDiscount(t *testing.T) {
	schedule := domain.FeeSchedule{RenewalDiscountPercents: map[string]int{"KIND": 100}}

	_, isKnown := schedule.GetRenewalFee(domain.Loan{RenewalFeeUnknown: true}, "KIND")

	assert.False(t, isKnown)
}
