package koha

import (
	"context"
	"errors"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/marc"
	"leselicht/server/internal/oaipmh"
)

// HarvestPage implements domain.CatalogSource.
func (s *CatalogSource) HarvestPage(ctx context.Context, request domain.HarvestRequest) (domain.HarvestPage, error) {
	recordErrors := map[string]error{}
	response, err := s.listOAIPage(ctx, oaipmh.ListRecords, request)
	if errors.Is(err, errOAIScriptFailed) {
		response, recordErrors, err = s.fetchRecordsOneByOne(ctx, request)
	}
	if err != nil {
		return domain.HarvestPage{}, err
	}
	page := domain.HarvestPage{NextCursor: response.ResumptionToken, ILSTime: response.Date, RecordErrors: recordErrors}
	s.addRecordsToPage(&page, response.Records)
	if len(page.Records) == 0 {
		return page, nil
	}
	return page, s.markUnlendableItemTypes(ctx, page.Records)
}

// fetchRecordsOneByOne reads a page that one of its records breaks, and returns the errors by title id.
// Koha accepts the resumption token of one list verb for the other, which the protocol does not promise.
func (s *CatalogSource) fetchRecordsOneByOne(ctx context.Context, request domain.HarvestRequest) (oaipmh.Response, map[string]error, error) {
	response, err := s.listOAIPage(ctx, oaipmh.ListIdentifiers, request)
	if err != nil {
		return oaipmh.Response{}, nil, err
	}
	headers, recordErrors := response.Records, map[string]error{}
	response.Records = nil
	for _, header := range headers {
		record, err := s.getOAIRecord(ctx, header.Identifier, priorityBackground)
		switch {
		case errors.Is(err, errOAIScriptFailed):
			_, titleID := splitIdentifier(header.Identifier)
			recordErrors[titleID] = err
		case err != nil:
			return oaipmh.Response{}, nil, err
		default:
			response.Records = append(response.Records, record)
		}
	}
	// If none of several records can be read, the fault is in Koha's set-up and not in a record.
	if len(recordErrors) > 1 && len(response.Records) == 0 {
		return oaipmh.Response{}, nil, oaiCall.newOutage(errOAIScriptFailed)
	}
	return response, recordErrors, nil
}

func (s *CatalogSource) addRecordsToPage(page *domain.HarvestPage, oaiRecords []oaipmh.Record) {
	for _, oaiRecord := range oaiRecords {
		_, titleID := splitIdentifier(oaiRecord.Identifier)
		record, err := s.mapOAIRecord(oaiRecord, titleID)
		switch {
		case errors.Is(err, domain.ErrTitleNotFound):
			page.DeletedTitleIDs = append(page.DeletedTitleIDs, titleID)
		case err != nil:
			page.RecordErrors[titleID] = err
		default:
			page.Records = append(page.Records, record)
		}
	}
}

// mapOAIRecord fails with domain.ErrTitleNotFound for a deleted or suppressed record.
func (s *CatalogSource) mapOAIRecord(oaiRecord oaipmh.Record, titleID string) (domain.CatalogRecord, error) {
	if oaiRecord.Deleted {
		return domain.CatalogRecord{}, domain.ErrTitleNotFound
	}
	marcRecord, err := marc.ParseXMLRecord(oaiRecord.Metadata)
	if err != nil {
		return domain.CatalogRecord{}, err
	}
	// Community Koha up to 25.11 sends suppressed records in full.
	if marcRecord.IsSuppressed() {
		return domain.CatalogRecord{}, domain.ErrTitleNotFound
	}
	return s.mapper.MapILSRecord(marcRecord, titleID)
}

// markUnlendableItemTypes applies the item types' not-for-loan flag, which field 952 lacks.
func (s *CatalogSource) markUnlendableItemTypes(ctx context.Context, records []domain.CatalogRecord) error {
	type itemTypeFlag struct {
		ID         string `json:"item_type_id"`
		NotForLoan bool   `json:"not_for_loan_status"`
	}
	itemTypes, err := fetchList[itemTypeFlag](ctx, s.client, apiCall{path: "/item_types", priority: priorityBackground})
	if err != nil {
		return err
	}
	isUnlendable := map[string]bool{}
	for _, itemType := range itemTypes {
		isUnlendable[itemType.ID] = itemType.NotForLoan
	}
	for _, record := range records {
		for index, candidate := range record.Copies {
			if candidate.Status == domain.CopyAvailable && isUnlendable[candidate.ItemType] {
				record.Copies[index].Status = domain.CopyNotLendable
			}
		}
	}
	return nil
}
