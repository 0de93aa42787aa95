// Command searchquality measures how many known-item queries have an expected title among their
// first five hits. It indexes the .gz files in MARC_CORPUS_DIRECTORY and runs ../search/queries.json,
// relative to that directory. It fails below 98 % in total or 90 % in a category.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"log"
	"log/slog"
	"math/rand/v2"
	"os"
	"path/filepath"

	"leselicht/server/dev/memorycatalog"
	"leselicht/server/dev/searchquality/knownitem"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/search"
)

type options struct {
	corpusDirectory string
	queriesPath     string
	generatedCount  int
	seed            uint64
}

func main() {
	settings := options{corpusDirectory: os.Getenv("MARC_CORPUS_DIRECTORY")}
	flag.StringVar(&settings.queriesPath, "queries",
		filepath.Join(settings.corpusDirectory, "..", "search", "queries.json"), "path of the query file")
	flag.IntVar(&settings.generatedCount, "generate", 0, "generate this many queries per category instead of reading the file")
	flag.Uint64Var(&settings.seed, "seed", 1, "seed for -generate")
	flag.Parse()
	if err := measureQuality(context.Background(), settings); err != nil {
		log.Fatalf("searchquality: %v", err)
	}
}

func measureQuality(ctx context.Context, settings options) (err error) {
	catalog, items, err := loadCorpus(settings.corpusDirectory)
	if err != nil {
		return err
	}
	queries, err := loadQueries(settings, items)
	if err != nil {
		return err
	}
	directory, err := os.MkdirTemp("", "searchquality")
	if err != nil {
		return err
	}
	index := search.NewIndex(directory, catalog, slog.New(slog.DiscardHandler))
	defer func() { err = errors.Join(err, index.Close(), os.RemoveAll(directory)) }()
	if err := index.CatchUp(ctx); err != nil {
		return err
	}
	fmt.Printf("%d titles, %d queries\n", len(items), len(queries))
	scores, err := runQueries(ctx, search.NewService(index, catalog), queries)
	if err != nil {
		return err
	}
	return reportScores(scores)
}

func loadCorpus(directory string) (*memorycatalog.Catalog, []knownitem.Item, error) {
	paths, err := filepath.Glob(filepath.Join(directory, "*.gz"))
	if err != nil || directory == "" || len(paths) == 0 {
		return nil, nil, fmt.Errorf("MARC_CORPUS_DIRECTORY is %q; expected a directory with gzipped MARC files", directory)
	}
	catalog := memorycatalog.New()
	var items []knownitem.Item
	for _, path := range paths {
		err := knownitem.ReadFile(path, func(record domain.CatalogRecord, item knownitem.Item) {
			catalog.SaveRecords(record)
			items = append(items, item)
		})
		if err != nil {
			return nil, nil, err
		}
	}
	return catalog, items, nil
}

func loadQueries(settings options, items []knownitem.Item) ([]knownitem.Query, error) {
	if settings.generatedCount > 0 {
		return knownitem.GenerateQueries(items, settings.generatedCount, rand.New(rand.NewPCG(settings.seed, 0))), nil
	}
	content, err := os.ReadFile(settings.queriesPath)
	if err != nil {
		return nil, err
	}
	var queries []knownitem.Query
	if err := json.Unmarshal(content, &queries); err != nil {
		return nil, fmt.Errorf("decode %s: %w", settings.queriesPath, err)
	}
	return queries, nil
}
