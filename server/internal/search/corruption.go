package search

import (
	"encoding/binary"
	"errors"
	"fmt"
	"hash/crc32"
	"io"
	"os"
	"runtime/debug"

	segmentapi "github.com/blevesearch/scorch_segment_api/v2"
)

// catchPanic returns an error if read panics or touches a truncated mapped file, as Bleve and bbolt
// do on corrupt files.
func catchPanic(read func() error) (err error) {
	defer debug.SetPanicOnFault(debug.SetPanicOnFault(true))
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("panic while reading the search index: %v", cause)
		}
	}()
	return read()
}

// verifySegments checks every segment file in use, which Bleve does not do when it opens them.
func (s *store) verifySegments() (err error) {
	reader, err := s.openReader()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, reader.Close()) }()
	for _, source := range reader.Segments() {
		if persisted, isPersisted := source.Segment().(segmentapi.PersistedSegment); isPersisted {
			if err := verifyChecksum(persisted.Path()); err != nil {
				return fmt.Errorf("verify segment %s: %w", persisted.Path(), err)
			}
		}
	}
	return nil
}

// verifyChecksum checks a file in the zap format, which ends with the CRC-32 of all preceding bytes.
func verifyChecksum(path string) (err error) {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	info, err := file.Stat()
	if err != nil {
		return err
	}
	actual := crc32.NewIEEE()
	if _, err := io.CopyN(actual, file, info.Size()-crc32.Size); err != nil {
		return err
	}
	var expected uint32
	if err := binary.Read(file, binary.BigEndian, &expected); err != nil {
		return err
	}
	if actual.Sum32() != expected {
		return fmt.Errorf("checksum is %08x, expected %08x", actual.Sum32(), expected)
	}
	return nil
}
