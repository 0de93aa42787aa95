package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"leselicht/server/internal/auth"
	"leselicht/server/internal/domain"
)

type sessionKey struct{}

// authenticateRequest requires a session for every route under /account/, so that no handler can omit the check.
func (s *Server) authenticateRequest(c *gin.Context) {
	route, header := c.FullPath(), c.GetHeader("Authorization")
	isRequired := strings.HasPrefix(route, "/account/") || route == "/auth/logout"
	isOffered := route == "/catalog/titles/:id/fee" && header != ""
	if !isRequired && !isOffered {
		return
	}
	if s.Circulation == nil && route != "/auth/logout" {
		writeError(c, domain.ErrNoILS)
		return
	}
	scheme, token, _ := strings.Cut(header, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		writeError(c, domain.ErrSessionExpired)
		return
	}
	session, err := s.Auth.VerifyToken(c.Request.Context(), token)
	if err != nil {
		writeError(c, err)
		return
	}
	c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), sessionKey{}, session))
}

// getSession returns the request's session. Its MemberID is empty only on the fee route without a token.
func getSession(ctx context.Context) auth.Session {
	session, _ := ctx.Value(sessionKey{}).(auth.Session)
	return session
}
