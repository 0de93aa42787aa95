package search

import (
	"regexp"
	"slices"
	"strings"

	"leselicht/server/internal/domain"
)

const (
	// minISBNPrefixLength is the number of digits from which a partial ISBN is searched.
	minISBNPrefixLength = 7
	// minSinglePrefixLength is the length from which a query of one word is also a prefix.
	minSinglePrefixLength = 3
)

var (
	isbnLabelPattern     = regexp.MustCompile(`(?i)^\s*isbn(?:[ -]?1[03]\b)?`)
	isbnSeparatorPattern = regexp.MustCompile(`[\s\pZ\pP−]`)
)

// stopWords improve a title's score but need not occur in it: "Krimi von Fitzek".
var stopWords = newStringSet(`der die das des dem den ein eine einer eines einem einen und oder von vom
	fur uber mit im in am an auf aus zu zum zur bei band bd teil folge buch bucher the of and`)

// query is a parsed query text.
type query struct {
	// text is the normalized text that the offsets of the words refer to.
	text       string
	searchType domain.SearchType
	// isbnPrefix is an ISBN-13 or its first digits. A query that has one has no words.
	isbnPrefix string
	words      []queryWord
	phraseKey  string
}

// queryWord is a word of a query with the ways in which it may match.
type queryWord struct {
	word
	// joined is the word's group written as one word, or the zero word.
	joined   word
	optional bool
	// incomplete means that the member may still be typing the word.
	incomplete bool
}

// parseQuery accepts any text. No character is an operator.
func parseQuery(text string, searchType domain.SearchType) query {
	parsed := query{text: strings.TrimSpace(normalizeText(text)), searchType: searchType}
	parsed.isbnPrefix = parseISBNPrefix(parsed.text, searchType)
	if parsed.isbnPrefix != "" || searchType == domain.SearchTypeISBN {
		return parsed
	}
	groups := splitGroups(parsed.text)
	parsed.words = listQueryWords(groups)
	parsed.phraseKey = getPhraseKey(slices.Concat(groups...))
	return parsed
}

func (q query) isBlank() bool {
	return q.text == ""
}

// replaceWord returns the query with replacement in the position of original.
func (q query) replaceWord(original word, replacement string) query {
	return parseQuery(q.text[:original.start]+replacement+q.text[original.end:], q.searchType)
}

func parseISBNPrefix(text string, searchType domain.SearchType) string {
	if searchType != domain.SearchTypeAll && searchType != domain.SearchTypeISBN {
		return ""
	}
	compact := isbnSeparatorPattern.ReplaceAllString(isbnLabelPattern.ReplaceAllString(text, ""), "")
	if isbn, isValid := domain.ParseISBN(compact); isValid {
		return isbn
	}
	hasISBN13Prefix := strings.HasPrefix(compact, "978") || strings.HasPrefix(compact, "979")
	if hasISBN13Prefix && isNumber(compact) && len(compact) >= minISBNPrefixLength {
		return compact
	}
	return ""
}

// listQueryWords returns the distinct words of groups. At least one of them is required.
func listQueryWords(groups []wordGroup) []queryWord {
	var words []queryWord
	for _, group := range groups {
		var joined word
		if len(group) > 1 {
			joined = group.join()
		}
		for _, part := range group {
			words = slices.DeleteFunc(words, func(other queryWord) bool { return other.written == part.written })
			words = append(words, queryWord{word: part, joined: joined, optional: stopWords[part.folded]})
		}
	}
	if len(words) == 0 {
		return nil
	}
	// A number is complete, and so is a very short word on its own: "Es" does not mean "Essen".
	last := &words[len(words)-1]
	last.incomplete = !isNumber(last.folded) && (len(words) > 1 || len(last.transliterated) >= minSinglePrefixLength)

	if !slices.ContainsFunc(words, func(value queryWord) bool { return !value.optional }) {
		for index := range words {
			words[index].optional = false
		}
	}
	return words
}
