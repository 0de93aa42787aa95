package generator

import (
	_ "embed"
	"math/rand/v2"
	"strings"
	"unicode"
	"unicode/utf8"
)

// The list sizes exceed what 300,000 titles use, so the vocabulary keeps growing with the catalog.
const (
	wordCount      = 1_500_000
	personCount    = 600_000
	surnameCount   = 200_000
	seriesCount    = 30_000
	publisherCount = 5_000
)

// commonWords are real words, roughly in descending order of their frequency in catalogs.
//
//go:embed common_words.txt
var commonWords string

var (
	functionWords = strings.Fields(`der und die in für das von im mit des den zur ein aus eine dem auf zum am zu wie bei
		nach über an ich als vom wir meine mein ist nicht sich einer zwischen durch unter ohne`)
	commonSurnames = strings.Fields(`Müller Schmidt Schneider Fischer Weber Meyer Wagner Becker Schulz Hoffmann Schäfer Koch
		Bauer Richter Klein Wolf Schröder Neumann Schwarz Zimmermann Braun Krüger Hartmann Lange Werner Krause Lehmann
		Köhler Herrmann König Walter Mayer Huber Kaiser Fuchs Peters Möller Weiß Jung Hahn Vogel Günther Berger Böhm`)
	forenames = strings.Fields(`Michael Thomas Peter Andreas Christian Anna Stefan Martin Wolfgang Klaus Hans Julia Sabine
		Susanne Jürgen Markus Barbara Maria Katharina Claudia Matthias Daniel Frank Petra Christine Andrea Ulrich Monika
		Jörg Eva Bernd Sarah Alexander Ursula Karl Birgit Jan Anne Florian Nina Uwe Lena Günter Heike Paul Sophie René Zoë`)
	genres = []string{
		"Erzählende Literatur", "Kinderbuch", "Ratgeber", "Krimis, Thriller, Spionage", "Bilderbuch", "Jugendbuch",
		"Kriminalroman", "Biografie", "Fantasy", "Comic", "Reiseführer", "Kochbuch", "Historische Romane", "Lehrbuch",
		"Liebesroman", "Science-Fiction", "Bildband", "Lyrik", "Wörterbuch", "Märchen",
	}
	onsets  = strings.Fields("b d f g h j k l m n p r s t v w z b d g h k l m n r s t bl br dr fl fr gl gr kl kr pf pl pr sch schw sp st str tr")
	vowels  = strings.Fields("a e i o u a e i o e a ä ö ü ei au ie eu")
	codas   = []string{"", "", "", "", "n", "r", "l", "s", "t", "m", "nd", "ng", "ch", "ck", "rt", "st", "ll", "nn", "tz", "ß"}
	endings = []string{"", "", "", "", "", "", "e", "en", "er", "s", "ung", "isch", "lich"}
)

// zipfList yields its values with frequencies that follow the Zipf-Mandelbrot law.
type zipfList struct {
	values []string
	ranks  *rand.Zipf
}

// newZipfList returns a list whose first values are the more alike in frequency the larger offset is.
func newZipfList(random *rand.Rand, values []string, offset float64) zipfList {
	return zipfList{values: values, ranks: rand.NewZipf(random, 1.05, offset, uint64(len(values)-1))}
}

func (l zipfList) sample() string {
	return l.values[l.ranks.Uint64()]
}

type vocabulary struct {
	random                                                   *rand.Rand
	functionWords, words, people, series, publishers, genres zipfList
}

func newVocabulary(random *rand.Rand) *vocabulary {
	v := &vocabulary{random: random}
	v.functionWords = newZipfList(random, functionWords, 2)
	v.genres = newZipfList(random, genres, 3)
	components := newZipfList(random, extendList(strings.Fields(commonWords), 4_000, v.createSyllables), 30)
	v.words = newZipfList(random, extendList(strings.Fields(commonWords), wordCount, func() string {
		if random.IntN(3) == 0 {
			return v.createSyllables() + v.choose(endings)
		}
		return components.sample() + strings.ToLower(components.sample()) + v.choose(endings)
	}), 12)

	surnames := newZipfList(random, extendList(commonSurnames, surnameCount, v.createSyllables), 60)
	givenNames := newZipfList(random, extendList(forenames, 3_000, v.createSyllables), 10)
	v.people = newZipfList(random, extendList(nil, personCount, func() string {
		return surnames.sample() + ", " + givenNames.sample()
	}), 300)
	v.series = newZipfList(random, extendList(nil, seriesCount, func() string { return v.createPhrase(1 + random.IntN(2)) }), 30)
	v.publishers = newZipfList(random, extendList(nil, publisherCount, func() string { return surnames.sample() + " Verlag" }), 5)
	return v
}

// createPhrase returns contentWordCount words, with function words before some of them.
func (v *vocabulary) createPhrase(contentWordCount int) string {
	var words []string
	for range contentWordCount {
		for count := 0; count < 2 && v.random.IntN(100) < 38; count++ {
			words = append(words, v.functionWords.sample())
		}
		words = append(words, v.words.sample())
	}
	return capitalize(strings.Join(words, " "))
}

// createSyllables returns an invented word that sounds German.
func (v *vocabulary) createSyllables() string {
	var text strings.Builder
	for range 2 + v.random.IntN(2) {
		text.WriteString(v.choose(onsets) + v.choose(vowels) + v.choose(codas))
	}
	return capitalize(text.String())
}

func (v *vocabulary) choose(values []string) string {
	return values[v.random.IntN(len(values))]
}

func extendList(values []string, length int, createValue func() string) []string {
	extended := append(make([]string, 0, length), values...)
	for len(extended) < length {
		extended = append(extended, createValue())
	}
	return extended
}

func capitalize(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	return string(unicode.ToUpper(first)) + text[size:]
}
