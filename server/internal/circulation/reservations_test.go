package circulation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

func (f *fixture) pauseReservation(hold fakekoha.Hold, until fakekoha.Date) servertest.Response {
	return f.server.SendRequest(servertest.Request{
		Method: http.MethodPut,
		Path:   "/account/reservations/" + hold.ID.String() + "/pause",
		Token:  f.token,
		Body:   api.PauseRequest{Until: string(until)},
	})
}

func (f *fixture) resumeReservation(hold fakekoha.Hold) servertest.Response {
	return f.server.SendRequest(servertest.Request{
		Method: http.MethodDelete,
		Path:   "/account/reservations/" + hold.ID.String() + "/pause",
		Token:  f.token,
	})
}

func TestReservationOnHoldShelfIsReadyForPickup(t *testing.T) {
	f := startFixture(t)
	f.koha.AddHold(fakekoha.Hold{MemberID: f.member.ID, Status: fakekoha.HoldWaiting, PickupDeadline: "2037-01-18"})

	actual := f.listReservations()[0]

	assert.Equal(t, api.ReservationStatusReadyForPickup, actual.Status)
	assert.Equal(t, new("2037-01-18"), actual.PickupDeadline)
	assert.Nil(t, actual.QueuePosition)
	assert.False(t, actual.Cancellable)
}

func TestReservationInTransitIsWaitingAndNotCancellable(t *testing.T) {
	f := startFixture(t)
	f.addHold(fakekoha.HoldInTransit)

	actual := f.listReservations()[0]

	assert.Equal(t, api.ReservationStatusWaiting, actual.Status)
	assert.True(t, actual.InTransit)
	assert.False(t, actual.Cancellable)
}

func TestQueuedReservationShowsNoPickupDeadlineForItsExpiryDate(t *testing.T) {
	f := startFixture(t)
	f.koha.AddHold(fakekoha.Hold{MemberID: f.member.ID, PickupDeadline: "2037-01-18"})

	assert.Nil(t, f.listReservations()[0].PickupDeadline)
}

func TestReservationFromDeskHasUnknownFeeThatMayHaveBeenCharged(t *testing.T) {
	f := startFixture(t)
	f.addHold(fakekoha.HoldQueued)

	actual := f.listReservations()[0]

	assert.Nil(t, actual.Fee)
	assert.True(t, actual.FeeCharged)
}

// addUnconfirmedOrder sends a reservation that gets no reply and that Koha does not apply.
func (f *fixture) addUnconfirmedOrder() fakekoha.ID {
	titleID := f.addReservableTitle()
	f.failOnce(fakekoha.RoutePlaceHold, fakekoha.Fault{Kind: fakekoha.FaultDown},
		func() servertest.Response { return f.postReservation(newReservationRequest(titleID)) })
	return titleID
}

func TestReservationFromDeskDoesNotInheritFeeOfEarlierLostOrder(t *testing.T) {
	f := startFixture(t)
	titleID := f.addUnconfirmedOrder()
	f.clock.Advance(48 * time.Hour)
	f.token = f.server.LogIn(f.member.CardNumber, password)
	f.koha.AddHold(fakekoha.Hold{MemberID: f.member.ID, TitleID: titleID})

	assert.Nil(t, f.listReservations()[0].Fee)
}

func TestCancelReservationRemovesQueuedReservation(t *testing.T) {
	f := startFixture(t)

	response := f.cancelReservation(f.addHold(fakekoha.HoldQueued).ID.String())

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.Empty(t, f.koha.ListHolds(f.member.ID))
}

func TestCancelReservationAnswersRepeatWithoutWrite(t *testing.T) {
	f := startFixture(t)
	hold := f.addHold(fakekoha.HoldQueued)
	f.cancelReservation(hold.ID.String())

	assert.Equal(t, http.StatusNoContent, f.cancelReservation(hold.ID.String()).Status)
	assert.Equal(t, 1, f.koha.CountWrites())
}

