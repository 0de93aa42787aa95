package covers

import (
	"bytes"
	"context"
	"image"
	"image/jpeg"
	"image/png"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/domain"
)

func encodePNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

// imageHost is a web server that counts its requests.
type imageHost struct {
	*httptest.Server
	requestCount atomic.Int32
	isDown       atomic.Bool
}

func startImageHost(t *testing.T, handler http.Handler) *imageHost {
	t.Helper()
	host := &imageHost{}
	host.Server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		host.requestCount.Add(1)
		if host.isDown.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	t.Cleanup(host.Close)
	return host
}

func serveContent(content []byte) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write(content) }
}

// fixture is a service whose catalog has one title, with a cover link.
type fixture struct {
	domain.CatalogReader
	service *Service
	title   domain.Title
	now     time.Time
}

func (f *fixture) GetRecords(context.Context, []string) (map[string]domain.CatalogRecord, error) {
	return map[string]domain.CatalogRecord{f.title.ID: {Title: f.title}}, nil
}

func newFixture(t *testing.T, linkedHost *imageHost, listedHosts ...*imageHost) *fixture {
	t.Helper()
	f := &fixture{title: domain.Title{ID: "1", CoverLink: linkedHost.URL + "/1.png"}, now: time.Date(2027, 3, 1, 10, 0, 0, 0, time.UTC)}
	var hosts []string
	for _, host := range listedHosts {
		hosts = append(hosts, host.Listener.Addr().String())
	}
	f.service = NewService(Dependencies{
		Catalog: f, Hosts: hosts, CacheDirectory: t.TempDir(), Logger: slog.New(slog.DiscardHandler), Now: func() time.Time { return f.now },
	})
	return f
}

func (f *fixture) getCover(t *testing.T) ([]byte, error) {
	return f.service.GetCover(t.Context(), f.title.ID)
}

func (f *fixture) mustGetCover(t *testing.T) []byte {
	t.Helper()
	content, err := f.getCover(t)
	require.NoError(t, err)
	return content
}

func TestGetCoverShrinksButNeverEnlarges(t *testing.T) {
	for source, expected := range map[image.Point]image.Point{{600, 100}: {480, 80}, {100, 900}: {80, 720}, {20, 30}: {20, 30}} {
		host := startImageHost(t, serveContent(encodePNG(t, source.X, source.Y)))

		actual, err := jpeg.DecodeConfig(bytes.NewReader(newFixture(t, host, host).mustGetCover(t)))

		require.NoError(t, err)
		assert.Equal(t, expected, image.Pt(actual.Width, actual.Height))
	}
}

func TestGetCoverFetchesAnImageOnce(t *testing.T) {
	host := startImageHost(t, serveContent(encodePNG(t, 20, 30)))
	f := newFixture(t, host, host)

	assert.Equal(t, f.mustGetCover(t), f.mustGetCover(t))
	assert.EqualValues(t, 1, host.requestCount.Load())
}

func TestGetCoverNeverCallsAnUnlistedHost(t *testing.T) {
	host := startImageHost(t, serveContent(encodePNG(t, 20, 30)))

	_, err := newFixture(t, host).getCover(t)

	require.ErrorIs(t, err, domain.ErrNoCover)
	assert.Zero(t, host.requestCount.Load())
}

func TestGetCoverRefusesARedirectToAnUnlistedHost(t *testing.T) {
	target := startImageHost(t, serveContent(encodePNG(t, 20, 30)))
	host := startImageHost(t, http.RedirectHandler(target.URL, http.StatusFound))

	_, err := newFixture(t, host, host).getCover(t)

	require.ErrorIs(t, err, domain.ErrNoCover)
	assert.Zero(t, target.requestCount.Load())
}

func TestGetCoverFollowsARedirectToAListedHost(t *testing.T) {
	target := startImageHost(t, serveContent(encodePNG(t, 20, 30)))
	host := startImageHost(t, http.RedirectHandler(target.URL, http.StatusFound))

	assert.NotEmpty(t, newFixture(t, host, host, target).mustGetCover(t))
}

