package circulation

// The margins let a test choose a deadline at which a step times out after a second.
const (
	RenewabilityMargin = renewabilityMargin
	LockWaitMargin     = lockWaitMargin
	WriteStartMargin   = writeStartMargin
)

var WithMargin = withMargin
