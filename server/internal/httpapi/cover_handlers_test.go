package httpapi_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/catalogsync"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

type coverFixture struct {
	koha      *fakekoha.Koha
	server    *servertest.Server
	titleID   fakekoha.ID
	titlePath string
	coverPath string
}

func newCoverFixture(t *testing.T, hasCover bool) coverFixture {
	t.Helper()
	t.Parallel()
	var title fakekoha.Title
	if hasCover {
		var encoded bytes.Buffer
		require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 20, 30))))
		title.Cover = encoded.Bytes
	}
	f := coverFixture{koha: fakekoha.Start(t, fakekoha.Options{})}
	f.titleID = f.koha.AddTitle(title).ID
	f.server = startSyncedServer(t, f.koha, servertest.Options{})
	f.titlePath = "/catalog/titles/" + f.titleID.String()
	f.coverPath = f.titlePath + "/cover"
	return f
}

func TestGetCoverServesTheILSImageAsACacheableJPEG(t *testing.T) {
	f := newCoverFixture(t, true)

	response := f.server.Get(f.coverPath, "")

	assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
	assert.Equal(t, "public, max-age=604800", response.Header.Get("Cache-Control"))
}

func TestGetCoverAnswersAMatchingETagWithNotModified(t *testing.T) {
	f := newCoverFixture(t, true)
	etag := f.server.Get(f.coverPath, "").Header.Get("ETag")

	response := f.server.SendRequest(servertest.Request{
		Method: http.MethodGet, Path: f.coverPath, Header: http.Header{"If-None-Match": {`"other", W/` + etag}},
	})

	assert.Equal(t, http.StatusNotModified, response.Status)
}

func TestGetCoverAsksTheILSOnceAboutATitleWithoutACover(t *testing.T) {
	f := newCoverFixture(t, false)

	f.server.Get(f.coverPath, "").DecodeError(http.StatusNotFound)
	f.server.Get(f.coverPath, "").DecodeError(http.StatusNotFound)

	assert.Equal(t, 1, f.koha.CountCalls(fakekoha.RouteCover))
}

func TestCoverURLIsNullOnceATitleIsKnownToHaveNoCover(t *testing.T) {
	f := newCoverFixture(t, false)
	getCoverURL := func() *string {
		return servertest.DecodeBody[api.TitleWithCopies](f.server.Get(f.titlePath, "")).Title.CoverURL
	}
	require.Equal(t, &f.coverPath, getCoverURL())

	f.server.Get(f.coverPath, "")

	assert.Nil(t, getCoverURL())
}

func TestGetCoverWithholdsTheCachedImageOfASuppressedTitle(t *testing.T) {
	f := newCoverFixture(t, true)
	require.Equal(t, http.StatusOK, f.server.Get(f.coverPath, "").Status)
	f.koha.UpdateTitle(f.titleID, func(title *fakekoha.Title) { title.Suppressed = true })
	_, err := f.server.Application.Sync.Run(t.Context(), catalogsync.Options{})
	require.NoError(t, err)

	assert.Equal(t, http.StatusNotFound, f.server.Get(f.coverPath, "").Status)
}
