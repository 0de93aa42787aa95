// Package knownitem generates the queries of a member who looks for one particular title.
package knownitem

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"

	"leselicht/server/internal/domain"
)

// Query is found if one of ExpectedIDs is among its first hits.
type Query struct {
	Category    string   `json:"category"`
	Text        string   `json:"query"`
	ExpectedIDs []string `json:"expectedIds"`
}

// minLongWordLength is the length from which a word is remembered alone, shortened or misspelled.
const minLongWordLength = 6

// category derives a query text from an item, or "" if the item does not suit it.
type category struct {
	name       string
	createText func(Item, *rand.Rand) string
}

var categories = []category{
	{"author_and_word", createAuthorAndWord},
	{"isbn10", createISBN10},
	{"isbn13_hyphenated", createHyphenatedISBN},
	{"prefix", createPrefix},
	{"title", func(item Item, _ *rand.Rand) string { return item.Title }},
	{"typo", createTypo},
	{"umlaut_omitted", createRespelling("ä", "a", "ö", "o", "ü", "u", "ß", "ss")},
	{"umlaut_transliterated", createRespelling("ä", "ae", "ö", "oe", "ü", "ue", "ß", "ss")},
}

// GenerateQueries returns up to countPerCategory queries of each category, for titles of two to
// eight words. Every item with the same title counts as found.
func GenerateQueries(items []Item, countPerCategory int, random *rand.Rand) []Query {
	idsByTitle := map[string][]string{}
	for _, item := range items {
		idsByTitle[item.Title] = append(idsByTitle[item.Title], item.ID)
	}
	var queries []Query
	for _, kind := range categories {
		limit := len(queries) + countPerCategory
		for _, index := range random.Perm(len(items)) {
			if len(queries) == limit {
				break
			}
			item := items[index]
			if wordCount := len(strings.Fields(item.Title)); wordCount < 2 || wordCount > 8 {
				continue
			}
			if text := kind.createText(item, random); text != "" {
				queries = append(queries, Query{Category: kind.name, Text: text, ExpectedIDs: idsByTitle[item.Title]})
			}
		}
	}
	return queries
}

func createAuthorAndWord(item Item, _ *rand.Rand) string {
	longest := findLongestWord(item.Title)
	if item.Surname == "" || len(longest) < minLongWordLength {
		return ""
	}
	return item.Surname + " " + string(longest)
}

func createISBN10(item Item, _ *rand.Rand) string {
	if !strings.HasPrefix(item.ISBN, "978") {
		return ""
	}
	for _, checkDigit := range "0123456789x" {
		text := item.ISBN[3:12] + string(checkDigit)
		if _, isValid := domain.ParseISBN(text); isValid {
			return text
		}
	}
	return ""
}

func createHyphenatedISBN(item Item, _ *rand.Rand) string {
	if item.ISBN == "" {
		return ""
	}
	return fmt.Sprintf("%s-%s-%s-%s-%s", item.ISBN[:3], item.ISBN[3:4], item.ISBN[4:8], item.ISBN[8:12], item.ISBN[12:])
}

// createPrefix omits the last three letters.
func createPrefix(item Item, _ *rand.Rand) string {
	words := strings.Fields(item.Title)
	if len([]rune(words[len(words)-1])) <= minLongWordLength {
		return ""
	}
	characters := []rune(item.Title)
	return string(characters[:len(characters)-3])
}

// createTypo drops one letter of the longest word, or swaps two.
func createTypo(item Item, random *rand.Rand) string {
	longest := findLongestWord(item.Title)
	if len(longest) < minLongWordLength {
		return ""
	}
	index := 1 + random.IntN(len(longest)-2)
	misspelled := slices.Clone(longest)
	if random.IntN(2) == 0 {
		misspelled = slices.Delete(misspelled, index, index+1)
	} else {
		misspelled[index], misspelled[index+1] = misspelled[index+1], misspelled[index]
	}
	return strings.Replace(item.Title, string(longest), string(misspelled), 1)
}

func createRespelling(replacements ...string) func(Item, *rand.Rand) string {
	replacer := strings.NewReplacer(replacements...)
	return func(item Item, _ *rand.Rand) string {
		if text := replacer.Replace(item.Title); text != item.Title {
			return text
		}
		return ""
	}
}

func findLongestWord(text string) []rune {
	var longest []rune
	for _, value := range strings.Fields(text) {
		if characters := []rune(value); len(characters) > len(longest) {
			longest = characters
		}
	}
	return longest
}
