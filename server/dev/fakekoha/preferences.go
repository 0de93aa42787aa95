package fakekoha

// Release selects the version-specific behaviour.
type Release string

// The LMSCloud fork of 25.11, and the community releases.
const (
	ReleaseFork Release = "fork"
	Release2411 Release = "24.11"
	Release2511 Release = "25.11"
	Release2605 Release = "26.05"
)

// HoldFeeMode is the system preference of that name.
type HoldFeeMode string

// HoldFeeIssuedOrReserved exists only in the fork.
const (
	HoldFeeNotAlways        HoldFeeMode = "not_always"
	HoldFeeWhenPlaced       HoldFeeMode = "any_time_is_placed"
	HoldFeeIssuedOrReserved HoldFeeMode = "issued_or_reserved"
	HoldFeeWhenCollected    HoldFeeMode = "any_time_is_collected"
)

// Preferences holds Koha's system preferences. The zero value has every
// interface enabled and every limit disabled.
type Preferences struct {
	HoldFeeMode         HoldFeeMode // default HoldFeeNotAlways
	FailedLoginAttempts int
	DefaultPageSize     int // RESTdefaultPageSize, default 20

	OverduesBlockRenewing    bool
	RestrictionBlockRenewing bool
	FineNoRenewals           Cents // applied by 26.05 only

	// The hold checks of MaxOutstanding, MaxReserves and BlockExpiredHolds start with 25.11.
	MaxOutstanding          Cents
	MaxReserves             int
	BlockExpiredHolds       bool
	BlockHoldsOnPossessions bool // AllowHoldsOnPatronsPossessions=0

	// BlockHoldsOnDamagedItems is AllowHoldsOnDamagedItems=0. Only its effect on the fork's hold fee is modelled.
	BlockHoldsOnDamagedItems bool

	OAuthDisabled       bool
	PublicAPIDisabled   bool
	LocalCoversDisabled bool
	OAIDisabled         bool
	OAIWithoutItems     bool // no OAI-PMH:ConfFile
	OAIMaxCount         int  // default 50
}

// UpdatePreferences edits the system preferences.
func (k *Koha) UpdatePreferences(update func(*Preferences)) {
	defer k.lock()()
	update(&k.preferences)
}
