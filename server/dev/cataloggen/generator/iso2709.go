package generator

import (
	"bytes"
	"fmt"

	"leselicht/server/internal/marc"
)

const (
	leaderLength      = 24
	subfieldDelimiter = 0x1f
	fieldTerminator   = 0x1e
	recordTerminator  = 0x1d
)

// encodeISO2709 fills in the leader's record length and base address.
func encodeISO2709(record marc.Record) []byte {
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
	baseAddress := leaderLength + directory.Len()
	return fmt.Appendf(nil, "%05d%s%05d%s%s%s",
		baseAddress+data.Len(), record.Leader[5:12], baseAddress, record.Leader[17:], &directory, &data)
}
