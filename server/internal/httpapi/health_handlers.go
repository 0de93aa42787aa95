package httpapi

import (
	"context"

	"leselicht/server/internal/httpapi/api"
)

// GetHealth handles GET /healthz.
func (s *Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{StatusResponseJSONResponse: api.StatusResponseJSONResponse{Status: "ok"}}, nil
}

// GetReadiness handles GET /readyz.
func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	for _, checkReadiness := range s.ReadinessChecks {
		if err := checkReadiness(ctx); err != nil {
			return nil, err
		}
	}
	return api.GetReadiness200JSONResponse{StatusResponseJSONResponse: api.StatusResponseJSONResponse{Status: "ready"}}, nil
}
