package marc

import (
	"encoding/xml"
	"fmt"
	"slices"
)

// xmlRecordBuilder collects the tokens inside one element named "record".
type xmlRecordBuilder struct {
	line           int
	record         Record
	openElements   []string
	text           []byte
	hasMARCElement bool
	hasElement     bool
	// err is the first fault. Later tokens are ignored.
	err error
}

// isMARCRecord is false for the wrapper of an envelope, such as a deleted OAI-PMH record.
func (b *xmlRecordBuilder) isMARCRecord() bool {
	return b.hasMARCElement || !b.hasElement || b.err != nil
}

func (b *xmlRecordBuilder) fail(err error) {
	if b.err == nil {
		b.err = err
	}
}

func (b *xmlRecordBuilder) build() (Record, error) {
	if len(b.openElements) > 0 {
		b.fail(fmt.Errorf("element <%s> is not closed", b.openElements[0]))
	}
	return b.record, b.err
}

func (b *xmlRecordBuilder) addToken(token xml.Token) {
	if b.err != nil {
		return
	}
	switch typed := token.(type) {
	case xml.StartElement:
		b.openElement(typed)
	case xml.EndElement:
		b.closeElement(typed.Name.Local)
	case xml.CharData:
		b.text = append(b.text, typed...)
	}
}

func (b *xmlRecordBuilder) openElement(element xml.StartElement) {
	b.hasElement = true
	name := element.Name.Local
	var expectedParents []string
	switch name {
	case "leader":
	case "controlfield":
		b.record.Fields = append(b.record.Fields, Field{Tag: getAttribute(element, "tag")})
	case "datafield":
		b.record.Fields = append(b.record.Fields, Field{
			Tag:        getAttribute(element, "tag"),
			Indicator1: getPosition(getAttribute(element, "ind1"), 0),
			Indicator2: getPosition(getAttribute(element, "ind2"), 0),
		})
	case "subfield":
		expectedParents = []string{"datafield"}
	default:
		return
	}
	b.hasMARCElement = true
	if !slices.Equal(b.openElements, expectedParents) {
		b.fail(fmt.Errorf("element <%s> is not allowed inside %q", name, append([]string{"record"}, b.openElements...)))
		return
	}
	if name == "subfield" {
		field := b.getLastField()
		field.Subfields = append(field.Subfields, Subfield{Code: getPosition(getAttribute(element, "code"), 0)})
	}
	b.openElements = append(b.openElements, name)
	b.text = b.text[:0]
}

// closeElement ignores an end tag that does not match; build then reports the unclosed element.
func (b *xmlRecordBuilder) closeElement(name string) {
	lastIndex := len(b.openElements) - 1
	if lastIndex < 0 || b.openElements[lastIndex] != name {
		return
	}
	b.openElements = b.openElements[:lastIndex]
	switch name {
	case "leader":
		b.record.Leader = string(b.text)
	case "controlfield":
		b.getLastField().Value = string(b.text)
	case "subfield":
		subfields := b.getLastField().Subfields
		subfields[len(subfields)-1].Value = string(b.text)
	}
}

func (b *xmlRecordBuilder) getLastField() *Field {
	return &b.record.Fields[len(b.record.Fields)-1]
}

func getAttribute(element xml.StartElement, name string) string {
	for _, attribute := range element.Attr {
		if attribute.Name.Local == name {
			return attribute.Value
		}
	}
	return ""
}
