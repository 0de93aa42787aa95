package catalogsync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/catalogsync"
	"leselicht/server/internal/domain"
)

func TestFullHarvestPassesARecordThatBreaksItsPage(t *testing.T) {
	f := newFixture(t)
	f.addCopies(2)
	f.koha.AddTitle(fakekoha.Title{BreaksOAI: true})
	f.addCopies(2)

	summary, err := f.syncer.Run(t.Context(), catalogsync.Options{})

	require.NoError(t, err)
	assert.Equal(t, catalogsync.Summary{AddedCount: 4, SkippedCount: 1}, summary)
}

func TestRefreshPassesARecordThatBreaksItsPage(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.koha.AddTitle(fakekoha.Title{BreaksOAI: true})
	f.koha.CheckOut(f.koha.AddMember(fakekoha.Member{}).ID, item.ID)

	f.mustRunScheduled()

	assert.Equal(t, domain.CopyOnLoan, f.getCopyStatus(item))
}

func TestRefreshRemovesADeletedTitleOnABrokenPage(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.koha.AddTitle(fakekoha.Title{BreaksOAI: true})
	f.koha.DeleteTitle(item.TitleID)

	f.mustRunScheduled()

	assert.Empty(t, f.listTitleIDs())
}

func TestPageWhoseRecordsAllFailIsAnOutage(t *testing.T) {
	f := newFixture(t)
	for range pageSize {
		f.koha.AddTitle(fakekoha.Title{BreaksOAI: true})
	}

	err := f.runScheduled()

	assert.Equal(t, domain.CodeILSUnavailable, domain.GetErrorCode(err))
}

func TestHarvestTakesTheIDFromTheIdentifier(t *testing.T) {
	f := newFixture(t)
	title := f.koha.AddTitle(fakekoha.Title{Fields: []fakekoha.Field{fakekoha.DataField("999", "  ", "c", "4711")}})

	f.mustRunScheduled()

	assert.True(t, f.getRecord(title.ID).Title.LinkedToILS)
}
