package domain

import "time"

// Format is a title's media format.
type Format string

// The media formats.
const (
	FormatBook      Format = "book"
	FormatEbook     Format = "ebook"
	FormatAudiobook Format = "audiobook"
	FormatDVD       Format = "dvd"
	FormatGame      Format = "game"
	FormatMagazine  Format = "magazine"
	FormatMusicCD   Format = "music_cd"
	FormatOther     Format = "other"
)

// Formats lists every Format in display order.
var Formats = []Format{
	FormatBook, FormatEbook, FormatAudiobook, FormatDVD, FormatGame, FormatMagazine, FormatMusicCD, FormatOther,
}

// Title is one catalog record. All text is NFC and ready for display. The JSON form is stored in MySQL.
type Title struct {
	ID string `json:"id"`
	// LinkedToILS is true if ID is the ILS's own id. Only such a title can be reserved or describe a loan.
	LinkedToILS bool `json:"linkedToIls,omitempty"`
	// Title includes the number and name of a volume.
	Title string `json:"title"`
	// SortTitle is Title without a leading article; empty if it equals Title.
	SortTitle   string   `json:"sortTitle,omitempty"`
	Subtitle    string   `json:"subtitle,omitempty"`
	OtherTitles []string `json:"otherTitles,omitempty"`
	// Authors are the names that a result row shows; People has everyone.
	Authors []string `json:"authors,omitempty"`
	People  []Person `json:"people,omitempty"`
	Format  Format   `json:"format"`
	Year    int      `json:"year,omitempty"`
	// ISBNs are ISBN-13 without hyphens.
	ISBNs     []string `json:"isbns,omitempty"`
	Publisher string   `json:"publisher,omitempty"`
	Edition   string   `json:"edition,omitempty"`
	Extent    string   `json:"extent,omitempty"`
	Language  string   `json:"language,omitempty"`
	Series    []Series `json:"series,omitempty"`
	Subjects  []string `json:"subjects,omitempty"`
	// Keywords are searchable but not shown.
	Keywords  []string `json:"keywords,omitempty"`
	Summary   string   `json:"summary,omitempty"`
	Audience  string   `json:"audience,omitempty"`
	IsDigital bool     `json:"isDigital,omitempty"`
	PortalURL string   `json:"portalUrl,omitempty"`
	// CoverLink is the record's own link to a cover image. It never reaches the app.
	CoverLink string `json:"coverLink,omitempty"`
	// AddedDate is when the library acquired the title.
	AddedDate Date `json:"addedDate,omitempty"`
}

// Person is a contributor. Role is a German label, or empty.
type Person struct {
	Name string `json:"name"`
	Role string `json:"role,omitempty"`
}

// Series is a series and the title's number in it.
type Series struct {
	Name   string `json:"name"`
	Volume string `json:"volume,omitempty"`
}

// CatalogRecord is a title with its copies, as the mirror holds it.
type CatalogRecord struct {
	Title  Title
	Copies []Copy
	// UpdatedAt is when the mirror last wrote the record.
	UpdatedAt time.Time
}
