package fakekoha

import (
	"fmt"
	"slices"
)

// table holds rows in id order and never reuses an id.
type table[Row any] struct {
	ids    []ID
	rows   []*Row
	lastID ID
}

// allocateID returns requested, or the next free id if requested is zero.
func (t *table[Row]) allocateID(requested ID) ID {
	if requested == 0 {
		requested = t.lastID + 1
	}
	t.lastID = max(t.lastID, requested)
	return requested
}

func (t *table[Row]) insert(id ID, row *Row) {
	index, exists := slices.BinarySearch(t.ids, id)
	if exists {
		panic(fmt.Sprintf("fakekoha: %T with id %d exists already", row, id))
	}
	t.ids = slices.Insert(t.ids, index, id)
	t.rows = slices.Insert(t.rows, index, row)
}

func (t *table[Row]) find(id ID) (*Row, bool) {
	index, exists := slices.BinarySearch(t.ids, id)
	if !exists {
		return nil, false
	}
	return t.rows[index], true
}

func (t *table[Row]) mustFind(id ID) *Row {
	row, exists := t.find(id)
	if !exists {
		panic(fmt.Sprintf("fakekoha: no %T has id %d", row, id))
	}
	return row
}

func (t *table[Row]) remove(id ID) {
	if index, exists := slices.BinarySearch(t.ids, id); exists {
		t.ids = slices.Delete(t.ids, index, index+1)
		t.rows = slices.Delete(t.rows, index, index+1)
	}
}

// listFrom returns the rows whose id is at least firstID.
func (t *table[Row]) listFrom(firstID ID) []*Row {
	index, _ := slices.BinarySearch(t.ids, firstID)
	return t.rows[index:]
}

func filterRows[Row any](rows []*Row, matches func(*Row) bool) []*Row {
	var matching []*Row
	for _, row := range rows {
		if matches(row) {
			matching = append(matching, row)
		}
	}
	return matching
}

func findRow[Row any](rows []*Row, matches func(*Row) bool) (*Row, bool) {
	index := slices.IndexFunc(rows, matches)
	if index < 0 {
		return nil, false
	}
	return rows[index], true
}

func mapRows[Row, Result any](rows []*Row, convert func(*Row) Result) []Result {
	results := make([]Result, len(rows))
	for index, row := range rows {
		results[index] = convert(row)
	}
	return results
}

func copyRows[Row any](rows []*Row) []Row {
	return mapRows(rows, func(row *Row) Row { return *row })
}

func cloneOrDefault[Row any](configured, defaults []Row) []*Row {
	if configured == nil {
		configured = defaults
	}
	rows := make([]*Row, len(configured))
	for index, row := range configured {
		rows[index] = &row
	}
	return rows
}
