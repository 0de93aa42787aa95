// Package mysql implements the server's stores and locks on MySQL 8.4 and MariaDB 10.11.
package mysql

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"strings"
	"time"

	driver "github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"
)

const (
	maxQueryConnections = 16
	connectTimeout      = 10 * time.Second
	maxQueryIdleTime    = time.Minute
)

// Database is a migrated database.
type Database struct {
	*sqlx.DB
	Locker *Locker
}

// Open connects to databaseURL and migrates the schema.
func Open(ctx context.Context, databaseURL string) (*Database, error) {
	config, err := ParseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	if config.DBName == "" {
		return nil, errors.New("DATABASE_URL must end with a database name: mysql://user:password@host:3306/name")
	}
	pool, poolErr := openPool(config, maxQueryConnections, maxQueryIdleTime)
	locker, lockerErr := newLocker(config, lockSessionTimeout)
	if err := cmp.Or(poolErr, lockerErr); err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	database := &Database{DB: sqlx.NewDb(pool, "mysql"), Locker: locker}
	// The driver's own timeout covers the TCP connection, but not the handshake.
	pingCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := database.PingContext(pingCtx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to MySQL at %s (DATABASE_URL): %w", config.Addr, err), database.Close())
	}
	if err := migrateSchema(ctx, config, database.Locker); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate database %q: %w", config.DBName, err), database.Close())
	}
	return database, nil
}

// Close closes all connections, which also releases all locks.
func (d *Database) Close() error {
	return errors.Join(d.DB.Close(), d.Locker.pool.Close())
}

// ParseURL converts mysql://user:password@host:port/name?tls=true to the driver's configuration.
func ParseURL(databaseURL string) (*driver.Config, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme != "mysql" || parsed.Hostname() == "" {
		// The parse error is left out because it quotes the password.
		return nil, errors.New("DATABASE_URL must have the form mysql://user:password@host:3306/name, " +
			"with special characters in the password percent-encoded")
	}
	// The address must be part of the DSN, from which the driver takes the name that a certificate must have.
	address := net.JoinHostPort(parsed.Hostname(), cmp.Or(parsed.Port(), "3306"))
	config, err := driver.ParseDSN("tcp(" + address + ")/?" + parsed.RawQuery)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL has an invalid parameter: %w", err)
	}
	config.User = parsed.User.Username()
	config.Passwd, _ = parsed.User.Password()
	config.DBName = strings.TrimPrefix(parsed.Path, "/")
	config.Timeout = connectTimeout
	config.ParseTime = true
	config.Logger = slog.NewLogLogger(slog.Default().Handler(), slog.LevelWarn)
	// Saves the two extra round trips of a prepared statement for each query.
	config.InterpolateParams = true
	return config, nil
}

func openPool(config *driver.Config, maxConnections int, maxIdleTime time.Duration) (*sql.DB, error) {
	connector, err := driver.NewConnector(config)
	if err != nil {
		return nil, err
	}
	pool := sql.OpenDB(connector)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)
	return pool, nil
}

// countAffectedRows executes statement and returns the number of rows that it changed.
func (d *Database) countAffectedRows(ctx context.Context, statement string, args ...any) (int64, error) {
	result, err := d.ExecContext(ctx, statement, args...)
	if err != nil {
		return 0, err
	}
	return result.RowsAffected()
}
