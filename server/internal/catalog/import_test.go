package catalog_test

import (
	"bytes"
	"context"
	"errors"
	"io"
	"strconv"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/catalog"
	"leselicht/server/internal/marc"
	"leselicht/server/internal/marc/marctest"
	"leselicht/server/internal/mysql"
	"leselicht/server/internal/mysql/mysqltest"
)

// importFixture imports into an empty mirror and is the observer of those imports.
type importFixture struct {
	t          *testing.T
	mirror     *mysql.CatalogMirror
	rejections []string
	onProgress func()
}

func newImportFixture(t *testing.T) *importFixture {
	t.Parallel()
	return &importFixture{t: t, mirror: mysql.NewCatalogMirror(mysqltest.OpenDatabase(t).DB), onProgress: func() {}}
}

func (f *importFixture) ReportRejection(rejection *marc.RecordError) {
	f.rejections = append(f.rejections, rejection.Error())
}

func (f *importFixture) ReportProgress(catalog.ImportCounts) { f.onProgress() }

func (f *importFixture) importSource(ctx context.Context, source io.Reader) (catalog.ImportCounts, error) {
	return catalog.Importer{Writer: f.mirror}.ImportRecords(ctx, source, f)
}

func (f *importFixture) importRecords(records ...marc.Record) catalog.ImportCounts {
	counts, err := f.importSource(f.t.Context(), bytes.NewReader(marctest.EncodeFile(records...)))
	require.NoError(f.t, err)
	return counts
}

func (f *importFixture) listTitleIDs() []string {
	changes, err := f.mirror.ListChanges(f.t.Context(), 0, 10_000)
	require.NoError(f.t, err)
	var titleIDs []string
	for _, change := range changes {
		if change.Record != nil {
			titleIDs = append(titleIDs, change.TitleID)
		}
	}
	return titleIDs
}

func newILSRecord(titleID string, lines ...string) marc.Record {
	return marctest.NewRecord(append(lines, "245 00$aEbbe", "999 $c"+titleID)...)
}

func newILSRecords(count int) []marc.Record {
	records := make([]marc.Record, count)
	for index := range records {
		records[index] = newILSRecord(strconv.Itoa(index))
	}
	return records
}

func TestRepeatedImportChangesNothing(t *testing.T) {
	fixture := newImportFixture(t)
	fixture.importRecords(newILSRecords(3)...)

	assert.Equal(t, catalog.ImportCounts{UnchangedCount: 3}, fixture.importRecords(newILSRecords(3)...))
}

func TestImportReportsUnmappableRecordAndLoadsTheRest(t *testing.T) {
	fixture := newImportFixture(t)

	counts := fixture.importRecords(marctest.NewRecord("001 1"), newILSRecord("2"))

	assert.Equal(t, catalog.ImportCounts{AddedCount: 1, RejectedCount: 1}, counts)
	assert.Equal(t, []string{`record 1 at byte 0: title "1" has no title proper (245 $a)`}, fixture.rejections)
}

func TestImportRejectsControlNumberThatIsAnILSID(t *testing.T) {
	fixture := newImportFixture(t)
	fixture.importRecords(newILSRecord("7"))

	fixture.importRecords(marctest.NewRecord("001 7", "245 00$aFlut"))

	assert.Equal(t, []string{`record 1 at byte 0: id "7" from field 001 belongs to a title of the ILS`}, fixture.rejections)
}

func TestImportDeletesSuppressedTitle(t *testing.T) {
	fixture := newImportFixture(t)
	fixture.importRecords(newILSRecord("1"), newILSRecord("2"))

	fixture.importRecords(newILSRecord("1", "942 $n1"))

	assert.Equal(t, []string{"2"}, fixture.listTitleIDs())
}

func TestLaterRecordDecidesSuppression(t *testing.T) {
	fixture := newImportFixture(t)

	fixture.importRecords(newILSRecord("1"), newILSRecord("1", "942 $n1"), newILSRecord("2", "942 $n1"), newILSRecord("2"))

	assert.Equal(t, []string{"2"}, fixture.listTitleIDs())
}

func TestEmptyFileFailsAndKeepsTheCatalog(t *testing.T) {
	fixture := newImportFixture(t)
	fixture.importRecords(newILSRecord("1"))

	_, err := fixture.importSource(t.Context(), bytes.NewReader(nil))

	assert.ErrorIs(t, err, catalog.ErrNoRecords)
	assert.Equal(t, []string{"1"}, fixture.listTitleIDs())
}

func TestImportCommitsRecordsBeforeReadError(t *testing.T) {
	fixture := newImportFixture(t)
	readErr := errors.New("input/output error")
	source := io.MultiReader(bytes.NewReader(marctest.EncodeFile(newILSRecords(3)...)), iotest.ErrReader(readErr))

	_, err := fixture.importSource(t.Context(), source)

	assert.ErrorIs(t, err, readErr)
	assert.Len(t, fixture.listTitleIDs(), 3)
}

func TestSecondImportCompletesInterruptedOne(t *testing.T) {
	fixture := newImportFixture(t)
	records := newILSRecords(600)
	ctx, cancel := context.WithCancel(t.Context())
	fixture.onProgress = cancel
	interrupted, err := fixture.importSource(ctx, bytes.NewReader(marctest.EncodeFile(records...)))
	require.ErrorIs(t, err, context.Canceled)

	counts := fixture.importRecords(records...)

	assert.Equal(t, catalog.ImportCounts{AddedCount: 500}, interrupted)
	assert.Equal(t, catalog.ImportCounts{AddedCount: 100, UnchangedCount: 500}, counts)
}
