package fakekoha_test

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
)

// recordingTime is when the recordings were made.
var recordingTime = time.Date(2027, time.January, 11, 2, 0, 0, 0, time.UTC)

// client calls a fake Koha as its service account.
type client struct {
	*fakekoha.Koha
	t     *testing.T
	token string
}

type response struct {
	status int
	header http.Header
	body   []byte
}

func startClient(t *testing.T, options fakekoha.Options) *client {
	t.Helper()
	if options.Now == nil {
		options.Now = func() time.Time { return recordingTime }
	}
	c := &client{Koha: fakekoha.Start(t, options), t: t}
	form := "grant_type=client_credentials&client_id=" + fakekoha.ClientID + "&client_secret=" + fakekoha.ClientSecret
	var grant struct {
		AccessToken string `json:"access_token"`
	}
	require.NoError(t, json.Unmarshal(c.call("POST", "/api/v1/oauth/token", form).body, &grant))
	c.token = grant.AccessToken
	c.ResetCalls()
	return c
}

func (c *client) newRequest(method, path, body string) *http.Request {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.URL+path, strings.NewReader(body))
	require.NoError(c.t, err)
	request.Header.Set("Authorization", "Bearer "+c.token)
	// On a reused connection the transport would resend a failed GET.
	request.Close = true
	return request
}

func sendRequest(request *http.Request) (response, error) {
	httpResponse, err := http.DefaultClient.Do(request)
	if err != nil {
		return response{}, err
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	return response{status: httpResponse.StatusCode, header: httpResponse.Header, body: body}, err
}

func (c *client) call(method, path, body string) response {
	c.t.Helper()
	actual, err := sendRequest(c.newRequest(method, path, body))
	require.NoError(c.t, err)
	return actual
}

// startCall sends a request in the background. The channel yields its status, or 0 on an error.
func (c *client) startCall(method, path, body string) <-chan int {
	request, status := c.newRequest(method, path, body), make(chan int, 1)
	go func() {
		actual, _ := sendRequest(request)
		status <- actual.status
	}()
	return status
}

func (c *client) listRows(path string) []map[string]json.RawMessage {
	c.t.Helper()
	var rows []map[string]json.RawMessage
	require.NoError(c.t, json.Unmarshal(c.call("GET", path, "").body, &rows))
	return rows
}

func (c *client) addLoan() fakekoha.Loan {
	return c.AddLoan(fakekoha.Loan{MemberID: c.AddMember(fakekoha.Member{}).ID})
}

func getRenewalPath(loan fakekoha.Loan) string {
	return "/api/v1/checkouts/" + loan.ID.String() + "/renewals"
}

func getHoldBody(memberID, titleID fakekoha.ID) string {
	return `{"pickup_library_id": "ZB", "patron_id": ` + memberID.String() + `, "biblio_id": ` + titleID.String() + `}`
}
