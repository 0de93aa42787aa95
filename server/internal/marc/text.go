package marc

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// The control characters around a word that sorting ignores.
const (
	nonFilingStart = '\u0098'
	nonFilingEnd   = '\u009c'
)

// partSeparator replaces ISBD's separators inside a displayed value.
const partSeparator = " – "

// abbreviations keep their period at the end of a value.
var abbreviations = strings.Fields(`abb akt aktual anst aufl ausg bd bde bearb beih beil bl ca chr co darst dr dt ed
	erg erw etc farb ff ges getr hrsg ill inc inst jg jh jr jun kt ltd min mr mrs nachdr nachf neuaufl neuausg nr pr prof
	rev sek sen sp st std ungek univ usw veränd verb verl vol zähl überarb`)

var (
	abbreviatedCompoundPattern = regexp.MustCompile(`(?:str|verl|buchh|ausg|aufl|sinst|sges)$`)
	romanNumeralPattern        = regexp.MustCompile(`^[IVX]+$`)
	separatorPattern           = regexp.MustCompile(`(?: [:;=/]|\. -)+ (?:\[\.\.\.\],? ?)?|,? \[\.\.\.\],? ?`)
	// Publishers' data arrives with HTML markup.
	htmlBreakPattern  = regexp.MustCompile(`(?i)</?(?:br|p|div|li|ul|ol|h\d)(?: [^<>]*|/)?>`)
	htmlInlinePattern = regexp.MustCompile(`(?i)</?(?:a|b|i|u|em|strong|span|font|sup|sub)(?: [^<>]*=[^<>]*)?>`)
	markerRemover     = strings.NewReplacer("<<", "", ">>", "", "¬", "")
)

// cleanText returns NFC text without non-filing markers, markup, invisible characters and redundant spaces.
func cleanText(text string) string {
	if strings.ContainsAny(text, "<>¬") {
		text = htmlInlinePattern.ReplaceAllString(markerRemover.Replace(text), "")
		text = htmlBreakPattern.ReplaceAllString(text, " ")
	}
	return norm.NFC.String(strings.Join(strings.Fields(strings.Map(dropInvisibleCharacter, text)), " "))
}

func dropInvisibleCharacter(character rune) rune {
	isInvisible := unicode.IsControl(character) && !unicode.IsSpace(character) ||
		character >= utf8.RuneSelf && unicode.Is(unicode.Cf, character)
	if isInvisible {
		return -1
	}
	return character
}

// cleanValue is cleanText without the ISBD punctuation that links a subfield to its neighbours.
func cleanValue(text string) string {
	return trimPunctuation(cleanText(text))
}

// cleanPhrase is cleanValue for a subfield that can hold several ISBD elements.
func cleanPhrase(text string) string {
	phrase := trimBrackets(cleanValue(text))
	if !strings.ContainsAny(phrase, ":;=/-[") {
		return phrase
	}
	elements := separatorPattern.Split(phrase, -1)
	for index, element := range elements {
		elements[index] = trimBrackets(element)
	}
	return joinNonEmpty(partSeparator, elements...)
}

func trimPunctuation(text string) string {
	text = strings.TrimRight(strings.TrimLeft(text, " :;=/,"), " :;=/,")
	text = strings.TrimSuffix(strings.TrimSuffix(text, " +"), " -")
	if body, hasPeriod := strings.CutSuffix(text, "."); hasPeriod && !endsWithAbbreviation(body) {
		return strings.TrimRight(body, " :;=/,")
	}
	return text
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
		return text
	}
	return strings.TrimSpace(inner)
}

// cutResponsibility removes a statement of responsibility, which follows " / ".
func cutResponsibility(text string) string {
	before, _, _ := strings.Cut(text, " / ")
	return before
}

// joinNonEmpty joins the parts that are not empty.
func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(slices.Clone(parts), func(part string) bool { return part == "" }), separator)
}

// appendDistinct appends value unless it is empty or already present in any letter case.
func appendDistinct(values []string, value string) []string {
	if value == "" || containsFold(values, value) {
		return values
	}
	return append(values, value)
}

func containsFold(values []string, value string) bool {
	return slices.ContainsFunc(values, func(other string) bool {
		return len(other) == len(value) && strings.EqualFold(other, value)
	})
}
