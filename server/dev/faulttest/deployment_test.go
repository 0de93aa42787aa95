package faulttest

import (
	"os"
	"os/exec"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/dev/harness"
	"leselicht/server/internal/mysql/mysqltest"
	"leselicht/server/internal/servertest"
)

const (
	// titleCount fills several pages of both the harvest and the search.
	titleCount  = 45
	oaiPageSize = 10
	// catalogQuery matches every title.
	catalogQuery = "Leuchtturm"
)

const libraryYAML = `
fees:
  reservation:
    mode: always
    standardAmount: "1.00"
    amountByCategory: { ERW: "1.00" }
`

// deployment is the environment of a server: a Koha with one member, an empty database and a data directory.
type deployment struct {
	t             *testing.T
	koha          *fakekoha.Koha
	databaseURL   string
	dataDirectory string
	libraryPath   string
	member        fakekoha.Member
	loan          fakekoha.Loan
	// reservableTitleID has one copy, which another member has borrowed.
	reservableTitleID fakekoha.ID
}

func newDeployment(t *testing.T) *deployment {
	// The catalog is a day old, so that only a full harvest lists it.
	var isSeeded atomic.Bool
	now := func() time.Time {
		if isSeeded.Load() {
			return time.Now()
		}
		return time.Now().AddDate(0, 0, -1)
	}
	preferences := fakekoha.Preferences{HoldFeeMode: fakekoha.HoldFeeWhenPlaced, OAIMaxCount: oaiPageSize}
	d := &deployment{
		t:                 t,
		koha:              fakekoha.Start(t, fakekoha.Options{Now: now, Preferences: preferences}),
		databaseURL:       mysqltest.CreateDatabase(t),
		dataDirectory:     t.TempDir(),
		libraryPath:       filepath.Join(t.TempDir(), "library.yaml"),
		reservableTitleID: 2,
	}
	require.NoError(t, os.WriteFile(d.libraryPath, []byte(libraryYAML), 0o600))
	for range titleCount {
		d.addTitle()
	}
	d.member = d.koha.AddMember(fakekoha.Member{})
	d.loan = d.koha.AddLoan(fakekoha.Loan{MemberID: d.member.ID, TitleID: 1})
	d.koha.AddLoan(fakekoha.Loan{MemberID: d.koha.AddMember(fakekoha.Member{}).ID, TitleID: d.reservableTitleID})
	isSeeded.Store(true)
	return d
}

func (d *deployment) addTitle() {
	d.koha.AddTitle(fakekoha.Title{Title: "Der " + catalogQuery})
}

func (d *deployment) newCommand(arguments ...string) *exec.Cmd {
	environment := servertest.NewKohaEnvironment(d.koha.URL, fakekoha.ClientID, fakekoha.ClientSecret)
	environment["LIBRARY_CONFIG"] = d.libraryPath
	environment["LISTEN_ADDRESS"] = "127.0.0.1:0"
	installation := harness.Installation{
		BinaryPath: binaryPath, DatabaseURL: d.databaseURL, DataDirectory: d.dataDirectory, Environment: environment,
	}
	return installation.NewCommand(d.t.Context(), arguments...)
}

// runCommand requires success and returns the output.
func (d *deployment) runCommand(arguments ...string) string {
	d.t.Helper()
	p := startProcess(d.t, d.newCommand(arguments...))
	require.NoError(d.t, p.WaitForExit())
	return p.ReadOutput()
}

func (d *deployment) launchServer() *process {
	return startProcess(d.t, d.newCommand("serve"))
}

// startServer returns once the server has harvested and indexed the catalog.
func (d *deployment) startServer() *server {
	d.t.Helper()
	s := connectToServer(d.launchServer())
	s.waitForTitleCount(catalogQuery, titleCount)
	return s
}
