package fakekoha

import (
	"net/http"
	"net/url"
	"slices"
)

// Call is a request that the stand-in received.
type Call struct {
	Route  Route
	Path   string
	Query  url.Values
	Header http.Header
	Body   string
}

// ListCalls returns the calls of the given routes, or all calls, in order of arrival.
func (k *Koha) ListCalls(routes ...Route) []Call {
	defer k.lock()()
	return slices.DeleteFunc(slices.Clone(k.calls), func(call Call) bool {
		return len(routes) > 0 && !slices.Contains(routes, call.Route)
	})
}

// CountCalls returns the length of ListCalls.
func (k *Koha) CountCalls(routes ...Route) int {
	return len(k.ListCalls(routes...))
}

// CountWrites counts the calls that ask to change a loan or a hold.
func (k *Koha) CountWrites() int {
	return k.CountCalls(writeRoutes...)
}

// CountActiveCalls counts the calls that have arrived and not ended.
func (k *Koha) CountActiveCalls() int {
	defer k.lock()()
	return k.activeCallCount
}

// GetPeakConcurrency returns the highest CountActiveCalls since ResetCalls.
func (k *Koha) GetPeakConcurrency() int {
	defer k.lock()()
	return k.peakConcurrency
}

// ResetCalls empties the call log.
func (k *Koha) ResetCalls() {
	defer k.lock()()
	k.calls = nil
	k.peakConcurrency = k.activeCallCount
}

func (k *Koha) beginCall(route Route, request *request) {
	defer k.lock()()
	k.calls = append(k.calls, Call{
		Route:  route,
		Path:   request.URL.Path,
		Query:  request.query,
		Header: request.Header,
		Body:   string(request.body),
	})
	k.activeCallCount++
	k.peakConcurrency = max(k.peakConcurrency, k.activeCallCount)
}

func (k *Koha) endCall() {
	defer k.lock()()
	k.activeCallCount--
}
