package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"runtime/debug"

	"leselicht/server/internal/catalog"
	"leselicht/server/internal/marc"
)

// progressInterval is the number of records between two progress lines.
const progressInterval = 10_000

// importGCPercent trades memory for time. An import holds only a few batches, so with the default
// of 100 the collector would run every few megabytes.
const importGCPercent = 400

// runImport imports every file that it can, and fails at the end if a file or a record was not imported.
func runImport(ctx context.Context, call invocation) error {
	debug.SetGCPercent(importGCPercent)
	importer := catalog.Importer{Writer: call.application.Mirror, Mapper: call.application.Mapper}
	var total catalog.ImportCounts
	failedFileCount := 0
	for _, path := range call.arguments {
		counts, err := importFile(ctx, importer, &importPrinter{output: call.stderr, path: path})
		total.AddCounts(counts)
		if ctx.Err() != nil {
			break
		}
		if err != nil {
			failedFileCount++
			fmt.Fprintf(call.stderr, "%s: %v\n", path, err)
		}
		fmt.Fprintf(call.stdout, "%s: %s\n", path, formatImportCounts(counts))
	}
	fmt.Fprintf(call.stdout, "total: %s\n", formatImportCounts(total))
	if call.application.Sync != nil && total.AddedCount+total.UpdatedCount > 0 {
		fmt.Fprintln(call.stderr, "warning: an export from Koha can hold hidden copies and old statuses; run `leselicht sync --full`")
	}
	switch {
	case ctx.Err() != nil:
		return errors.New("interrupted; the counted records are saved, and the same command completes the import")
	case failedFileCount > 0 || total.RejectedCount > 0:
		return fmt.Errorf("incomplete (failed files: %d, rejected records: %d); the other records are saved",
			failedFileCount, total.RejectedCount)
	default:
		return nil
	}
}

func importFile(ctx context.Context, importer catalog.Importer, printer *importPrinter) (catalog.ImportCounts, error) {
	file, err := os.Open(printer.path)
	if err != nil {
		return catalog.ImportCounts{}, err
	}
	defer file.Close()
	return importer.ImportRecords(ctx, file, printer)
}

func formatImportCounts(counts catalog.ImportCounts) string {
	return fmt.Sprintf("%d read, %d added, %d updated, %d unchanged, %d suppressed, %d rejected", counts.GetReadCount(),
		counts.AddedCount, counts.UpdatedCount, counts.UnchangedCount, counts.SuppressedCount, counts.RejectedCount)
}

// importPrinter prints the rejections and the progress of one file.
type importPrinter struct {
	output       io.Writer
	path         string
	printedCount int
}

func (p *importPrinter) ReportRejection(rejection *marc.RecordError) {
	fmt.Fprintf(p.output, "%s: %v\n", p.path, rejection)
}

func (p *importPrinter) ReportProgress(counts catalog.ImportCounts) {
	if readCount := counts.GetReadCount(); readCount-p.printedCount >= progressInterval {
		p.printedCount = readCount
		fmt.Fprintf(p.output, "%s: %d records so far\n", p.path, readCount)
	}
}
