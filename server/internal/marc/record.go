// Package marc reads MARC 21 bibliographic records and maps them to catalog records.
package marc

import (
	"iter"
	"strings"
)

// Record is one MARC 21 record. Its text is UTF-8, in the source's normalization form.
type Record struct {
	Leader string
	Fields []Field
}

// Field is a control field, which has a Value, or a data field, which has Subfields.
type Field struct {
	Tag        string
	Value      string
	Indicator1 byte
	Indicator2 byte
	Subfields  []Subfield
}

// Subfield is one coded value of a data field.
type Subfield struct {
	Code  byte
	Value string
}

// getFields yields the fields that have one of the tags, in record order.
func (r Record) getFields(tags ...string) iter.Seq[Field] {
	return func(yield func(Field) bool) {
		for index := range r.Fields {
			if hasTag(tags, r.Fields[index].Tag) && !yield(r.Fields[index]) {
				return
			}
		}
	}
}

// hasTag is slices.Contains for tags. The mapper scans a record some fifty times, and comparing
// the last byte first spares most calls to the runtime's string comparison.
func hasTag(tags []string, tag string) bool {
	for _, candidate := range tags {
		if len(tag) == 3 && candidate[2] == tag[2] && candidate == tag {
			return true
		}
	}
	return false
}

// getField returns the first field with the tag, or the zero Field.
func (r Record) getField(tag string) Field {
	for field := range r.getFields(tag) {
		return field
	}
	return Field{}
}

// getValues returns the values of a subfield in all fields with the tag.
func (r Record) getValues(tag string, code byte) []string {
	var values []string
	for field := range r.getFields(tag) {
		values = append(values, field.getValues(code)...)
	}
	return values
}

// getValue returns the first value that getValues would return, or "".
func (r Record) getValue(tag string, code byte) string {
	for field := range r.getFields(tag) {
		if value := field.getValue(code); value != "" {
			return value
		}
	}
	return ""
}

// getValues returns the trimmed, non-empty values of a subfield.
func (f Field) getValues(code byte) []string {
	var values []string
	for _, subfield := range f.Subfields {
		if subfield.Code != code {
			continue
		}
		if value := strings.TrimSpace(subfield.Value); value != "" {
			values = append(values, value)
		}
	}
	return values
}

// getValue returns the first value that getValues would return, or "".
func (f Field) getValue(code byte) string {
	for _, subfield := range f.Subfields {
		if subfield.Code != code {
			continue
		}
		if value := strings.TrimSpace(subfield.Value); value != "" {
			return value
		}
	}
	return ""
}

// getPositions returns text[start:end] of a fixed-length field, or "" if text is shorter.
func getPositions(text string, start, end int) string {
	if len(text) < end {
		return ""
	}
	return text[start:end]
}

// getPosition returns the code at an index of a fixed-length field, or a space if text is shorter.
func getPosition(text string, index int) byte {
	if len(text) <= index {
		return ' '
	}
	return text[index]
}
