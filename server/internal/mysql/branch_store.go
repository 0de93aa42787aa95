package mysql

import (
	"context"
	"encoding/json"
	"fmt"

	"leselicht/server/internal/domain"
)

// BranchStore holds the ILS's branches.
type BranchStore struct {
	database *Database
}

// NewBranchStore returns the store in a migrated database.
func NewBranchStore(database *Database) *BranchStore {
	return &BranchStore{database: database}
}

// ListBranches returns the branches that were saved last.
func (s *BranchStore) ListBranches(ctx context.Context) ([]domain.Branch, error) {
	var branchesJSON []byte
	if err := s.database.GetContext(ctx, &branchesJSON, "SELECT branches_json FROM branch_list"); err != nil {
		return nil, fmt.Errorf("select the branches: %w", err)
	}
	var branches []domain.Branch
	if err := json.Unmarshal(branchesJSON, &branches); err != nil {
		return nil, fmt.Errorf("decode the branches: %w", err)
	}
	return branches, nil
}

// SaveBranches replaces all branches.
func (s *BranchStore) SaveBranches(ctx context.Context, branches []domain.Branch) error {
	branchesJSON, err := json.Marshal(branches)
	if err != nil {
		return fmt.Errorf("encode the branches: %w", err)
	}
	if _, err := s.database.ExecContext(ctx, "UPDATE branch_list SET branches_json = ?", branchesJSON); err != nil {
		return fmt.Errorf("update the branches: %w", err)
	}
	return nil
}

// ListCopyBranchIDs returns the ids of the branches that hold a copy. It scans the whole mirror.
func (m *CatalogMirror) ListCopyBranchIDs(ctx context.Context) ([]string, error) {
	var branchIDs []string
	err := m.database.SelectContext(ctx, &branchIDs, `
		SELECT DISTINCT copies.branch_id
		FROM catalog_titles, JSON_TABLE(CONVERT(copies_json USING utf8mb4), '$[*]' COLUMNS (
			branch_id VARCHAR(255) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin PATH '$.branchId')) AS copies
		WHERE copies.branch_id IS NOT NULL`)
	if err != nil {
		return nil, fmt.Errorf("select the branches of the copies: %w", err)
	}
	return branchIDs, nil
}
