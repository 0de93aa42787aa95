package search

import (
	"regexp"
	"slices"
	"strings"
)

// A compound is a modifier followed by a head: "Ostsee" and "Krimi". Shorter parts match by accident.
const (
	minModifierLength = 3
	minHeadLength     = 4
)

// finalConsonantsPattern matches the consonants that can end a German word, with a linking s.
var finalConsonantsPattern = regexp.MustCompile(
	`^h?(?:[lmnr]?(?:sch|ch|ck|pf|ph|th|tz|ff|ss|tt|dt|[bcdfgklmnrstvwxz])|m?pp?)?s?t?s?$`,
)

// isModifier reports whether text can be the first part of a compound. It rejects the "landk"
// that would make "Landkreis" a hit for "Reis". A dictionary of the catalog's own words would
// miss "Ostseekrimi" in a catalog that lacks "Ostsee".
func isModifier(text string) bool {
	lastVowelIndex := strings.LastIndexAny(text, "aeiouy")
	return len(text) >= minModifierLength && lastVowelIndex >= 0 &&
		finalConsonantsPattern.MatchString(text[lastVowelIndex+1:])
}

// reverse returns text backwards, which turns a suffix search into a prefix search.
func reverse(text string) string {
	characters := []rune(text)
	slices.Reverse(characters)
	return string(characters)
}
