package search

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/domain"
)

func indexHoldings(t *testing.T) *fixture {
	return indexRecords(t,
		domain.CatalogRecord{Title: domain.Title{Title: "Wolf", Format: domain.FormatBook}, Copies: []domain.Copy{
			{BranchID: "NORD", Status: domain.CopyOnLoan}, {BranchID: "ZB", Status: domain.CopyAvailable},
		}},
		domain.CatalogRecord{Title: domain.Title{Title: "Wolf", Format: domain.FormatBook}, Copies: []domain.Copy{
			{BranchID: "NORD", Status: domain.CopyAvailable},
		}},
		domain.CatalogRecord{Title: domain.Title{Title: "Wolf", Format: domain.FormatDVD}, Copies: []domain.Copy{
			{BranchID: "ZB", Status: domain.CopyReserved},
		}},
		domain.CatalogRecord{Title: domain.Title{Title: "Wolf", Format: domain.FormatEbook, IsDigital: true}},
	)
}

func TestFormatFilterKeepsOnlyThatFormat(t *testing.T) {
	request := newRequest("Wolf")
	request.Format = domain.FormatEbook
	result := indexHoldings(t).search(request)
	assert.Equal(t, []string{"4"}, listRecordIDs(result.Records))
	assert.Equal(t, 1, result.TotalCount)
}

func TestBranchFilterKeepsTitlesWithACopyThere(t *testing.T) {
	request := newRequest("Wolf")
	request.BranchID = "ZB"
	assert.Equal(t, []string{"1", "3"}, listRecordIDs(indexHoldings(t).search(request).Records))
}

func TestAvailableFilterKeepsTitlesOnAnyShelfOrOnline(t *testing.T) {
	request := newRequest("Wolf")
	request.AvailableOnly = true
	assert.Equal(t, []string{"1", "2", "4"}, listRecordIDs(indexHoldings(t).search(request).Records))
}

func TestAvailableFilterWithBranchMeansAvailableThere(t *testing.T) {
	request := newRequest("Wolf")
	request.BranchID, request.AvailableOnly = "NORD", true
	assert.Equal(t, []string{"2"}, listRecordIDs(indexHoldings(t).search(request).Records))
}

func TestFormatCountsApplyEveryFilterExceptFormat(t *testing.T) {
	request := newRequest("Wolf")
	request.Format, request.AvailableOnly = domain.FormatEbook, true
	expected := map[domain.Format]int{domain.FormatBook: 2, domain.FormatEbook: 1}
	assert.Equal(t, expected, indexHoldings(t).search(request).FormatCounts)
}

func TestBlankQueryMatchesEveryTitle(t *testing.T) {
	assert.Equal(t, 4, indexHoldings(t).search(newRequest(" ")).TotalCount)
}

func TestPagesListEachOfEqualTitlesOnce(t *testing.T) {
	f := indexTitles(t, slices.Repeat([]domain.Title{{Title: "Wolf"}}, 95)...)
	var titleIDs []string
	request := newRequest("Wolf")
	for request.Page = 1; request.Page <= 5; request.Page++ {
		titleIDs = append(titleIDs, listRecordIDs(f.search(request).Records)...)
	}
	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(titleIDs))), 95)
}

func TestHasMoreIsFalseFromTheLastFullPage(t *testing.T) {
	f := indexTitles(t, slices.Repeat([]domain.Title{{Title: "Wolf"}}, 2*pageSize)...)
	request := newRequest("Wolf")
	for page, expected := range map[int]bool{1: true, 2: false, 3: false} {
		request.Page = page
		assert.Equal(t, expected, f.search(request).HasMore, "page %d", page)
	}
}

func TestLoanDoesNotChangeTheOrder(t *testing.T) {
	f := indexHoldings(t)
	expected := f.findIDs("Wolf")
	f.catalog.SaveRecords(domain.CatalogRecord{
		Title:  domain.Title{ID: "2", Title: "Wolf", Format: domain.FormatBook},
		Copies: []domain.Copy{{BranchID: "NORD", Status: domain.CopyOnLoan}},
	})
	f.catchUp()
	assert.Equal(t, expected, f.findIDs("Wolf"))
}

func TestTitleDeletedSinceIndexingIsOmitted(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Wolf"}, domain.Title{Title: "Wolf"})
	f.catalog.DeleteTitle("1")
	assert.Equal(t, []string{"2"}, f.findIDs("Wolf"))
}

func TestQueryLimitCountsCharactersNotBytes(t *testing.T) {
	assert.Empty(t, indexTitles(t).findIDs(strings.Repeat("ö", maxQueryLength)))
}

func TestNewTitlesAreOrderedByAcquisitionDate(t *testing.T) {
	f := indexTitles(t,
		domain.Title{Title: "Alt", Year: 2026, AddedDate: "2026-01-31"},
		domain.Title{Title: "Ohne Datum"},
		domain.Title{Title: "Neu", Year: 1973, AddedDate: "2026-12-01"},
	)
	page, err := f.service.ListNewTitles(t.Context(), 1)
	require.NoError(t, err)
	assert.Equal(t, []string{"3", "1"}, listRecordIDs(page.Records))
}
