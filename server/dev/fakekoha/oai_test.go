package fakekoha_test

import (
	"encoding/xml"
	"net/http"
	"net/url"
	"os"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
)

type oaiReply struct {
	Request struct {
		Attributes []xml.Attr `xml:",any,attr"`
	} `xml:"request"`
	Error struct {
		Code string `xml:"code,attr"`
	} `xml:"error"`
	Record  oaiRecord   `xml:"GetRecord>record"`
	Records []oaiRecord `xml:"ListRecords>record"`
	Token   string      `xml:"ListRecords>resumptionToken"`
}

type oaiRecord struct {
	Header struct {
		Status     string `xml:"status,attr"`
		Identifier string `xml:"identifier"`
	} `xml:"header"`
	Fields []struct {
		Tag       string `xml:"tag,attr"`
		Subfields []struct {
			Code  string `xml:"code,attr"`
			Value string `xml:",chardata"`
		} `xml:"subfield"`
	} `xml:"metadata>record>datafield"`
}

// summarize returns the header, 942, 999 and the status subfields of 952.
func (record oaiRecord) summarize() []string {
	comparedCodes := map[string]string{"942": "cn", "999": "c", "952": "01479abpqy"}
	summary := []string{record.Header.Identifier, record.Header.Status}
	for _, field := range record.Fields {
		for _, subfield := range field.Subfields {
			if strings.Contains(comparedCodes[field.Tag], subfield.Code) {
				summary = append(summary, field.Tag+subfield.Code+"="+subfield.Value)
			}
		}
	}
	return summary
}

func (reply oaiReply) summarize() []string {
	summary := append(reply.Record.summarize(), reply.Error.Code, reply.Token)
	for _, record := range reply.Records {
		summary = append(summary, record.summarize()...)
	}
	return summary
}

func parseOAIReply(t *testing.T, content []byte) oaiReply {
	var reply oaiReply
	require.NoError(t, xml.Unmarshal(content, &reply))
	return reply
}

func (c *client) callOAI(query string) oaiReply {
	return parseOAIReply(c.t, c.call("GET", "/cgi-bin/koha/oai.pl?"+query, "").body)
}

// startWithClock returns a function that advances Koha's clock by a minute.
func startWithClock(t *testing.T) (*client, func()) {
	var minuteCount atomic.Int64
	now := func() time.Time { return recordingTime.Add(time.Duration(minuteCount.Load()) * time.Minute) }
	return startClient(t, fakekoha.Options{Now: now}), func() { minuteCount.Add(1) }
}

func TestOAIRepliesAgreeWithRecordings(t *testing.T) {
	entries, err := os.ReadDir("testdata/oai")
	require.NoError(t, err)
	require.NotEmpty(t, entries)
	for _, entry := range entries {
		t.Run(entry.Name(), func(t *testing.T) {
			content, err := os.ReadFile("testdata/oai/" + entry.Name())
			require.NoError(t, err)
			expected := parseOAIReply(t, content)
			c := startRecordedLibrary(t, entry.Name())
			c.DeleteTitle(c.AddTitle(fakekoha.Title{ID: 60}).ID)
			c.UpdatePreferences(func(p *fakekoha.Preferences) { p.OAIWithoutItems = strings.Contains(entry.Name(), "without-conf-file") })
			query := url.Values{}
			for _, attribute := range expected.Request.Attributes {
				query.Set(attribute.Name.Local, attribute.Value)
			}

			actual := c.callOAI(query.Encode())

			assert.Equal(t, expected.summarize(), actual.summarize())
		})
	}
}

func TestOAIPagesListDeletedTitlesFirstAndEachTitleOnce(t *testing.T) {
	c := startClient(t, fakekoha.Options{Preferences: fakekoha.Preferences{OAIMaxCount: 2}})
	for range 6 {
		c.AddTitle(fakekoha.Title{})
	}
	for _, id := range []fakekoha.ID{2, 5, 6} {
		c.DeleteTitle(id)
	}

	var actual []string
	for query := "metadataPrefix=marcxml"; query != "resumptionToken="; {
		page := c.callOAI("verb=ListRecords&" + query)
		for _, record := range page.Records {
			actual = append(actual, strings.TrimPrefix(record.Header.Identifier, "bibliothek.example:"))
		}
		query = "resumptionToken=" + url.QueryEscape(page.Token)
	}

	assert.Equal(t, []string{"2", "5", "6", "1", "3", "4"}, actual)
}

