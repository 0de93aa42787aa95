package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/marc/marctest"
	"leselicht/server/internal/mysql/mysqltest"
)

var intactRecord = marctest.EncodeISO2709(marctest.NewRecord("001 1", "245 00$aEbbe"))

func writeImportFile(t *testing.T, content []byte) string {
	path := filepath.Join(t.TempDir(), "export.mrc")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func runImportCommand(t *testing.T, paths ...string) (status int, stdout, stderr string) {
	var output, errorOutput strings.Builder
	environment := map[string]string{"DATABASE_URL": mysqltest.CreateDatabase(t)}
	status = runCommandLine(t.Context(), append([]string{"import"}, paths...), environment, &output, &errorOutput)
	return status, output.String(), errorOutput.String()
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
