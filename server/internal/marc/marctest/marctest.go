// Package marctest builds and serializes MARC 21 records for tests and development tools.
package marctest

import (
	"bytes"
	"encoding/xml"
	"fmt"
	"strings"

	"leselicht/server/internal/marc"
)

// BookLeader is the leader of a printed monograph in UTF-8.
const BookLeader = "00000nam a2200000 c 4500"

const (
	subfieldDelimiter = 0x1f
	fieldTerminator   = 0x1e
	recordTerminator  = 0x1d
)

// NewRecord builds a record from lines such as "LDR 00000nim…", "001 42" and "245 10$aTitle$bSubtitle".
func NewRecord(lines ...string) marc.Record {
	record := marc.Record{Leader: BookLeader}
	for _, line := range lines {
		tag, content := line[:3], line[4:]
		switch {
		case tag == "LDR":
			record.Leader = content
		case strings.HasPrefix(tag, "00"):
			record.Fields = append(record.Fields, marc.Field{Tag: tag, Value: content})
		default:
			record.Fields = append(record.Fields, newDataField(tag, content))
		}
	}
	return record
}

func newDataField(tag, content string) marc.Field {
	indicators, subfields, _ := strings.Cut(content, "$")
	indicators += "  "
	field := marc.Field{Tag: tag, Indicator1: indicators[0], Indicator2: indicators[1]}
	for subfield := range strings.SplitSeq(subfields, "$") {
		field.Subfields = append(field.Subfields, marc.Subfield{Code: subfield[0], Value: subfield[1:]})
	}
	return field
}

// EncodeISO2709 serializes a record and fills in the leader's record length and base address.
func EncodeISO2709(record marc.Record) []byte {
	var directory, data bytes.Buffer
	for _, field := range record.Fields {
		start := data.Len()
		if field.Subfields == nil {
			data.WriteString(field.Value)
		} else {
			data.Write([]byte{field.Indicator1, field.Indicator2})
		}
		for _, subfield := range field.Subfields {
			data.Write([]byte{subfieldDelimiter, subfield.Code})
			data.WriteString(subfield.Value)
		}
		data.WriteByte(fieldTerminator)
		fmt.Fprintf(&directory, "%s%04d%05d", field.Tag, data.Len()-start, start)
	}
	directory.WriteByte(fieldTerminator)
	data.WriteByte(recordTerminator)
	baseAddress := len(record.Leader) + directory.Len()
	return fmt.Appendf(nil, "%05d%s%05d%s%s%s",
		baseAddress+data.Len(), record.Leader[5:12], baseAddress, record.Leader[17:], &directory, &data)
}

// EncodeFile serializes records as one ISO 2709 file.
func EncodeFile(records ...marc.Record) []byte {
	var file []byte
	for _, record := range records {
		file = append(file, EncodeISO2709(record)...)
	}
	return file
}

// EncodeXML serializes a record as one line of MARCXML without a namespace.
func EncodeXML(record marc.Record) string {
	var output strings.Builder
	fmt.Fprintf(&output, "<record><leader>%s</leader>", record.Leader)
	for _, field := range record.Fields {
		if field.Subfields == nil {
			fmt.Fprintf(&output, `<controlfield tag="%s">%s</controlfield>`, field.Tag, escapeXML(field.Value))
			continue
		}
		fmt.Fprintf(&output, `<datafield tag="%s" ind1="%c" ind2="%c">`, field.Tag, field.Indicator1, field.Indicator2)
		for _, subfield := range field.Subfields {
			fmt.Fprintf(&output, `<subfield code="%c">%s</subfield>`, subfield.Code, escapeXML(subfield.Value))
		}
		output.WriteString("</datafield>")
	}
	return output.String() + "</record>"
}

func escapeXML(text string) string {
	var escaped strings.Builder
	_ = xml.EscapeText(&escaped, []byte(text)) // A strings.Builder never fails.
	return escaped.String()
}
