package search

import (
	"fmt"

	"github.com/RoaringBitmap/roaring/v2"
	"github.com/blevesearch/bleve/v2/index/scorch"
	segmentapi "github.com/blevesearch/scorch_segment_api/v2"
)

// snapshot is an immutable view of the index. Documents are numbered across its segments.
type snapshot struct {
	// reader keeps the segment files mapped. It is reference-counted.
	reader        *scorch.IndexSnapshot
	segments      []segment
	documentCount int
}

type segment struct {
	id   uint64
	data segmentapi.Segment
	// deleted has the segment's own numbers of deleted and replaced documents. It can be nil.
	deleted *roaring.Bitmap
	// firstDocument is the snapshot's number of the segment's first document.
	firstDocument int
	documentValues
}

// documentValues are held in memory for each document of a segment, by its number there.
type documentValues struct {
	attributes []attributes
	keys       []titleKeys
}

// newSnapshot loads the documentValues of every segment of reader that previous, which can be nil, lacks.
func newSnapshot(reader *scorch.IndexSnapshot, previous *snapshot) (*snapshot, error) {
	loadedValues := map[uint64]documentValues{}
	if previous != nil {
		for _, previousSegment := range previous.segments {
			loadedValues[previousSegment.id] = previousSegment.documentValues
		}
	}
	result := &snapshot{reader: reader}
	for _, source := range reader.Segments() {
		values, isLoaded := loadedValues[source.Id()]
		if !isLoaded {
			var err error
			if values, err = loadDocumentValues(source.Segment()); err != nil {
				return nil, fmt.Errorf("load attributes of segment %d: %w", source.Id(), err)
			}
		}
		result.segments = append(result.segments, segment{
			id:             source.Id(),
			data:           source.Segment(),
			deleted:        source.Deleted(),
			firstDocument:  result.documentCount,
			documentValues: values,
		})
		result.documentCount += len(values.attributes)
	}
	return result, nil
}

func loadDocumentValues(data segmentapi.Segment) (documentValues, error) {
	result := documentValues{make([]attributes, data.Count()), make([]titleKeys, data.Count())}
	var titleID, encoded string
	readField := func(name string, _ byte, value []byte, _ []uint64) bool {
		if name == attributesField {
			encoded = string(value)
		} else {
			titleID = string(value)
		}
		return true
	}
	for number := range result.attributes {
		err := data.VisitStoredFields(uint64(number), readField)
		if err != nil {
			return documentValues{}, err
		}
		if result.attributes[number], result.keys[number], err = decodeAttributes(titleID, encoded); err != nil {
			return documentValues{}, err
		}
	}
	return result, nil
}

// release drops one reference. The last one unmaps the segments that the index no longer uses.
func (s *snapshot) release() {
	// An error here is a failed munmap, which affects no result.
	_ = s.reader.Close()
}
