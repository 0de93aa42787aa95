package fakekoha_test

import (
	"encoding/json"
	"fmt"
	"os"
	"path"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
)

type recording struct {
	Request struct {
		Method  string
		Path    string
		Headers map[string]string
		Body    json.RawMessage
	}
	Response struct {
		Status  int
		Headers map[string]string
		Body    json.RawMessage
	}
}

// uncomparedFields hold times of day, generated values, and data that the recorded library omits.
var uncomparedFields = []string{
	"timestamp", "date", "datesent", "checkin_date", "last_renewed_date",
	"access_token", "account_line_id", "callnumber", "message",
}

// unorderedRecordings list rows in the order that the database happened to return.
var unorderedRecordings = map[string]string{"biblio-items": "item_id"}

func placeRecordedHold(c *client) {
	c.call("POST", "/api/v1/holds", getHoldBody(18, 2))
}

func cancelRecordedHold(c *client) {
	placeRecordedHold(c)
	c.CancelHold(9)
}

func reachRenewalLimit(c *client) {
	c.UpdateLoan(4, func(loan *fakekoha.Loan) { loan.RenewalCount = 1 })
}

func denyRenewal(c *client) {
	c.UpdateCopy(18, func(item *fakekoha.Copy) { item.DenyRenewal = true })
}

func blockRenewals(c *client) {
	c.UpdatePreferences(func(p *fakekoha.Preferences) { p.OverduesBlockRenewing, p.RestrictionBlockRenewing = true, true })
}

// skipToHoldID makes id the next hold id, with queueLength holds on title 2.
func skipToHoldID(id fakekoha.ID, queueLength int) func(*client) {
	return func(c *client) {
		for range queueLength {
			c.AddHold(fakekoha.Hold{MemberID: 12, TitleID: 2})
		}
		c.AddHold(fakekoha.Hold{ID: id - 1, MemberID: 12})
	}
}

// recordingSetups holds the state that a recording needs beyond addRecordedLibrary.
var recordingSetups = map[string]func(*client){
	"account-after-hold": placeRecordedHold,
	"allows-renewal-auto-renew": func(c *client) {
		c.UpdateLoan(12, func(loan *fakekoha.Loan) { loan.AutoRenew = true })
	},
	"allows-renewal-item-denied":            denyRenewal,
	"allows-renewal-limit-reached-too-soon": reachRenewalLimit,
	"allows-renewal-no-rule": func(c *client) {
		c.UpdateItemType("BUCH", func(rules *fakekoha.ItemType) { rules.RenewalRuleMissing = true })
	},
	"allows-renewal-overdue":                                blockRenewals,
	"allows-renewal-restriction":                            blockRenewals,
	"auth-permission-missing":                               func(c *client) { c.RevokePermission(fakekoha.PermissionManageCategories) },
	"auth-token-expired":                                    func(c *client) { c.ExpireTokens() },
	"checkout-get-returned":                                 func(c *client) { c.CheckIn(8) },
	"community-24-11-hold-place-debarred-allowed":           skipToHoldID(12, 1),
	"community-24-11-hold-place-debt-limit-allowed":         skipToHoldID(14, 3),
	"community-25-11-allows-renewal-limit-reached-too-soon": reachRenewalLimit,
	"community-26-05-login-userid-collision-card-owner":     func(c *client) { c.SetPassword(16, "other") },
	"hold-cancel-not-found":                                 cancelRecordedHold,
	"hold-cancel-success":                                   placeRecordedHold,
	"hold-place-duplicate":                                  placeRecordedHold,
	"hold-place-hold-limit": func(c *client) {
		c.UpdatePreferences(func(p *fakekoha.Preferences) { p.MaxReserves = 5 })
	},
	"hold-place-lost-item-allowed":           skipToHoldID(18, 0),
	"hold-place-not-for-loan-allowed":        skipToHoldID(17, 0),
	"hold-place-on-shelf-allowed":            skipToHoldID(14, 0),
	"hold-place-opac-holds-disabled-allowed": skipToHoldID(19, 0),
	"hold-place-suppressed-allowed":          skipToHoldID(15, 0),
	"hold-place-too-many": func(c *client) {
		c.UpdateCategory("KIND", func(category *fakekoha.Category) { category.ReservesAllowed = 1 })
	},
	"holds-list-old": cancelRecordedHold,
	"login-locked": func(c *client) {
		for range 3 {
			c.call("POST", "/api/v1/auth/password/validation", `{"identifier": "E100014", "password": "wrong"}`)
		}
	},
	"patron-other-branch-not-visible": func(c *client) { c.RevokePermission(fakekoha.PermissionViewAnyBorrower) },
	"renew-item-denied":               denyRenewal,
	"renew-overdue":                   blockRenewals,
	"renew-repeated":                  func(c *client) { c.call("POST", "/api/v1/checkouts/2/renewals", "") },
	"renew-restriction":               blockRenewals,
}

