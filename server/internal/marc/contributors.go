package marc

import (
	"path"
	"slices"
	"strings"

	"leselicht/server/internal/domain"
)

const (
	roleAuthor     = "Autor:in"
	roleComposer   = "Komposition"
	roleDirector   = "Regie"
	roleTranslator = "Übersetzung"
	roleEditor     = "Herausgabe"
)

// rolesByCode maps MARC relator codes ($4) to German labels.
var rolesByCode = map[string]string{
	"aut": roleAuthor, "cre": roleAuthor, "cmp": roleComposer, "drt": roleDirector, "fmd": roleDirector,
	"fmk": roleDirector, "edt": roleEditor, "isb": roleEditor, "pbd": roleEditor,
	"act": "Schauspiel", "aft": "Nachwort", "arc": "Architektur", "arr": "Arrangement", "art": "Kunst",
	"aui": "Vorwort", "aus": "Drehbuch", "bkd": "Gestaltung", "cmm": "Kommentar", "cnd": "Dirigat",
	"cng": "Kamera", "com": "Zusammenstellung", "ctb": "Mitwirkung", "ctg": "Kartografie", "dgg": "Hochschule",
	"dgs": "Betreuung", "dsr": "Gestaltung", "hnr": "Widmung", "ill": "Illustration", "itr": "Musik",
	"ive": "Interview", "ivr": "Interview", "lbt": "Libretto", "lyr": "Liedtext", "mus": "Musik",
	"nrt": "Sprecher:in", "orm": "Veranstaltung", "pht": "Fotografie", "prf": "Aufführung", "pro": "Produktion",
	"sng": "Gesang", "spk": "Sprecher:in", "trl": roleTranslator, "wac": "Kommentar", "wat": "Begleittext",
	"waw": "Begleittext", "win": "Einleitung", "wpr": "Vorwort", "wst": "Begleittext",
}

// codesByTermPrefix interprets relator terms ($e), in either gender, where a field has no code.
var codesByTermPrefix = map[string]string{
	"verf": "aut", "autor": "aut", "author": "aut", "textverf": "aut", "herausg": "edt", "hrsg": "edt",
	"editor": "edt", "übers": "trl", "ill": "ill", "sprecher": "nrt", "erzähler": "nrt", "regi": "drt",
	"filmregi": "drt", "schauspiel": "act", "darsteller": "act", "kompon": "cmp", "drehbuch": "aus",
	"foto": "pht", "sänger": "sng", "mitw": "ctb", "künstler": "art", "verlag": "pbl",
}

// distributorCodes are the relators of those who did not contribute to the content.
var distributorCodes = []string{"pbl", "prt", "dst", "mfr"}

type contributor struct {
	name  string
	roles []string
	// isMainEntry is true for a 1XX field.
	isMainEntry bool
	isPerson    bool
}

// mapContributors returns everyone who contributed, and the names for a result row.
func mapContributors(record Record) (people []domain.Person, authors []string) {
	contributors := collectContributors(record)
	for _, entry := range contributors {
		people = append(people, domain.Person{Name: entry.name, Role: strings.Join(entry.roles, ", ")})
	}
	return people, selectAuthors(contributors)
}

// collectContributors merges the fields that name one contributor. An added entry with $t names a work.
func collectContributors(record Record) []contributor {
	var contributors []contributor
	for field := range record.getFields("100", "110", "111", "700", "710", "711") {
		name, codes, isMainEntry := formatName(field), getRelatorCodes(field), field.Tag[0] == '1'
		isDistributor := len(codes) == 1 && slices.Contains(distributorCodes, codes[0])
		if name == "" || !isMainEntry && (isDistributor || field.getValue('t') != "") {
			continue
		}
		index := slices.IndexFunc(contributors, func(other contributor) bool { return other.name == name })
		if index < 0 {
			index = len(contributors)
			contributors = append(contributors, contributor{name: name, isMainEntry: isMainEntry, isPerson: isPersonField(field)})
		}
		for _, code := range codes {
			contributors[index].roles = appendDistinct(contributors[index].roles, rolesByCode[code])
		}
	}
	return contributors
}

func getRelatorCodes(field Field) []string {
	var codes []string
	for _, value := range field.getValues('4') {
		codes = appendDistinct(codes, path.Base(cleanValue(value))) // A code can be a URI.
	}
	if len(codes) > 0 {
		return codes
	}
	_, trailingTerm := cutRoleTerm(field)
	for term := range strings.SplitSeq(strings.Join(append(field.getValues('e'), trailingTerm), ","), ",") {
		codes = appendDistinct(codes, getCodeOfTerm(strings.ToLower(trimBrackets(cleanValue(term)))))
	}
	return codes
}

func getCodeOfTerm(term string) string {
	for prefix, code := range codesByTermPrefix {
		if term != "" && strings.HasPrefix(term, prefix) {
			return code
		}
	}
	return ""
}

// selectAuthors returns the main entry with its co-authors. Without a main entry it returns
// the people of the most prominent role, so that a film shows its director and not an actor.
func selectAuthors(contributors []contributor) []string {
	if len(contributors) > 0 && contributors[0].isMainEntry {
		return append([]string{contributors[0].name}, listPeopleWithRole(contributors[1:], roleAuthor)...)
	}
	for _, role := range []string{roleDirector, roleAuthor, roleEditor, roleComposer} {
		if names := listPeopleWithRole(contributors, role); len(names) > 0 {
			return names
		}
	}
	personIndex := slices.IndexFunc(contributors, func(entry contributor) bool {
		return entry.isPerson && !slices.Equal(entry.roles, []string{roleTranslator})
	})
	if personIndex < 0 {
		return nil
	}
	return []string{contributors[personIndex].name}
}

func listPeopleWithRole(contributors []contributor, role string) []string {
	var names []string
	for _, entry := range contributors {
		if entry.isPerson && slices.Contains(entry.roles, role) {
			names = append(names, entry.name)
		}
	}
	return names
}
