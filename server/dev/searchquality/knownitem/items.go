package knownitem

import (
	"errors"
	"fmt"
	"io"
	"os"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/marc"
)

// Item is what a member may know of a title. The words come from the MARC fields, not from the
// mapped record, so that a fault in the mapping shows as a miss.
type Item struct {
	ID string
	// Title is 245 $a in lower case, without punctuation.
	Title   string
	Surname string
	ISBN    string
}

// ReadFile calls visit with each record of a MARC file, mapped and as an Item.
func ReadFile(path string, visit func(domain.CatalogRecord, Item)) (err error) {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	reader, err := marc.NewReader(file)
	if err != nil {
		return fmt.Errorf("read %s: %w", path, err)
	}
	for {
		source, err := reader.ReadRecord()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("read %s: %w", path, err)
		}
		record, err := marc.Mapper{}.MapRecord(source)
		if err != nil {
			return fmt.Errorf("map %s, %s: %w", path, reader.GetPosition(), err)
		}
		visit(record, newItem(source, record.Title))
	}
}

func newItem(source marc.Record, title domain.Title) Item {
	surname, _, _ := strings.Cut(getSubfieldA(source, "100"), ",")
	item := Item{ID: title.ID, Title: simplifyText(getSubfieldA(source, "245")), Surname: simplifyText(surname)}
	if len(title.ISBNs) > 0 {
		item.ISBN = title.ISBNs[0]
	}
	return item
}

func getSubfieldA(source marc.Record, tag string) string {
	for _, field := range source.Fields {
		for _, subfield := range field.Subfields {
			if field.Tag == tag && subfield.Code == 'a' {
				return subfield.Value
			}
		}
	}
	return ""
}

func simplifyText(text string) string {
	isSeparator := func(character rune) bool { return !unicode.IsLetter(character) && !unicode.IsDigit(character) }
	return strings.Join(strings.FieldsFunc(strings.ToLower(norm.NFC.String(text)), isSeparator), " ")
}
