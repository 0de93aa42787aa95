package catalog

import (
	"cmp"
	"context"
	"slices"
	"time"

	"leselicht/server/internal/domain"
)

// BranchLister supplies the branches before the operator's settings apply.
type BranchLister interface {
	ListBranches(ctx context.Context) ([]domain.Branch, error)
}

// BranchDirectory describes the library's branches without calling the ILS.
type BranchDirectory struct {
	Stored BranchLister
	// Imported replaces Stored in ListBranches on a server without an ILS. Otherwise it is nil.
	Imported BranchLister
	Settings domain.BranchSettings
	// Location is the library's time zone.
	Location *time.Location
	Now      func() time.Time
}

// ListBranches returns the branches that are not hidden, with their current and future closing periods.
// Those of Settings come first, in its order.
func (d *BranchDirectory) ListBranches(ctx context.Context) ([]domain.Branch, error) {
	branches, err := d.listAllBranches(ctx, cmp.Or(d.Imported, d.Stored))
	if err != nil {
		return nil, err
	}
	branches = slices.DeleteFunc(branches, func(branch domain.Branch) bool { return branch.Hidden })
	today := domain.NewDate(d.Now(), d.Location)
	for index, branch := range branches {
		branch.ClosingPeriods = slices.Concat(branch.ClosingPeriods, d.Settings.ClosingPeriods)
		branches[index].ClosingPeriods = listClosingPeriods(branch, today)
	}
	return branches, nil
}

// GetBranchNames returns the names by branch id, hidden branches included. A copy can name a branch that it lacks.
func (d *BranchDirectory) GetBranchNames(ctx context.Context) (map[string]string, error) {
	branches, err := d.listAllBranches(ctx, d.Stored)
	if err != nil {
		return nil, err
	}
	names := make(map[string]string, len(branches))
	for _, branch := range branches {
		names[branch.ID] = branch.Name
	}
	return names, nil
}

func (d *BranchDirectory) listAllBranches(ctx context.Context, source BranchLister) ([]domain.Branch, error) {
	sourceBranches, err := source.ListBranches(ctx)
	if err != nil {
		return nil, err
	}
	remaining := slices.SortedFunc(slices.Values(sourceBranches), func(a, b domain.Branch) int { return cmp.Compare(a.Name, b.Name) })
	var branches []domain.Branch
	for _, override := range d.Settings.Overrides {
		branch := domain.Branch{ID: override.ID, Name: override.ID}
		if index := slices.IndexFunc(remaining, func(other domain.Branch) bool { return other.ID == override.ID }); index >= 0 {
			branch = remaining[index]
			remaining = slices.Delete(remaining, index, index+1)
		}
		branches = append(branches, applyOverride(branch, override))
	}
	return append(branches, remaining...), nil
}

func applyOverride(branch domain.Branch, override domain.BranchOverride) domain.Branch {
	branch.Name = cmp.Or(override.Name, branch.Name)
	branch.Address = cmp.Or(override.Address, branch.Address)
	branch.Phone = cmp.Or(override.Phone, branch.Phone)
	branch.Email = cmp.Or(override.Email, branch.Email)
	branch.ClosingPeriods = override.ClosingPeriods
	if override.Hidden != nil {
		branch.Hidden = *override.Hidden
	}
	if len(override.OpeningHours) > 0 {
		branch.OpeningHours = override.OpeningHours
	}
	return branch
}