func TestRESTRepliesAgreeWithRecordings(t *testing.T) {
	paths, err := filepath.Glob("testdata/rest/*.json")
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, recordingPath := range paths {
		name := strings.TrimSuffix(filepath.Base(recordingPath), ".json")
		t.Run(name, func(t *testing.T) {
			expected := readRecording(t, recordingPath)
			c := startRecordedLibrary(t, name)
			if setUp, exists := recordingSetups[name]; exists {
				setUp(c)
			}

			actual := c.replayRequest(expected)

			assert.Equal(t, expected.Response.Status, actual.status)
			assert.Equal(t, expected.Response.Headers["X-Total-Count"], actual.header.Get("X-Total-Count"))
			expectedValues := flattenJSON(sortRows(t, expected.Response.Body, unorderedRecordings[name]))
			for key, actualValue := range flattenJSON(sortRows(t, actual.body, unorderedRecordings[name])) {
				require.Contains(t, expectedValues, key, "Koha does not send this field")
				if !slices.Contains(uncomparedFields, path.Base(key)) {
					assert.Equal(t, expectedValues[key], actualValue, key)
				}
			}
		})
	}
}

func startRecordedLibrary(t *testing.T, recordingName string) *client {
	options := fakekoha.Options{}
	if version, isCommunity := strings.CutPrefix(recordingName, "community-"); isCommunity {
		options.Release = fakekoha.Release(strings.Replace(version[:5], "-", ".", 1))
	}
	options.Categories = []fakekoha.Category{
		{ID: "DIENST", Name: "Dienstkonto", HoldFee: new(fakekoha.Cents(0))},
		{ID: "ERW", Name: "Erwachsene", HoldFee: new(fakekoha.Cents(100))},
		{ID: "KIND", Name: "Kinder", HoldFee: new(fakekoha.Cents(0))},
	}
	c := startClient(t, options)
	addRecordedLibrary(c.Koha)
	return c
}

func readRecording(t *testing.T, path string) recording {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var parsed recording
	require.NoError(t, json.Unmarshal(content, &parsed))
	return parsed
}

func (c *client) replayRequest(recorded recording) response {
	secrets := strings.NewReplacer("<access-token>", c.token, "<client-id>", fakekoha.ClientID, "<client-secret>", fakekoha.ClientSecret)
	body := strings.TrimPrefix(string(recorded.Request.Body), "null")
	if strings.HasPrefix(body, `"`) {
		require.NoError(c.t, json.Unmarshal(recorded.Request.Body, &body))
	}
	request := c.newRequest(recorded.Request.Method, recorded.Request.Path, secrets.Replace(body))
	clear(request.Header)
	for name, value := range recorded.Request.Headers {
		request.Header.Set(name, secrets.Replace(value))
	}
	actual, err := sendRequest(request)
	require.NoError(c.t, err)
	return actual
}

// sortRows orders a list by a field. An empty field leaves the body as it is.
func sortRows(t *testing.T, body []byte, field string) []byte {
	if field == "" {
		return body
	}
	var rows []map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(body, &rows))
	slices.SortFunc(rows, func(a, b map[string]json.RawMessage) int { return slices.Compare(a[field], b[field]) })
	sorted, err := json.Marshal(rows)
	require.NoError(t, err)
	return sorted
}

// flattenJSON maps the path of each scalar to its JSON text, and that of each array to its length.
func flattenJSON(raw json.RawMessage) map[string]string {
	values := map[string]string{}
	var children map[string]json.RawMessage
	switch {
	case len(raw) == 0:
	case raw[0] == '{':
		_ = json.Unmarshal(raw, &children)
	case raw[0] == '[':
		var elements []json.RawMessage
		_ = json.Unmarshal(raw, &elements)
		values[""] = fmt.Sprintf("%d elements", len(elements))
		children = map[string]json.RawMessage{}
		for index, element := range elements {
			children[fmt.Sprint(index)] = element
		}
	default:
		values[""] = string(raw)
	}
	for name, child := range children {
		for key, value := range flattenJSON(child) {
			values["/"+name+key] = value
		}
	}
	return values
}
