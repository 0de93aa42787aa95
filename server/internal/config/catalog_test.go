package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/internal/config"
)

func TestParseLibraryRejectsInvalidCatalogSettings(t *testing.T) {
	for content, expected := range map[string]string{
		"catalog: {itemTypeFormats: {TONIE: figure}}":            "catalog.itemTypeFormats.TONIE must be one of [book ebook",
		"catalog: {portalUrlTemplate: 'https://portal.example'}": "catalog.portalUrlTemplate must contain {id}",
		"catalog: {portalUrlTemplate: 'portal.example/{id}'}":    "catalog.portalUrlTemplate",
	} {
		_, err := config.ParseLibrary([]byte(content))

		assert.ErrorContains(t, err, expected)
	}
}
