package search

import "leselicht/server/internal/domain"

// Index fields that hold one kind of term.
const (
	isbnField = "isbn"
	// spellingField holds the words to which a typo can be corrected.
	spellingField = "spelling"
	// fullNameField holds getFullNameTerm of the first and last word of each name.
	fullNameField = "fullName"
	// holdingField holds the terms of getHoldingTerm.
	holdingField = "holding"
	// attributesField is stored, not indexed.
	attributesField = "attributes"
)

// textField is a searchable part of a title. Each non-empty name is an index field.
type textField struct {
	// weight is the score of a word that matches exactly.
	weight int
	// words holds listWordTerms of the transliterated and the folded spelling of each word.
	words string
	stems string
	// heads holds listHeads of each stem.
	heads string
}

var (
	titleField    = newTextField("title", 1000)
	subtitleField = newTextField("subtitle", 700)
	seriesField   = newTextField("series", 600)
	subjectField  = newTextField("subject", 500)
	keywordField  = newTextField("keyword", 300)
	// Names are neither inflected nor compounds.
	authorField = textField{weight: 850, words: "author.words"}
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
	return textField{weight: weight, words: name + ".words", stems: name + ".stems", heads: name + ".heads"}
}

// getHoldingTerm returns the term of the titles that are held, or available, at a branch.
// An empty branchID means any branch.
func getHoldingTerm(branchID string, available bool) string {
	if available {
		return "available:" + branchID
	}
	return "held:" + branchID
}

// getFullNameTerm is the same for "Thomas Mann" and "Mann, Thomas".
func getFullNameTerm(first, last word) string {
	return min(first.folded, last.folded) + " " + max(first.folded, last.folded)
}
