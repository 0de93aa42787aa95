package search

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

var umlautReplacer = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "ø", "oe")

// letterReplacer covers the Latin letters that have no Unicode decomposition.
var letterReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i",
)

// digraphReplacer reduces transliterated umlauts. The "ue" in "aue", "eue" and "que" is no umlaut.
var digraphReplacer = strings.NewReplacer(
	"aue", "aue", "aeue", "aue", "eue", "eue", "que", "que", "ae", "a", "oe", "o", "ue", "u",
)

// transliterate spells the umlauts of a lower-case word with two letters and removes its accents.
func transliterate(text string) string {
	if isASCII(text) {
		return text
	}
	return removeDiacritics(umlautReplacer.Replace(text))
}

// fold maps "böll", "boell" and "boll" to the same string.
func fold(text string) string {
	return digraphReplacer.Replace(removeDiacritics(text))
}

// removeDiacritics reduces a lower-case word to base letters, and expands ß and ligatures.
func removeDiacritics(text string) string {
	if isASCII(text) {
		return text
	}
	return letterReplacer.Replace(strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Mn, unicode.Lm, unicode.Z) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text)))
}

func isASCII(text string) bool {
	for index := range len(text) {
		if text[index] >= utf8.RuneSelf {
			return false
		}
	}
	return true
}
