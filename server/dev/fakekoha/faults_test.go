package fakekoha_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
)

func TestFaultDecidesReplyAndEffectOfWrite(t *testing.T) {
	const connectionError = 0
	for kind, expected := range map[fakekoha.FaultKind]struct{ status, renewalCount int }{
		fakekoha.FaultDown:      {connectionError, 0},
		fakekoha.FaultHTML:      {http.StatusOK, 0},
		fakekoha.FaultStatus:    {http.StatusInternalServerError, 0},
		fakekoha.FaultLostReply: {connectionError, 1},
		fakekoha.FaultNoEffect:  {http.StatusCreated, 0},
	} {
		t.Run(string(kind), func(t *testing.T) {
			c := startClient(t, fakekoha.Options{})
			loan := c.addLoan()
			c.AddFault(fakekoha.Fault{Kind: kind})

			actualStatus := <-c.startCall("POST", getRenewalPath(loan), "")

			assert.Equal(t, expected.status, actualStatus)
			assert.Equal(t, expected.renewalCount, c.GetLoan(loan.ID).RenewalCount)
		})
	}
}

func TestTruncatedReplyFailsWhileBodyIsRead(t *testing.T) {
	c := startClient(t, fakekoha.Options{})
	c.AddFault(fakekoha.Fault{Kind: fakekoha.FaultTruncated})

	actual, err := sendRequest(c.newRequest("GET", "/api/v1/libraries", ""))

	assert.Equal(t, http.StatusOK, actual.status)
	assert.ErrorContains(t, err, "unexpected EOF")
}

func TestClearFaultsEndsHangingRequest(t *testing.T) {
	c := startClient(t, fakekoha.Options{})
	c.AddFault(fakekoha.Fault{Kind: fakekoha.FaultHangAfterWrite})
	gate := c.AddGate(fakekoha.RouteRenew)
	status := c.startCall("POST", getRenewalPath(c.addLoan()), "")
	gate.WaitForRequests(t, 1)
	gate.Release()

	c.ClearFaults()

	assert.Zero(t, <-status)
}

func TestFaultAppliesAfterSkipForCountRequests(t *testing.T) {
	c := startClient(t, fakekoha.Options{})
	c.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Route: fakekoha.RouteLibraries, Skip: 1, Count: 2})

	var actual []int
	for range 4 {
		actual = append(actual, c.call("GET", "/api/v1/libraries", "").status)
	}

	assert.Equal(t, []int{200, 500, 500, 200}, actual)
}

func TestFaultAppliesToItsPageOnly(t *testing.T) {
	c := startClient(t, fakekoha.Options{})
	c.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Page: 2})

	assert.Equal(t, http.StatusOK, c.call("GET", "/api/v1/libraries?_page=1", "").status)
	assert.Equal(t, http.StatusInternalServerError, c.call("GET", "/api/v1/libraries?_page=2", "").status)
}

func TestMissingRowFaultShortensList(t *testing.T) {
	c := startClient(t, fakekoha.Options{})
	c.AddFault(fakekoha.Fault{Kind: fakekoha.FaultMissingRow})

	assert.Len(t, c.listRows("/api/v1/libraries"), 2)
	assert.Equal(t, "3", c.call("GET", "/api/v1/libraries", "").header.Get("X-Total-Count"))
}
