package fakekoha

import (
	"bytes"
	"cmp"
	"encoding/xml"
	"fmt"
	"slices"
	"strconv"
	"strings"
)

const (
	subfieldDelimiter = "\x1f"
	bookLeader        = "00000nam a2200000 c 4500"
)

// Field is a MARC field: its tag, then its data as in ISO 2709. One string for
// each field keeps a catalog of 300,000 titles small.
type Field string

// ControlField returns a field with a tag below 010.
func ControlField(tag, value string) Field {
	return Field(tag + value)
}

// DataField returns a field with two indicators and the given pairs of subfield
// code and value. It omits a subfield whose value is empty.
func DataField(tag, indicators string, codesAndValues ...string) Field {
	parts := []string{tag + indicators}
	for pair := range slices.Chunk(codesAndValues, 2) {
		if pair[1] != "" {
			parts = append(parts, pair[0]+pair[1])
		}
	}
	return Field(strings.Join(parts, subfieldDelimiter))
}

func (field Field) getTag() string {
	return string(field[:3])
}

func (field Field) listSubfields() []string {
	return strings.Split(string(field), subfieldDelimiter)[1:]
}

// getSubfield returns the first value of a subfield, or "".
func (field Field) getSubfield(code string) string {
	for _, subfield := range field.listSubfields() {
		if value, hasCode := strings.CutPrefix(subfield, code); hasCode {
			return value
		}
	}
	return ""
}

func (field Field) writeXML(output *bytes.Buffer) {
	if field.getTag() < "010" {
		fmt.Fprintf(output, "  <controlfield tag='%s'>%s</controlfield>\n", field.getTag(), escapeXML(string(field[3:])))
		return
	}
	subfields := field.listSubfields()
	if len(subfields) == 0 {
		return
	}
	fmt.Fprintf(output, "  <datafield tag='%s' ind1='%c' ind2='%c'>\n", field.getTag(), field[3], field[4])
	for _, subfield := range subfields {
		fmt.Fprintf(output, "    <subfield code='%c'>%s</subfield>\n", subfield[0], escapeXML(subfield[1:]))
	}
	output.WriteString("  </datafield>\n")
}

func escapeXML(text string) string {
	var escaped strings.Builder
	_ = xml.EscapeText(&escaped, []byte(text)) // A strings.Builder never fails.
	return escaped.String()
}

// writeMARCXML writes the record of a title with one 952 for each of items.
func writeMARCXML(output *bytes.Buffer, title *Title, items []*Copy) {
	output.WriteString("<record xmlns='http://www.loc.gov/MARC21/slim'>\n")
	fmt.Fprintf(output, "  <leader>%s</leader>\n", escapeXML(cmp.Or(title.Leader, bookLeader)))
	for _, field := range slices.Concat(listTitleFields(title), mapRows(items, newItemField)) {
		field.writeXML(output)
	}
	output.WriteString("</record>")
}

func listTitleFields(title *Title) []Field {
	year, suppression := "", ""
	if title.Year != 0 {
		year = strconv.Itoa(title.Year)
	}
	if title.Suppressed {
		suppression = "1"
	}
	derived := []Field{
		DataField("020", "  ", "a", title.ISBN),
		DataField("245", "10", "a", title.Title, "b", title.Subtitle, "n", title.PartNumber, "p", title.PartName),
		DataField("264", " 1", "c", year),
		DataField("942", "  ", "c", title.ItemType, "n", suppression),
		DataField("999", "  ", "c", title.ID.String(), "d", title.ID.String()),
	}
	if title.Author != "" {
		derived = append(derived, DataField("100", "1 ", "a", title.Author, "4", "aut"))
	}
	fields := slices.Clone(title.Fields)
	for _, field := range derived {
		if !slices.ContainsFunc(title.Fields, func(given Field) bool { return given.getTag() == field.getTag() }) {
			fields = append(fields, field)
		}
	}
	slices.SortStableFunc(fields, func(a, b Field) int { return cmp.Compare(a.getTag(), b.getTag()) })
	return fields
}

// newItemField has no item id ($9), no transfer or hold, and not the item
// type's not-for-loan flag, like Koha's default framework.
func newItemField(item *Copy) Field {
	return DataField("952", "  ",
		"0", strconv.Itoa(toFlag(item.Withdrawn)),
		"1", strconv.Itoa(toFlag(item.Lost)),
		"4", strconv.Itoa(toFlag(item.Damaged)),
		"7", strconv.Itoa(item.NotForLoan),
		"a", item.HomeBranch,
		"b", item.HoldingBranch,
		"c", item.Location,
		"d", string(item.AcquisitionDate),
		"h", item.Issue,
		"o", item.CallNumber,
		"p", item.Barcode,
		"q", string(item.getDueDate()),
		"y", item.ItemType,
	)
}