func TestOAIRefusesFromWithOffset(t *testing.T) {
	c := startClient(t, fakekoha.Options{})

	actual := c.callOAI("verb=ListRecords&metadataPrefix=marcxml&from=" + url.QueryEscape("2027-01-11T03:00:00+01:00"))

	assert.Equal(t, "badArgument", actual.Error.Code)
}

func TestOAIAnswers500ToMalformedToken(t *testing.T) {
	c := startClient(t, fakekoha.Options{})

	actual := c.call("GET", "/cgi-bin/koha/oai.pl?verb=ListRecords&resumptionToken=invalid", "")

	assert.Equal(t, http.StatusInternalServerError, actual.status)
}

func TestChangesAreReportedAsByKoha(t *testing.T) {
	for name, testCase := range map[string]struct {
		change              func(c *client, hold fakekoha.Hold)
		expectedItemCount   int
		expectedRecordCount int
	}{
		"check-out":    {func(c *client, hold fakekoha.Hold) { c.CheckOut(hold.MemberID, hold.CopyID) }, 1, 1},
		"transfer":     {func(c *client, hold fakekoha.Hold) { c.SetHoldInTransit(hold.ID, hold.CopyID) }, 1, 1},
		"hold waiting": {func(c *client, hold fakekoha.Hold) { c.SetHoldWaiting(hold.ID, hold.CopyID) }, 0, 0},
		"copy hidden":  {func(c *client, hold fakekoha.Hold) { c.SetCopyHidden(hold.CopyID, true) }, 0, 0},
		"copy deleted": {func(c *client, hold fakekoha.Hold) { c.DeleteCopy(hold.CopyID) }, 0, 1},
	} {
		t.Run(name, func(t *testing.T) {
			const since = "2027-01-11T02:01:00Z"
			c, advanceClock := startWithClock(t)
			hold := c.AddHold(fakekoha.Hold{MemberID: c.AddMember(fakekoha.Member{}).ID, CopyID: c.AddCopy(fakekoha.Copy{}).ID})
			advanceClock()

			testCase.change(c, hold)

			assert.Len(t, c.listRows("/api/v1/items?q="+url.QueryEscape(`{"timestamp":{">=":"`+since+`"}}`)), testCase.expectedItemCount)
			assert.Len(t, c.callOAI("verb=ListRecords&metadataPrefix=marcxml&from="+since).Records, testCase.expectedRecordCount)
		})
	}
}

func TestImportedRecordIsServedWithItsCopies(t *testing.T) {
	content, err := os.ReadFile("testdata/oai/oai-get-record-with-items.xml")
	require.NoError(t, err)
	_, record, _ := strings.Cut(string(content), "<metadata>")
	record, _, _ = strings.Cut(record, "</metadata>")
	c := startClient(t, fakekoha.Options{})

	require.NoError(t, c.ImportMARCXML(strings.NewReader(record)))

	actual := c.callOAI("verb=GetRecord&metadataPrefix=marcxml&identifier=bibliothek.example:1")
	assert.Equal(t, parseOAIReply(t, content).summarize(), actual.summarize())
}

func TestImportedISO2709RecordIsServedUnderItsID(t *testing.T) {
	const record = "00066nam a2200049 c 4500245000700000999000900007\x1e10\x1faEs\x1e  \x1fc4711\x1e\x1d"
	c := startClient(t, fakekoha.Options{})

	require.NoError(t, c.ImportISO2709(strings.NewReader(record)))

	actual := c.call("GET", "/cgi-bin/koha/oai.pl?verb=GetRecord&metadataPrefix=marcxml&identifier=bibliothek.example:4711", "")
	assert.Contains(t, string(actual.body), "<subfield code='a'>Es</subfield>")
}

func TestTitleWithoutCoverGetsPlaceholderGIF(t *testing.T) {
	c := startClient(t, fakekoha.Options{})

	actual := c.call("GET", "/cgi-bin/koha/opac-image.pl?biblionumber="+c.AddTitle(fakekoha.Title{}).ID.String(), "")

	assert.Equal(t, http.StatusOK, actual.status)
	assert.Equal(t, "image/gif", http.DetectContentType(actual.body))
	assert.Len(t, actual.body, 43)
}
