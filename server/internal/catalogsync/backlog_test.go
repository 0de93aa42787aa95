package catalogsync_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/mysql"
)

// slowDownResumedPages makes every page after a list's first one take a minute, and then calls onPage.
func (f *fixture) slowDownResumedPages(onPage func() error) {
	f.interceptPages(func(request domain.HarvestRequest) error {
		if request.Cursor == "" {
			return nil
		}
		f.clock.Advance(time.Minute)
		return onPage()
	})
}

// interruptBatchEdit leaves a run after two of the four pages of a batch of new titles.
func (f *fixture) interruptBatchEdit() {
	f.t.Helper()
	f.addCopies(4 * pageSize)
	pageCount := 1
	f.slowDownResumedPages(func() error {
		if pageCount++; pageCount > 2 {
			return context.DeadlineExceeded
		}
		return nil
	})
	require.ErrorIs(f.t, f.runScheduled(), context.DeadlineExceeded)
	f.restartSyncer()
}

func TestBatchEditKeepsAvailabilityCurrent(t *testing.T) {
	f, item := newSyncedFixture(t)
	f.addCopies(4 * pageSize)
	isCheckedOut := false
	f.slowDownResumedPages(func() error {
		if !isCheckedOut {
			isCheckedOut = true
			f.koha.CheckOut(f.koha.AddMember(fakekoha.Member{}).ID, item.ID)
		}
		return nil
	})

	f.mustRunScheduled()

	assert.Equal(t, domain.CopyOnLoan, f.getCopyStatus(item))
}

func TestInterruptedBatchEditIsCompleted(t *testing.T) {
	f, _ := newSyncedFixture(t)
	f.interruptBatchEdit()

	f.mustRunScheduled()

	assert.Len(t, f.listTitleIDs(), 1+4*pageSize)
}

func TestMirrorIsNotCurrentBeforeABatchEditIsRead(t *testing.T) {
	f, _ := newSyncedFixture(t)
	editedAt := f.clock.Now()

	f.interruptBatchEdit()

	status, err := mysql.NewSyncStore(f.database).GetSyncStatus(t.Context())
	require.NoError(t, err)
	assert.Less(t, status.RefreshedAt, editedAt.Add(time.Second))
}

func TestExpiredCursorOfABatchEditLosesNoChange(t *testing.T) {
	f, _ := newSyncedFixture(t)
	f.interruptBatchEdit()
	f.expireNextCursor()

	f.mustRunScheduled()

	assert.Len(t, f.listTitleIDs(), 1+4*pageSize)
}
