package marc_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/marc"
	"leselicht/server/internal/marc/marctest"
)

func TestTitleIDComesFromTheILSWherePresent(t *testing.T) {
	title := mapTitle(t, "001 0815X", "999 $c7$d8")

	assert.Equal(t, "7", title.ID)
	assert.True(t, title.LinkedToILS)
}

func TestControlNumberIsAnUnlinkedTitleID(t *testing.T) {
	title := mapTitle(t, "001 0815X")

	assert.Equal(t, "0815X", title.ID)
	assert.False(t, title.LinkedToILS)
}

func TestCopyNumberIn999IsNoTitleID(t *testing.T) {
	assert.Equal(t, "u335", mapTitle(t, "001 u335", "999 $aP1 .T8$c1$i335-1001").ID)
}

func TestMapRecordRejectsUnusableRecords(t *testing.T) {
	for expectedCause, lines := range map[string][]string{
		"no id":             {"245 $aEbbe"},
		"the limit is 128":  {"001 " + strings.Repeat("1", marc.MaxTitleIDLength+1), "245 $aEbbe"},
		"no title proper":   {"001 1", "245 $a /$cIda Voss"},
		"not bibliographic": {newLeader("z "), "001 1", "100 $aVoss, Ida"},
	} {
		_, err := marc.Mapper{}.MapRecord(marctest.NewRecord(lines...))

		assert.ErrorContains(t, err, expectedCause)
	}
}

func TestIsSuppressedFollowsFlagAndRecordStatus(t *testing.T) {
	for line, expected := range map[string]bool{
		"942 $n1": true, "942 $nJa": true, "LDR 00000dam a2200000 c 4500": true,
		"942 $n0": false, "942 $nNo": false, "942 $cBUCH": false,
	} {
		assert.Equal(t, expected, marctest.NewRecord(line).IsSuppressed(), line)
	}
}

func TestYearPrefersCodedDate(t *testing.T) {
	for name, testCase := range map[string]struct {
		lines    []string
		expected int
	}{
		"008":            {[]string{newFixedData(7, "2023"), "264  1$c2024"}, 2023},
		"unknown in 008": {[]string{newFixedData(7, "19uu"), "264  1$c[April 1987]"}, 1987},
		"260":            {[]string{"260 $cc1999."}, 1999},
		"copyright date": {[]string{"264  1$bDeichverlag", "264  4$c© 2020"}, 2020},
		"none":           {[]string{newFixedData(7, "9999"), "264  1$c[19--]"}, 0},
	} {
		assert.Equal(t, testCase.expected, mapTitle(t, testCase.lines...).Year, name)
	}
}

func TestISBNsAreDistinctValidISBN13(t *testing.T) {
	title := mapTitle(t, "020 $a978-3-16-148410-1", "020 $a3-16-148410-x (kart.) :", "020 $a9783161484100",
		"020 $z9783999900148", "020 $aISBN 979-10-90636-07-1")

	assert.Equal(t, []string{"9783161484100", "9791090636071"}, title.ISBNs)
}

func TestPublisherIsTheCurrentOne(t *testing.T) {
	title := mapTitle(t, "264  3$bDruckerei", "264 21$bAltverlag", "264 31$aHusum :$b[Deichverlag],$c2024")

	assert.Equal(t, "Deichverlag", title.Publisher)
}

func TestUnknownPublisherIsOmitted(t *testing.T) {
	assert.Empty(t, mapTitle(t, "264  1$b[Verlag nicht ermittelbar]").Publisher)
}

func TestEditionKeepsPeriodOfAbbreviation(t *testing.T) {
	assert.Equal(t, "2., erw. Aufl.", mapTitle(t, "250 $a2., erw. Aufl. / bearb. von Ida Voss").Edition)
}

func TestExtentOmitsDimensionsAndBareUnits(t *testing.T) {
	for line, expected := range map[string]string{
		"300 $a25 Seiten :$bIllustrationen ;$c22 cm +$e1 CD": "25 Seiten + 1 CD",
		"300 $a[30] S. : Ill. ; 31 cm":                       "30 S.",
		"300 $aBände":                                        "",
	} {
		assert.Equal(t, expected, mapTitle(t, line).Extent, line)
	}
}

func TestLanguagesHaveGermanNames(t *testing.T) {
	title := mapTitle(t, newFixedData(35, "ger"), "041 $ager$afre$aund$a|||$heng")

	assert.Equal(t, "Deutsch, Französisch", title.Language)
}

