package application

import (
	"context"
	"net/http"

	"leselicht/server/internal/httpapi"
)

// Instance is the HTTP API together with the local state behind it in DATA_DIRECTORY.
type Instance struct {
	Handler http.Handler
}

// StartInstance builds the HTTP API. The caller closes it after its last request.
func (a *Application) StartInstance(_ context.Context) (*Instance, error) {
	server := &httpapi.Server{
		Config:          a.Config,
		Logger:          a.Logger,
		ObserveRequest:  a.Metrics.ObserveRequest,
		ReadinessChecks: []func(context.Context) error{a.Database.PingContext},
		Auth:            a.Auth,
	}
	handler, err := httpapi.NewRouter(server)
	if err != nil {
		return nil, err
	}
	return &Instance{Handler: handler}, nil
}

// Close stops the instance's background work.
func (i *Instance) Close() error {
	return nil
}
