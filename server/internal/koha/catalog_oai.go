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

// errOAIScriptFailed means that the script died. One control character in a copy's note is enough.
var errOAIScriptFailed = errors.New("HTTP 500")

// listOAIPage fails with domain.ErrCursorExpired if Koha refuses the cursor.
func (s *CatalogSource) listOAIPage(ctx context.Context, verb oaipmh.ListVerb, request domain.HarvestRequest) (oaipmh.Response, error) {
	query := oaipmh.NewListQuery(verb, oaiMetadataPrefix, request.ChangedSince)
	if request.Cursor != "" {
		query = oaipmh.NewResumeQuery(verb, request.Cursor)
	}
	response, err := s.callOAI(ctx, query, harvestOptions)
	if protocolError, ok := errors.AsType[*oaipmh.Error](err); ok && protocolError.Code == oaipmh.CodeBadResumptionToken {
		return oaipmh.Response{}, domain.ErrCursorExpired
	}
	return response, err
}

func (s *CatalogSource) getOAIRecord(ctx context.Context, identifier string, priority callPriority) (oaipmh.Record, error) {
	response, err := s.callOAI(ctx, oaipmh.NewRecordQuery(oaiMetadataPrefix, identifier), sendOptions{priority: priority})
	if err != nil {
		return oaipmh.Record{}, err
	}
	if len(response.Records) != 1 {
		return oaipmh.Record{}, oaiCall.newOutage(errors.New("GetRecord did not return one record"))
	}
	return response.Records[0], nil
}

func (s *CatalogSource) callOAI(ctx context.Context, query url.Values, options sendOptions) (oaipmh.Response, error) {
	httpReply, err := s.callOPAC(ctx, oaiScript, query, options)
	switch {
	case err != nil:
		return oaipmh.Response{}, oaiCall.newOutage(err)
	case httpReply.status == http.StatusNotFound:
		return oaipmh.Response{}, oaiCall.newOutage(errors.New("HTTP 404: check KOHA_OPAC_URL and the preference OAI-PMH"))
	case httpReply.status == http.StatusInternalServerError:
		return oaipmh.Response{}, oaiCall.newOutage(errOAIScriptFailed)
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

// getIdentifierPrefix lists the first identifiers if this process has not yet seen a record.
func (s *CatalogSource) getIdentifierPrefix(ctx context.Context) (string, error) {
	if s.identifierPrefix.Load() == nil {
		_, err, _ := s.prefixLookups.Do("", func() (any, error) {
			return s.listOAIPage(ctx, oaipmh.ListIdentifiers, domain.HarvestRequest{})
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
