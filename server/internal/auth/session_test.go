package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const profilePath = "/account/profile"

func signAgain(t *testing.T, token string, method jwt.SigningMethod, key any) string {
	t.Helper()
	parsed, _, err := jwt.NewParser().ParseUnverified(token, jwt.MapClaims{})
	require.NoError(t, err)
	signed, err := jwt.NewWithClaims(method, parsed.Claims).SignedString(key)
	require.NoError(t, err)
	return signed
}

func TestTokenIsValidForAlmost12Hours(t *testing.T) {
	server := startServer(t, nil)
	token := server.LogIn(cardNumber, password)
	server.clock.Advance(11*time.Hour + 55*time.Minute)

	assert.Equal(t, http.StatusOK, server.Get(profilePath, token).Status)
}

func TestTokenExpiresAfter12Hours(t *testing.T) {
	server := startServer(t, nil)
	token := server.LogIn(cardNumber, password)
	server.clock.Advance(12 * time.Hour)

	assert.Equal(t, "session_expired", server.Get(profilePath, token).DecodeError(http.StatusUnauthorized).Code)
}

func TestLogoutRevokesTheTokenOnEveryReplica(t *testing.T) {
	server := startServer(t, nil)
	token := server.LogIn(cardNumber, password)

	require.Equal(t, http.StatusNoContent, server.Post("/auth/logout", token, nil).Status)

	assert.Equal(t, http.StatusUnauthorized, server.startReplica(t).Get(profilePath, token).Status)
}

func TestLogoutKeepsTheSessionOfAnotherDevice(t *testing.T) {
	server := startServer(t, nil)
	otherToken := server.LogIn(cardNumber, password)

	server.Post("/auth/logout", server.LogIn(cardNumber, password), nil)

	assert.Equal(t, http.StatusOK, server.Get(profilePath, otherToken).Status)
}

func TestTokenWithAnotherAlgorithmOrKeyIsRejected(t *testing.T) {
	server := startServer(t, nil)
	token := server.LogIn(cardNumber, password)

	for name, invalidToken := range map[string]string{
		"absent":      "",
		"none":        signAgain(t, token, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
		"HS512":       signAgain(t, token, jwt.SigningMethodHS512, []byte(server.Application.Config.SessionSecret)),
		"another key": signAgain(t, token, jwt.SigningMethodHS256, []byte("another-secret-that-has-32-bytes!")),
	} {
		assert.Equal(t, http.StatusUnauthorized, server.Get(profilePath, invalidToken).Status, name)
	}
}

func TestAccountReplyIsNotStored(t *testing.T) {
	server := startServer(t, nil)

	response := server.Get(profilePath, server.LogIn(cardNumber, password))

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}
