package catalog

import (
	"slices"

	"leselicht/server/internal/domain"
)

// statusesByPreference orders the statuses by how soon a member can expect a copy.
var statusesByPreference = []domain.CopyStatus{
	domain.CopyAvailable, domain.CopyInTransit, domain.CopyOnLoan, domain.CopyReserved, domain.CopyNotLendable,
}

// SummarizeAvailability summarizes a title's copies at one branch, or at all branches if branchID is empty.
// A digital title is online whatever its copies say, because the portal lends it.
func SummarizeAvailability(record domain.CatalogRecord, branchID string) domain.Availability {
	if record.Title.IsDigital {
		return domain.Availability{Status: domain.AvailabilityOnline}
	}
	summary := domain.Availability{Status: domain.AvailabilityNoCopies}
	bestRank := len(statusesByPreference)
	for _, titleCopy := range record.Copies {
		if branchID != "" && titleCopy.BranchID != branchID {
			continue
		}
		summary.CopyCount++
		if titleCopy.Status == domain.CopyAvailable {
			summary.AvailableCount++
		}
		if titleCopy.DueDate != "" && (summary.NextDueDate == "" || titleCopy.DueDate < summary.NextDueDate) {
			summary.NextDueDate = titleCopy.DueDate
		}
		if rank := getStatusRank(titleCopy.Status); rank < bestRank {
			bestRank, summary.Status = rank, domain.AvailabilityStatus(titleCopy.Status)
		}
	}
	return summary
}

func getStatusRank(status domain.CopyStatus) int { return slices.Index(statusesByPreference, status) }
