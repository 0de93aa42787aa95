package application

import (
	"context"
	"path/filepath"

	"leselicht/server/internal/search"
)

const searchIndexDirectoryName = "search-index"

func (a *Application) newSearchIndex() *search.Index {
	return search.NewIndex(filepath.Join(a.Config.DataDirectory, searchIndexDirectoryName), a.Mirror, a.Logger)
}

// startSearchIndex lets index follow the mirror. The returned function stops that and closes index.
func startSearchIndex(ctx context.Context, index *search.Index) (stop func() error) {
	ctx, cancel := context.WithCancel(ctx)
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		index.Run(ctx)
	}()
	return func() error {
		cancel()
		<-stopped
		return index.Close()
	}
}
