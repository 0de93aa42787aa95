package marc

import (
	"regexp"

	"leselicht/server/internal/domain"
)

// isbnPattern finds the number in a subfield that also has qualifiers: "3-442-33001-7 (kart.)".
var isbnPattern = regexp.MustCompile(`97[89](?:[- ]?\d){10}|\d(?:[- ]?\d){8}[- ]?[\dXx]`)

// mapISBNs returns the valid ISBNs of this edition as ISBN-13.
func mapISBNs(record Record) []string {
	var isbns []string
	for _, value := range record.getValues("020", 'a') {
		if isbn, isValid := domain.ParseISBN(isbnPattern.FindString(value)); isValid {
			isbns = appendDistinct(isbns, isbn)
		}
	}
	return isbns
}
