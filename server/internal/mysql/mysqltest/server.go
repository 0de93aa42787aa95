package mysqltest

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"os"

	"leselicht/server/internal/mysql"
)

const defaultServerURL = "mysql://root@127.0.0.1:3306"

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
}

// EnsureDatabase creates the database unless it exists, and returns its URL. name is not escaped.
func EnsureDatabase(ctx context.Context, name string) (string, error) {
	if err := executeStatement(ctx, "CREATE DATABASE IF NOT EXISTS "+name); err != nil {
		return "", err
	}
	databaseURL, err := url.Parse(getServerURL())
	if err != nil {
		return "", err
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

// DropDatabase drops the database if it exists. name is not escaped.
func DropDatabase(ctx context.Context, name string) error {
	return executeStatement(ctx, "DROP DATABASE IF EXISTS "+name)
}

func executeStatement(ctx context.Context, statement string) (err error) {
	config, err := mysql.ParseURL(getServerURL())
	if err != nil {
		return err
	}
	config.DBName = ""
	server, err := sql.Open("mysql", config.FormatDSN())
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	if _, err := server.ExecContext(ctx, statement); err != nil {
		return fmt.Errorf("%s at %s (set DATABASE_URL to use another server): %w", statement, config.Addr, err)
	}
	return nil
}
