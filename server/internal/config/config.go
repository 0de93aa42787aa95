// Package config reads and validates the environment variables and library.yaml.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSessionSecretLength = 32

// Config is the server's complete configuration.
type Config struct {
	DatabaseURL       string     `env:"DATABASE_URL,required,notEmpty"`
	ListenAddress     string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress    string     `env:"METRICS_ADDRESS"`
	SessionSecret     string     `env:"SESSION_SECRET"`
	DataDirectory     string     `env:"DATA_DIRECTORY" envDefault:"data"`
	LibraryConfigPath string     `env:"LIBRARY_CONFIG"`
	TrustedProxies    []string   `env:"TRUSTED_PROXIES"`
	LogLevel          slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	// RequestsPerSecond is the sustained limit for one client address.
	RequestsPerSecond int `env:"REQUESTS_PER_SECOND" envDefault:"100"`

	LoginLimits LoginLimits
	Koha        Koha
	Mail        Mail
	Library     Library `env:"-"`
}

// LoginLimits are the numbers of failed logins that lead to a 429.
type LoginLimits struct {
	CardPer15Minutes    int `env:"LOGIN_FAILURES_PER_CARD_15_MINUTES" envDefault:"5"`
	CardPerDay          int `env:"LOGIN_FAILURES_PER_CARD_DAY" envDefault:"20"`
	AddressPer15Minutes int `env:"LOGIN_FAILURES_PER_ADDRESS_15_MINUTES" envDefault:"100"`
	AddressPerDay       int `env:"LOGIN_FAILURES_PER_ADDRESS_DAY" envDefault:"500"`
}

// Load reads the configuration from environment and from the file that LIBRARY_CONFIG names.
// Its error names every invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, describeParseError(err)
	}
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	var libraryErr error
	config.Library, libraryErr = LoadLibrary(config.LibraryConfigPath)
	return config, errors.Join(config.validate(), libraryErr)
}

// RequireSessionSecret checks SESSION_SECRET, which only the commands that handle sessions need.
func (c Config) RequireSessionSecret() error {
	if len(c.SessionSecret) < minSessionSecretLength {
		return fmt.Errorf("SESSION_SECRET must have at least %d bytes, but has %d; create one with `openssl rand -hex 32`",
			minSessionSecretLength, len(c.SessionSecret))
	}
	return nil
}

func (c Config) validate() error {
	errs := []error{
		validateAddress("LISTEN_ADDRESS", c.ListenAddress),
		validateAddress("METRICS_ADDRESS", c.MetricsAddress),
		validatePositive("REQUESTS_PER_SECOND", c.RequestsPerSecond),
		validatePositive("LOGIN_FAILURES_PER_CARD_15_MINUTES", c.LoginLimits.CardPer15Minutes),
		validatePositive("LOGIN_FAILURES_PER_CARD_DAY", c.LoginLimits.CardPerDay),
		validatePositive("LOGIN_FAILURES_PER_ADDRESS_15_MINUTES", c.LoginLimits.AddressPer15Minutes),
		validatePositive("LOGIN_FAILURES_PER_ADDRESS_DAY", c.LoginLimits.AddressPerDay),
		c.Koha.validate(),
		c.Mail.validate(),
	}
	for _, proxy := range c.TrustedProxies {
		if _, err := netip.ParsePrefix(proxy); err != nil && net.ParseIP(proxy) == nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXIES entry %q is neither an IP address nor a CIDR range", proxy))
		}
	}
	return errors.Join(errs...)
}

func validateAddress(name, address string) error {
	if _, _, err := net.SplitHostPort(address); address != "" && err != nil {
		return fmt.Errorf("%s must be host:port, but is %q", name, address)
	}
	return nil
}

func validatePositive(name string, value int) error {
	if value < 1 {
		return fmt.Errorf("%s must be at least 1, but is %d", name, value)
	}
	return nil
}

// validateHTTPURL accepts an empty value, which means that the setting is absent.
func validateHTTPURL(name, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an http:// or https:// URL", name)
	}
	return nil
}
