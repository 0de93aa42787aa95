package fakekoha

import (
	"encoding/xml"
	"errors"
	"fmt"
	"io"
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

// importCardNumber belongs to the patron who has the imported loans.
const importCardNumber = "IMPORT"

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
			k.importRecord(record, borrower.ID)
		}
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

func (k *Koha) importRecord(record recordXML, borrowerID ID) {
	title := Title{Leader: record.Leader}
	var itemFields []Field
	for _, field := range record.listFields() {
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
