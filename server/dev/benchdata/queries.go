package benchdata

import (
	"cmp"
	"maps"
	"math/rand/v2"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"leselicht/server/dev/cataloggen/generator"
	"leselicht/server/dev/searchquality/knownitem"
	"leselicht/server/internal/domain"
)

const (
	// queryGroupCount is the number of groups of 16 queries: one for each of the eight known-item
	// categories, five broad words, two pairs of them and a name.
	queryGroupCount = 400
	broadWordCount  = 300
	// minContentWordLength excludes articles and prepositions from the broad words.
	minContentWordLength = 4
)

// genreWords are the broadest words of a public library's catalog.
var genreWords = []string{"krimi", "roman", "thriller", "kinder", "kinderbuch", "literatur", "ratgeber", "fantasy"}

// Query is a search and the kind of query that it represents.
type Query struct {
	Category string
	Request  domain.SearchRequest
}

// BuildSearchPath returns the API path and query string of request.
func BuildSearchPath(request domain.SearchRequest) string {
	return "/catalog/search?" + url.Values{
		"q":         {request.Query},
		"type":      {string(request.Type)},
		"format":    {string(request.Format)},
		"branch":    {request.BranchID},
		"available": {strconv.FormatBool(request.AvailableOnly)},
		"sort":      {string(request.Sort)},
		"page":      {strconv.Itoa(request.Page)},
	}.Encode()
}

// generateQueries returns the mix in random order. About a third of it is filtered.
func generateQueries(items []knownitem.Item, random *rand.Rand) []Query {
	var queries []Query
	addQuery := func(category, text string, searchType domain.SearchType) *domain.SearchRequest {
		request := domain.SearchRequest{Query: text, Type: searchType, Sort: domain.SortRelevance, Page: 1}
		queries = append(queries, Query{Category: category, Request: request})
		return &queries[len(queries)-1].Request
	}
	for _, known := range knownitem.GenerateQueries(items, queryGroupCount, random) {
		addQuery(known.Category, known.Text, domain.SearchTypeAll)
	}
	broadWords := listFrequentWords(items)
	for range queryGroupCount {
		varyRequest(addQuery("broad_word", choose(random, genreWords), domain.SearchTypeAll), random)
		for range 4 {
			varyRequest(addQuery("broad_word", choose(random, broadWords), domain.SearchTypeAll), random)
		}
		for range 2 {
			text := choose(random, broadWords) + " " + choose(random, genreWords)
			varyRequest(addQuery("two_broad_words", text, domain.SearchTypeAll), random)
		}
		varyRequest(addQuery("author", choose(random, items).Surname, domain.SearchTypeAuthor), random)
	}
	random.Shuffle(len(queries), func(a, b int) { queries[a], queries[b] = queries[b], queries[a] })
	return queries
}

// varyRequest adds filters, another order or a later page to some requests.
func varyRequest(request *domain.SearchRequest, random *rand.Rand) {
	if random.IntN(3) == 0 {
		request.Format = choose(random, []domain.Format{domain.FormatBook, domain.FormatEbook, domain.FormatAudiobook, domain.FormatDVD})
	}
	if random.IntN(4) == 0 {
		request.BranchID = choose(random, generator.BranchIDs)
	}
	request.AvailableOnly = random.IntN(4) == 0
	if random.IntN(5) == 0 {
		request.Sort = choose(random, []domain.SortOrder{domain.SortNewest, domain.SortTitle})
	}
	if request.Type == domain.SearchTypeAll && random.IntN(6) == 0 {
		request.Page = 2 + random.IntN(3)
	}
}

// listFrequentWords returns the most frequent content words of the titles.
func listFrequentWords(items []knownitem.Item) []string {
	counts := map[string]int{}
	for _, item := range items {
		for _, word := range strings.Fields(item.Title) {
			if len([]rune(word)) >= minContentWordLength {
				counts[word]++
			}
		}
	}
	words := slices.SortedFunc(maps.Keys(counts), func(a, b string) int {
		return cmp.Or(cmp.Compare(counts[b], counts[a]), cmp.Compare(a, b))
	})
	return words[:min(len(words), broadWordCount)]
}

func choose[T any](random *rand.Rand, values []T) T {
	return values[random.IntN(len(values))]
}
