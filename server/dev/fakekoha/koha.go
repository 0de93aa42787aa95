// Package fakekoha is a stateful stand-in for Koha's REST API, OAI-PMH server
// and cover script. It reproduces Koha's unsafe behaviour on purpose: it checks
// no ownership, matches ids as substrings, skips the OPAC's rules, charges
// without notice and applies a repeated write twice.
//
// The Add methods fill zero fields with defaults and return the stored value.
// A method that is given an unknown id panics.
package fakekoha

import (
	"cmp"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"
)

// Default OAuth2 credentials of the service account.
const (
	ClientID     = "fake-client-id"
	ClientSecret = "fake-client-secret"
)

// Options configures a Koha. The zero value is a working 25.11 fork.
type Options struct {
	Now          func() time.Time
	Release      Release
	Preferences  Preferences
	ClientID     string
	ClientSecret string

	// RecordedLatency delays each reply by the median measured on a real Koha.
	RecordedLatency bool
	// WorkerCount bounds the requests processed at once; 0 is unbounded.
	WorkerCount int

	// A nil slice selects the defaults.
	Branches   []Branch
	ItemTypes  []ItemType
	Categories []Category
}

// Koha is an http.Handler. Its methods are safe for concurrent use.
type Koha struct {
	// URL is the base address of both the REST API and the OPAC. Start sets it.
	URL string

	options   Options
	router    http.Handler
	workers   chan struct{}
	closed    chan struct{}
	closeOnce sync.Once

	mutex              sync.Mutex
	preferences        Preferences
	revokedPermissions map[Permission]bool
	tokenExpiries      map[string]time.Time
	branches           []*Branch
	itemTypes          []*ItemType
	categories         []*Category
	members            table[Member]
	titles             table[Title]
	deletedTitles      table[Title]
	copies             table[Copy]
	loans              table[Loan]
	holds              table[Hold]
	fees               table[Fee]
	faults             []*activeFault
	gates              []*Gate
	calls              []Call
	activeCallCount    int
	peakConcurrency    int
}

// New returns a Koha without members or titles.
func New(options Options) *Koha {
	if options.Now == nil {
		options.Now = time.Now
	}
	options.Release = cmp.Or(options.Release, ReleaseFork)
	options.ClientID = cmp.Or(options.ClientID, ClientID)
	options.ClientSecret = cmp.Or(options.ClientSecret, ClientSecret)

	k := &Koha{
		options:            options,
		closed:             make(chan struct{}),
		preferences:        options.Preferences,
		revokedPermissions: map[Permission]bool{},
		tokenExpiries:      map[string]time.Time{},
		branches:           cloneOrDefault(options.Branches, defaultBranches()),
		itemTypes:          cloneOrDefault(options.ItemTypes, defaultItemTypes()),
		categories:         cloneOrDefault(options.Categories, defaultCategories()),
	}
	if options.WorkerCount > 0 {
		k.workers = make(chan struct{}, options.WorkerCount)
	}
	k.router = k.newRouter()
	return k
}

// Start serves a new Koha on a loopback port until the test ends.
func Start(t testing.TB, options Options) *Koha {
	t.Helper()
	k := New(options)
	server := httptest.NewServer(k)
	k.URL = server.URL
	t.Cleanup(func() {
		k.Close()
		server.Close()
	})
	return k
}

// ServeHTTP implements http.Handler.
func (k *Koha) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	k.router.ServeHTTP(writer, request)
}

// Close ends the requests that a fault or a gate blocks.
func (k *Koha) Close() {
	k.closeOnce.Do(func() { close(k.closed) })
}

// Today returns the current date in Koha's time zone.
func (k *Koha) Today() Date {
	return toDate(k.now())
}

// now has whole seconds, like Koha's timestamp columns.
func (k *Koha) now() time.Time {
	return k.options.Now().Truncate(time.Second)
}

// lock acquires the mutex and returns its release, for `defer k.lock()()`.
func (k *Koha) lock() func() {
	k.mutex.Lock()
	return k.mutex.Unlock
}
