package search

import (
	"cmp"
	"slices"
	"strings"

	"leselicht/server/internal/domain"
)

// Scores for how well the query fits the title as a whole.
const (
	// exactTitleScore exceeds any sum of word scores.
	exactTitleScore = 1_000_000
	// phraseScore is for several words that occur in the title in the order of the query.
	phraseScore = 600
	// containedTitleScore is for a query that has the whole title and more: "Goethe Faust".
	containedTitleScore = 300
	// titleStartScore and coverageScore order titles whose words match equally well. Their sum is
	// less than the difference between a title word and a name.
	titleStartScore = 15
	coverageScore   = 30
)

// hitOrder returns a negative number if a precedes b. Every order ends with the title id, so it is total.
type hitOrder func(a, b match) int

var ordersBySort = map[domain.SortOrder]hitOrder{
	domain.SortRelevance: compareByRelevance,
	domain.SortNewest:    compareByYear,
	domain.SortTitle:     compareByTitle,
}

// scoreWholeTitle returns what the title adds to the word scores of hit.
func scoreWholeTitle(parsed *query, hit match) int {
	if hit.titleWordCount == 0 {
		return 0
	}
	title := hit.keys
	if title.titleKey == parsed.phraseKey {
		return 2 * exactTitleScore
	}
	if title.shortTitleKey == parsed.phraseKey {
		return exactTitleScore
	}
	wordCount := int(hit.attributes.titleWordCount)
	score := coverageScore * min(hit.titleWordCount, wordCount) / wordCount
	if strings.HasPrefix(title.titleKey, parsed.phraseKey) || strings.HasPrefix(title.shortTitleKey, parsed.phraseKey) {
		score += titleStartScore
	}
	if len(parsed.words) > 1 && strings.Contains(title.titleKey, parsed.phraseKey) {
		score += phraseScore
	} else if containsWords(parsed.phraseKey, title.shortTitleKey) {
		score += containedTitleScore
	}
	return score
}

// containsWords reports whether the phrase key part occurs in the phrase key text as whole words.
func containsWords(text, part string) bool {
	before, after, found := strings.Cut(text, part)
	return found && (before == "" || strings.HasSuffix(before, " ")) && (after == "" || strings.HasPrefix(after, " "))
}

func compareByRelevance(a, b match) int {
	if a.score != b.score {
		return cmp.Compare(b.score, a.score)
	}
	return compareByYear(a, b)
}

func compareByYear(a, b match) int {
	if a.attributes.year != b.attributes.year {
		return cmp.Compare(b.attributes.year, a.attributes.year)
	}
	return compareByAddedDate(a, b)
}

func compareByTitle(a, b match) int {
	if a.attributes.sortKeyPrefix != b.attributes.sortKeyPrefix {
		return cmp.Compare(a.attributes.sortKeyPrefix, b.attributes.sortKeyPrefix)
	}
	if order := strings.Compare(a.keys.sortKey, b.keys.sortKey); order != 0 {
		return order
	}
	return compareByYear(a, b)
}

func compareByAddedDate(a, b match) int {
	if a.attributes.addedDate != b.attributes.addedDate {
		return cmp.Compare(b.attributes.addedDate, a.attributes.addedDate)
	}
	return strings.Compare(a.keys.titleID, b.keys.titleID)
}

// topHits keeps the first limit matches in order.
type topHits struct {
	order hitOrder
	limit int
	hits  []match
	// isFull means that the first limit hits are sorted, so the last of them bounds new ones.
	isFull bool
}

func (t *topHits) add(hit match) {
	if t.isFull && t.order(hit, t.hits[t.limit-1]) > 0 {
		return
	}
	t.hits = append(t.hits, hit)
	if len(t.hits) == 2*t.limit {
		t.hits, t.isFull = t.list(), true
	}
}

func (t *topHits) list() []match {
	slices.SortFunc(t.hits, t.order)
	return t.hits[:min(len(t.hits), t.limit)]
}
