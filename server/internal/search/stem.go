package search

import "strings"

const minStemLength = 3

// stem removes the German inflection endings of a folded word: "kindern" and "kindes" become "kind".
//
// Bleve's German stemmers decide by word length, so they treat "Tier" and "Haustier" differently
// and keep the s of "Krimis". These rules look only at the end of the word, so the stem of a
// compound ends with the stem of its last component.
func stem(text string) string {
	for {
		length := len(text) - measureEnding(text)
		if length == len(text) || length < minStemLength {
			return text
		}
		text = text[:length]
	}
}

// measureEnding returns the length of the last inflection ending of text, or 0.
func measureEnding(text string) int {
	for _, ending := range []string{"ern", "em", "en", "er", "es", "e"} {
		if base, found := strings.CutSuffix(text, ending); found && acceptsVowelEnding(base, ending) {
			return len(ending)
		}
	}
	switch {
	case hasAnySuffix(text, "eln", "niss", "ers"):
		return 1
	case hasAnySuffix(text, "erinn", "tinn", "dinn", "ginn") && !strings.HasSuffix(text, "beginn"):
		return 1
	case strings.HasSuffix(text, "s") && !hasAnySuffix(text, "ss", "us", "es", "rs", "eis", "ais", "nis"):
		return 1
	default:
		return 0
	}
}

// acceptsVowelEnding reports whether the e of ending is no part of the base, as it is in "Tier" and "Meer".
func acceptsVowelEnding(base, ending string) bool {
	if hasAnySuffix(base, "au", "eu", "ei") {
		return true
	}
	if strings.HasSuffix(base, "i") {
		return ending == "e" || ending == "en"
	}
	return !hasAnySuffix(base, "a", "e", "o", "u")
}

func hasAnySuffix(text string, suffixes ...string) bool {
	for _, suffix := range suffixes {
		if strings.HasSuffix(text, suffix) {
			return true
		}
	}
	return false
}
