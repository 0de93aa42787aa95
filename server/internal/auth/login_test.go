package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

func TestLoginReturnsDisplayName(t *testing.T) {
	server := startServer(t, nil)

	session := servertest.DecodeBody[api.Session](server.postLogin(cardNumber, password))

	assert.Equal(t, "Anna Berger", session.DisplayName)
}

func TestLoginAcceptsCardNumberAsTypedOrPasted(t *testing.T) {
	server := startServer(t, nil)

	for _, input := range []string{"a12345", " A12345 ", "A12345\u202c", "A12345\u00a0", "A 123 45"} {
		assert.Equal(t, http.StatusOK, server.postLogin(input, password).Status, "input %q", input)
	}
}

func TestLoginRejectsMalformedCredentialsWithoutCallingTheILS(t *testing.T) {
	server := startServer(t, nil)

	for _, input := range []api.Credentials{
		{CardNumber: "12", Password: password},
		{CardNumber: "A123%", Password: password},
		{CardNumber: cardNumber, Password: ""},
	} {
		assert.Equal(t, http.StatusBadRequest, server.Post("/auth/login", "", input).Status, "input %v", input)
	}
	assert.Zero(t, server.koha.CountCalls())
}

func TestLoginStatusFollowsCardState(t *testing.T) {
	server := startServer(t, nil)
	cases := map[string]struct {
		member         fakekoha.Member
		expectedStatus int
		expectedCode   string
	}{
		"wrong password":   {fakekoha.Member{CardNumber: "B0001", Password: "other"}, 401, "invalid_credentials"},
		"expired password": {fakekoha.Member{CardNumber: "B0002", Password: password, PasswordExpired: true}, 401, "password_expired"},
		"blocked card":     {fakekoha.Member{CardNumber: "B0003", Password: password, Restricted: true}, 403, "card_blocked"},
		"lost card":        {fakekoha.Member{CardNumber: "B0004", Password: password, CardLost: true}, 403, "card_blocked"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			server.koha.AddMember(testCase.member)

			response := server.postLogin(testCase.member.CardNumber, password)

			assert.Equal(t, testCase.expectedCode, response.DecodeError(testCase.expectedStatus).Code)
		})
	}
}

func TestExpiredCardSignsIn(t *testing.T) {
	server := startServer(t, nil)
	server.koha.AddMember(fakekoha.Member{CardNumber: "B0001", Password: password, ExpiryDate: "2020-01-31"})

	assert.Equal(t, http.StatusOK, server.postLogin("B0001", password).Status)
}

func TestLoginRejectsMemberWhoseUserIDEqualsTheTypedCardNumber(t *testing.T) {
	server := startServer(t, nil)
	server.koha.AddMember(fakekoha.Member{CardNumber: "B0001", UserID: cardNumber, Password: "other"})

	assert.Equal(t, http.StatusUnauthorized, server.postLogin(cardNumber, "other").Status)
}

func TestLoginKeepsLeadingZerosOfCardNumber(t *testing.T) {
	server := startServer(t, nil)
	server.koha.AddMember(fakekoha.Member{CardNumber: "00012345", Password: password, Surname: "Mit Nullen"})
	server.koha.AddMember(fakekoha.Member{CardNumber: "12345", Password: password, Surname: "Ohne Nullen"})

	session := servertest.DecodeBody[api.Session](server.postLogin("00012345", password))

	assert.Contains(t, session.DisplayName, "Mit Nullen")
}

func TestPasswordReachesTheILSByteForByte(t *testing.T) {
	server := startServer(t, nil)

	for card, exactPassword := range map[string]string{"B0001": " a<b&c+%d ", "B0002": "Grüße€1"} {
		server.koha.AddMember(fakekoha.Member{CardNumber: card, Password: exactPassword})
		assert.Equal(t, http.StatusOK, server.postLogin(card, exactPassword).Status, "password %q", exactPassword)
	}
}

func TestLoginIs503IfTheServiceAccountIsRejected(t *testing.T) {
	server := startServer(t, map[string]string{"KOHA_CLIENT_SECRET": "wrong"})

	assert.Equal(t, http.StatusServiceUnavailable, server.postLogin(cardNumber, password).Status)
}

func TestLogHoldsNoCredentials(t *testing.T) {
	server := startServer(t, nil)
	token := server.LogIn(cardNumber, password)
	server.failLogins(1)
	server.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultDown})
	server.postLogin(cardNumber, password)
	server.Post("/auth/logout", token, nil)

	for _, secret := range []string{cardNumber, password, wrongPassword, token, "Berger"} {
		assert.NotContains(t, server.Log.String(), secret)
	}
}
