package config

import (
	"errors"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
	"time"

	"leselicht/server/internal/domain"
)

// Branch overrides a branch of the ILS field by field, or adds one.
type Branch struct {
	ID      string `yaml:"id"`
	Name    string `yaml:"name"`
	Address string `yaml:"address"`
	Phone   string `yaml:"phone"`
	Email   string `yaml:"email"`
	Hidden  *bool  `yaml:"hidden"`
	// OpeningHours maps a weekday's English name to periods such as "10:00-13:00".
	OpeningHours map[string][]string `yaml:"openingHours"`
	ClosingDays  []ClosingPeriod     `yaml:"closingDays"`
}

// ClosingPeriod is an inclusive range of dates. Without LastDate it is one day.
type ClosingPeriod struct {
	FirstDate string `yaml:"firstDate"`
	LastDate  string `yaml:"lastDate"`
	Reason    string `yaml:"reason"`
}

var weekdaysByName = map[string]time.Weekday{
	"monday": time.Monday, "tuesday": time.Tuesday, "wednesday": time.Wednesday, "thursday": time.Thursday,
	"friday": time.Friday, "saturday": time.Saturday, "sunday": time.Sunday,
}

var openingPeriodPattern = regexp.MustCompile(`^(\d?\d:[0-5]\d) ?[-–] ?(\d?\d:[0-5]\d)$`)

func parseBranchSettings(branches []Branch, closingDays []ClosingPeriod) (domain.BranchSettings, error) {
	closingPeriods, err := parseClosingPeriods(closingDays)
	if err != nil {
		return domain.BranchSettings{}, err
	}
	settings := domain.BranchSettings{ClosingPeriods: closingPeriods}
	for index, branch := range branches {
		if branch.ID == "" || slices.ContainsFunc(branches[:index], func(other Branch) bool { return other.ID == branch.ID }) {
			return domain.BranchSettings{}, fmt.Errorf("branches[%d].id must be present and unique, but is %q", index, branch.ID)
		}
		override, err := branch.toOverride()
		if err != nil {
			return domain.BranchSettings{}, fmt.Errorf("branches[%d].%w", index, err)
		}
		settings.Overrides = append(settings.Overrides, override)
	}
	return settings, nil
}

func (b Branch) toOverride() (domain.BranchOverride, error) {
	openingHours, err := parseOpeningHours(b.OpeningHours)
	if err != nil {
		return domain.BranchOverride{}, err
	}
	closingPeriods, err := parseClosingPeriods(b.ClosingDays)
	return domain.BranchOverride{
		ID: b.ID, Name: b.Name, Address: strings.TrimSpace(b.Address), Phone: b.Phone, Email: b.Email, Hidden: b.Hidden,
		OpeningHours: openingHours, ClosingPeriods: closingPeriods,
	}, err
}

func parseOpeningHours(periodsByWeekday map[string][]string) ([]domain.OpeningPeriod, error) {
	var periods []domain.OpeningPeriod
	for _, name := range slices.Sorted(maps.Keys(periodsByWeekday)) {
		weekday, isWeekday := weekdaysByName[name]
		if !isWeekday {
			return nil, fmt.Errorf("openingHours has the key %q, but the keys are monday to sunday", name)
		}
		for _, text := range periodsByWeekday[name] {
			period, isValid := parseOpeningPeriod(weekday, text)
			if !isValid {
				return nil, fmt.Errorf("openingHours.%s must hold periods within one day, such as 10:00-13:00, but holds %q", name, text)
			}
			periods = append(periods, period)
		}
	}
	return periods, nil
}

func parseOpeningPeriod(weekday time.Weekday, text string) (domain.OpeningPeriod, bool) {
	match := openingPeriodPattern.FindStringSubmatch(text)
	if match == nil {
		return domain.OpeningPeriod{}, false
	}
	period := domain.OpeningPeriod{Weekday: weekday, Opens: fmt.Sprintf("%05s", match[1]), Closes: fmt.Sprintf("%05s", match[2])}
	return period, period.Opens < period.Closes && period.Closes <= "24:00"
}

func parseClosingPeriods(closingDays []ClosingPeriod) ([]domain.ClosingPeriod, error) {
	var periods []domain.ClosingPeriod
	for index, closing := range closingDays {
		if closing.LastDate == "" {
			closing.LastDate = closing.FirstDate
		}
		firstDate, firstErr := domain.ParseDate(closing.FirstDate)
		lastDate, lastErr := domain.ParseDate(closing.LastDate)
		if errors.Join(firstErr, lastErr) != nil || lastDate < firstDate {
			return nil, fmt.Errorf("closingDays[%d] must run from firstDate to lastDate as YYYY-MM-DD, but has %q and %q",
				index, closing.FirstDate, closing.LastDate)
		}
		periods = append(periods, domain.ClosingPeriod{FirstDate: firstDate, LastDate: lastDate, Reason: closing.Reason})
	}
	return periods, nil
}
