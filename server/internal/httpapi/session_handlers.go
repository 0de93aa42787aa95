package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"leselicht/server/internal/auth"
	"leselicht/server/internal/httpapi/api"
)

// CreateSession handles POST /auth/login.
func (s *Server) CreateSession(ctx context.Context, request api.CreateSessionRequestObject) (api.CreateSessionResponseObject, error) {
	result, err := s.Auth.LogIn(ctx, auth.LoginRequest{
		CardNumber:    request.Body.CardNumber,
		Password:      request.Body.Password,
		ClientAddress: getClientNetwork(ctx.Value(gin.ContextKey).(*gin.Context)).String(),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateSession200JSONResponse{
		SessionToken: result.Token,
		ExpiresAt:    result.ExpiresAt,
		DisplayName:  result.DisplayName,
	}, nil
}

// DeleteSession handles POST /auth/logout.
func (s *Server) DeleteSession(ctx context.Context, _ api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, s.Auth.LogOut(ctx, getSession(ctx))
}
