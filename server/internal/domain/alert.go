package domain

import "context"

// Alert is a message to the operator. It holds no personal data.
type Alert struct {
	// Key identifies the condition. Each key is reported once until it is resolved.
	Key     string
	Subject string
	Body    string
}

// OperatorAlerter tells the operator of conditions that need attention. It logs its own failures.
// A call can take several seconds.
type OperatorAlerter interface {
	// RaiseAlert sends the alert unless its key is already raised.
	RaiseAlert(ctx context.Context, alert Alert)
	// ResolveAlert sends the alert only if its key is raised, and clears the key.
	ResolveAlert(ctx context.Context, alert Alert)
}
