package circulation

import (
	"context"
	"errors"
	"slices"

	"golang.org/x/sync/errgroup"

	"leselicht/server/internal/domain"
)

// ReservationRequest is a member's request for a title.
type ReservationRequest struct {
	TitleID        string
	PickupBranchID string
	// CopyID is required where the title's copies are different issues or volumes, and ignored elsewhere.
	CopyID string
	// ExpectedFee is the fee that the member saw, or nil.
	ExpectedFee *domain.Cents
}

var (
	errCopyRequired      = domain.NewError(domain.CodeInvalidRequest, "Bitte wählen Sie ein Heft oder einen Band aus.")
	errCopyNotReservable = domain.NewRefusal("Dieses Exemplar kann nicht vorbestellt werden.")
	errPlacementMissing  = &domain.Error{
		Code:    domain.CodeILSUnavailable,
		Message: "Die Vorbestellung ist nicht zustande gekommen. Bitte versuchen Sie es später erneut.",
		Cause:   errors.New("the ILS accepted a reservation that its list does not contain"),
	}
)

// placement is a request together with the live state that decides it.
type placement struct {
	request       ReservationRequest
	standing      standing
	reservations  []domain.Reservation
	holdings      domain.Holdings
	reservability domain.Reservability
	// selectedCopy is the zero value unless the title requires a copy id and has the requested copy.
	selectedCopy domain.LiveCopy
}

// PlaceReservation places the reservation, or returns the one that the member already has.
// Errors: CodeRefused, CodeFeeChanged, CodeFeeUnknown, CodeInvalidRequest, domain.ErrTitleNotFound.
func (s *Service) PlaceReservation(ctx context.Context, memberID string, request ReservationRequest) (ReservationDetails, error) {
	ctx, unlock, err := s.lockAccount(ctx, memberID)
	if err != nil {
		return ReservationDetails{}, err
	}
	defer unlock()
	plan, err := s.readPlacement(ctx, memberID, request)
	if err != nil {
		return ReservationDetails{}, err
	}
	// This comes before the rules and the fee, both of which the first request may have changed.
	if existing, found := plan.findReservation(plan.reservations); found {
		return s.describeReservation(ctx, memberID, existing)
	}
	if err := plan.checkRules(s.Rules); err != nil {
		return ReservationDetails{}, err
	}
	quote, err := s.calculateFee(plan.standing.member.CategoryID, plan.holdings)
	if err != nil {
		return ReservationDetails{}, err
	}
	if err := s.requireSeenFee(quote.Amount, request.ExpectedFee); err != nil {
		return ReservationDetails{}, err
	}
	reservation, err := s.sendPlacement(ctx, plan, quote)
	if err != nil {
		return ReservationDetails{}, err
	}
	return s.describeReservation(ctx, memberID, reservation)
}

func (s *Service) readPlacement(ctx context.Context, memberID string, request ReservationRequest) (placement, error) {
	record, err := s.getRecord(ctx, request.TitleID)
	if err != nil {
		return placement{}, err
	}
	plan := placement{request: request}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		plan.holdings, err = s.ILS.GetHoldings(ctx, memberID, request.TitleID)
		return err
	})
	group.Go(func() (err error) {
		plan.reservations, err = s.ILS.ListReservations(ctx, memberID)
		return err
	})
	memberStanding := s.startStandingReads(ctx, group, memberID)
	if err := group.Wait(); err != nil {
		return placement{}, err
	}
	plan.standing = *memberStanding
	plan.reservability, plan.selectedCopy = s.evaluateHoldings(record, plan.holdings, request.CopyID)
	return plan, nil
}

// evaluateHoldings applies the library's rules to the live copies, and selects copyID if the title needs one.
func (s *Service) evaluateHoldings(
	record domain.CatalogRecord, holdings domain.Holdings, copyID string,
) (domain.Reservability, domain.LiveCopy) {
	var visibleCopies []domain.Copy
	var selectedCopy domain.LiveCopy
	for _, liveCopy := range holdings.Copies {
		if isHidden(liveCopy, record) {
			continue
		}
		visibleCopies = append(visibleCopies, liveCopy.Copy)
		if copyID != "" && liveCopy.ID == copyID {
			selectedCopy = liveCopy
		}
	}
	reservability := s.Rules.Reservations.GetReservability(record.Title, visibleCopies)
	if !reservability.RequiresCopyID {
		return reservability, domain.LiveCopy{}
	}
	return reservability, selectedCopy
}

// isHidden reports whether the public catalog, which the mirror follows, leaves the copy out.
func isHidden(liveCopy domain.LiveCopy, record domain.CatalogRecord) bool {
	return liveCopy.ID != "" && !slices.ContainsFunc(record.Copies, func(mirrored domain.Copy) bool { return mirrored.ID == liveCopy.ID })
}

// findReservation returns the reservation that satisfies the request. Any copy of the same volume does.
func (p placement) findReservation(reservations []domain.Reservation) (domain.Reservation, bool) {
	for _, reservation := range reservations {
		isSameVolume := p.selectedCopy.Key != "" && reservation.CopyKey != "" && reservation.Volume == p.selectedCopy.Volume
		if reservation.TitleID == p.request.TitleID && (isSameVolume || !p.reservability.RequiresCopyID) {
			return reservation, true
		}
	}
	return domain.Reservation{}, false
}

func (p placement) checkRules(rules domain.CirculationRules) error {
	memberRefusal := p.standing.getReservationRefusal(rules)
	switch {
	case memberRefusal != "":
		return domain.NewRefusal(memberRefusal)
	case p.holdings.Suppressed:
		return domain.NewRefusal(domain.ReasonNotReservable)
	case !p.reservability.Reservable:
		return domain.NewRefusal(p.reservability.RefusalReason)
	case p.reservability.RequiresCopyID && p.request.CopyID == "":
		return errCopyRequired
	case p.reservability.RequiresCopyID && !slices.Contains(p.reservability.ReservableCopyIDs, p.request.CopyID):
		return errCopyNotReservable
	case !rules.PickupBranchChoice && p.request.PickupBranchID != p.standing.member.HomeBranchID:
		return domain.NewRefusal(domain.ReasonPickupBranchInvalid)
	default:
		return nil
	}
}
