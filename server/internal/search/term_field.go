package search

import (
	"github.com/blevesearch/bleve/v2/document"
	indexapi "github.com/blevesearch/bleve_index_api"
)

// termField is a Bleve field of prepared terms. A text is split once for all the index fields that
// derive from it, instead of once by each field's analyzer.
type termField struct {
	*document.TextField
	terms       []string
	frequencies indexapi.TokenFrequencies
}

func newTermField(name string, terms []string) *termField {
	return &termField{TextField: document.NewTextFieldWithIndexingOptions(name, nil, nil, indexapi.IndexField), terms: terms}
}

func (f *termField) Analyze() {
	entries := make([]indexapi.TokenFreq, len(f.terms))
	f.frequencies = make(indexapi.TokenFrequencies, len(f.terms))
	for index, term := range f.terms {
		entries[index].Term = []byte(term)
		// With a frequency of 1, a term of a single document is stored without a postings list.
		entries[index].SetFrequency(1)
		f.frequencies[term] = &entries[index]
	}
}

func (f *termField) AnalyzedLength() int {
	return len(f.frequencies)
}

func (f *termField) AnalyzedTokenFrequencies() indexapi.TokenFrequencies {
	return f.frequencies
}
