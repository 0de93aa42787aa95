package marc

import (
	"regexp"
	"strings"
)

var (
	// nameQualifierPattern matches what older rules append to a name: "<Hamburg>", "[Hrsg.]", "(1950-)".
	nameQualifierPattern = regexp.MustCompile(` ?(?:<[^>]*>|\[[^\]]*\.\]|\(\d[^)]*\))`)
	trailingTermPattern  = regexp.MustCompile(`^(.*[^,]) [\[(]([^\])]+)[\])]$`)
	bynamePattern        = regexp.MustCompile(`^(?:von|van|vom|zu|der|de|da|di|du|of) [^,]+`)
)

// isPersonField is true for the X00 fields.
func isPersonField(field Field) bool { return strings.HasSuffix(field.Tag, "00") }

// formatName returns the name in a heading as it is spoken.
func formatName(field Field) string {
	heading, _ := cutRoleTerm(field)
	name := cleanName(heading)
	if name == "" {
		return ""
	}
	if isPersonField(field) {
		return formatPersonalName(field, name)
	}
	for _, unit := range field.getValues('b') {
		name = joinNonEmpty(", ", name, cleanName(unit))
	}
	return name
}

// cutRoleTerm splits a personal name that ends with its role, as in "Voss, Ida ¬[Sprecherin]¬".
func cutRoleTerm(field Field) (heading, term string) {
	heading = field.getValue('a')
	if !isPersonField(field) || !strings.ContainsAny(heading, "[(") {
		return heading, ""
	}
	match := trailingTermPattern.FindStringSubmatch(cleanValue(heading))
	if match == nil || getCodeOfTerm(strings.ToLower(match[2])) == "" {
		return heading, ""
	}
	return match[1], match[2]
}

func cleanName(text string) string {
	// Some sources leave the marker of a name's particle in the text: "Arx, Marlène$cvon".
	name := cleanText(strings.Replace(text, "$c", " ", 1))
	if strings.ContainsAny(name, "<[(") {
		name = nameQualifierPattern.ReplaceAllString(name, "")
	}
	return trimBrackets(trimPunctuation(name))
}

// formatPersonalName turns "Goethe, Johann Wolfgang von" into "Johann Wolfgang von Goethe".
func formatPersonalName(field Field, name string) string {
	numeration := cleanValue(field.getValue('b'))
	surname, rest, isInverted := strings.Cut(name, ",")
	if !isInverted {
		rest = cleanName(field.getValue('D')) // Swiss catalogs put the forename into a local subfield.
	}
	if rest == "" {
		return joinNonEmpty(" ", name, numeration, bynamePattern.FindString(cleanValue(field.getValue('c'))))
	}
	forename, suffix, _ := strings.Cut(rest, ",")
	forename, surname, suffix = strings.Trim(forename, linkingCharacters), trimPunctuation(surname), trimPunctuation(suffix)
	if strings.ContainsAny(suffix, "0123456789") {
		suffix = "" // Life dates.
	}
	if endsWithElidedParticle(forename) {
		return joinNonEmpty(" ", forename+surname, numeration, suffix)
	}
	return joinNonEmpty(" ", forename, surname, numeration, suffix)
}

// endsWithElidedParticle is true for "Jean le Rond d'" and "Alaa al-", which join the surname without a space.
func endsWithElidedParticle(forename string) bool {
	return strings.HasSuffix(forename, "'") || strings.HasSuffix(forename, "’") || strings.HasSuffix(forename, "-")
}
