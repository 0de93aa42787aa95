package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
)

// requestTimeout leaves time for an error reply before the app's 15 s timeout.
const requestTimeout = 13 * time.Second

var errUnknownRoute = domain.NewError(domain.CodeNotFound, "Diese Adresse gibt es nicht.")

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler for all routes.
func NewRouter(server *Server) (http.Handler, error) {
	router := gin.New()
	router.ContextWithFallback = true
	// A title id can contain an encoded slash.
	router.UseRawPath = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(server.Config.TrustedProxies); err != nil {
		return nil, err
	}
	router.Use(
		server.logRequest,
		gin.CustomRecoveryWithWriter(nil, recoverPanic),
		newRateLimiter(server.Config.RequestsPerSecond, time.Now).limitRate,
		limitRequestSize,
		limitDuration,
		dropEmptySearchParameters,
		server.authenticateRequest,
	)
	router.NoRoute(func(c *gin.Context) { writeError(c, errUnknownRoute) })

	handler := api.NewStrictHandlerWithOptions(server, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBodyError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeResponseError,
	})
	api.RegisterHandlersWithOptions(router, handler, api.GinServerOptions{ErrorHandler: writeParameterError})
	return router, nil
}

func limitDuration(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// copyContext gives a handler a context that may outlive the request. Gin reuses the original.
func copyContext(handle api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return handle(c.Copy(), request)
	}
}
