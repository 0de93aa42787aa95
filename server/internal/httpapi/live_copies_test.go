package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

func startServerWithOneCopy(t *testing.T, options servertest.Options) (*servertest.Server, *fakekoha.Koha, fakekoha.Copy) {
	t.Helper()
	t.Parallel()
	koha := fakekoha.Start(t, fakekoha.Options{})
	item := koha.AddCopy(fakekoha.Copy{})
	return startSyncedServer(t, koha, options), koha, item
}

func TestTitleDetailShowsACheckOutBeforeTheNextSync(t *testing.T) {
	server, koha, item := startServerWithOneCopy(t, servertest.Options{})
	koha.CheckOut(koha.AddMember(fakekoha.Member{}).ID, item.ID)

	detail := servertest.DecodeBody[api.TitleWithCopies](server.Get("/catalog/titles/"+item.TitleID.String(), ""))

	assert.True(t, detail.CopiesLive)
	assert.EqualValues(t, "on_loan", detail.Copies[0].Status)
}

func TestTitleDetailWithholdsASuppressedTitleBeforeTheNextSync(t *testing.T) {
	server, koha, item := startServerWithOneCopy(t, servertest.Options{})
	koha.UpdateTitle(item.TitleID, func(title *fakekoha.Title) { title.Suppressed = true })

	response := server.Get("/catalog/titles/"+item.TitleID.String(), "")

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestTitleDetailFallsBackToTheMirrorWithTheTimeOfTheLastSync(t *testing.T) {
	syncTime := time.Now().Add(time.Hour).Truncate(time.Second)
	server, koha, item := startServerWithOneCopy(t, servertest.Options{Now: func() time.Time { return syncTime }})
	koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultHTML})

	detail := servertest.DecodeBody[api.TitleWithCopies](server.Get("/catalog/titles/"+item.TitleID.String(), ""))

	require.Len(t, detail.Copies, 1)
	assert.False(t, detail.CopiesLive)
	assert.Equal(t, syncTime.UTC(), detail.CopiesUpdatedAt.UTC())
}
