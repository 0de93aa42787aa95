package auth_test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/servertest"
)

func TestSixthAttemptGets429WithRetryAfter(t *testing.T) {
	server := startServer(t, nil)
	server.failLogins(5)
	server.clock.Advance(5 * time.Minute)

	response := server.postLogin(cardNumber, password)

	assert.Equal(t, "too_many_attempts", response.DecodeError(http.StatusTooManyRequests).Code)
	retryAfter, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.InDelta(t, 600, retryAfter, 60)
}

func TestCardLimitIgnoresLetterCase(t *testing.T) {
	server := startServer(t, nil)
	server.failLogins(5)

	assert.Equal(t, http.StatusTooManyRequests, server.postLogin("a12345", password).Status)
}

func TestCardLimitEndsAfter15MinutesDespiteRefusedAttempts(t *testing.T) {
	server := startServer(t, nil)
	server.failLogins(5)
	server.clock.Advance(10 * time.Minute)
	for range 5 {
		server.postLogin(cardNumber, wrongPassword)
	}
	server.clock.Advance(5 * time.Minute)

	assert.Equal(t, http.StatusOK, server.postLogin(cardNumber, password).Status)
}

func TestTwentyFailuresInADayBlockTheCard(t *testing.T) {
	server := startServer(t, nil)
	for range 4 {
		server.failLogins(5)
		server.clock.Advance(time.Hour)
	}

	response := server.postLogin(cardNumber, password)

	assert.Contains(t, response.DecodeError(http.StatusTooManyRequests).Message, "20 Stunden")
}

func TestSuccessfulLoginResetsTheCardLimit(t *testing.T) {
	server := startServer(t, nil)
	server.failLogins(4)
	server.LogIn(cardNumber, password)
	server.failLogins(4)

	assert.Equal(t, http.StatusOK, server.postLogin(cardNumber, password).Status)
}

func TestCardLimitCanBeLowered(t *testing.T) {
	server := startServer(t, map[string]string{"LOGIN_FAILURES_PER_CARD_15_MINUTES": "2"})
	server.failLogins(2)

	assert.Equal(t, http.StatusTooManyRequests, server.postLogin(cardNumber, password).Status)
}

func TestCardLimitHoldsUnderParallelRequestsToTwoReplicas(t *testing.T) {
	server := startServer(t, nil)
	replicas := []fixture{server, server.startReplica(t)}

	counts := countStatuses(20, func(index int) servertest.Response {
		return replicas[index%2].postLogin(cardNumber, wrongPassword)
	})

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 5, http.StatusTooManyRequests: 15}, counts)
}

func TestParallelValidLoginsOfOneCardAllSucceed(t *testing.T) {
	server := startServer(t, nil)

	counts := countStatuses(10, func(int) servertest.Response { return server.postLogin(cardNumber, password) })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, counts)
}

func TestOutageDoesNotCountAsFailure(t *testing.T) {
	server := startServer(t, nil)
	server.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultHTML})
	for range 6 {
		server.postLogin(cardNumber, password).DecodeError(http.StatusServiceUnavailable)
	}
	server.koha.ClearFaults()

	assert.Equal(t, http.StatusOK, server.postLogin(cardNumber, password).Status)
}

func TestSharedAddressToleratesATypoByEachOf40Members(t *testing.T) {
	server := startServer(t, nil)
	for index := range 40 {
		server.postLogin(fmt.Sprintf("B%04d", index), wrongPassword)
	}

	assert.Equal(t, http.StatusOK, server.postLogin(cardNumber, password).Status)
}

func TestAddressLimitHoldsUnderParallelRequests(t *testing.T) {
	server := startServer(t, map[string]string{"LOGIN_FAILURES_PER_ADDRESS_15_MINUTES": "3"})

	counts := countStatuses(20, func(index int) servertest.Response {
		return server.postLogin(fmt.Sprintf("B%04d", index), wrongPassword)
	})

	assert.GreaterOrEqual(t, counts[http.StatusTooManyRequests], 17)
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	server := startServer(t, map[string]string{"LOGIN_FAILURES_PER_ADDRESS_15_MINUTES": "1"})
	server.postLoginFrom("192.0.2.1", "B0001", wrongPassword)

	assert.Equal(t, http.StatusTooManyRequests, server.postLoginFrom("192.0.2.2", cardNumber, password).Status)
}

func TestTrustedProxySeparatesClientAddresses(t *testing.T) {
	server := startServer(t, map[string]string{"LOGIN_FAILURES_PER_ADDRESS_15_MINUTES": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	server.postLoginFrom("192.0.2.1", "B0001", wrongPassword)

	assert.Equal(t, http.StatusOK, server.postLoginFrom("192.0.2.2", cardNumber, password).Status)
}

func TestAddressesOfOneIPv6PrefixShareTheLimit(t *testing.T) {
	server := startServer(t, map[string]string{"LOGIN_FAILURES_PER_ADDRESS_15_MINUTES": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	server.postLoginFrom("2001:db8::1", "B0001", wrongPassword)

	assert.Equal(t, http.StatusTooManyRequests, server.postLoginFrom("2001:db8::2", cardNumber, password).Status)
}
