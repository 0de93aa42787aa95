package alert

import (
	"context"
	"errors"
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

	client, err := mail.NewClient(s.Config.Host, s.buildOptions()...)
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, message)
}

func (s SMTPSender) buildOptions() []mail.Option {
	options := []mail.Option{mail.WithPort(s.Config.Port), mail.WithTimeout(smtpTimeout)}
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
