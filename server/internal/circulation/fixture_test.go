package circulation_test

import (
	"context"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/catalogsync"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

const (
	password = "geheim"
	// standardFees agrees with the fake Koha under HoldFeeWhenPlaced.
	standardFees = `
fees:
  reservation: { mode: always, standardAmount: "1.00", amountByCategory: { ERW: "1.00", KIND: "0.00" } }
`
	optionalFeatures = `
circulation: { loanHistory: true, reservations: { pause: true } }
`
)

// fixture is the whole server with a fake Koha and one signed-in member.
type fixture struct {
	t       *testing.T
	koha    *fakekoha.Koha
	server  *servertest.Server
	clock   *servertest.Clock
	options servertest.Options
	member  fakekoha.Member
	token   string
}

type fixtureOptions struct {
	libraryYAML string
	release     fakekoha.Release
	holdFeeMode fakekoha.HoldFeeMode
	// variables are added to the server's environment.
	variables map[string]string
}

func startFixture(t *testing.T) *fixture {
	t.Helper()
	return startFixtureWithLibrary(t, standardFees+optionalFeatures)
}

func startFixtureWithLibrary(t *testing.T, libraryYAML string) *fixture {
	t.Helper()
	return startCustomFixture(t, fixtureOptions{libraryYAML: libraryYAML, holdFeeMode: fakekoha.HoldFeeWhenPlaced})
}

// startCustomFixture also marks the test as parallel.
func startCustomFixture(t *testing.T, options fixtureOptions) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, clock: &servertest.Clock{}}
	f.koha = fakekoha.Start(t, fakekoha.Options{
		Now:         f.clock.Now,
		Release:     options.release,
		Preferences: fakekoha.Preferences{HoldFeeMode: options.holdFeeMode},
	})
	f.options = servertest.Options{
		Environment: servertest.NewKohaEnvironment(f.koha.URL, fakekoha.ClientID, fakekoha.ClientSecret),
		LibraryYAML: options.libraryYAML,
		Now:         f.clock.Now,
	}
	maps.Copy(f.options.Environment, options.variables)
	f.server = servertest.Start(t, f.options)
	f.member = f.koha.AddMember(fakekoha.Member{ID: 1, CardNumber: "A1000", Password: password, FirstName: "Anna", Surname: "Berg"})
	f.token = f.server.LogIn(f.member.CardNumber, password)
	return f
}

// startReplica returns the same fixture with a second server on the same database.
func (f *fixture) startReplica() *fixture {
	replica := *f
	replica.options.Environment["DATABASE_URL"] = f.server.Application.Config.DatabaseURL
	replica.server = servertest.Start(f.t, replica.options)
	return &replica
}

func (f *fixture) syncCatalog() {
	f.t.Helper()
	_, err := f.server.Application.Sync.Run(f.t.Context(), catalogsync.Options{})
	require.NoError(f.t, err)
}

func (f *fixture) updateMember(update func(*fakekoha.Member)) {
	f.koha.UpdateMember(f.member.ID, update)
}

func (f *fixture) addOtherMember() fakekoha.Member {
	return f.koha.AddMember(fakekoha.Member{})
}

func (f *fixture) addLoan() fakekoha.Loan {
	return f.koha.AddLoan(fakekoha.Loan{MemberID: f.member.ID})
}

func (f *fixture) addLoans(loanCount int) []fakekoha.Loan {
	loans := make([]fakekoha.Loan, loanCount)
	for index := range loans {
		loans[index] = f.addLoan()
	}
	return loans
}

// addRentalLoan adds a loan whose renewal costs 2.00.
func (f *fixture) addRentalLoan() fakekoha.Loan {
	return f.koha.AddLoan(fakekoha.Loan{MemberID: f.member.ID, CopyID: f.koha.AddCopy(fakekoha.Copy{ItemType: "BEST"}).ID})
}

func (f *fixture) addHold(status fakekoha.HoldStatus) fakekoha.Hold {
	return f.koha.AddHold(fakekoha.Hold{MemberID: f.member.ID, Status: status})
}

