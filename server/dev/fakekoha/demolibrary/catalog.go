package demolibrary

import (
	"cmp"
	"fmt"
	"io/fs"
	"strings"
	"sync"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/dev/fakekoha/coverart"
)

type catalogFile struct {
	Section          string       `yaml:"section"`
	Publisher        string       `yaml:"publisher"`
	PublicationPlace string       `yaml:"publicationPlace"`
	Titles           []titleEntry `yaml:"titles"`
}

type titleEntry struct {
	ID           fakekoha.ID `yaml:"id"`
	Format       string      `yaml:"format"`
	ItemType     string      `yaml:"itemType"`
	Title        string      `yaml:"title"`
	Subtitle     string      `yaml:"subtitle"`
	PartNumber   string      `yaml:"partNumber"`
	PartName     string      `yaml:"partName"`
	Author       string      `yaml:"author"`
	Narrator     string      `yaml:"narrator"`
	Year         int         `yaml:"year"`
	ISBN         string      `yaml:"isbn"`
	Extent       string      `yaml:"extent"`
	Series       string      `yaml:"series"`
	SeriesNumber string      `yaml:"seriesNumber"`
	Audience     string      `yaml:"audience"`
	Language     string      `yaml:"language"`
	Subjects     []string    `yaml:"subjects"`
	Summary      string      `yaml:"summary"`
	CoverMotif   string      `yaml:"coverMotif"`
	AddedDaysAgo int         `yaml:"addedDaysAgo"`
	QueueLength  int         `yaml:"queueLength"`
	Copies       []copyEntry `yaml:"copies"`
}

type copyEntry struct {
	Branch    string `yaml:"branch"`
	Issue     string `yaml:"issue"`
	Status    string `yaml:"status"`
	DueInDays int    `yaml:"dueInDays"`
}

func (l loader) loadCatalog(directory fs.FS) error {
	names, err := fs.Glob(directory, "catalog/*.yaml")
	if err != nil {
		return err
	}
	for _, name := range names {
		file, err := readFile[catalogFile](directory, name)
		if err != nil {
			return err
		}
		for _, entry := range file.Titles {
			if err := l.addTitle(file, entry); err != nil {
				return fmt.Errorf("%s: title %d: %w", name, entry.ID, err)
			}
		}
	}
	return nil
}

func (l loader) addTitle(file catalogFile, entry titleEntry) error {
	format, exists := formats[entry.Format]
	if !exists {
		return fmt.Errorf("unknown format %q", entry.Format)
	}
	title := fakekoha.Title{
		ID:         entry.ID,
		Title:      entry.Title,
		Subtitle:   entry.Subtitle,
		PartNumber: entry.PartNumber,
		PartName:   entry.PartName,
		Author:     entry.Author,
		Year:       entry.Year,
		ISBN:       entry.ISBN,
		ItemType:   cmp.Or(entry.ItemType, format.itemType),
		Leader:     format.getLeader(),
		Fields:     l.listFields(file, entry, format),
	}
	if entry.CoverMotif != "" {
		cover := newCover(file, entry, format)
		if err := cover.Validate(); err != nil {
			return err
		}
		title.Cover = sync.OnceValue(cover.EncodePNG)
	}
	l.koha.AddTitle(title)

	l.copyTemplates[entry.ID] = fakekoha.Copy{
		TitleID:         entry.ID,
		CallNumber:      cmp.Or(format.section, file.Section) + " " + strings.ToUpper(fmt.Sprintf("%.3s", cmp.Or(entry.Author, entry.Title))),
		AcquisitionDate: l.today.AddDays(-entry.AddedDaysAgo),
	}
	for _, item := range entry.Copies {
		if err := l.addCatalogCopy(entry.ID, item); err != nil {
			return err
		}
	}
	for range entry.QueueLength {
		l.koha.AddHold(fakekoha.Hold{MemberID: l.otherMemberID, TitleID: entry.ID})
	}
	return nil
}

func newCover(file catalogFile, entry titleEntry, format format) coverart.Cover {
	surname, firstName, _ := strings.Cut(entry.Author, ", ")
	return coverart.Cover{
		Title:    entry.Title,
		Subtitle: cmp.Or(entry.PartName, entry.Subtitle),
		Author:   strings.TrimSpace(firstName + " " + surname),
		Imprint:  cmp.Or(format.coverLabel, file.Publisher),
		Motif:    entry.CoverMotif,
		Seed:     int(entry.ID),
	}
}

// newCopy returns the next copy of a title. Its barcode is L, the title's id and a serial number.
func (l loader) newCopy(titleID fakekoha.ID, branch string) fakekoha.Copy {
	item := l.copyTemplates[titleID]
	item.HomeBranch = branch
	item.Barcode = fmt.Sprintf("L%04d%02d", titleID, len(l.koha.ListCopies(titleID))+1)
	return item
}

func (l loader) addCatalogCopy(titleID fakekoha.ID, entry copyEntry) error {
	item := l.newCopy(titleID, entry.Branch)
	item.Issue = entry.Issue
	switch entry.Status {
	case "", "on_loan", "reserved":
	case "in_transit":
		item.TransferTo = l.settings.Branches[0].ID
	case "not_lendable":
		item.NotForLoan = 1
	case "on_order":
		item.NotForLoan = -1
	case "lost":
		item.Lost = true
	case "hidden":
		item.Hidden = true
	default:
		return fmt.Errorf("unknown copy status %q", entry.Status)
	}
	item = l.koha.AddCopy(item)

	switch entry.Status {
	case "on_loan":
		l.koha.AddLoan(fakekoha.Loan{MemberID: l.otherMemberID, CopyID: item.ID, DueDate: l.today.AddDays(entry.DueInDays)})
	case "reserved":
		l.koha.AddHold(fakekoha.Hold{MemberID: l.otherMemberID, CopyID: item.ID, PickupBranch: entry.Branch, Status: fakekoha.HoldWaiting})
	}
	return nil
}
