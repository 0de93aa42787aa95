package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
)

func TestRenewalIsAnsweredInTimeIfMySQLHangsDuringIt(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	database := d.insertDatabaseProxy()
	s := d.startServer()
	token := d.logIn(s)
	gate := d.koha.AddGate(fakekoha.RouteRenew)
	replies := s.startRequest(d.newRenewalRequest(token))
	gate.WaitForRequests(t, 1)

	database.hang()
	gate.Release()

	actual := <-replies
	assert.Equal(t, http.StatusOK, actual.Status, "body: %s", actual.Body)
}

func TestServerStopsWithAnErrorIfMySQLHangsAtStart(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.insertDatabaseProxy().hang()

	p := d.launchServer()

	p.waitForLog("connect to MySQL")
	assert.Error(t, p.WaitForExit())
}
