package config

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"leselicht/server/internal/domain"
)

// Catalog says how the library's records are interpreted.
type Catalog struct {
	// ItemTypeFormats overrides the format of titles by their item type.
	ItemTypeFormats map[string]domain.Format `yaml:"itemTypeFormats"`
	// PortalURLTemplate is the link for an Onleihe record that has none. "{id}" stands for field 001.
	PortalURLTemplate string `yaml:"portalUrlTemplate"`
}

func (c Catalog) validate() error {
	errs := []error{validateHTTPURL("catalog.portalUrlTemplate", c.PortalURLTemplate)}
	if c.PortalURLTemplate != "" && !strings.Contains(c.PortalURLTemplate, "{id}") {
		errs = append(errs, fmt.Errorf("catalog.portalUrlTemplate must contain {id}, but is %q", c.PortalURLTemplate))
	}
	for _, itemType := range slices.Sorted(maps.Keys(c.ItemTypeFormats)) {
		if format := c.ItemTypeFormats[itemType]; !slices.Contains(domain.Formats, format) {
			errs = append(errs, fmt.Errorf("catalog.itemTypeFormats.%s must be one of %v, but is %q", itemType, domain.Formats, format))
		}
	}
	return errors.Join(errs...)
}
