package application

import (
	"context"
	"net/http"

	"leselicht/server/internal/httpapi"
	"leselicht/server/internal/search"
)

// Instance is the HTTP API together with the local state behind it in DATA_DIRECTORY.
type Instance struct {
	Handler         http.Handler
	SearchIndex     *search.Index
	stopSearchIndex func() error
}

// StartInstance builds the HTTP API. The caller closes it after its last request.
func (a *Application) StartInstance(ctx context.Context) (*Instance, error) {
	searchIndex := a.newSearchIndex()
	server := &httpapi.Server{
		Config:          a.Config,
		Logger:          a.Logger,
		ObserveRequest:  a.Metrics.ObserveRequest,
		ReadinessChecks: []func(context.Context) error{a.Database.PingContext, searchIndex.CheckReady},
		Search:          search.NewService(searchIndex, a.Mirror),
		Circulation:     a.Circulation,
		Auth:            a.Auth,
		Branches:        a.Branches,
		Covers:          a.Covers,
		Catalog:         a.newCatalogService(),
	}
	handler, err := httpapi.NewRouter(server)
	if err != nil {
		return nil, err
	}
	return &Instance{Handler: handler, SearchIndex: searchIndex, stopSearchIndex: startSearchIndex(ctx, searchIndex)}, nil
}

// Close stops the instance's background work.
func (i *Instance) Close() error {
	return i.stopSearchIndex()
}
