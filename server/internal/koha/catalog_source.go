package koha

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"sync/atomic"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/singleflight"

	"leselicht/server/internal/marc"
)

// barcodeCacheSize is above the number of copies on a large library's hold shelves.
const barcodeCacheSize = 20_000

// CatalogSource implements domain.CatalogSource. Titles and copies come from OAI-PMH, because only it
// omits what the library hides; the REST API adds the hold shelf and transfers.
type CatalogSource struct {
	client *Client
	mapper marc.Mapper
	// identifierPrefix precedes the biblio id in an OAI-PMH identifier. Only a record reveals it.
	identifierPrefix atomic.Pointer[string]
	prefixLookups    singleflight.Group
	// barcodesByHold spares each poll the lookup of the items that the previous one knew.
	barcodesByHold *lru.Cache[foundHold, string]
}

// NewCatalogSource returns a source that shares the client's bound on concurrent calls.
func NewCatalogSource(client *Client, mapper marc.Mapper) *CatalogSource {
	// New fails only for a size below 1.
	barcodes, _ := lru.New[foundHold, string](barcodeCacheSize)
	return &CatalogSource{client: client, mapper: mapper, barcodesByHold: barcodes}
}

// callOPAC calls a script of the public catalog and returns its reply, whatever the status.
func (s *CatalogSource) callOPAC(ctx context.Context, script string, query url.Values, options sendOptions) (reply, error) {
	address := fmt.Sprintf("%s/cgi-bin/koha/%s?%s", s.client.config.OPACURL, script, query.Encode())
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return reply{}, removeURL(err)
	}
	return s.client.sendRequest(request, options)
}
