package fakekoha

import (
	"fmt"
	"strconv"
	"time"
	_ "time/tzdata" // Koha's zone must not depend on the host's zone database.
)

// ID is the numeric primary key of a Koha row. The zero ID means none.
type ID int

func (id ID) String() string {
	return strconv.Itoa(int(id))
}

// Cents is an amount of money. It encodes as Koha does: 880 is the number 8.8.
type Cents int

func (cents Cents) String() string {
	return strconv.FormatFloat(float64(cents)/100, 'f', -1, 64)
}

// MarshalJSON implements json.Marshaler.
func (cents Cents) MarshalJSON() ([]byte, error) {
	return []byte(cents.String()), nil
}

// Date is a YYYY-MM-DD date in Koha's time zone. Dates compare with < and >.
type Date string

// AddDays returns the date dayCount days later.
func (date Date) AddDays(dayCount int) Date {
	return toDate(date.toTime(12, 0).AddDate(0, 0, dayCount))
}

func (date Date) toTime(hour, minute int) time.Time {
	day, err := time.Parse(time.DateOnly, string(date))
	if err != nil {
		panic(fmt.Sprintf("fakekoha: date %q is not YYYY-MM-DD", date))
	}
	return time.Date(day.Year(), day.Month(), day.Day(), hour, minute, 0, 0, kohaZone)
}

// toTimestamp returns the zero time for the empty date.
func (date Date) toTimestamp(hour, minute int) time.Time {
	if date == "" {
		return time.Time{}
	}
	return date.toTime(hour, minute)
}

var kohaZone = mustLoadZone("Europe/Berlin")

func mustLoadZone(name string) *time.Location {
	zone, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return zone
}

func toDate(instant time.Time) Date {
	return Date(instant.In(kohaZone).Format(time.DateOnly))
}

// formatTimestamp returns nil, which encodes as null, for the zero time.
func formatTimestamp(instant time.Time) *string {
	if instant.IsZero() {
		return nil
	}
	return new(instant.In(kohaZone).Format(time.RFC3339))
}

// toNullable returns nil, which encodes as null, for the zero value.
func toNullable[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

func toFlag(value bool) int {
	if value {
		return 1
	}
	return 0
}

func parseID(text string) ID {
	number, err := strconv.Atoi(text)
	if err != nil {
		return 0
	}
	return ID(number)
}
