package search

import (
	"slices"
	"strconv"
	"strings"

	"github.com/blevesearch/bleve/v2/document"
	indexapi "github.com/blevesearch/bleve_index_api"

	"leselicht/server/internal/domain"
)

// formatWords let a query name the format: "Fitzek Hörbuch".
var formatWords = map[domain.Format]string{
	domain.FormatEbook:     "E-Book",
	domain.FormatAudiobook: "Hörbuch",
	domain.FormatDVD:       "DVD Film",
	domain.FormatGame:      "Spiel",
	domain.FormatMagazine:  "Zeitschrift",
	domain.FormatMusicCD:   "Musik CD",
}

// documentTerms are the terms of one title by index field.
type documentTerms map[string][]string

func buildDocument(record domain.CatalogRecord) *document.Document {
	title := record.Title
	terms := documentTerms{}
	terms.addTexts(titleField, title.Title)
	terms.addTexts(subtitleField, title.Subtitle)
	terms.addTexts(subtitleField, title.OtherTitles...)
	terms.addNames(listNames(title))
	for _, series := range title.Series {
		terms.addTexts(seriesField, series.Name, series.Volume)
	}
	terms.addTexts(subjectField, title.Subjects...)
	terms.addTexts(keywordField, title.Keywords...)
	terms.addTexts(descriptionField, title.Summary, title.Publisher, title.Audience, formatWords[title.Format])
	if title.Year != 0 {
		terms.addTexts(descriptionField, strconv.Itoa(title.Year))
	}
	terms.add(isbnField, title.ISBNs...)
	terms.addHoldings(record)

	result := document.NewDocument(title.ID)
	for name, list := range terms {
		result.AddField(newTermField(name, list))
	}
	result.AddField(document.NewTextFieldWithIndexingOptions(attributesField, nil, encodeAttributes(title), indexapi.StoreField))
	return result
}

// listNames returns everyone who contributed to title, authors first.
func listNames(title domain.Title) []string {
	names := slices.Clone(title.Authors)
	for _, person := range title.People {
		if !slices.Contains(title.Authors, person.Name) {
			names = append(names, person.Name)
		}
	}
	return names
}

// add ignores the empty name, which stands for an index field that a textField lacks.
func (terms documentTerms) add(name string, values ...string) {
	if name != "" {
		terms[name] = append(terms[name], values...)
	}
}

func (terms documentTerms) addHoldings(record domain.CatalogRecord) {
	if record.Title.IsDigital {
		terms.add(holdingField, getHoldingTerm("", true))
	}
	for _, titleCopy := range record.Copies {
		terms.add(holdingField, getHoldingTerm(titleCopy.BranchID, false))
		if titleCopy.Status == domain.CopyAvailable {
			terms.add(holdingField, getHoldingTerm(titleCopy.BranchID, true), getHoldingTerm("", true))
		}
	}
}

func (terms documentTerms) addNames(names []string) {
	terms.addTexts(authorField, names...)
	for _, name := range names {
		if words := splitWords(name); len(words) > 1 {
			terms.add(fullNameField, getFullNameTerm(words[0], words[len(words)-1]))
		}
	}
}

func (terms documentTerms) addTexts(field textField, texts ...string) {
	for _, text := range texts {
		for _, value := range splitIndexedWords(text) {
			terms.addWord(field, value)
		}
	}
}

func (terms documentTerms) addWord(field textField, value word) {
	wordStem := stem(value.folded)
	terms.add(field.stems, wordStem)
	if field.words == "" {
		return
	}
	terms.add(field.heads, listHeads(wordStem)...)
	// "C++" is also a hit for "C".
	bareSpelling := strings.TrimRight(value.folded, "+#")
	for _, spelling := range slices.Compact([]string{value.transliterated, value.folded, bareSpelling}) {
		terms.add(field.words, listWordTerms(spelling)...)
	}
	if !isNumber(value.folded) {
		spellings := []string{value.written, value.transliterated, removeDiacritics(value.written)}
		terms.add(spellingField, slices.Compact(spellings)...)
	}
}
