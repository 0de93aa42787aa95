package httpapi

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const requestIDLength = 16

// logRequest logs the route pattern and never the URL, headers or address, all of which are personal data.
func (s *Server) logRequest(c *gin.Context) {
	startedAt := time.Now()
	requestID := rand.Text()[:requestIDLength]
	c.Header("X-Request-Id", requestID)
	c.Header("X-Content-Type-Options", "nosniff")
	// Covers override this. Every other reply is personal or changes by the minute.
	c.Header("Cache-Control", "no-store")

	c.Next()

	method, route := c.Request.Method, c.FullPath()
	if route == "" {
		method, route = "other", "unknown"
	}
	status, duration := c.Writer.Status(), time.Since(startedAt)
	s.ObserveRequest(method, route, status, duration)

	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("method", method),
		slog.String("route", route),
		slog.Int("status", status),
		slog.Float64("duration_ms", float64(duration.Microseconds())/1000),
	}
	if err := c.Errors.Last(); err != nil {
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	s.Logger.LogAttrs(c.Request.Context(), selectLogLevel(route, status), "request", attributes...)
}

func selectLogLevel(route string, status int) slog.Level {
	switch {
	case route == "/healthz" || route == "/readyz":
		return slog.LevelDebug
	case status >= http.StatusInternalServerError:
		return slog.LevelError
	default:
		return slog.LevelInfo
	}
}
