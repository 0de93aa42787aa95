package httpapi

import (
	"net/url"

	"leselicht/server/internal/domain"
)

// getCoverURL returns the path of the cover route, or nil if the title has no source for a cover.
func (s *Server) getCoverURL(title domain.Title) *string {
	if !title.LinkedToILS && title.CoverLink == "" {
		return nil
	}
	return new("/catalog/titles/" + url.PathEscape(title.ID) + "/cover")
}
