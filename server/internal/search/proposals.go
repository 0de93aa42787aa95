package search

import (
	"fmt"
	"sync"
	"unicode/utf8"

	"github.com/bits-and-blooms/bitset"
	segmentapi "github.com/blevesearch/scorch_segment_api/v2"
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

// proposer returns replacements for misspelled, each with the number of titles among candidates that
// contain it. Replacements without such a title are omitted.
type proposer func(view *snapshot, misspelled word, candidates *bitset.BitSet) (map[string]int, error)

// newProposers returns the ways to correct a word, the most likely first.
func newProposers() []proposer {
	return []proposer{newEditProposer(1, minOneEditLength), proposeSplits, newEditProposer(2, minTwoEditsLength)}
}

// newEditProposer proposes the catalog's words within a Damerau-Levenshtein distance.
func newEditProposer(distance uint8, minLength int) proposer {
	getBuilder := sync.OnceValues(func() (*levenshtein.LevenshteinAutomatonBuilder, error) {
		return levenshtein.NewLevenshteinAutomatonBuilder(distance, true)
	})
	return func(view *snapshot, misspelled word, candidates *bitset.BitSet) (map[string]int, error) {
		if length := utf8.RuneCountInString(misspelled.written); length < minLength || length > maxEditedLength {
			return nil, nil
		}
		builder, err := getBuilder()
		if err != nil {
			return nil, fmt.Errorf("prepare Levenshtein automata of distance %d: %w", distance, err)
		}
		automaton, err := builder.BuildDfa(misspelled.written, distance)
		if err != nil {
			return nil, fmt.Errorf("build Levenshtein automaton: %w", err)
		}
		return view.countSpellings(automaton, candidates)
	}
}

// countSpellings counts the titles among candidates for each word that automaton accepts.
func (s *snapshot) countSpellings(automaton segmentapi.Automaton, candidates *bitset.BitSet) (map[string]int, error) {
	titleCounts := map[string]int{}
	for _, source := range s.segments {
		postings := newPostingsReader(source.data)
		dictionary, err := postings.getDictionary(spellingField)
		if err != nil {
			return nil, err
		}
		err = visitTerms(dictionary.AutomatonIterator(automaton, nil, nil), func(term string) error {
			return postings.visitPostings(dictionary, term, func(documents []uint32) {
				for _, document := range documents {
					if candidates.Test(uint(source.firstDocument) + uint(document)) {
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
func proposeSplits(view *snapshot, misspelled word, candidates *bitset.BitSet) (map[string]int, error) {
	characters := []rune(misspelled.written)
	titleCounts := map[string]int{}
	for length := minSplitLength; length <= min(len(characters), maxEditedLength)-minSplitLength; length++ {
		first, second := string(characters[:length]), string(characters[length:])
		clauses := []clause{
			{lookups: []lookup{{indexField: spellingField, term: first}}},
			{lookups: []lookup{{indexField: spellingField, term: second}}},
		}
		err := view.visitMatches(clauses, func(hit match) {
			if candidates.Test(uint(hit.document)) {
				titleCounts[first+" "+second]++
			}
		})
		if err != nil {
			return nil, err
		}
	}
	return titleCounts, nil
}
