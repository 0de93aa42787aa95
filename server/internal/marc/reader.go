package marc

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"fmt"
	"io"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// MaxRecordSize is the largest record that a Reader accepts, in bytes.
const MaxRecordSize = 4 << 20

const (
	bufferSize        = 64 << 10
	formatProbeLength = 1024
)

var errRecordTooLarge = fmt.Errorf("record exceeds the limit of %d bytes", MaxRecordSize)

// Reader streams the records of one file.
type Reader interface {
	// ReadRecord returns the next record, or io.EOF after the last one.
	// After a *RecordError reading can continue; any other error is final.
	ReadRecord() (Record, error)
	// GetPosition returns the position of the record that ReadRecord last returned or rejected.
	GetPosition() Position
}

// Position locates a record in its uncompressed file.
type Position struct {
	// RecordNumber starts at 1 and counts bad records too. It is 0 for a fault between records.
	RecordNumber int
	// Line is set for MARCXML, ByteOffset for ISO 2709.
	Line       int
	ByteOffset int64
}

func (p Position) String() string {
	switch {
	case p.RecordNumber == 0:
		return fmt.Sprintf("line %d", p.Line)
	case p.Line > 0:
		return fmt.Sprintf("record %d at line %d", p.RecordNumber, p.Line)
	default:
		return fmt.Sprintf("record %d at byte %d", p.RecordNumber, p.ByteOffset)
	}
}

// RecordError reports one record that cannot be used.
type RecordError struct {
	Position Position
	Cause    error
}

func (e *RecordError) Error() string { return fmt.Sprintf("%s: %v", e.Position, e.Cause) }

func (e *RecordError) Unwrap() error { return e.Cause }

// NewReader returns a Reader for ISO 2709 or MARCXML, either of which may be gzipped.
// The content decides the format.
func NewReader(source io.Reader) (Reader, error) {
	uncompressed, err := decompress(bufio.NewReaderSize(source, bufferSize))
	if err != nil {
		return nil, err
	}
	input := bufio.NewReaderSize(transform.NewReader(uncompressed, unicode.BOMOverride(transform.Nop)), bufferSize)
	if bytes.HasPrefix(bytes.TrimSpace(peekPrefix(input, formatProbeLength)), []byte("<")) {
		return newXMLReader(input), nil
	}
	return &iso2709Reader{input: input}, nil
}

func decompress(input *bufio.Reader) (io.Reader, error) {
	const gzipMagic = "\x1f\x8b"
	if string(peekPrefix(input, len(gzipMagic))) != gzipMagic {
		return input, nil
	}
	return gzip.NewReader(input)
}

// peekPrefix returns up to length bytes without consuming them.
func peekPrefix(input *bufio.Reader, length int) []byte {
	prefix, _ := input.Peek(length) // The error recurs when reading reaches it.
	return prefix
}
