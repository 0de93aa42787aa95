package application

import (
	"net/http"
	"strings"
	"time"

	"leselicht/server/internal/koha"
)

// kohaIdleTimeout is below Apache's keep-alive timeout. A write on a connection that Koha
// has just closed would have an unknown outcome.
const kohaIdleTimeout = 2 * time.Second

func (a *Application) newKohaClient() *koha.Client {
	settings := a.Config.Koha
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = settings.MaxConcurrentCalls
	transport.IdleConnTimeout = kohaIdleTimeout
	// Koha's application server ties up a worker for each idle connection. Only a TLS handshake is worth
	// saving, and with TLS a web server stands in front of it.
	transport.DisableKeepAlives = strings.HasPrefix(settings.URL, "http://")
	return koha.NewClient(koha.Config{
		BaseURL:            settings.URL,
		OPACURL:            settings.OPACURL,
		ClientID:           settings.ClientID,
		ClientSecret:       settings.ClientSecret,
		Location:           a.Config.Library.Location,
		MaxConcurrentCalls: settings.MaxConcurrentCalls,
	}, &http.Client{Transport: a.Metrics.InstrumentILSTransport(transport)})
}
