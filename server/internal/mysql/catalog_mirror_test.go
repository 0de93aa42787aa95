package mysql_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/mysql"
	"leselicht/server/internal/mysql/mysqltest"
)

// testMirror adds helpers that fail the test on an error.
type testMirror struct {
	*mysql.CatalogMirror
	t *testing.T
}

func openMirror(t *testing.T) testMirror {
	t.Parallel()
	return testMirror{mysql.NewCatalogMirror(mysqltest.OpenDatabase(t).DB), t}
}

func (m testMirror) saveRecords(records ...domain.CatalogRecord) domain.SaveResult {
	result, err := m.SaveRecords(m.t.Context(), records)
	require.NoError(m.t, err)
	return result
}

func (m testMirror) getRecords(titleIDs ...string) map[string]domain.CatalogRecord {
	records, err := m.GetRecords(m.t.Context(), titleIDs)
	require.NoError(m.t, err)
	return records
}

func (m testMirror) listChanges(afterRevision int64) []domain.CatalogChange {
	changes, err := m.ListChanges(m.t.Context(), afterRevision, 10_000)
	require.NoError(m.t, err)
	return changes
}

func newLinkedRecord(titleID, title string) domain.CatalogRecord {
	return domain.CatalogRecord{
		Title:  domain.Title{ID: titleID, LinkedToILS: true, Title: title, Format: domain.FormatBook},
		Copies: []domain.Copy{{ID: "M1", BranchID: "ZB", Status: domain.CopyAvailable}},
	}
}

func newUnlinkedRecord(titleID, title string) domain.CatalogRecord {
	return domain.CatalogRecord{Title: domain.Title{ID: titleID, Title: title, Format: domain.FormatBook}}
}

func TestGetRecordsReturnsWhatWasSaved(t *testing.T) {
	mirror := openMirror(t)
	expected := newLinkedRecord("1", `Grüße 📚 '"\ ?`)
	mirror.saveRecords(expected)

	actual := mirror.getRecords("1", "unknown", "\xff")

	require.Len(t, actual, 1)
	assert.Equal(t, expected.Title, actual["1"].Title)
	assert.Equal(t, expected.Copies, actual["1"].Copies)
}

func TestTitleIDsAreExactStrings(t *testing.T) {
	mirror := openMirror(t)
	titleIDs := []string{"1a", "1A", "1ä", "1a ", "01a"}
	for _, titleID := range titleIDs {
		mirror.saveRecords(newUnlinkedRecord(titleID, "Ebbe"))
	}

	assert.Len(t, mirror.getRecords(titleIDs...), len(titleIDs))
}

func TestOnlyChangedRecordsTakeARevision(t *testing.T) {
	mirror := openMirror(t)
	mirror.saveRecords(newLinkedRecord("1", "Ebbe"), newLinkedRecord("2", "Flut"))

	result := mirror.saveRecords(newLinkedRecord("1", "Ebbe"), newLinkedRecord("2", "Sturmflut"), newLinkedRecord("3", "Watt"))

	assert.Equal(t, domain.SaveResult{AddedCount: 1, UpdatedCount: 1, UnchangedCount: 1}, result)
	changes := mirror.listChanges(2)
	require.Len(t, changes, 2)
	assert.Equal(t, []string{"2", "3"}, []string{changes[0].TitleID, changes[1].TitleID})
}

func TestLastOfTwoRecordsWithOneIDWins(t *testing.T) {
	mirror := openMirror(t)

	mirror.saveRecords(newLinkedRecord("1", "Ebbe"), newLinkedRecord("1", "Flut"))

	assert.Equal(t, "Flut", mirror.getRecords("1")["1"].Title.Title)
}

func TestSaveRecordsSplitsLargeBatches(t *testing.T) {
	mirror := openMirror(t)
	var records []domain.CatalogRecord
	for index := range 3 {
		records = append(records, newLinkedRecord(fmt.Sprint(index), strings.Repeat("x", 1<<20)))
	}

	mirror.saveRecords(records...)

	assert.Len(t, mirror.listChanges(0), len(records))
}

func TestFailedSaveChangesNothing(t *testing.T) {
	mirror := openMirror(t)
	records := []domain.CatalogRecord{newLinkedRecord("1", strings.Repeat("x", 2<<20)), newLinkedRecord(strings.Repeat("9", 200), "Flut")}

	_, err := mirror.SaveRecords(t.Context(), records)

	require.Error(t, err)
	assert.Empty(t, mirror.listChanges(0))
}

func TestUnlinkedRecordNeverReplacesLinkedTitle(t *testing.T) {
	mirror := openMirror(t)
	mirror.saveRecords(newLinkedRecord("1", "Ebbe"))

	result := mirror.saveRecords(newUnlinkedRecord("2", "Watt"), newUnlinkedRecord("1", "Flut"))

	assert.Equal(t, []int{1}, result.ConflictIndexes)
	assert.Equal(t, "Ebbe", mirror.getRecords("1")["1"].Title.Title)
}

