package domain

// CopyStatus says whether a copy can be borrowed now.
type CopyStatus string

// The statuses of a copy. CopyReserved means that it is set aside for a member.
const (
	CopyAvailable   CopyStatus = "available"
	CopyOnLoan      CopyStatus = "on_loan"
	CopyReserved    CopyStatus = "reserved"
	CopyInTransit   CopyStatus = "in_transit"
	CopyNotLendable CopyStatus = "not_lendable"
)

// Copy is one physical item of a title. The JSON form is stored in MySQL.
type Copy struct {
	// ID is the copy's barcode, which both a MARC export and the live ILS supply.
	// A copy without one has an id that is unique within its title.
	ID string `json:"id"`
	// BranchID is the branch that holds the copy now.
	BranchID  string `json:"branchId"`
	ShelfMark string `json:"shelfMark,omitempty"`
	// Volume names the issue or volume where a title's copies differ.
	Volume   string     `json:"volume,omitempty"`
	ItemType string     `json:"itemType,omitempty"`
	Status   CopyStatus `json:"status"`
	DueDate  Date       `json:"dueDate,omitempty"`
}
