package httpapi_test

import (
	"net"
	"net/http"
	"net/http/httptest"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

func TestMalformedRequests(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, servertest.Options{})
	cases := map[string]struct {
		request         servertest.Request
		expectedMessage string
	}{
		"page is no number":    {servertest.Request{Method: "GET", Path: "/catalog/search?page=x"}, "„page“"},
		"titleIds is missing":  {servertest.Request{Method: "GET", Path: "/catalog/availability"}, "„titleIds“"},
		"body is no JSON":      {servertest.Request{Method: "POST", Path: "/auth/login", Body: []byte("a=b")}, "JSON"},
		"field has wrong type": {servertest.Request{Method: "POST", Path: "/auth/login", Body: []byte(`{"cardNumber":1}`)}, "„cardNumber“"},
	}
	for name, testCase := range cases {
		t.Run(name+" is 400 and names the cause", func(t *testing.T) {
			response := server.SendRequest(testCase.request)

			assert.Contains(t, response.DecodeError(http.StatusBadRequest).Message, testCase.expectedMessage)
		})
	}
}

func TestUnknownRouteAnswersWithErrorJSON(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, servertest.Options{})

	response := server.Get("/unknown", "")

	assert.Equal(t, "not_found", response.DecodeError(http.StatusNotFound).Code)
}

func TestLoginWithoutILSIs503(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, servertest.Options{})

	response := server.Post("/auth/login", "", api.Credentials{CardNumber: "A12345", Password: "secret"})

	assert.Equal(t, "ils_unavailable", response.DecodeError(http.StatusServiceUnavailable).Code)
}

func TestRequestIDInReplyMatchesTheLog(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, servertest.Options{})

	response := server.Get("/healthz", "")

	assert.Contains(t, server.Log.String(), `"request_id":"`+response.Header.Get("X-Request-Id")+`"`)
}

func TestLogOmitsPathAndQuery(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, servertest.Options{})

	server.Get("/catalog/titles/private-id?q=private-query", "")
	server.Get("/catalog/search?page=private-page", "")
	server.Get("/private-path", "")

	assert.NotContains(t, server.Log.String(), "private")
}

// brokenConnection fails like the connection of a client that has gone.
type brokenConnection struct {
	*httptest.ResponseRecorder
}

func (brokenConnection) Write([]byte) (int, error) {
	return 0, &net.OpError{Op: "write", Net: "tcp", Addr: &net.TCPAddr{IP: net.ParseIP("192.0.2.7")}, Err: syscall.EPIPE}
}

func TestLogOmitsAddressOfBrokenConnection(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, servertest.Options{})

	server.Instance.Handler.ServeHTTP(brokenConnection{httptest.NewRecorder()}, httptest.NewRequest(http.MethodGet, "/healthz", nil))

	assert.NotContains(t, server.Log.String(), "192.0.2.7")
}
