package catalog

import (
	"context"
	"sync"

	"leselicht/server/internal/domain"
)

// CopyBranchReader is the part of the mirror that CopyBranches reads.
type CopyBranchReader interface {
	GetMirrorState(ctx context.Context) (domain.MirrorState, error)
	ListCopyBranchIDs(ctx context.Context) ([]string, error)
}

// CopyBranches is the BranchLister of a server without an ILS: the branches that the imported copies name.
type CopyBranches struct {
	Mirror CopyBranchReader

	mutex        sync.Mutex
	scannedState domain.MirrorState
	branches     []domain.Branch
}

// ListBranches scans the mirror again only after it has changed.
func (c *CopyBranches) ListBranches(ctx context.Context) ([]domain.Branch, error) {
	state, err := c.Mirror.GetMirrorState(ctx)
	if err != nil {
		return nil, err
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if state.MirrorID == c.scannedState.MirrorID && state.Revision <= c.scannedState.Revision {
		return c.branches, nil
	}
	branchIDs, err := c.Mirror.ListCopyBranchIDs(ctx)
	if err != nil {
		return nil, err
	}
	c.scannedState, c.branches = state, make([]domain.Branch, len(branchIDs))
	for index, branchID := range branchIDs {
		c.branches[index] = domain.Branch{ID: branchID, Name: branchID}
	}
	return c.branches, nil
}
