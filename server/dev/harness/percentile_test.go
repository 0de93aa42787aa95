package harness

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGetPercentileReturnsTheNearestRank(t *testing.T) {
	values := []int{50, 15, 40, 20, 35}
	for percentile, expected := range map[int]int{1: 15, 30: 20, 40: 20, 50: 35, 95: 50, 100: 50} {
		assert.Equal(t, expected, GetPercentile(values, percentile), "percentile %d", percentile)
	}
}
