package fakekoha

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"time"
)

const (
	oaiArchiveID       = "bibliothek.example"
	oaiTimestampLayout = "2006-01-02T15:04:05Z"
)

func (k *Koha) handleOAI(request *request) reply {
	if k.preferences.OAIDisabled {
		return newHTMLReply(http.StatusNotFound)
	}
	switch verb := request.query.Get("verb"); verb {
	case "Identify":
		return k.newOAIReply(request, "<Identify><repositoryName>Stadtbibliothek Musterstadt</repositoryName>"+
			"<protocolVersion>2.0</protocolVersion><deletedRecord>persistent</deletedRecord>"+
			"<granularity>YYYY-MM-DDThh:mm:ssZ</granularity></Identify>")
	case "ListMetadataFormats":
		return k.newOAIReply(request, "<ListMetadataFormats>"+
			"<metadataFormat><metadataPrefix>marc21</metadataPrefix></metadataFormat>"+
			"<metadataFormat><metadataPrefix>marcxml</metadataPrefix></metadataFormat></ListMetadataFormats>")
	case "GetRecord":
		return k.getOAIRecord(request)
	case "ListRecords", "ListIdentifiers":
		return k.listOAIRecords(request, verb)
	default:
		return k.newOAIErrorReply(request, "badVerb", fmt.Sprintf("Unknown verb '%s'", verb))
	}
}

func (k *Koha) getOAIRecord(request *request) reply {
	if prefix := request.query.Get("metadataPrefix"); !isSupportedPrefix(prefix) {
		return k.newFormatErrorReply(request, prefix)
	}
	localID, hasArchiveID := strings.CutPrefix(request.query.Get("identifier"), oaiArchiveID+":")
	if !hasArchiveID {
		return newHTMLReply(http.StatusInternalServerError)
	}
	id := parseID(localID)
	title, exists := k.titles.find(id)
	if !exists {
		title, exists = k.deletedTitles.find(id)
	}
	if !exists {
		return k.newOAIErrorReply(request, "idDoesNotExist", "There is no biblio record with this identifier")
	}
	if title.BreaksOAI {
		return newHTMLReply(http.StatusInternalServerError)
	}
	var record bytes.Buffer
	k.writeOAIRecord(&record, title)
	return k.newOAIReply(request, "<GetRecord>"+record.String()+"</GetRecord>")
}

func (k *Koha) formatOAIHeader(title *Title) string {
	var status string
	if k.isReportedAsDeleted(title) {
		status = " status='deleted'"
	}
	return fmt.Sprintf("<header%s><identifier>%s:%d</identifier><datestamp>%s</datestamp></header>",
		status, oaiArchiveID, title.ID, k.getDatestamp(title).UTC().Format(oaiTimestampLayout))
}

func (k *Koha) writeOAIRecord(output *bytes.Buffer, title *Title) {
	header := k.formatOAIHeader(title)
	if k.isReportedAsDeleted(title) {
		fmt.Fprintf(output, "<record>%s</record>", header)
		return
	}
	var items []*Copy
	if !k.preferences.OAIWithoutItems {
		items = filterRows(title.copies, isVisible)
	}
	fmt.Fprintf(output, "<record>%s<metadata>", header)
	writeMARCXML(output, title, items)
	output.WriteString("</metadata></record>")
}

// isReportedAsDeleted is false for a suppressed title on community releases up to 25.11.
func (k *Koha) isReportedAsDeleted(title *Title) bool {
	_, isDeleted := k.deletedTitles.find(title.ID)
	hidesSuppressed := k.options.Release == ReleaseFork || k.options.Release == Release2605
	_, hasVisibleCopy := findRow(title.copies, isVisible)
	return isDeleted || (title.Suppressed && hidesSuppressed) || (len(title.copies) > 0 && !hasVisibleCopy)
}

func (k *Koha) getDatestamp(title *Title) time.Time {
	if !k.preferences.OAIWithoutItems && title.copiesChangedAt.After(title.changedAt) {
		return title.copiesChangedAt
	}
	return title.changedAt
}

func isSupportedPrefix(prefix string) bool {
	return prefix == "marcxml" || prefix == "marc21"
}

func (k *Koha) newFormatErrorReply(request *request, prefix string) reply {
	return k.newOAIErrorReply(request, "cannotDisseminateFormat", fmt.Sprintf("Dissemination as '%s' is not supported", prefix))
}

// newOAIErrorReply has status 200, like every protocol error.
func (k *Koha) newOAIErrorReply(request *request, code, message string) reply {
	return k.newOAIReply(request, fmt.Sprintf("<error code='%s'>%s</error>", code, escapeXML(message)))
}

func (k *Koha) newOAIReply(request *request, content string) reply {
	return newReply(http.StatusOK, "text/xml; charset=UTF-8", fmt.Appendf(nil,
		"<?xml version=\"1.0\" encoding=\"UTF-8\"?>\n\n<?xml-stylesheet type='text/xsl' href='/opac-tmpl/xslt/OAI.xslt'?>"+
			"<OAI-PMH xmlns='http://www.openarchives.org/OAI/2.0/'><responseDate>%s</responseDate>"+
			"<request verb='%s'>http://%s/opac/oai.pl</request>%s</OAI-PMH>",
		k.now().UTC().Format(oaiTimestampLayout), escapeXML(request.query.Get("verb")), escapeXML(request.Host), content))
}
