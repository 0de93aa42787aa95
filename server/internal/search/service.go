package search

import (
	"context"
	"fmt"
	"unicode/utf8"

	"leselicht/server/internal/domain"
)

const (
	pageSize       = 20
	maxQueryLength = 200
)

// Service finds titles in the index and reads their records from the mirror.
// Its methods fail with domain.CodeUnavailable until the index is ready, and under overload.
type Service struct {
	index     *Index
	catalog   domain.CatalogReader
	proposers []proposer
	limiter   queryLimiter
}

// NewService returns a Service for an index that follows catalog.
func NewService(index *Index, catalog domain.CatalogReader) *Service {
	return &Service{index: index, catalog: catalog, proposers: newProposers(), limiter: newQueryLimiter()}
}

// SearchTitles returns one page of hits. A query that matches no title is corrected if possible.
func (s *Service) SearchTitles(ctx context.Context, request domain.SearchRequest) (domain.SearchResult, error) {
	if err := checkQueryLength(request.Query); err != nil {
		return domain.SearchResult{}, err
	}
	selection := hitRequest{
		query:         parseQuery(request.Query, request.Type),
		format:        request.Format,
		branchID:      request.BranchID,
		availableOnly: request.AvailableOnly,
		sort:          request.Sort,
		limit:         getHitLimit(request.Page),
	}
	var list hitList
	err := s.readIndex(ctx, func(view *snapshot) (err error) {
		list, err = view.findCorrectedHits(selection, s.proposers)
		return err
	})
	if err != nil {
		return domain.SearchResult{}, err
	}
	page, err := s.loadPage(ctx, list.hits, request.Page)
	if err != nil {
		return domain.SearchResult{}, err
	}
	return domain.SearchResult{
		RecordPage:     page,
		TotalCount:     list.totalCount,
		FormatCounts:   list.formatCounts,
		CorrectedQuery: list.correctedQuery,
	}, nil
}

// ListNewTitles returns one page of the titles by acquisition date, newest first.
func (s *Service) ListNewTitles(ctx context.Context, page int) (domain.RecordPage, error) {
	var hits []match
	err := s.readIndex(ctx, func(view *snapshot) (err error) {
		hits, err = view.findNewHits(getHitLimit(page))
		return err
	})
	if err != nil {
		return domain.RecordPage{}, err
	}
	return s.loadPage(ctx, hits, page)
}

func (s *Service) readIndex(ctx context.Context, use func(*snapshot) error) error {
	return s.limiter.runQuery(ctx, func() error { return s.index.published.read(use) })
}

// getHitLimit includes the first hit of the next page, which shows that there is one.
func getHitLimit(page int) int {
	return page*pageSize + 1
}

func (s *Service) loadPage(ctx context.Context, hits []match, page int) (domain.RecordPage, error) {
	start, end := min(len(hits), (page-1)*pageSize), min(len(hits), page*pageSize)
	records, err := s.loadRecords(ctx, listTitleIDs(hits[start:end]))
	return domain.RecordPage{Records: records, HasMore: len(hits) > end}, err
}

// loadRecords keeps the order of titleIDs and omits titles that were deleted since they were indexed.
func (s *Service) loadRecords(ctx context.Context, titleIDs []string) ([]domain.CatalogRecord, error) {
	if len(titleIDs) == 0 {
		return nil, nil
	}
	recordsByID, err := s.catalog.GetRecords(ctx, titleIDs)
	if err != nil {
		return nil, fmt.Errorf("load records of hits: %w", err)
	}
	records := make([]domain.CatalogRecord, 0, len(titleIDs))
	for _, titleID := range titleIDs {
		if record, found := recordsByID[titleID]; found {
			records = append(records, record)
		}
	}
	return records, nil
}

func checkQueryLength(text string) error {
	if utf8.RuneCountInString(text) > maxQueryLength {
		return domain.NewError(domain.CodeLimitExceeded,
			fmt.Sprintf("Die Suchanfrage darf höchstens %d Zeichen lang sein.", maxQueryLength))
	}
	return nil
}
