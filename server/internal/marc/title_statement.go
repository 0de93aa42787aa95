package marc

import (
	"regexp"
	"strings"

	"leselicht/server/internal/domain"
)

// numberPlaceholder is the 245 $n of an unnumbered part.
const numberPlaceholder = "[...]"

var (
	markedArticlePattern = regexp.MustCompile(`^\s*(?:[\x{98}\x{88}][^\x{9c}\x{89}]*[\x{9c}\x{89}]|<<[^>]*>>|¬[^¬]*¬)`)
	// nestedPartPattern matches the start of a lower level inside one $p, with the sorting mark
	// that follows its article: "Die Jugend. - Das @Duell".
	nestedPartPattern = regexp.MustCompile(`(\pL)\. - (?:(\pL+ )@)?`)
	// trailingNumberPattern matches a numbering whose period is punctuation: "Bd. 3.", "Band C.", "II.".
	trailingNumberPattern = regexp.MustCompile(`(?:\d|\b[A-Z]|\b[IVXL]+)\.$`)
)

type titleStatement struct {
	title     string
	sortTitle string
	subtitle  string
}

// mapTitleStatement joins the title proper with the numbers and names of its parts, so that volumes differ.
func mapTitleStatement(record Record) titleStatement {
	field := record.getField("245")
	var title string
	var subtitles []string
	separator := " "
	for _, subfield := range field.Subfields {
		var part, subtitle string
		switch subfield.Code {
		case 'a':
			part, subtitle = cutSubtitle(removeAuthorStatement(record, cleanValue(subfield.Value)))
		case 'n', 'p':
			part, subtitle = cutSubtitle(cutResponsibility(subfield.Value))
			part = cleanPartName(part, subfield.Code)
			if part == "" {
				separator = partSeparator
			}
		case 'b':
			subtitle = subfield.Value
		}
		subtitles = appendDistinct(subtitles, cleanPhrase(subtitle))
		if part != "" {
			title, separator = appendTitlePart(title, separator, part), " "
		}
	}
	return titleStatement{
		title:     title,
		sortTitle: getSortTitle(field, title),
		subtitle:  strings.Join(subtitles, partSeparator),
	}
}

// removeAuthorStatement removes " / Ida Voss" where a cataloguer has typed it into 245 $a in place of $c.
// Any other text after a slash belongs to the title, as in "Schriftenreihe / Stadtarchiv".
func removeAuthorStatement(record Record, titleProper string) string {
	title, statement, hasSlash := strings.Cut(titleProper, " / ")
	if hasSlash && statement == formatName(record.getField("100")) {
		return title
	}
	return titleProper
}

func cutSubtitle(text string) (title, subtitle string) {
	title, subtitle, _ = strings.Cut(text, " : ")
	return trimPunctuation(title), subtitle
}

func cleanPartName(part string, code byte) string {
	if strings.TrimSuffix(part, ".") == numberPlaceholder {
		return ""
	}
	if code == 'n' && trailingNumberPattern.MatchString(part) {
		part = strings.TrimSuffix(part, ".")
	}
	return cleanPhrase(nestedPartPattern.ReplaceAllString(part, "$1"+partSeparator+"$2"))
}

// appendTitlePart keeps two adjacent numbers apart: "Basics 10 – 10. Schuljahr".
func appendTitlePart(title, separator, part string) string {
	if title == "" {
		return part
	}
	if isDigit(title[len(title)-1]) && isDigit(part[0]) {
		separator = partSeparator
	}
	return title + separator + part
}

func isDigit(character byte) bool { return character >= '0' && character <= '9' }

// getSortTitle returns title without the article that markers or the second indicator identify, or "".
func getSortTitle(field Field, title string) string {
	titleProper := field.getValue('a')
	article := markedArticlePattern.FindString(titleProper)
	if article == "" && isDigit(field.Indicator2) {
		characters := []rune(titleProper)
		article = string(characters[:min(int(field.Indicator2-'0'), len(characters))])
		if strings.TrimRight(article, ` '’-"[`) == article {
			return "" // The count ends inside a word.
		}
	}
	sortTitle := strings.TrimSpace(strings.TrimPrefix(title, cleanText(article)))
	if sortTitle == title {
		return ""
	}
	return sortTitle
}

// getVolumeLabel identifies a volume whose number is only in its series statement, where the title
// statement alone would not: it repeats the name of the series, or is as bare as "Tabellen".
func getVolumeLabel(record Record, statement titleStatement, series []domain.Series) string {
	if len(series) == 0 || series[0].Volume == "" || record.getValue("245", 'n') != "" {
		return ""
	}
	volume := series[0].Volume
	if _, isNumber := parseDigits(volume); isNumber {
		volume = "Band " + volume
	}
	isDependentPart := getPosition(record.Leader, 7) == 'd' || getPosition(record.Leader, 19) == 'c'
	switch {
	case strings.EqualFold(series[0].Name, statement.title):
		return volume
	case isDependentPart && statement.subtitle == "":
		return series[0].Name + ", " + volume
	default:
		return ""
	}
}

// mapOtherTitles returns uniform and variant titles, and the titles of contained works.
func mapOtherTitles(record Record, title string) []string {
	var otherTitles []string
	for field := range record.getFields("130", "240", "246", "247", "249", "505", "700", "730", "740") {
		code := byte('a')
		if field.Tag == "505" || field.Tag == "700" {
			code = 't'
		}
		for _, value := range field.getValues(code) {
			if otherTitle := cleanPhrase(value); !strings.EqualFold(otherTitle, title) {
				otherTitles = appendDistinct(otherTitles, otherTitle)
			}
		}
	}
	return otherTitles
}
