package marc

import (
	"regexp"
	"slices"
	"strings"

	"leselicht/server/internal/domain"
)

// The patterns match lower-case German and English cataloguing terms.
var (
	onlinePattern      = regexp.MustCompile(`online[- ]?res`)
	audioPlayerPattern = regexp.MustCompile(`tonie|hörfigur|tigercard`)
	spokenWordPattern  = regexp.MustCompile(`hörbuch|hörbücher|hörspiel|lesung|audiobook|gelesen von|\bliest\b|sprecher`)
	audioPattern       = regexp.MustCompile(`\bcds?\b|compact dis|mp3|tonträger|tonaufnahme`)
	analogAudioPattern = regexp.MustCompile(`schallplatte|vinyl|[ck]assette|tonband|\b(?:lps?|mcs?)\b|\bupm\b|33 t`)
	videoDiscPattern   = regexp.MustCompile(`dvd|blu-?ray`)
	videoTapePattern   = regexp.MustCompile(`[ck]assette|\bvhs\b`)
	dataDiscPattern    = regexp.MustCompile(`(?:cd|dvd)-rom`)
	gamePattern        = regexp.MustCompile(
		`(?:^|[^\pL])(?:(?:brett|karten|würfel|gesellschafts|lege|lern|quiz|konsolen|computer|video)?spiel|` +
			`spielkarten|spielkt|spielplan|puzzle|jeu|game)(?:[^\pL]|$)`)
	consolePattern = regexp.MustCompile(`nintendo|playstation|xbox`)
)

// formatEvidence is what a record says about its medium. No single field is reliable enough alone.
type formatEvidence struct {
	recordType         byte   // leader/06
	bibliographicLevel byte   // leader/07
	fixedData          string // 008
	physicalCodes      []string
	contentTypes       []string // 336 $b
	carrierTypes       []string // 338 $b
	// medium is the extent and the medium designator; it leaves out supplements (300 $e).
	medium string
	// genres are the form terms, without the book trade's subject categories.
	genres []string
	// statement is the subtitle, the statement of responsibility, the edition and the performer note.
	statement       string
	hasNarrator     bool
	isOnleiheRecord bool
}

func collectFormatEvidence(record Record) formatEvidence {
	evidence := formatEvidence{
		recordType:         getPosition(record.Leader, 6),
		bibliographicLevel: getPosition(record.Leader, 7),
		fixedData:          record.getField("008").Value,
		contentTypes:       record.getValues("336", 'b'),
		carrierTypes:       record.getValues("338", 'b'),
		medium:             joinLowerCase(append(record.getValues("300", 'a'), record.getValue("245", 'h'))...),
		hasNarrator:        slices.Contains(record.getValues("700", '4'), "nrt"),
		isOnleiheRecord:    isOnleiheRecord(record),
	}
	for field := range record.getFields("007") {
		evidence.physicalCodes = append(evidence.physicalCodes, field.Value)
	}
	for field := range record.getFields("655") {
		if field.getValue('2') != "gatbeg" {
			evidence.genres = append(evidence.genres, strings.ToLower(cleanValue(field.getValue('a'))))
		}
	}
	if evidence.recordType != 'a' {
		evidence.statement = joinLowerCase(record.getValue("245", 'b'), record.getValue("245", 'c'),
			record.getValue("250", 'a'), record.getValue("511", 'a'), record.getValue("538", 'a'))
	}
	return evidence
}

func joinLowerCase(values ...string) string {
	return strings.ToLower(cleanText(strings.Join(values, " ")))
}

func (e formatEvidence) detectFormat() domain.Format {
	switch {
	case e.isGame():
		return domain.FormatGame
	case e.isAudio():
		return e.detectAudioFormat()
	case e.isVideo():
		return e.detectVideoFormat()
	case !e.isText():
		return domain.FormatOther
	case e.isPeriodical():
		return domain.FormatMagazine
	case e.isOnline():
		return domain.FormatEbook
	default:
		return domain.FormatBook
	}
}

func (e formatEvidence) detectAudioFormat() domain.Format {
	switch {
	case e.isSpokenWord():
		return domain.FormatAudiobook
	case e.isOnline() || e.isAnalogAudio() || audioPlayerPattern.MatchString(e.medium):
		return domain.FormatOther
	default:
		return domain.FormatMusicCD
	}
}

func (e formatEvidence) detectVideoFormat() domain.Format {
	isDisc := videoDiscPattern.MatchString(e.medium) ||
		(e.hasPhysicalCode("vd") || e.hasCarrier("vd")) && !videoTapePattern.MatchString(e.medium)
	if isDisc && !e.isOnline() {
		return domain.FormatDVD
	}
	return domain.FormatOther
}

// isOnline is false for a figure such as a Tonie, which is lent as an object although its audio is online.
func (e formatEvidence) isOnline() bool {
	if e.hasCarrier("nr") || audioPlayerPattern.MatchString(e.medium) {
		return false
	}
	return e.isOnleiheRecord || e.hasPhysicalCode("cr") && !e.hasCarrier("nc") ||
		slices.Equal(e.carrierTypes, []string{"cr"}) || onlinePattern.MatchString(e.medium)
}

