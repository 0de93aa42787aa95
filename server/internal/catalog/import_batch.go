package catalog

import (
	"context"
	"fmt"
	"slices"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/marc"
)

// importBatch holds consecutive records of a file, mapped and ready to be written.
type importBatch struct {
	resultCount int
	records     []domain.CatalogRecord
	// positions[n] is the position of records[n].
	positions []marc.Position
	// suppressedIDs is keyed by LinkedToILS.
	suppressedIDs   map[bool][]string
	suppressedCount int
	rejections      []*marc.RecordError
}

func newImportBatch() *importBatch {
	return &importBatch{suppressedIDs: map[bool][]string{}}
}

func (b *importBatch) addResult(result readResult, mapper marc.Mapper) {
	b.resultCount++
	if result.rejection != nil {
		b.rejections = append(b.rejections, result.rejection)
		return
	}
	titleID, linkedToILS := result.record.GetTitleID()
	if result.record.IsSuppressed() {
		b.suppressedCount++
		b.suppressedIDs[linkedToILS] = append(b.suppressedIDs[linkedToILS], titleID)
		return
	}
	record, err := mapper.MapRecord(result.record)
	if err != nil {
		b.rejections = append(b.rejections, &marc.RecordError{Position: result.position, Cause: err})
		return
	}
	// Deletions are written last, and the later of two records with one id must win.
	b.suppressedIDs[linkedToILS] = slices.DeleteFunc(b.suppressedIDs[linkedToILS], func(id string) bool { return id == titleID })
	b.records = append(b.records, record)
	b.positions = append(b.positions, result.position)
}

// writeTo commits the batch and adds the records that the mirror refuses to its rejections.
func (b *importBatch) writeTo(ctx context.Context, writer domain.CatalogWriter) (ImportCounts, error) {
	result, err := writer.SaveRecords(ctx, b.records)
	if err != nil {
		return ImportCounts{}, err
	}
	for _, index := range result.ConflictIndexes {
		cause := fmt.Errorf("id %q from field 001 belongs to a title of the ILS", b.records[index].Title.ID)
		b.rejections = append(b.rejections, &marc.RecordError{Position: b.positions[index], Cause: cause})
	}
	for linkedToILS, titleIDs := range b.suppressedIDs {
		if len(titleIDs) == 0 {
			continue
		}
		if _, err := writer.DeleteTitles(ctx, titleIDs, linkedToILS); err != nil {
			return ImportCounts{}, err
		}
	}
	return ImportCounts{
		AddedCount:      result.AddedCount,
		UpdatedCount:    result.UpdatedCount,
		UnchangedCount:  result.UnchangedCount,
		SuppressedCount: b.suppressedCount,
		RejectedCount:   len(b.rejections),
	}, nil
}
