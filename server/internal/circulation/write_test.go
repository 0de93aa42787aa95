package circulation_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/circulation"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

var lostReplyFaults = []fakekoha.FaultKind{fakekoha.FaultLostReply, fakekoha.FaultTruncated}

func TestConcurrentIdenticalRenewalsOverTwoInstancesHaveOneEffect(t *testing.T) {
	f := startFixture(t)
	loan := f.addRentalLoan()

	responses := f.sendConcurrently(50, func(instance *fixture) servertest.Response {
		return instance.postRenewal(newRentalRenewalRequest(loan))
	})

	for _, response := range responses {
		assert.Equal(t, new(1), servertest.DecodeBody[api.RenewalResultList](response).Results[0].RenewalsUsed)
	}
	assert.Equal(t, 1, f.koha.CountWrites())
	assert.Len(t, f.koha.ListFees(f.member.ID), 1)
}

func TestConcurrentIdenticalReservationsOverTwoInstancesHaveOneEffect(t *testing.T) {
	f := startFixture(t)
	f.koha.UpdateItemType("BUCH", func(itemType *fakekoha.ItemType) { itemType.HoldsPerRecord = 99 })
	request := newReservationRequest(f.addReservableTitle())

	responses := f.sendConcurrently(50, func(instance *fixture) servertest.Response { return instance.postReservation(request) })

	holds := f.koha.ListHolds(f.member.ID)
	require.Len(t, holds, 1)
	assert.Len(t, f.koha.ListFees(f.member.ID), 1)
	for _, response := range responses {
		assert.Equal(t, holds[0].ID.String(), servertest.DecodeBody[api.ReservationReply](response).Reservation.ID)
	}
}

func TestRenewalWithLostReplyIsReportedAsRenewed(t *testing.T) {
	for _, kind := range lostReplyFaults {
		t.Run(string(kind), func(t *testing.T) {
			f := startFixture(t)
			f.koha.AddFault(fakekoha.Fault{Kind: kind, Route: fakekoha.RouteRenew})

			assert.Equal(t, new(1), f.renewLoan(f.addLoan()).RenewalsUsed)
			assert.Equal(t, 1, f.koha.CountWrites())
		})
	}
}

func TestReservationWithLostReplyIsReportedAsPlaced(t *testing.T) {
	for _, kind := range lostReplyFaults {
		t.Run(string(kind), func(t *testing.T) {
			f := startFixture(t)
			f.koha.AddFault(fakekoha.Fault{Kind: kind, Route: fakekoha.RoutePlaceHold})

			assert.Equal(t, new("1.00"), f.placeReservation(newReservationRequest(f.addReservableTitle())).Fee)
			assert.Equal(t, 1, f.koha.CountWrites())
		})
	}
}

func TestRepeatDoesNotDoubleRenewalThatKohaAppliesAfterTheTimeout(t *testing.T) {
	f := startFixture(t)
	loan := f.addLoan()
	replica := f.startReplica()
	gate := f.koha.AddGate(fakekoha.RouteRenew)
	_, err := f.server.Application.Circulation.RenewLoans(
		f.newShortContext(circulation.LockWaitMargin), f.member.ID.String(), []string{loan.ID.String()}, nil)
	require.ErrorIs(t, err, domain.ErrWritePending)

	earlyRepeat := replica.postRenewal(newRenewalRequest(loan))
	gate.Release()
	f.waitUntilKohaIsIdle()

	assert.Contains(t, earlyRepeat.DecodeError(http.StatusServiceUnavailable).Message, "noch nicht bestätigt")
	assert.Equal(t, new(1), replica.renewLoan(loan).RenewalsUsed)
	assert.Equal(t, 1, f.koha.CountWrites())
}

func TestRepeatDoesNotDoubleReservationThatKohaAppliesAfterTheTimeout(t *testing.T) {
	f := startFixture(t)
	request := newReservationRequest(f.addReservableTitle())
	replica := f.startReplica()
	gate := f.koha.AddGate(fakekoha.RoutePlaceHold)
	_, err := f.server.Application.Circulation.PlaceReservation(f.newShortContext(circulation.LockWaitMargin),
		f.member.ID.String(), circulation.ReservationRequest{TitleID: request.TitleID, PickupBranchID: request.Branch})
	require.ErrorIs(t, err, domain.ErrWritePending)

	earlyRepeat := replica.postReservation(request)
	gate.Release()
	f.waitUntilKohaIsIdle()

	assert.Equal(t, http.StatusServiceUnavailable, earlyRepeat.Status)
	assert.Equal(t, new("1.00"), replica.placeReservation(request).Fee)
	assert.Equal(t, 1, f.koha.CountWrites())
}

