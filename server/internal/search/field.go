package search

import "leselicht/server/internal/domain"

// Index fields that hold one kind of term.
const (
	isbnField = "isbn"
	// spellingField holds the words to which a typo can be corrected.
	spellingField = "spelling"
	// holdingField holds the terms of getHoldingTerm.
	holdingField = "holding"
	// attributesField is stored, not indexed.
	attributesField = "attributes"
)

// maxInitialLength is the longest prefix that is indexed as a term of its own. Such prefixes
// have too many completions to enumerate for a query.
const maxInitialLength = 3

// textField is a searchable part of a title. Each non-empty name is an index field.
type textField struct {
	// weight is the score of a word that matches exactly.
	weight int
	// words holds the transliterated and the folded spelling of each word.
	words string
	stems string
	// reversedStems holds the stems of possible compounds, backwards.
	reversedStems string
	// initials holds the prefixes of each word up to maxInitialLength.
	initials string
}

var (
	titleField    = newTextField("title", 1000)
	subtitleField = newTextField("subtitle", 700)
	seriesField   = newTextField("series", 600)
	subjectField  = newTextField("subject", 500)
	// Names are neither inflected nor compounds.
	authorField  = textField{weight: 850, words: "author.words", initials: "author.initials"}
	keywordField = textField{
		weight: 300, words: "keyword.words", stems: "keyword.stems", reversedStems: "keyword.reversedStems",
	}
	// descriptionField holds the summary, publisher, year, audience and format.
	descriptionField = textField{weight: 100, stems: "description.stems"}
)

var fieldsBySearchType = map[domain.SearchType][]textField{
	domain.SearchTypeAll: {
		titleField, authorField, subtitleField, seriesField, subjectField, keywordField, descriptionField,
	},
	domain.SearchTypeTitle:   {titleField, subtitleField, seriesField},
	domain.SearchTypeAuthor:  {authorField},
	domain.SearchTypeSubject: {subjectField, keywordField},
}

func newTextField(name string, weight int) textField {
	return textField{
		weight:        weight,
		words:         name + ".words",
		stems:         name + ".stems",
		reversedStems: name + ".reversedStems",
		initials:      name + ".initials",
	}
}

// getHoldingTerm returns the term of the titles that are held, or available, at a branch.
// An empty branchID means any branch.
func getHoldingTerm(branchID string, available bool) string {
	if available {
		return "available:" + branchID
	}
	return "held:" + branchID
}
