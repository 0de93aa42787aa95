package search

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"unicode/utf8"

	"leselicht/server/internal/domain"
)

const (
	maxSuggestionCount      = 8
	minSuggestionTextLength = 2
	// suggestionSampleSize is the number of hits of each source whose phrases are considered.
	suggestionSampleSize = 15
)

// suggestionSource is a part of a title whose values are suggested as queries of searchType.
type suggestionSource struct {
	field       textField
	searchType  domain.SearchType
	listPhrases func(domain.Title) []string
}

var suggestionSources = []suggestionSource{
	{titleField, domain.SearchTypeTitle, func(title domain.Title) []string { return []string{title.Title} }},
	{authorField, domain.SearchTypeAuthor, listNames},
	{seriesField, domain.SearchTypeTitle, listSeriesNames},
	{subjectField, domain.SearchTypeSubject, func(title domain.Title) []string { return title.Subjects }},
}

// ListSuggestions returns titles, names, series and subjects that contain the words of text, the
// last of them as a prefix. Each suggestion has hits as a query of its type.
func (s *Service) ListSuggestions(
	ctx context.Context, text string, searchType domain.SearchType,
) ([]domain.Suggestion, error) {
	if err := checkQueryLength(text); err != nil {
		return nil, err
	}
	parsed := parseQuery(text, searchType)
	if len(parsed.words) == 0 || utf8.RuneCountInString(parsed.text) < minSuggestionTextLength {
		return nil, nil
	}
	var lists [][]domain.Suggestion
	for _, source := range suggestionSources {
		if !slices.Contains(fieldsBySearchType[searchType], source.field) {
			continue
		}
		var hits []match
		err := s.readIndex(ctx, func(view *snapshot) (err error) {
			hits, err = view.findCompletionHits(parsed, source.field)
			return err
		})
		if err != nil {
			return nil, err
		}
		records, err := s.loadRecords(ctx, listTitleIDs(hits))
		if err != nil {
			return nil, err
		}
		lists = append(lists, source.listSuggestions(parsed, records))
	}
	return interleaveSuggestions(lists), nil
}

// findCompletionHits returns the best titles that have every word of parsed in field.
func (s *snapshot) findCompletionHits(parsed query, field textField) ([]match, error) {
	clauses := make([]clause, len(parsed.words))
	for index, value := range parsed.words {
		clauses[index] = buildCompletionClause(value.word, field, index == len(parsed.words)-1)
	}
	top := topHits{order: compareByRelevance, limit: suggestionSampleSize}
	err := s.visitMatches(clauses, func(hit match) {
		hit.score += scoreWholeTitle(&parsed, hit)
		top.add(hit)
	})
	return top.list(), err
}

// listSuggestions returns the phrases of records that complete parsed, the most frequent first.
func (source suggestionSource) listSuggestions(parsed query, records []domain.CatalogRecord) []domain.Suggestion {
	var phrases []string
	counts := map[string]int{}
	for _, record := range records {
		for _, phrase := range source.listPhrases(record.Title) {
			if utf8.RuneCountInString(phrase) <= maxQueryLength && completesQuery(phrase, parsed) {
				if counts[phrase]++; counts[phrase] == 1 {
					phrases = append(phrases, phrase)
				}
			}
		}
	}
	slices.SortStableFunc(phrases, func(a, b string) int { return cmp.Compare(counts[b], counts[a]) })
	suggestions := make([]domain.Suggestion, len(phrases))
	for index, phrase := range phrases {
		suggestions[index] = domain.Suggestion{Text: phrase, Type: source.searchType}
	}
	return suggestions
}

// completesQuery reports whether each word of parsed starts a word of phrase.
func completesQuery(phrase string, parsed query) bool {
	phraseWords := splitIndexedWords(phrase)
	for _, typed := range parsed.words {
		startsWithTyped := func(value word) bool {
			return strings.HasPrefix(value.transliterated, typed.transliterated) ||
				strings.HasPrefix(value.folded, typed.transliterated)
		}
		if !slices.ContainsFunc(phraseWords, startsWithTyped) {
			return false
		}
	}
	return true
}

// interleaveSuggestions takes from each list in turn and skips texts that differ only in spelling.
func interleaveSuggestions(lists [][]domain.Suggestion) []domain.Suggestion {
	var suggestions []domain.Suggestion
	seenKeys := map[string]bool{}
	for rank := range suggestionSampleSize {
		for _, list := range lists {
			if rank >= len(list) {
				continue
			}
			if key := getPhraseKey(splitWords(list[rank].Text)); !seenKeys[key] {
				seenKeys[key] = true
				suggestions = append(suggestions, list[rank])
			}
		}
	}
	return suggestions[:min(len(suggestions), maxSuggestionCount)]
}

func listSeriesNames(title domain.Title) []string {
	names := make([]string, len(title.Series))
	for index, series := range title.Series {
		names[index] = series.Name
	}
	return names
}