func TestRepeatIsBlockedOnlyIfKohaMayStillBeProcessing(t *testing.T) {
	cases := map[string]struct {
		fault          fakekoha.Fault
		expectedStatus int
	}{
		"connection closed": {fakekoha.Fault{Kind: fakekoha.FaultDown}, http.StatusServiceUnavailable},
		"gateway timeout":   {fakekoha.Fault{Kind: fakekoha.FaultHTML, Status: http.StatusGatewayTimeout}, http.StatusServiceUnavailable},
		"maintenance page":  {fakekoha.Fault{Kind: fakekoha.FaultHTML}, http.StatusOK},
		"internal error":    {fakekoha.Fault{Kind: fakekoha.FaultStatus}, http.StatusOK},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			request := newRenewalRequest(f.addLoan())
			f.failOnce(fakekoha.RouteRenew, testCase.fault, func() servertest.Response { return f.postRenewal(request) })

			assert.Equal(t, testCase.expectedStatus, f.postRenewal(request).Status)
		})
	}
}

// failOnce sends a request while the route has the fault, and requires an outage.
func (f *fixture) failOnce(route fakekoha.Route, fault fakekoha.Fault, send func() servertest.Response) {
	fault.Route = route
	f.koha.AddFault(fault)
	send().DecodeError(http.StatusServiceUnavailable)
	f.koha.ClearFaults()
}

func TestWriteThatKohaNeverAppliedCanBeRepeatedAfterItsTTL(t *testing.T) {
	f := startFixture(t)
	loan := f.addLoan()
	f.failOnce(fakekoha.RouteRenew, fakekoha.Fault{Kind: fakekoha.FaultDown},
		func() servertest.Response { return f.postRenewal(newRenewalRequest(loan)) })

	f.clock.Advance(circulation.PendingWriteTTL)

	assert.True(t, f.renewLoan(loan).Ok)
}

func TestRenewLoansStopsSendingAfterWriteWithoutReply(t *testing.T) {
	f := startFixture(t)
	request := newRenewalRequest(f.addLoans(20)...)

	f.failOnce(fakekoha.RouteRenew, fakekoha.Fault{Kind: fakekoha.FaultDown}, func() servertest.Response { return f.postRenewal(request) })

	assert.LessOrEqual(t, f.koha.CountWrites(), 3)
}

func TestDisconnectDoesNotInterruptWrites(t *testing.T) {
	f := startFixture(t)
	request := newRenewalRequest(f.addLoans(5)...)
	gate := f.koha.AddGate(fakekoha.RouteRenew)
	ctx, disconnect := context.WithCancel(t.Context())
	renewalErrors := make(chan error)
	go func() {
		_, err := f.server.Application.Circulation.RenewLoans(ctx, f.member.ID.String(), request.LoanIds, nil)
		renewalErrors <- err
	}()
	gate.WaitForRequests(t, 1)

	disconnect()
	gate.Release()

	require.NoError(t, <-renewalErrors)
	assert.Equal(t, 5, f.koha.CountWrites())
}

func TestWriteGivesUpIfAccountStaysLocked(t *testing.T) {
	f := startFixture(t)
	hold := f.addHold(fakekoha.HoldQueued)
	release, err := f.server.Application.Database.Locker.TryLock(t.Context(), "account/"+f.member.ID.String())
	require.NoError(t, err)
	defer release()

	err = f.server.Application.Circulation.CancelReservation(
		f.newShortContext(circulation.LockWaitMargin), f.member.ID.String(), hold.ID.String())

	require.ErrorIs(t, err, domain.ErrLockBusy)
	assert.Zero(t, f.koha.CountWrites())
}

func TestWriteIsRepeatedOnceWithNewTokenAfterExpiry(t *testing.T) {
	f := startFixture(t)
	loan := f.addLoan()
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Status: http.StatusUnauthorized, Route: fakekoha.RouteRenew, Count: 1})

	assert.Equal(t, new(1), f.renewLoan(loan).RenewalsUsed)
}

func TestWriteIsNotSentTooCloseToTheDeadline(t *testing.T) {
	f := startFixture(t)
	loanIDs := []string{f.addLoan().ID.String()}
	ctx := f.newShortContext(circulation.LockWaitMargin)
	gate := f.koha.AddGate(fakekoha.RoutePatronLoans)
	lastStartCtx, cancel := circulation.WithMargin(ctx, circulation.WriteStartMargin)
	defer cancel()
	context.AfterFunc(lastStartCtx, gate.Release)

	_, err := f.server.Application.Circulation.RenewLoans(ctx, f.member.ID.String(), loanIDs, nil)

	require.ErrorContains(t, err, "deadline is too close")
	assert.Zero(t, f.koha.CountWrites())
}
