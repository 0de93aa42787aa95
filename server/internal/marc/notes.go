package marc

import (
	"html"
	"regexp"
	"strings"
)

var (
	summaryLabelPattern = regexp.MustCompile(`^(?:Abstract|Zusammenfassung|Inhaltsangabe|Inhalt|Summary|Klappentext): *`)
	minimumAgePattern   = regexp.MustCompile(`^ab (\d{1,2})(?: bis \d+)? Jahre`)
)

// mapSummary returns the summaries as plain text, with a blank line between paragraphs.
func mapSummary(record Record) string {
	var paragraphs []string
	for field := range record.getFields("520") {
		text := strings.Join(append(field.getValues('a'), field.getValues('b')...), " ")
		for _, paragraph := range htmlBreakPattern.Split(text, -1) {
			paragraph = cleanText(html.UnescapeString(paragraph))
			paragraphs = appendDistinct(paragraphs, summaryLabelPattern.ReplaceAllString(paragraph, ""))
		}
	}
	return strings.Join(paragraphs, "\n\n")
}

// mapAudience prefers the library's note, then the publisher's minimum age, then the audience terms.
func mapAudience(record Record) string {
	if note := cleanPhrase(record.getValue("521", 'a')); note != "" {
		return note
	}
	for _, value := range record.getValues("653", 'a') {
		prefix, term := cutTradePrefix(value)
		if prefix != "Lesealter" && prefix != "Zielgruppe" {
			continue
		}
		// Publishers write "ab 0" or "ab 1 bis 99 Jahre" where they mean no limit.
		if match := minimumAgePattern.FindStringSubmatch(term); match != nil && match[1] != "0" && match[1] != "1" {
			return "ab " + match[1] + " Jahren"
		}
	}
	var terms []string
	for _, value := range record.getValues("385", 'a') {
		terms = appendDistinct(terms, cleanValue(value))
	}
	return strings.Join(terms, ", ")
}
