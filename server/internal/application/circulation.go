package application

import (
	"leselicht/server/internal/circulation"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/mysql"
)

func (a *Application) newCirculationService(ils domain.CirculationILS) *circulation.Service {
	return &circulation.Service{
		ILS:             ils,
		Catalog:         a.Mirror,
		Locker:          a.Database.Locker,
		PendingWrites:   mysql.NewPendingWriteStore(a.Database),
		ReservationFees: mysql.NewReservationFeeStore(a.Database),
		Alerter:         a.Alerter,
		Rules:           a.Config.Library.Circulation.GetRules(),
		Fees:            a.Config.Library.Fees.GetSchedule(),
		Location:        a.Config.Library.Location,
		Logger:          a.Logger,
		Now:             a.Now,
	}
}

func (a *Application) newCirculationRetention() circulation.Retention {
	return circulation.Retention{
		PendingWrites:   mysql.NewPendingWriteStore(a.Database),
		ReservationFees: mysql.NewReservationFeeStore(a.Database),
		Now:             a.Now,
	}
}
