package application

import (
	"context"
	"math"
	"path/filepath"
	"time"

	"leselicht/server/internal/catalog"
	"leselicht/server/internal/catalogsync"
	"leselicht/server/internal/covers"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/koha"
	"leselicht/server/internal/mysql"
)

const gaugeTimeout = 2 * time.Second

// buildCatalogSourceServices builds the services that follow the ILS's catalog. All but Sync also work without an ILS.
func (a *Application) buildCatalogSourceServices() {
	library := a.Config.Library
	syncStore, branchStore := mysql.NewSyncStore(a.Database), mysql.NewBranchStore(a.Database)
	a.Branches = &catalog.BranchDirectory{Stored: branchStore, Settings: library.BranchSettings, Location: library.Location, Now: a.Now}

	var source domain.CatalogSource
	if a.Koha == nil {
		a.Branches.Imported = &catalog.CopyBranches{Mirror: a.Mirror}
	} else {
		source = koha.NewCatalogSource(a.Koha, a.Mapper)
		a.Sync = &catalogsync.Syncer{
			Source: source, Mirror: a.Mirror, States: syncStore, Branches: branchStore, Locker: a.Database.Locker,
			Alerter: a.Alerter, Logger: a.Logger, Now: a.Now, Location: library.Location,
		}
		a.registerSyncGauge(syncStore)
	}
	a.LiveCopies = catalog.NewLiveCopies(catalog.LiveCopiesDependencies{
		ILS: source, SyncStatus: syncStore, Logger: a.Logger, Now: a.Now,
	})
	a.Covers = covers.NewService(covers.Dependencies{
		Catalog: a.Mirror, ILS: source, Hosts: library.Covers.Hosts,
		CacheDirectory: filepath.Join(a.Config.DataDirectory, "covers"), Logger: a.Logger, Now: a.Now,
	})
}

func (a *Application) registerSyncGauge(store *mysql.SyncStore) {
	const help = "Time since the ILS's changes were last read. It is +Inf before the first sync and NaN if the database fails."
	a.Metrics.RegisterGauge("sync_age_seconds", help, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), gaugeTimeout)
		defer cancel()
		status, err := store.GetSyncStatus(ctx)
		switch {
		case err != nil:
			return math.NaN()
		case status.RefreshedAt.IsZero():
			return math.Inf(1)
		default:
			return a.Now().Sub(status.RefreshedAt).Seconds()
		}
	})
}
