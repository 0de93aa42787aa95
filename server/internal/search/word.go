package search

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// maxWordBytes truncates words, so that a malformed record cannot create huge terms.
const maxWordBytes = 120

// symbolNames are the spoken forms of symbols that are part of series names ("Die drei ???").
var symbolNames = map[string]string{"???": "fragezeichen", "!!!": "ausrufezeichen"}

// word is one word of a record or query in the spellings by which it is matched.
type word struct {
	// written is the lower-case word: "größe".
	written string
	// transliterated spells umlauts with two letters and has no accents: "groesse".
	transliterated string
	// folded is the same for every spelling of an umlaut: "grosse".
	folded string
	// start and end are byte offsets in the normalized text.
	start, end int
}

// wordGroup is one word, or several that hyphens, apostrophes or dots connect: "Öko-Küche".
type wordGroup []word

func newWord(text string, start, end int) word {
	written := strings.ToLower(text)
	if len(written) > maxWordBytes {
		written = strings.ToValidUTF8(written[:maxWordBytes], "")
	}
	return word{written: written, transliterated: transliterate(written), folded: fold(written), start: start, end: end}
}

// join returns the group written as one word: "ökoküche".
func (group wordGroup) join() word {
	var text strings.Builder
	for _, part := range group {
		text.WriteString(part.written)
	}
	return newWord(text.String(), group[0].start, group[len(group)-1].end)
}

// normalizeText returns text in NFC without invisible format characters such as soft hyphens.
func normalizeText(text string) string {
	return norm.NFC.String(strings.Map(func(character rune) rune {
		if character >= utf8.RuneSelf && unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, text))
}

// splitGroups splits normalized text into words. Punctuation separates words and has no other meaning.
func splitGroups(text string) []wordGroup {
	var groups []wordGroup
	previousEnd := 0
	for offset := 0; offset < len(text); {
		next, size := readWord(text, offset)
		offset += size
		if next.folded == "" {
			continue
		}
		if len(groups) > 0 && isConnector(text[previousEnd:next.start]) {
			groups[len(groups)-1] = append(groups[len(groups)-1], next)
		} else {
			groups = append(groups, wordGroup{next})
		}
		previousEnd = next.end
	}
	return groups
}

// splitWords returns the words of text without their grouping.
func splitWords(text string) []word {
	return slices.Concat(splitGroups(normalizeText(text))...)
}

// splitIndexedWords returns the words of text, and each group of several words as one word too.
func splitIndexedWords(text string) []word {
	var words []word
	for _, group := range splitGroups(normalizeText(text)) {
		words = append(words, group...)
		if len(group) > 1 {
			words = append(words, group.join())
		}
	}
	return words
}

// readWord returns the word at offset, or the zero word at a separator, and the bytes consumed.
func readWord(text string, offset int) (word, int) {
	rest := text[offset:]
	first, firstSize := utf8.DecodeRuneInString(rest)
	if !isWordCharacter(first) {
		symbol := rest[:min(len(rest), len("???"))]
		if name, found := symbolNames[symbol]; found && (offset == 0 || text[offset-1] == ' ') {
			return newWord(name, offset, offset+len(symbol)), len(symbol)
		}
		return word{}, firstSize
	}
	size := len(rest) - len(strings.TrimLeftFunc(rest, isWordCharacter))
	if size == 1 && unicode.IsLetter(first) {
		size += measureLanguageSuffix(rest[size:])
	}
	return newWord(rest[:size], offset, offset+size), size
}

// measureLanguageSuffix returns the length of the suffix that distinguishes "C++" and "C#" from "C".
func measureLanguageSuffix(text string) int {
	for _, suffix := range []string{"++", "#"} {
		if strings.HasPrefix(text, suffix) {
			return len(suffix)
		}
	}
	return 0
}

func isWordCharacter(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsNumber(character) || unicode.IsMark(character)
}

func isConnector(separator string) bool {
	switch separator {
	case "-", "‐", "‑", "'", "’", "´", "`", ".":
		return true
	default:
		return false
	}
}

func isNumber(text string) bool {
	return strings.TrimLeft(text, "0123456789") == ""
}
