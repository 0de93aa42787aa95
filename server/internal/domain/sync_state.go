package domain

import "time"

// SyncStatus tells how current the catalog mirror is.
type SyncStatus struct {
	// RefreshedAt is when the last successful read of the ILS's changes began, or zero.
	RefreshedAt time.Time
	// FailingSince is the time of the first failed run after the last successful one, or zero.
	FailingSince time.Time
}

// SyncState is what one sync run leaves for the next. The JSON form is stored in MySQL.
type SyncState struct {
	SyncStatus `json:"-"`
	// Checkpoint is the time, on the ILS's clock, up to which the mirror has all changes.
	Checkpoint time.Time `json:"checkpoint,omitzero"`
	// FullHarvest is nil unless a full harvest is in progress.
	FullHarvest       *FullHarvest `json:"fullHarvest,omitempty"`
	NextFullHarvestAt time.Time    `json:"nextFullHarvestAt,omitzero"`
	NextBranchSyncAt  time.Time    `json:"nextBranchSyncAt,omitzero"`
	// ReservedTitleIDs include every title for which the mirror can hold a reservation's allocation.
	ReservedTitleIDs []string `json:"reservedTitleIds,omitempty"`
	// Transfers holds, by title id, the copies in transit, which the ILS cannot list in bulk.
	Transfers map[string]Allocations `json:"transfers,omitempty"`
}

// FullHarvest is the position of a full harvest.
type FullHarvest struct {
	Generation int64  `json:"generation"`
	Cursor     string `json:"cursor,omitempty"`
}
