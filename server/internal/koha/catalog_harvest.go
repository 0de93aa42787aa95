package koha

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/marc"
	"leselicht/server/internal/oaipmh"
)

const (
	oaiScript         = "oai.pl"
	oaiMetadataPrefix = "marcxml"
	// harvestTimeout and maxHarvestPageBytes allow for an OAI-PMH:MaxCount of about 1,000.
	harvestTimeout      = time.Minute
	maxHarvestPageBytes = 64 << 20
)

var harvestOptions = sendOptions{priority: priorityBackground, timeout: harvestTimeout, maxReplyBytes: maxHarvestPageBytes}

// oaiCall names the script in errors.
var oaiCall = apiCall{path: oaiScript}

// HarvestPage implements domain.CatalogSource.
func (s *CatalogSource) HarvestPage(ctx context.Context, request domain.HarvestRequest) (domain.HarvestPage, error) {
	query := oaipmh.NewListQuery(oaiMetadataPrefix, request.ChangedSince)
	if request.Cursor != "" {
		query = oaipmh.NewResumeQuery(request.Cursor)
	}
	response, err := s.callOAI(ctx, query, harvestOptions)
	if protocolError, ok := errors.AsType[*oaipmh.Error](err); ok && protocolError.Code == oaipmh.CodeBadResumptionToken {
		return domain.HarvestPage{}, domain.ErrCursorExpired
	}
	if err != nil {
		return domain.HarvestPage{}, err
	}
	page := s.mapHarvestPage(response)
	if len(page.Records) == 0 {
		return page, nil
	}
	return page, s.markUnlendableItemTypes(ctx, page.Records)
}

func (s *CatalogSource) callOAI(ctx context.Context, query url.Values, options sendOptions) (oaipmh.Response, error) {
	httpReply, err := s.callOPAC(ctx, oaiScript, query, options)
	switch {
	case err != nil:
		return oaipmh.Response{}, oaiCall.newOutage(err)
	case httpReply.status == http.StatusNotFound:
		return oaipmh.Response{}, oaiCall.newOutage(errors.New("HTTP 404: check KOHA_OPAC_URL and the preference OAI-PMH"))
	case httpReply.status != http.StatusOK:
		return oaipmh.Response{}, oaiCall.newOutage(fmt.Errorf("HTTP %d", httpReply.status))
	}
	response, err := oaipmh.ParseResponse(httpReply.body)
	if err != nil {
		return oaipmh.Response{}, oaiCall.newOutage(err)
	}
	if len(response.Records) > 0 {
		prefix, _ := splitIdentifier(response.Records[0].Identifier)
		s.identifierPrefix.Store(&prefix)
	}
	return response, nil
}

// getIdentifierPrefix reads the first page of the catalog if this process has not yet seen a record.
func (s *CatalogSource) getIdentifierPrefix(ctx context.Context) (string, error) {
	if s.identifierPrefix.Load() == nil {
		_, err, _ := s.prefixLookups.Do("", func() (any, error) {
			return s.callOAI(ctx, oaipmh.NewListQuery(oaiMetadataPrefix, time.Time{}), harvestOptions)
		})
		if err != nil {
			return "", err
		}
	}
	prefix := s.identifierPrefix.Load()
	if prefix == nil {
		return "", oaiCall.newOutage(errors.New("repository has no records"))
	}
	return *prefix, nil
}

// splitIdentifier splits "<archive id>:<biblio id>" after the last colon.
func splitIdentifier(identifier string) (prefix, titleID string) {
	index := strings.LastIndex(identifier, ":") + 1
	return identifier[:index], identifier[index:]
}

func (s *CatalogSource) mapHarvestPage(response oaipmh.Response) domain.HarvestPage {
	page := domain.HarvestPage{NextCursor: response.ResumptionToken, ILSTime: response.Date, RecordErrors: map[string]error{}}
	for _, oaiRecord := range response.Records {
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
	return page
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
	if recordID, isLinked := marcRecord.GetTitleID(); !isLinked || recordID != titleID {
		return domain.CatalogRecord{}, fmt.Errorf("999 $c is not the biblio id %s", titleID)
	}
	return s.mapper.MapRecord(marcRecord)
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
