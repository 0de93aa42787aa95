package httpapi_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/servertest"
)

func sendRequestsFrom(server *servertest.Server, forwardedAddress string, requestCount int) servertest.Response {
	var response servertest.Response
	for range requestCount {
		response = server.SendRequest(servertest.Request{
			Method: http.MethodGet, Path: "/healthz", Header: http.Header{"X-Forwarded-For": {forwardedAddress}},
		})
		if response.Status != http.StatusOK {
			break
		}
	}
	return response
}

func startRateLimitedServer(t *testing.T) *servertest.Server {
	return servertest.Start(t, servertest.Options{
		Environment: map[string]string{"REQUESTS_PER_SECOND": "1", "TRUSTED_PROXIES": "127.0.0.1"},
	})
}

func TestRequestPastRateLimitGets429ThatNamesTheLimit(t *testing.T) {
	t.Parallel()
	server := startRateLimitedServer(t)

	response := sendRequestsFrom(server, "192.0.2.1", 100)

	assert.Contains(t, response.DecodeError(http.StatusTooManyRequests).Message, "höchstens 1 pro Sekunde")
	assert.Equal(t, "1", response.Header.Get("Retry-After"))
}

func TestRateLimitOfOneAddressSparesAnother(t *testing.T) {
	t.Parallel()
	server := startRateLimitedServer(t)
	sendRequestsFrom(server, "192.0.2.1", 100)

	response := sendRequestsFrom(server, "192.0.2.2", 1)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestOversizedBodyGets413ThatNamesTheLimit(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, servertest.Options{})
	body := append([]byte(`{"password":"`), bytes.Repeat([]byte("a"), 70_000)...)

	response := server.Post("/auth/login", "", body)

	assert.Contains(t, response.DecodeError(http.StatusRequestEntityTooLarge).Message, "64 KiB")
}

func TestOversizedURLGets400ThatNamesTheLimit(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, servertest.Options{})

	response := server.Get("/catalog/availability?titleIds="+strings.Repeat("1", 100_000), "")

	assert.Contains(t, response.DecodeError(http.StatusBadRequest).Message, "48 KiB")
}
