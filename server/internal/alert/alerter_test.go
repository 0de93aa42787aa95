package alert_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/alert"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/mysql"
	"leselicht/server/internal/mysql/mysqltest"
)

var (
	syncFailed    = domain.Alert{Key: "sync", Subject: "Sync fails"}
	syncRecovered = domain.Alert{Key: "sync", Subject: "Sync recovered"}
)

type recordingSender struct {
	sentAlerts []domain.Alert
	err        error
}

func (s *recordingSender) SendAlert(_ context.Context, alert domain.Alert) error {
	if s.err == nil {
		s.sentAlerts = append(s.sentAlerts, alert)
	}
	return s.err
}

func newAlerter(t *testing.T) (*alert.Alerter, *recordingSender) {
	t.Parallel()
	sender := &recordingSender{}
	store := mysql.NewAlertStore(mysqltest.OpenDatabase(t))
	return &alert.Alerter{Store: store, Sender: sender, Logger: slog.New(slog.DiscardHandler), Now: time.Now}, sender
}

func TestRepeatedFailureAndRecoveryAreEachSentOnce(t *testing.T) {
	alerter, sender := newAlerter(t)

	alerter.RaiseAlert(t.Context(), syncFailed)
	alerter.RaiseAlert(t.Context(), syncFailed)
	alerter.ResolveAlert(t.Context(), syncRecovered)
	alerter.ResolveAlert(t.Context(), syncRecovered)

	assert.Equal(t, []domain.Alert{syncFailed, syncRecovered}, sender.sentAlerts)
}

func TestRecoveryWithoutFailureSendsNothing(t *testing.T) {
	alerter, sender := newAlerter(t)

	alerter.ResolveAlert(t.Context(), syncRecovered)

	assert.Empty(t, sender.sentAlerts)
}

func TestAlertWhoseMailFailedIsSentByTheNextCall(t *testing.T) {
	alerter, sender := newAlerter(t)
	sender.err = errors.New("connection refused")
	alerter.RaiseAlert(t.Context(), syncFailed)
	sender.err = nil

	alerter.RaiseAlert(t.Context(), syncFailed)

	assert.Equal(t, []domain.Alert{syncFailed}, sender.sentAlerts)
}
