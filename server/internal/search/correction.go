package search

import (
	"cmp"
	"slices"
	"unicode"
	"unicode/utf8"

	"github.com/bits-and-blooms/bitset"

	"leselicht/server/internal/domain"
)

const (
	// maxCorrectedWordCount and maxTypoCount bound the work for a query without hits.
	maxCorrectedWordCount = 20
	maxTypoCount          = 3
	// Corrections are run until maxComparedCount of them have hits, or maxTrialCount have been run.
	maxComparedCount = 5
	maxTrialCount    = 30
)

// correction is a query in which one word is replaced.
type correction struct {
	query query
	// titleCount is the number of titles that contain the replacement and the other known words.
	titleCount int
}

// correctQuery returns a similar query that has hits, by replacing at most typoCount words.
// found is false if parsed has hits itself, or
// if no correction has any. Filters play no part: a word is not misspelled because its titles are on loan.
func (s *snapshot) correctQuery(parsed query, proposers []proposer, typoCount int) (corrected query, found bool, err error) {
	if len(parsed.words) > maxCorrectedWordCount {
		return query{}, false, nil
	}
	evidence, err := s.collectEvidence(parsed)
	if err != nil || len(evidence.unknownWords) > typoCount {
		return query{}, false, err
	}
	if len(evidence.unknownWords) == 0 && evidence.intersectKnownWords(word{}).Any() {
		return query{}, false, nil
	}
	for _, propose := range proposers {
		corrections, err := s.listCorrections(parsed, evidence, propose)
		if err != nil {
			return query{}, false, err
		}
		if len(corrections) > 0 && len(evidence.unknownWords) > 1 {
			return s.correctQuery(corrections[0].query, proposers, typoCount-1)
		}
		if corrected, found, err = s.chooseCorrection(corrections); found || err != nil {
			return corrected, found, err
		}
	}
	return query{}, false, nil
}

// evidence says which titles each required word of a query matches.
type evidence struct {
	liveDocuments *bitset.BitSet
	knownWords    []word
	// knownDocuments is parallel to knownWords.
	knownDocuments []*bitset.BitSet
	// unknownWords match no title.
	unknownWords []word
}

func (s *snapshot) collectEvidence(parsed query) (evidence, error) {
	result := evidence{liveDocuments: s.getLiveDocuments()}
	for _, value := range parsed.words {
		if value.optional {
			continue
		}
		documents := bitset.New(uint(s.documentCount))
		clauses := []clause{buildWordClause(value, fieldsBySearchType[parsed.searchType])}
		if err := s.visitMatches(clauses, func(hit match) { documents.Set(uint(hit.document)) }); err != nil {
			return evidence{}, err
		}
		if documents.None() {
			result.unknownWords = append(result.unknownWords, value.word)
		} else {
			result.knownWords = append(result.knownWords, value.word)
			result.knownDocuments = append(result.knownDocuments, documents)
		}
	}
	return result, nil
}

// intersectKnownWords returns the titles that match every known word except excluded.
func (e evidence) intersectKnownWords(excluded word) *bitset.BitSet {
	documents := e.liveDocuments.Clone()
	for index, value := range e.knownWords {
		if value != excluded {
			documents.InPlaceIntersection(e.knownDocuments[index])
		}
	}
	return documents
}

// listCorrections replaces the first unknown word or, as a typo can form a real word, each known
// word in turn. The corrections with the most titles come first.
func (s *snapshot) listCorrections(parsed query, evidence evidence, propose proposer) ([]correction, error) {
	suspects := evidence.knownWords
	if len(evidence.unknownWords) > 0 {
		suspects = evidence.unknownWords[:1]
	}
	var corrections []correction
	for _, suspect := range suspects {
		candidates := evidence.intersectKnownWords(suspect)
		if isNumber(suspect.folded) || candidates.None() {
			continue
		}
		titleCounts, err := propose(s, suspect, candidates)
		if err != nil {
			return nil, err
		}
		for replacement, titleCount := range titleCounts {
			replacement = copyCapitalization(parsed.text[suspect.start:], replacement)
			corrections = append(corrections, correction{parsed.replaceWord(suspect, replacement), titleCount})
		}
	}
	// On a tie the descending byte order prefers "ö" to "o" and "oe".
	slices.SortFunc(corrections, func(a, b correction) int {
		return cmp.Or(cmp.Compare(b.titleCount, a.titleCount), cmp.Compare(b.query.text, a.query.text))
	})
	return corrections, nil
}

// chooseCorrection runs the first corrections and returns the one with the best first hit.
func (s *snapshot) chooseCorrection(corrections []correction) (best query, found bool, err error) {
	bestScore, comparedCount := 0, 0
	for _, candidate := range corrections[:min(len(corrections), maxTrialCount)] {
		list, err := s.findHits(hitRequest{query: candidate.query, sort: domain.SortRelevance, limit: 1})
		if err != nil {
			return query{}, false, err
		}
		if len(list.hits) == 0 {
			continue
		}
		if list.hits[0].score > bestScore {
			best, found, bestScore = candidate.query, true, list.hits[0].score
		}
		if comparedCount++; comparedCount == maxComparedCount {
			break
		}
	}
	return best, found, nil
}

func (s *snapshot) getLiveDocuments() *bitset.BitSet {
	documents := bitset.New(uint(s.documentCount)).SetAll()
	for _, source := range s.segments {
		if source.deleted != nil {
			for _, number := range source.deleted.ToArray() {
				documents.Clear(uint(source.firstDocument) + uint(number))
			}
		}
	}
	return documents
}

// copyCapitalization capitalizes replacement if original starts with a capital letter.
func copyCapitalization(original, replacement string) string {
	if first, _ := utf8.DecodeRuneInString(original); !unicode.IsUpper(first) {
		return replacement
	}
	first, size := utf8.DecodeRuneInString(replacement)
	return string(unicode.ToUpper(first)) + replacement[size:]
}
