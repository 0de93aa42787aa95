package config

import (
	"errors"
	"fmt"
	"slices"

	"leselicht/server/internal/domain"
)

const defaultMaxDebt domain.Cents = 500

// Circulation is the "circulation" section of library.yaml.
type Circulation struct {
	Renewals     RenewalRules     `yaml:"renewals"`
	Reservations ReservationRules `yaml:"reservations"`
	LoanHistory  bool             `yaml:"loanHistory"`
}

// RenewalRules is the "circulation.renewals" section.
type RenewalRules struct {
	Enabled bool         `yaml:"enabled"`
	MaxDebt domain.Cents `yaml:"maxDebt"`
}

// ReservationRules is the "circulation.reservations" section.
type ReservationRules struct {
	Enabled            bool               `yaml:"enabled"`
	MaxDebt            domain.Cents       `yaml:"maxDebt"`
	OnShelf            domain.OnShelfRule `yaml:"onShelf"`
	ExcludedItemTypes  []string           `yaml:"excludedItemTypes"`
	PickupBranchChoice bool               `yaml:"pickupBranchChoice"`
	Pause              bool               `yaml:"pause"`
}

// NewDefaultCirculation returns the values that apply where library.yaml sets none.
func NewDefaultCirculation() Circulation {
	return Circulation{
		Renewals: RenewalRules{Enabled: true, MaxDebt: defaultMaxDebt},
		Reservations: ReservationRules{
			Enabled:            true,
			MaxDebt:            defaultMaxDebt,
			OnShelf:            domain.ReserveIfAllUnavailable,
			PickupBranchChoice: true,
		},
	}
}

// Validate returns an error that names each invalid key.
func (c Circulation) Validate() error {
	return errors.Join(
		validateAmount("circulation.renewals.maxDebt", c.Renewals.MaxDebt),
		validateAmount("circulation.reservations.maxDebt", c.Reservations.MaxDebt),
		validateChoice("circulation.reservations.onShelf", c.Reservations.OnShelf,
			domain.ReserveIfAllUnavailable, domain.ReserveIfAnyUnavailable, domain.ReserveAlways),
	)
}

// GetRules returns the section in the form that the services use.
func (c Circulation) GetRules() domain.CirculationRules {
	return domain.CirculationRules{
		RenewalsEnabled:       c.Renewals.Enabled,
		MaxDebtForRenewal:     c.Renewals.MaxDebt,
		MaxDebtForReservation: c.Reservations.MaxDebt,
		Reservations: domain.ReservationRules{
			Enabled:           c.Reservations.Enabled,
			OnShelf:           c.Reservations.OnShelf,
			ExcludedItemTypes: c.Reservations.ExcludedItemTypes,
		},
		PickupBranchChoice: c.Reservations.PickupBranchChoice,
		ReservationPause:   c.Reservations.Pause,
		LoanHistory:        c.LoanHistory,
	}
}

// Fees is the "fees" section of library.yaml. It has no defaults: a fee that is not configured is unknown.
type Fees struct {
	Reservation ReservationFees `yaml:"reservation"`
	Renewal     RenewalFees     `yaml:"renewal"`
}

// ReservationFees is the "fees.reservation" section.
type ReservationFees struct {
	Mode                   domain.ReservationFeeMode `yaml:"mode"`
	StandardAmount         *domain.Cents             `yaml:"standardAmount"`
	AmountByCategory       map[string]*domain.Cents  `yaml:"amountByCategory"`
	IgnoreUnlendableCopies *bool                     `yaml:"ignoreUnlendableCopies"`
	IgnoreDamagedCopies    bool                      `yaml:"ignoreDamagedCopies"`
}

// RenewalFees is the "fees.renewal" section.
type RenewalFees struct {
	DiscountPercentByCategory map[string]int `yaml:"discountPercentByCategory"`
}

// Validate returns an error that names each invalid key.
func (f Fees) Validate() error {
	problems := []error{f.Reservation.validate()}
	for category, percent := range f.Renewal.DiscountPercentByCategory {
		if percent < 0 || percent > 100 {
			problems = append(problems,
				fmt.Errorf("fees.renewal.discountPercentByCategory.%s must be from 0 to 100, not %d", category, percent))
		}
	}
	return errors.Join(problems...)
}

func (f ReservationFees) validate() error {
	if f.Mode == "" && f.StandardAmount == nil && len(f.AmountByCategory) == 0 {
		return nil
	}
	problems := []error{validateChoice("fees.reservation.mode", f.Mode,
		domain.FeeAlways, domain.FeeOnPickup, domain.FeeIfAllOnLoanAndReserved, domain.FeeIfAllOnLoanOrReserved)}
	if f.Mode.DependsOnHoldings() && f.IgnoreUnlendableCopies == nil {
		problems = append(problems, fmt.Errorf("fees.reservation.ignoreUnlendableCopies is required with mode %q", f.Mode))
	}
	if f.StandardAmount != nil {
		problems = append(problems, validateAmount("fees.reservation.standardAmount", *f.StandardAmount))
	}
	if len(f.AmountByCategory) == 0 {
		problems = append(problems,
			fmt.Errorf("fees.reservation.amountByCategory is required; the key %q covers all categories", domain.AnyCategory))
	}
	for category, amount := range f.AmountByCategory {
		key := "fees.reservation.amountByCategory." + category
		if amount == nil {
			problems = append(problems, fmt.Errorf("%s has no amount; write 0 if it is free", key))
		} else {
			problems = append(problems, validateAmount(key, *amount))
		}
	}
	return errors.Join(problems...)
}

// GetSchedule returns the validated section in the form that the services use.
func (f Fees) GetSchedule() domain.FeeSchedule {
	amounts := map[string]domain.Cents{}
	for category, amount := range f.Reservation.AmountByCategory {
		amounts[category] = *amount
	}
	return domain.FeeSchedule{
		ReservationMode:           f.Reservation.Mode,
		StandardReservationAmount: f.Reservation.StandardAmount,
		ReservationAmounts:        amounts,
		IgnoreUnlendableCopies:    f.Reservation.IgnoreUnlendableCopies != nil && *f.Reservation.IgnoreUnlendableCopies,
		IgnoreDamagedCopies:       f.Reservation.IgnoreDamagedCopies,
		RenewalDiscountPercents:   f.Renewal.DiscountPercentByCategory,
	}
}

func validateAmount(key string, amount domain.Cents) error {
	if amount < 0 {
		return fmt.Errorf("%s must not be negative, but is %s", key, amount)
	}
	return nil
}

func validateChoice[T ~string](key string, value T, choices ...T) error {
	if !slices.Contains(choices, value) {
		return fmt.Errorf("%s must be one of %q, not %q", key, choices, value)
	}
	return nil
}
