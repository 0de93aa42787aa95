package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/marc/marctest"
	"leselicht/server/internal/servertest"
)

var intactRecord = marctest.EncodeISO2709(marctest.NewRecord("001 1", "245 00$aEbbe"))

func writeImportFile(t *testing.T, content []byte) string {
	path := filepath.Join(t.TempDir(), "export.mrc")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func runImportCommand(t *testing.T, paths ...string) (status int, stdout, stderr string) {
	return runWithNewDatabase(t, map[string]string{}, append([]string{"import"}, paths...)...)
}

func TestImportEndsWithCounts(t *testing.T) {
	path := writeImportFile(t, intactRecord)

	status, stdout, _ := runImportCommand(t, path, path)

	assert.Equal(t, 0, status)
	assert.Contains(t, stdout, "total: 2 read, 1 added, 0 updated, 1 unchanged, 0 suppressed, 0 rejected\n")
}

func TestImportFailsAndNamesRejectedRecord(t *testing.T) {
	path := writeImportFile(t, intactRecord[:30])

	status, _, stderr := runImportCommand(t, path)

	assert.Equal(t, 1, status)
	assert.Contains(t, stderr, path+": record 1 at byte 0: no record terminator")
}

func TestImportContinuesAfterMissingFile(t *testing.T) {
	status, stdout, stderr := runImportCommand(t, "missing.mrc", writeImportFile(t, intactRecord))

	assert.Equal(t, 1, status)
	assert.Contains(t, stderr, "missing.mrc: no such file")
	assert.Contains(t, stdout, "total: 1 read, 1 added")
}

func TestImportBesideKohaAsksForAFullHarvest(t *testing.T) {
	koha := fakekoha.Start(t, fakekoha.Options{})
	environment := servertest.NewKohaEnvironment(koha.URL, fakekoha.ClientID, fakekoha.ClientSecret)

	_, _, stderr := runWithNewDatabase(t, environment, "import", writeImportFile(t, intactRecord))

	assert.Contains(t, stderr, "leselicht sync --full")
}
