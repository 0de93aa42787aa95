package catalogsync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"leselicht/server/internal/domain"
)

const (
	// The weekly full harvest starts at a time when the ILS is idle.
	fullHarvestWeekday = time.Sunday
	fullHarvestHour    = 1
	// rejectedHarvestDelay keeps a rejected harvest from being repeated without a pause.
	rejectedHarvestDelay = 6 * time.Hour
	// A harvest may lack this many titles, or this share of them, without the ILS reporting them as deleted.
	maxUnseenCount   = 10
	maxUnseenPercent = 20
)

// ErrMassDeletion means that a full harvest lacked so many titles that they were kept.
var ErrMassDeletion = errors.New("full harvest is suspiciously incomplete")

// startFullHarvest drops the backlog, whose changes the harvest includes.
func (r *run) startFullHarvest(ctx context.Context) error {
	generation, err := r.Mirror.StartGeneration(ctx)
	if err != nil {
		return err
	}
	r.Logger.Info("full harvest started")
	r.state.FullHarvest, r.state.BacklogCursors = &domain.FullHarvest{Generation: generation}, nil
	return r.saveState(ctx)
}

func (r *run) harvestCatalogPage(ctx context.Context, lookups *transferLookups) error {
	harvest := r.state.FullHarvest
	requestedAt := r.Now()
	page, err := r.harvestPage(ctx, domain.HarvestRequest{Cursor: harvest.Cursor}, lookups)
	if errors.Is(err, domain.ErrCursorExpired) {
		harvest.Cursor = ""
	}
	if err != nil {
		return fmt.Errorf("full harvest: %w", err)
	}
	if r.state.Checkpoint.IsZero() {
		r.state.Checkpoint, r.state.RefreshedAt = page.ILSTime, requestedAt
	}
	if page.NextCursor == "" {
		return r.finishFullHarvest(ctx)
	}
	harvest.Cursor = page.NextCursor
	return nil
}

// finishFullHarvest deletes the titles that the harvest did not list, unless they are suspiciously many.
func (r *run) finishFullHarvest(ctx context.Context) error {
	generation := r.state.FullHarvest.Generation
	unseenCount, totalCount, err := r.Mirror.CountUnseenTitles(ctx, generation)
	if err != nil {
		return err
	}
	if isMassDeletion(unseenCount, totalCount) && !r.options.AllowMassDeletion {
		r.state.FullHarvest, r.state.NextFullHarvestAt = nil, r.Now().Add(rejectedHarvestDelay)
		err := fmt.Errorf("%w: it lacks %d of %d titles, which were kept; if the ILS really has them no more, "+
			"run `leselicht sync --full --allow-mass-deletion`", ErrMassDeletion, unseenCount, totalCount)
		r.Alerter.RaiseAlert(ctx, newHarvestRejectedAlert(err))
		return err
	}
	deletedCount, err := r.Mirror.DeleteUnseenTitles(ctx, generation)
	r.summary.DeletedCount += deletedCount
	if err != nil {
		return err
	}
	r.state.FullHarvest, r.state.NextFullHarvestAt = nil, getNextFullHarvestTime(r.Now().In(r.Location))
	r.Alerter.ResolveAlert(ctx, newHarvestAcceptedAlert())
	r.Logger.Info("full harvest finished", "title_count", totalCount-deletedCount)
	return nil
}

func isMassDeletion(unseenCount, totalCount int) bool {
	if unseenCount > 0 && unseenCount == totalCount {
		return true
	}
	return unseenCount > maxUnseenCount && unseenCount*100 > totalCount*maxUnseenPercent
}

// getNextFullHarvestTime returns the first weekly start after now, in now's time zone.
func getNextFullHarvestTime(now time.Time) time.Time {
	next := time.Date(now.Year(), now.Month(), now.Day(), fullHarvestHour, 0, 0, 0, now.Location())
	for next.Weekday() != fullHarvestWeekday || !next.After(now) {
		next = next.AddDate(0, 0, 1)
	}
	return next
}
