package marc_test

import (
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"leselicht/server/internal/marc"
	"leselicht/server/internal/marc/marctest"
)

func encodeBookXML(id string) string { return marctest.EncodeXML(newBook(id)) }

func joinCollection(records ...string) string {
	return "<collection>\n" + strings.Join(records, "\n") + "\n</collection>\n"
}

func encodeDocument(t *testing.T, target encoding.Encoding, label, document string) string {
	encoded, err := target.NewEncoder().String(`<?xml version="1.0" encoding="` + label + `"?>` + document)
	require.NoError(t, err)
	return encoded
}

func TestReadXMLAcceptsDocumentVariants(t *testing.T) {
	record := encodeBookXML("1")
	for name, document := range map[string]string{
		"collection":        joinCollection(record),
		"single record":     record,
		"default namespace": `<collection xmlns="http://www.loc.gov/MARC21/slim">` + record + `</collection>`,
		"prefix":            regexp.MustCompile(`<(/?)`).ReplaceAllString(joinCollection(record), "<${1}slim:"),
		"byte order mark":   "\ufeff<?xml version='1.0' encoding='UTF-8'?>\r\n" + joinCollection(record),
		"comment and CDATA": joinCollection("<!-- <record> -->", strings.Replace(record, "aus", "<![CDATA[aus]]>", 1)),
		"ISO-8859-1":        encodeDocument(t, charmap.ISO8859_1, "ISO-8859-1", record),
		"UTF-16":            encodeDocument(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), "UTF-16", record),
		"OAI-PMH": `<OAI-PMH><ListRecords><record><header status="deleted"/></record>` +
			`<record><header/><metadata>` + record + `</metadata></record></ListRecords></OAI-PMH>`,
		"SRU": `<searchRetrieveResponse><records><record><recordData>` + record +
			`</recordData><recordPosition>1</recordPosition></record></records></searchRetrieveResponse>`,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, fileContent{records: []marc.Record{newBook("1")}}, readFile(document))
		})
	}
}

func TestReadXMLReportsBadRecordAndContinues(t *testing.T) {
	for name, testCase := range map[string]struct{ old, replacement, expectedCause string }{
		"bare ampersand":     {"aus", "& Küsse aus", "XML syntax error in line 3: invalid character entity"},
		"bare angle bracket": {"aus", "< aus", "XML syntax error in line 3"},
		"control character":  {"aus", "\x1b", "illegal character code U+001B"},
		"invalid UTF-8":      {"ü", "\xfc", "invalid UTF-8"},
		"unclosed subfield":  {"</subfield>", "", "element <datafield> is not closed"},
		"unclosed record":    {"</record>", "", "the next record starts before </record>"},
		"misplaced subfield": {"<datafield", "<field", "element <subfield> is not allowed"},
		"oversized":          {"aus", strings.Repeat("x", marc.MaxRecordSize), "exceeds the limit of 4194304 bytes"},
	} {
		t.Run(name, func(t *testing.T) {
			badRecord := strings.Replace(encodeBookXML("2"), testCase.old, testCase.replacement, 1)

			content := readFile(joinCollection(encodeBookXML("1"), badRecord, encodeBookXML("3")))

			assert.Equal(t, []string{"1", "3"}, content.listIDs())
			require.Len(t, content.rejections, 1)
			assert.Contains(t, content.rejections[0], "record 2 at line 3: ")
			assert.Contains(t, content.rejections[0], testCase.expectedCause)
		})
	}
}

func TestReadXMLKeepsRecordAfterFaultBetweenRecords(t *testing.T) {
	content := readFile(joinCollection(encodeBookXML("1"), "\x00", encodeBookXML("2")))

	assert.Equal(t, []string{"1", "2"}, content.listIDs())
	assert.Len(t, content.rejections, 1)
}

func TestReadXMLReportsTruncationBetweenRecords(t *testing.T) {
	content := readFile("<collection>\n" + encodeBookXML("1"))

	assert.Equal(t, []string{"line 2: the file ends before </collection>: it is truncated"}, content.rejections)
}

func TestReadXMLFailsOnUnknownEncoding(t *testing.T) {
	content := readFile(`<?xml version="1.0" encoding="MARC-8"?>` + encodeBookXML("1"))

	assert.ErrorContains(t, content.finalErr, `unsupported charset: "MARC-8"`)
}

func TestParseXMLRecordReadsFragment(t *testing.T) {
	actual, err := marc.ParseXMLRecord([]byte("\n  " + encodeBookXML("1")))

	require.NoError(t, err)
	assert.Equal(t, newBook("1"), actual)
}

func TestParseXMLRecordFailsWithoutRecord(t *testing.T) {
	_, err := marc.ParseXMLRecord([]byte("<dc><title>Ebbe</title></dc>"))

	assert.EqualError(t, err, "no MARCXML record found")
}
