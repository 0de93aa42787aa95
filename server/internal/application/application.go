// Package application wires the packages into one server instance, for the commands and for tests.
package application

import (
	"context"
	"log/slog"
	"time"

	"leselicht/server/internal/alert"
	"leselicht/server/internal/auth"
	"leselicht/server/internal/catalog"
	"leselicht/server/internal/catalogsync"
	"leselicht/server/internal/circulation"
	"leselicht/server/internal/config"
	"leselicht/server/internal/covers"
	"leselicht/server/internal/koha"
	"leselicht/server/internal/marc"
	"leselicht/server/internal/metrics"
	"leselicht/server/internal/mysql"
)

// Application holds the services that the commands share. It starts no goroutine and opens no index.
type Application struct {
	Config               config.Config
	Logger               *slog.Logger
	Now                  func() time.Time
	Database             *mysql.Database
	Metrics              *metrics.Metrics
	Alerter              *alert.Alerter
	Auth                 *auth.Service
	Mirror               *mysql.CatalogMirror
	Mapper               marc.Mapper
	CirculationRetention circulation.Retention
	Branches             *catalog.BranchDirectory
	LiveCopies           *catalog.LiveCopies
	Covers               *covers.Service
	// Koha, Circulation and Sync are nil if the server has no ILS.
	Koha        *koha.Client
	Circulation *circulation.Service
	Sync        *catalogsync.Syncer
}

// Open connects to the database, migrates it and builds the services.
func Open(ctx context.Context, configuration config.Config, logger *slog.Logger, now func() time.Time) (*Application, error) {
	database, err := mysql.Open(ctx, configuration.DatabaseURL)
	if err != nil {
		return nil, err
	}
	a := &Application{Config: configuration, Logger: logger, Now: now, Database: database, Metrics: metrics.New()}
	a.Mirror = mysql.NewCatalogMirror(database.DB)
	a.Mapper = marc.Mapper{
		ItemTypeFormats:   configuration.Library.Catalog.ItemTypeFormats,
		PortalURLTemplate: configuration.Library.Catalog.PortalURLTemplate,
	}
	a.Alerter = &alert.Alerter{Store: mysql.NewAlertStore(database), Logger: logger, Now: now}
	if configuration.Mail.IsConfigured() {
		a.Alerter.Sender = alert.SMTPSender{Config: configuration.Mail}
	}
	a.Auth = &auth.Service{
		Sessions: mysql.NewSessionStore(database),
		Attempts: mysql.NewLoginAttemptStore(database),
		Locker:   database.Locker,
		Secret:   []byte(configuration.SessionSecret),
		Limits:   configuration.LoginLimits,
		Now:      now,
	}
	a.CirculationRetention = a.newCirculationRetention()
	if configuration.Koha.IsConfigured() {
		a.Koha = a.newKohaClient()
		a.Auth.Members = a.Koha
		a.Circulation = a.newCirculationService(a.Koha)
	}
	a.buildCatalogSourceServices()
	return a, nil
}

// Close closes the database.
func (a *Application) Close() error {
	return a.Database.Close()
}
