package catalog

import (
	"context"
	"errors"
	"fmt"
	"io"

	"golang.org/x/sync/errgroup"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/marc"
)

// importBatchSize is the number of records that one transaction commits.
const importBatchSize = 500

// readAheadCount lets parsing continue while earlier records are mapped.
const readAheadCount = 64

// ErrNoRecords means that a file is empty or holds something else than MARC 21.
var ErrNoRecords = errors.New("no MARC 21 records found")

// ImportCounts says what became of the records that an import has read.
type ImportCounts struct {
	AddedCount      int
	UpdatedCount    int
	UnchangedCount  int
	SuppressedCount int
	RejectedCount   int
}

// GetReadCount returns the number of all records.
func (c ImportCounts) GetReadCount() int {
	return c.AddedCount + c.UpdatedCount + c.UnchangedCount + c.SuppressedCount + c.RejectedCount
}

// AddCounts adds other to c.
func (c *ImportCounts) AddCounts(other ImportCounts) {
	c.AddedCount += other.AddedCount
	c.UpdatedCount += other.UpdatedCount
	c.UnchangedCount += other.UnchangedCount
	c.SuppressedCount += other.SuppressedCount
	c.RejectedCount += other.RejectedCount
}

// ImportObserver follows an import. Its methods are called one at a time.
type ImportObserver interface {
	ReportRejection(*marc.RecordError)
	// ReportProgress receives the file's counts after each commit.
	ReportProgress(ImportCounts)
}

// Importer loads MARC 21 files into the mirror. It deletes a title only if a record says so.
type Importer struct {
	Writer domain.CatalogWriter
	Mapper marc.Mapper
}

// readResult is a record or the reason why it could not be read.
type readResult struct {
	record    marc.Record
	position  marc.Position
	rejection *marc.RecordError
}

// ImportRecords reads, maps and writes concurrently. If reading fails, it still commits the records
// before the failure. The counts cover what was committed, also when it returns an error.
func (i Importer) ImportRecords(ctx context.Context, source io.Reader, observer ImportObserver) (ImportCounts, error) {
	reader, err := marc.NewReader(source)
	if err != nil {
		return ImportCounts{}, err
	}
	var counts ImportCounts
	var readErr error
	results, batches := make(chan readResult, readAheadCount), make(chan *importBatch, 1)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		defer close(results)
		readErr = readRecords(ctx, reader, results)
		return ctx.Err()
	})
	group.Go(func() error {
		defer close(batches)
		return i.mapRecords(ctx, results, batches)
	})
	group.Go(func() error { return i.writeBatches(ctx, batches, observer, &counts) })
	if err := group.Wait(); err != nil {
		return counts, err
	}
	if readErr == nil && counts.GetReadCount() == 0 {
		return counts, ErrNoRecords
	}
	return counts, readErr
}

func readRecords(ctx context.Context, reader marc.Reader, results chan<- readResult) error {
	for {
		record, err := reader.ReadRecord()
		if errors.Is(err, io.EOF) {
			return nil
		}
		rejection, isRejection := errors.AsType[*marc.RecordError](err)
		if err != nil && !isRejection {
			return fmt.Errorf("the file is truncated or unreadable: %w", err)
		}
		if err := sendValue(ctx, results, readResult{record, reader.GetPosition(), rejection}); err != nil {
			return err
		}
	}
}

func (i Importer) mapRecords(ctx context.Context, results <-chan readResult, batches chan<- *importBatch) error {
	batch := newImportBatch()
	for result := range results {
		if batch.addResult(result, i.Mapper); batch.resultCount < importBatchSize {
			continue
		}
		if err := sendValue(ctx, batches, batch); err != nil {
			return err
		}
		batch = newImportBatch()
	}
	return sendValue(ctx, batches, batch)
}

func (i Importer) writeBatches(
	ctx context.Context, batches <-chan *importBatch, observer ImportObserver, counts *ImportCounts,
) error {
	for batch := range batches {
		batchCounts, err := batch.writeTo(ctx, i.Writer)
		if err != nil {
			return err
		}
		for _, rejection := range batch.rejections {
			observer.ReportRejection(rejection)
		}
		counts.AddCounts(batchCounts)
		observer.ReportProgress(*counts)
	}
	return nil
}

func sendValue[T any](ctx context.Context, channel chan<- T, value T) error {
	select {
	case channel <- value:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
