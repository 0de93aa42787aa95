package search

import (
	"math"
	"slices"
	"sync"
)

// accumulator is the state of one document while clauses are applied. Its counters suffice for
// the 100 words that fit into maxQueryLength.
type accumulator struct {
	// lastClause is the 1-based number of the last clause that scored the document.
	lastClause uint8
	// titleWordCount counts the clauses that matched in the title.
	titleWordCount uint8
	score          uint16
}

// match is a title that satisfies every required clause.
type match struct {
	attributes     *attributes
	keys           *titleKeys
	document       int
	score          int
	titleWordCount int
}

var accumulatorPool = sync.Pool{New: func() any { return new([]accumulator) }}

// visitMatches calls visit for each title that satisfies every required clause.
func (s *snapshot) visitMatches(clauses []clause, visit func(match)) error {
	required := slices.DeleteFunc(slices.Clone(clauses), func(value clause) bool { return value.optional })
	optional := slices.DeleteFunc(slices.Clone(clauses), func(value clause) bool { return !value.optional })

	buffer := accumulatorPool.Get().(*[]accumulator)
	defer accumulatorPool.Put(buffer)
	for _, source := range s.segments {
		*buffer = slices.Grow((*buffer)[:0], len(source.attributes))[:len(source.attributes)]
		clear(*buffer)
		matcher := segmentMatcher{segment: source, postings: newPostingsReader(source.data), accumulators: *buffer}
		if err := matcher.visitMatches(required, optional, visit); err != nil {
			return err
		}
	}
	return nil
}

// segmentMatcher evaluates clauses on one segment, term at a time.
type segmentMatcher struct {
	segment      segment
	postings     *postingsReader
	accumulators []accumulator
}

func (m segmentMatcher) visitMatches(required, optional []clause, visit func(match)) error {
	requiredCount := uint8(len(required))
	candidateCount := len(m.accumulators)
	for index, value := range slices.Concat(required, optional) {
		number := uint8(index + 1)
		scoredCount, err := m.applyClause(value, number, min(number-1, requiredCount), candidateCount)
		if err != nil {
			return err
		}
		if !value.optional {
			candidateCount = scoredCount
		}
		if candidateCount == 0 {
			return nil
		}
	}
	for number, state := range m.accumulators {
		if state.lastClause < requiredCount || m.segment.deleted != nil && m.segment.deleted.ContainsInt(number) {
			continue
		}
		visit(match{
			attributes:     &m.segment.attributes[number],
			keys:           &m.segment.keys[number],
			document:       m.segment.firstDocument + number,
			score:          int(state.score),
			titleWordCount: int(state.titleWordCount),
		})
	}
	return nil
}

// applyClause scores each document of the clause once, provided that it is among the candidateCount
// that have passed the first passedCount clauses. It returns the number of scored documents.
func (m segmentMatcher) applyClause(value clause, number, passedCount uint8, candidateCount int) (int, error) {
	scoredCount := 0
	for _, selection := range value.lookups {
		if scoredCount == candidateCount {
			break
		}
		err := m.postings.visitLookup(selection, func(documents []uint32) {
			for _, document := range documents {
				state := &m.accumulators[document]
				if state.lastClause < passedCount || state.lastClause == number {
					continue
				}
				state.lastClause = number
				state.score = uint16(min(int(state.score)+selection.score, math.MaxUint16))
				if selection.inTitle {
					state.titleWordCount++
				}
				scoredCount++
			}
		})
		if err != nil {
			return 0, err
		}
	}
	return scoredCount, nil
}
