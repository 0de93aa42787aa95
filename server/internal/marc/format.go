package marc

import (
	"regexp"
	"slices"
	"strings"

	"leselicht/server/internal/domain"
)

// The patterns match lower-case German, English and French cataloguing terms.
var (
	pagesPattern       = regexp.MustCompile(`^[^(]*(?:seiten|\bs\.|\bbl\.)`)
	onlinePattern      = regexp.MustCompile(`online[- ]?res`)
	audioDiscPattern   = regexp.MustCompile(`\bcds?\b|compact[- ]?dis|mp3`)
	audioPlayerPattern = regexp.MustCompile(`tonie|hörfigur|tigercard|audiochip`)
	analogAudioPattern = regexp.MustCompile(`schallplatte|vinyl|[ck]assette|tonband|\b(?:lps?|mcs?)\b|\bupm\b|33 t`)
	videoDiscPattern   = regexp.MustCompile(`dvd|blu-?ray`)
	videoTapePattern   = regexp.MustCompile(`[ck]assett|\bvhs\b`)
	dataCarrierPattern = regexp.MustCompile(`(?:cd|dvd)-rom|usb-stick`)
	spokenWordPattern  = regexp.MustCompile(`hörbuch|hörbücher|hörspiel|lesung|audiobook|gelesen von|\bliest\b|sprecher`)
	ensemblePattern    = regexp.MustCompile(`orchest|philharm|dirig|sopran|\boper`)
	toniePattern       = regexp.MustCompile(`\btonie`)
)

// formatsByOnleiheType maps the terms with which Onleihe names a medium in 337 $a.
var formatsByOnleiheType = map[string]domain.Format{
	"ebook": domain.FormatEbook, "eaudio": domain.FormatAudiobook, "epaper": domain.FormatMagazine,
	"emusic": domain.FormatOther, "evideo": domain.FormatOther, "elearning": domain.FormatOther,
}

