// Package benchdata generates and caches the catalogs and queries of the benchmarks.
package benchdata

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"math/rand/v2"
	"os"
	"path/filepath"
	"strconv"

	"leselicht/server/dev/cataloggen/generator"
	"leselicht/server/dev/searchquality/knownitem"
	"leselicht/server/internal/domain"
)

// DefaultCacheDirectory is relative to the server directory.
const DefaultCacheDirectory = "../.cache/bench"

const seed = 1

// Dataset is a catalog in ISO 2709, whose title ids count from 1, and queries that suit it.
type Dataset struct {
	CatalogPath string
	Queries     []Query
	// The search benchmark leaves the imported catalog in DatabaseName, and its index in DataDirectory.
	DatabaseName  string
	DataDirectory string
}

// PrepareDataset generates the catalog and its queries unless cacheDirectory has them.
func PrepareDataset(cacheDirectory string, titleCount int) (Dataset, error) {
	directory := filepath.Join(cacheDirectory, strconv.Itoa(titleCount))
	data := Dataset{
		CatalogPath:   filepath.Join(directory, "catalog.mrc"),
		DatabaseName:  fmt.Sprintf("leselicht_searchbench_%d", titleCount),
		DataDirectory: filepath.Join(directory, "data"),
	}
	queriesPath := filepath.Join(directory, "queries.json")
	content, err := os.ReadFile(queriesPath)
	if errors.Is(err, fs.ErrNotExist) {
		content, err = generateDataset(data.CatalogPath, queriesPath, titleCount)
	}
	if err != nil {
		return Dataset{}, err
	}
	if err := json.Unmarshal(content, &data.Queries); err != nil {
		return Dataset{}, fmt.Errorf("decode %s: %w", queriesPath, err)
	}
	return data, nil
}

// generateDataset writes the queries last, so that they mark the dataset as complete, and returns their JSON.
func generateDataset(catalogPath, queriesPath string, titleCount int) ([]byte, error) {
	fmt.Println("  generating the catalog")
	if err := os.MkdirAll(filepath.Dir(catalogPath), 0o755); err != nil {
		return nil, err
	}
	if err := generator.WriteCatalog(catalogPath, titleCount, seed); err != nil {
		return nil, err
	}
	var items []knownitem.Item
	err := knownitem.ReadFile(catalogPath, func(_ domain.CatalogRecord, item knownitem.Item) { items = append(items, item) })
	if err != nil {
		return nil, err
	}
	content, err := json.Marshal(generateQueries(items, rand.New(rand.NewPCG(seed, 0))))
	if err != nil {
		return nil, err
	}
	return content, os.WriteFile(queriesPath, content, 0o644)
}
