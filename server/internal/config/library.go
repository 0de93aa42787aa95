package config

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"os"
	"regexp"
	"slices"
	"time"
	_ "time/tzdata" // The binary carries its time zones.

	"go.yaml.in/yaml/v3"

	"leselicht/server/internal/domain"
)

// Library is the content of library.yaml.
type Library struct {
	Name         string  `yaml:"name"`
	TimeZone     string  `yaml:"timeZone"`
	PortalURL    string  `yaml:"portalUrl"`
	PasswordHint string  `yaml:"passwordHint"`
	PaymentNote  string  `yaml:"paymentNote"`
	Links        Links   `yaml:"links"`
	Barcode      Barcode `yaml:"barcode"`

	Catalog     Catalog     `yaml:"catalog"`
	Circulation Circulation `yaml:"circulation"`
	Fees        Fees        `yaml:"fees"`
	Covers      Covers      `yaml:"covers"`

	Branches []Branch `yaml:"branches"`
	// ClosingDays apply to every branch.
	ClosingDays []ClosingPeriod `yaml:"closingDays"`

	// Location is the loaded TimeZone.
	Location *time.Location `yaml:"-"`
	// BranchSettings is the parsed form of Branches and ClosingDays.
	BranchSettings domain.BranchSettings `yaml:"-"`
}

// Links are the library's legal and help pages.
type Links struct {
	ImprintURL       string `yaml:"imprintUrl"`
	PrivacyURL       string `yaml:"privacyUrl"`
	AccessibilityURL string `yaml:"accessibilityUrl"`
	PasswordResetURL string `yaml:"passwordResetUrl"`
}

// Barcode says how the library's cards encode their number.
type Barcode struct {
	Symbology      string `yaml:"symbology"`
	StartCharacter string `yaml:"startCharacter"`
	StopCharacter  string `yaml:"stopCharacter"`
}

func newDefaultLibrary() Library {
	return Library{
		Name:        "Bibliothek",
		TimeZone:    "Europe/Berlin",
		Barcode:     Barcode{Symbology: "code39", StartCharacter: "A", StopCharacter: "A"},
		Circulation: NewDefaultCirculation(),
	}
}

// LoadLibrary reads library.yaml. An empty path gives the defaults.
func LoadLibrary(path string) (Library, error) {
	if path == "" {
		return ParseLibrary(nil)
	}
	content, err := os.ReadFile(path)
	if err != nil {
		return Library{}, fmt.Errorf("LIBRARY_CONFIG: %w", err)
	}
	library, err := ParseLibrary(content)
	if err != nil {
		return Library{}, fmt.Errorf("LIBRARY_CONFIG %s: %w", path, err)
	}
	return library, nil
}

// ParseLibrary applies content over the defaults. An unknown key is an error.
func ParseLibrary(content []byte) (Library, error) {
	library := newDefaultLibrary()
	decoder := yaml.NewDecoder(bytes.NewReader(content))
	decoder.KnownFields(true)
	if err := decoder.Decode(&library); err != nil && !errors.Is(err, io.EOF) {
		return Library{}, err
	}
	location, err := time.LoadLocation(library.TimeZone)
	if err != nil || library.TimeZone == "" {
		return Library{}, fmt.Errorf("timeZone %q is not an IANA time zone such as Europe/Berlin", library.TimeZone)
	}
	library.Location = location
	library.BranchSettings, err = parseBranchSettings(library.Branches, library.ClosingDays)
	return library, errors.Join(err, library.validate())
}

func (l Library) validate() error {
	return errors.Join(
		validatePresent("name", l.Name, "the app shows it"),
		validateHTTPURL("portalUrl", l.PortalURL),
		validateHTTPURL("links.imprintUrl", l.Links.ImprintURL),
		validateHTTPURL("links.privacyUrl", l.Links.PrivacyURL),
		validateHTTPURL("links.accessibilityUrl", l.Links.AccessibilityURL),
		validateHTTPURL("links.passwordResetUrl", l.Links.PasswordResetURL),
		l.Barcode.validate(),
		l.Catalog.validate(),
		l.Circulation.Validate(),
		l.Fees.Validate(),
		l.Covers.validate(),
	)
}

var codabarGuardPattern = regexp.MustCompile(`^[A-D]$`)

func (b Barcode) validate() error {
	if !slices.Contains([]string{"code39", "code128", "codabar"}, b.Symbology) {
		return fmt.Errorf("barcode.symbology must be code39, code128 or codabar, but is %q", b.Symbology)
	}
	if !codabarGuardPattern.MatchString(b.StartCharacter) || !codabarGuardPattern.MatchString(b.StopCharacter) {
		return fmt.Errorf("barcode.startCharacter and barcode.stopCharacter must be A, B, C or D, but are %q and %q",
			b.StartCharacter, b.StopCharacter)
	}
	return nil
}