func (e formatEvidence) isGame() bool {
	switch e.recordType {
	case 'r', 'o', 'k':
		if getPosition(e.fixedData, 33) == 'g' {
			return true
		}
	case 'm':
		if getPosition(e.fixedData, 26) == 'g' || consolePattern.MatchString(e.medium+" "+e.statement) {
			return true
		}
	case 'i', 'j', 'g', 'c':
		return false
	}
	// A bound book can have the form term "Spiel" too, as a gamebook does.
	isBoundBook := e.recordType == 'a' && strings.Contains(e.medium, "seiten") && !e.hasCarrier("no")
	return gamePattern.MatchString(e.medium) || !isBoundBook && !e.isOnline() && e.hasGenre(gamePattern)
}

func (e formatEvidence) isAudio() bool {
	switch e.recordType {
	case 'i', 'j':
		return true
	case 'g':
		return e.hasPhysicalCode("s") && !e.hasPhysicalCode("v") && !videoDiscPattern.MatchString(e.medium)
	default:
		return !e.hasPrintedPart() && (e.hasContent("spw") || e.hasContent("prm") && !e.hasContent("tdi") ||
			e.hasCarrier("sd") || e.hasPhysicalCode("s") || audioPlayerPattern.MatchString(e.medium) ||
			audioPattern.MatchString(e.medium) && !dataDiscPattern.MatchString(e.medium))
	}
}

func (e formatEvidence) isSpokenWord() bool {
	if e.recordType == 'i' || e.hasGenre(spokenWordPattern) {
		return true
	}
	if e.hasContent("spw") || e.hasContent("prm") {
		return !e.hasContent("prm")
	}
	return e.hasNarrator || spokenWordPattern.MatchString(e.statement) || audioPlayerPattern.MatchString(e.medium)
}

func (e formatEvidence) isAnalogAudio() bool {
	if strings.Contains(e.medium, "cd") || strings.Contains(e.medium, "compact") {
		return false
	}
	isRecordSpeed := func(code string) bool { // 007/03: 16, 33, 45 or 78 rpm.
		return strings.HasPrefix(code, "sd") && strings.IndexByte("abcd", getPosition(code, 3)) >= 0
	}
	return analogAudioPattern.MatchString(e.medium) || e.hasGenre(analogAudioPattern) ||
		e.hasPhysicalCode("ss") || e.hasCarrier("ss") || slices.ContainsFunc(e.physicalCodes, isRecordSpeed)
}

func (e formatEvidence) isVideo() bool {
	return e.recordType == 'g' || !e.hasPrintedPart() && (e.hasContent("tdi") || e.hasCarrier("vd") ||
		e.hasPhysicalCode("v") || videoDiscPattern.MatchString(e.medium) && !dataDiscPattern.MatchString(e.medium))
}

// hasPrintedPart is true if the main part is a book, a map or a score; a disc is then its supplement.
func (e formatEvidence) hasPrintedPart() bool {
	if e.hasCarrier("nc") || e.isPeriodical() || strings.IndexByte("cdef", e.recordType) >= 0 {
		return true
	}
	return pagesPattern.MatchString(e.medium) && e.recordType != 'm'
}

var pagesPattern = regexp.MustCompile(`^[^(]*(?:seiten|\bs\.|\bbl\.|blätter)`)

func (e formatEvidence) isText() bool {
	switch e.recordType {
	case 'a', 't', ' ':
		return e.isOnline() || e.hasPrintedPart() || !e.hasNonBookCarrier()
	case 'm':
		return e.isOnline() && !e.hasContent("cop") && !e.hasContent("cod")
	case 'o', 'p':
		return slices.Equal(e.carrierTypes, []string{"nc"})
	default:
		return false
	}
}

// hasNonBookCarrier is true for text on a data disc, on microform or on cards.
func (e formatEvidence) hasNonBookCarrier() bool {
	return dataDiscPattern.MatchString(e.medium) || e.hasPhysicalCode("co") || e.hasPhysicalCode("h") ||
		e.hasCarrier("cd") || e.hasCarrier("he") || e.hasCarrier("no")
}

// isPeriodical is false for a book series and a loose-leaf work (008/21).
func (e formatEvidence) isPeriodical() bool {
	serialType := getPosition(e.fixedData, 21)
	return e.bibliographicLevel == 's' && serialType != 'm' && serialType != 'l'
}

func (e formatEvidence) hasPhysicalCode(prefix string) bool {
	return slices.ContainsFunc(e.physicalCodes, func(code string) bool { return strings.HasPrefix(code, prefix) })
}

func (e formatEvidence) hasContent(code string) bool { return slices.Contains(e.contentTypes, code) }

func (e formatEvidence) hasCarrier(code string) bool { return slices.Contains(e.carrierTypes, code) }

func (e formatEvidence) hasGenre(pattern *regexp.Regexp) bool {
	return slices.ContainsFunc(e.genres, pattern.MatchString)
}
