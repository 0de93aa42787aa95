package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/httpapi/api"
)

// Request is one call to the API.
type Request struct {
	Method string
	Path   string
	Token  string
	Header http.Header
	// Body is sent as it is if it is a []byte, and as JSON otherwise.
	Body any
}

// Response is a complete reply.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// SendRequest sends the request and checks the reply against openapi.yaml. Any goroutine may call it.
func (s *Server) SendRequest(request Request) Response {
	s.t.Helper()
	response, err := s.exchange(request)
	assert.NoError(s.t, err, "%s %s", request.Method, request.Path)
	return response
}

// Get sends a GET request. token may be empty.
func (s *Server) Get(path, token string) Response {
	s.t.Helper()
	return s.SendRequest(Request{Method: http.MethodGet, Path: path, Token: token})
}

// Post sends a POST request. token may be empty.
func (s *Server) Post(path, token string, body any) Response {
	s.t.Helper()
	return s.SendRequest(Request{Method: http.MethodPost, Path: path, Token: token, Body: body})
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

func (s *Server) exchange(request Request) (Response, error) {
	response := Response{t: s.t}
	httpRequest, err := s.buildHTTPRequest(request)
	if err != nil {
		return response, err
	}
	httpResponse, err := http.DefaultClient.Do(httpRequest)
	if err != nil {
		return response, err
	}
	defer httpResponse.Body.Close()
	response.Status, response.Header = httpResponse.StatusCode, httpResponse.Header
	if response.Body, err = io.ReadAll(httpResponse.Body); err != nil {
		return response, err
	}
	return response, validateResponse(httpRequest, response)
}

func (s *Server) buildHTTPRequest(request Request) (*http.Request, error) {
	body, isRaw := request.Body.([]byte)
	if !isRaw && request.Body != nil {
		var err error
		if body, err = json.Marshal(request.Body); err != nil {
			return nil, err
		}
	}
	httpRequest, err := http.NewRequestWithContext(s.t.Context(), request.Method, s.URL+request.Path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	if request.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	}
	maps.Copy(httpRequest.Header, request.Header)
	return httpRequest, nil
}
