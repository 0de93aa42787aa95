package httpapi

import (
	"net/url"

	"leselicht/server/internal/domain"
)

// getCoverURL returns the path of the cover route, or nil if the title is known to have no cover.
func (s *Server) getCoverURL(title domain.Title) *string {
	if !s.Covers.MayHaveCover(title) {
		return nil
	}
	return new("/catalog/titles/" + url.PathEscape(title.ID) + "/cover")
}
