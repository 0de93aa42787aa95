package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 15 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	// shutdownTimeout outlasts the longest request, so that a write to the ILS is never cut off.
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 256 << 10
)

// Serve runs the API, the metrics and the scheduled jobs until ctx ends, and then finishes the open requests.
func (a *Application) Serve(ctx context.Context) error {
	instance, err := a.StartInstance(ctx)
	if err != nil {
		return err
	}
	if len(a.Config.TrustedProxies) == 0 {
		a.Logger.Info("TRUSTED_PROXIES is empty: behind a proxy, all clients share the login limits of one address")
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHTTP(ctx, "LISTEN_ADDRESS", a.Config.ListenAddress, instance.Handler) })
	if a.Config.MetricsAddress != "" {
		group.Go(func() error {
			return a.serveHTTP(ctx, "METRICS_ADDRESS", a.Config.MetricsAddress, a.Metrics.NewHandler())
		})
	}
	group.Go(func() error { return a.runJobs(ctx) })
	return errors.Join(group.Wait(), instance.Close())
}

func (a *Application) serveHTTP(ctx context.Context, variable, address string, handler http.Handler) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("%s: %w", variable, err)
	}
	a.Logger.Info("listening", "variable", variable, "address", listener.Addr().String())
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		// These messages name the client's address.
		ErrorLog: slog.NewLogLogger(slog.DiscardHandler, slog.LevelError),
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	select {
	case err := <-serveErr:
		return err
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownCtx)
}
