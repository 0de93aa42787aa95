package search

import "strings"

// A compound is a modifier followed by a head: "Ostsee" and "Krimi". Shorter parts match by accident.
const (
	minModifierLength = 3
	minHeadLength     = 4
	maxHeadLength     = 14
)

const vowels = "aeiouy"

// onsets are the consonants that can start a German word, and codas those that can end one.
var (
	onsets = newStringSet(`b c d f g h j k l m n p q r s t v w z bl br ch chr cl cr dr fl fr gl gn gr kl kn kr pf pfl ph
		pl pr ps rh sc sch schl schm schn schr schw sh sk sl sm sn sp spl spr st str th thr tr wr zw`)
	codas = newStringSet(`b c d f g h k l m n p r s t v w x z bt ch cht ck dt ff ft gd gt hl hn hr hrt ht kt lb lch ld lf lg
		lk ll lm ln lt lz md mm mp mpf mt nch nd nf nft ng nk nkt nn nsch nt nz pf ph pp pt rb rbst rch rd rf rg rk rkt rl rm
		rn rr rsch rt rv rz rzt sch sk ss st nst lbst th tsch tt tz xt ght`)
)

// listHeads returns the endings of a stem that can be the head of a compound.
//
// It splits wherever both parts are pronounceable as German words. That finds "krimi" in
// "ostseekrimi", and not "reis" in "landkreis". A dictionary of the catalog's own words would
// make a title's terms depend on other titles.
func listHeads(wordStem string) []string {
	var heads []string
	for index := max(minModifierLength, len(wordStem)-maxHeadLength); index <= len(wordStem)-minHeadLength; index++ {
		if modifier, head := wordStem[:index], wordStem[index:]; canSplit(modifier, head) {
			heads = append(heads, head)
		}
	}
	return heads
}

func canSplit(modifier, head string) bool {
	lastVowelIndex, firstVowelIndex := strings.LastIndexAny(modifier, vowels), strings.IndexAny(head, vowels)
	if lastVowelIndex < 0 || firstVowelIndex < 0 {
		return false
	}
	coda, onset := modifier[lastVowelIndex+1:], head[:firstVowelIndex]
	// A modifier can end with a linking s: "Urlaubskrimi".
	isCoda := coda == "" || codas[coda] || codas[strings.TrimSuffix(coda, "s")]
	return isCoda && (onset == "" || onsets[onset])
}

func newStringSet(values string) map[string]bool {
	set := map[string]bool{}
	for value := range strings.FieldsSeq(values) {
		set[value] = true
	}
	return set
}
