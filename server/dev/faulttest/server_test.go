package faulttest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/httpapi/api"
)

// appClient has the app's timeout, so a late reply is an error.
var appClient = &http.Client{Timeout: 15 * time.Second}

// server is a running `leselicht serve`.
type server struct {
	*process
	url string
}

type request struct {
	method string
	path   string
	token  string
	body   []byte
}

// response has status 0 and the error as its body if no complete reply arrived.
type response struct {
	status int
	body   []byte
}

func connectToServer(p *process) *server {
	p.t.Helper()
	return &server{process: p, url: "http://" + p.waitForLog(`"msg":"listening".*"address":"([^"]+)"`)[1]}
}

func newGetRequest(path, token string) request {
	return request{method: http.MethodGet, path: path, token: token}
}

func newPostRequest[Body any](path, token string, body Body) request {
	encoded, err := json.Marshal(body)
	if err != nil {
		panic(err)
	}
	return request{method: http.MethodPost, path: path, token: token, body: encoded}
}

func (d *deployment) newLoginRequest() request {
	return newPostRequest("/auth/login", "", api.Credentials{CardNumber: d.member.CardNumber, Password: d.member.Password})
}

func (d *deployment) newRenewalRequest(token string) request {
	id := d.loan.ID.String()
	return newPostRequest("/account/renew", token, api.RenewalRequest{
		LoanIds:       []string{id},
		ExpectedLoans: &[]api.ExpectedLoan{{ID: id, RenewalsUsed: 0, RenewalFee: "0.00"}},
	})
}

func (d *deployment) newReservationRequest(token string) request {
	return newPostRequest("/account/reservations", token, api.ReservationRequest{
		TitleID: d.reservableTitleID.String(), Branch: "ZB", ExpectedFee: new("1.00"),
	})
}

// logIn returns the member's session token.
func (d *deployment) logIn(s *server) string {
	d.t.Helper()
	return decodeBody[api.Session](d.t, s.sendRequest(d.newLoginRequest())).SessionToken
}

func (s *server) sendRequest(call request) response {
	reply, err := s.exchange(call)
	if err != nil {
		return response{body: []byte(err.Error())}
	}
	return reply
}

// startRequest sends a request in the background.
func (s *server) startRequest(call request) <-chan response {
	replies := make(chan response, 1)
	go func() { replies <- s.sendRequest(call) }()
	return replies
}

func (s *server) exchange(call request) (response, error) {
	httpRequest, err := http.NewRequest(call.method, s.url+call.path, bytes.NewReader(call.body))
	if err != nil {
		return response{}, err
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	if call.token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+call.token)
	}
	httpResponse, err := appClient.Do(httpRequest)
	if err != nil {
		return response{}, err
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	return response{status: httpResponse.StatusCode, body: body}, err
}

// decodeBody requires status 200.
func decodeBody[Body any](t require.TestingT, reply response) Body {
	require.Equal(t, http.StatusOK, reply.status, "body: %s", reply.body)
	var body Body
	require.NoError(t, json.Unmarshal(reply.body, &body))
	return body
}

func (s *server) getSearchPage(t require.TestingT, query string, page int) api.SearchPage {
	return decodeBody[api.SearchPage](t, s.sendRequest(newGetRequest(fmt.Sprintf("/catalog/search?q=%s&page=%d", query, page), "")))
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
func (s *server) waitForSuccess(call request) {
	s.t.Helper()
	waitUntil(s.t, func(c *assert.CollectT) {
		actual := s.sendRequest(call)
		assert.Equal(c, http.StatusOK, actual.status, "%s: %s", call.path, actual.body)
	})
}

// assertUnavailable checks for a 503 with the server's own error JSON.
func assertUnavailable(t assert.TestingT, call request, actual response) {
	var body api.Error
	assert.Equal(t, http.StatusServiceUnavailable, actual.status, "%s %s: %s", call.method, call.path, actual.body)
	assert.NoError(t, json.Unmarshal(actual.body, &body))
	assert.NotEmpty(t, body.Message)
}
