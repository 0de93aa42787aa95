package domain

import (
	"fmt"
	"time"
)

// Date is a calendar date in the library's time zone, as YYYY-MM-DD. Dates compare as strings.
// The empty Date means none.
type Date string

// NewDate returns the calendar date of instant in location.
func NewDate(instant time.Time, location *time.Location) Date {
	return Date(instant.In(location).Format(time.DateOnly))
}

// ParseDate validates a YYYY-MM-DD string.
func ParseDate(text string) (Date, error) {
	if _, err := time.Parse(time.DateOnly, text); err != nil {
		return "", fmt.Errorf("date %q is not a valid YYYY-MM-DD date", text)
	}
	return Date(text), nil
}

// FormatGerman formats a non-empty date for a member: "31.12.2027".
func (d Date) FormatGerman() string {
	return fmt.Sprintf("%s.%s.%s", d[8:10], d[5:7], d[0:4])
}

// AddDays returns the date dayCount days after a non-empty date.
func (d Date) AddDays(dayCount int) Date {
	return NewDate(d.toTime().AddDate(0, 0, dayCount), time.UTC)
}

// GetWeekday returns the weekday of a non-empty date.
func (d Date) GetWeekday() time.Weekday {
	return d.toTime().Weekday()
}

func (d Date) toTime() time.Time {
	// NewDate and ParseDate return only valid dates.
	midnight, _ := time.Parse(time.DateOnly, string(d))
	return midnight
}
