package domain

// AvailabilityStatus is a CopyStatus, AvailabilityOnline or AvailabilityNoCopies.
type AvailabilityStatus string

// The statuses of a title that do not come from a copy.
const (
	AvailabilityOnline   AvailabilityStatus = "online"
	AvailabilityNoCopies AvailabilityStatus = "no_copies"
)

// Availability summarizes the copies of a title.
type Availability struct {
	Status         AvailabilityStatus
	AvailableCount int
	CopyCount      int
	// NextDueDate is the earliest due date of the copies on loan, or empty.
	NextDueDate Date
}
