package fakekoha

import (
	"bytes"
	"cmp"
	"fmt"
	"net/http"
	"strings"
	"time"
)

const defaultOAIMaxCount = 50

// oaiCursor is a position in a list of the deleted titles followed by the
// others, each in id order. It is the content of a resumption token.
type oaiCursor struct {
	prefix      string
	offset      int
	from        string
	until       string
	isInDeleted bool
	nextID      ID
}

func (cursor oaiCursor) String() string {
	return fmt.Sprintf("%s/%d/%s/%s//%d/0/%d",
		cursor.prefix, cursor.offset, cursor.from, cursor.until, toFlag(cursor.isInDeleted), cursor.nextID)
}

// parseOAICursor reports false for a malformed resumption token.
func parseOAICursor(request *request) (oaiCursor, bool) {
	query := request.query
	if !query.Has("resumptionToken") {
		return oaiCursor{prefix: query.Get("metadataPrefix"), from: query.Get("from"), until: query.Get("until"), isInDeleted: true}, true
	}
	parts := strings.Split(query.Get("resumptionToken"), "/")
	if len(parts) != 8 {
		return oaiCursor{}, false
	}
	return oaiCursor{
		prefix:      parts[0],
		offset:      int(parseID(parts[1])),
		from:        parts[2],
		until:       parts[3],
		isInDeleted: parts[5] == "1",
		nextID:      parseID(parts[7]),
	}, true
}

func (k *Koha) getOAIPageSize() int {
	return cmp.Or(k.preferences.OAIMaxCount, defaultOAIMaxCount)
}

func (k *Koha) getOAIPage(request *request) int {
	cursor, _ := parseOAICursor(request)
	return cursor.offset/k.getOAIPageSize() + 1
}

// parseOAIBound reads a UTC timestamp, or a date that timeOfDay completes.
func parseOAIBound(text, timeOfDay string) (time.Time, error) {
	if len(text) == len(time.DateOnly) {
		text += timeOfDay
	}
	return time.Parse(oaiTimestampLayout, text)
}

func (k *Koha) listOAIRecords(request *request, verb string) reply {
	cursor, isWellFormed := parseOAICursor(request)
	if !isWellFormed {
		return newHTMLReply(http.StatusInternalServerError)
	}
	if !isSupportedPrefix(cursor.prefix) {
		return k.newFormatErrorReply(request, cursor.prefix)
	}
	from, fromErr := parseOAIBound(cmp.Or(cursor.from, "0001-01-01"), "T00:00:00Z")
	until, untilErr := parseOAIBound(cmp.Or(cursor.until, "9999-12-31"), "T23:59:59Z")
	if fromErr != nil || untilErr != nil {
		return k.newOAIErrorReply(request, "badArgument", "The from or until argument is not a UTC datestamp")
	}

	pageSize := k.getOAIPageSize()
	titles := k.selectOAITitles(cursor, from, until, pageSize+1)
	if len(titles) == 0 {
		return k.newOAIErrorReply(request, "noRecordsMatch",
			"The combination of the values of the from, until, set, and metadataPrefix arguments results in an empty list.")
	}
	page := titles[:min(len(titles), pageSize)]
	var content bytes.Buffer
	for _, title := range page {
		switch {
		case verb == "ListIdentifiers":
			content.WriteString(k.formatOAIHeader(title))
		case title.BreaksOAI:
			return newHTMLReply(http.StatusInternalServerError)
		default:
			k.writeOAIRecord(&content, title)
		}
	}
	if len(titles) > pageSize {
		cursor.offset += pageSize
		cursor.nextID = titles[pageSize].ID
		_, cursor.isInDeleted = k.deletedTitles.find(cursor.nextID)
		fmt.Fprintf(&content, "<resumptionToken cursor='%d'>%s</resumptionToken>", cursor.offset, escapeXML(cursor.String()))
	}
	result := k.newOAIReply(request, "<"+verb+">"+content.String()+"</"+verb+">")
	result.rowCount = len(page)
	return result
}

// selectOAITitles returns at most limit titles whose datestamp is within the inclusive bounds.
func (k *Koha) selectOAITitles(cursor oaiCursor, from, until time.Time, limit int) []*Title {
	sources := [][]*Title{k.titles.listFrom(cursor.nextID)}
	if cursor.isInDeleted {
		sources = [][]*Title{k.deletedTitles.listFrom(cursor.nextID), k.titles.rows}
	}
	var selected []*Title
	for _, titles := range sources {
		for _, title := range titles {
			if len(selected) == limit {
				return selected
			}
			if datestamp := k.getDatestamp(title); !datestamp.Before(from) && !datestamp.After(until) {
				selected = append(selected, title)
			}
		}
	}
	return selected
}
