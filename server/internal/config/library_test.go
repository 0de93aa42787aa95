package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/config"
)

func TestPartialSectionKeepsItsOtherDefaults(t *testing.T) {
	library, err := config.ParseLibrary([]byte("barcode:\n  symbology: codabar\n"))

	require.NoError(t, err)
	assert.Equal(t, config.Barcode{Symbology: "codabar", StartCharacter: "A", StopCharacter: "A"}, library.Barcode)
}

func TestLibraryFileSavedOnWindowsLoads(t *testing.T) {
	library, err := config.ParseLibrary([]byte("\uFEFFname: Stadtbücherei\r\ntimeZone: Europe/Vienna\r\n"))

	require.NoError(t, err)
	assert.Equal(t, "Stadtbücherei", library.Name)
}

func TestLibraryErrorNamesTheKey(t *testing.T) {
	for key, content := range map[string]string{
		"portalURL":         "portalURL: https://portal.example",
		"timeZone":          "timeZone: Berlin",
		"links.privacyUrl":  "links: { privacyUrl: www.library.example }",
		"barcode.symbology": "barcode: { symbology: qr }",
	} {
		_, err := config.ParseLibrary([]byte(content))

		assert.ErrorContains(t, err, key)
	}
}
