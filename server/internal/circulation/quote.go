package circulation

import (
	"context"
	"errors"
	"fmt"

	"leselicht/server/internal/domain"
)

// ReservationFee is the price of one reservation.
type ReservationFee struct {
	Amount domain.Cents
	// ChargedOnPickup is false if the amount is charged on placement, and so not refunded on cancellation.
	ChargedOnPickup bool
}

func (f ReservationFee) getAmountOnPlacement() domain.Cents {
	if f.ChargedOnPickup {
		return 0
	}
	return f.Amount
}

// QuoteReservationFee returns what reserving the title would cost now. An empty memberID asks for the
// standard fee. Errors: CodeFeeUnknown, domain.ErrTitleNotFound.
func (s *Service) QuoteReservationFee(ctx context.Context, memberID, titleID string) (ReservationFee, error) {
	if _, err := s.getRecord(ctx, titleID); err != nil {
		return ReservationFee{}, err
	}
	var member domain.Member
	var holdings domain.Holdings
	var err error
	if memberID != "" {
		member, err = s.ILS.GetMember(ctx, memberID)
	}
	if err == nil && s.Fees.ReservationMode.DependsOnHoldings() {
		holdings, err = s.ILS.GetHoldings(ctx, memberID, titleID)
	}
	if err != nil {
		return ReservationFee{}, err
	}
	return s.calculateFee(member.CategoryID, holdings)
}

func (s *Service) calculateFee(categoryID string, holdings domain.Holdings) (ReservationFee, error) {
	amount, isKnown := s.Fees.GetReservationAmount(categoryID)
	if !isKnown {
		return ReservationFee{}, &domain.Error{
			Code:    domain.CodeFeeUnknown,
			Message: "Gebühr nicht abrufbar",
			Cause:   errors.New("fees.reservation in library.yaml has no amount for the member's category"),
		}
	}
	if !s.Fees.ChargesReservation(holdings) {
		amount = 0
	}
	return ReservationFee{Amount: amount, ChargedOnPickup: s.Fees.ReservationMode == domain.FeeOnPickup}, nil
}

// requireSeenFee refuses an amount that the member has not confirmed. A client that sends no expectedFee
// may have asked for its quote without a token, and so have shown the standard amount.
func (s *Service) requireSeenFee(amount domain.Cents, expectedFee *domain.Cents) error {
	standardAmount, hasStandardAmount := s.Fees.GetReservationAmount("")
	switch {
	case expectedFee != nil && *expectedFee != amount:
		return domain.NewError(domain.CodeFeeChanged,
			fmt.Sprintf("Die Gebühr beträgt jetzt %s. Bitte bestätigen Sie erneut.", amount.FormatGerman()))
	case expectedFee == nil && hasStandardAmount && amount > standardAmount:
		return domain.NewRefusal(fmt.Sprintf("Diese Vorbestellung kostet mit Ihrem Ausweis %s. "+
			"Bitte bestellen Sie im Online-Katalog oder in der Bibliothek vor.", amount.FormatGerman()))
	default:
		return nil
	}
}

// getChargedFee compares the member's fees after a placement with those before it.
// The quote stands if they cannot be read, or if the ILS gave no reply and may not have booked the fee yet.
func (s *Service) getChargedFee(ctx context.Context, before standing, quote ReservationFee, hasReply bool) ReservationFee {
	readCtx, cancel := withMargin(ctx, rereadMargin)
	defer cancel()
	feesAfter, err := s.ILS.ListFees(readCtx, before.member.ID)
	if err != nil {
		s.logFailure(ctx, "read fees after a reservation", err)
		return quote
	}
	charged := sumNewReservationFees(before.fees, feesAfter)
	if charged == quote.getAmountOnPlacement() || charged == 0 && !hasReply {
		return quote
	}
	s.reportFeeMismatch(ctx, quote.getAmountOnPlacement(), charged)
	return ReservationFee{Amount: charged}
}

func sumNewReservationFees(before, after []domain.Fee) domain.Cents {
	knownIDs := map[string]bool{}
	for _, fee := range before {
		knownIDs[fee.ID] = true
	}
	var total domain.Cents
	for _, fee := range after {
		if fee.ForReservation && !knownIDs[fee.ID] {
			total += fee.OriginalAmount
		}
	}
	return total
}

func (s *Service) reportFeeMismatch(ctx context.Context, quoted, charged domain.Cents) {
	s.Logger.ErrorContext(ctx, "charged reservation fee differs from its quote",
		"quoted", quoted.String(), "charged", charged.String())
	// The member's reply does not wait for the mail server.
	go s.Alerter.RaiseAlert(context.WithoutCancel(ctx), domain.Alert{
		Key:     fmt.Sprintf("fee-mismatch/%s/%s", quoted, charged),
		Subject: "A reservation fee differed from its quote",
		Body: fmt.Sprintf("The app quoted %s EUR to be charged on placement, and the library system charged %s EUR.\n"+
			"Compare fees.reservation in library.yaml with the library system's settings, and run \"leselicht check\".",
			quoted, charged),
	})
}
