package marc

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// partSeparator replaces ISBD's separators inside a displayed value.
const partSeparator = " – "

// linkingCharacters are the ISBD signs between two subfields, except the period.
const linkingCharacters = " :;=/,"

// abbreviations keep their period at the end of a value.
var abbreviations = strings.Fields(`abb akt aktual al anst aufl ausg bd bde bearb beih beil bl ca chr co darst dr dt ed
	erg erw etc farb ff ges getr hrsg ill inc inst jg jh jr jun kt ltd min mr mrs nachdr nachf neuaufl neuausg nr pr prof
	rev sek sen sp st std tsd ungek univ usw veränd verb verl vol zähl éd überarb`)

var (
	abbreviatedCompoundPattern = regexp.MustCompile(`(?:str|verl|buchh|ausg|aufl|sinst|sges)$`)
	romanNumeralPattern        = regexp.MustCompile(`^[IVX]+$`)
	separatorPattern           = regexp.MustCompile(`(?: [:;=/])+ (?:\[\.\.\.\],? ?)?|,? \[\.\.\.\],? ?`)
	// numericNotationPattern matches a map scale or a double year, whose sign is not ISBD punctuation.
	numericNotationPattern = regexp.MustCompile(`\b1 : \d+[ .]?000|\d / \d`)
	signSpaceRemover       = strings.NewReplacer(" : ", ":", " / ", "/")
)

// cleanValue is cleanText without the ISBD punctuation that links a subfield to its neighbours.
func cleanValue(text string) string {
	value := trimPunctuation(cleanText(text))
	if strings.ContainsAny(value, ":/") {
		return numericNotationPattern.ReplaceAllStringFunc(value, signSpaceRemover.Replace)
	}
	return value
}

// cleanPhrase is cleanValue for a subfield that can hold several ISBD elements.
func cleanPhrase(text string) string {
	phrase := trimBrackets(cleanValue(text))
	if !strings.ContainsAny(phrase, ":;=/[") {
		return phrase
	}
	elements := separatorPattern.Split(phrase, -1)
	for index, element := range elements {
		elements[index] = trimBrackets(element)
	}
	return joinNonEmpty(partSeparator, elements...)
}

func trimPunctuation(text string) string {
	text = strings.Trim(text, linkingCharacters)
	text = strings.TrimSuffix(strings.TrimSuffix(text, " +"), " -")
	if body, hasPeriod := strings.CutSuffix(text, "."); hasPeriod && !endsWithAbbreviation(body) {
		text = body
	}
	return strings.TrimRight(text, linkingCharacters)
}

// endsWithAbbreviation reports whether a period after text belongs to its last word or to an ellipsis.
func endsWithAbbreviation(text string) bool {
	lastWord := text[strings.LastIndexAny(text, " -([")+1:]
	firstLetter, size := utf8.DecodeRuneInString(lastWord)
	return strings.Contains(lastWord, ".") ||
		size == len(lastWord) && unicode.IsLetter(firstLetter) ||
		abbreviatedCompoundPattern.MatchString(lastWord) ||
		slices.Contains(abbreviations, strings.ToLower(lastWord)) ||
		romanNumeralPattern.MatchString(lastWord)
}

// trimBrackets removes the brackets with which a cataloguer marks a whole value as supplied.
func trimBrackets(text string) string {
	inner := strings.TrimSuffix(strings.TrimPrefix(text, "["), "]")
	if strings.ContainsAny(inner, "[]") {
		inner = text
	}
	return trimPunctuation(inner)
}

// cutResponsibility is cleanValue without a statement of responsibility, which follows " / ".
func cutResponsibility(text string) string {
	before, _, _ := strings.Cut(cleanValue(text), " / ")
	return before
}
