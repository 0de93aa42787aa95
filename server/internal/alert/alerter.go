// Package alert mails the operator, once for each condition across all replicas.
package alert

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"leselicht/server/internal/domain"
)

// KeyRetention is how long a condition that is never resolved stays silent after its mail.
const KeyRetention = 30 * 24 * time.Hour

// Store records the raised keys. Each method reports whether it changed anything.
type Store interface {
	InsertAlertKey(ctx context.Context, key string, raisedAt time.Time) (bool, error)
	DeleteAlertKey(ctx context.Context, key string) (bool, error)
}

// Sender delivers one alert.
type Sender interface {
	SendAlert(ctx context.Context, alert domain.Alert) error
}

// Alerter implements domain.OperatorAlerter. If a mail fails, the next call with the same key sends it.
type Alerter struct {
	Store Store
	// Sender is nil if no SMTP server is configured.
	Sender Sender
	Logger *slog.Logger
	Now    func() time.Time
}

// RaiseAlert implements domain.OperatorAlerter.
func (a *Alerter) RaiseAlert(ctx context.Context, alert domain.Alert) {
	a.sendOnChange(ctx, alert, a.insertKey, a.Store.DeleteAlertKey)
}

// ResolveAlert implements domain.OperatorAlerter.
func (a *Alerter) ResolveAlert(ctx context.Context, alert domain.Alert) {
	a.sendOnChange(ctx, alert, a.Store.DeleteAlertKey, a.insertKey)
}

type keyChange func(ctx context.Context, key string) (changed bool, err error)

func (a *Alerter) insertKey(ctx context.Context, key string) (bool, error) {
	return a.Store.InsertAlertKey(ctx, key, a.Now())
}

func (a *Alerter) sendOnChange(ctx context.Context, alert domain.Alert, applyChange, revertChange keyChange) {
	if a.Sender == nil {
		return
	}
	changed, err := applyChange(ctx, alert.Key)
	if err == nil && changed {
		if err = a.Sender.SendAlert(ctx, alert); err != nil {
			_, revertErr := revertChange(context.WithoutCancel(ctx), alert.Key)
			err = errors.Join(err, revertErr)
		}
	}
	if err != nil {
		a.Logger.ErrorContext(ctx, "operator alert was not sent", "key", alert.Key, "error", err)
	}
}
