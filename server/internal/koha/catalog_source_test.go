package koha_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/koha"
	"leselicht/server/internal/marc"
)

var catalogReleases = []fakekoha.Release{fakekoha.ReleaseFork, fakekoha.Release2411, fakekoha.Release2511, fakekoha.Release2605}

func startCatalogSource(t *testing.T, release fakekoha.Release) (*koha.CatalogSource, *fakekoha.Koha) {
	t.Helper()
	fake := fakekoha.Start(t, fakekoha.Options{Release: release})
	client := koha.NewClient(koha.Config{
		BaseURL: fake.URL, OPACURL: fake.URL, ClientID: fakekoha.ClientID, ClientSecret: fakekoha.ClientSecret, Location: time.UTC,
	}, &http.Client{})
	return koha.NewCatalogSource(client, marc.Mapper{}), fake
}

func TestHarvestPageReportsASuppressedTitleAsDeleted(t *testing.T) {
	for _, release := range catalogReleases {
		t.Run(string(release), func(t *testing.T) {
			source, fake := startCatalogSource(t, release)
			title := fake.AddTitle(fakekoha.Title{Suppressed: true})

			page, err := source.HarvestPage(t.Context(), domain.HarvestRequest{})

			require.NoError(t, err)
			assert.Empty(t, page.Records)
			assert.Equal(t, []string{title.ID.String()}, page.DeletedTitleIDs)
		})
	}
}

func TestHarvestPageAppliesTheItemTypesNotForLoanFlag(t *testing.T) {
	source, fake := startCatalogSource(t, fakekoha.ReleaseFork)
	fake.AddCopy(fakekoha.Copy{ItemType: "PRAES"})

	page, err := source.HarvestPage(t.Context(), domain.HarvestRequest{})

	require.NoError(t, err)
	assert.Equal(t, domain.CopyNotLendable, page.Records[0].Copies[0].Status)
}

func TestHarvestPageNamesThePreferenceIfOAIIsDisabled(t *testing.T) {
	source, fake := startCatalogSource(t, fakekoha.ReleaseFork)
	fake.UpdatePreferences(func(preferences *fakekoha.Preferences) { preferences.OAIDisabled = true })

	_, err := source.HarvestPage(t.Context(), domain.HarvestRequest{})

	assert.ErrorContains(t, err, "preference OAI-PMH")
}

func TestHarvestPageReportsARefusedTokenAsExpired(t *testing.T) {
	opac := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, `<OAI-PMH><error code="badResumptionToken">expired</error></OAI-PMH>`)
	}))
	t.Cleanup(opac.Close)
	source := koha.NewCatalogSource(koha.NewClient(koha.Config{OPACURL: opac.URL}, &http.Client{}), marc.Mapper{})

	_, err := source.HarvestPage(t.Context(), domain.HarvestRequest{Cursor: "page-2"})

	assert.ErrorIs(t, err, domain.ErrCursorExpired)
}

func TestListCopiesWorksBesideARecordThatBreaksTheFirstPage(t *testing.T) {
	source, fake := startCatalogSource(t, fakekoha.ReleaseFork)
	fake.AddTitle(fakekoha.Title{BreaksOAI: true})
	item := fake.AddCopy(fakekoha.Copy{})

	copies, err := source.ListCopies(t.Context(), item.TitleID.String())

	require.NoError(t, err)
	assert.Len(t, copies, 1)
}

// addCopyInEveryState names each copy after its state.
func addCopyInEveryState(fake *fakekoha.Koha) fakekoha.ID {
	titleID := fake.AddTitle(fakekoha.Title{}).ID
	for _, item := range []fakekoha.Copy{
		{Barcode: "shelf"}, {Barcode: "hidden", Hidden: true}, {Barcode: "lost", Lost: true},
		{Barcode: "reference", ItemType: "PRAES"}, {Barcode: "sent", TransferTo: "NORD"},
		{Barcode: "to-send", TransferTo: "NORD", TransferPending: true},
	} {
		item.TitleID = titleID
		fake.AddCopy(item)
	}
	addCopy := func(barcode string) fakekoha.ID {
		return fake.AddCopy(fakekoha.Copy{TitleID: titleID, Barcode: barcode}).ID
	}
	addHold := func() fakekoha.ID {
		return fake.AddHold(fakekoha.Hold{MemberID: fake.AddMember(fakekoha.Member{}).ID, TitleID: titleID}).ID
	}
	fake.CheckOut(fake.AddMember(fakekoha.Member{}).ID, addCopy("loaned"))
	fake.SetHoldWaiting(addHold(), addCopy("hold-shelf"))
	fake.SetHoldInTransit(addHold(), addCopy("hold-transit"))
	addHold()
	return titleID
}

func TestListCopiesMapsEveryStateAndOmitsHiddenAndLostCopies(t *testing.T) {
	expected := map[string]domain.CopyStatus{
		"shelf": domain.CopyAvailable, "to-send": domain.CopyAvailable, "reference": domain.CopyNotLendable,
		"sent": domain.CopyInTransit, "hold-transit": domain.CopyInTransit,
		"loaned": domain.CopyOnLoan, "hold-shelf": domain.CopyReserved,
	}
	for _, release := range catalogReleases {
		t.Run(string(release), func(t *testing.T) {
			source, fake := startCatalogSource(t, release)
			titleID := addCopyInEveryState(fake)

			copies, err := source.ListCopies(t.Context(), titleID.String())

			require.NoError(t, err)
			actual := map[string]domain.CopyStatus{}
			for _, listed := range copies {
				actual[listed.ID] = listed.Status
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func TestListReservedCopiesOmitsQueuedReservations(t *testing.T) {
	source, fake := startCatalogSource(t, fakekoha.ReleaseFork)
	titleID := addCopyInEveryState(fake)

	actual, err := source.ListReservedCopies(t.Context())

	require.NoError(t, err)
	expected := domain.Allocations{"hold-shelf": domain.CopyReserved, "hold-transit": domain.CopyInTransit}
	assert.Equal(t, map[string]domain.Allocations{titleID.String(): expected}, actual)
}

func TestListBranchesWorksWithoutTheCalendarRoute(t *testing.T) {
	source, fake := startCatalogSource(t, fakekoha.Release2411)
	fake.UpdateBranch("BUS", func(branch *fakekoha.Branch) { branch.ClosedDates = []fakekoha.Date{"2027-02-09"} })

	branches, err := source.ListBranches(t.Context(), "2027-02-01", "2027-02-28")

	require.NoError(t, err)
	require.Equal(t, "BUS", branches[0].ID)
	assert.Empty(t, branches[0].ClosedDates)
}

func TestGetCoverTreatsThePlaceholderAsNoCover(t *testing.T) {
	source, fake := startCatalogSource(t, fakekoha.ReleaseFork)

	_, err := source.GetCover(t.Context(), fake.AddTitle(fakekoha.Title{}).ID.String())

	assert.ErrorIs(t, err, domain.ErrNoCover)
}

func TestGetCoverTreatsAMaintenancePageAsAnOutage(t *testing.T) {
	source, fake := startCatalogSource(t, fakekoha.ReleaseFork)
	fake.AddFault(fakekoha.Fault{Kind: fakekoha.FaultHTML})

	_, err := source.GetCover(t.Context(), "1")

	assert.Equal(t, domain.CodeILSUnavailable, domain.GetErrorCode(err))
}
