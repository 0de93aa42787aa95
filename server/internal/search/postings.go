package search

import (
	"fmt"

	"github.com/RoaringBitmap/roaring/v2"
	segmentapi "github.com/blevesearch/scorch_segment_api/v2"
)

const documentBufferSize = 256

// postingsReader reads terms and their documents from one segment, reusing its buffers.
// It reports deleted documents too.
type postingsReader struct {
	data         segmentapi.Segment
	dictionaries map[string]segmentapi.TermDictionary
	list         segmentapi.PostingsList
	iterator     segmentapi.PostingsIterator
	bitmapCursor roaring.ManyIntIterator
	buffer       [documentBufferSize]uint32
}

func newPostingsReader(data segmentapi.Segment) *postingsReader {
	return &postingsReader{data: data, dictionaries: map[string]segmentapi.TermDictionary{}}
}

func (r *postingsReader) getDictionary(indexField string) (segmentapi.TermDictionary, error) {
	if dictionary, found := r.dictionaries[indexField]; found {
		return dictionary, nil
	}
	dictionary, err := r.data.Dictionary(indexField)
	if err != nil {
		return nil, fmt.Errorf("open dictionary of field %s: %w", indexField, err)
	}
	r.dictionaries[indexField] = dictionary
	return dictionary, nil
}

// visitLookup passes the documents that selection selects to visit. A document can occur repeatedly.
func (r *postingsReader) visitLookup(selection lookup, visit func(documents []uint32)) error {
	dictionary, err := r.getDictionary(selection.indexField)
	if err != nil {
		return err
	}
	if !selection.isPrefix {
		return r.visitPostings(dictionary, selection.term, visit)
	}
	// No UTF-8 text contains the byte 0xff, so it bounds the terms with this prefix.
	terms := dictionary.AutomatonIterator(nil, []byte(selection.term), []byte(selection.term+"\xff"))
	return visitTerms(terms, func(term string) error {
		return r.visitPostings(dictionary, term, visit)
	})
}

func (r *postingsReader) visitPostings(
	dictionary segmentapi.TermDictionary, term string, visit func(documents []uint32),
) error {
	var err error
	if r.list, err = dictionary.PostingsList([]byte(term), nil, r.list); err != nil {
		return fmt.Errorf("read postings: %w", err)
	}
	r.iterator = r.list.Iterator(false, false, false, r.iterator)
	postings := r.iterator.(segmentapi.OptimizablePostingsIterator)
	if document, isSingle := postings.DocNum1Hit(); isSingle {
		visit(append(r.buffer[:0], uint32(document)))
	} else if bitmap := postings.ActualBitmap(); bitmap != nil {
		r.bitmapCursor.Initialize(bitmap)
		for count := r.bitmapCursor.NextMany(r.buffer[:]); count > 0; count = r.bitmapCursor.NextMany(r.buffer[:]) {
			visit(r.buffer[:count])
		}
	}
	return nil
}

func visitTerms(terms segmentapi.DictionaryIterator, visit func(term string) error) error {
	for {
		entry, err := terms.Next()
		if err != nil {
			return fmt.Errorf("read term dictionary: %w", err)
		}
		if entry == nil {
			return nil
		}
		if err := visit(entry.Term); err != nil {
			return err
		}
	}
}
