package httpapi

import (
	"cmp"
	"context"
	"slices"
	"time"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
)

// GetLibrary implements GET /library.
func (s *Server) GetLibrary(ctx context.Context, _ api.GetLibraryRequestObject) (api.GetLibraryResponseObject, error) {
	branches, err := s.Branches.ListBranches(ctx)
	if err != nil {
		return nil, err
	}
	library := s.Config.Library
	return api.GetLibrary200JSONResponse{
		Name:         library.Name,
		TimeZone:     library.TimeZone,
		PortalURL:    toNullable(library.PortalURL),
		PasswordHint: toNullable(library.PasswordHint),
		PaymentNote:  toNullable(library.PaymentNote),
		Branches:     mapSlice(branches, mapBranch),
		Capabilities: s.getCapabilities(branches),
		Links: api.LibraryLinks{
			ImprintURL:       toNullable(library.Links.ImprintURL),
			PrivacyURL:       toNullable(library.Links.PrivacyURL),
			AccessibilityURL: toNullable(library.Links.AccessibilityURL),
			PasswordResetURL: toNullable(library.Links.PasswordResetURL),
		},
		Barcode: api.BarcodeSettings{
			Symbology:      api.BarcodeSymbology(library.Barcode.Symbology),
			StartCharacter: library.Barcode.StartCharacter,
			StopCharacter:  library.Barcode.StopCharacter,
		},
	}, nil
}

func (s *Server) getCapabilities(branches []domain.Branch) api.Capabilities {
	var supported domain.CirculationCapabilities
	if s.Circulation != nil {
		supported = s.Circulation.GetCapabilities()
	}
	return api.Capabilities{
		OpeningHours:     slices.ContainsFunc(branches, func(branch domain.Branch) bool { return len(branch.OpeningHours) > 0 }),
		ReservationPause: supported.ReservationPause,
		LoanHistory:      supported.LoanHistory,
	}
}

func mapBranch(branch domain.Branch) api.Branch {
	openingHours := mapSlice(branch.OpeningHours, mapOpeningPeriod)
	slices.SortFunc(openingHours, func(a, b api.OpeningPeriod) int {
		return cmp.Or(cmp.Compare(a.Weekday, b.Weekday), cmp.Compare(a.Opens, b.Opens))
	})
	return api.Branch{
		ID:           branch.ID,
		Name:         branch.Name,
		Address:      toNullable(branch.Address),
		Phone:        toNullable(branch.Phone),
		Email:        toNullable(branch.Email),
		OpeningHours: openingHours,
		ClosingDays:  mapSlice(branch.ClosingPeriods, mapClosingPeriod),
	}
}

func mapOpeningPeriod(period domain.OpeningPeriod) api.OpeningPeriod {
	isoWeekday := int(period.Weekday)
	if period.Weekday == time.Sunday {
		isoWeekday = 7
	}
	return api.OpeningPeriod{Weekday: isoWeekday, Opens: period.Opens, Closes: period.Closes}
}

func mapClosingPeriod(period domain.ClosingPeriod) api.ClosingPeriod {
	return api.ClosingPeriod{FirstDate: string(period.FirstDate), LastDate: string(period.LastDate), Reason: toNullable(period.Reason)}
}
