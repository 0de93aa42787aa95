package marc

import (
	"bufio"
	"io"
	"strings"

	"golang.org/x/net/html/charset"
)

// xmlInput feeds an xml.Decoder byte by byte. The decoder then buffers nothing itself,
// so a new decoder can resume where one has failed.
type xmlInput struct {
	source *bufio.Reader
	line   int
	// size counts the bytes since the reader last reset it.
	size     int
	lastByte byte
	// err is the error that ended source.
	err error
}

func (i *xmlInput) ReadByte() (byte, error) {
	if i.size++; i.size > MaxRecordSize {
		return 0, errRecordTooLarge
	}
	next, err := i.source.ReadByte()
	if err != nil {
		i.err = err
	}
	if next == '\n' {
		i.line++
	}
	i.lastByte = next
	return next, err
}

// Read exists because xml.NewDecoder takes an io.Reader; the decoder calls only ReadByte.
func (i *xmlInput) Read(buffer []byte) (int, error) { return i.source.Read(buffer) }

// restoreTagStart puts back a "<" that a failed decoder has consumed.
func (i *xmlInput) restoreTagStart() error {
	if i.lastByte != '<' {
		return nil
	}
	i.lastByte = 0
	return i.source.UnreadByte()
}

// switchCharset is the decoder's CharsetReader. NewReader has already converted UTF-16 by its byte order mark.
func (i *xmlInput) switchCharset(label string, _ io.Reader) (io.Reader, error) {
	if strings.HasPrefix(strings.ToLower(label), "utf-16") {
		return i, nil
	}
	converted, err := charset.NewReaderLabel(label, i.source)
	if err != nil {
		i.err = err
		return nil, err
	}
	i.source = bufio.NewReaderSize(converted, bufferSize)
	return i, nil
}
