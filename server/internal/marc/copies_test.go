package marc_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/marc"
)

func mapCopies(t *testing.T, lines ...string) []domain.Copy {
	return mapLines(t, marc.Mapper{}, lines...).Copies
}

func TestCopyHasItsHoldingBranchAndDueDate(t *testing.T) {
	copies := mapCopies(t, "952 $aZB$bNORD$hHeft 3$oSL Bru\u0308c$pM001$q2027-03-10 23:59:00$yZS")

	expected := domain.Copy{
		ID: "M001", BranchID: "NORD", ShelfMark: "SL Brüc", Volume: "Heft 3", ItemType: "ZS",
		Status: domain.CopyOnLoan, DueDate: "2027-03-10",
	}
	assert.Equal(t, []domain.Copy{expected}, copies)
}

func TestCopyStatusFollowsFlags(t *testing.T) {
	for subfields, expected := range map[string]domain.CopyStatus{
		"$00$10$40$70": domain.CopyAvailable,
		"$71":          domain.CopyNotLendable,
		"$7-1":         domain.CopyNotLendable,
		"$41":          domain.CopyNotLendable,
		"$q10.03.2027": domain.CopyOnLoan,
	} {
		copies := mapCopies(t, "952 $aZB"+subfields)

		require.Len(t, copies, 1)
		assert.Equal(t, expected, copies[0].Status, subfields)
	}
}

func TestLostAndWithdrawnCopiesAreOmitted(t *testing.T) {
	assert.Empty(t, mapCopies(t, "952 $aZB$01", "952 $aZB$12$q2027-03-10"))
}

func TestCopiesWithoutBarcodeHaveDistinctIDs(t *testing.T) {
	copies := mapCopies(t, "952 $aZB", "952 $aZB")

	assert.NotEqual(t, copies[0].ID, copies[1].ID)
}

func TestCopyInheritsItemTypeOfTitle(t *testing.T) {
	assert.Equal(t, "BUCH", mapCopies(t, "942 $cBUCH", "952 $aZB")[0].ItemType)
}