// detectFormat goes from the most specific evidence to the least.
func (e formatEvidence) detectFormat() domain.Format {
	switch {
	case e.onleiheFormat != "":
		return e.onleiheFormat
	case e.isGame():
		return domain.FormatGame
	case e.isTonie():
		return domain.FormatAudiobook
	case e.isPeriodical():
		return domain.FormatMagazine
	case e.isKit() || e.isDataCarrier():
		return domain.FormatOther
	case e.isVideo():
		return e.detectVideoFormat()
	case e.isAudio():
		return e.detectAudioFormat()
	case !e.isText():
		return domain.FormatOther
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
	isDiscFormat := func(code string) bool { // 007/04: Blu-ray or DVD.
		return strings.HasPrefix(code, "v") && strings.IndexByte("sv", getPosition(code, 4)) >= 0
	}
	isCodedDisc := e.hasPhysicalCode("vd") || e.hasCarrier("vd") || slices.ContainsFunc(e.physicalCodes, isDiscFormat)
	isDisc := videoDiscPattern.MatchString(e.medium) || isCodedDisc && !videoTapePattern.MatchString(e.medium)
	if isDisc && !e.isOnline() {
		return domain.FormatDVD
	}
	return domain.FormatOther
}

// isOnline is false for a figure such as a Tonie, which is lent as an object although its audio is online.
func (e formatEvidence) isOnline() bool {
	isCodedOnline := e.isOnleiheRecord || e.hasPhysicalCode("cr") && !e.hasCarrier("nc") ||
		slices.Equal(e.carrierTypes, []string{"cr"})
	return (isCodedOnline || onlinePattern.MatchString(e.medium)) &&
		!e.hasCarrier("nr") && !audioPlayerPattern.MatchString(e.medium)
}

func (e formatEvidence) isTonie() bool {
	return !e.hasPages && (toniePattern.MatchString(e.medium) || strings.Contains(e.medium, "hörfigur") ||
		strings.Contains(e.medium, "figur") && toniePattern.MatchString(e.title+" "+e.statement))
}

// isPeriodical is false for a book series and a loose-leaf work (008/21), and for a series of recordings.
func (e formatEvidence) isPeriodical() bool {
	serialType := getPosition(e.fixedData, 21)
	return e.bibliographicLevel == 's' && serialType != 'm' && serialType != 'l' &&
		(e.isLanguageMaterial() || e.recordType == 'm' && e.isOnline())
}

// isKit is true for a set of several media, such as a school book with discs.
func (e formatEvidence) isKit() bool {
	return (e.recordType == 'o' || e.recordType == 'p') && !slices.Equal(e.carrierTypes, []string{"nc"})
}

// isDataCarrier is false for an MP3 audiobook, which is often catalogued as a CD-ROM.
func (e formatEvidence) isDataCarrier() bool {
	if e.recordType == 'i' || e.recordType == 'g' || strings.Contains(e.medium, "mp3") || e.hasPrintedPart() {
		return false
	}
	return dataCarrierPattern.MatchString(e.medium) ||
		slices.Equal(e.carrierTypes, []string{"cd"}) || slices.Equal(e.carrierTypes, []string{"cb"})
}

func (e formatEvidence) isVideo() bool {
	hasVideoEvidence := e.hasContent("tdi") || e.hasCarrier("vd") || e.hasPhysicalCode("v") ||
		videoDiscPattern.MatchString(e.medium)
	switch e.recordType {
	case 'g':
		return hasVideoEvidence || !e.hasPhysicalCode("s") // Some records and cassettes are coded as "g".
	case 'i':
		return false
	default:
		return hasVideoEvidence && !e.hasPrintedPart() && !audioDiscPattern.MatchString(e.medium)
	}
}

func (e formatEvidence) isAudio() bool {
	if e.recordType == 'i' || e.recordType == 'j' {
		return true
	}
	return !e.hasPrintedPart() && (e.hasContent("spw") || e.hasContent("prm") || e.hasCarrier("sd") ||
		e.hasPhysicalCode("s") || audioDiscPattern.MatchString(e.medium) || audioPlayerPattern.MatchString(e.medium) ||
		spokenWordPattern.MatchString(e.medium))
}

func (e formatEvidence) isSpokenWord() bool {
	if e.recordType == 'i' || e.hasGenre(spokenWordPattern) || spokenWordPattern.MatchString(e.medium) {
		return true
	}
	if e.hasContent("spw") || e.hasContent("prm") {
		return !e.hasContent("prm")
	}
	// An opera's cast can include a speaker.
	namesSpeaker := e.hasNarrator || spokenWordPattern.MatchString(e.statement)
	return namesSpeaker && !ensemblePattern.MatchString(e.statement) || audioPlayerPattern.MatchString(e.medium)
}

func (e formatEvidence) isAnalogAudio() bool {
	if audioDiscPattern.MatchString(e.medium) {
		return false
	}
	isRecordSpeed := func(code string) bool { // 007/03: 16, 33, 45 or 78 rpm.
		return strings.HasPrefix(code, "sd") && strings.IndexByte("abcd", getPosition(code, 3)) >= 0
	}
	return analogAudioPattern.MatchString(e.medium) || e.hasGenre(analogAudioPattern) ||
		e.hasPhysicalCode("ss") || e.hasCarrier("ss") || slices.ContainsFunc(e.physicalCodes, isRecordSpeed)
}

// hasPrintedPart is true if the main part is a book, a map or a score; a disc is then its supplement.
func (e formatEvidence) hasPrintedPart() bool {
	if e.hasPages && !strings.ContainsRune("gijm", rune(e.recordType)) {
		return true
	}
	isMap := e.recordType == 'e' || e.recordType == 'f'
	isCodedPrint := e.hasCarrier("nc") || e.recordType == 'c' || e.recordType == 'd'
	return isMap || isCodedPrint && !audioDiscPattern.MatchString(e.medium) && !videoDiscPattern.MatchString(e.medium)
}

// isText is true for a book in print or online, and false for microforms and cards.
func (e formatEvidence) isText() bool {
	switch {
	case e.isLanguageMaterial():
		isOtherCarrier := e.hasPhysicalCode("co") || e.hasPhysicalCode("h") || e.hasCarrier("no")
		return !isOtherCarrier || e.isOnline() || e.hasCarrier("nc") ||
			!e.hasCarrier("no") && e.hasPages
	case e.recordType == 'm':
		return e.isOnline() && !e.hasContent("cop") && !e.hasContent("cod")
	default:
		return e.recordType == 'o' || e.recordType == 'p' // A kit that holds only volumes.
	}
}

// isLanguageMaterial also covers a record without a leader.
func (e formatEvidence) isLanguageMaterial() bool {
	return e.recordType == 'a' || e.recordType == 't' || e.recordType == ' '
}
