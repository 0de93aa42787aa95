package circulation_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

func (f *fixture) getQuote(titleID fakekoha.ID, token string) servertest.Response {
	return f.server.Get("/catalog/titles/"+titleID.String()+"/fee", token)
}

func (f *fixture) getMemberQuote(titleID fakekoha.ID) api.FeeQuote {
	return servertest.DecodeBody[api.FeeQuote](f.getQuote(titleID, f.token))
}

func TestQuoteFollowsMemberCategory(t *testing.T) {
	f := startFixture(t)
	f.updateMember(func(member *fakekoha.Member) { member.Category = "KIND" })

	assert.Equal(t, "0.00", f.getMemberQuote(f.addReservableTitle()).Fee)
}

func TestQuoteWithoutTokenIsTheStandardFee(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, api.FeeQuote{Fee: "1.00"}, servertest.DecodeBody[api.FeeQuote](f.getQuote(f.addReservableTitle(), "")))
}

func TestQuoteRejectsInvalidToken(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, http.StatusUnauthorized, f.getQuote(f.addReservableTitle(), "invalid").Status)
}

func TestQuoteIsNotGuessedForUnlistedCategory(t *testing.T) {
	f := startFixture(t)
	f.updateMember(func(member *fakekoha.Member) { member.Category = "SCHULE" })

	assert.Equal(t, "fee_unknown", f.getQuote(f.addReservableTitle(), f.token).DecodeError(http.StatusConflict).Code)
}

// addTitlesInEveryFeeState returns titles that are: on the shelf; on the shelf and reserved; on loan;
// on loan and reserved; on loan and reserved, with a lost second copy.
func (f *fixture) addTitlesInEveryFeeState() []fakekoha.ID {
	titleIDs := []fakekoha.ID{f.koha.AddCopy(fakekoha.Copy{}).TitleID, f.koha.AddCopy(fakekoha.Copy{}).TitleID}
	for range 3 {
		titleIDs = append(titleIDs, f.lendCopy(fakekoha.Copy{}).TitleID)
	}
	for _, index := range []int{1, 3, 4} {
		f.koha.AddHold(fakekoha.Hold{MemberID: f.addOtherMember().ID, TitleID: titleIDs[index]})
	}
	f.koha.AddCopy(fakekoha.Copy{TitleID: titleIDs[4], Lost: true})
	f.syncCatalog()
	return titleIDs
}

func TestQuoteEqualsKohasChargeInEveryMode(t *testing.T) {
	cases := []struct {
		release      fakekoha.Release
		holdFeeMode  fakekoha.HoldFeeMode
		mode         string
		expectedFees []string
	}{
		{fakekoha.ReleaseFork, fakekoha.HoldFeeWhenPlaced, "always", []string{"1.00", "1.00", "1.00", "1.00", "1.00"}},
		{fakekoha.ReleaseFork, fakekoha.HoldFeeWhenCollected, "on_pickup", []string{"1.00", "1.00", "1.00", "1.00", "1.00"}},
		{fakekoha.ReleaseFork, fakekoha.HoldFeeIssuedOrReserved, "if_all_on_loan_or_reserved", []string{"0.00", "1.00", "1.00", "1.00", "1.00"}},
		{fakekoha.ReleaseFork, fakekoha.HoldFeeNotAlways, "if_all_on_loan_and_reserved", []string{"0.00", "0.00", "0.00", "1.00", "1.00"}},
		{fakekoha.Release2411, fakekoha.HoldFeeNotAlways, "if_all_on_loan_and_reserved", []string{"0.00", "0.00", "0.00", "1.00", "0.00"}},
	}
	for _, testCase := range cases {
		t.Run(string(testCase.release)+" "+testCase.mode, func(t *testing.T) {
			f := startCustomFixture(t, fixtureOptions{release: testCase.release, holdFeeMode: testCase.holdFeeMode, libraryYAML: fmt.Sprintf(`
circulation: { reservations: { onShelf: always } }
fees: { reservation: { mode: %s, ignoreUnlendableCopies: %t, amountByCategory: { "*": "1.00" } } }
`, testCase.mode, testCase.release == fakekoha.ReleaseFork)})

			var quotedFees, chargedFees []string
			for _, titleID := range f.addTitlesInEveryFeeState() {
				request := newReservationRequest(titleID)
				request.ExpectedFee = new(f.getMemberQuote(titleID).Fee)
				quotedFees = append(quotedFees, *request.ExpectedFee)
				chargedFees = append(chargedFees, *f.placeReservation(request).Fee)
			}

			assert.Equal(t, testCase.expectedFees, quotedFees)
			assert.Equal(t, testCase.expectedFees, chargedFees)
		})
	}
}

func TestFeeOnPickupIsNotYetCharged(t *testing.T) {
	f := startCustomFixture(t, fixtureOptions{
		holdFeeMode: fakekoha.HoldFeeWhenCollected,
		libraryYAML: `fees: { reservation: { mode: on_pickup, amountByCategory: { ERW: "1.00" } } }`,
	})
	titleID := f.addReservableTitle()

	assert.True(t, f.getMemberQuote(titleID).ChargedOnPickup)
	assert.False(t, f.placeReservation(newReservationRequest(titleID)).FeeCharged)
}

func TestQuoteDisregardsDamagedCopyIfKohaDoes(t *testing.T) {
	f := startCustomFixture(t, fixtureOptions{holdFeeMode: fakekoha.HoldFeeIssuedOrReserved, libraryYAML: `
fees:
  reservation:
    { mode: if_all_on_loan_or_reserved, ignoreUnlendableCopies: true, ignoreDamagedCopies: true, amountByCategory: { ERW: "1.00" } }
`})
	f.koha.UpdatePreferences(func(preferences *fakekoha.Preferences) { preferences.BlockHoldsOnDamagedItems = true })
	titleID := f.addReservableTitle()
	f.koha.AddCopy(fakekoha.Copy{TitleID: titleID, Damaged: true})

	assert.Equal(t, "1.00", f.getMemberQuote(titleID).Fee)
	assert.Equal(t, new("1.00"), f.placeReservation(newReservationRequest(titleID)).Fee)
}
