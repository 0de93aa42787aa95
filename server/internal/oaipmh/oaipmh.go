// Package oaipmh builds the requests and parses the responses of OAI-PMH 2.0. The caller does the HTTP.
package oaipmh

import (
	"cmp"
	"encoding/xml"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"
)

// The protocol's error codes that a harvester handles.
const (
	CodeBadResumptionToken = "badResumptionToken"
	codeNoRecordsMatch     = "noRecordsMatch"
)

// ListVerb selects whether a list holds whole records or only their headers.
type ListVerb string

// The verbs that return a list.
const (
	ListRecords     ListVerb = "ListRecords"
	ListIdentifiers ListVerb = "ListIdentifiers"
)

// Error is a protocol error, which a repository sends with HTTP status 200.
type Error struct {
	Code    string `xml:"code,attr"`
	Message string `xml:",chardata"`
}

func (e *Error) Error() string {
	return fmt.Sprintf("OAI-PMH error %s: %s", e.Code, e.Message)
}

// Record is one record of a response. A deleted record, and one from ListIdentifiers, has no Metadata.
type Record struct {
	Identifier string
	Deleted    bool
	// Metadata is the XML inside the metadata element.
	Metadata []byte
}

// Response is the response to ListRecords, ListIdentifiers or GetRecord.
type Response struct {
	Date    time.Time
	Records []Record
	// ResumptionToken is empty if the list is complete.
	ResumptionToken string
}

// NewListQuery returns the query for the first page of the records changed at or after from.
// A zero from selects all records.
func NewListQuery(verb ListVerb, metadataPrefix string, from time.Time) url.Values {
	query := url.Values{"verb": {string(verb)}, "metadataPrefix": {metadataPrefix}}
	if !from.IsZero() {
		query.Set("from", from.UTC().Format(time.RFC3339))
	}
	return query
}

// NewResumeQuery returns the query for a later page of a list.
func NewResumeQuery(verb ListVerb, resumptionToken string) url.Values {
	return url.Values{"verb": {string(verb)}, "resumptionToken": {resumptionToken}}
}

// NewRecordQuery returns the query for one record.
func NewRecordQuery(metadataPrefix, identifier string) url.Values {
	return url.Values{"verb": {"GetRecord"}, "metadataPrefix": {metadataPrefix}, "identifier": {identifier}}
}

type responseXML struct {
	XMLName      xml.Name   `xml:"OAI-PMH"`
	Date         time.Time  `xml:"responseDate"`
	Error        *Error     `xml:"error"`
	RecordList   contentXML `xml:"ListRecords"`
	HeaderList   contentXML `xml:"ListIdentifiers"`
	SingleRecord contentXML `xml:"GetRecord"`
}

// contentXML is the element that is named after the verb.
type contentXML struct {
	Records         []recordXML `xml:"record"`
	Headers         []headerXML `xml:"header"`
	ResumptionToken string      `xml:"resumptionToken"`
}

type headerXML struct {
	Status     string `xml:"status,attr"`
	Identifier string `xml:"identifier"`
}

func (h headerXML) toRecord(metadata []byte) Record {
	return Record{Identifier: strings.TrimSpace(h.Identifier), Deleted: h.Status == "deleted", Metadata: metadata}
}

type recordXML struct {
	Header   headerXML `xml:"header"`
	Metadata struct {
		Content []byte `xml:",innerxml"`
	} `xml:"metadata"`
}

// ParseResponse parses a complete document. The error noRecordsMatch is an empty response;
// any other protocol error is an *Error.
func ParseResponse(document []byte) (Response, error) {
	var parsed responseXML
	if err := xml.Unmarshal(document, &parsed); err != nil {
		return Response{}, fmt.Errorf("parse OAI-PMH response: %w", err)
	}
	if parsed.Error != nil && parsed.Error.Code != codeNoRecordsMatch {
		return Response{}, parsed.Error
	}
	if parsed.Date.IsZero() {
		return Response{}, errors.New("OAI-PMH response has no responseDate")
	}
	token := cmp.Or(parsed.RecordList.ResumptionToken, parsed.HeaderList.ResumptionToken)
	response := Response{Date: parsed.Date, ResumptionToken: strings.TrimSpace(token)}
	for _, record := range append(parsed.RecordList.Records, parsed.SingleRecord.Records...) {
		response.Records = append(response.Records, record.Header.toRecord(record.Metadata.Content))
	}
	for _, header := range parsed.HeaderList.Headers {
		response.Records = append(response.Records, header.toRecord(nil))
	}
	if parsed.Error == nil && len(response.Records) == 0 && response.ResumptionToken == "" {
		return Response{}, errors.New("OAI-PMH response has neither records nor an error")
	}
	return response, nil
}
