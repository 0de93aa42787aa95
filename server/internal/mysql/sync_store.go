package mysql

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"time"

	"leselicht/server/internal/domain"
)

// SyncStore holds the state of the catalog sync.
type SyncStore struct {
	database *Database
}

// NewSyncStore returns the store in a migrated database.
func NewSyncStore(database *Database) *SyncStore {
	return &SyncStore{database: database}
}

// GetSyncStatus returns the zero status before the first run.
func (s *SyncStore) GetSyncStatus(ctx context.Context) (domain.SyncStatus, error) {
	var refreshedAt, failingSince sql.NullTime
	row := s.database.QueryRowContext(ctx, "SELECT refreshed_at, failing_since FROM sync_state")
	if err := row.Scan(&refreshedAt, &failingSince); err != nil {
		return domain.SyncStatus{}, fmt.Errorf("select the sync status: %w", err)
	}
	return domain.SyncStatus{RefreshedAt: refreshedAt.Time, FailingSince: failingSince.Time}, nil
}

// GetSyncState returns the zero state before the first run.
func (s *SyncStore) GetSyncState(ctx context.Context) (domain.SyncState, error) {
	status, err := s.GetSyncStatus(ctx)
	if err != nil {
		return domain.SyncState{}, err
	}
	var stateJSON []byte
	if err := s.database.GetContext(ctx, &stateJSON, "SELECT state_json FROM sync_state"); err != nil {
		return domain.SyncState{}, fmt.Errorf("select the sync state: %w", err)
	}
	state := domain.SyncState{SyncStatus: status}
	if err := json.Unmarshal(stateJSON, &state); err != nil {
		return domain.SyncState{}, fmt.Errorf("decode the sync state: %w", err)
	}
	return state, nil
}

// SaveSyncState replaces the state.
func (s *SyncStore) SaveSyncState(ctx context.Context, state domain.SyncState) error {
	stateJSON, err := json.Marshal(state)
	if err != nil {
		return fmt.Errorf("encode the sync state: %w", err)
	}
	_, err = s.database.ExecContext(ctx, "UPDATE sync_state SET refreshed_at = ?, failing_since = ?, state_json = ?",
		toNullTime(state.RefreshedAt), toNullTime(state.FailingSince), stateJSON)
	if err != nil {
		return fmt.Errorf("update the sync state: %w", err)
	}
	return nil
}

func toNullTime(instant time.Time) sql.NullTime {
	return sql.NullTime{Time: instant, Valid: !instant.IsZero()}
}
