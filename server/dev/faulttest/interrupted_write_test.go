package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/dev/harness"
	"leselicht/server/internal/httpapi/api"
)

// write is a request that Koha would apply twice.
type write struct {
	route      fakekoha.Route
	newRequest func(d *deployment, token string) harness.Request
	// assertAppliedOnce checks Koha's state and the reply to the request.
	assertAppliedOnce func(t *testing.T, d *deployment, reply harness.Response)
}

var writes = map[string]write{
	"renewal": {
		route:      fakekoha.RouteRenew,
		newRequest: (*deployment).newRenewalRequest,
		assertAppliedOnce: func(t *testing.T, d *deployment, reply harness.Response) {
			loan := d.koha.GetLoan(d.loan.ID)
			assert.Equal(t, 1, loan.RenewalCount)
			assert.Equal(t, new(string(loan.DueDate)), decodeBody[api.RenewalResultList](t, reply).Results[0].DueDate)
		},
	},
	"reservation": {
		route:      fakekoha.RoutePlaceHold,
		newRequest: (*deployment).newReservationRequest,
		assertAppliedOnce: func(t *testing.T, d *deployment, reply harness.Response) {
			assert.Len(t, d.koha.ListHolds(d.member.ID), 1)
			assert.Len(t, d.koha.ListFees(d.member.ID), 1)
			assert.Equal(t, new("1.00"), decodeBody[api.ReservationReply](t, reply).Reservation.Fee)
		},
	},
}

// blockedWrite is a write that has passed Koha's checks and is not yet applied.
type blockedWrite struct {
	write
	deployment *deployment
	server     *server
	request    harness.Request
	gate       *fakekoha.Gate
	reply      <-chan harness.Response
}

func (d *deployment) startBlockedWrite(kind write) blockedWrite {
	s := d.startServer()
	call, gate := kind.newRequest(d, d.logIn(s)), d.koha.AddGate(kind.route)
	reply := s.startRequest(call)
	gate.WaitForRequests(d.t, 1)
	return blockedWrite{write: kind, deployment: d, server: s, request: call, gate: gate, reply: reply}
}

// finishInKoha returns once Koha has applied the write.
func (w blockedWrite) finishInKoha() {
	w.gate.Release()
	waitUntil(w.deployment.t, func(c *assert.CollectT) { assert.Zero(c, w.deployment.koha.CountActiveCalls()) })
}

func runForEachWrite(t *testing.T, test func(t *testing.T, d *deployment, kind write)) {
	t.Parallel()
	for name, kind := range writes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, newDeployment(t), kind)
		})
	}
}

func TestWriteThatKohaAppliedAfterAKillIsNotRepeated(t *testing.T) {
	runForEachWrite(t, func(t *testing.T, d *deployment, kind write) {
		blocked := d.startBlockedWrite(kind)
		blocked.server.Kill()
		blocked.finishInKoha()

		actual := d.startServer().sendRequest(blocked.request)

		kind.assertAppliedOnce(t, d, actual)
	})
}

func TestWriteThatKohaStillProcessesAfterARestartIsNotRepeated(t *testing.T) {
	runForEachWrite(t, func(t *testing.T, d *deployment, kind write) {
		blocked := d.startBlockedWrite(kind)
		blocked.server.Kill()

		actual := d.startServer().sendRequest(blocked.request)

		assertUnavailable(t, blocked.request, actual)
		assert.Equal(t, 1, d.koha.CountWrites())
	})
}

func TestWriteIsNotRepeatedAfterMySQLLostItsLock(t *testing.T) {
	runForEachWrite(t, func(t *testing.T, d *deployment, kind write) {
		database := d.insertDatabaseProxy()
		blocked := d.startBlockedWrite(kind)
		database.stop()
		database.start()
		blocked.server.waitForSuccess(harness.NewGetRequest("/readyz", ""))

		blocked.server.sendRequest(blocked.request)
		blocked.finishInKoha()

		kind.assertAppliedOnce(t, d, <-blocked.reply)
	})
}

func TestShutdownCompletesOpenWrite(t *testing.T) {
	runForEachWrite(t, func(t *testing.T, d *deployment, kind write) {
		blocked := d.startBlockedWrite(kind)

		blocked.server.sendTermination()
		waitUntil(t, func(c *assert.CollectT) {
			assert.NotEqual(c, http.StatusOK, blocked.server.sendRequest(harness.NewGetRequest("/healthz", "")).Status)
		})
		blocked.gate.Release()

		kind.assertAppliedOnce(t, d, <-blocked.reply)
		assert.NoError(t, blocked.server.WaitForExit())
	})
}
