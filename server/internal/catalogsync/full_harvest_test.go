package catalogsync_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/catalogsync"
	"leselicht/server/internal/domain"
)

func TestFirstRunHarvestsEveryPage(t *testing.T) {
	f := newFixture(t)
	f.addCopies(5)

	summary, err := f.syncer.Run(t.Context(), catalogsync.Options{})

	require.NoError(t, err)
	assert.Equal(t, catalogsync.Summary{AddedCount: 5}, summary)
	assert.Len(t, f.listTitleIDs(), 5)
}

func TestFullHarvestResumesAtTheInterruptedPage(t *testing.T) {
	f := newFixture(t)
	f.addCopies(5)
	f.clock.Advance(time.Hour)
	ctx, interrupt := context.WithCancel(t.Context())
	defer interrupt()
	_, err := f.syncer.Run(ctx, catalogsync.Options{OnProgress: func(summary catalogsync.Summary) {
		if summary.AddedCount == 2*pageSize {
			interrupt()
		}
	}})
	require.ErrorIs(t, err, context.Canceled)
	secondPageToken := f.listResumptionTokens()[1]
	f.koha.ResetCalls()
	f.restartSyncer()

	f.mustRunScheduled()

	assert.Equal(t, secondPageToken, f.listResumptionTokens()[0])
	assert.Len(t, f.listTitleIDs(), 5)
}

func TestFullHarvestStartsOverAfterItsCursorExpires(t *testing.T) {
	f := newFixture(t)
	f.addCopies(5)
	f.expireNextCursor()
	require.ErrorIs(t, f.runScheduled(), domain.ErrCursorExpired)
	f.koha.ResetCalls()

	f.mustRunScheduled()

	assert.Empty(t, f.listResumptionTokens()[0])
	assert.Len(t, f.listTitleIDs(), 5)
}

func TestTitleDeletedDuringAFullHarvestHidesNoOtherTitle(t *testing.T) {
	f := newFixture(t)
	firstCopy := f.addCopies(5)[0]
	isDeleted := false
	f.slowDownResumedPages(func() error {
		if !isDeleted {
			isDeleted = true
			f.koha.DeleteTitle(firstCopy.TitleID)
		}
		return nil
	})

	f.mustRunScheduled()

	assert.Equal(t, []string{"2", "3", "4", "5"}, f.listTitleIDs())
}

func TestFailedFullHarvestKeepsTheCatalog(t *testing.T) {
	for _, kind := range []fakekoha.FaultKind{fakekoha.FaultDown, fakekoha.FaultHTML, fakekoha.FaultStatus, fakekoha.FaultTruncated} {
		t.Run(string(kind), func(t *testing.T) {
			f := newFixture(t)
			f.addCopies(5)
			f.mustRunScheduled()
			f.koha.AddFault(fakekoha.Fault{Kind: kind, Route: fakekoha.RouteOAI, Page: 2})

			err := f.runFullHarvest()

			assert.Equal(t, domain.CodeILSUnavailable, domain.GetErrorCode(err))
			assert.Len(t, f.listTitleIDs(), 5)
		})
	}
}

func TestEmptyFullHarvestKeepsTheCatalog(t *testing.T) {
	f := newFixture(t)
	f.addCopies(3)
	f.mustRunScheduled()
	f.connectToNewKoha()

	err := f.runFullHarvest()

	require.ErrorIs(t, err, catalogsync.ErrMassDeletion)
	assert.Len(t, f.listTitleIDs(), 3)
}

func TestFullHarvestThatLacksManyTitlesKeepsThem(t *testing.T) {
	f := newFixture(t)
	f.addCopies(12)
	f.mustRunScheduled()
	f.connectToNewKoha()
	f.addCopies(1)

	err := f.runFullHarvest()

	require.ErrorIs(t, err, catalogsync.ErrMassDeletion)
	assert.Len(t, f.listTitleIDs(), 12)
}

func TestRejectedFullHarvestIsNotRepeatedAtOnce(t *testing.T) {
	f := newFixture(t)
	f.addCopies(1)
	f.mustRunScheduled()
	f.connectToNewKoha()
	require.Error(t, f.runFullHarvest())
	f.koha.ResetCalls()

	f.mustRunScheduled()

	assert.Empty(t, f.listResumptionTokens())
}

func TestOperatorCanAllowMassDeletion(t *testing.T) {
	f := newFixture(t)
	f.addCopies(3)
	f.mustRunScheduled()
	f.connectToNewKoha()

	_, err := f.syncer.Run(t.Context(), catalogsync.Options{Full: true, AllowMassDeletion: true})

	require.NoError(t, err)
	assert.Empty(t, f.listTitleIDs())
}

func TestFullHarvestDeletesAFewTitlesThatTheILSNoLongerLists(t *testing.T) {
	f := newFixture(t)
	f.addCopies(3)
	f.mustRunScheduled()
	f.connectToNewKoha()
	f.addCopies(2)

	require.NoError(t, f.runFullHarvest())

	assert.Len(t, f.listTitleIDs(), 2)
}

func TestFullHarvestKeepsTheLastReadableVersionOfARecord(t *testing.T) {
	f := newFixture(t)
	title := f.koha.AddTitle(fakekoha.Title{Title: "Es"})
	f.addCopies(1)
	f.mustRunScheduled()
	f.koha.UpdateTitle(title.ID, func(title *fakekoha.Title) { title.Title = " " })

	require.NoError(t, f.runFullHarvest())

	assert.Equal(t, "Es", f.getRecord(title.ID).Title.Title)
}

func TestWeeklyFullHarvestRemovesACopyHiddenWithoutADatestamp(t *testing.T) {
	f := newFixture(t)
	visible := f.koha.AddCopy(fakekoha.Copy{Barcode: "VISIBLE"})
	hidden := f.koha.AddCopy(fakekoha.Copy{TitleID: visible.TitleID})
	f.mustRunScheduled()
	f.koha.SetCopyHidden(hidden.ID, true)
	f.clock.Advance(week)

	f.mustRunScheduled()

	copies := f.getRecord(visible.TitleID).Copies
	require.Len(t, copies, 1)
	assert.Equal(t, "VISIBLE", copies[0].ID)
}

func TestLongFullHarvestKeepsAvailabilityCurrent(t *testing.T) {
	f := newFixture(t)
	firstCopy := f.addCopies(5)[0]
	member := f.koha.AddMember(fakekoha.Member{})

	_, err := f.syncer.Run(t.Context(), catalogsync.Options{OnProgress: func(summary catalogsync.Summary) {
		f.clock.Advance(time.Minute)
		if summary.AddedCount == pageSize {
			f.koha.CheckOut(member.ID, firstCopy.ID)
		}
	}})

	require.NoError(t, err)
	assert.Equal(t, domain.CopyOnLoan, f.getCopyStatus(firstCopy))
}

func TestScheduledRunYieldsToTheLockHolder(t *testing.T) {
	f := newFixture(t)
	gate := f.koha.AddGate(fakekoha.RouteOAI)
	firstRun := make(chan error)
	go func() { firstRun <- f.runFullHarvest() }()
	gate.WaitForRequests(t, 1)
	f.koha.ResetCalls()

	f.mustRunScheduled()

	assert.Zero(t, f.koha.CountCalls())
	gate.Release()
	require.NoError(t, <-firstRun)
}
