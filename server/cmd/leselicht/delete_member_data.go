package main

import (
	"context"
	"fmt"
)

func runDeleteMemberData(ctx context.Context, call invocation) error {
	erasure, err := call.application.Auth.DeleteCardData(ctx, call.arguments[0], call.application.CirculationRetention.DeleteMemberData)
	if err != nil {
		return err
	}
	fmt.Fprintf(call.stdout, "members found: %d, sessions revoked: %d, login attempts deleted: %d\n",
		len(erasure.MemberIDs), erasure.SessionCount, erasure.AttemptCount)
	if erasure.LookupErr != nil {
		return fmt.Errorf("data may remain; run the command again when the ILS answers: %w", erasure.LookupErr)
	}
	if len(erasure.MemberIDs) == 0 {
		fmt.Fprintln(call.stdout, "neither the ILS nor a session knows this card; check its number")
	}
	return nil
}
