package catalogsync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/domain"
)

// newSyncedFixture returns a mirror that holds one available copy.
func newSyncedFixture(t *testing.T) (*fixture, fakekoha.Copy) {
	t.Helper()
	f := newFixture(t)
	item := f.addCopies(1)[0]
	f.mustRunScheduled()
	return f, item
}

func TestRefreshAddsANewTitle(t *testing.T) {
	f, _ := newSyncedFixture(t)
	title := f.koha.AddTitle(fakekoha.Title{Title: "Es"})

	f.mustRunScheduled()

	assert.Equal(t, "Es", f.getRecord(title.ID).Title.Title)
}

func TestRefreshRemovesADeletedTitle(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.koha.DeleteTitle(item.TitleID)

	f.mustRunScheduled()

	assert.Empty(t, f.listTitleIDs())
}

func TestRefreshRemovesASuppressedTitle(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.koha.UpdateTitle(item.TitleID, func(title *fakekoha.Title) { title.Suppressed = true })

	f.mustRunScheduled()

	assert.Empty(t, f.listTitleIDs())
}

func TestRefreshShowsACheckOut(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.koha.CheckOut(f.koha.AddMember(fakekoha.Member{}).ID, item.ID)

	f.mustRunScheduled()

	assert.Equal(t, domain.CopyOnLoan, f.getCopyStatus(item))
}

func TestRefreshShowsACopyOnTheHoldShelf(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.putOnHoldShelf(item)

	f.mustRunScheduled()

	assert.Equal(t, domain.CopyReserved, f.getCopyStatus(item))
}

func TestRefreshFreesTheCopyOfACancelledReservationAfterARestart(t *testing.T) {
	f, item := newSyncedFixture(t)
	hold := f.putOnHoldShelf(item)
	f.mustRunScheduled()
	f.mustRunScheduled()
	f.koha.CancelHold(hold.ID)
	f.restartSyncer()

	f.mustRunScheduled()

	assert.Equal(t, domain.CopyAvailable, f.getCopyStatus(item))
}

func TestHarvestedRecordKeepsItsHoldShelfStatus(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.putOnHoldShelf(item)

	require.NoError(t, f.runFullHarvest())

	assert.Equal(t, domain.CopyReserved, f.getCopyStatus(item))
}

func TestIncompleteHoldListChangesNoStatus(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.putOnHoldShelf(item)
	f.mustRunScheduled()
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultMissingRow, Route: fakekoha.RouteHolds})

	err := f.runScheduled()

	require.ErrorIs(t, err, domain.ErrIncompleteList)
	assert.Equal(t, domain.CopyReserved, f.getCopyStatus(item))
}

func TestRefreshRepeatsTheChangesOfAFailedRun(t *testing.T) {
	f, _ := newSyncedFixture(t)
	f.addCopies(3)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Route: fakekoha.RouteOAI, Page: 2})
	require.Error(t, f.runScheduled())
	f.koha.ClearFaults()

	f.mustRunScheduled()

	assert.Len(t, f.listTitleIDs(), 4)
}

func TestRefreshWithoutChangesTakesTwoCalls(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.putOnHoldShelf(item)
	f.mustRunScheduled()
	f.mustRunScheduled()
	f.koha.ResetCalls()

	f.mustRunScheduled()

	assert.Equal(t, 2, f.koha.CountCalls())
}

func TestFailingBranchListDoesNotBlockTheCatalog(t *testing.T) {
	f := newFixture(t)
	f.addCopies(1)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Route: fakekoha.RouteLibraries})

	err := f.runScheduled()

	require.ErrorContains(t, err, "read the branches")
	assert.Len(t, f.listTitleIDs(), 1)
}
