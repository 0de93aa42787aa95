package alert

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/wneessen/go-mail"

	"leselicht/server/internal/config"
	"leselicht/server/internal/domain"
)

const smtpTimeout = 10 * time.Second

// SMTPSender implements Sender.
type SMTPSender struct {
	Config config.Mail
}

// SendAlert mails the alert to ALERT_TO.
func (s SMTPSender) SendAlert(ctx context.Context, alert domain.Alert) error {
	message := mail.NewMsg()
	if err := errors.Join(message.From(s.Config.From), message.To(s.Config.To)); err != nil {
		return err
	}
	message.Subject("[Leselicht] " + alert.Subject)
	message.SetBodyString(mail.TypeTextPlain, alert.Body)

	client, err := mail.NewClient(s.Config.Host, s.buildOptions(message.GetFrom()[0].Address)...)
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, message)
}

func (s SMTPSender) buildOptions(senderAddress string) []mail.Option {
	// Strict servers refuse the default greeting, the host name, unless it is fully qualified.
	_, senderDomain, _ := strings.Cut(senderAddress, "@")
	options := []mail.Option{mail.WithPort(s.Config.Port), mail.WithTimeout(smtpTimeout), mail.WithHELO(senderDomain)}
	switch s.Config.TLS {
	case config.SMTPImplicitTLS:
		options = append(options, mail.WithSSL())
	case config.SMTPNoTLS:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if s.Config.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(s.Config.Username), mail.WithPassword(s.Config.Password))
	}
	return options
}
