package circulation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
)

func TestRenewReserveAndCancelWorkOnEveryCommunityRelease(t *testing.T) {
	for _, release := range []fakekoha.Release{fakekoha.Release2411, fakekoha.Release2511, fakekoha.Release2605} {
		t.Run(string(release), func(t *testing.T) {
			f := startCustomFixture(t, fixtureOptions{libraryYAML: standardFees, release: release, holdFeeMode: fakekoha.HoldFeeWhenPlaced})

			renewal := f.renewLoan(f.addLoan())
			cancellation := f.cancelReservation(f.placeReservation(newReservationRequest(f.addReservableTitle())).ID)

			assert.True(t, renewal.Ok)
			assert.Equal(t, http.StatusNoContent, cancellation.Status)
		})
	}
}
