package config

import (
	"errors"
	"fmt"
)

// minConcurrentKohaCalls leaves one call each for members, visitors and the sync.
const minConcurrentKohaCalls = 3

// Koha is the connection to the ILS. Either all of its addresses and credentials are set or none.
type Koha struct {
	URL          string `env:"KOHA_URL"`
	OPACURL      string `env:"KOHA_OPAC_URL"`
	ClientID     string `env:"KOHA_CLIENT_ID"`
	ClientSecret string `env:"KOHA_CLIENT_SECRET"`
	// MaxConcurrentCalls bounds the calls that one replica has open at Koha.
	MaxConcurrentCalls int `env:"KOHA_MAX_CONCURRENT_CALLS" envDefault:"4"`
}

// IsConfigured reports whether the server has an ILS.
func (k Koha) IsConfigured() bool {
	return k.URL != "" || k.OPACURL != "" || k.ClientID != "" || k.ClientSecret != ""
}

func (k Koha) validate() error {
	if !k.IsConfigured() {
		return nil
	}
	if k.MaxConcurrentCalls < minConcurrentKohaCalls {
		return fmt.Errorf("KOHA_MAX_CONCURRENT_CALLS must be at least %d, but is %d", minConcurrentKohaCalls, k.MaxConcurrentCalls)
	}
	const reason = "another KOHA_ variable is set"
	return errors.Join(
		validatePresent("KOHA_URL", k.URL, reason),
		validatePresent("KOHA_OPAC_URL", k.OPACURL, reason),
		validatePresent("KOHA_CLIENT_ID", k.ClientID, reason),
		validatePresent("KOHA_CLIENT_SECRET", k.ClientSecret, reason),
		validateHTTPURL("KOHA_URL", k.URL),
		validateHTTPURL("KOHA_OPAC_URL", k.OPACURL),
	)
}

func validatePresent(name, value, reason string) error {
	if value == "" {
		return fmt.Errorf("%s is required because %s", name, reason)
	}
	return nil
}
