package faulttest

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/dev/harness"
	"leselicht/server/internal/httpapi/api"
)

const (
	// requestsPerRoute brings far more requests than the server has slots for Koha calls.
	requestsPerRoute = 5
	// maxCallsWhileHanging is four slots, each used twice: a call times out after 10 s, a request after 13 s.
	maxCallsWhileHanging = 8
)

func (d *deployment) listAccountRequests(token string) []harness.Request {
	return []harness.Request{
		d.newLoginRequest(),
		harness.NewGetRequest("/account/profile", token),
		harness.NewGetRequest("/account/loans", token),
		harness.NewGetRequest("/account/reservations", token),
		harness.NewGetRequest("/account/fees", token),
		harness.NewGetRequest("/account/pickup-branches?titleId="+d.reservableTitleID.String(), token),
		d.newRenewalRequest(token),
		d.newReservationRequest(token),
	}
}

// The subtests are the phases of one outage, because a hanging Koha takes 13 s to observe.
func TestKohaOutage(t *testing.T) {
	t.Parallel()
	for _, kind := range []fakekoha.FaultKind{fakekoha.FaultHang, fakekoha.FaultDown, fakekoha.FaultHTML, fakekoha.FaultTruncated} {
		t.Run(string(kind), func(t *testing.T) {
			t.Parallel()
			d := newDeployment(t)
			s := d.startServer()
			requests := d.listAccountRequests(d.logIn(s))
			d.koha.AddFault(fakekoha.Fault{Kind: kind})
			d.koha.ResetCalls()
			repeatedRequests := slices.Repeat(requests, requestsPerRoute)
			var replies []<-chan harness.Response
			for _, call := range repeatedRequests {
				replies = append(replies, s.startRequest(call))
			}
			waitUntil(t, func(c *assert.CollectT) { assert.GreaterOrEqual(c, d.koha.CountCalls(), 4) })

			t.Run("search answers", func(t *testing.T) {
				assert.Equal(t, titleCount, s.getSearchPage(t, catalogQuery, 1).TotalCount)
			})
			t.Run("title detail falls back to the mirror", func(t *testing.T) {
				actual := decodeBody[api.TitleWithCopies](t, s.sendRequest(harness.NewGetRequest("/catalog/titles/1", "")))
				assert.False(t, actual.CopiesLive)
				assert.Len(t, actual.Copies, 1)
			})
			t.Run("server stays ready", func(t *testing.T) {
				assert.Equal(t, http.StatusOK, s.sendRequest(harness.NewGetRequest("/readyz", "")).Status)
			})
			t.Run("account routes answer 503 before the app's timeout", func(t *testing.T) {
				for index, call := range repeatedRequests {
					assertUnavailable(t, call, <-replies[index])
				}
			})
			if kind == fakekoha.FaultHang {
				t.Run("calls do not accumulate", func(t *testing.T) {
					assert.LessOrEqual(t, d.koha.CountCalls(), maxCallsWhileHanging)
				})
			}
			t.Run("every route recovers", func(t *testing.T) {
				d.koha.ClearFaults()
				for _, call := range requests {
					actual := s.sendRequest(call)
					assert.Equal(t, http.StatusOK, actual.Status, "%s %s: %s", call.Method, call.Path, actual.Body)
				}
			})
		})
	}
}

func TestServerStartsAndSearchesWhileKohaIsDown(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.runCommand("sync")
	d.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultDown})

	s := d.startServer()

	assert.Len(t, s.listTitleIDs(catalogQuery), titleCount)
}
