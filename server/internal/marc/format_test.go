package marc_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/marc"
)

// newLeader returns the line of a leader with the given positions 06 and 07.
func newLeader(typeAndLevel string) string { return "LDR 00000n" + typeAndLevel + " a2200000 c 4500" }

// newFixedData returns the line of a field 008 with one code.
func newFixedData(position int, code string) string {
	return fmt.Sprintf("008 %-40s", strings.Repeat(" ", position)+code)
}

func TestMapRecordDetectsFormat(t *testing.T) {
	casesByFormat := map[domain.Format]map[string][]string{
		domain.FormatBook: {
			"no evidence":            {},
			"disc as supplement":     {"007 sd", "300 $a25 Seiten$e1 CD", "338 $bnc", "338 $bsd"},
			"other edition online":   {"776 $iOnline-Ausgabe", "856 42$uhttps://a.example/toc"},
			"book series":            {newLeader("as"), newFixedData(21, "m")},
			"gamebook":               {"300 $a320 Seiten", "655 $aSpiel"},
			"about a console":        {"245 00$aInselbau$bTipps für Nintendo Switch", "300 $a120 Seiten"},
			"about a game":           {"245 00$aSkat$bRegeln für 3 Spieler", "300 $a96 Seiten"},
			"trade category of game": {"655 $aSpiel, Sport$2gatbeg"},
		},
		domain.FormatEbook: {
			"007":             {"007 cr|||"},
			"carrier":         {"338 $bcr"},
			"computer file":   {newLeader("mm"), "007 cr"},
			"Onleihe record":  {"003 DE-Wi27"},
			"about a console": {newLeader("mm"), "007 cr", "245 00$aPixel$bdie Nintendo-Story"},
		},
		domain.FormatAudiobook: {
			"spoken recording":             {newLeader("im"), "007 sd", "007 co"},
			"download":                     {newLeader("im"), "007 cr"},
			"coded as music":               {newLeader("jm"), "245 00$aEbbe$cGelesen von Ida Voss"},
			"coded as book":                {"300 $a6 CDs", "655 $aHo\u0308rbuch"},
			"MP3 on CD-ROM":                {newLeader("mm"), "300 $a1 CD-ROM (MP3)", "336 $bspw"},
			"Tonie":                        {newLeader("mm"), "300 $a1 Tonie-Figur", "336 $bspw", "338 $bcr", "338 $bnr"},
			"Tonie in the title":           {newLeader("rm"), "245 00$aEbbe [Tonie]", "300 $a1 Figur"},
			"Tonie with music":             {newLeader("jm"), "300 $a1 Tonie", "336 $bprm"},
			"figure with booklet":          {newLeader("om"), "300 $a1 Hörfigur, 1 Booklet"},
			"reading with a book's leader": {"245 00$aEbbe$bungekürzte Lesung", "300 $a2 MP3-CDs"},
			"medium":                       {"245 00$aEbbe$h[Hörbuch]"},
			"Onleihe record":               {newLeader("mm"), "003 DE-Wi27", "337 $aeaudio"},
			"coded as film":                {newLeader("gm"), "007 s|", "300 $a1 Audiokassette", "655 $aHörspiel"},
		},
		domain.FormatDVD: {
			"007":              {newLeader("gm"), "007 vd cv"},
			"Blu-ray":          {newLeader("gm"), "300 $a1 Blu-ray Disc"},
			"ekz order record": {newLeader("gm"), "007 vz||v||||"},
			"about a console":  {newLeader("gm"), "245 00$aPixel$bdie Nintendo-Story", "300 $a1 DVD"},
			"concert":          {newLeader("jm"), "300 $a1 DVD-Video"},
			"coded as book":    {"300 $a1 DVD-Video", "338 $bvd"},
		},
		domain.FormatMusicCD: {
			"music recording":    {newLeader("jm"), "300 $a1 CD"},
			"with a bonus DVD":   {newLeader("jm"), "300 $a1 CD + 1 DVD"},
			"opera with speaker": {newLeader("jm"), "511 $aIda Voss, Sprecherin ; Orchester Lindenau"},
		},
		domain.FormatMagazine: {
			"periodical":     {newLeader("as"), newFixedData(21, "p")},
			"Onleihe record": {"003 DE-Wi27", "337 $aepaper"},
			"without 008":    {newLeader("as")},
			"online":         {newLeader("as"), newFixedData(21, "p"), "007 cr"},
		},
		domain.FormatGame: {
			"008":                    {newLeader("rm"), newFixedData(33, "g")},
			"coded as book":          {"300 $a1 Spiel (55 Karten)"},
			"medium":                 {"245 00$aHafenmeister$h[Spiel]"},
			"console in the title":   {newLeader("mm"), "245 00$aInselbau [PS5]", "300 $a1 Blu-ray Disc"},
			"console in 753":         {newLeader("mm"), "300 $a1 Speicherkarte", "753 $aNintendo Switch"},
			"console, coded as book": {"245 00$aInselbau$bPlayStation 4", "300 $a1 Blu-ray Disc"},
			"console, coded as film": {newLeader("gm"), "250 $aXbox One", "300 $a1 DVD-ROM"},
			"list of parts":          {"300 $a100 Fliesen, 1 Spielregel"},
			"number of players":      {newLeader("rm"), "245 00$aHafenmeister$bfür 2 - 4 Spieler"},
			"puzzle":                 {newLeader("rm"), "300 $a1 Bodenpuzzle (24 Teile)"},
			"ekz order record":       {newLeader("pm"), "003 DE-Rt5"},
			"console":                {newLeader("mm"), "250 $aNintendo Switch"},
		},
		domain.FormatOther: {
			"vinyl":           {newLeader("jm"), "300 $a1 Schallplatte"},
			"vinyl by speed":  {newLeader("jm"), "007 sd b"},
			"VHS":             {newLeader("gm"), "007 vf", "300 $a1 Videokassette"},
			"streamed film":   {newLeader("gm"), "007 cr", "007 vd"},
			"Onleihe video":   {newLeader("mm"), "003 DE-Wi27", "337 $aevideo"},
			"software":        {"300 $a1 DVD-ROM", "336 $btdi"},
			"map":             {newLeader("em")},
			"score":           {newLeader("cm"), "300 $a1 Partitur$e1 CD"},
			"school book set": {newLeader("om"), "338 $bnc", "338 $bsd"},
			"flash cards":     {"300 $a56 Blätter", "338 $bno"},
		},
	}
	for expected, cases := range casesByFormat {
		for name, lines := range cases {
			t.Run(string(expected)+"/"+name, func(t *testing.T) {
				assert.Equal(t, expected, mapTitle(t, lines...).Format)
			})
		}
	}
}

