// Package migrations embeds the schema migrations.
//
// MySQL commits each DDL statement on its own, so a migration that was interrupted runs again from
// its first statement. Every statement must therefore be repeatable (IF NOT EXISTS, INSERT IGNORE).
package migrations

import "embed"

// Files holds the migrations in golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS
