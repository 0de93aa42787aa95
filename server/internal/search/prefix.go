package search

// prefixLengths are the lengths in bytes at which the prefixes of a word are indexed as terms.
//
// A catalog has thousands of words that start with "kinder", and reading the postings of each takes
// too long. A prefix query reads only the terms of the next indexed length, of which there are few.
var prefixLengths = []int{3, 5, 7, 10}

// wordEnd distinguishes a whole word from a prefix. No word contains it.
const wordEnd = "$"

// getPrefixTerm returns the start that the terms of all words with this prefix share. Its first
// byte names the next indexed length, which keeps the terms of each length together.
func getPrefixTerm(prefix string) string {
	level := 0
	for level < len(prefixLengths) && prefixLengths[level] < len(prefix) {
		level++
	}
	return string(rune('0'+level)) + prefix
}

// getWordTerm returns the term that only this spelling has.
func getWordTerm(spelling string) string {
	return getPrefixTerm(spelling + wordEnd)
}

// listWordTerms returns the terms by which spelling is found, whole or by a prefix.
func listWordTerms(spelling string) []string {
	terms := append(make([]string, 0, len(prefixLengths)+1), getWordTerm(spelling))
	for _, length := range prefixLengths {
		if length <= len(spelling) {
			terms = append(terms, getPrefixTerm(spelling[:length]))
		}
	}
	return terms
}
