package httpapi

import (
	"context"
	"slices"

	"leselicht/server/internal/catalog"
	"leselicht/server/internal/httpapi/api"
)

const maxAvailabilityTitleCount = 1000

// GetTitle returns a title with its details and copies.
func (s *Server) GetTitle(ctx context.Context, request api.GetTitleRequestObject) (api.GetTitleResponseObject, error) {
	detail, err := s.Catalog.GetTitle(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	title := s.mapTitleSummary(detail.TitleSummary)
	title.Details = mapTitleDetails(detail.Title)
	return api.GetTitle200JSONResponse{
		Title:           title,
		Copies:          mapSlice(detail.Copies, func(titleCopy catalog.CopyDetail) api.Copy { return mapCopy(title.ID, titleCopy) }),
		CopiesLive:      detail.AreCopiesLive,
		CopiesUpdatedAt: detail.CopiesUpdatedAt,
		RequiresCopyID:  detail.Reservability.RequiresCopyID,
	}, nil
}

// ListAvailability returns the availability of several titles. An empty id, as after a trailing comma, is ignored.
func (s *Server) ListAvailability(
	ctx context.Context, request api.ListAvailabilityRequestObject,
) (api.ListAvailabilityResponseObject, error) {
	titleIDs := slices.DeleteFunc(request.Params.TitleIds, func(titleID string) bool { return titleID == "" })
	if err := checkItemCount("titleIds", len(titleIDs), maxAvailabilityTitleCount); err != nil {
		return nil, err
	}
	titles, missingIDs, err := s.Catalog.ListAvailability(ctx, titleIDs)
	if err != nil {
		return nil, err
	}
	return api.ListAvailability200JSONResponse{
		Titles:          mapSlice(titles, mapTitleAvailability),
		MissingTitleIds: toList(missingIDs),
	}, nil
}
