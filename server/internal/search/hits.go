package search

import (
	"slices"

	"leselicht/server/internal/domain"
)

// hitRequest selects the first limit titles of a query. An empty format or branchID does not filter.
type hitRequest struct {
	query         query
	format        domain.Format
	branchID      string
	availableOnly bool
	sort          domain.SortOrder
	limit         int
}

type hitList struct {
	hits       []match
	totalCount int
	// formatCounts ignores the format filter and omits formats without hits.
	formatCounts   map[domain.Format]int
	correctedQuery string
}

// findCorrectedHits is findHits, with a corrected query if that of request matches no title.
func (s *snapshot) findCorrectedHits(request hitRequest, proposers []proposer) (hitList, error) {
	list, err := s.findHits(request)
	if err != nil || len(list.formatCounts) > 0 {
		return list, err
	}
	corrected, found, err := s.correctQuery(request.query, proposers, maxTypoCount)
	if err != nil || !found {
		return list, err
	}
	request.query = corrected
	list, err = s.findHits(request)
	list.correctedQuery = corrected.text
	return list, err
}

func (s *snapshot) findHits(request hitRequest) (hitList, error) {
	clauses := buildClauses(request.query)
	if request.branchID != "" || request.availableOnly {
		clauses = append(clauses, buildHoldingClause(request.branchID, request.availableOnly))
	}
	formatIndex := slices.Index(domain.Formats, request.format)
	counts := make([]int, len(domain.Formats))
	top := topHits{order: ordersBySort[request.sort], limit: request.limit}
	result := hitList{formatCounts: map[domain.Format]int{}}

	err := s.visitMatches(clauses, func(hit match) {
		counts[hit.attributes.formatIndex]++
		if request.format == "" || int(hit.attributes.formatIndex) == formatIndex {
			result.totalCount++
			if request.sort == domain.SortRelevance {
				hit.score += scoreWholeTitle(&request.query, hit)
			}
			top.add(hit)
		}
	})
	result.hits = top.list()
	for index, count := range counts {
		if count > 0 {
			result.formatCounts[domain.Formats[index]] = count
		}
	}
	return result, err
}

// findNewHits returns the limit titles that were acquired last. A title without a date is not new.
func (s *snapshot) findNewHits(limit int) ([]match, error) {
	top := topHits{order: compareByAddedDate, limit: limit}
	err := s.visitMatches(nil, func(hit match) {
		if hit.attributes.addedDate != 0 {
			top.add(hit)
		}
	})
	return top.list(), err
}

func listTitleIDs(hits []match) []string {
	titleIDs := make([]string, len(hits))
	for index, hit := range hits {
		titleIDs[index] = hit.keys.titleID
	}
	return titleIDs
}
