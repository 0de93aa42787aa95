package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"leselicht/server/internal/catalogsync"
)

const syncProgressInterval = 10 * time.Second

func runSync(ctx context.Context, call invocation) error {
	options, err := parseSyncOptions(call.arguments)
	if err != nil {
		return err
	}
	if call.application.Sync == nil {
		return errors.New("KOHA_URL, KOHA_OPAC_URL, KOHA_CLIENT_ID and KOHA_CLIENT_SECRET are required")
	}
	printedAt := time.Now()
	options.OnProgress = func(summary catalogsync.Summary) {
		if time.Since(printedAt) >= syncProgressInterval {
			printedAt = time.Now()
			fmt.Fprintf(call.stderr, "so far: %s\n", formatSyncSummary(summary))
		}
	}
	summary, err := call.application.Sync.Run(ctx, options)
	fmt.Fprintf(call.stdout, "titles: %s\n", formatSyncSummary(summary))
	if ctx.Err() != nil {
		return errors.New("interrupted; `leselicht sync` continues where this run stopped")
	}
	return err
}

func parseSyncOptions(arguments []string) (catalogsync.Options, error) {
	var options catalogsync.Options
	for _, argument := range arguments {
		switch argument {
		case "--full":
			options.Full = true
		case "--allow-mass-deletion":
			options.AllowMassDeletion = true
		default:
			return catalogsync.Options{}, fmt.Errorf("option must be --full or --allow-mass-deletion, but is %q", argument)
		}
	}
	return options, nil
}

func formatSyncSummary(summary catalogsync.Summary) string {
	return fmt.Sprintf("%d added, %d updated, %d unchanged, %d deleted, %d skipped",
		summary.AddedCount, summary.UpdatedCount, summary.UnchangedCount, summary.DeletedCount, summary.SkippedCount)
}
