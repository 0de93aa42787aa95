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
	// Checkpoint is the time, on the ILS's clock, up to which the mirror has all changes but those of BacklogCursors.
	Checkpoint time.Time `json:"checkpoint,omitzero"`
	// FullHarvest is nil unless a full harvest is in progress.
	FullHarvest       *FullHarvest `json:"fullHarvest,omitempty"`
	NextFullHarvestAt time.Time    `json:"nextFullHarvestAt,omitzero"`
	NextBranchSyncAt  time.Time    `json:"nextBranchSyncAt,omitzero"`
	// BacklogCursors continue the lists of changes that were too long for one refresh, oldest first.
	BacklogCursors []string `json:"backlogCursors,omitempty"`
	// ReservedTitleIDs include every title for which the mirror can hold an allocation that Transfers lacks.
	ReservedTitleIDs []string `json:"reservedTitleIds,omitempty"`
	// Transfers holds, by title id, the copies in transit, which the ILS cannot list in bulk.
	// A title without copies here has yet to be looked up.
	Transfers map[string]Allocations `json:"transfers,omitempty"`
	// LastRecheckedTitleID is the title in Transfers after which the next refresh continues its lookups.
	LastRecheckedTitleID string `json:"lastRecheckedTitleId,omitempty"`
}

// FullHarvest is the position of a full harvest.
type FullHarvest struct {
	Generation int64  `json:"generation"`
	Cursor     string `json:"cursor,omitempty"`
}
