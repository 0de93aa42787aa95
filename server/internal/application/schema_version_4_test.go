package application_test

import (
	"database/sql"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/catalogsync"
	"leselicht/server/internal/circulation"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/mysql"
	"leselicht/server/internal/mysql/mysqltest"
	"leselicht/server/internal/servertest"
)

// The values with which testdata/schema_version_4.sql was written.
const (
	storedSessionSecret = "session-secret-of-32-bytes-for-tests"
	storedToken         = "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJleHAiOjE3OTk2ODIwNDQsImp0aSI6IjczUjdRUkJPNlVQWTNEN0pGWlpHVFZEMzZGIn0." +
		"Kdlyi1R48OByLrbwikeZsI4uBwVA4LRDyOdwuyHbFbc"
	storedMemberID   fakekoha.ID = 7
	storedCardNumber             = "A1000"
	// limitedCardNumber has five failed logins.
	limitedCardNumber = "B2000"
	// unconfirmedTitleID is the title of a reservation to which Koha has not replied.
	unconfirmedTitleID fakekoha.ID = 4
)

// newStoredTime returns a time in the hour in which the fixture was written.
func newStoredTime(minute, second, microsecond int) time.Time {
	return time.Date(2027, time.January, 11, 3, minute, second, microsecond*1000, time.UTC)
}

// startOnVersion4 starts the current server on the fixture, just after that was written.
func startOnVersion4(t *testing.T) (*servertest.Server, *fakekoha.Koha) {
	t.Helper()
	now := func() time.Time { return newStoredTime(42, 0, 0) }
	koha := fakekoha.Start(t, fakekoha.Options{Now: now})
	koha.AddMember(fakekoha.Member{ID: storedMemberID, CardNumber: storedCardNumber})
	environment := servertest.NewKohaEnvironment(koha.URL, fakekoha.ClientID, fakekoha.ClientSecret)
	environment["SESSION_SECRET"] = storedSessionSecret
	environment["DATABASE_URL"] = restoreDatabase(t, "testdata/schema_version_4.sql")
	const libraryYAML = `fees: { reservation: { mode: always, amountByCategory: { "*": "1.00" } } }`
	return servertest.Start(t, servertest.Options{Environment: environment, LibraryYAML: libraryYAML, Now: now}), koha
}

// restoreDatabase returns the URL of a new database with the content of an SQL dump.
func restoreDatabase(t *testing.T, dumpPath string) string {
	t.Helper()
	dump, err := os.ReadFile(dumpPath)
	require.NoError(t, err)
	databaseURL := mysqltest.CreateDatabase(t)
	config, err := mysql.ParseURL(databaseURL)
	require.NoError(t, err)
	config.MultiStatements = true
	pool, err := sql.Open("mysql", config.FormatDSN())
	require.NoError(t, err)
	defer pool.Close()
	_, err = pool.ExecContext(t.Context(), string(dump))
	require.NoError(t, err)
	return databaseURL
}

func getStoredRecord(t *testing.T, titleID string) domain.CatalogRecord {
	t.Helper()
	server, _ := startOnVersion4(t)
	records, err := server.Application.Mirror.GetRecords(t.Context(), []string{titleID})
	require.NoError(t, err)
	return records[titleID]
}

func TestVersion4TitleKeepsEveryField(t *testing.T) {
	expected := domain.Title{
		ID: "1", LinkedToILS: true, Title: "Die Glasbläser", SortTitle: "Glasbläser", Subtitle: "Roman",
		OtherTitles: []string{"The glassblowers"},
		Authors:     []string{"Hanna Brodersen"},
		People:      []domain.Person{{Name: "Hanna Brodersen", Role: "Autor:in"}, {Name: "Zoë Öztürk", Role: "Übersetzung"}},
		Format:      domain.FormatBook, Year: 2021, ISBNs: []string{"9783161484100"},
		Publisher: "Möwen-Verlag", Edition: "2. Auflage", Extent: "320 Seiten", Language: "Deutsch",
		Series:   []domain.Series{{Name: "Küstensaga", Volume: "3"}},
		Subjects: []string{"Handwerk"}, Keywords: []string{"Glashütte"},
		Summary:  "Jule's Geheimnis heißt \"Łódź\" & glänzt 🌊\n\nZweiter Absatz.",
		Audience: "ab 14 Jahren", CoverLink: "https://cover.lindenau.example/1.jpg", AddedDate: "2021-05-04",
	}

	assert.Equal(t, expected, getStoredRecord(t, "1").Title)
}

