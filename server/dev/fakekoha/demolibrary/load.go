// Package demolibrary fills a fake Koha from the files of dev/demo-library.
// Their dates are relative to the day of loading.
package demolibrary

import (
	"bytes"
	"cmp"
	"crypto/rand"
	"fmt"
	"io/fs"
	"time"

	"go.yaml.in/yaml/v3"

	"leselicht/server/dev/fakekoha"
)

type settingsFile struct {
	PortalTitleURL string               `yaml:"portalTitleUrl"`
	HoldFeeMode    fakekoha.HoldFeeMode `yaml:"holdFeeMode"`
	Categories     []struct {
		ID           string         `yaml:"id"`
		Name         string         `yaml:"name"`
		HoldFeeCents fakekoha.Cents `yaml:"holdFeeCents"`
	} `yaml:"categories"`
	ItemTypes []struct {
		ID              string         `yaml:"id"`
		Name            string         `yaml:"name"`
		LoanDays        int            `yaml:"loanDays"`
		RenewalsAllowed int            `yaml:"renewalsAllowed"`
		HoldsPerRecord  int            `yaml:"holdsPerRecord"`
		RentalCents     fakekoha.Cents `yaml:"rentalCents"`
	} `yaml:"itemTypes"`
	Branches []branchEntry `yaml:"branches"`
}

type branchEntry struct {
	ID           string                           `yaml:"id"`
	Name         string                           `yaml:"name"`
	Street       string                           `yaml:"street"`
	PostalCode   string                           `yaml:"postalCode"`
	City         string                           `yaml:"city"`
	Phone        string                           `yaml:"phone"`
	Email        string                           `yaml:"email"`
	OpeningHours map[string]fakekoha.OpeningHours `yaml:"openingHours"`
	ClosedInDays []int                            `yaml:"closedInDays"`
}

type loader struct {
	koha     *fakekoha.Koha
	today    fakekoha.Date
	settings settingsFile
	// otherMemberID has the loans and holds that the catalog files describe.
	otherMemberID fakekoha.ID
	// copyTemplates holds the values that all copies of a title share.
	copyTemplates map[fakekoha.ID]fakekoha.Copy
}

// Load returns a new Koha with the settings of koha.yaml, the titles of
// catalog/*.yaml and the members of members.json.
func Load(directory fs.FS, options fakekoha.Options) (*fakekoha.Koha, error) {
	settings, err := readFile[settingsFile](directory, "koha.yaml")
	if err != nil {
		return nil, err
	}
	koha := fakekoha.New(settings.applyTo(options))
	l := loader{
		koha:          koha,
		today:         koha.Today(),
		settings:      settings,
		otherMemberID: koha.AddMember(fakekoha.Member{Password: rand.Text()}).ID,
		copyTemplates: map[fakekoha.ID]fakekoha.Copy{},
	}
	l.addClosedDates()
	if err := l.loadCatalog(directory); err != nil {
		return nil, err
	}
	if err := l.loadMembers(directory); err != nil {
		return nil, err
	}
	return koha, nil
}

// readFile reads YAML or JSON. An unknown key is an error.
func readFile[Content any](directory fs.FS, name string) (Content, error) {
	var content Content
	encoded, err := fs.ReadFile(directory, name)
	if err != nil {
		return content, err
	}
	decoder := yaml.NewDecoder(bytes.NewReader(encoded))
	decoder.KnownFields(true)
	if err := decoder.Decode(&content); err != nil {
		return content, fmt.Errorf("%s: %w", name, err)
	}
	return content, nil
}

func (settings settingsFile) applyTo(options fakekoha.Options) fakekoha.Options {
	options.Preferences.HoldFeeMode = settings.HoldFeeMode
	for _, entry := range settings.Categories {
		options.Categories = append(options.Categories, fakekoha.Category{ID: entry.ID, Name: entry.Name, HoldFee: &entry.HoldFeeCents})
	}
	for _, entry := range settings.ItemTypes {
		options.ItemTypes = append(options.ItemTypes, fakekoha.ItemType{
			ID:              entry.ID,
			Description:     entry.Name,
			LoanDays:        entry.LoanDays,
			RenewalsAllowed: entry.RenewalsAllowed,
			HoldsPerRecord:  cmp.Or(entry.HoldsPerRecord, 1),
			RentalCharge:    entry.RentalCents,
		})
	}
	for _, entry := range settings.Branches {
		options.Branches = append(options.Branches, entry.toBranch())
	}
	return options
}

func (entry branchEntry) toBranch() fakekoha.Branch {
	openingHours := map[time.Weekday]fakekoha.OpeningHours{}
	for day := time.Sunday; day <= time.Saturday; day++ {
		if hours, isOpen := entry.OpeningHours[day.String()]; isOpen {
			openingHours[day] = hours
		}
	}
	return fakekoha.Branch{
		ID:             entry.ID,
		Name:           entry.Name,
		Street:         entry.Street,
		PostalCode:     entry.PostalCode,
		City:           entry.City,
		Phone:          entry.Phone,
		Email:          entry.Email,
		PickupLocation: true,
		OpeningHours:   openingHours,
	}
}

func (l loader) addClosedDates() {
	for _, entry := range l.settings.Branches {
		l.koha.UpdateBranch(entry.ID, func(branch *fakekoha.Branch) {
			for _, dayCount := range entry.ClosedInDays {
				branch.ClosedDates = append(branch.ClosedDates, l.today.AddDays(dayCount))
			}
		})
	}
}
