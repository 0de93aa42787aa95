package main

import (
	"context"
	"fmt"

	"leselicht/server/internal/domain"
)

func runCheck(ctx context.Context, call invocation) error {
	findings := call.application.CheckILS(ctx)
	failureCount := 0
	for _, finding := range findings {
		fmt.Fprintf(call.stdout, "%-8s %s\n", finding.Severity, finding.Message)
		if finding.Severity == domain.SeverityFailure {
			failureCount++
		}
	}
	if failureCount > 0 {
		return fmt.Errorf("%d of %d checks failed", failureCount, len(findings))
	}
	return nil
}