func TestVersion4CopiesKeepEveryStatus(t *testing.T) {
	expected := []domain.Copy{
		{ID: "M1", BranchID: "ZB", ShelfMark: "SL Brod", ItemType: "BUCH", Status: domain.CopyAvailable, Volume: "Band 1"},
		{ID: "M2", BranchID: "ZB", ShelfMark: "SL Brod", ItemType: "BUCH", Status: domain.CopyOnLoan, DueDate: "2027-02-01"},
		{ID: "M3", BranchID: "ZB", ShelfMark: "SL Brod", ItemType: "BUCH", Status: domain.CopyReserved},
		{ID: "M4", BranchID: "ZB", ShelfMark: "SL Brod", ItemType: "BUCH", Status: domain.CopyInTransit},
		{ID: "M5", BranchID: "MAG", ShelfMark: "SL Brod", ItemType: "BUCH", Status: domain.CopyNotLendable},
	}

	assert.Equal(t, expected, getStoredRecord(t, "1").Copies)
}

func TestVersion4ImportedDigitalTitleKeepsItsPortalLink(t *testing.T) {
	expected := domain.CatalogRecord{
		Title: domain.Title{
			ID: "eb-77", Title: "Nebelküste", Format: domain.FormatEbook, IsDigital: true, PortalURL: "https://emedien.lindenau.example/eb-77",
		},
		UpdatedAt: newStoredTime(40, 44, 55_000),
	}

	assert.Equal(t, expected, getStoredRecord(t, "eb-77"))
}

func TestVersion4TombstoneIsADeletion(t *testing.T) {
	server, _ := startOnVersion4(t)

	actual, err := server.Application.Mirror.ListChanges(t.Context(), 5, 10)

	require.NoError(t, err)
	assert.Equal(t, []domain.CatalogChange{{Revision: 6, TitleID: "2"}}, actual)
}

func TestVersion4MirrorKeepsItsIDAndRevision(t *testing.T) {
	server, _ := startOnVersion4(t)

	actual, err := server.Application.Mirror.GetMirrorState(t.Context())

	require.NoError(t, err)
	assert.Equal(t, domain.MirrorState{MirrorID: "c7b71198-0d70-11f2-bb7f-02fc00000001", Revision: 6}, actual)
}

func TestVersion4CatalogIsSearchable(t *testing.T) {
	server, _ := startOnVersion4(t)
	require.NoError(t, server.Instance.SearchIndex.CatchUp(t.Context()))

	page := servertest.DecodeBody[api.SearchPage](server.Get("/catalog/search?sort=title", ""))

	var actual []string
	for _, title := range page.Titles {
		actual = append(actual, title.Title)
	}
	assert.Equal(t, []string{"Deichbau", "Die Glasbläser", "Nebelküste", "Wattwanderung"}, actual)
}

func TestVersion4SessionStaysValid(t *testing.T) {
	server, _ := startOnVersion4(t)

	actual := servertest.DecodeBody[api.Profile](server.Get("/account/profile", storedToken))

	assert.Equal(t, storedCardNumber, actual.CardNumber)
}

func TestVersion4LoginAttemptsStillLimitTheCard(t *testing.T) {
	server, _ := startOnVersion4(t)

	response := server.Post("/auth/login", "", api.Credentials{CardNumber: limitedCardNumber, Password: "geheim"})

	assert.Equal(t, "too_many_attempts", response.DecodeError(http.StatusTooManyRequests).Code)
}

func TestVersion4ReservationFeesKeepTheirAmounts(t *testing.T) {
	server, _ := startOnVersion4(t)
	expected := []circulation.StoredFee{
		{ReservationID: "2", Fee: circulation.ReservationFee{Amount: 150}, CreatedAt: newStoredTime(40, 44, 227_557)},
		{
			Order: circulation.OrderKey{TitleID: unconfirmedTitleID.String()},
			Fee:   circulation.ReservationFee{Amount: 100}, CreatedAt: newStoredTime(40, 44, 236_300),
		},
	}

	actual, err := mysql.NewReservationFeeStore(server.Application.Database).ListFees(t.Context(), storedMemberID.String())

	require.NoError(t, err)
	assert.ElementsMatch(t, expected, actual)
}

