package config

import (
	"errors"
	"fmt"
	"net/mail"
	"slices"
)

// The values of SMTP_TLS.
const (
	SMTPStartTLS    = "starttls"
	SMTPImplicitTLS = "tls"
	SMTPNoTLS       = "none"
)

// Mail is the SMTP server through which the operator is alerted.
type Mail struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"ALERT_FROM"`
	To       string `env:"ALERT_TO"`
}

// IsConfigured reports whether alerts are mailed.
func (m Mail) IsConfigured() bool {
	return m.Host != "" || m.From != "" || m.To != ""
}

func (m Mail) validate() error {
	if !m.IsConfigured() {
		return nil
	}
	errs := []error{
		validatePresent("SMTP_HOST", m.Host, "ALERT_FROM or ALERT_TO is set"),
		validatePositive("SMTP_PORT", m.Port),
		validateMailAddress("ALERT_FROM", m.From),
		validateMailAddress("ALERT_TO", m.To),
	}
	if !slices.Contains([]string{SMTPStartTLS, SMTPImplicitTLS, SMTPNoTLS}, m.TLS) {
		errs = append(errs, fmt.Errorf("SMTP_TLS must be starttls, tls or none, but is %q", m.TLS))
	}
	return errors.Join(errs...)
}

func validateMailAddress(name, address string) error {
	if _, err := mail.ParseAddress(address); err != nil {
		return fmt.Errorf("%s must be a mail address, but is %q", name, address)
	}
	return nil
}