func TestGetCoverRemembersThatAReplyIsUnusable(t *testing.T) {
	for name, handler := range map[string]http.Handler{
		"not found":       http.NotFoundHandler(),
		"redirect loop":   http.RedirectHandler("/1.png", http.StatusFound),
		"HTML":            serveContent([]byte("<html></html>")),
		"single pixel":    serveContent(encodePNG(t, 1, 1)),
		"too long a side": serveContent(encodePNG(t, 2, 8001)),
		"too many bytes":  serveContent(append(encodePNG(t, 20, 30), make([]byte, maxSourceBytes)...)),
		"truncated image": serveContent(encodePNG(t, 20, 30)[:50]),
	} {
		t.Run(name, func(t *testing.T) {
			host := startImageHost(t, handler)
			f := newFixture(t, host, host)

			_, err := f.getCover(t)

			require.ErrorIs(t, err, domain.ErrNoCover)
			assert.False(t, f.service.MayHaveCover(f.title))
		})
	}
}

func TestGetCoverRefusesAnImageWithTooManyPixels(t *testing.T) {
	host := startImageHost(t, serveContent(encodePNG(t, 4000, 3001)))

	_, err := newFixture(t, host, host).getCover(t)

	assert.ErrorIs(t, err, domain.ErrNoCover)
}

func TestAbsenceOfACoverExpires(t *testing.T) {
	host := startImageHost(t, http.NotFoundHandler())
	f := newFixture(t, host, host)
	_, err := f.getCover(t)
	require.ErrorIs(t, err, domain.ErrNoCover)

	f.now = f.now.Add(absenceLifetime)

	assert.True(t, f.service.MayHaveCover(f.title))
}

func TestOutageIsNotRememberedAsAbsence(t *testing.T) {
	host := startImageHost(t, http.NotFoundHandler())
	host.isDown.Store(true)
	f := newFixture(t, host, host)

	_, err := f.getCover(t)

	require.ErrorContains(t, err, "HTTP 503")
	assert.True(t, f.service.MayHaveCover(f.title))
}

func TestOutageOfAHostIsNoInternalError(t *testing.T) {
	host := startImageHost(t, http.NotFoundHandler())
	host.isDown.Store(true)

	_, err := newFixture(t, host, host).getCover(t)

	assert.Equal(t, domain.CodeUnavailable, domain.GetErrorCode(err))
}

func TestGetCoverServesAnExpiredImageDuringAnOutage(t *testing.T) {
	host := startImageHost(t, serveContent(encodePNG(t, 20, 30)))
	f := newFixture(t, host, host)
	expected := f.mustGetCover(t)
	f.now = f.now.Add(imageLifetime)
	host.isDown.Store(true)

	assert.Equal(t, expected, f.mustGetCover(t))
}

func TestGetCoverSurvivesTheDeletionOfItsCache(t *testing.T) {
	host := startImageHost(t, serveContent(encodePNG(t, 20, 30)))
	f := newFixture(t, host, host)
	expected := f.mustGetCover(t)
	require.NoError(t, os.RemoveAll(f.service.CacheDirectory))

	assert.Equal(t, expected, f.mustGetCover(t))
}

func TestIsAllowedMatchesTheWholeHost(t *testing.T) {
	fetcher := newLinkFetcher([]string{"cover.example"})
	for link, expected := range map[string]bool{
		"https://cover.example/1.jpg":               true,
		"http://COVER.example/1.jpg":                true,
		"https://cover.example:8443/1.jpg":          false,
		"https://cover.example.other.example/1.jpg": false,
		"https://cover.example@other.example/1.jpg": false,
		"ftp://cover.example/1.jpg":                 false,
		"":                                          false,
	} {
		assert.Equal(t, expected, fetcher.isAllowed(link), link)
	}
}

func TestTrimToDeletesTheOldestImages(t *testing.T) {
	cache := diskCache{directory: t.TempDir()}
	require.NoError(t, cache.writeEntry("old", cacheEntry{content: []byte("abc"), storedAt: time.Unix(1000, 0)}))
	require.NoError(t, cache.writeEntry("new", cacheEntry{content: []byte("abc"), storedAt: time.Unix(2000, 0)}))

	require.NoError(t, cache.trimTo(5))

	assert.NoFileExists(t, cache.getPath("old"))
	assert.FileExists(t, cache.getPath("new"))
}
