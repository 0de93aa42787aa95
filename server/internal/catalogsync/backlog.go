package catalogsync

import (
	"context"
	"errors"
	"fmt"

	"leselicht/server/internal/domain"
)

// harvestBacklogPage reads one page of the oldest unfinished list of changes.
// Only a full harvest can replace a list whose cursor has expired, because the checkpoint has moved on.
func (r *run) harvestBacklogPage(ctx context.Context, lookups *transferLookups) error {
	page, err := r.harvestPage(ctx, domain.HarvestRequest{Cursor: r.state.BacklogCursors[0]}, lookups)
	switch {
	case errors.Is(err, domain.ErrCursorExpired):
		return r.startFullHarvest(ctx)
	case err != nil:
		return fmt.Errorf("harvest the backlog of changes: %w", err)
	case page.NextCursor == "":
		r.state.BacklogCursors = r.state.BacklogCursors[1:]
	default:
		r.state.BacklogCursors[0] = page.NextCursor
	}
	return nil
}
