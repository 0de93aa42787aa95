package marc_test

import (
	"bytes"
	"errors"
	"io"

	"github.com/stretchr/testify/require"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/marc"
	"leselicht/server/internal/marc/marctest"
)

// fileContent is everything that a Reader returned for one file.
type fileContent struct {
	records    []marc.Record
	rejections []string
	finalErr   error
}

func readFile[Data string | []byte](data Data) fileContent {
	var content fileContent
	reader, err := marc.NewReader(bytes.NewReader([]byte(data)))
	for err == nil {
		var record marc.Record
		record, err = reader.ReadRecord()
		if rejection, isRejection := errors.AsType[*marc.RecordError](err); isRejection {
			content.rejections, err = append(content.rejections, rejection.Error()), nil
		} else if err == nil {
			content.records = append(content.records, record)
		}
	}
	if !errors.Is(err, io.EOF) {
		content.finalErr = err
	}
	return content
}

func (c fileContent) listIDs() []string {
	var ids []string
	for _, record := range c.records {
		id, _ := record.GetTitleID()
		ids = append(ids, id)
	}
	return ids
}

func newBook(id string) marc.Record {
	return marctest.NewRecord("001 "+id, "245 10$aGrüße aus Lindenau")
}

// mapLines maps a record made of lines. A later id and title make every such record valid.
func mapLines(t require.TestingT, mapper marc.Mapper, lines ...string) domain.CatalogRecord {
	record := marctest.NewRecord(lines...)
	record.Fields = append(record.Fields, newBook("42").Fields...)
	mapped, err := mapper.MapRecord(record)
	require.NoError(t, err)
	return mapped
}

func mapTitle(t require.TestingT, lines ...string) domain.Title {
	return mapLines(t, marc.Mapper{}, lines...).Title
}
