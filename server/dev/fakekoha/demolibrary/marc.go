package demolibrary

import (
	"cmp"
	"fmt"
	"strconv"

	"leselicht/server/dev/fakekoha"
)

// format holds the MARC 21 and RDA codes of a media format.
type format struct {
	itemType    string
	recordType  string // leader/06-07
	physical    string // 007
	contentType string // 336 $b
	mediaType   string // 337 $b
	carrierType string // 338 $b
	creatorRole string // 100 $4
	section     string // overrides the section of the catalog file
	coverLabel  string
}

var formats = map[string]format{
	"book": {
		itemType: "BUCH", recordType: "am", physical: "tu",
		contentType: "txt", mediaType: "n", carrierType: "nc", creatorRole: "aut",
	},
	"ebook": {
		itemType: "EBOOK", recordType: "am", physical: "cr",
		contentType: "txt", mediaType: "c", carrierType: "cr", creatorRole: "aut",
	},
	"audiobook": {
		itemType: "HOERBUCH", recordType: "im", physical: "sd",
		contentType: "spw", mediaType: "s", carrierType: "sd", creatorRole: "aut", section: "Hörbuch", coverLabel: "Hörbuch",
	},
	"dvd": {
		itemType: "DVD", recordType: "gm", physical: "vd",
		contentType: "tdi", mediaType: "v", carrierType: "vd", creatorRole: "drt", coverLabel: "DVD",
	},
	"game": {
		itemType: "SPIEL", recordType: "rm", physical: "zu",
		contentType: "tdf", mediaType: "n", carrierType: "nr", creatorRole: "aut",
	},
	"magazine": {
		itemType: "ZS", recordType: "as", physical: "tu",
		contentType: "txt", mediaType: "n", carrierType: "nc",
	},
	"music_cd": {
		itemType: "CD", recordType: "jm", physical: "sd",
		contentType: "prm", mediaType: "s", carrierType: "sd", creatorRole: "prf",
	},
	"other": {
		itemType: "DING", recordType: "rm", physical: "zu",
		contentType: "tdf", mediaType: "n", carrierType: "nr",
	},
}

func (f format) getLeader() string {
	return "00000n" + f.recordType + " a2200000 c 4500"
}

func (l loader) listFields(file catalogFile, entry titleEntry, format format) []fakekoha.Field {
	fields := []fakekoha.Field{
		fakekoha.ControlField("007", format.physical),
		fakekoha.ControlField("008", fmt.Sprintf("240115s%d    gw %17s%s d", entry.Year, "", cmp.Or(entry.Language, "ger"))),
		fakekoha.DataField("264", " 1", "a", file.PublicationPlace, "b", file.Publisher, "c", strconv.Itoa(entry.Year)),
		fakekoha.DataField("300", "  ", "a", entry.Extent),
		fakekoha.DataField("336", "  ", "b", format.contentType, "2", "rdacontent"),
		fakekoha.DataField("337", "  ", "b", format.mediaType, "2", "rdamedia"),
		fakekoha.DataField("338", "  ", "b", format.carrierType, "2", "rdacarrier"),
		fakekoha.DataField("490", "0 ", "a", entry.Series, "v", entry.SeriesNumber),
		fakekoha.DataField("520", "  ", "a", entry.Summary),
		fakekoha.DataField("521", "  ", "a", entry.Audience),
	}
	if entry.Author != "" {
		fields = append(fields, fakekoha.DataField("100", "1 ", "a", entry.Author, "4", format.creatorRole))
	}
	if entry.Narrator != "" {
		fields = append(fields, fakekoha.DataField("700", "1 ", "a", entry.Narrator, "4", "nrt"))
	}
	for _, subject := range entry.Subjects {
		fields = append(fields, fakekoha.DataField("650", " 7", "a", subject))
	}
	if entry.Format == "ebook" {
		fields = append(fields, fakekoha.DataField("856", "40", "u", l.settings.PortalTitleURL+entry.ID.String(), "z", "Zum Download"))
	}
	return fields
}
