package marc_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMapRecordCleansTitle(t *testing.T) {
	for subfields, expected := range map[string]string{
		"$aEbbe :$bRoman /$cHanna Brodersen.":   "Ebbe",
		"$aEbbe und Flut.":                      "Ebbe und Flut",
		"$aDie einzige Art ...":                 "Die einzige Art ...",
		"$aKrabben & Co.":                       "Krabben & Co.",
		"$aFriedrich II.":                       "Friedrich II.",
		"$aWanderkarte 1 : 25 000":              "Wanderkarte 1:25 000",
		"$aJahrbuch$n2023 / 2024":               "Jahrbuch 2023/2024",
		"$aKüs\u00adte 👩\u200d🎨":                "Küste 👩\u200d🎨",
		"$aDeichgraf$pDie Jugend. - Das @Duell": "Deichgraf Die Jugend – Das Duell",
		"$aC++":                                 "C++",
		"$aDie drei ???":                        "Die drei ???",
		"$a\u0098Die\u009c Mu\u0308hle":         "Die Mühle",
		"$a<<Der>> Deich$h[Tonträger]":          "Der Deich",
		"$a¬Das¬ <em>Watt</em>":                 "Das Watt",
		"$aDeichgraf$nBand 2":                   "Deichgraf Band 2",
		"$aDeichgraf.$nBd. 3.$pSturm / [Text]":  "Deichgraf Bd. 3 Sturm",
		"$aDeichgraf$n[...]$pLösungen":          "Deichgraf – Lösungen",
		"$aRechnen$n4.$p4. Schuljahr":           "Rechnen 4 – 4. Schuljahr",
	} {
		t.Run(expected, func(t *testing.T) {
			assert.Equal(t, expected, mapTitle(t, "245 00"+subfields).Title)
		})
	}
}

func TestTitleOmitsAnAuthorWhoWasTypedIntoIt(t *testing.T) {
	assert.Equal(t, "Ebbe", mapTitle(t, "100 1 $aVoss, Ida", "245 10$aEbbe / Ida Voss").Title)
}

func TestMapRecordCleansSubtitle(t *testing.T) {
	for subfields, expected := range map[string]string{
		"$aEbbe :$bRoman /$cHanna Brodersen.": "Roman",
		"$aEbbe$bRoman : [mit Karte]":         "Roman – mit Karte",
		"$aEbbe$b= Low tide":                  "Low tide",
		"$aEbbe$n2.$pSturm : der Comic":       "der Comic",
	} {
		t.Run(expected, func(t *testing.T) {
			assert.Equal(t, expected, mapTitle(t, "245 00"+subfields).Subtitle)
		})
	}
}

func TestSubtitleNamesVolumeOfTitleThatRepeatsItsSeries(t *testing.T) {
	assert.Equal(t, "Band 12", mapTitle(t, "245 00$aDeichgraf", "490 $aDeichgraf ;$v12").Subtitle)
}

func TestSubtitleNamesWorkOfDependentPart(t *testing.T) {
	title := mapTitle(t, newLeader("ad"), "245 00$aTabellen", "490 $aDer Küstenschutz$vBd. 2")

	assert.Equal(t, "Der Küstenschutz, Bd. 2", title.Subtitle)
}

func TestSortTitleOmitsNonFilingArticle(t *testing.T) {
	for line, expected := range map[string]string{
		"245 00$a\u0098Der\u009c Deich$n2": "Deich 2",
		"245 00$a<<Der>> Deich":            "Deich",
		"245 04$aDer Deich":                "Deich",
		"245 02$aL'été":                    "été",
		"245 04$aDeichgraf":                "",
		"245 00$aDer Deich":                "",
	} {
		assert.Equal(t, expected, mapTitle(t, line).SortTitle, line)
	}
}

func TestOtherTitlesHoldOriginalAndContainedWorks(t *testing.T) {
	title := mapTitle(t, "240 $aLow tide", "245 00$aEbbe", "246 $aEBBE", "700 12$aVoss, Ida$tFlut")

	assert.Equal(t, []string{"Low tide", "Flut"}, title.OtherTitles)
}
