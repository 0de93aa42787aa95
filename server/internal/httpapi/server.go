// Package httpapi serves the routes of openapi.yaml. A handler validates, calls one service and maps its result.
package httpapi

import (
	"context"
	"log/slog"
	"time"

	"leselicht/server/internal/auth"
	"leselicht/server/internal/catalog"
	"leselicht/server/internal/circulation"
	"leselicht/server/internal/config"
	"leselicht/server/internal/covers"
)

// Server implements the generated server interface.
type Server struct {
	Config config.Config
	Logger *slog.Logger
	// ObserveRequest records one finished request for the metrics.
	ObserveRequest func(method, route string, status int, duration time.Duration)
	// ReadinessChecks all return nil once the server can take traffic.
	ReadinessChecks []func(context.Context) error

	Auth    *auth.Service
	Catalog *catalog.Service
	Search  SearchService
	// Circulation is nil if the server has no ILS.
	Circulation *circulation.Service
	Branches    *catalog.BranchDirectory
	Covers      *covers.Service
}
