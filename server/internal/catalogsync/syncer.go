// Package catalogsync keeps the catalog mirror and the branch list in step with the ILS.
//
// All work runs in sequence under one lock, so an older reading never overwrites a newer one.
// A full harvest, and a backlog of changes, pauses regularly for a refresh, which reads the changes and the hold shelf.
package catalogsync

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"leselicht/server/internal/domain"
)

const lockName = "catalog-sync"

// StateStore persists the state between runs and replicas.
type StateStore interface {
	GetSyncState(ctx context.Context) (domain.SyncState, error)
	SaveSyncState(ctx context.Context, state domain.SyncState) error
}

// BranchStore persists the ILS's branches.
type BranchStore interface {
	SaveBranches(ctx context.Context, branches []domain.Branch) error
}

// Mirror is the catalog mirror.
type Mirror interface {
	domain.CatalogReader
	domain.CatalogWriter
}

// Syncer runs the sync.
type Syncer struct {
	Source   domain.CatalogSource
	Mirror   Mirror
	States   StateStore
	Branches BranchStore
	Locker   domain.Locker
	Alerter  domain.OperatorAlerter
	Logger   *slog.Logger
	Now      func() time.Time
	// Location is the library's time zone.
	Location *time.Location
}

// Options are an operator's choices for one run.
type Options struct {
	// Full starts a new full harvest, even if none is due or one is in progress.
	Full bool
	// AllowMassDeletion accepts a full harvest that lacks much of the mirror.
	AllowMassDeletion bool
	// OnProgress, if set, is called after each page of a full harvest or a backlog.
	OnProgress func(Summary)
}

// Summary counts what a run has done.
type Summary struct {
	AddedCount     int
	UpdatedCount   int
	UnchangedCount int
	DeletedCount   int
	// SkippedCount counts the records that could not be read.
	SkippedCount int
}

// run is one execution under the lock.
type run struct {
	*Syncer
	options Options
	state   domain.SyncState
	summary Summary
	// reservedCopies is the hold shelf as of the last refresh, by title id.
	reservedCopies map[string]domain.Allocations
}

// Run waits for the lock and brings the branches and the mirror up to date.
// After a failure the mirror keeps its titles, and the next run continues where this one stopped.
func (s *Syncer) Run(ctx context.Context, options Options) (Summary, error) {
	release, err := s.Locker.AcquireLock(ctx, lockName)
	if err != nil {
		return Summary{}, err
	}
	defer release()
	return s.runLocked(ctx, options, true)
}

// RunScheduled does the work that is due, unless another process is already syncing.
func (s *Syncer) RunScheduled(ctx context.Context) error {
	release, err := s.Locker.TryLock(ctx, lockName)
	if errors.Is(err, domain.ErrLockBusy) {
		return nil
	}
	if err != nil {
		return err
	}
	defer release()
	_, err = s.runLocked(ctx, Options{}, false)
	return err
}

func (s *Syncer) runLocked(ctx context.Context, options Options, forceBranchSync bool) (Summary, error) {
	state, err := s.States.GetSyncState(ctx)
	if err != nil {
		return Summary{}, err
	}
	if state.Transfers == nil {
		state.Transfers = map[string]domain.Allocations{}
	}
	r := &run{Syncer: s, options: options, state: state}
	var branchErr error
	if forceBranchSync || r.isDue(state.NextBranchSyncAt) {
		branchErr = r.syncBranches(ctx)
	}
	runErr := errors.Join(branchErr, r.syncCatalog(ctx))
	if ctx.Err() != nil {
		return r.summary, runErr
	}
	return r.summary, errors.Join(runErr, r.recordOutcome(ctx, runErr))
}

func (r *run) syncCatalog(ctx context.Context) error {
	if r.options.Full || r.state.FullHarvest == nil && r.isDue(r.state.NextFullHarvestAt) {
		if err := r.startFullHarvest(ctx); err != nil {
			return err
		}
	}
	if err := r.refreshMirror(ctx); err != nil {
		return err
	}
	return r.harvestPendingPages(ctx)
}

// harvestPendingPages reads the backlog and then the full harvest. It saves the cursors after each
// page, so that a later run resumes there.
func (r *run) harvestPendingPages(ctx context.Context) error {
	var backlogLookups, catalogLookups transferLookups
	nextRefreshAt := r.Now().Add(refreshInterval)
	for {
		var err error
		switch {
		case len(r.state.BacklogCursors) > 0:
			err = r.harvestBacklogPage(ctx, &backlogLookups)
		case r.state.FullHarvest != nil:
			err = r.harvestCatalogPage(ctx, &catalogLookups)
		default:
			return nil
		}
		if err != nil {
			return err
		}
		if err := r.recordProgress(ctx); err != nil {
			return err
		}
		if r.isDue(nextRefreshAt) {
			if err := r.refreshMirror(ctx); err != nil {
				return err
			}
			nextRefreshAt = r.Now().Add(refreshInterval)
		}
	}
}

func (r *run) recordProgress(ctx context.Context) error {
	if r.options.OnProgress != nil {
		r.options.OnProgress(r.summary)
	}
	// An earlier failure is over once a harvest advances, although this run may last for an hour.
	if !r.state.FailingSince.IsZero() {
		r.recordSuccess(ctx)
	}
	return r.saveState(ctx)
}

func (r *run) isDue(dueAt time.Time) bool {
	return !r.Now().Before(dueAt)
}

func (r *run) saveState(ctx context.Context) error {
	return r.States.SaveSyncState(ctx, r.state)
}
