package catalogsync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/domain"
)

func TestRefreshShowsATransfer(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.koha.UpdateCopy(item.ID, func(item *fakekoha.Copy) { item.TransferTo = "NORD" })

	f.mustRunScheduled()

	assert.Equal(t, domain.CopyInTransit, f.getCopyStatus(item))
}

func TestRefreshShowsTheArrivalOfATransfer(t *testing.T) {
	f := newFixture(t)
	item := f.koha.AddCopy(fakekoha.Copy{TransferTo: "NORD"})
	f.mustRunScheduled()
	f.koha.UpdateCopy(item.ID, func(item *fakekoha.Copy) { item.TransferTo = "" })

	f.mustRunScheduled()

	assert.Equal(t, domain.CopyAvailable, f.getCopyStatus(item))
}

func TestRefreshShowsTheCancellationOfATransfer(t *testing.T) {
	f := newFixture(t)
	item := f.koha.AddCopy(fakekoha.Copy{TransferTo: "NORD"})
	f.mustRunScheduled()
	f.koha.CancelTransfer(item.ID)

	f.mustRunScheduled()

	assert.Equal(t, domain.CopyAvailable, f.getCopyStatus(item))
}

func TestRefreshesTakeTurnsAtManyTransfers(t *testing.T) {
	f := newFixture(t)
	var lastItem fakekoha.Copy
	for titleID := fakekoha.ID(101); titleID <= 130; titleID++ {
		f.koha.AddTitle(fakekoha.Title{ID: titleID})
		lastItem = f.koha.AddCopy(fakekoha.Copy{TitleID: titleID, TransferTo: "NORD"})
	}
	f.mustRunScheduled()
	f.koha.CancelTransfer(lastItem.ID)

	f.mustRunScheduled()
	f.mustRunScheduled()

	assert.Equal(t, domain.CopyAvailable, f.getCopyStatus(lastItem))
}

func TestFailingTransferLookupDoesNotBlockOtherChanges(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Route: fakekoha.RouteBiblioItems})
	f.addCopies(3)
	f.koha.CheckOut(f.koha.AddMember(fakekoha.Member{}).ID, item.ID)

	f.mustRunScheduled()

	assert.Equal(t, domain.CopyOnLoan, f.getCopyStatus(item))
}

func TestFailedTransferLookupIsRepeated(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.koha.UpdateCopy(item.ID, func(item *fakekoha.Copy) { item.TransferTo = "NORD" })
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Route: fakekoha.RouteBiblioItems})
	f.mustRunScheduled()
	f.koha.ClearFaults()

	f.mustRunScheduled()

	assert.Equal(t, domain.CopyInTransit, f.getCopyStatus(item))
}

func TestTransferLookupsStopAfterRepeatedFailures(t *testing.T) {
	f := newFixture(t)
	f.addCopies(10)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Route: fakekoha.RouteBiblioItems})

	f.mustRunScheduled()

	assert.Equal(t, 3, f.koha.CountCalls(fakekoha.RouteBiblioItems))
}
