package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/domain"
)

func TestParseISBNReturnsISBN13(t *testing.T) {
	for _, text := range []string{"9783161484100", "978-3-16-148410-0", "3 16 148410 X", "316148410x"} {
		actual, isValid := domain.ParseISBN(text)

		assert.True(t, isValid, text)
		assert.Equal(t, "9783161484100", actual, text)
	}
}

func TestParseISBNRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "9783161484101", "3161484100", "4006381333931", "31614X4109", "Leuchtturm"} {
		_, isValid := domain.ParseISBN(text)

		assert.False(t, isValid, text)
	}
}
