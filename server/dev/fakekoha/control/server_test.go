package control_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/dev/fakekoha/control"
)

const (
	memberID       = 1
	memberAndTitle = `{"cardNumber": "A1234", "titleId": "1"}`
)

// desk controls a library with one member and one copy.
type desk struct {
	server *control.Server
	koha   *fakekoha.Koha
}

func newDesk(t *testing.T) *desk {
	d := &desk{}
	server, err := control.NewServer(func() (*fakekoha.Koha, error) {
		d.koha = fakekoha.New(fakekoha.Options{})
		d.koha.AddMember(fakekoha.Member{ID: memberID, CardNumber: "A1234"})
		d.koha.AddCopy(fakekoha.Copy{})
		return d.koha, nil
	})
	require.NoError(t, err)
	d.server = server
	return d
}

func (d *desk) post(path, body string) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	d.server.ServeHTTP(recorder, httptest.NewRequest(http.MethodPost, path, strings.NewReader(body)))
	return recorder
}

func TestReadyForPickupPutsReservationOnHoldShelf(t *testing.T) {
	d := newDesk(t)
	d.post("/_control/reserve", memberAndTitle)

	d.post("/_control/ready-for-pickup", memberAndTitle)

	assert.Equal(t, fakekoha.HoldWaiting, d.koha.ListHolds(memberID)[0].Status)
}

func TestCheckOutTurnsReservationIntoLoan(t *testing.T) {
	d := newDesk(t)
	d.post("/_control/reserve", memberAndTitle)

	d.post("/_control/check-out", memberAndTitle)

	assert.Empty(t, d.koha.ListHolds(memberID))
	assert.Len(t, d.koha.ListLoans(memberID), 1)
}

func TestUnknownTitleIsNamedInTheError(t *testing.T) {
	actual := newDesk(t).post("/_control/check-out", `{"cardNumber": "A1234", "titleId": "7"}`)

	assert.Equal(t, http.StatusBadRequest, actual.Code)
	assert.Equal(t, "no title has titleId 7\n", actual.Body.String())
}

func TestResetEndsFaults(t *testing.T) {
	d := newDesk(t)
	d.post("/_control/add-fault", `{"kind": "status", "status": 503}`)
	require.Equal(t, http.StatusServiceUnavailable, d.post("/cgi-bin/koha/oai.pl?verb=Identify", "").Code)

	d.post("/_control/reset", "")

	assert.Equal(t, http.StatusOK, d.post("/cgi-bin/koha/oai.pl?verb=Identify", "").Code)
}
