package httpapi

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"strings"

	"leselicht/server/internal/httpapi/api"
)

const coverCacheControl = "public, max-age=604800"

// GetCover implements GET /catalog/titles/{id}/cover.
func (s *Server) GetCover(ctx context.Context, request api.GetCoverRequestObject) (api.GetCoverResponseObject, error) {
	content, err := s.Covers.GetCover(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	etag := fmt.Sprintf(`"%.16x"`, sha256.Sum256(content))
	// The header can list several tags, each of which a proxy may have marked as weak.
	if strings.Contains(fromOptional(request.Params.IfNoneMatch), etag) {
		return api.GetCover304Response{Headers: api.GetCover304ResponseHeaders{ETag: etag, CacheControl: coverCacheControl}}, nil
	}
	return api.GetCover200ImageJpegResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       api.GetCover200ResponseHeaders{ETag: etag, CacheControl: coverCacheControl},
	}, nil
}
