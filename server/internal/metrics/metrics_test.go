package metrics_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

func scrapeMetrics(server *servertest.Server) string {
	return assert.HTTPBody(server.Application.Metrics.NewHandler().ServeHTTP, http.MethodGet, "/metrics", nil)
}

func TestRequestsAreCountedByRoutePattern(t *testing.T) {
	server := servertest.Start(t, servertest.Options{})

	server.Get("/catalog/titles/4711", "")

	assert.Contains(t, scrapeMetrics(server),
		`leselicht_http_request_duration_seconds_count{method="GET",route="/catalog/titles/:id",status="404"} 1`)
}

func TestFailedILSCallIsCounted(t *testing.T) {
	koha := fakekoha.Start(t, fakekoha.Options{})
	koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus})
	server := servertest.Start(t, servertest.Options{
		Environment: servertest.NewKohaEnvironment(koha.URL, fakekoha.ClientID, fakekoha.ClientSecret),
	})

	server.Post("/auth/login", "", api.Credentials{CardNumber: "A12345", Password: "secret"})

	assert.Contains(t, scrapeMetrics(server), "leselicht_ils_errors_total 1\n")
}

func TestAPIAddressServesNoMetrics(t *testing.T) {
	server := servertest.Start(t, servertest.Options{})

	assert.Equal(t, http.StatusNotFound, server.Get("/metrics", "").Status)
}