func TestVersion4PendingWriteStillBlocksItsRepetition(t *testing.T) {
	server, koha := startOnVersion4(t)
	koha.AddTitle(fakekoha.Title{ID: unconfirmedTitleID})
	storedCopy := koha.AddCopy(fakekoha.Copy{TitleID: unconfirmedTitleID, Barcode: "M0000007"})
	koha.AddLoan(fakekoha.Loan{MemberID: koha.AddMember(fakekoha.Member{}).ID, CopyID: storedCopy.ID})

	response := server.Post("/account/reservations", storedToken, api.ReservationRequest{TitleID: unconfirmedTitleID.String(), Branch: "ZB"})

	assert.Contains(t, response.DecodeError(http.StatusServiceUnavailable).Message, "noch nicht bestätigt")
	assert.Zero(t, koha.CountWrites())
}

func TestVersion4OperatorAlertIsNotRaisedAgain(t *testing.T) {
	server, _ := startOnVersion4(t)

	isNew, err := mysql.NewAlertStore(server.Application.Database).InsertAlertKey(t.Context(), "fee-mismatch/1.00/1.50", newStoredTime(42, 0, 0))

	require.NoError(t, err)
	assert.False(t, isNew)
}

func TestVersion4SyncStateKeepsEveryField(t *testing.T) {
	server, _ := startOnVersion4(t)
	expected := domain.SyncState{
		SyncStatus:           domain.SyncStatus{RefreshedAt: newStoredTime(40, 46, 263_000), FailingSince: newStoredTime(40, 46, 277_000)},
		Checkpoint:           newStoredTime(41, 26, 0),
		FullHarvest:          &domain.FullHarvest{Generation: 2, Cursor: "marcxml/2////0/0/3"},
		NextFullHarvestAt:    time.Date(2027, time.January, 17, 0, 0, 0, 0, time.UTC),
		NextBranchSyncAt:     time.Date(2027, time.January, 11, 3, 55, 46, 261_475_147, time.UTC),
		BacklogCursors:       []string{"marcxml/2/2027-01-11T03:40:16Z///0/0/3"},
		LastRecheckedTitleID: "1",
		ReservedTitleIDs:     []string{"1"},
		Transfers:            map[string]domain.Allocations{"1": {"M4": domain.CopyInTransit}},
	}

	actual, err := mysql.NewSyncStore(server.Application.Database).GetSyncState(t.Context())

	require.NoError(t, err)
	actual.NextFullHarvestAt = actual.NextFullHarvestAt.UTC()
	assert.Equal(t, expected, actual)
}

func TestVersion4InterruptedHarvestResumesAtItsCursor(t *testing.T) {
	server, koha := startOnVersion4(t)
	koha.AddTitle(fakekoha.Title{ID: 3})

	_, err := server.Application.Sync.Run(t.Context(), catalogsync.Options{})

	require.NoError(t, err)
	calls := koha.ListCalls(fakekoha.RouteOAI)
	assert.Equal(t, "marcxml/2////0/0/3", calls[len(calls)-1].Query.Get("resumptionToken"))
}

func TestVersion4BranchesKeepEveryField(t *testing.T) {
	server, _ := startOnVersion4(t)
	openingHours := []domain.OpeningPeriod{{Weekday: time.Sunday, Opens: "11:00", Closes: "15:00"}}
	for weekday := time.Monday; weekday <= time.Friday; weekday++ {
		openingHours = append(openingHours, domain.OpeningPeriod{Weekday: weekday, Opens: "10:00", Closes: "18:00"})
	}
	expected := []domain.Branch{
		{ID: "MAG", Name: "Magazin", Hidden: true},
		{
			ID: "ZB", Name: "Zentralbibliothek", Address: "Mühlenweg 1\n12345 Lindenau", Phone: "01234 5678", Email: "info@lindenau.example",
			OpeningHours: append(openingHours, domain.OpeningPeriod{Weekday: time.Saturday, Opens: "10:00", Closes: "14:00"}),
			ClosedDates:  []domain.Date{"2027-03-26"},
		},
	}

	actual, err := mysql.NewBranchStore(server.Application.Database).ListBranches(t.Context())

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}
