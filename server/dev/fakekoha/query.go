package fakekoha

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"
)

type cellKind int

const (
	nullCell cellKind = iota
	textCell
	numberCell
	timeCell
)

// cell is one column value of a row. number holds Unix seconds for a timeCell.
type cell struct {
	kind   cellKind
	text   string
	number int64
}

func newTextCell[Text ~string](text Text) cell {
	if text == "" {
		return cell{}
	}
	return cell{kind: textCell, text: strings.ToLower(string(text))}
}

func newNumberCell(number int) cell {
	return cell{kind: numberCell, number: int64(number)}
}

func newIDCell(id ID) cell {
	if id == 0 {
		return cell{}
	}
	return newNumberCell(int(id))
}

func newTimeCell(instant time.Time) cell {
	if instant.IsZero() {
		return cell{}
	}
	return cell{kind: timeCell, number: instant.Unix()}
}

// compare reads other as the type of c. Null sorts first.
func (c cell) compare(other cell) int {
	switch {
	case c.kind == nullCell || other.kind == nullCell:
		return cmp.Compare(c.kind, other.kind)
	case c.kind == textCell:
		return strings.Compare(c.text, other.text)
	default:
		return cmp.Compare(c.number, other.number)
	}
}

func (c cell) String() string {
	if c.kind == numberCell {
		return strconv.FormatInt(c.number, 10)
	}
	return c.text
}

// parseOperand fills both text and number, so that it compares with any column.
func parseOperand(raw json.RawMessage) cell {
	text := strings.NewReplacer("true", "1", "false", "0").Replace(string(raw))
	if text == "null" {
		return cell{}
	}
	_ = json.Unmarshal(raw, &text) // A number or a boolean keeps its literal text.
	operand := cell{kind: textCell, text: strings.ToLower(text), number: int64(parseID(text))}
	if instant, err := time.Parse(time.RFC3339, text); err == nil {
		operand.number = instant.Unix()
	}
	return operand
}

// columns maps the API name of a column to its value.
type columns[Row any] map[string]func(*Row) cell

type predicate[Value any] func(Value) bool

func matchAll[Value any](predicates []predicate[Value]) predicate[Value] {
	return func(value Value) bool {
		return !slices.ContainsFunc(predicates, func(matches predicate[Value]) bool { return !matches(value) })
	}
}

func matchAny[Value any](predicates []predicate[Value]) predicate[Value] {
	return func(value Value) bool {
		return slices.ContainsFunc(predicates, func(matches predicate[Value]) bool { return matches(value) })
	}
}

func (c columns[Row]) find(name string) (func(*Row) cell, error) {
	column, exists := c[strings.TrimPrefix(name, "me.")]
	if !exists {
		return nil, fmt.Errorf("unknown column %q", name)
	}
	return column, nil
}

// parseQuery reads the DBIx::Class syntax of the q parameter: an object is a
// conjunction, an array a disjunction.
func (c columns[Row]) parseQuery(raw json.RawMessage) (predicate[*Row], error) {
	terms, err := c.parseTerms(raw)
	if raw[0] == '[' {
		return matchAny(terms), err
	}
	return matchAll(terms), err
}

func (c columns[Row]) parseTerms(raw json.RawMessage) ([]predicate[*Row], error) {
	var terms []predicate[*Row]
	var elements []json.RawMessage
	if json.Unmarshal(raw, &elements) == nil {
		for _, element := range elements {
			term, err := c.parseQuery(element)
			if err != nil {
				return nil, err
			}
			terms = append(terms, term)
		}
		return terms, nil
	}
	var conditions map[string]json.RawMessage
	if err := json.Unmarshal(raw, &conditions); err != nil {
		return nil, err
	}
	for name, condition := range conditions {
		term, err := c.parseTerm(name, condition)
		if err != nil {
			return nil, err
		}
		terms = append(terms, term)
	}
	return terms, nil
}

func (c columns[Row]) parseTerm(name string, raw json.RawMessage) (predicate[*Row], error) {
	switch name {
	case "-and":
		terms, err := c.parseTerms(raw)
		return matchAll(terms), err
	case "-or":
		terms, err := c.parseTerms(raw)
		return matchAny(terms), err
	}
	column, err := c.find(name)
	if err != nil {
		return nil, err
	}
	matches, err := parseCondition(raw)
	return func(row *Row) bool { return matches(column(row)) }, err
}

// parseCondition reads a value, a list of values, or an object of operators.
func parseCondition(raw json.RawMessage) (predicate[cell], error) {
	var operands map[string]json.RawMessage
	if raw[0] != '{' {
		return parseComparison("=", raw)
	}
	if err := json.Unmarshal(raw, &operands); err != nil {
		return nil, err
	}
	var comparisons []predicate[cell]
	for operator, operand := range operands {
		comparison, err := parseComparison(operator, operand)
		if err != nil {
			return nil, err
		}
		comparisons = append(comparisons, comparison)
	}
	return matchAll(comparisons), nil
}

// acceptedOrders lists the results of cell.compare that satisfy an operator.
var acceptedOrders = map[string][]int{
	"=": {0}, "-in": {0}, "!=": {-1, 1}, "<>": {-1, 1},
	"<": {-1}, "<=": {-1, 0}, ">": {1}, ">=": {0, 1},
}

func parseComparison(operator string, raw json.RawMessage) (predicate[cell], error) {
	orders, exists := acceptedOrders[operator]
	if !exists {
		return nil, fmt.Errorf("unknown operator %q", operator)
	}
	elements := []json.RawMessage{raw}
	if raw[0] == '[' {
		elements = nil
		if err := json.Unmarshal(raw, &elements); err != nil {
			return nil, err
		}
	}
	operands := make([]cell, len(elements))
	for index, element := range elements {
		operands[index] = parseOperand(element)
	}
	return func(value cell) bool {
		return slices.ContainsFunc(operands, func(operand cell) bool {
			// As in SQL, a null column satisfies no comparison with a value.
			isComparable := value.kind != nullCell || operand.kind == nullCell
			return isComparable && slices.Contains(orders, value.compare(operand))
		})
	}, nil
}
