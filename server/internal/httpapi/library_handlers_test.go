package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/catalogsync"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

// startSyncedServer starts a server and loads koha's catalog and branches.
func startSyncedServer(t *testing.T, koha *fakekoha.Koha, options servertest.Options) *servertest.Server {
	t.Helper()
	options.Environment = servertest.NewKohaEnvironment(koha.URL, fakekoha.ClientID, fakekoha.ClientSecret)
	server := servertest.Start(t, options)
	_, err := server.Application.Sync.Run(t.Context(), catalogsync.Options{})
	require.NoError(t, err)
	return server
}

func getLibrary(server *servertest.Server) api.Library {
	return servertest.DecodeBody[api.Library](server.Get("/library", ""))
}

func listBranchNames(library api.Library) []string {
	var names []string
	for _, branch := range library.Branches {
		names = append(names, branch.Name)
	}
	return names
}

func startKohaWithCentralBranch(t *testing.T) *fakekoha.Koha {
	t.Helper()
	return fakekoha.Start(t, fakekoha.Options{
		Now: getFirstOfMarch,
		Branches: []fakekoha.Branch{
			{ID: "MAG", Name: "Verwaltung", Private: true},
			{
				ID: "ZB", Name: "Zentrale", Street: "Markt 1", PostalCode: "12345", City: "Lindenau", Phone: "0123",
				OpeningHours: map[time.Weekday]fakekoha.OpeningHours{
					time.Sunday: {Open: "13:00", Close: "17:00"}, time.Tuesday: {Open: "10:00", Close: "19:00"},
				},
				ClosedDates: []fakekoha.Date{"2027-03-09"},
			},
		},
	})
}

func getFirstOfMarch() time.Time { return time.Date(2027, 3, 1, 10, 0, 0, 0, time.UTC) }

func TestGetLibraryListsThePublicBranchesWhileTheILSIsDown(t *testing.T) {
	t.Parallel()
	koha := startKohaWithCentralBranch(t)
	server := startSyncedServer(t, koha, servertest.Options{Now: getFirstOfMarch})
	koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultDown})

	actual := getLibrary(server).Branches

	assert.Equal(t, []api.Branch{{
		ID: "ZB", Name: "Zentrale", Address: new("Markt 1\n12345 Lindenau"), Phone: new("0123"),
		OpeningHours: []api.OpeningPeriod{{Weekday: 2, Opens: "10:00", Closes: "19:00"}, {Weekday: 7, Opens: "13:00", Closes: "17:00"}},
		ClosingDays:  []api.ClosingPeriod{{FirstDate: "2027-03-09", LastDate: "2027-03-09"}},
	}}, actual)
}

func TestGetLibraryAppliesTheConfiguredBranchOverTheILS(t *testing.T) {
	t.Parallel()
	server := startSyncedServer(t, startKohaWithCentralBranch(t), servertest.Options{Now: getFirstOfMarch, LibraryYAML: `
closingDays: [{firstDate: 2027-03-26, lastDate: 2027-03-29, reason: Ostern}]
branches: [{id: ZB, name: Hauptstelle, openingHours: {tuesday: ["10:00-13:00", "14:00-18:00"]}}]`})

	actual := getLibrary(server).Branches

	assert.Equal(t, []api.Branch{{
		ID: "ZB", Name: "Hauptstelle", Address: new("Markt 1\n12345 Lindenau"), Phone: new("0123"),
		OpeningHours: []api.OpeningPeriod{{Weekday: 2, Opens: "10:00", Closes: "13:00"}, {Weekday: 2, Opens: "14:00", Closes: "18:00"}},
		ClosingDays: []api.ClosingPeriod{
			{FirstDate: "2027-03-09", LastDate: "2027-03-09"}, {FirstDate: "2027-03-26", LastDate: "2027-03-29", Reason: new("Ostern")},
		},
	}}, actual)
}

func TestGetLibraryWithoutAnILSListsConfiguredAndImportedBranches(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, servertest.Options{LibraryYAML: `branches: [{id: ZB, name: Zentrale}, {id: BUS, name: Bücherbus}]`})
	require.Equal(t, []string{"Zentrale", "Bücherbus"}, listBranchNames(getLibrary(server)))
	_, err := server.Application.Mirror.SaveRecords(t.Context(), []domain.CatalogRecord{
		{Title: domain.Title{ID: "1"}, Copies: []domain.Copy{{ID: "a", BranchID: "ZB"}, {ID: "b", BranchID: "SÜD"}}},
		{Title: domain.Title{ID: "2"}},
	})
	require.NoError(t, err)

	assert.Equal(t, []string{"Zentrale", "Bücherbus", "SÜD"}, listBranchNames(getLibrary(server)))
}

func TestGetLibraryWithoutAnILSReportsNoCapabilities(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, servertest.Options{LibraryYAML: "circulation: {loanHistory: true}"})

	assert.Equal(t, api.Capabilities{}, getLibrary(server).Capabilities)
}

func TestGetLibraryReportsTheEnabledCapabilities(t *testing.T) {
	t.Parallel()
	server := startSyncedServer(t, startKohaWithCentralBranch(t), servertest.Options{LibraryYAML: "circulation: {loanHistory: true}"})

	assert.Equal(t, api.Capabilities{OpeningHours: true, LoanHistory: true}, getLibrary(server).Capabilities)
}