// lendCopy adds the copy and lends it to another member.
func (f *fixture) lendCopy(item fakekoha.Copy) fakekoha.Copy {
	item = f.koha.AddCopy(item)
	f.koha.AddLoan(fakekoha.Loan{MemberID: f.addOtherMember().ID, CopyID: item.ID})
	return item
}

// addReservableTitle adds a title whose only copy is on loan, and syncs the catalog.
func (f *fixture) addReservableTitle() fakekoha.ID {
	titleID := f.lendCopy(fakekoha.Copy{}).TitleID
	f.syncCatalog()
	return titleID
}

func (f *fixture) get(path string) servertest.Response {
	return f.server.Get(path, f.token)
}

func (f *fixture) listLoans() []api.Loan {
	return servertest.DecodeBody[api.LoanList](f.get("/account/loans")).Loans
}

func (f *fixture) listReservations() []api.Reservation {
	return servertest.DecodeBody[api.ReservationList](f.get("/account/reservations")).Reservations
}

// newRenewalRequest expects the loans as they are given, without a fee.
func newRenewalRequest(loans ...fakekoha.Loan) api.RenewalRequest {
	request := api.RenewalRequest{ExpectedLoans: &[]api.ExpectedLoan{}}
	for _, loan := range loans {
		request.LoanIds = append(request.LoanIds, loan.ID.String())
		*request.ExpectedLoans = append(*request.ExpectedLoans,
			api.ExpectedLoan{ID: loan.ID.String(), RenewalsUsed: loan.RenewalCount, RenewalFee: "0.00"})
	}
	return request
}

func (f *fixture) postRenewal(request api.RenewalRequest) servertest.Response {
	return f.server.Post("/account/renew", f.token, request)
}

func (f *fixture) renewLoans(request api.RenewalRequest) []api.RenewalResult {
	return servertest.DecodeBody[api.RenewalResultList](f.postRenewal(request)).Results
}

func (f *fixture) renewLoan(loan fakekoha.Loan) api.RenewalResult {
	return f.renewLoans(newRenewalRequest(loan))[0]
}

func (f *fixture) getRenewalCount(loan fakekoha.Loan) int {
	return f.koha.GetLoan(loan.ID).RenewalCount
}

func newReservationRequest(titleID fakekoha.ID) api.ReservationRequest {
	return api.ReservationRequest{TitleID: titleID.String(), Branch: "ZB", ExpectedFee: new("1.00")}
}

func (f *fixture) postReservation(request api.ReservationRequest) servertest.Response {
	return f.server.Post("/account/reservations", f.token, request)
}

func (f *fixture) placeReservation(request api.ReservationRequest) api.Reservation {
	return servertest.DecodeBody[api.ReservationReply](f.postReservation(request)).Reservation
}

func (f *fixture) cancelReservation(reservationID string) servertest.Response {
	return f.server.SendRequest(servertest.Request{Method: http.MethodDelete, Path: "/account/reservations/" + reservationID, Token: f.token})
}

// newShortContext gives a call to the service a deadline that is one second beyond its step's margin.
func (f *fixture) newShortContext(margin time.Duration) context.Context {
	ctx, cancel := context.WithTimeout(f.t.Context(), margin+time.Second)
	f.t.Cleanup(cancel)
	return ctx
}

func (f *fixture) waitUntilKohaIsIdle() {
	require.Eventually(f.t, func() bool { return f.koha.CountActiveCalls() == 0 }, 30*time.Second, time.Millisecond)
}

// sendConcurrently alternates between two instances. On a slow machine a request can time out waiting for the lock;
// it is then repeated, as the member is told to do.
func (f *fixture) sendConcurrently(requestCount int, send func(*fixture) servertest.Response) []servertest.Response {
	instances := []*fixture{f, f.startReplica()}
	responses := make([]servertest.Response, requestCount)
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() {
			instance := instances[index%len(instances)]
			responses[index] = send(instance)
			if strings.Contains(string(responses[index].Body), "ein anderer Vorgang") {
				responses[index] = send(instance)
			}
		})
	}
	requests.Wait()
	return responses
}
