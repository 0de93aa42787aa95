package faulttest

import (
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/harness"
	"leselicht/server/internal/httpapi/api"
)

// server is a running `leselicht serve`.
type server struct {
	*process
	client *harness.Client
}

func connectToServer(p *process) *server {
	p.t.Helper()
	return &server{process: p, client: harness.NewClient(p.waitForLog(`"msg":"listening".*"address":"([^"]+)"`)[1])}
}

func (d *deployment) newLoginRequest() harness.Request {
	return harness.NewPostRequest("/auth/login", "", api.Credentials{CardNumber: d.member.CardNumber, Password: d.member.Password})
}

func (d *deployment) newRenewalRequest(token string) harness.Request {
	id := d.loan.ID.String()
	return harness.NewPostRequest("/account/renew", token, api.RenewalRequest{
		LoanIds:       []string{id},
		ExpectedLoans: &[]api.ExpectedLoan{{ID: id, RenewalsUsed: 0, RenewalFee: "0.00"}},
	})
}

func (d *deployment) newReservationRequest(token string) harness.Request {
	return harness.NewPostRequest("/account/reservations", token, api.ReservationRequest{
		TitleID: d.reservableTitleID.String(), Branch: "ZB", ExpectedFee: new("1.00"),
	})
}

// logIn returns the member's session token.
func (d *deployment) logIn(s *server) string {
	d.t.Helper()
	return decodeBody[api.Session](d.t, s.sendRequest(d.newLoginRequest())).SessionToken
}

// sendRequest returns status 0 and the error as the body if no complete reply arrives.
func (s *server) sendRequest(call harness.Request) harness.Response {
	reply, err := s.client.SendRequest(s.t.Context(), call)
	if err != nil {
		return harness.Response{Body: []byte(err.Error())}
	}
	return reply
}

// startRequest sends a request in the background.
func (s *server) startRequest(call harness.Request) <-chan harness.Response {
	replies := make(chan harness.Response, 1)
	go func() { replies <- s.sendRequest(call) }()
	return replies
}

// decodeBody requires status 200.
func decodeBody[Body any](t require.TestingT, reply harness.Response) Body {
	require.Equal(t, http.StatusOK, reply.Status, "body: %s", reply.Body)
	var body Body
	require.NoError(t, json.Unmarshal(reply.Body, &body))
	return body
}

func (s *server) getSearchPage(t require.TestingT, query string, page int) api.SearchPage {
	return decodeBody[api.SearchPage](t, s.sendRequest(harness.NewGetRequest(fmt.Sprintf("/catalog/search?q=%s&page=%d", query, page), "")))
}

// listTitleIDs returns the hits of all pages, in order.
func (s *server) listTitleIDs(query string) []string {
	var ids []string
	for page, hasMore := 1, true; hasMore; page++ {
		result := s.getSearchPage(s.t, query, page)
		for _, title := range result.Titles {
			ids = append(ids, title.ID)
		}
		hasMore = result.HasMore
	}
	return ids
}

func (s *server) waitForTitleCount(query string, expected int) {
	s.t.Helper()
	waitUntil(s.t, func(c *assert.CollectT) { assert.Equal(c, expected, s.getSearchPage(c, query, 1).TotalCount) })
}

// waitForSuccess repeats a request until it is answered with 200.
func (s *server) waitForSuccess(call harness.Request) {
	s.t.Helper()
	waitUntil(s.t, func(c *assert.CollectT) {
		actual := s.sendRequest(call)
		assert.Equal(c, http.StatusOK, actual.Status, "%s: %s", call.Path, actual.Body)
	})
}

// assertUnavailable checks for a 503 with the server's own error JSON.
func assertUnavailable(t assert.TestingT, call harness.Request, actual harness.Response) {
	var body api.Error
	assert.Equal(t, http.StatusServiceUnavailable, actual.Status, "%s %s: %s", call.Method, call.Path, actual.Body)
	assert.NoError(t, json.Unmarshal(actual.Body, &body))
	assert.NotEmpty(t, body.Message)
}
