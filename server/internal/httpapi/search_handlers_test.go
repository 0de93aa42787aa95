package httpapi_test

import (
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

var searchRecords = []domain.CatalogRecord{
	{
		Title: domain.Title{ID: "1", Title: "Mord am Deich", Subtitle: "Kriminalroman", Format: domain.FormatBook, AddedDate: "2026-03-01"},
		Copies: []domain.Copy{
			{ID: "11", BranchID: "ZB", Status: domain.CopyAvailable},
			{ID: "12", BranchID: "NORD", Status: domain.CopyOnLoan, DueDate: "2027-03-10"},
		},
	},
	{Title: domain.Title{
		ID: "2", Title: "Nebel", Subtitle: "Ostseekrimi", Format: domain.FormatEbook, IsDigital: true, AddedDate: "2026-09-01",
	}},
}

func startSearchServer(t *testing.T, records []domain.CatalogRecord) *servertest.Server {
	server := servertest.Start(t, servertest.Options{})
	_, err := server.Application.Mirror.SaveRecords(t.Context(), records)
	require.NoError(t, err)
	require.NoError(t, server.Instance.SearchIndex.CatchUp(t.Context()))
	return server
}

func getSearchPage(server *servertest.Server, parameters string) api.SearchPage {
	return servertest.DecodeBody[api.SearchPage](server.Get("/catalog/search?"+parameters, ""))
}

func listCatalogTitleIDs(titles []api.CatalogTitle) []string {
	titleIDs := []string{}
	for _, title := range titles {
		titleIDs = append(titleIDs, title.ID)
	}
	return titleIDs
}

func TestSearchRoutes(t *testing.T) {
	server := startSearchServer(t, searchRecords)

	t.Run("filters by format and counts every format", func(t *testing.T) {
		page := getSearchPage(server, "q=Krimi&format=ebook")
		assert.Equal(t, []string{"2"}, listCatalogTitleIDs(page.Titles))
		assert.Equal(t, []api.FormatCount{{Format: "book", Count: 1}, {Format: "ebook", Count: 1}}, page.FormatCounts)
	})
	t.Run("shows availability at the filtered branch", func(t *testing.T) {
		page := getSearchPage(server, "q=Krimi&branch=NORD")
		require.Len(t, page.Titles, 1)
		assert.EqualValues(t, "on_loan", page.Titles[0].Availability.Status)
	})
	t.Run("passes the availability filter", func(t *testing.T) {
		assert.Empty(t, getSearchPage(server, "q=Krimi&branch=NORD&available=true").Titles)
	})
	t.Run("passes the sort order", func(t *testing.T) {
		assert.Equal(t, []string{"1", "2"}, listCatalogTitleIDs(getSearchPage(server, "sort=title").Titles))
	})
	t.Run("treats empty parameters as absent", func(t *testing.T) {
		assert.Equal(t, 2, getSearchPage(server, "q=Krimi&type=&format=&branch=&available=&sort=&page=").TotalCount)
	})
	t.Run("reports a correction", func(t *testing.T) {
		assert.Equal(t, new("Nebel"), getSearchPage(server, "q=Neble").CorrectedQuery)
	})
	t.Run("answers a lone quotation mark with no hits", func(t *testing.T) {
		assert.Empty(t, getSearchPage(server, "q=%22").Titles)
	})
	t.Run("refuses an unknown parameter value", func(t *testing.T) {
		for _, parameter := range []string{"type=any", "format=vinyl", "sort=random", "page=0", "available=maybe"} {
			actual := server.Get("/catalog/search?"+parameter, "").DecodeError(http.StatusBadRequest)
			assert.Equal(t, "invalid_request", actual.Code, parameter)
		}
	})
	t.Run("refuses a request past a limit", func(t *testing.T) {
		longQuery := url.QueryEscape(strings.Repeat("ö", 201))
		for _, path := range []string{"search?q=" + longQuery, "suggestions?q=" + longQuery, "search?page=101", "new-titles?page=101"} {
			assert.Equal(t, "limit_exceeded", server.Get("/catalog/"+path, "").DecodeError(http.StatusBadRequest).Code, path)
		}
	})
	t.Run("suggests a title", func(t *testing.T) {
		actual := servertest.DecodeBody[api.SuggestionList](server.Get("/catalog/suggestions?q=mord+a", ""))
		assert.Equal(t, []api.Suggestion{{Text: "Mord am Deich", Type: "title"}}, actual.Suggestions)
	})
	t.Run("lists new titles", func(t *testing.T) {
		actual := servertest.DecodeBody[api.TitlePage](server.Get("/catalog/new-titles", ""))
		assert.Equal(t, []string{"2", "1"}, listCatalogTitleIDs(actual.Titles))
	})
}

func TestSearchOffersNoPagePastTheLimit(t *testing.T) {
	records := make([]domain.CatalogRecord, 2001)
	for index := range records {
		records[index].Title = domain.Title{ID: strconv.Itoa(index), Title: "Es", Format: domain.FormatBook}
	}
	page := getSearchPage(startSearchServer(t, records), "page=100")
	assert.Len(t, page.Titles, 20)
	assert.False(t, page.HasMore)
}
