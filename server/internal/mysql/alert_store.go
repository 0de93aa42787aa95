package mysql

import (
	"context"
	"time"
)

// AlertStore implements alert.Store.
type AlertStore struct {
	database *Database
}

// NewAlertStore returns the store for the operator_alerts table.
func NewAlertStore(database *Database) *AlertStore {
	return &AlertStore{database: database}
}

// InsertAlertKey reports whether the key was absent.
func (s *AlertStore) InsertAlertKey(ctx context.Context, key string, raisedAt time.Time) (bool, error) {
	rowCount, err := s.database.countAffectedRows(ctx,
		"INSERT IGNORE INTO operator_alerts (alert_key, raised_at) VALUES (?, ?)", key, raisedAt)
	return rowCount == 1, err
}

// DeleteAlertKey reports whether the key was present.
func (s *AlertStore) DeleteAlertKey(ctx context.Context, key string) (bool, error) {
	rowCount, err := s.database.countAffectedRows(ctx, "DELETE FROM operator_alerts WHERE alert_key = ?", key)
	return rowCount == 1, err
}

// PurgeAlertKeys deletes the keys raised before cutoff, so that a lasting condition is reported again.
func (s *AlertStore) PurgeAlertKeys(ctx context.Context, cutoff time.Time) error {
	_, err := s.database.ExecContext(ctx, "DELETE FROM operator_alerts WHERE raised_at < ?", cutoff)
	return err
}
