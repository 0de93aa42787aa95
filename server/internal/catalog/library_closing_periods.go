package catalog

import (
	"cmp"
	"slices"

	"leselicht/server/internal/domain"
)

// listClosingPeriods merges the branch's configured periods with the ILS's closed dates, in date order.
// It omits past periods, and dates on which the branch is closed anyway.
func listClosingPeriods(branch domain.Branch, today domain.Date) []domain.ClosingPeriod {
	var periods []domain.ClosingPeriod
	for _, date := range branch.ClosedDates {
		if !isUsuallyOpen(branch, date) || isCovered(branch.ClosingPeriods, date) {
			continue
		}
		if last := len(periods) - 1; last >= 0 && findNextUsualOpening(branch, periods[last].LastDate) == date {
			periods[last].LastDate = date
		} else {
			periods = append(periods, domain.ClosingPeriod{FirstDate: date, LastDate: date})
		}
	}
	periods = append(periods, branch.ClosingPeriods...)
	periods = slices.DeleteFunc(periods, func(period domain.ClosingPeriod) bool { return period.LastDate < today })
	slices.SortStableFunc(periods, func(a, b domain.ClosingPeriod) int { return cmp.Compare(a.FirstDate, b.FirstDate) })
	return periods
}

func isUsuallyOpen(branch domain.Branch, date domain.Date) bool {
	weekday := date.GetWeekday()
	return slices.ContainsFunc(branch.OpeningHours, func(period domain.OpeningPeriod) bool { return period.Weekday == weekday })
}

// findNextUsualOpening takes a branch that has opening hours.
func findNextUsualOpening(branch domain.Branch, after domain.Date) domain.Date {
	date := after.AddDays(1)
	for !isUsuallyOpen(branch, date) {
		date = date.AddDays(1)
	}
	return date
}

func isCovered(periods []domain.ClosingPeriod, date domain.Date) bool {
	return slices.ContainsFunc(periods, func(period domain.ClosingPeriod) bool {
		return period.FirstDate <= date && date <= period.LastDate
	})
}