func TestMapRecordDetectsDigitalTitles(t *testing.T) {
	for name, testCase := range map[string]struct {
		lines    []string
		expected bool
	}{
		"audio download":       {[]string{newLeader("im"), "007 cr"}, true},
		"audio CD":             {[]string{newLeader("im"), "007 sd", "007 co"}, false},
		"Tonie":                {[]string{newLeader("mm"), "007 cr", "300 $a1 Tonie-Figur"}, false},
		"book with a web link": {[]string{"856 40$uhttps://a.example/1"}, false},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, mapTitle(t, testCase.lines...).IsDigital)
		})
	}
}

func TestItemTypeOverridesFormat(t *testing.T) {
	mapper := marc.Mapper{ItemTypeFormats: map[string]domain.Format{"SPIEL": domain.FormatGame}}

	assert.Equal(t, domain.FormatGame, mapLines(t, mapper, "942 $cSPIEL").Title.Format)
	assert.Equal(t, domain.FormatGame, mapLines(t, mapper, "952 $aZB$ySPIEL").Title.Format)
	assert.Equal(t, domain.FormatBook, mapLines(t, mapper, "942 $cBUCH").Title.Format)
}

func TestItemTypeOfEbookMakesTitleDigital(t *testing.T) {
	mapper := marc.Mapper{ItemTypeFormats: map[string]domain.Format{"EBOOK": domain.FormatEbook}}

	assert.True(t, mapLines(t, mapper, "942 $cEBOOK").Title.IsDigital)
}
