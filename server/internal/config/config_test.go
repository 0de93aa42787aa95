package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/config"
)

func loadWith(variables map[string]string) (config.Config, error) {
	environment := map[string]string{"DATABASE_URL": "mysql://user@localhost/name"}
	maps.Copy(environment, variables)
	return config.Load(environment)
}

func TestServerListensOnLoopbackByDefault(t *testing.T) {
	configuration, err := loadWith(nil)

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", configuration.ListenAddress)
}

func TestErrorNamesTheInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"DATABASE_URL":                "",
		"LISTEN_ADDRESS":              "8080",
		"LOG_LEVEL":                   "loud",
		"LOGIN_FAILURES_PER_CARD_DAY": "many",
		"REQUESTS_PER_SECOND":         "0",
		"TRUSTED_PROXIES":             "proxy.example",
		"LIBRARY_CONFIG":              "missing.yaml",
		"KOHA_URL":                    "koha.example",
		"ALERT_TO":                    "nobody",
	} {
		_, err := loadWith(map[string]string{variable: value})

		assert.ErrorContains(t, err, variable)
	}
}

func TestIncompleteKohaSettingsNameTheMissingVariable(t *testing.T) {
	_, err := loadWith(map[string]string{"KOHA_URL": "https://koha.example"})

	assert.ErrorContains(t, err, "KOHA_CLIENT_SECRET is required")
}

func TestShortSessionSecretIsRejected(t *testing.T) {
	err := config.Config{SessionSecret: "short"}.RequireSessionSecret()

	assert.ErrorContains(t, err, "SESSION_SECRET must have at least 32 bytes")
}

func TestTrustedProxiesMayHaveSpacesAfterCommas(t *testing.T) {
	configuration, err := loadWith(map[string]string{"TRUSTED_PROXIES": "127.0.0.1, ::1/128"})

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "::1/128"}, configuration.TrustedProxies)
}
