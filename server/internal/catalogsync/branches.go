package catalogsync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"leselicht/server/internal/domain"
)

const (
	branchSyncInterval = 15 * time.Minute
	// closedDateHorizonDays is how far ahead the ILS's calendar is read.
	closedDateHorizonDays = 180
)

func (r *run) syncBranches(ctx context.Context) error {
	today := domain.NewDate(r.Now(), r.Location)
	branches, err := r.Source.ListBranches(ctx, today, today.AddDays(closedDateHorizonDays))
	if err != nil {
		return fmt.Errorf("read the branches: %w", err)
	}
	if len(branches) == 0 {
		return errors.New("the ILS lists no branches; the stored ones were kept")
	}
	if err := r.Branches.SaveBranches(ctx, branches); err != nil {
		return err
	}
	r.state.NextBranchSyncAt = r.Now().Add(branchSyncInterval)
	return nil
}
