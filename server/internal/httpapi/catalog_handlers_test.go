package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/marc/marctest"
	"leselicht/server/internal/servertest"
)

const reservationFeeYAML = `fees: {reservation: {mode: always, standardAmount: "1.00", amountByCategory: {"*": "2.00"}}}`

// startCatalogServer serves one title, made of MARC lines, without an ILS.
func startCatalogServer(t *testing.T, libraryYAML string, lines ...string) *servertest.Server {
	t.Parallel()
	server := servertest.Start(t, servertest.Options{LibraryYAML: libraryYAML})
	record, err := server.Application.Mapper.MapRecord(marctest.NewRecord(append(lines, "245 00$aEbbe")...))
	require.NoError(t, err)
	_, err = server.Application.Mirror.SaveRecords(t.Context(), []domain.CatalogRecord{record})
	require.NoError(t, err)
	return server
}

func getTitleDetail(server *servertest.Server, titleID string) api.TitleWithCopies {
	return servertest.DecodeBody[api.TitleWithCopies](server.Get("/catalog/titles/"+url.PathEscape(titleID), ""))
}

func TestGetTitleReturnsBibliographicData(t *testing.T) {
	server := startCatalogServer(t, "", "001 0815X", "020 $a316148410X", "100 $aBrodersen, Hanna$4aut",
		"264  1$bDeichverlag$c2024", "490 $aKüstenkrimi$v3", "650 $aNordsee")

	actual := getTitleDetail(server, "0815X").Title

	expected := api.CatalogTitle{
		ID: "0815X", Title: "Ebbe", Authors: []string{"Hanna Brodersen"}, Format: "book", Year: new(2024),
		ISBN: new("9783161484100"), Availability: api.Availability{Status: "no_copies"},
		Details: &api.TitleDetails{
			People:    []api.Person{{Name: "Hanna Brodersen", Role: new("Autor:in")}},
			Isbns:     []string{"9783161484100"},
			Publisher: new("Deichverlag"),
			Series:    []api.Series{{Name: "Küstenkrimi", Volume: new("3")}},
			Subjects:  []string{"Nordsee"},
		},
	}
	assert.Equal(t, expected, actual)
}

func TestGetTitleFindsIDWithReservedCharacters(t *testing.T) {
	const titleID = "(DE-1)a/b ü%"
	server := startCatalogServer(t, "", "001 "+titleID)

	assert.Equal(t, titleID, getTitleDetail(server, titleID).Title.ID)
}

func TestGetUnknownTitleIs404(t *testing.T) {
	server := startCatalogServer(t, "", "001 1x")

	assert.Equal(t, "not_found", server.Get("/catalog/titles/1X", "").DecodeError(http.StatusNotFound).Code)
}

func TestTitleOnLoanIsReservableAtTheStandardFee(t *testing.T) {
	server := startCatalogServer(t, reservationFeeYAML, "999 $c1", "952 $aZB$pM1$q2027-03-10")

	title := getTitleDetail(server, "1").Title

	assert.True(t, title.Reservable)
	assert.Equal(t, new("1.00"), title.ReservationFee)
}

func TestUnlinkedTitleIsNotReservable(t *testing.T) {
	server := startCatalogServer(t, reservationFeeYAML, "001 1", "952 $aZB$pM1$q2027-03-10")

	title := getTitleDetail(server, "1").Title

	assert.False(t, title.Reservable)
	assert.Nil(t, title.ReservationFee)
}

func TestIssuesAreListedInOrderAndReservedByCopy(t *testing.T) {
	server := startCatalogServer(t, "", "999 $c1", "952 $aZB$hHeft 10$oZS$pM10$q2027-03-10", "952 $aZB$hHeft 2$oZS$pM2")

	detail := getTitleDetail(server, "1")

	expected := []api.Copy{
		{TitleID: "1", CopyID: "M2", Branch: "ZB", BranchName: "ZB", ShelfMark: "ZS", Volume: new("Heft 2"), Status: "available"},
		{
			TitleID: "1", CopyID: "M10", Branch: "ZB", BranchName: "ZB", ShelfMark: "ZS", Volume: new("Heft 10"),
			Status: "on_loan", DueDate: new("2027-03-10"), Reservable: true,
		},
	}
	assert.Equal(t, expected, detail.Copies)
	assert.True(t, detail.RequiresCopyID)
}

func TestLibraryConfigurationOverridesFormat(t *testing.T) {
	server := startCatalogServer(t, "catalog: {itemTypeFormats: {SPIEL: game}}", "001 1", "942 $cSPIEL")

	assert.Equal(t, api.MediaFormat("game"), getTitleDetail(server, "1").Title.Format)
}

func TestListAvailabilityNamesShelvesAndMissingTitlesOnce(t *testing.T) {
	server := startCatalogServer(t, "", "999 $c1", "952 $aZB$oSL", "952 $aZB$oSL", "952 $aNORD$oKrimi$q2027-03-10")

	actual := servertest.DecodeBody[api.AvailabilityList](server.Get("/catalog/availability?titleIds=1,2,1,2,", ""))

	expected := api.AvailabilityList{
		Titles: []api.TitleAvailability{{
			TitleID:        "1",
			Availability:   api.Availability{Status: "available", AvailableCount: 2, CopyCount: 3, NextDueDate: new("2027-03-10")},
			ShelfLocations: []api.ShelfLocation{{Branch: "ZB", ShelfMark: "SL"}},
		}},
		MissingTitleIds: []string{"2"},
	}
	assert.Equal(t, expected, actual)
}

func TestListAvailabilityRefusesTooManyIDs(t *testing.T) {
	server := startCatalogServer(t, "", "001 1")

	response := server.Get("/catalog/availability?titleIds="+strings.Repeat("1,", 1000)+"1", "")

	assert.Contains(t, response.DecodeError(http.StatusBadRequest).Message, "höchstens 1000")
}
