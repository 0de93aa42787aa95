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

var (
	// Publishers' data arrives with HTML markup.
	htmlBreakPattern  = regexp.MustCompile(`(?i)</?(?:br|p|div|li|ul|ol|h\d)(?: [^<>]*|/)?>`)
	htmlInlinePattern = regexp.MustCompile(`(?i)</?(?:a|b|i|u|em|strong|span|font|sup|sub)(?: [^<>]*=[^<>]*)?>`)
	markerRemover     = strings.NewReplacer("<<", "", ">>", "", "¬", "")
)

// cleanText returns NFC text without non-filing markers, markup, invisible characters and redundant spaces.
func cleanText(text string) string {
	if isClean(text) {
		return text
	}
	text = strings.Map(dropInvisibleCharacter, text)
	if strings.ContainsAny(text, "<>") || strings.Contains(text, "¬") {
		text = htmlInlinePattern.ReplaceAllString(markerRemover.Replace(text), "")
		text = htmlBreakPattern.ReplaceAllString(text, " ")
	}
	return norm.NFC.String(strings.Join(strings.Fields(text), " "))
}

// isClean recognizes, in one pass, the common text that cleanText would not change: ASCII and
// precomposed Latin letters with single spaces between the words.
func isClean(text string) bool {
	previous := ' '
	for _, character := range text {
		isPlain := character > ' ' && character <= '~' && character != '<' && character != '>' ||
			character >= 'À' && character <= 'ž' ||
			character == ' ' && previous != ' '
		if !isPlain {
			return false
		}
		previous = character
	}
	return previous != ' '
}

// dropInvisibleCharacter keeps the joiners, on which emoji and Persian spelling depend.
func dropInvisibleCharacter(character rune) rune {
	isInvisible := unicode.IsControl(character) && !unicode.IsSpace(character) ||
		character >= utf8.RuneSelf && unicode.Is(unicode.Cf, character) && !unicode.Is(unicode.Join_Control, character)
	if isInvisible {
		return -1
	}
	return character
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
