package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/mysql/mysqltest"
	"leselicht/server/internal/servertest"
)

func runWithNewDatabase(t *testing.T, environment map[string]string, arguments ...string) (status int, stdout, stderr string) {
	var output, errorOutput strings.Builder
	environment["DATABASE_URL"] = mysqltest.CreateDatabase(t)
	status = runCommandLine(t.Context(), arguments, environment, &output, &errorOutput)
	return status, output.String(), errorOutput.String()
}

func TestSyncEndsWithCounts(t *testing.T) {
	koha := fakekoha.Start(t, fakekoha.Options{})
	koha.AddCopy(fakekoha.Copy{})

	status, stdout, _ := runWithNewDatabase(t, servertest.NewKohaEnvironment(koha.URL, fakekoha.ClientID, fakekoha.ClientSecret), "sync", "--full")

	assert.Equal(t, 0, status)
	assert.Equal(t, "titles: 1 added, 0 updated, 0 unchanged, 0 deleted, 0 skipped\n", stdout)
}

func TestSyncWithoutKohaNamesTheVariables(t *testing.T) {
	status, _, stderr := runWithNewDatabase(t, map[string]string{}, "sync")

	assert.Equal(t, 1, status)
	assert.Contains(t, stderr, "KOHA_URL")
}

func TestSyncNamesAnUnknownOption(t *testing.T) {
	status, _, stderr := runWithNewDatabase(t, map[string]string{}, "sync", "--all")

	assert.Equal(t, 1, status)
	assert.Contains(t, stderr, `"--all"`)
}
