package marc

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"leselicht/server/internal/domain"
)

var (
	yearPattern = regexp.MustCompile(`(?:^|\D)(1[4-9]\d\d|20\d\d)(?:\D|$)`)
	// unknownValuePattern matches a cataloguer's note that stands in for a missing value.
	unknownValuePattern = regexp.MustCompile(`(?i)nicht (?:ermittelbar|identifiziert)|not identified|^s\. ?n\.?$`)
	bracketRemover      = strings.NewReplacer("[", "", "]", "")
	languageNames       = display.German.Languages()
)

// getImprint returns the field that describes the publication; of several publishers, the current one.
func getImprint(record Record) Field {
	var imprint Field
	for field := range record.getFields("260", "264") {
		isPublication := field.Tag == "260" || field.Indicator2 == '1' || field.Indicator2 == ' '
		if isPublication && (imprint.Tag == "" || field.Indicator1 == '3') {
			imprint = field
		}
	}
	return imprint
}

func mapPublisher(record Record) string {
	publisher := cleanPhrase(strings.Replace(getImprint(record).getValue('b'), "[u.a.]", "", 1))
	if unknownValuePattern.MatchString(publisher) {
		return ""
	}
	return publisher
}

// mapYear prefers the coded year of 008, because the imprint's date is free text.
func mapYear(record Record) int {
	codedYear, isNumber := parseDigits(getPositions(record.getField("008").Value, 7, 11))
	if isNumber && codedYear >= 1000 && codedYear < 2100 {
		return codedYear
	}
	for _, date := range slices.Concat(getImprint(record).getValues('c'), record.getValues("264", 'c')) {
		if match := yearPattern.FindStringSubmatch(date); match != nil {
			year, _ := strconv.Atoi(match[1]) // The pattern matches only digits.
			return year
		}
	}
	return 0
}

// mapExtent returns the extent with its supplement: "25 Seiten + 1 CD".
func mapExtent(record Record) string {
	field := record.getField("300")
	extent, _, _ := strings.Cut(cleanText(field.getValue('a')), " : ")
	extent, _, _ = strings.Cut(extent, " ; ")
	// A record for a whole set or serial names only the unit: "Bände", "CDs", "Band 1-".
	if !strings.ContainsAny(extent, "0123456789") || strings.HasSuffix(extent, "-") {
		return ""
	}
	extent = bracketRemover.Replace(extent)
	return joinNonEmpty(" + ", trimPunctuation(extent), cleanPhrase(field.getValue('e')))
}

// mapLanguage returns the German names of the languages of the content.
func mapLanguage(record Record) string {
	var names []string
	for _, code := range append([]string{getPositions(record.getField("008").Value, 35, 38)}, record.getValues("041", 'a')...) {
		tag, err := language.Parse(code)
		if err == nil && !slices.Contains([]string{"und", "mul", "mis", "zxx"}, code) {
			names = appendDistinct(names, languageNames.Name(tag))
		}
	}
	return strings.Join(names, ", ")
}

// mapSeries prefers the series as printed (490) to its authority form (8XX).
func mapSeries(record Record) []domain.Series {
	if series := collectSeries(record, "440", "490"); len(series) > 0 {
		return series
	}
	return collectSeries(record, "800", "810", "830")
}

func collectSeries(record Record, tags ...string) []domain.Series {
	var series []domain.Series
	for field := range record.getFields(tags...) {
		name, numbering := cmp.Or(field.getValue('t'), field.getValue('a')), field.getValue('v')
		if before, after, _ := strings.Cut(name, " ; "); numbering == "" && strings.ContainsAny(after, "0123456789") {
			name, numbering = before, after
		}
		volume, _ := cutSubtitle(cleanValue(numbering))
		entry := domain.Series{Name: cleanPhrase(name), Volume: cleanPartName(volume, 'n')}
		if strings.Trim(entry.Name, ".") != "" && !slices.Contains(series, entry) {
			series = append(series, entry)
		}
	}
	return series
}
