package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/domain"
)

func TestParseCentsIsExact(t *testing.T) {
	for amount, expected := range map[string]domain.Cents{"1": 100, "1.15": 115, "8.8": 880, "1,50": 150, "-0.30": -30, "2.500000": 250} {
		actual, err := domain.ParseCents(amount)

		require.NoError(t, err)
		assert.Equal(t, expected, actual, amount)
	}
}

func TestParseCentsRejectsFractionsOfACent(t *testing.T) {
	_, err := domain.ParseCents("1.005")

	assert.ErrorContains(t, err, "at most two decimals")
}

func TestCreditBelowOneEuroKeepsItsSign(t *testing.T) {
	assert.Equal(t, "-0.05", domain.Cents(-5).String())
}
