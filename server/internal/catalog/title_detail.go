package catalog

import (
	"cmp"
	"context"
	"slices"
	"time"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"leselicht/server/internal/domain"
)

// TitleDetail is a title with its current copies.
type TitleDetail struct {
	TitleSummary
	Copies          []CopyDetail
	AreCopiesLive   bool
	CopiesUpdatedAt time.Time
}

// CopyDetail is a copy as a member sees it.
type CopyDetail struct {
	domain.Copy
	BranchName string
	// IsReservable is true if a reservation may name this copy.
	IsReservable bool
}

// GetTitle returns a title. Its summary agrees with its copies, also where they are newer than the mirror.
// Errors: domain.ErrTitleNotFound.
func (s *Service) GetTitle(ctx context.Context, titleID string) (TitleDetail, error) {
	records, err := s.Records.GetRecords(ctx, []string{titleID})
	if err != nil {
		return TitleDetail{}, err
	}
	record, isFound := records[titleID]
	if !isFound {
		return TitleDetail{}, domain.ErrTitleNotFound
	}
	branchNames, err := s.Branches.GetBranchNames(ctx)
	if err != nil {
		return TitleDetail{}, err
	}
	snapshot, err := s.Copies.GetCopies(ctx, record)
	if err != nil {
		return TitleDetail{}, err
	}
	record.Copies = snapshot.Copies
	detail := TitleDetail{
		TitleSummary:    s.SummarizeTitle(record, ""),
		AreCopiesLive:   snapshot.IsLive,
		CopiesUpdatedAt: snapshot.UpdatedAt,
	}
	for _, titleCopy := range record.Copies {
		detail.Copies = append(detail.Copies, CopyDetail{
			Copy:         titleCopy,
			BranchName:   cmp.Or(branchNames[titleCopy.BranchID], titleCopy.BranchID),
			IsReservable: slices.Contains(detail.Reservability.ReservableCopyIDs, titleCopy.ID),
		})
	}
	sortCopies(detail.Copies)
	return detail, nil
}

// sortCopies orders by volume ("Heft 2" before "Heft 10"), then by branch, then by how soon a copy is free.
func sortCopies(copies []CopyDetail) {
	collator := collate.New(language.German, collate.Numeric)
	slices.SortStableFunc(copies, func(left, right CopyDetail) int {
		return cmp.Or(
			collator.CompareString(left.Volume, right.Volume),
			collator.CompareString(left.BranchName, right.BranchName),
			cmp.Compare(getStatusRank(left.Status), getStatusRank(right.Status)),
			cmp.Compare(left.DueDate, right.DueDate))
	})
}
