package httpapi

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/gin-gonic/gin"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
)

// SearchService finds titles. Its methods fail with domain.CodeLimitExceeded for an overlong query
// and with domain.CodeUnavailable while the index is being built.
type SearchService interface {
	SearchTitles(ctx context.Context, request domain.SearchRequest) (domain.SearchResult, error)
	ListSuggestions(ctx context.Context, text string, searchType domain.SearchType) ([]domain.Suggestion, error)
	ListNewTitles(ctx context.Context, page int) (domain.RecordPage, error)
}

// SearchCatalog implements GET /catalog/search.
func (s *Server) SearchCatalog(ctx context.Context, request api.SearchCatalogRequestObject) (api.SearchCatalogResponseObject, error) {
	searchRequest, err := parseSearchRequest(request.Params)
	if err != nil {
		return nil, err
	}
	result, err := s.Search.SearchTitles(ctx, searchRequest)
	if err != nil {
		return nil, err
	}
	return api.SearchCatalog200JSONResponse{
		Titles:         s.mapTitles(result.Records, searchRequest.BranchID),
		HasMore:        result.HasMore && searchRequest.Page < maxPage,
		TotalCount:     result.TotalCount,
		FormatCounts:   mapFormatCounts(result.FormatCounts),
		CorrectedQuery: toNullable(result.CorrectedQuery),
	}, nil
}

// ListSuggestions implements GET /catalog/suggestions.
func (s *Server) ListSuggestions(ctx context.Context, request api.ListSuggestionsRequestObject) (api.ListSuggestionsResponseObject, error) {
	searchType, err := parseSearchType(request.Params.Type)
	if err != nil {
		return nil, err
	}
	suggestions, err := s.Search.ListSuggestions(ctx, fromOptional(request.Params.Q), searchType)
	if err != nil {
		return nil, err
	}
	return api.ListSuggestions200JSONResponse{Suggestions: mapSlice(suggestions, mapSuggestion)}, nil
}

// ListNewTitles implements GET /catalog/new-titles.
func (s *Server) ListNewTitles(ctx context.Context, request api.ListNewTitlesRequestObject) (api.ListNewTitlesResponseObject, error) {
	page, err := parsePage(request.Params.Page)
	if err != nil {
		return nil, err
	}
	result, err := s.Search.ListNewTitles(ctx, page)
	if err != nil {
		return nil, err
	}
	return api.ListNewTitles200JSONResponse{
		Titles:  s.mapTitles(result.Records, ""),
		HasMore: result.HasMore && page < maxPage,
	}, nil
}

// dropEmptySearchParameters lets a client send an unused filter as "available=", which the
// generated binding would refuse.
func dropEmptySearchParameters(c *gin.Context) {
	if c.FullPath() == "/catalog/search" {
		parameters := c.Request.URL.Query()
		maps.DeleteFunc(parameters, func(_ string, values []string) bool { return slices.Equal(values, []string{""}) })
		c.Request.URL.RawQuery = parameters.Encode()
	}
}

func parseSearchRequest(parameters api.SearchCatalogParams) (domain.SearchRequest, error) {
	searchType, err := parseSearchType(parameters.Type)
	if err != nil {
		return domain.SearchRequest{}, err
	}
	format := fromOptional(parameters.Format)
	if format != "" && !format.Valid() {
		return domain.SearchRequest{}, newInvalidParameterError("format")
	}
	sortOrder := cmp.Or(fromOptional(parameters.Sort), api.SortOrder(domain.SortRelevance))
	if !sortOrder.Valid() {
		return domain.SearchRequest{}, newInvalidParameterError("sort")
	}
	page, err := parsePage(parameters.Page)
	if err != nil {
		return domain.SearchRequest{}, err
	}
	return domain.SearchRequest{
		Query:         fromOptional(parameters.Q),
		Type:          searchType,
		Format:        domain.Format(format),
		BranchID:      fromOptional(parameters.Branch),
		AvailableOnly: fromOptional(parameters.Available),
		Sort:          domain.SortOrder(sortOrder),
		Page:          page,
	}, nil
}

func parseSearchType(parameter *api.SearchType) (domain.SearchType, error) {
	searchType := cmp.Or(fromOptional(parameter), api.SearchType(domain.SearchTypeAll))
	if !searchType.Valid() {
		return "", newInvalidParameterError("type")
	}
	return domain.SearchType(searchType), nil
}

func mapFormatCounts(counts map[domain.Format]int) []api.FormatCount {
	formatCounts := []api.FormatCount{}
	for _, format := range domain.Formats {
		if counts[format] > 0 {
			formatCounts = append(formatCounts, api.FormatCount{Format: api.MediaFormat(format), Count: counts[format]})
		}
	}
	return formatCounts
}

func mapSuggestion(suggestion domain.Suggestion) api.Suggestion {
	return api.Suggestion{Text: suggestion.Text, Type: api.SearchType(suggestion.Type)}
}
