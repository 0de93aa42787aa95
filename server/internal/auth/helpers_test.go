package auth_test

import (
	"maps"
	"net/http"
	"sync"
	"testing"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

const (
	cardNumber    = "A12345"
	password      = "24.12.1980"
	wrongPassword = "01.01.1970"
)

type fixture struct {
	*servertest.Server
	koha  *fakekoha.Koha
	clock *servertest.Clock
}

// startServer starts a server whose ILS has one member, with cardNumber and password.
func startServer(t *testing.T, variables map[string]string) fixture {
	t.Helper()
	t.Parallel()
	koha := fakekoha.Start(t, fakekoha.Options{})
	koha.AddMember(fakekoha.Member{CardNumber: cardNumber, Password: password, FirstName: "Anna", Surname: "Berger"})
	environment := servertest.NewKohaEnvironment(koha.URL, fakekoha.ClientID, fakekoha.ClientSecret)
	maps.Copy(environment, variables)
	clock := &servertest.Clock{}
	server := servertest.Start(t, servertest.Options{Environment: environment, Now: clock.Now})
	return fixture{Server: server, koha: koha, clock: clock}
}

func (f fixture) startReplica(t *testing.T) fixture {
	environment := servertest.NewKohaEnvironment(f.koha.URL, fakekoha.ClientID, fakekoha.ClientSecret)
	environment["DATABASE_URL"] = f.Application.Config.DatabaseURL
	f.Server = servertest.Start(t, servertest.Options{Environment: environment, Now: f.clock.Now})
	return f
}

func (f fixture) postLogin(cardNumber, password string) servertest.Response {
	return f.Post("/auth/login", "", api.Credentials{CardNumber: cardNumber, Password: password})
}

func (f fixture) postLoginFrom(forwardedAddress, cardNumber, password string) servertest.Response {
	return f.SendRequest(servertest.Request{
		Method: http.MethodPost, Path: "/auth/login", Header: http.Header{"X-Forwarded-For": {forwardedAddress}},
		Body: api.Credentials{CardNumber: cardNumber, Password: password},
	})
}

func (f fixture) failLogins(count int) {
	for range count {
		f.postLogin(cardNumber, wrongPassword).DecodeError(http.StatusUnauthorized)
	}
}

// countStatuses sends requestCount requests at once and counts their replies by status.
func countStatuses(requestCount int, sendRequest func(index int) servertest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = sendRequest(index).Status })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
