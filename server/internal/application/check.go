package application

import (
	"context"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/koha"
)

// CheckILS reports, without changing anything, whether the ILS is set up for this server.
func (a *Application) CheckILS(ctx context.Context) []domain.Finding {
	if a.Koha == nil {
		return []domain.Finding{{
			Severity: domain.SeverityFailure,
			Message:  "no ILS is configured: set KOHA_URL, KOHA_OPAC_URL, KOHA_CLIENT_ID and KOHA_CLIENT_SECRET",
		}}
	}
	findings := a.Koha.CheckSetup(ctx, a.Config.Library.Fees.GetSchedule())
	return append(findings, koha.NewCatalogSource(a.Koha, a.Mapper).CheckSetup(ctx))
}
