package search

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestStemIsEqualForInflectedForms(t *testing.T) {
	for _, forms := range []string{
		"kind kinder kindern kindes", "haus hauses häuser", "krimi krimis", "auto autos", "tier tiere tieren",
		"frau frauen", "familie familien", "insel inseln", "ergebnis ergebnisse", "lehrerin lehrerinnen",
		"garten gartens gärten", "neu neue neuer neuem", "grün grüne", "bäckerei bäckereien", "system systeme",
	} {
		words := splitWords(forms)
		for _, form := range words[1:] {
			assert.Equal(t, stem(words[0].folded), stem(form.folded), "stem of %s", form.written)
		}
	}
}

func TestStemOfCompoundEndsWithStemOfItsHead(t *testing.T) {
	for compound, head := range map[string]string{"haustier": "tier", "mittelmeer": "meer", "baukunst": "kunst", "stadtkinder": "kind"} {
		assert.True(t, strings.HasSuffix(stem(compound), stem(head)), "stem of %s is %s", compound, stem(compound))
	}
}
