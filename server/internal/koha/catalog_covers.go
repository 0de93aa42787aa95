package koha

import (
	"bytes"
	"context"
	"fmt"
	"image/gif"
	"net/http"
	"net/url"
	"strings"

	"leselicht/server/internal/domain"
)

const coverScript = "opac-image.pl"

// GetCover implements domain.CatalogSource.
func (s *CatalogSource) GetCover(ctx context.Context, titleID string) ([]byte, error) {
	if _, isValid := parseID(titleID); !isValid {
		return nil, domain.ErrNoCover
	}
	call := apiCall{path: coverScript}
	response, err := s.callOPAC(ctx, coverScript, url.Values{"biblionumber": {titleID}}, sendOptions{priority: priorityAnonymous})
	if err != nil {
		return nil, call.newOutage(err)
	}
	isUnknownBiblio := strings.HasSuffix(response.header.Get("Location"), "/errors/404.pl")
	if isUnknownBiblio || response.status == http.StatusNotFound || isPlaceholderImage(response.body) {
		return nil, domain.ErrNoCover
	}
	if contentType := response.header.Get("Content-Type"); response.status != http.StatusOK || !strings.HasPrefix(contentType, "image/") {
		return nil, call.newOutage(fmt.Errorf("HTTP %d with Content-Type %q", response.status, contentType))
	}
	return response.body, nil
}

// isPlaceholderImage recognizes the 1 × 1 GIF that Koha sends for a title without a cover.
func isPlaceholderImage(content []byte) bool {
	dimensions, err := gif.DecodeConfig(bytes.NewReader(content))
	return err == nil && dimensions.Width == 1 && dimensions.Height == 1
}
