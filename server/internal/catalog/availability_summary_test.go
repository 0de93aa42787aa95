package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/catalog"
	"leselicht/server/internal/domain"
)

func TestSummarizeAvailabilityReportsBestStatusAtBranch(t *testing.T) {
	record := domain.CatalogRecord{Copies: []domain.Copy{
		{BranchID: "ZB", Status: domain.CopyAvailable},
		{BranchID: "NORD", Status: domain.CopyNotLendable},
		{BranchID: "NORD", Status: domain.CopyOnLoan, DueDate: "2027-04-01"},
		{BranchID: "NORD", Status: domain.CopyOnLoan, DueDate: "2027-03-10"},
		{BranchID: "BUS", Status: domain.CopyReserved},
	}}

	for branchID, expected := range map[string]domain.Availability{
		"":     {Status: "available", AvailableCount: 1, CopyCount: 5, NextDueDate: "2027-03-10"},
		"ZB":   {Status: "available", AvailableCount: 1, CopyCount: 1},
		"NORD": {Status: "on_loan", CopyCount: 3, NextDueDate: "2027-03-10"},
		"BUS":  {Status: "reserved", CopyCount: 1},
		"MAG":  {Status: "no_copies"},
	} {
		assert.Equal(t, expected, catalog.SummarizeAvailability(record, branchID), "branch %q", branchID)
	}
}

func TestDigitalTitleIsOnlineWhateverItsCopies(t *testing.T) {
	record := domain.CatalogRecord{
		Title:  domain.Title{IsDigital: true},
		Copies: []domain.Copy{{BranchID: "ZB", Status: domain.CopyNotLendable}},
	}

	assert.Equal(t, domain.Availability{Status: domain.AvailabilityOnline}, catalog.SummarizeAvailability(record, "NORD"))
}
