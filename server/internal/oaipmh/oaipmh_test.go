package oaipmh_test

import (
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/oaipmh"
)

func readRecording(t *testing.T, name string) []byte {
	t.Helper()
	document, err := os.ReadFile("testdata/" + name + ".xml")
	require.NoError(t, err)
	return document
}

func parseRecording(t *testing.T, name string) oaipmh.Response {
	t.Helper()
	response, err := oaipmh.ParseResponse(readRecording(t, name))
	require.NoError(t, err)
	return response
}

func TestParseResponseReadsADeletedRecord(t *testing.T) {
	response := parseRecording(t, "oai-list-records-from-page-1")

	assert.Equal(t, oaipmh.Record{Identifier: "bibliothek.example:60", Deleted: true}, response.Records[0])
}

func TestParseResponseReadsAListOfIdentifiers(t *testing.T) {
	response := parseRecording(t, "oai-list-identifiers-page-1")

	require.Len(t, response.Records, 25)
	assert.Equal(t, oaipmh.Record{Identifier: "bibliothek.example:1"}, response.Records[0])
	assert.Equal(t, "marcxml/25////0/0/26", response.ResumptionToken)
}

func TestParseResponseReadsTheMetadataOfASingleRecord(t *testing.T) {
	response := parseRecording(t, "oai-get-record-e-book")

	require.Len(t, response.Records, 1)
	assert.Contains(t, string(response.Records[0].Metadata), "<leader>")
}

func TestParseResponseHasAResumptionTokenBeforeTheLastPage(t *testing.T) {
	assert.NotEmpty(t, parseRecording(t, "oai-list-records-from-page-1").ResumptionToken)
	assert.Empty(t, parseRecording(t, "oai-list-records-from-page-2-last").ResumptionToken)
}

func TestParseResponseTreatsNoRecordsMatchAsEmpty(t *testing.T) {
	response := parseRecording(t, "oai-error-no-records-match")

	assert.Equal(t, oaipmh.Response{Date: time.Date(2027, 1, 11, 2, 0, 58, 0, time.UTC)}, response)
}

func TestParseResponseReportsAProtocolError(t *testing.T) {
	_, err := oaipmh.ParseResponse(readRecording(t, "oai-error-cannot-disseminate-format"))

	var protocolError *oaipmh.Error
	require.ErrorAs(t, err, &protocolError)
	assert.Equal(t, "cannotDisseminateFormat", protocolError.Code)
}

func TestParseResponseRejectsAnIncompleteDocument(t *testing.T) {
	complete := string(readRecording(t, "oai-list-records-from-page-1"))
	for name, document := range map[string]string{
		"empty":           "",
		"HTML":            "<html><body>Wartung</body></html>",
		"truncated":       complete[:len(complete)/2],
		"without records": "<OAI-PMH><responseDate>2027-01-11T02:00:58Z</responseDate></OAI-PMH>",
		"without date":    "<OAI-PMH><error code='noRecordsMatch'/></OAI-PMH>",
	} {
		_, err := oaipmh.ParseResponse([]byte(document))

		assert.Error(t, err, name)
	}
}

func TestNewListQuerySendsFromInUTC(t *testing.T) {
	from := time.Date(2027, 1, 11, 3, 1, 1, 999, time.FixedZone("CET", 3600))

	assert.Equal(t, "2027-01-11T02:01:01Z", oaipmh.NewListQuery(oaipmh.ListRecords, "marcxml", from).Get("from"))
}
