package harness

import (
	"cmp"
	"slices"
)

// GetPercentile applies the nearest-rank method. values must not be empty, and percentile is 1 to 100.
func GetPercentile[Value cmp.Ordered](values []Value, percentile int) Value {
	return slices.Sorted(slices.Values(values))[(len(values)*percentile+99)/100-1]
}
