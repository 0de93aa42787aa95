package marc

import (
	"bufio"
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
)

// ParseXMLRecord parses the first MARCXML record in a UTF-8 document or fragment.
func ParseXMLRecord(data []byte) (Record, error) {
	record, err := newXMLReader(bufio.NewReader(bytes.NewReader(data))).ReadRecord()
	if errors.Is(err, io.EOF) {
		return Record{}, errors.New("no MARCXML record found")
	}
	return record, err
}

// xmlReader finds records at any depth, by local name. OAI-PMH and SRU also name their wrapper
// element "record"; a MARC record is the one that directly holds a leader or fields.
type xmlReader struct {
	input   *xmlInput
	decoder *xml.Decoder
	// openRoot is the name of the root element until its end tag.
	openRoot string
	// builder is nil between records.
	builder     *xmlRecordBuilder
	recordCount int
	position    Position
}

func newXMLReader(source *bufio.Reader) *xmlReader {
	reader := &xmlReader{input: &xmlInput{source: source, line: 1}}
	reader.resetDecoder()
	return reader
}

func (r *xmlReader) resetDecoder() {
	r.input.size = 0
	r.decoder = xml.NewDecoder(r.input)
	r.decoder.CharsetReader = r.input.switchCharset
}

func (r *xmlReader) GetPosition() Position { return r.position }

func (r *xmlReader) ReadRecord() (Record, error) {
	for {
		// RawToken does not match end tags, which lets a new decoder start inside the document.
		token, err := r.decoder.RawToken()
		if err != nil {
			if err := r.handleDecoderError(err); err != nil {
				return Record{}, err
			}
			continue
		}
		if finished := r.handleToken(token); finished != nil && finished.isMARCRecord() {
			return r.finishRecord(finished)
		}
	}
}

// handleToken returns the builder of the record element that the token ends, if any.
func (r *xmlReader) handleToken(token xml.Token) *xmlRecordBuilder {
	switch element := token.(type) {
	case xml.StartElement:
		if r.openRoot == "" {
			r.openRoot = element.Name.Local
		}
		if element.Name.Local == "record" {
			return r.startRecord()
		}
	case xml.EndElement:
		if element.Name.Local == r.openRoot {
			r.openRoot = ""
		}
		if element.Name.Local == "record" {
			return r.replaceBuilder(nil)
		}
	}
	if r.builder != nil {
		r.builder.addToken(token)
	}
	return nil
}

func (r *xmlReader) startRecord() *xmlRecordBuilder {
	unclosed := r.replaceBuilder(&xmlRecordBuilder{line: r.input.line})
	if unclosed == nil || !unclosed.hasMARCElement {
		return nil
	}
	unclosed.fail(errors.New("the next record starts before </record>"))
	return unclosed
}

func (r *xmlReader) replaceBuilder(next *xmlRecordBuilder) (previous *xmlRecordBuilder) {
	previous, r.builder = r.builder, next
	r.input.size = 0
	return previous
}

func (r *xmlReader) finishRecord(builder *xmlRecordBuilder) (Record, error) {
	r.recordCount++
	r.position = Position{RecordNumber: r.recordCount, Line: builder.line}
	record, err := builder.build()
	if err != nil {
		return Record{}, &RecordError{Position: r.position, Cause: err}
	}
	return record, nil
}

// handleDecoderError returns nil if the error belongs to the current record, which reports it at its end.
func (r *xmlReader) handleDecoderError(err error) error {
	if errors.Is(r.input.err, io.EOF) {
		return r.handleEndOfFile()
	}
	if r.input.err != nil {
		return r.input.err
	}
	if syntaxError, isSyntaxError := errors.AsType[*xml.SyntaxError](err); isSyntaxError {
		err = fmt.Errorf("XML syntax error in line %d: %s", r.input.line, syntaxError.Msg)
	}
	if restoreErr := r.input.restoreTagStart(); restoreErr != nil {
		return restoreErr
	}
	r.resetDecoder()
	if r.builder == nil {
		return &RecordError{Position: Position{Line: r.input.line}, Cause: err}
	}
	r.builder.fail(err)
	return nil
}

func (r *xmlReader) handleEndOfFile() error {
	openRoot, unclosed := r.openRoot, r.replaceBuilder(nil)
	r.openRoot = ""
	if unclosed != nil {
		unclosed.fail(errors.New("the file ends before </record>: it is truncated"))
		_, err := r.finishRecord(unclosed)
		return err
	}
	if openRoot != "" {
		cause := fmt.Errorf("the file ends before </%s>: it is truncated", openRoot)
		return &RecordError{Position: Position{Line: r.input.line}, Cause: cause}
	}
	return io.EOF
}
