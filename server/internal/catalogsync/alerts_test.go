package catalogsync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
)

func (f *fixture) failScheduledRuns(runCount int) {
	f.t.Helper()
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus})
	for range runCount {
		require.Error(f.t, f.runScheduled())
	}
	f.koha.ClearFaults()
}

func TestShortOutageSendsNoAlert(t *testing.T) {
	f, _ := newSyncedFixture(t)
	f.failScheduledRuns(5)

	f.mustRunScheduled()

	assert.Empty(t, f.mailbox.subjects)
}

func TestLongOutageSendsOneAlertAndOneRecovery(t *testing.T) {
	f, _ := newSyncedFixture(t)
	f.failScheduledRuns(18)

	f.mustRunScheduled()
	f.mustRunScheduled()

	assert.Equal(t, []string{"Catalog sync keeps failing", "Catalog sync has recovered"}, f.mailbox.subjects)
}

func TestRejectedFullHarvestSendsAnAlertAtOnce(t *testing.T) {
	f, _ := newSyncedFixture(t)
	f.connectToNewKoha()

	require.Error(t, f.runFullHarvest())

	assert.Equal(t, []string{"Full catalog harvest was rejected"}, f.mailbox.subjects)
}
