package mysql

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"time"

	driver "github.com/go-sql-driver/mysql"
	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/database"
	migratemysql "github.com/golang-migrate/migrate/v4/database/mysql"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"leselicht/server/migrations"
)

// migrationLockTimeout bounds the wait for another replica's migration.
const migrationLockTimeout = 10 * time.Minute

func migrateSchema(ctx context.Context, config *driver.Config, locker *Locker) error {
	lockCtx, cancel := context.WithTimeout(ctx, migrationLockTimeout)
	defer cancel()
	release, err := locker.AcquireLock(lockCtx, "migration")
	if err != nil {
		return err
	}
	defer release()

	migrationConfig := config.Clone()
	migrationConfig.MultiStatements = true
	connector, err := driver.NewConnector(migrationConfig)
	if err != nil {
		return err
	}
	pool := sql.OpenDB(connector)
	defer pool.Close()
	target, err := migratemysql.WithInstance(pool, &migratemysql.Config{NoLock: true})
	if err != nil {
		return err
	}
	defer target.Close()
	return applyMigrations(target)
}

func applyMigrations(target database.Driver) error {
	files, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	if err := rewindInterruptedMigration(files, target); err != nil {
		return err
	}
	migrator, err := migrate.NewWithInstance("iofs", files, "mysql", target)
	if err != nil {
		return err
	}
	err = migrator.Up()
	if errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("the schema is newer than this binary; upgrade the binary: %w", err)
	}
	if errors.Is(err, migrate.ErrNoChange) {
		return nil
	}
	return err
}

// rewindInterruptedMigration makes a migration run again if its process was killed.
func rewindInterruptedMigration(files source.Driver, target database.Driver) error {
	version, dirty, err := target.Version()
	if err != nil || !dirty {
		return err
	}
	if version == 1 {
		return target.SetVersion(database.NilVersion, false)
	}
	previousVersion, err := files.Prev(uint(version))
	if err != nil {
		return fmt.Errorf("migration %d was interrupted and is unknown to this binary: %w", version, err)
	}
	return target.SetVersion(int(previousVersion), false)
}
