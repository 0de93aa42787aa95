package marc

import (
	"bufio"
	"bytes"
	"errors"
	"io"
)

// recordPadding is what editors and transfer tools put between and after records.
const recordPadding = " \t\r\n\x00\x1a"

var errMissingTerminator = errors.New("no record terminator (0x1D): the record is truncated or not MARC 21")

// iso2709Reader splits its input at record terminators. It does not skip by the leader's record
// length, so that a wrong length cannot affect the records that follow.
type iso2709Reader struct {
	input *bufio.Reader
	// unparsed is the rest of the bytes up to the next terminator; it starts at offset.
	unparsed []byte
	buffer   []byte
	offset   int64
	position Position
}

func (r *iso2709Reader) GetPosition() Position { return r.position }

func (r *iso2709Reader) ReadRecord() (Record, error) {
	data, err := r.readRecordBytes()
	if errors.Is(err, errRecordTooLarge) {
		return Record{}, &RecordError{Position: r.position, Cause: err}
	}
	if err != nil {
		return Record{}, err
	}
	record, err := parseISO2709(data)
	if err != nil {
		return Record{}, &RecordError{Position: r.position, Cause: err}
	}
	return record, nil
}

func (r *iso2709Reader) readRecordBytes() ([]byte, error) {
	if len(r.unparsed) == 0 {
		if err := r.skipPadding(); err != nil {
			return nil, err
		}
	}
	r.position = Position{RecordNumber: r.position.RecordNumber + 1, ByteOffset: r.offset}
	if len(r.unparsed) == 0 {
		if err := r.readToTerminator(); err != nil {
			return nil, err
		}
	}
	length := getFirstRecordLength(r.unparsed)
	data := r.unparsed[:length]
	r.unparsed = r.unparsed[length:]
	r.offset += int64(length)
	return data, nil
}

func (r *iso2709Reader) skipPadding() error {
	for {
		next, err := r.input.Peek(1)
		if err != nil {
			return err
		}
		if !bytes.ContainsAny(next, recordPadding) {
			return nil
		}
		skippedCount, _ := r.input.Discard(1) // The byte is buffered, so Discard cannot fail.
		r.offset += int64(skippedCount)
	}
}

// readToTerminator fills unparsed. It discards an oversized record without buffering it.
func (r *iso2709Reader) readToTerminator() error {
	r.buffer = r.buffer[:0]
	size := 0
	for {
		fragment, err := r.input.ReadSlice(recordTerminator)
		size += len(fragment)
		if size <= MaxRecordSize {
			r.buffer = append(r.buffer, fragment...)
		}
		switch {
		case errors.Is(err, bufio.ErrBufferFull):
			continue
		case err != nil && !errors.Is(err, io.EOF):
			return err
		case size > MaxRecordSize:
			r.offset += int64(size)
			return errRecordTooLarge
		default:
			r.unparsed = r.buffer
			return nil
		}
	}
}

// getFirstRecordLength returns len(data), unless an intact record follows a truncated one.
// The intact record is recognized by a leader whose record length reaches the end of data.
func getFirstRecordLength(data []byte) int {
	for start := range data {
		leader := data[start:min(start+leaderLength, len(data))]
		length, isNumber := parseDigits(leader[:min(5, len(leader))])
		if isNumber && length == len(data)-start && bytes.HasSuffix(leader, []byte(entryMap)) {
			if start == 0 {
				break
			}
			return start
		}
	}
	return len(data)
}
