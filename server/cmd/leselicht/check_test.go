package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/mysql/mysqltest"
	"leselicht/server/internal/servertest"
)

func executeCheck(t *testing.T, koha *fakekoha.Koha) commandResult {
	environment := servertest.NewKohaEnvironment(koha.URL, fakekoha.ClientID, fakekoha.ClientSecret)
	environment["DATABASE_URL"] = mysqltest.CreateDatabase(t)
	return executeCommand(t, environment, "check")
}

func TestCheckSucceedsDespiteWarnings(t *testing.T) {
	result := executeCheck(t, fakekoha.Start(t, fakekoha.Options{}))

	assert.Zero(t, result.status)
	assert.Contains(t, result.stdout, "warning  library.yaml has no fees.reservation")
}

func TestCheckFailsIfPermissionIsMissing(t *testing.T) {
	koha := fakekoha.Start(t, fakekoha.Options{})
	koha.RevokePermission(fakekoha.PermissionUpdateCharges)

	result := executeCheck(t, koha)

	assert.Equal(t, 1, result.status)
	assert.Contains(t, result.stdout, "FAILED   fees: the service account needs updatecharges")
}
