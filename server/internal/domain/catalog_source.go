package domain

import (
	"context"
	"errors"
	"time"
)

// ErrCursorExpired means that the ILS no longer accepts a harvest cursor.
var ErrCursorExpired = errors.New("harvest cursor has expired")

// ErrNoCover means that a title has no cover image.
var ErrNoCover = NewError(CodeNotFound, "Zu diesem Titel gibt es kein Cover.")

// CatalogSource is the catalog side of an ILS. It never returns a title or a copy that the library
// hides from its public catalog. Every method can fail with CodeILSUnavailable.
type CatalogSource interface {
	// HarvestPage returns one page of titles. Their copies do not reflect Allocations.
	// Errors: ErrCursorExpired.
	HarvestPage(ctx context.Context, request HarvestRequest) (HarvestPage, error)
	// ListReservedCopies returns, by title id, all copies that are set aside or in transit for a reservation.
	ListReservedCopies(ctx context.Context) (map[string]Allocations, error)
	// ListTransferredCopies returns the copies of one title that are on their way to another branch.
	ListTransferredCopies(ctx context.Context, titleID string) (Allocations, error)
	// ListCopies returns the current copies of a title for a visitor. Errors: ErrTitleNotFound.
	ListCopies(ctx context.Context, titleID string) ([]Copy, error)
	// ListBranches returns all branches, with their closed dates from firstDate to lastDate.
	ListBranches(ctx context.Context, firstDate, lastDate Date) ([]Branch, error)
	// GetCover returns the encoded image that the ILS stores for a title. Errors: ErrNoCover.
	GetCover(ctx context.Context, titleID string) ([]byte, error)
}

// HarvestRequest selects a page. The zero value is the first page of the whole catalog.
type HarvestRequest struct {
	// ChangedSince is an inclusive bound on the ILS's clock. It applies only without a Cursor.
	ChangedSince time.Time
	// Cursor is the NextCursor of the previous page.
	Cursor string
}

// HarvestPage is one page of a harvest.
type HarvestPage struct {
	Records []CatalogRecord
	// DeletedTitleIDs are the titles that the library has deleted or hidden.
	DeletedTitleIDs []string
	// RecordErrors holds, by title id, the cause for each record that cannot be read.
	RecordErrors map[string]error
	// NextCursor is empty on the last page.
	NextCursor string
	// ILSTime is the ILS's clock when it answered.
	ILSTime time.Time
}

// Allocations holds, by copy id, the status of those copies of a title that are not on loan and yet
// not available, usually CopyReserved or CopyInTransit.
type Allocations map[string]CopyStatus

// ApplyTo returns the copies with these allocations in place of any earlier ones.
// A copy that is on loan or not lendable keeps its status.
func (a Allocations) ApplyTo(copies []Copy) []Copy {
	var updatedCopies []Copy
	for _, updated := range copies {
		if updated.Status != CopyOnLoan && updated.Status != CopyNotLendable {
			updated.Status = CopyAvailable
			if status, isAllocated := a[updated.ID]; isAllocated {
				updated.Status = status
			}
		}
		updatedCopies = append(updatedCopies, updated)
	}
	return updatedCopies
}
