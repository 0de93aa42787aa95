package fakekoha

import (
	"slices"
	"sync"
	"testing"
	"time"
)

// FaultKind selects how a request fails.
type FaultKind string

const (
	// FaultDown closes the connection before the request is processed.
	FaultDown FaultKind = "down"
	// FaultHang neither processes nor answers the request.
	FaultHang FaultKind = "hang"
	// FaultHTML answers with a maintenance page; Status defaults to 200.
	FaultHTML FaultKind = "html"
	// FaultStatus answers with Koha's error JSON; Status defaults to 500.
	FaultStatus FaultKind = "status"
	// FaultTruncated processes the request and sends half of the body.
	FaultTruncated FaultKind = "truncated"
	// FaultLostReply processes the request and closes the connection.
	FaultLostReply FaultKind = "lost_reply"
	// FaultHangAfterWrite processes the request and never answers.
	FaultHangAfterWrite FaultKind = "hang_after_write"
	// FaultNoEffect reports the success of a write without applying it.
	FaultNoEffect FaultKind = "no_effect"
	// FaultMissingRow omits the last row of a list and keeps X-Total-Count.
	FaultMissingRow FaultKind = "missing_row"
)

// FaultKinds lists every FaultKind.
var FaultKinds = []FaultKind{
	FaultDown, FaultHang, FaultHTML, FaultStatus, FaultTruncated,
	FaultLostReply, FaultHangAfterWrite, FaultNoEffect, FaultMissingRow,
}

// Fault makes matching requests fail.
type Fault struct {
	Kind   FaultKind
	Route  Route // empty matches every route
	Page   int   // 1-based page of a REST or OAI-PMH list; 0 matches every page
	Skip   int   // matching requests that succeed before the first failure
	Count  int   // requests that fail; 0 is unlimited
	Status int
}

type activeFault struct {
	Fault
	matchCount int
	cleared    chan struct{}
}

// AddFault activates a fault. Where several match a request, the oldest applies.
func (k *Koha) AddFault(fault Fault) {
	defer k.lock()()
	k.faults = append(k.faults, &activeFault{Fault: fault, cleared: make(chan struct{})})
}

// ClearFaults removes all faults and closes the connections that hang.
func (k *Koha) ClearFaults() {
	defer k.lock()()
	for _, fault := range k.faults {
		close(fault.cleared)
	}
	k.faults = nil
}

// takeFault returns the zero value if no fault applies.
func (k *Koha) takeFault(route Route, request *request) activeFault {
	defer k.lock()()
	page := request.getInteger("_page", 1)
	if route == RouteOAI {
		page = k.getOAIPage(request)
	}
	for _, fault := range k.faults {
		if !matchesRoute(fault.Route, route) || (fault.Page != 0 && fault.Page != page) {
			continue
		}
		fault.matchCount++
		if fault.matchCount > fault.Skip && (fault.Count == 0 || fault.matchCount <= fault.Skip+fault.Count) {
			return *fault
		}
	}
	return activeFault{}
}

func matchesRoute(filter, route Route) bool {
	return filter == "" || filter == route
}

const gateTimeout = 30 * time.Second

// Gate blocks requests after Koha's checks, before a write is applied or a read
// is answered.
type Gate struct {
	route       Route
	arrivals    chan struct{}
	released    chan struct{}
	releaseOnce sync.Once
}

// AddGate blocks the requests of a route, or of all routes if route is empty.
func (k *Koha) AddGate(route Route) *Gate {
	defer k.lock()()
	gate := &Gate{route: route, arrivals: make(chan struct{}), released: make(chan struct{})}
	k.gates = append(k.gates, gate)
	return gate
}

// WaitForRequests returns once requestCount further requests have reached the gate.
func (g *Gate) WaitForRequests(t testing.TB, requestCount int) {
	t.Helper()
	timeout := time.After(gateTimeout)
	for arrivedCount := range requestCount {
		select {
		case <-g.arrivals:
		case <-timeout:
			t.Fatalf("%d of %d requests reached the gate of %q within %s", arrivedCount, requestCount, g.route, gateTimeout)
		}
	}
}

// Release lets the blocked requests and all later ones continue.
func (g *Gate) Release() {
	g.releaseOnce.Do(func() { close(g.released) })
}

func (k *Koha) passGates(route Route) {
	k.mutex.Lock()
	gates := slices.Clone(k.gates)
	k.mutex.Unlock()
	for _, gate := range gates {
		if matchesRoute(gate.route, route) {
			gate.block(k.closed)
		}
	}
}

func (g *Gate) block(closed <-chan struct{}) {
	arrivals := g.arrivals
	for {
		select {
		case arrivals <- struct{}{}:
			arrivals = nil // A request announces its arrival once.
		case <-g.released:
			return
		case <-closed:
			return
		}
	}
}
