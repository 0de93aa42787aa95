package alert_test

import (
	"testing"
	"time"

	smtpmock "github.com/mocktools/go-smtp-mock/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/alert"
	"leselicht/server/internal/config"
)

func startSMTPServer(t *testing.T, tlsMode string) (*smtpmock.Server, alert.SMTPSender) {
	t.Helper()
	server := smtpmock.New(smtpmock.ConfigurationAttr{HostAddress: "127.0.0.1", MultipleMessageReceiving: true})
	require.NoError(t, server.Start())
	t.Cleanup(func() { require.NoError(t, server.Stop()) })
	return server, alert.SMTPSender{Config: config.Mail{
		Host: "127.0.0.1", Port: server.PortNumber(), TLS: tlsMode, From: "app@library.example", To: "it@library.example",
	}}
}

func TestSMTPSenderDeliversTheAlert(t *testing.T) {
	server, sender := startSMTPServer(t, config.SMTPNoTLS)

	require.NoError(t, sender.SendAlert(t.Context(), syncFailed))

	messages, err := server.WaitForMessages(1, 10*time.Second)
	require.NoError(t, err)
	assert.Contains(t, messages[0].MsgRequest(), "Subject: [Leselicht] Sync fails")
}

func TestSMTPSenderRefusesAServerWithoutStartTLS(t *testing.T) {
	_, sender := startSMTPServer(t, config.SMTPStartTLS)

	assert.ErrorContains(t, sender.SendAlert(t.Context(), syncFailed), "STARTTLS")
}
