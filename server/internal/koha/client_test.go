package koha_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/koha"
)

func newTestConfig(t *testing.T, baseURL string) koha.Config {
	location, err := time.LoadLocation("Europe/Berlin")
	require.NoError(t, err)
	return koha.Config{
		BaseURL: baseURL, OPACURL: baseURL, ClientID: fakekoha.ClientID, ClientSecret: fakekoha.ClientSecret, Location: location,
	}
}

// startClient returns a client for a fake Koha that has the member "1".
func startClient(t *testing.T, options fakekoha.Options) (*koha.Client, *fakekoha.Koha) {
	fake := fakekoha.Start(t, options)
	fake.AddMember(fakekoha.Member{ID: 1, CardNumber: "A1000"})
	return koha.NewClient(newTestConfig(t, fake.URL), &http.Client{}), fake
}

func readMemberConcurrently(ctx context.Context, client *koha.Client, callCount int) (wait func() []error) {
	errs := make([]error, callCount)
	var calls sync.WaitGroup
	for index := range errs {
		calls.Go(func() { _, errs[index] = client.GetMember(ctx, "1") })
	}
	return func() []error {
		calls.Wait()
		return errs
	}
}

func TestClientSharesOneTokenAmongConcurrentCalls(t *testing.T) {
	client, fake := startClient(t, fakekoha.Options{})

	assert.Equal(t, make([]error, 20), readMemberConcurrently(t.Context(), client, 20)())
	assert.Equal(t, 1, fake.CountCalls(fakekoha.RouteToken))
}

func TestClientReplacesExpiredTokenOnce(t *testing.T) {
	client, fake := startClient(t, fakekoha.Options{})
	readMemberConcurrently(t.Context(), client, 1)()
	fake.ExpireTokens()

	assert.Equal(t, make([]error, 20), readMemberConcurrently(t.Context(), client, 20)())
	assert.Equal(t, 2, fake.CountCalls(fakekoha.RouteToken))
}

func TestClientSendsNoFurtherCallsWhileAbandonedOnesHang(t *testing.T) {
	client, fake := startClient(t, fakekoha.Options{})
	gate := fake.AddGate(fakekoha.RoutePatron)
	ctx, cancel := context.WithCancel(t.Context())
	wait := readMemberConcurrently(ctx, client, 20)
	gate.WaitForRequests(t, koha.DefaultMaxConcurrentCalls)
	cancel()
	wait()

	shortCtx, cancelShort := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancelShort()
	readMemberConcurrently(shortCtx, client, 20)()

	assert.Equal(t, koha.DefaultMaxConcurrentCalls, fake.CountCalls(fakekoha.RoutePatron))
}

func TestClientTimesOutCallThatHangs(t *testing.T) {
	fake := fakekoha.Start(t, fakekoha.Options{})
	fake.AddFault(fakekoha.Fault{Kind: fakekoha.FaultHang})
	config := newTestConfig(t, fake.URL)
	config.CallTimeout = 50 * time.Millisecond

	_, err := koha.NewClient(config, &http.Client{}).GetMember(t.Context(), "1")

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestClientErrorOmitsCardNumberOfTheURL(t *testing.T) {
	client, fake := startClient(t, fakekoha.Options{})
	fake.AddFault(fakekoha.Fault{Kind: fakekoha.FaultDown, Route: fakekoha.RoutePatrons})

	_, err := client.FindMember(t.Context(), "A1000")

	require.ErrorContains(t, err, "Koha GET /patrons")
	assert.NotContains(t, err.Error(), "A1000")
}

func TestClientDoesNotMistakeTokenErrorForAnswerToItsCall(t *testing.T) {
	client, fake := startClient(t, fakekoha.Options{})
	fake.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Status: http.StatusNotFound, Route: fakekoha.RouteToken})

	_, err := client.GetMember(t.Context(), "1")

	assert.Equal(t, domain.CodeILSUnavailable, domain.GetErrorCode(err))
}

func TestWriteThatWasNeverSentIsNotPending(t *testing.T) {
	client, fake := startClient(t, fakekoha.Options{})
	fake.AddFault(fakekoha.Fault{Kind: fakekoha.FaultDown, Route: fakekoha.RouteToken})

	_, err := client.RenewLoan(t.Context(), "1", "1")

	require.Error(t, err)
	assert.NotErrorIs(t, err, domain.ErrWritePending)
}

func TestFindMemberMatchesWholeCardNumber(t *testing.T) {
	client, _ := startClient(t, fakekoha.Options{})

	_, partialErr := client.FindMember(t.Context(), "A100")
	member, err := client.FindMember(t.Context(), "a1000")

	require.ErrorIs(t, partialErr, domain.ErrMemberNotFound)
	require.NoError(t, err)
	assert.Equal(t, "1", member.ID)
}

func TestClientRejectsReplyThatIsNoAccount(t *testing.T) {
	bodies := map[string]string{
		"null":      "null",
		"empty":     "{}",
		"array":     "[]",
		"oversized": `{"outstanding_debits": {}, "outstanding_credits": {}}` + strings.Repeat(" ", 16<<20),
	}
	for name, body := range bodies {
		client := startReplayClient(t, newJSONReply(body))

		_, err := client.ListFees(t.Context(), "1")

		assert.Equal(t, domain.CodeILSUnavailable, domain.GetErrorCode(err), name)
	}
}

func TestClientDoesNotFollowRedirectOfWrite(t *testing.T) {
	redirect := recordedReply{Status: http.StatusFound, Headers: map[string]string{"Location": "/api/v1/login"}}
	client := startReplayClient(t, redirect, newJSONReply("{}"))

	assert.Error(t, client.CancelReservation(t.Context(), "1", "1"))
}