func TestCancelReservationWithLostReplySucceeds(t *testing.T) {
	f := startFixture(t)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultLostReply, Route: fakekoha.RouteCancelHold})

	assert.Equal(t, http.StatusNoContent, f.cancelReservation(f.addHold(fakekoha.HoldQueued).ID.String()).Status)
}

func TestCancelReservationFailsIfReservationRemains(t *testing.T) {
	f := startFixture(t)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultHTML, Route: fakekoha.RouteCancelHold})

	assert.Equal(t, http.StatusServiceUnavailable, f.cancelReservation(f.addHold(fakekoha.HoldQueued).ID.String()).Status)
}

func TestTitleCanBeReservedAgainAfterCancellingReservationWithLostReply(t *testing.T) {
	f := startFixture(t)
	request := newReservationRequest(f.addReservableTitle())
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultLostReply, Route: fakekoha.RoutePlaceHold, Count: 1})
	f.cancelReservation(f.placeReservation(request).ID)

	assert.Equal(t, http.StatusOK, f.postReservation(request).Status)
}

func TestChangesRejectForeignReservationID(t *testing.T) {
	f := startFixture(t)
	foreign := f.koha.AddHold(fakekoha.Hold{MemberID: f.addOtherMember().ID, Suspended: true})

	assert.Equal(t, http.StatusNotFound, f.cancelReservation(foreign.ID.String()).Status)
	assert.Equal(t, http.StatusNotFound, f.pauseReservation(foreign, f.koha.Today().AddDays(7)).Status)
	assert.Equal(t, http.StatusNotFound, f.resumeReservation(foreign).Status)
	assert.Zero(t, f.koha.CountWrites())
}

func TestChangesRefuseReservationThatHasLeftTheQueue(t *testing.T) {
	f := startFixture(t)
	for _, status := range []fakekoha.HoldStatus{fakekoha.HoldWaiting, fakekoha.HoldInTransit, fakekoha.HoldProcessing} {
		hold := f.addHold(status)

		assert.Equal(t, http.StatusConflict, f.cancelReservation(hold.ID.String()).Status, status)
		assert.Equal(t, http.StatusConflict, f.pauseReservation(hold, f.koha.Today().AddDays(7)).Status, status)
	}
	assert.Zero(t, f.koha.CountWrites())
}

func TestPauseReservationPausesUntilDate(t *testing.T) {
	f := startFixture(t)
	until := f.koha.Today().AddDays(14)

	actual := servertest.DecodeBody[api.ReservationReply](f.pauseReservation(f.addHold(fakekoha.HoldQueued), until)).Reservation

	require.True(t, actual.Paused)
	assert.Equal(t, new(string(until)), actual.PausedUntil)
}

func TestPauseReservationRejectsDateOutsideTheNextYear(t *testing.T) {
	f := startFixture(t)
	hold := f.addHold(fakekoha.HoldQueued)

	for _, until := range []fakekoha.Date{f.koha.Today(), f.koha.Today().AddDays(367), "2027-02-30"} {
		assert.Equal(t, http.StatusBadRequest, f.pauseReservation(hold, until).Status, until)
	}
}

func TestPauseReservationIsOffByDefault(t *testing.T) {
	f := startFixtureWithLibrary(t, "")

	response := f.pauseReservation(f.addHold(fakekoha.HoldQueued), f.koha.Today().AddDays(7))

	assert.Equal(t, "not_supported", response.DecodeError(http.StatusNotFound).Code)
}

func TestResumeReservationEndsPause(t *testing.T) {
	f := startFixture(t)
	hold := f.koha.AddHold(fakekoha.Hold{MemberID: f.member.ID, Suspended: true})

	assert.False(t, servertest.DecodeBody[api.ReservationReply](f.resumeReservation(hold)).Reservation.Paused)
	assert.False(t, f.koha.ListHolds(f.member.ID)[0].Suspended)
}
