package search

import (
	"cmp"
	"slices"
)

// The share of a field's weight, in percent, that each kind of match scores. An inflected word in
// the title scores less than an exact name, so "Mann" lists Thomas Mann before "Männer".
const (
	exactPercentage     = 100
	variantPercentage   = 80
	prefixPercentage    = 45
	headPercentage      = 40
	stopWordsPercentage = 10
)

// fullNameScore is less than what two words gain by occurring in the title instead of a name.
const fullNameScore = 280

// lookup selects terms of one index field.
type lookup struct {
	indexField string
	term       string
	// isPrefix selects every term that starts with term.
	isPrefix bool
	score    int
	inTitle  bool
}

// clause matches the titles that any of its lookups selects. Lookups are in descending order of
// score, and the first that selects a title scores it.
type clause struct {
	lookups  []lookup
	optional bool
}

// buildClauses returns no clause for a blank query, which therefore matches every title.
func buildClauses(parsed query) []clause {
	switch {
	case parsed.isBlank():
		return nil
	case parsed.isbnPrefix != "":
		return []clause{{lookups: []lookup{{indexField: isbnField, term: parsed.isbnPrefix, isPrefix: true}}}}
	case len(parsed.words) == 0:
		return []clause{{}}
	}
	fields := fieldsBySearchType[parsed.searchType]
	var clauses []clause
	// Long words are rare, and the fewer titles remain, the fewer lookups the other words need.
	byLength := func(a, b queryWord) int { return cmp.Compare(len(b.folded), len(a.folded)) }
	for _, value := range slices.SortedFunc(slices.Values(parsed.words), byLength) {
		clauses = append(clauses, buildWordClause(value, fields))
	}
	if len(parsed.words) > 1 && slices.Contains(fields, authorField) {
		clauses = append(clauses, buildFullNameClause(parsed.words))
	}
	return clauses
}

// buildFullNameClause prefers Thomas Mann to a title that has a Thomas and another Mann. A name is
// two adjacent words, or the whole query.
func buildFullNameClause(words []queryWord) clause {
	result := clause{optional: true}
	for index, value := range words {
		term := getFullNameTerm(value.word, words[(index+1)%len(words)].word)
		result.lookups = append(result.lookups, lookup{indexField: fullNameField, term: term, score: fullNameScore})
	}
	return result
}

func buildHoldingClause(branchID string, availableOnly bool) clause {
	return clause{lookups: []lookup{{indexField: holdingField, term: getHoldingTerm(branchID, availableOnly)}}}
}

// buildCompletionClause matches the word itself and, if it is incomplete, the words that it starts.
func buildCompletionClause(value word, field textField, incomplete bool) clause {
	var result clause
	if incomplete {
		result.addPrefixLookup(field, value.transliterated)
	} else {
		result.addLookup(field, exactPercentage, lookup{indexField: field.words, term: getWordTerm(value.transliterated)})
	}
	return result
}

func buildWordClause(value queryWord, fields []textField) clause {
	result := clause{optional: value.optional}
	for _, field := range fields {
		if value.optional {
			result.addLookup(field, stopWordsPercentage, lookup{indexField: field.words, term: getWordTerm(value.folded)})
			continue
		}
		result.addWholeWordLookups(field, value.word)
		if value.joined.folded != "" {
			result.addWholeWordLookups(field, value.joined)
		}
		result.addPartialWordLookups(field, value)
	}
	slices.SortStableFunc(result.lookups, func(a, b lookup) int { return cmp.Compare(b.score, a.score) })
	return result
}

func (c *clause) addWholeWordLookups(field textField, value word) {
	c.addLookup(field, exactPercentage, lookup{indexField: field.words, term: getWordTerm(value.transliterated)})
	if field.stems != "" {
		c.addLookup(field, variantPercentage, lookup{indexField: field.stems, term: stem(value.folded)})
	} else if value.folded != value.transliterated {
		c.addLookup(field, variantPercentage, lookup{indexField: field.words, term: getWordTerm(value.folded)})
	}
}

// addPartialWordLookups matches the start and the end of longer words, never their middle.
func (c *clause) addPartialWordLookups(field textField, value queryWord) {
	spelling := value.transliterated
	matchesCompounds := field.heads != "" && !isNumber(spelling)
	isNameInitial := field == authorField && len(spelling) == 1
	isHyphenated := value.joined.folded != ""
	isModifierCandidate := len(spelling) > minModifierLength || isHyphenated && len(spelling) == minModifierLength

	if value.incomplete || isNameInitial || matchesCompounds && isModifierCandidate {
		c.addPrefixLookup(field, spelling)
	}
	if head := stem(value.folded); matchesCompounds && len(head) >= minHeadLength {
		c.addLookup(field, headPercentage, lookup{indexField: field.heads, term: head})
	}
}

func (c *clause) addPrefixLookup(field textField, prefix string) {
	c.addLookup(field, prefixPercentage, lookup{indexField: field.words, term: getPrefixTerm(prefix), isPrefix: true})
}

// addLookup ignores a lookup in an index field that the textField lacks.
func (c *clause) addLookup(field textField, percentage int, value lookup) {
	if value.indexField == "" {
		return
	}
	value.score = field.weight * percentage / 100
	value.inTitle = field == titleField
	c.lookups = append(c.lookups, value)
}
