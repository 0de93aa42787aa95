package httpapi

import (
	"cmp"
	"context"

	"leselicht/server/internal/circulation"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
)

// GetReservationFee implements GET /catalog/titles/{id}/fee. The fee is the same for each copy of a title.
func (s *Server) GetReservationFee(ctx context.Context, request api.GetReservationFeeRequestObject) (api.GetReservationFeeResponseObject, error) {
	if s.Circulation == nil {
		return nil, domain.ErrNoILS
	}
	fee, err := s.Circulation.QuoteReservationFee(ctx, getSession(ctx).MemberID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetReservationFee200JSONResponse{Fee: fee.Amount.String(), ChargedOnPickup: fee.ChargedOnPickup}, nil
}

// ListPickupBranches implements GET /account/pickup-branches.
func (s *Server) ListPickupBranches(ctx context.Context, request api.ListPickupBranchesRequestObject) (api.ListPickupBranchesResponseObject, error) {
	branches, err := s.Circulation.ListPickupBranches(ctx, getSession(ctx).MemberID, request.Params.TitleID, fromOptional(request.Params.CopyID))
	if err != nil {
		return nil, err
	}
	names, err := s.Branches.GetBranchNames(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListPickupBranches200JSONResponse{Branches: mapSlice(branches, func(branch domain.PickupBranch) api.PickupBranch {
		return api.PickupBranch{ID: branch.ID, Name: cmp.Or(names[branch.ID], branch.Name)}
	})}, nil
}

// ListReservations implements GET /account/reservations.
func (s *Server) ListReservations(ctx context.Context, _ api.ListReservationsRequestObject) (api.ListReservationsResponseObject, error) {
	reservations, err := s.Circulation.ListReservations(ctx, getSession(ctx).MemberID)
	if err != nil {
		return nil, err
	}
	mapped, err := s.mapReservations(ctx, reservations)
	return api.ListReservations200JSONResponse{Reservations: mapped}, err
}

// PlaceReservation implements POST /account/reservations.
func (s *Server) PlaceReservation(ctx context.Context, request api.PlaceReservationRequestObject) (api.PlaceReservationResponseObject, error) {
	reservationRequest, err := parseReservationRequest(*request.Body)
	if err != nil {
		return nil, err
	}
	reservation, err := s.Circulation.PlaceReservation(ctx, getSession(ctx).MemberID, reservationRequest)
	if err != nil {
		return nil, err
	}
	reply, err := s.mapReservationReply(ctx, reservation)
	return api.PlaceReservation200JSONResponse{ReservationResponseJSONResponse: reply}, err
}

func parseReservationRequest(body api.ReservationRequest) (circulation.ReservationRequest, error) {
	request := circulation.ReservationRequest{TitleID: body.TitleID, PickupBranchID: body.Branch, CopyID: fromOptional(body.CopyID)}
	switch {
	case body.TitleID == "":
		return request, newInvalidParameterError("titleId")
	case body.Branch == "":
		return request, newInvalidParameterError("branch")
	case body.ExpectedFee == nil:
		return request, nil
	}
	expectedFee, err := domain.ParseCents(*body.ExpectedFee)
	if err != nil {
		return request, newInvalidParameterError("expectedFee")
	}
	request.ExpectedFee = &expectedFee
	return request, nil
}

// CancelReservation implements DELETE /account/reservations/{id}.
func (s *Server) CancelReservation(ctx context.Context, request api.CancelReservationRequestObject) (api.CancelReservationResponseObject, error) {
	return api.CancelReservation204Response{}, s.Circulation.CancelReservation(ctx, getSession(ctx).MemberID, request.ID)
}

// PauseReservation implements PUT /account/reservations/{id}/pause.
func (s *Server) PauseReservation(ctx context.Context, request api.PauseReservationRequestObject) (api.PauseReservationResponseObject, error) {
	until, err := domain.ParseDate(request.Body.Until)
	if err != nil {
		return nil, newInvalidParameterError("until")
	}
	reservation, err := s.Circulation.PauseReservation(ctx, getSession(ctx).MemberID, request.ID, until)
	if err != nil {
		return nil, err
	}
	reply, err := s.mapReservationReply(ctx, reservation)
	return api.PauseReservation200JSONResponse{ReservationResponseJSONResponse: reply}, err
}

// ResumeReservation implements DELETE /account/reservations/{id}/pause.
func (s *Server) ResumeReservation(ctx context.Context, request api.ResumeReservationRequestObject) (api.ResumeReservationResponseObject, error) {
	reservation, err := s.Circulation.ResumeReservation(ctx, getSession(ctx).MemberID, request.ID)
	if err != nil {
		return nil, err
	}
	reply, err := s.mapReservationReply(ctx, reservation)
	return api.ResumeReservation200JSONResponse{ReservationResponseJSONResponse: reply}, err
}

func (s *Server) mapReservationReply(ctx context.Context, details circulation.ReservationDetails) (api.ReservationResponseJSONResponse, error) {
	mapped, err := s.mapReservations(ctx, []circulation.ReservationDetails{details})
	if err != nil {
		return api.ReservationResponseJSONResponse{}, err
	}
	return api.ReservationResponseJSONResponse{Reservation: mapped[0]}, nil
}

func (s *Server) mapReservations(ctx context.Context, reservations []circulation.ReservationDetails) ([]api.Reservation, error) {
	branchNames, err := s.Branches.GetBranchNames(ctx)
	if err != nil {
		return nil, err
	}
	return mapSlice(reservations, func(details circulation.ReservationDetails) api.Reservation {
		return s.mapReservation(details, branchNames)
	}), nil
}

func (s *Server) mapReservation(details circulation.ReservationDetails, branchNames map[string]string) api.Reservation {
	reservation := details.Reservation
	mapped := api.Reservation{
		ID:               reservation.ID,
		TitleID:          reservation.TitleID,
		Title:            details.Title.Title,
		Authors:          toList(details.Title.Authors),
		CoverURL:         s.getCoverURL(details.Title),
		Format:           api.MediaFormat(details.Title.Format),
		PickupBranch:     reservation.PickupBranchID,
		PickupBranchName: cmp.Or(branchNames[reservation.PickupBranchID], reservation.PickupBranchID),
		CreatedAt:        reservation.CreatedAt,
		QueuePosition:    toNullable(reservation.QueuePosition),
		Status:           api.ReservationStatusWaiting,
		InTransit:        reservation.Stage == domain.StageInTransit,
		PickupDeadline:   toNullable(string(reservation.PickupDeadline)),
		FeeCharged:       details.FeeCharged,
		Cancellable:      details.Cancellable,
		Pausable:         details.Pausable,
		Paused:           reservation.Paused,
		PausedUntil:      toNullable(string(reservation.PausedUntil)),
	}
	if reservation.Stage == domain.StageReadyForPickup {
		mapped.Status = api.ReservationStatusReadyForPickup
	}
	if details.Fee != nil {
		mapped.Fee = new(details.Fee.String())
	}
	return mapped
}
