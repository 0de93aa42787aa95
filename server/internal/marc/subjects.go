package marc

import (
	"slices"
	"strings"
)

var (
	// hiddenVocabularies ($2) name carriers, are classification captions, or are not German.
	hiddenVocabularies = []string{"gnd-carrier", "fast", "lcgft", "rero", "rerovoc", "chrero", "ram", "idref", "mesh", "ethudk"}
	// genericFormTerms say nothing to a member who already sees the format.
	genericFormTerms = []string{"Fiktionale Darstellung", "Belletristische Darstellung", "Online-Publikation", "Online-Ressource"}
	// keywordPrefixes mark the publishers' keywords (653) that are words. Other prefixes mark trade codes.
	keywordPrefixes = []string{"thesoz", "stw", "Keywords", "VLB-FS"}
)

// mapSubjects returns the headings to show, and the further terms to search by.
func mapSubjects(record Record) (subjects, keywords []string) {
	var hiddenTerms []string
	for field := range record.getFields("600", "610", "611", "630", "648", "650", "651", "655", "689") {
		if heading := formatHeading(field); isDisplayedHeading(field, heading) {
			subjects = appendDistinct(subjects, heading)
			hiddenTerms = append(hiddenTerms, field.getValues('x')...)
		} else {
			hiddenTerms = append(hiddenTerms, heading)
		}
	}
	for _, value := range record.getValues("653", 'a') {
		if prefix, term := cutTradePrefix(value); prefix == "" || slices.Contains(keywordPrefixes, prefix) {
			hiddenTerms = append(hiddenTerms, term)
		}
	}
	// 926 $x is the label of a Thema subject category.
	for _, term := range append(hiddenTerms, record.getValues("926", 'x')...) {
		if keyword := cleanValue(term); !containsFold(subjects, keyword) {
			keywords = appendDistinct(keywords, keyword)
		}
	}
	return subjects, keywords
}

func formatHeading(field Field) string {
	var name string
	switch {
	case field.Tag == "600" || field.Tag == "610":
		name = formatName(field)
	case field.Tag == "689" && field.getValue('D') == "p":
		// In a subject chain $D is the kind of heading, not a forename.
		isKind := func(subfield Subfield) bool { return subfield.Code == 'D' }
		name = formatName(Field{Tag: "600", Subfields: slices.DeleteFunc(slices.Clone(field.Subfields), isKind)})
	case field.Tag == "689" && field.getValue('D') == "b":
		name = formatName(field)
	default:
		name = cleanPhrase(cleanName(field.getValue('a')))
	}
	return joinNonEmpty(": ", name, cleanPhrase(field.getValue('t')))
}

func isDisplayedHeading(field Field, heading string) bool {
	return !slices.Contains(hiddenVocabularies, field.getValue('2')) &&
		!slices.Contains(genericFormTerms, heading) && !strings.HasPrefix(heading, "(")
}

// cutTradePrefix splits "(Zielgruppe)ab 6 Jahre" at the closing parenthesis.
func cutTradePrefix(value string) (prefix, term string) {
	if !strings.HasPrefix(value, "(") {
		return "", value
	}
	prefix, term, _ = strings.Cut(value[1:], ")")
	return prefix, term
}
