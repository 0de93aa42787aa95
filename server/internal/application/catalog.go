package application

import "leselicht/server/internal/catalog"

func (a *Application) newCatalogService() *catalog.Service {
	return &catalog.Service{
		Records:  a.Mirror,
		Copies:   a.LiveCopies,
		Branches: a.Branches,
		Rules:    a.Config.Library.Circulation.GetRules().Reservations,
		Fees:     a.Config.Library.Fees.GetSchedule(),
	}
}
