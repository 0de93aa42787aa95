package catalogsync

import (
	"context"
	"fmt"
	"time"

	"leselicht/server/internal/domain"
)

const (
	// alertDelay outlasts a restart of the ILS.
	alertDelay = 15 * time.Minute

	failureAlertKey         = "sync-failing"
	harvestRejectedAlertKey = "sync-harvest-rejected"
)

// recordOutcome saves the state and tells the operator when runs have failed for alertDelay, and when they recover.
func (r *run) recordOutcome(ctx context.Context, runErr error) error {
	switch {
	case runErr == nil:
		r.recordSuccess(ctx)
	case r.state.FailingSince.IsZero():
		r.state.FailingSince = r.Now()
	case r.isDue(r.state.FailingSince.Add(alertDelay)):
		r.Alerter.RaiseAlert(ctx, newFailureAlert(r.state.FailingSince.In(r.Location), runErr))
	}
	return r.saveState(ctx)
}

func (r *run) recordSuccess(ctx context.Context) {
	r.state.FailingSince = time.Time{}
	r.Alerter.ResolveAlert(ctx, domain.Alert{
		Key:     failureAlertKey,
		Subject: "Catalog sync has recovered",
		Body:    "The catalog follows the library system again.",
	})
}

func newFailureAlert(failingSince time.Time, cause error) domain.Alert {
	return domain.Alert{
		Key:     failureAlertKey,
		Subject: "Catalog sync keeps failing",
		Body: fmt.Sprintf("Every sync since %s has failed. The app shows the catalog as it was last read.\n\n"+
			"Last error: %v\n\n`leselicht check` tests the connection to the library system.",
			failingSince.Format(time.RFC3339), cause),
	}
}

func newHarvestRejectedAlert(cause error) domain.Alert {
	return domain.Alert{Key: harvestRejectedAlertKey, Subject: "Full catalog harvest was rejected", Body: cause.Error()}
}

func newHarvestAcceptedAlert() domain.Alert {
	return domain.Alert{
		Key:     harvestRejectedAlertKey,
		Subject: "Full catalog harvest has succeeded",
		Body:    "The catalog has the same titles as the library system again.",
	}
}