func TestLinkedRecordReplacesUnlinkedTitle(t *testing.T) {
	mirror := openMirror(t)
	mirror.saveRecords(newUnlinkedRecord("1", "Flut"))

	mirror.saveRecords(newLinkedRecord("1", "Ebbe"))

	assert.Equal(t, "Ebbe", mirror.getRecords("1")["1"].Title.Title)
}

func TestDeleteTitlesLeavesOneTombstoneForEachTitleOfItsKind(t *testing.T) {
	mirror := openMirror(t)
	mirror.saveRecords(newLinkedRecord("1", "Ebbe"), newUnlinkedRecord("2", "Flut"))

	for range 2 {
		_, err := mirror.DeleteTitles(t.Context(), []string{"1", "2", "unknown"}, true)
		require.NoError(t, err)
	}

	assert.Equal(t, []domain.CatalogChange{{Revision: 3, TitleID: "1"}}, mirror.listChanges(2))
	assert.Empty(t, mirror.getRecords("1"))
}

func TestDeletedTitleCanReturn(t *testing.T) {
	mirror := openMirror(t)
	mirror.saveRecords(newLinkedRecord("1", "Ebbe"))
	_, err := mirror.DeleteTitles(t.Context(), []string{"1"}, true)
	require.NoError(t, err)

	assert.Equal(t, domain.SaveResult{AddedCount: 1}, mirror.saveRecords(newLinkedRecord("1", "Ebbe")))
}

func TestReplaceCopiesChangesOnlyLinkedTitlesWhoseCopiesDiffer(t *testing.T) {
	mirror := openMirror(t)
	unchanged := newLinkedRecord("2", "Flut")
	mirror.saveRecords(newLinkedRecord("1", "Ebbe"), unchanged, newUnlinkedRecord("3", "Watt"))
	reserved := []domain.Copy{{ID: "M1", BranchID: "ZB", Status: domain.CopyReserved}}

	_, err := mirror.ReplaceCopies(t.Context(), map[string][]domain.Copy{"1": reserved, "2": unchanged.Copies, "3": reserved, "4": reserved})

	require.NoError(t, err)
	changes := mirror.listChanges(3)
	require.Len(t, changes, 1)
	assert.Equal(t, "Ebbe", changes[0].Record.Title.Title)
	assert.Equal(t, reserved, changes[0].Record.Copies)
}

// startHarvest saves the titles "seen", "unseen" and "unlinked", and then "seen" again in a new generation.
func (m testMirror) startHarvest() (generation int64) {
	m.saveRecords(newLinkedRecord("seen", "Ebbe"), newLinkedRecord("unseen", "Flut"), newUnlinkedRecord("unlinked", "Watt"))
	generation, err := m.StartGeneration(m.t.Context())
	require.NoError(m.t, err)
	m.saveRecords(newLinkedRecord("seen", "Ebbe"))
	return generation
}

func TestCountUnseenTitlesCountsLinkedTitles(t *testing.T) {
	mirror := openMirror(t)

	unseenCount, totalCount, err := mirror.CountUnseenTitles(t.Context(), mirror.startHarvest())

	require.NoError(t, err)
	assert.Equal(t, []int{1, 2}, []int{unseenCount, totalCount})
}

func TestDeleteUnseenTitlesKeepsUnchangedAndUnlinkedTitles(t *testing.T) {
	mirror := openMirror(t)

	_, err := mirror.DeleteUnseenTitles(t.Context(), mirror.startHarvest())

	require.NoError(t, err)
	assert.Equal(t, []domain.CatalogChange{{Revision: 4, TitleID: "unseen"}}, mirror.listChanges(3))
}

func TestFollowerSeesRevisionsWithoutGapsWhileWritersCompete(t *testing.T) {
	const writerCount, titlesPerWriter = 6, 10
	mirror := openMirror(t)
	writers, ctx := errgroup.WithContext(t.Context())
	for writer := range writerCount {
		writers.Go(func() error {
			for index := range titlesPerWriter {
				record := newLinkedRecord(fmt.Sprintf("%d-%d", writer, index), "Ebbe")
				if _, err := mirror.SaveRecords(ctx, []domain.CatalogRecord{record}); err != nil {
					return err
				}
			}
			return nil
		})
	}

	var revision int64
	for revision < writerCount*titlesPerWriter && ctx.Err() == nil {
		for _, change := range mirror.listChanges(revision) {
			require.Equal(t, revision+1, change.Revision)
			revision = change.Revision
		}
	}

	require.NoError(t, writers.Wait())
}

func TestMirrorStateIdentifiesDatabaseAndRevision(t *testing.T) {
	mirror := openMirror(t)
	mirror.saveRecords(newLinkedRecord("1", "Ebbe"))
	otherState, err := mysql.NewCatalogMirror(mysqltest.OpenDatabase(t).DB).GetMirrorState(t.Context())
	require.NoError(t, err)

	state, err := mirror.GetMirrorState(t.Context())

	require.NoError(t, err)
	assert.Equal(t, int64(1), state.Revision)
	assert.NotEqual(t, otherState.MirrorID, state.MirrorID)
}
