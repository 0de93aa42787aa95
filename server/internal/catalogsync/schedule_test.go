package catalogsync

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNextFullHarvestIsOnSundayNight(t *testing.T) {
	berlin, err := time.LoadLocation("Europe/Berlin")
	require.NoError(t, err)
	for now, expected := range map[string]string{
		"2027-01-11 12:00:00": "2027-01-17T01:00:00+01:00",
		"2027-01-17 00:30:00": "2027-01-17T01:00:00+01:00",
		"2027-01-17 01:00:00": "2027-01-24T01:00:00+01:00",
		"2027-03-28 03:30:00": "2027-04-04T01:00:00+02:00",
	} {
		instant, err := time.ParseInLocation(time.DateTime, now, berlin)
		require.NoError(t, err)

		assert.Equal(t, expected, getNextFullHarvestTime(instant).Format(time.RFC3339), "after %s", now)
	}
}
