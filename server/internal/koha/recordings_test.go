package koha_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/koha"
)

type recordedReply struct {
	Status  int
	Headers map[string]string
	Body    json.RawMessage
}

// loadReply reads a reply that a real Koha gave.
func loadReply(t *testing.T, name string) recordedReply {
	content, err := os.ReadFile(filepath.Join("..", "..", "dev", "fakekoha", "testdata", "rest", name+".json"))
	require.NoError(t, err)
	var recording struct{ Response recordedReply }
	require.NoError(t, json.Unmarshal(content, &recording))
	return recording.Response
}

func newJSONReply(body string) recordedReply {
	return recordedReply{Status: http.StatusOK, Body: json.RawMessage(body)}
}

func newListReply(rows ...string) recordedReply {
	reply := newJSONReply("[" + strings.Join(rows, ",") + "]")
	reply.Headers = map[string]string{"X-Total-Count": fmt.Sprint(len(rows))}
	return reply
}

func (r recordedReply) ServeHTTP(writer http.ResponseWriter, _ *http.Request) {
	for name, value := range r.Headers {
		writer.Header().Set(name, value)
	}
	writer.WriteHeader(r.Status)
	_, _ = writer.Write(r.Body)
}

// startReplayClient serves the recorded token and item types, and answers the other calls with replies in order.
func startReplayClient(t *testing.T, replies ...recordedReply) *koha.Client {
	var callCount atomic.Int64
	mux := http.NewServeMux()
	mux.Handle("/api/v1/oauth/token", loadReply(t, "oauth-token-success"))
	mux.Handle("/api/v1/item_types", loadReply(t, "item-types"))
	mux.HandleFunc("/", func(writer http.ResponseWriter, request *http.Request) {
		replies[callCount.Add(1)-1].ServeHTTP(writer, request)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	return koha.NewClient(newTestConfig(t, server.URL), &http.Client{})
}

func TestAuthenticateMemberReadsRecordedPatron(t *testing.T) {
	client := startReplayClient(t, loadReply(t, "login-success"), loadReply(t, "patron-adult"))

	actual, err := client.AuthenticateMember(t.Context(), "e100001", "geheim")

	require.NoError(t, err)
	expected := domain.Member{
		ID: "4", CardNumber: "E100001", DisplayName: "Erika Musterfrau", CategoryID: "ERW", HomeBranchID: "ZB",
		ExpiryDate: "2028-12-31", KeepsLoanHistory: true,
	}
	assert.Equal(t, expected, actual)
}

func TestListLoansReadsRecordedCheckouts(t *testing.T) {
	loans, err := startReplayClient(t, loadReply(t, "checkouts-list")).ListLoans(t.Context(), "4")

	require.NoError(t, err)
	assert.Contains(t, loans, domain.Loan{
		ID: "6", TitleID: "6", Title: "Brot backen ohne Eile", Author: "Krüger, Maren", LoanDate: "2026-12-09", DueDate: "2027-01-06",
	})
}

func TestListLoansRejectsRowsOfOtherPatrons(t *testing.T) {
	_, err := startReplayClient(t, loadReply(t, "checkouts-list")).ListLoans(t.Context(), "1")

	assert.ErrorContains(t, err, "another patron")
}

func TestListLoansGivesDueDateInLibraryTimeZone(t *testing.T) {
	client := startReplayClient(t, newListReply(`{"checkout_id": 1, "patron_id": 1, "due_date": "2027-06-29T22:30:00Z"}`))

	loans, err := client.ListLoans(t.Context(), "1")

	require.NoError(t, err)
	assert.Equal(t, domain.Date("2027-06-30"), loans[0].DueDate)
}

func TestListReservationsMapsEachRecordedStatus(t *testing.T) {
	reservations, err := startReplayClient(t, loadReply(t, "holds-list"), newListReply()).ListReservations(t.Context(), "4")

	require.NoError(t, err)
	var actual []string
	for _, row := range reservations {
		actual = append(actual, fmt.Sprintf("%s %d %q %q", row.Stage, row.QueuePosition, row.PickupDeadline, row.PausedUntil))
	}
	expected := []string{
		`queued 2 "" ""`, `ready_for_pickup 0 "2027-01-18" ""`, `in_transit 0 "" ""`, `queued 1 "" "2027-01-31"`, `in_transit 0 "" ""`,
	}
	assert.Equal(t, expected, actual)
}

func TestListFeesSumsToRecordedBalance(t *testing.T) {
	for name, expected := range map[string]domain.Cents{"account-with-debits": 880, "account-with-credit": -300, "account-empty": 0} {
		fees, err := startReplayClient(t, loadReply(t, name)).ListFees(t.Context(), "4")

		require.NoError(t, err, name)
		assert.Equal(t, expected, domain.SumFees(fees), name)
	}
}

func TestRenewLoanTranslatesRecordedRefusals(t *testing.T) {
	expectedTexts := map[string]string{
		"renew-too-many":                       "Höchstzahl",
		"community-25-11-renew-too-many":       "Höchstzahl",
		"community-26-05-renew-too-much-owing": "Gebühren",
		"renew-too-soon":                       "näher am Rückgabedatum",
		"renew-overdue":                        "überfällig",
		"renew-restriction":                    "gesperrt",
		"renew-item-denied":                    "Dieses Medium",
		"renew-not-found":                      "nicht auf Ihrem Konto",
	}
	for name, expectedText := range expectedTexts {
		_, err := startReplayClient(t, loadReply(t, name)).RenewLoan(t.Context(), "4", "2")

		assert.Contains(t, requireRefusal(t, err), expectedText, name)
	}
}

func TestPlaceReservationTranslatesRecordedRefusals(t *testing.T) {
	expectedTexts := map[string]string{
		"already-on-loan": "bereits ausgeliehen",
		"bad-address":     "Anschrift",
		"card-lost":       "verloren",
		"debarred":        "gesperrt",
		"debt-limit":      "Gebühren",
		"duplicate":       "Weitere Vorbestellungen",
		"expired":         "abgelaufen",
		"hold-limit":      "Höchstzahl",
		"too-many":        "Höchstzahl",
	}
	for name, expectedText := range expectedTexts {
		client := startReplayClient(t, loadReply(t, "hold-place-"+name))

		err := client.PlaceReservation(t.Context(), domain.ReservationOrder{MemberID: "18", TitleID: "2"})

		assert.Contains(t, requireRefusal(t, err), expectedText, name)
	}
}

func requireRefusal(t *testing.T, err error) (reason string) {
	var refusal *domain.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, domain.CodeRefused, refusal.Code)
	return refusal.Message
}

func TestMissingPermissionIsAnOutageThatNamesIt(t *testing.T) {
	_, err := startReplayClient(t, loadReply(t, "auth-permission-missing")).RenewLoan(t.Context(), "4", "2")

	assert.Equal(t, domain.CodeILSUnavailable, domain.GetErrorCode(err))
	assert.ErrorContains(t, err, "manage_patron_categories")
}

func TestListPickupBranchesOmitsBranchThatNeedsOverride(t *testing.T) {
	client := startReplayClient(t, newListReply(
		`{"library_id": "ZB", "name": "Zentrale", "needs_override": false}`,
		`{"library_id": "NORD", "name": "Nord", "needs_override": true}`))

	branches, err := client.ListPickupBranches(t.Context(), domain.ReservationOrder{MemberID: "1", TitleID: "1"})

	require.NoError(t, err)
	assert.Equal(t, []domain.PickupBranch{{ID: "ZB", Name: "Zentrale"}}, branches)
}