func TestSeriesPrefersPrintedForm(t *testing.T) {
	title := mapTitle(t, "490 $aKüstenkrimi ;$vBand 3.", "830 $aKüsten-Krimi$v3")

	assert.Equal(t, []domain.Series{{Name: "Küstenkrimi", Volume: "Band 3"}}, title.Series)
}

func TestSeriesFallsBackToAuthorityForm(t *testing.T) {
	title := mapTitle(t, "800 $aVoss, Ida$tKüstenkrimi$v3")

	assert.Equal(t, []domain.Series{{Name: "Küstenkrimi", Volume: "3"}}, title.Series)
}

func TestSubjectsAreDistinctReadableHeadings(t *testing.T) {
	title := mapTitle(t, "600 $aStorm, Theodor$tDer Schimmelreiter", "650 $aNordsee.", "655 $aCD$2gnd-carrier",
		"655 $aKrimis, Thriller$2gatbeg", "689 $Dg$aNordsee", "689 $Dp$aJanosch", "689 $5DE-101")

	assert.Equal(t, []string{"Theodor Storm: Der Schimmelreiter", "Nordsee", "Krimis, Thriller", "Janosch"}, title.Subjects)
}

func TestKeywordsOmitTradeCodes(t *testing.T) {
	title := mapTitle(t, "653 $a(Produktform)Hardback", "653 $aOstseekrimi", "653 $a(stw)Hafen", "926 $aFF$xSpannung")

	assert.Equal(t, []string{"Ostseekrimi", "Hafen", "Spannung"}, title.Keywords)
}

func TestSummaryIsPlainText(t *testing.T) {
	title := mapTitle(t, "520 $aZusammenfassung: Ebbe &amp; <b>Flut</b>.<br/>Bei 3 < 4 Grad.")

	assert.Equal(t, "Ebbe & Flut.\n\nBei 3 < 4 Grad.", title.Summary)
}

func TestAudiencePrefersTheMostSpecificSource(t *testing.T) {
	note, age, term := "521 $aFSK 12.", "653 $a(Lesealter)ab 6 Jahre", "385 $aKind"

	assert.Equal(t, "FSK 12", mapTitle(t, term, note, age).Audience)
	assert.Equal(t, "ab 6 Jahren", mapTitle(t, term, age).Audience)
	assert.Equal(t, "Kind", mapTitle(t, term, "653 $a(Zielgruppe)ab 1 bis 99 Jahre").Audience)
}

func TestPortalURLLeadsToTheTitleItself(t *testing.T) {
	const portalLink = "https://nord.onleihe.de/search/mediadetail?productId=1"
	mapper := marc.Mapper{PortalURLTemplate: "https://portal.example/{id}"}
	for name, testCase := range map[string]struct {
		lines    []string
		expected string
	}{
		"portal before publisher": {[]string{"856 40$uhttps://a.example/1", "856 4$u" + portalLink}, portalLink},
		"sample":                  {[]string{"856 4$uhttps://static.onleihe.de/1.epub$ncontent sample"}, ""},
		"related resource":        {[]string{"856 42$uhttps://a.example/1"}, ""},
		"other scheme":            {[]string{"856 40$ujavascript:alert(1)"}, ""},
		"template":                {[]string{"001 4711", "003 DE-Wi27", "999 $c7"}, "https://portal.example/4711"},
	} {
		assert.Equal(t, testCase.expected, mapLines(t, mapper, append(testCase.lines, "007 cr")...).Title.PortalURL, name)
	}
}

func TestPrintedBookHasNoPortalURL(t *testing.T) {
	assert.Empty(t, mapTitle(t, "856 40$uhttps://a.example/1").PortalURL)
}

func TestCoverLinkIsTheLinkLabelledAsCover(t *testing.T) {
	title := mapTitle(t, "856 $uhttps://a.example/toc$3Inhaltsverzeichnis", "856 $uhttps://a.example/1.jpg$qcover/jpg")

	assert.Equal(t, "https://a.example/1.jpg", title.CoverLink)
}

func TestSeriesVolumeCanFollowTheName(t *testing.T) {
	title := mapTitle(t, "490 $a¬Die¬ Deichgräfin ; 4")

	assert.Equal(t, []domain.Series{{Name: "Die Deichgräfin", Volume: "4"}}, title.Series)
}

func TestPortalURLSkipsASampleThatOnlyTheInternalNoteNames(t *testing.T) {
	title := mapTitle(t, "003 DE-Wi27", "856 40$uhttps://static.onleihe.de/1.epub$xLeseprobe", "856 40$uhttps://www.onleihe.de/1")

	assert.Equal(t, "https://www.onleihe.de/1", title.PortalURL)
}
