package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

type erasureFixture struct {
	*servertest.Server
	koha        *fakekoha.Koha
	environment map[string]string
	member      fakekoha.Member
	token       string
}

func startWithSignedInMember(t *testing.T) erasureFixture {
	t.Helper()
	t.Parallel()
	koha := fakekoha.Start(t, fakekoha.Options{})
	member := koha.AddMember(fakekoha.Member{CardNumber: "A12345", Password: "secret"})
	environment := servertest.NewKohaEnvironment(koha.URL, fakekoha.ClientID, fakekoha.ClientSecret)
	server := servertest.Start(t, servertest.Options{Environment: environment})
	environment["DATABASE_URL"] = server.Application.Config.DatabaseURL
	environment["SESSION_SECRET"] = server.Application.Config.SessionSecret
	return erasureFixture{server, koha, environment, member, server.LogIn("A12345", "secret")}
}

func TestDeleteMemberDataLeavesNoRowOfTheMember(t *testing.T) {
	server := startWithSignedInMember(t)
	database := server.Application.Database
	server.Post("/auth/login", "", api.Credentials{CardNumber: "A12345", Password: "wrong"})
	database.MustExec("INSERT INTO reservation_fees VALUES (?, '7', '', '', 100, FALSE, NOW())", server.member.ID.String())

	result := executeCommand(t, server.environment, "delete-member-data", "a12345")

	require.Zero(t, result.status, result.stderr)
	for _, table := range []string{"sessions", "login_attempts", "reservation_fees"} {
		var rowCount int
		require.NoError(t, database.Get(&rowCount, "SELECT COUNT(*) FROM "+table))
		assert.Zero(t, rowCount, table)
	}
}

func TestDeleteMemberDataSparesOtherMembers(t *testing.T) {
	server := startWithSignedInMember(t)
	server.koha.AddMember(fakekoha.Member{CardNumber: "A1234"})

	executeCommand(t, server.environment, "delete-member-data", "A1234")

	assert.Equal(t, http.StatusOK, server.Get("/account/profile", server.token).Status)
}

func TestDeleteMemberDataRevokesSessionsWhileTheILSIsDown(t *testing.T) {
	server := startWithSignedInMember(t)
	server.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultDown})

	result := executeCommand(t, server.environment, "delete-member-data", "A12345")

	assert.Equal(t, http.StatusUnauthorized, server.Get("/account/profile", server.token).Status)
	assert.Contains(t, result.stderr, "run the command again")
}
