package search

import (
	"fmt"
	"sync"
	"unicode/utf8"

	"github.com/bits-and-blooms/bitset"
	"github.com/blevesearch/vellum/levenshtein"
)

// Lengths in characters. Shorter words are similar to too many others, and longer ones make the
// automaton slow to build.
const (
	minOneEditLength  = 3
	minTwoEditsLength = 7
	maxEditedLength   = 40
	minSplitLength    = 3
)

// proposer returns replacements for misspelled, each with the number of titles in context that
// contain it. Replacements without such a title are omitted.
type proposer func(view *snapshot, misspelled word, context *bitset.BitSet) (map[string]int, error)

// speller finds the catalog's words within a Damerau-Levenshtein distance of a word.
type speller struct {
	getOneEditBuilder  func() (*levenshtein.LevenshteinAutomatonBuilder, error)
	getTwoEditsBuilder func() (*levenshtein.LevenshteinAutomatonBuilder, error)
}

func newSpeller() *speller {
	createBuilder := func(distance uint8) func() (*levenshtein.LevenshteinAutomatonBuilder, error) {
		return sync.OnceValues(func() (*levenshtein.LevenshteinAutomatonBuilder, error) {
			return levenshtein.NewLevenshteinAutomatonBuilder(distance, true)
		})
	}
	return &speller{getOneEditBuilder: createBuilder(1), getTwoEditsBuilder: createBuilder(2)}
}

func (s *speller) proposeOneEdit(view *snapshot, misspelled word, context *bitset.BitSet) (map[string]int, error) {
	if length := utf8.RuneCountInString(misspelled.written); length < minOneEditLength || length > maxEditedLength {
		return nil, nil
	}
	builder, err := s.getOneEditBuilder()
	if err != nil {
		return nil, err
	}
	return proposeEdits(view, builder, misspelled, 1, context)
}

func (s *speller) proposeTwoEdits(view *snapshot, misspelled word, context *bitset.BitSet) (map[string]int, error) {
	if length := utf8.RuneCountInString(misspelled.written); length < minTwoEditsLength || length > maxEditedLength {
		return nil, nil
	}
	builder, err := s.getTwoEditsBuilder()
	if err != nil {
		return nil, err
	}
	return proposeEdits(view, builder, misspelled, 2, context)
}

func proposeEdits(
	view *snapshot, builder *levenshtein.LevenshteinAutomatonBuilder, misspelled word, distance uint8, context *bitset.BitSet,
) (map[string]int, error) {
	automaton, err := builder.BuildDfa(misspelled.written, distance)
	if err != nil {
		return nil, fmt.Errorf("build Levenshtein automaton: %w", err)
	}
	titleCounts := map[string]int{}
	for _, source := range view.segments {
		postings := newPostingsReader(source.data)
		dictionary, err := postings.getDictionary(spellingField)
		if err != nil {
			return nil, err
		}
		err = visitTerms(dictionary.AutomatonIterator(automaton, nil, nil), func(term string) error {
			return postings.visitPostings(dictionary, term, func(documents []uint32) {
				for _, document := range documents {
					if context.Test(uint(source.firstDocument) + uint(document)) {
						titleCounts[term]++
					}
				}
			})
		})
		if err != nil {
			return nil, err
		}
	}
	return titleCounts, nil
}

// proposeSplits inserts a missing space: "harrypotter".
func proposeSplits(view *snapshot, misspelled word, context *bitset.BitSet) (map[string]int, error) {
	characters := []rune(misspelled.written)
	titleCounts := map[string]int{}
	for length := minSplitLength; length <= min(len(characters), maxEditedLength)-minSplitLength; length++ {
		first, second := string(characters[:length]), string(characters[length:])
		clauses := []clause{
			{lookups: []lookup{{indexField: spellingField, term: first}}},
			{lookups: []lookup{{indexField: spellingField, term: second}}},
		}
		err := view.visitMatches(clauses, func(hit match) {
			if context.Test(uint(hit.document)) {
				titleCounts[first+" "+second]++
			}
		})
		if err != nil {
			return nil, err
		}
	}
	return titleCounts, nil
}
