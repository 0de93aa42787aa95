package mysql

import (
	"context"
	"database/sql"
	"fmt"
	"strings"

	"github.com/jmoiron/sqlx"
)

// A statement stays below 65,535 placeholders and below MariaDB's default max_allowed_packet of 16 MiB.
const (
	maxStatementRowCount = 1000
	maxStatementSize     = 2 << 20
)

// catalogTransaction holds the lock on catalog_state. No other writer can take a revision before it
// commits, so a reader that has seen a revision has seen all lower ones.
type catalogTransaction struct {
	*sqlx.Tx
	revision   int64
	generation int64
}

// runTransaction commits what write does, unless it fails.
func (m *CatalogMirror) runTransaction(ctx context.Context, write func(*catalogTransaction) error) error {
	// READ COMMITTED makes every read after the lock see the previous writer's rows.
	tx, err := m.database.BeginTxx(ctx, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
	if err != nil {
		return fmt.Errorf("begin a catalog transaction: %w", err)
	}
	defer func() { _ = tx.Rollback() }() // Fails harmlessly after Commit.

	transaction := &catalogTransaction{Tx: tx}
	state := tx.QueryRowContext(ctx, "SELECT revision, generation FROM catalog_state WHERE id = 1 FOR UPDATE")
	if err := state.Scan(&transaction.revision, &transaction.generation); err != nil {
		return fmt.Errorf("lock catalog_state: %w", err)
	}
	if err := write(transaction); err != nil {
		return err
	}
	_, err = tx.ExecContext(ctx, "UPDATE catalog_state SET revision = ?, generation = ? WHERE id = 1",
		transaction.revision, transaction.generation)
	if err != nil {
		return fmt.Errorf("update catalog_state: %w", err)
	}
	return tx.Commit()
}

// writeRows stores the rows in order, each under a new revision.
func (t *catalogTransaction) writeRows(ctx context.Context, rows []catalogRow) error {
	for len(rows) > 0 {
		rowCount := countRowsForStatement(rows)
		arguments := make([]any, 0, 6*rowCount)
		for _, row := range rows[:rowCount] {
			t.revision++
			arguments = append(arguments,
				[]byte(row.TitleID), t.revision, row.Generation, row.LinkedToILS, row.TitleJSON, row.CopiesJSON)
		}
		values := strings.Repeat(", (?, ?, ?, ?, ?, ?, UTC_TIMESTAMP(3))", rowCount)[1:]
		if _, err := t.ExecContext(ctx, "REPLACE INTO catalog_titles ("+catalogColumns+") VALUES"+values, arguments...); err != nil {
			return fmt.Errorf("write %d titles: %w", rowCount, err)
		}
		rows = rows[rowCount:]
	}
	return nil
}

// countRowsForStatement returns how many leading rows fit into one statement, at least one.
func countRowsForStatement(rows []catalogRow) int {
	size := 0
	for index, row := range rows {
		size += len(row.TitleJSON) + len(row.CopiesJSON)
		if index == maxStatementRowCount || (index > 0 && size > maxStatementSize) {
			return index
		}
	}
	return len(rows)
}

// markSeen moves titles to the current generation without a new revision.
func (t *catalogTransaction) markSeen(ctx context.Context, titleIDs []string) error {
	if len(titleIDs) == 0 {
		return nil
	}
	query, arguments, err := sqlx.In(
		"UPDATE catalog_titles SET generation = ? WHERE title_id IN (?)", t.generation, convertToBinary(titleIDs))
	if err != nil {
		return err
	}
	if _, err := t.ExecContext(ctx, query, arguments...); err != nil {
		return fmt.Errorf("mark %d titles as seen: %w", len(titleIDs), err)
	}
	return nil
}
