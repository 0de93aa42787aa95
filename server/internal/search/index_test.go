package search

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/memorycatalog"
	"leselicht/server/internal/domain"
)

var errDatabaseDown = errors.New("database is down")

// observedCatalog records where ListChanges starts, and can fail it or report another mirror id.
type observedCatalog struct {
	*memorycatalog.Catalog
	afterRevisions []int64
	// failingCall is the 1-based number of the ListChanges call that fails.
	failingCall int
	mirrorID    string
}

func (c *observedCatalog) ListChanges(ctx context.Context, afterRevision int64, limit int) ([]domain.CatalogChange, error) {
	if c.afterRevisions = append(c.afterRevisions, afterRevision); len(c.afterRevisions) == c.failingCall {
		return nil, errDatabaseDown
	}
	return c.Catalog.ListChanges(ctx, afterRevision, limit)
}

func (c *observedCatalog) GetMirrorState(ctx context.Context) (domain.MirrorState, error) {
	state, err := c.Catalog.GetMirrorState(ctx)
	if c.mirrorID != "" {
		state.MirrorID = c.mirrorID
	}
	return state, err
}

func newCatalog(titleCount int, title string) *memorycatalog.Catalog {
	catalog := memorycatalog.New()
	for number := 1; number <= titleCount; number++ {
		catalog.SaveRecords(newRecord(strconv.Itoa(number), title))
	}
	return catalog
}

// interruptFirstBuild returns a fixture whose first build failed after one of two batches.
func interruptFirstBuild(t *testing.T) *fixture {
	f := newFixture(t, newCatalog(changePageSize+1, "Momo"))
	f.openIndex(&observedCatalog{Catalog: f.catalog, failingCall: 2})
	require.ErrorIs(t, f.index.CatchUp(t.Context()), errDatabaseDown)
	return f
}

func TestIndexOfEmptyCatalogIsReady(t *testing.T) {
	assert.NoError(t, indexTitles(t).index.CheckReady(t.Context()))
}

func TestIncompleteFirstBuildAnswersNoQuery(t *testing.T) {
	f := interruptFirstBuild(t)
	_, err := f.service.SearchTitles(t.Context(), newRequest("Momo"))
	assert.Equal(t, domain.CodeUnavailable, domain.GetErrorCode(err))
	assert.Error(t, f.index.CheckReady(t.Context()))
}

func TestInterruptedBuildResumesAfterRestart(t *testing.T) {
	f := interruptFirstBuild(t)
	catalog := &observedCatalog{Catalog: f.catalog}
	f.openIndex(catalog)
	f.catchUp()
	assert.Equal(t, []int64{changePageSize}, catalog.afterRevisions)
	assert.Equal(t, changePageSize+1, f.search(newRequest("Momo")).TotalCount)
}

func TestIndexReplacesChangedTitle(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo"}, domain.Title{Title: "Emil"})
	f.catalog.SaveRecords(newRecord("1", "Krabat"))
	f.catchUp()
	assert.Zero(t, f.search(newRequest("Momo")).TotalCount)
	assert.Equal(t, []string{"1"}, f.findIDs("Krabat"))
}

func TestIndexRemovesDeletedTitle(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo"}, domain.Title{Title: "Momo"})
	f.catalog.DeleteTitle("1")
	f.catchUp()
	assert.Equal(t, 1, f.search(newRequest("Momo")).TotalCount)
}

func TestFailedUpdateLeavesLastStateServing(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo"})
	f.openIndex(&observedCatalog{Catalog: f.catalog, failingCall: 1})
	f.catchUp()
	f.catalog.SaveRecords(newRecord("2", "Momo"))
	require.ErrorIs(t, f.index.CatchUp(t.Context()), errDatabaseDown)
	assert.Equal(t, []string{"1"}, f.findIDs("Momo"))
}

func TestIndexDeletedWhileRunningIsRebuilt(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo"})
	require.NoError(t, os.RemoveAll(f.directory))
	f.catalog.SaveRecords(newRecord("2", "Momo"))
	f.catchUp()
	assert.Equal(t, []string{"1", "2"}, f.findIDs("Momo"))
}

func TestDeletedIndexKeepsServingUntilItIsRebuilt(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo"})
	f.openIndex(&observedCatalog{Catalog: f.catalog, failingCall: 1})
	f.catchUp()
	require.NoError(t, os.RemoveAll(f.directory))
	require.ErrorIs(t, f.index.CatchUp(t.Context()), errDatabaseDown)
	assert.Equal(t, []string{"1"}, f.findIDs("Momo"))
}

func TestCorruptIndexIsRebuilt(t *testing.T) {
	corruptions := map[string]func(content []byte) []byte{
		"emptied":   func([]byte) []byte { return nil },
		"truncated": func(content []byte) []byte { return content[:len(content)/2] },
		"zeroed":    func(content []byte) []byte { return make([]byte, len(content)) },
		"first half inverted": func(content []byte) []byte {
			for index := range content[:len(content)/2] {
				content[index] ^= 0xff
			}
			return content
		},
		"second half inverted": func(content []byte) []byte {
			for index := len(content) / 2; index < len(content); index++ {
				content[index] ^= 0xff
			}
			return content
		},
	}
	for _, pattern := range []string{"index_meta.json", "store/root.bolt", "store/*.zap"} {
		for name, corrupt := range corruptions {
			t.Run(pattern+" "+name, func(t *testing.T) {
				f := indexTitles(t, domain.Title{Title: "Momo"})
				f.openIndex(f.catalog)
				rewriteFiles(t, filepath.Join(f.directory, pattern), corrupt)
				f.catchUp()
				assert.Equal(t, []string{"1"}, f.findIDs("Momo"))
			})
		}
	}
}

func TestIndexCorruptedWhileRunningIsRebuiltAfterAFailedQuery(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo"})
	f.openIndex(f.catalog)
	f.catchUp()
	rewriteFiles(t, filepath.Join(f.directory, "store", "*.zap"), func([]byte) []byte { return nil })
	_, err := f.service.SearchTitles(t.Context(), newRequest("Momo"))
	require.Error(t, err)
	f.catchUp()
	assert.Equal(t, []string{"1"}, f.findIDs("Momo"))
}

func rewriteFiles(t *testing.T, pattern string, change func([]byte) []byte) {
	paths, err := filepath.Glob(pattern)
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		require.NoError(t, os.WriteFile(path, change(content), 0o600))
	}
}

func TestIndexOfAnotherDatabaseIsRebuilt(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo"})
	f.openIndex(newCatalog(2, "Krabat"))
	f.catchUp()
	assert.Equal(t, []string{"1", "2"}, f.findIDs("Krabat"))
}

func TestIndexAheadOfRestoredDatabaseIsRebuilt(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo"}, domain.Title{Title: "Momo"})
	f.openIndex(&observedCatalog{Catalog: newCatalog(1, "Momo"), mirrorID: f.index.store.checkpoint.MirrorID})
	f.catchUp()
	assert.Equal(t, 1, f.search(newRequest("Momo")).TotalCount)
}

func TestIndexOfAnotherVersionIsRebuilt(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo"})
	newer := f.index.store.checkpoint
	newer.IndexVersion++
	require.NoError(t, f.index.store.saveCheckpoint(newer))
	catalog := &observedCatalog{Catalog: f.catalog}
	f.openIndex(catalog)
	f.catchUp()
	assert.Equal(t, []int64{0}, catalog.afterRevisions)
}

func TestIndexInUseIsNotReplaced(t *testing.T) {
	f := indexTitles(t, domain.Title{Title: "Momo"})
	second := NewIndex(f.directory, f.catalog, slog.New(slog.DiscardHandler))
	assert.ErrorContains(t, second.CatchUp(t.Context()), "DATA_DIRECTORY")
}
