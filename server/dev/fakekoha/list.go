package fakekoha

import (
	"cmp"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"strconv"
	"strings"
)

const defaultPageSize = 20

// newListReply filters, sorts and pages rows as every list route of Koha does.
func newListReply[Row, Encoded any](k *Koha, request *request, rows []*Row, columns columns[Row], encode func(*Row) Encoded) reply {
	matches, filterErr := parseFilter(request, columns)
	compare, orderErr := parseOrder(request, columns)
	if err := errors.Join(filterErr, orderErr); err != nil {
		return newErrorReply(http.StatusBadRequest, "Invalid query: "+err.Error(), "invalid_query")
	}
	matching := filterRows(rows, matches)
	slices.SortStableFunc(matching, compare)

	page := matching
	if pageSize := request.getInteger("_per_page", cmp.Or(k.preferences.DefaultPageSize, defaultPageSize)); pageSize > 0 {
		start := min((max(request.getInteger("_page", 1), 1)-1)*pageSize, len(matching))
		page = matching[start:min(start+pageSize, len(matching))]
	}
	if request.dropsLastRow && len(page) > 0 {
		page = page[:len(page)-1]
	}

	result := newJSONReply(http.StatusOK, mapRows(page, encode))
	result.rowCount = len(page)
	result.header.Set("X-Total-Count", strconv.Itoa(len(matching)))
	result.header.Set("X-Base-Total-Count", strconv.Itoa(len(rows)))
	return result
}

// parseFilter combines q with the plain parameters. A plain parameter is a
// substring match, for ids too, unless _match is "exact".
func parseFilter[Row any](request *request, columns columns[Row]) (predicate[*Row], error) {
	var terms []predicate[*Row]
	for _, query := range request.query["q"] {
		var raw json.RawMessage
		if err := json.Unmarshal([]byte(query), &raw); err != nil {
			return nil, err
		}
		term, err := columns.parseQuery(raw)
		if err != nil {
			return nil, err
		}
		terms = append(terms, term)
	}
	isExact := request.query.Get("_match") == "exact"
	for name, column := range columns {
		if !request.query.Has(name) {
			continue
		}
		expected := strings.ToLower(request.query.Get(name))
		terms = append(terms, func(row *Row) bool {
			actual := column(row).String()
			return actual == expected || (!isExact && strings.Contains(actual, expected))
		})
	}
	return matchAll(terms), nil
}

func parseOrder[Row any](request *request, columns columns[Row]) (func(a, b *Row) int, error) {
	var comparisons []func(a, b *Row) int
	for key := range strings.SplitSeq(strings.Join(request.query["_order_by"], ","), ",") {
		if key == "" {
			continue
		}
		column, err := columns.find(strings.TrimLeft(key, "+- "))
		if err != nil {
			return nil, err
		}
		direction := 1
		if strings.HasPrefix(key, "-") {
			direction = -1
		}
		comparisons = append(comparisons, func(a, b *Row) int { return direction * column(a).compare(column(b)) })
	}
	return func(a, b *Row) int {
		for _, compare := range comparisons {
			if order := compare(a, b); order != 0 {
				return order
			}
		}
		return 0
	}, nil
}
