package servertest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/harness"
	"leselicht/server/internal/httpapi/api"
)

// Request is one call to the API.
type Request = harness.Request

// Response is a complete reply.
type Response struct {
	harness.Response
	t testing.TB
}

// SendRequest sends the request and checks the reply against openapi.yaml. Any goroutine may call it.
func (s *Server) SendRequest(request Request) Response {
	s.t.Helper()
	response, err := s.client.SendRequest(s.t.Context(), request)
	if err == nil {
		err = validateResponse(request, response)
	}
	assert.NoError(s.t, err, "%s %s", request.Method, request.Path)
	return Response{Response: response, t: s.t}
}

// Get sends a GET request. token may be empty.
func (s *Server) Get(path, token string) Response {
	s.t.Helper()
	return s.SendRequest(harness.NewGetRequest(path, token))
}

// Post sends a POST request. token may be empty.
func (s *Server) Post(path, token string, body any) Response {
	s.t.Helper()
	return s.SendRequest(harness.NewPostRequest(path, token, body))
}

// LogIn signs a member in and returns the token.
func (s *Server) LogIn(cardNumber, password string) string {
	s.t.Helper()
	response := s.Post("/auth/login", "", api.Credentials{CardNumber: cardNumber, Password: password})
	return DecodeBody[api.Session](response).SessionToken
}

// DecodeBody requires status 200 and returns the decoded body.
func DecodeBody[T any](response Response) T {
	response.t.Helper()
	require.Equal(response.t, http.StatusOK, response.Status, "body: %s", response.Body)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// DecodeError requires expectedStatus and returns the error in the body.
func (r Response) DecodeError(expectedStatus int) api.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}
