package marc_test

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/internal/marc"
	"leselicht/server/internal/marc/marctest"
)

const marc8Leader = "LDR 00000nam  2200000 c 4500"

func encodeBook(id string) string { return string(marctest.EncodeISO2709(newBook(id))) }

func compressText(t *testing.T, text string) []byte {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := io.WriteString(writer, text)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.Bytes()
}

func TestReadISO2709ParsesLiteralBytes(t *testing.T) {
	content := readFile("00068nam a2200049 c 4500001000300000245001500003\x1e42\x1e10\x1faEbbe\x1fbFlut\x1e\x1d")

	expected := marctest.NewRecord("LDR 00068nam a2200049 c 4500", "001 42", "245 10$aEbbe$bFlut")
	assert.Equal(t, fileContent{records: []marc.Record{expected}}, content)
}

func TestReadISO2709AcceptsFileVariants(t *testing.T) {
	first, second := encodeBook("1"), encodeBook("2")
	for name, file := range map[string]string{
		"line feeds":          first + "\n" + second + "\n",
		"CRLF and EOF marker": first + "\r\n" + second + "\r\n\x1a",
		"byte order mark":     "\ufeff" + first + second,
		"wrong record length": "00030" + first[5:] + second,
		"gzip":                string(compressText(t, first+second)),
		"concatenated gzip":   string(slices.Concat(compressText(t, first), compressText(t, second))),
	} {
		t.Run(name, func(t *testing.T) {
			content := readFile(file)

			assert.Equal(t, []string{"1", "2"}, content.listIDs())
			assert.Empty(t, content.rejections)
			assert.NoError(t, content.finalErr)
		})
	}
}

func TestReadISO2709ReportsBadRecordAndContinues(t *testing.T) {
	intact := encodeBook("2")
	for name, testCase := range map[string]struct{ badRecord, expectedCause string }{
		"truncated":        {intact[:60], "no record terminator"},
		"no terminator":    {intact[:len(intact)-1], "no record terminator"},
		"text":             {"not a record\x1d", "does not start with a 24-byte leader"},
		"wrong directory":  {strings.Replace(intact, "001000200000", "001000900000", 1), `directory entry "001000900000"`},
		"signed directory": {strings.Replace(intact, "001000200000", "0010002-0001", 1), "directory entry"},
		"invalid UTF-8":    {strings.Replace(intact, "ü", "\xfc ", 1), `field "245": invalid UTF-8`},
		"oversized":        {strings.Repeat("x", marc.MaxRecordSize) + "\x1d", "exceeds the limit of 4194304 bytes"},
	} {
		t.Run(name, func(t *testing.T) {
			content := readFile(encodeBook("1") + testCase.badRecord + encodeBook("3"))

			assert.Equal(t, []string{"1", "3"}, content.listIDs())
			require.Len(t, content.rejections, 1)
			assert.Contains(t, content.rejections[0], fmt.Sprintf("record 2 at byte %d: ", len(intact)))
			assert.Contains(t, content.rejections[0], testCase.expectedCause)
		})
	}
}

func TestReadFailsAtTheEndOfTruncatedGzip(t *testing.T) {
	file := compressText(t, encodeBook("1"))

	content := readFile(file[:len(file)-4])

	assert.ErrorIs(t, content.finalErr, io.ErrUnexpectedEOF)
}

func TestReadEmptyFileReturnsNothing(t *testing.T) {
	assert.Equal(t, fileContent{}, readFile(""))
}

func TestReadMARC8DecodesLatinText(t *testing.T) {
	for encoded, expected := range map[string]string{
		"Gr\xe8u\xc7e":            "Grüße",
		"\xa1\xe2od\xe2z":         "Łódź",
		"Vi\xf2\xe3et":            "Việt",
		"\x88Der\x89 Hafen":       "Der Hafen",
		"CO\x1bb2\x1bs-Bilanz":    "CO₂-Bilanz",
		"Nord &#x2013; S\xe8ud":   "Nord – Süd",
		"Grüße, labelled wrongly": "Grüße, labelled wrongly",
	} {
		t.Run(expected, func(t *testing.T) {
			content := readFile(marctest.EncodeFile(marctest.NewRecord(marc8Leader, "001 1", "245 00$a"+encoded)))
			require.Len(t, content.records, 1)

			mapped, err := marc.Mapper{}.MapRecord(content.records[0])

			require.NoError(t, err)
			assert.Equal(t, expected, mapped.Title.Title)
		})
	}
}

func TestReadMARC8RejectsWhatItCannotDecode(t *testing.T) {
	for encoded, expectedCause := range map[string]string{
		"\x1b(NMIR\x1b(B": "selects a non-Latin set",
		"Gr\xfcn":         "byte 0xFC is not defined in MARC-8",
	} {
		content := readFile(marctest.EncodeFile(marctest.NewRecord(marc8Leader, "001 1", "245 00$a"+encoded)))

		require.Len(t, content.rejections, 1)
		assert.Contains(t, content.rejections[0], expectedCause)
	}
}

func TestReadMARC8KeepsRecordWithNonLatinAlternateScript(t *testing.T) {
	record := marctest.NewRecord(marc8Leader, "001 1", "245 00$aMir", "880 00$a\x1b(NMIR\x1b(B")

	assert.Equal(t, []string{"1"}, readFile(marctest.EncodeFile(record)).listIDs())
}
