package main

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"

	"leselicht/server/dev/searchquality/knownitem"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/search"
)

const (
	acceptedRankCount     = 5
	minTotalPercentage    = 98
	minCategoryPercentage = 90
)

type score struct {
	queryCount, foundCount, firstCount int
}

func (s score) add(other score) score {
	return score{s.queryCount + other.queryCount, s.foundCount + other.foundCount, s.firstCount + other.firstCount}
}

// runQueries prints each miss and returns the scores by category.
func runQueries(ctx context.Context, service *search.Service, queries []knownitem.Query) (map[string]score, error) {
	scores := map[string]score{}
	for _, query := range queries {
		result, err := service.SearchTitles(ctx, domain.SearchRequest{
			Query: query.Text, Type: domain.SearchTypeAll, Sort: domain.SortRelevance, Page: 1,
		})
		if err != nil {
			return nil, fmt.Errorf("search %q: %w", query.Text, err)
		}
		rank := 1 + slices.IndexFunc(result.Records, func(record domain.CatalogRecord) bool {
			return slices.Contains(query.ExpectedIDs, record.Title.ID)
		})
		outcome := score{queryCount: 1}
		if rank == 1 {
			outcome.firstCount = 1
		}
		if rank >= 1 && rank <= acceptedRankCount {
			outcome.foundCount = 1
		} else {
			fmt.Printf("miss: %s %q: expected %s, rank %d of %d hits, corrected to %q\n",
				query.Category, query.Text, query.ExpectedIDs[0], rank, result.TotalCount, result.CorrectedQuery)
		}
		scores[query.Category] = scores[query.Category].add(outcome)
	}
	return scores, nil
}

func reportScores(scores map[string]score) error {
	var total score
	var failures []error
	for _, category := range slices.Sorted(maps.Keys(scores)) {
		failures = append(failures, reportScore(category, scores[category], minCategoryPercentage))
		total = total.add(scores[category])
	}
	return errors.Join(append(failures, reportScore("all", total, minTotalPercentage))...)
}

func reportScore(name string, value score, minPercentage float64) error {
	percentage := 100 * float64(value.foundCount) / float64(max(value.queryCount, 1))
	fmt.Printf("%-24s %5d of %5d in the first five (%5.1f %%), %5d first\n",
		name, value.foundCount, value.queryCount, percentage, value.firstCount)
	if percentage < minPercentage {
		return fmt.Errorf("%s: %.1f %% found, expected at least %.0f %%", name, percentage, minPercentage)
	}
	return nil
}
