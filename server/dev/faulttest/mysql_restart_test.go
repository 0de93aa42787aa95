package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/harness"
	"leselicht/server/internal/httpapi/api"
)

type restartableDatabase interface {
	start()
	stop()
}

// The subtests are the phases of one restart.
func TestMySQLRestart(t *testing.T) {
	t.Parallel()
	for name, setUpDatabase := range map[string]func(*deployment) restartableDatabase{
		"proxy":  func(d *deployment) restartableDatabase { return d.insertDatabaseProxy() },
		"mysqld": func(d *deployment) restartableDatabase { return d.usePrivateMySQL() },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			d := newDeployment(t)
			database := setUpDatabase(d)
			s := d.startServer()
			token := d.logIn(s)

			database.stop()

			t.Run("routes answer 503 while it is down", func(t *testing.T) {
				requests := append(d.listAccountRequests(token),
					harness.NewGetRequest("/readyz", ""), harness.NewGetRequest("/catalog/titles/1", ""), harness.NewGetRequest("/catalog/search?q="+catalogQuery, ""))
				for _, call := range requests {
					assertUnavailable(t, call, s.sendRequest(call))
				}
			})
			t.Run("server stays alive while it is down", func(t *testing.T) {
				assert.Equal(t, http.StatusOK, s.sendRequest(harness.NewGetRequest("/healthz", "")).Status)
			})

			database.start()

			t.Run("session is still valid", func(t *testing.T) {
				assert.Len(t, decodeBody[api.LoanList](t, s.sendRequest(harness.NewGetRequest("/account/loans", token))).Loans, 1)
			})
			t.Run("writes get their lock", func(t *testing.T) {
				writes["renewal"].assertAppliedOnce(t, d, s.sendRequest(d.newRenewalRequest(token)))
			})
			t.Run("index follows the mirror again", func(t *testing.T) {
				d.addTitle()
				d.runCommand("sync")
				waitUntil(t, func(c *assert.CollectT) {
					assert.Equal(c, titleCount+1, s.getSearchPage(c, catalogQuery, 1).TotalCount)
				})
			})
		})
	}
}
