package fakekoha

import (
	"bufio"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"
)

type recordXML struct {
	Leader        string `xml:"leader"`
	ControlFields []struct {
		Tag   string `xml:"tag,attr"`
		Value string `xml:",chardata"`
	} `xml:"controlfield"`
	DataFields []struct {
		Tag             string `xml:"tag,attr"`
		FirstIndicator  string `xml:"ind1,attr"`
		SecondIndicator string `xml:"ind2,attr"`
		Subfields       []struct {
			Code  string `xml:"code,attr"`
			Value string `xml:",chardata"`
		} `xml:"subfield"`
	} `xml:"datafield"`
}

const (
	// importCardNumber belongs to the patron who has the imported loans.
	importCardNumber = "IMPORT"

	recordTerminator     = '\x1d'
	fieldTerminator      = "\x1e"
	leaderLength         = 24
	directoryEntryLength = 12
)

// ImportMARCXML adds the records of a MARCXML collection. 999 $c becomes the
// title's id, each 952 a copy, and 952 $q a loan with that due date.
func (k *Koha) ImportMARCXML(source io.Reader) error {
	borrower := k.AddMember(Member{CardNumber: importCardNumber})
	decoder := xml.NewDecoder(source)
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("read MARCXML at byte %d: %w", decoder.InputOffset(), err)
		}
		if start, isStart := token.(xml.StartElement); isStart && start.Name.Local == "record" {
			var record recordXML
			if err := decoder.DecodeElement(&record, &start); err != nil {
				return fmt.Errorf("read MARCXML record at byte %d: %w", decoder.InputOffset(), err)
			}
			k.importRecord(record.Leader, record.listFields(), borrower.ID)
		}
	}
}

// ImportISO2709 is ImportMARCXML for well-formed UTF-8 records in ISO 2709.
func (k *Koha) ImportISO2709(source io.Reader) error {
	borrower := k.AddMember(Member{CardNumber: importCardNumber})
	reader := bufio.NewReader(source)
	for recordNumber := 1; ; recordNumber++ {
		record, err := reader.ReadString(recordTerminator)
		if errors.Is(err, io.EOF) && strings.TrimSpace(record) == "" {
			return nil
		}
		if err != nil {
			return fmt.Errorf("read ISO 2709 record %d: %w", recordNumber, err)
		}
		// The leader and the directory precede the first terminator. Fields are stored in directory order.
		parts := strings.Split(record, fieldTerminator)
		header, values := parts[0], parts[1:max(len(parts)-1, 1)]
		if len(header) != leaderLength+directoryEntryLength*len(values) {
			return fmt.Errorf("ISO 2709 record %d: the directory does not describe its %d fields", recordNumber, len(values))
		}
		fields := make([]Field, len(values))
		for index, value := range values {
			tagOffset := leaderLength + directoryEntryLength*index
			fields[index] = Field(header[tagOffset:tagOffset+3] + value)
		}
		k.importRecord(strings.Clone(header[:leaderLength]), fields, borrower.ID)
	}
}

func (record recordXML) listFields() []Field {
	var fields []Field
	for _, field := range record.ControlFields {
		fields = append(fields, ControlField(fmt.Sprintf("%3.3s", field.Tag), field.Value))
	}
	for _, field := range record.DataFields {
		var codesAndValues []string
		for _, subfield := range field.Subfields {
			codesAndValues = append(codesAndValues, subfield.Code, subfield.Value)
		}
		indicators := fmt.Sprintf("%1.1s%1.1s", field.FirstIndicator, field.SecondIndicator)
		fields = append(fields, DataField(fmt.Sprintf("%3.3s", field.Tag), indicators, codesAndValues...))
	}
	return fields
}

func (k *Koha) importRecord(leader string, fields []Field, borrowerID ID) {
	title := Title{Leader: leader}
	var itemFields []Field
	for _, field := range fields {
		switch field.getTag() {
		case "942":
			title.ItemType, title.Suppressed = field.getSubfield("c"), field.getSubfield("n") == "1"
		case "952":
			itemFields = append(itemFields, field)
		case "999":
			title.ID = parseID(field.getSubfield("c"))
		case "245":
			title.Title, title.Subtitle = field.getSubfield("a"), field.getSubfield("b")
			title.Fields = append(title.Fields, field)
		default:
			title.Fields = append(title.Fields, field)
		}
	}

	defer k.lock()()
	titleID := k.addTitle(title).ID
	for _, field := range itemFields {
		item := k.addCopy(parseItemField(field, titleID))
		if _, err := time.Parse(time.DateOnly, field.getSubfield("q")); err == nil {
			k.addLoan(Loan{MemberID: borrowerID, CopyID: item.ID, DueDate: Date(field.getSubfield("q"))})
		}
	}
}

func parseItemField(field Field, titleID ID) Copy {
	return Copy{
		TitleID:         titleID,
		Withdrawn:       parseID(field.getSubfield("0")) != 0,
		Lost:            parseID(field.getSubfield("1")) != 0,
		Damaged:         parseID(field.getSubfield("4")) != 0,
		NotForLoan:      int(parseID(field.getSubfield("7"))),
		HomeBranch:      field.getSubfield("a"),
		HoldingBranch:   field.getSubfield("b"),
		Location:        field.getSubfield("c"),
		AcquisitionDate: Date(field.getSubfield("d")),
		Issue:           field.getSubfield("h"),
		CallNumber:      field.getSubfield("o"),
		Barcode:         field.getSubfield("p"),
		ItemType:        field.getSubfield("y"),
	}
}
