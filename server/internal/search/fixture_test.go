package search

import (
	"log/slog"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"leselicht/server/dev/memorycatalog"
	"leselicht/server/internal/domain"
)

// fixture is an index that follows a catalog in memory.
type fixture struct {
	t         testing.TB
	directory string
	catalog   *memorycatalog.Catalog
	index     *Index
	service   *Service
}

// indexTitles returns a ready fixture. The titles have the ids "1", "2", and so on.
func indexTitles(t testing.TB, titles ...domain.Title) *fixture {
	records := make([]domain.CatalogRecord, len(titles))
	for index, title := range titles {
		records[index].Title = title
	}
	return indexRecords(t, records...)
}

// indexRecords is indexTitles for records with copies.
func indexRecords(t testing.TB, records ...domain.CatalogRecord) *fixture {
	catalog := memorycatalog.New()
	for index, record := range records {
		record.Title.ID = strconv.Itoa(index + 1)
		catalog.SaveRecords(record)
	}
	f := newFixture(t, catalog)
	f.catchUp()
	return f
}

// newFixture returns a fixture whose index has not been built.
func newFixture(t testing.TB, catalog *memorycatalog.Catalog) *fixture {
	f := &fixture{t: t, directory: filepath.Join(t.TempDir(), "index"), catalog: catalog}
	f.openIndex(catalog)
	return f
}

// openIndex replaces the fixture's index by a new one on the same directory, as a restart does.
func (f *fixture) openIndex(catalog domain.CatalogReader) {
	if f.index != nil {
		require.NoError(f.t, f.index.Close())
	}
	index := NewIndex(f.directory, catalog, slog.New(slog.DiscardHandler))
	f.t.Cleanup(func() { require.NoError(f.t, index.Close()) })
	f.index, f.service = index, NewService(index, catalog)
}

func (f *fixture) catchUp() {
	f.t.Helper()
	require.NoError(f.t, f.index.CatchUp(f.t.Context()))
}

func (f *fixture) search(request domain.SearchRequest) domain.SearchResult {
	f.t.Helper()
	result, err := f.service.SearchTitles(f.t.Context(), request)
	require.NoError(f.t, err)
	return result
}

// findIDs returns the first page for text, which must not have been corrected.
func (f *fixture) findIDs(text string) []string {
	f.t.Helper()
	result := f.search(newRequest(text))
	require.Empty(f.t, result.CorrectedQuery, "correction of %q", text)
	return listRecordIDs(result.Records)
}

func newRequest(text string) domain.SearchRequest {
	return domain.SearchRequest{Query: text, Type: domain.SearchTypeAll, Sort: domain.SortRelevance, Page: 1}
}

func newRecord(titleID, title string) domain.CatalogRecord {
	return domain.CatalogRecord{Title: domain.Title{ID: titleID, Title: title}}
}

func listRecordIDs(records []domain.CatalogRecord) []string {
	titleIDs := make([]string, len(records))
	for index, record := range records {
		titleIDs[index] = record.Title.ID
	}
	return titleIDs
}
