package marc

import (
	"fmt"
	"html"
	"regexp"
	"strings"
)

const escapeByte = 0x1b

// anselCharacters maps the spacing characters of ANSEL, MARC-8's Extended Latin set, and its C1 controls.
var anselCharacters = map[byte]rune{
	0x88: nonFilingStart, 0x89: nonFilingEnd, 0x8d: '\u200d', 0x8e: '\u200c',
	0xa1: 'Ł', 0xa2: 'Ø', 0xa3: 'Đ', 0xa4: 'Þ', 0xa5: 'Æ', 0xa6: 'Œ', 0xa7: 'ʹ', 0xa8: '·',
	0xa9: '♭', 0xaa: '®', 0xab: '±', 0xac: 'Ơ', 0xad: 'Ư', 0xae: 'ʼ', 0xb0: 'ʻ', 0xb1: 'ł',
	0xb2: 'ø', 0xb3: 'đ', 0xb4: 'þ', 0xb5: 'æ', 0xb6: 'œ', 0xb7: 'ʺ', 0xb8: 'ı', 0xb9: '£',
	0xba: 'ð', 0xbc: 'ơ', 0xbd: 'ư', 0xc0: '°', 0xc1: 'ℓ', 0xc2: '℗', 0xc3: '©', 0xc4: '♯',
	0xc5: '¿', 0xc6: '¡', 0xc7: 'ß', 0xc8: '€',
}

// anselDiacritics maps the combining characters. The second half of a double diacritic
// (0xEC, 0xFB) has no counterpart, because the first half spans both letters in Unicode.
var anselDiacritics = map[byte]string{
	0xe0: "\u0309", 0xe1: "\u0300", 0xe2: "\u0301", 0xe3: "\u0302", 0xe4: "\u0303", 0xe5: "\u0304",
	0xe6: "\u0306", 0xe7: "\u0307", 0xe8: "\u0308", 0xe9: "\u030c", 0xea: "\u030a", 0xeb: "\u0361",
	0xec: "", 0xed: "\u0315", 0xee: "\u030b", 0xef: "\u0310", 0xf0: "\u0327", 0xf1: "\u0328",
	0xf2: "\u0323", 0xf3: "\u0324", 0xf4: "\u0325", 0xf5: "\u0333", 0xf6: "\u0332", 0xf7: "\u0326",
	0xf8: "\u031c", 0xf9: "\u032e", 0xfa: "\u0360", 0xfb: "", 0xfe: "\u0313",
}

// escapeSequences maps each supported sequence to the set that replaces ASCII; nil restores ASCII.
var escapeSequences = map[string]map[byte]rune{
	"\x1bs": nil, "\x1b(B": nil, "\x1b,B": nil, "\x1b)E": nil, "\x1b)!E": nil, "\x1b-E": nil, "\x1b-!E": nil,
	"\x1bg": {'a': 'α', 'b': 'β', 'c': 'γ'},
	"\x1bb": {
		'0': '₀', '1': '₁', '2': '₂', '3': '₃', '4': '₄', '5': '₅', '6': '₆', '7': '₇', '8': '₈', '9': '₉',
		'(': '₍', ')': '₎', '+': '₊', '-': '₋',
	},
	"\x1bp": {
		'0': '⁰', '1': '¹', '2': '²', '3': '³', '4': '⁴', '5': '⁵', '6': '⁶', '7': '⁷', '8': '⁸', '9': '⁹',
		'(': '⁽', ')': '⁾', '+': '⁺', '-': '⁻',
	},
}

// characterReferencePattern matches MARC-8's notation for a character outside its repertoire.
var characterReferencePattern = regexp.MustCompile(`&#x[0-9A-Fa-f]{4,6};`)

// decodeMARC8 converts one field from Latin MARC-8, where diacritics precede their letter, to UTF-8.
func decodeMARC8(field string) (string, error) {
	var decoded strings.Builder
	var diacritics []byte
	var activeSet map[byte]rune
	for index := 0; index < len(field); index++ {
		code := field[index]
		if diacritic, isDiacritic := anselDiacritics[code]; isDiacritic {
			diacritics = append(diacritics, diacritic...)
			continue
		}
		if code == escapeByte {
			sequence, err := matchEscapeSequence(field[index:])
			if err != nil {
				return "", err
			}
			activeSet = escapeSequences[sequence]
			index += len(sequence) - 1
			continue
		}
		if code == subfieldDelimiter[0] {
			activeSet, diacritics = nil, nil
		}
		character, err := decodeCharacter(code, activeSet)
		if err != nil {
			return "", err
		}
		decoded.WriteRune(character)
		decoded.Write(diacritics)
		diacritics = diacritics[:0]
	}
	return characterReferencePattern.ReplaceAllStringFunc(decoded.String(), html.UnescapeString), nil
}

func matchEscapeSequence(text string) (string, error) {
	for sequence := range escapeSequences {
		if strings.HasPrefix(text, sequence) {
			return sequence, nil
		}
	}
	return "", fmt.Errorf("MARC-8 escape sequence %q selects a non-Latin set; export as UTF-8", text[:min(3, len(text))])
}

func decodeCharacter(code byte, activeSet map[byte]rune) (rune, error) {
	if character, isReplaced := activeSet[code]; isReplaced {
		return character, nil
	}
	if code < 0x80 {
		return rune(code), nil
	}
	if character, isDefined := anselCharacters[code]; isDefined {
		return character, nil
	}
	return 0, fmt.Errorf("byte 0x%02X is not defined in MARC-8, which leader/09 declares; export as UTF-8", code)
}
