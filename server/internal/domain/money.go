package domain

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

// Cents is an amount of euro cents. A credit is negative.
type Cents int64

var amountPattern = regexp.MustCompile(`^(-?\d{1,12})(?:[.,](\d{1,2})0*)?$`)

// ParseCents parses a decimal amount of euros such as "1", "1.5", "1,50" or "1.500000".
func ParseCents(amount string) (Cents, error) {
	match := amountPattern.FindStringSubmatch(strings.TrimSpace(amount))
	if match == nil {
		return 0, fmt.Errorf("amount %q is not a decimal number with at most two decimals", amount)
	}
	cents, err := strconv.ParseInt(match[1]+(match[2] + "00")[:2], 10, 64)
	return Cents(cents), err
}

// String formats the amount as the API sends it: "1.00".
func (c Cents) String() string {
	if c < 0 {
		return "-" + (-c).String()
	}
	return fmt.Sprintf("%d.%02d", c/100, c%100)
}

// FormatGerman formats the amount for a member: "1,00 €".
func (c Cents) FormatGerman() string {
	return strings.Replace(c.String(), ".", ",", 1) + " €"
}

// UnmarshalText parses an amount in a configuration file.
func (c *Cents) UnmarshalText(text []byte) (err error) {
	*c, err = ParseCents(string(text))
	return err
}
