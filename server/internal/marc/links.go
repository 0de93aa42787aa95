package marc

import (
	"net/url"
	"regexp"
	"strings"
)

// onleiheAgency is field 003 of the records that Onleihe's operator supplies.
const onleiheAgency = "DE-Wi27"

var (
	coverLabelPattern = regexp.MustCompile(`cover|titelbild|umschlagbild`)
	// supplementLabelPattern matches the label of a link that does not lead to the title itself.
	supplementLabelPattern = regexp.MustCompile(
		`cover|titelbild|umschlag|image/|sample|probe|auszug|excerpt|inhalt|beschreibung|klappentext|rezension|wikipedia`)
	lendingHostPattern = regexp.MustCompile(`(?:^|\.)(?:onleihe\.(?:de|com|net)|overdrive\.com)$`)
)

func isOnleiheRecord(record Record) bool {
	return strings.TrimSpace(record.getField("003").Value) == onleiheAgency
}

// mapPortalURL returns a link to a lending portal, else any link to the title itself, else the template's.
func mapPortalURL(record Record, template string) string {
	var firstLink string
	for field := range record.getFields("856") {
		link := getWebLink(field)
		if link == nil || supplementLabelPattern.MatchString(getLinkLabel(field, "qnxyz3")) {
			continue
		}
		if lendingHostPattern.MatchString(link.Hostname()) {
			return link.String()
		}
		if isRelatedResource := field.Indicator2 == '2'; firstLink == "" && !isRelatedResource {
			firstLink = link.String()
		}
	}
	controlNumber := strings.TrimSpace(record.getField("001").Value)
	if firstLink == "" && isOnleiheRecord(record) && controlNumber != "" {
		return strings.ReplaceAll(template, "{id}", url.QueryEscape(controlNumber))
	}
	return firstLink
}

func mapCoverLink(record Record) string {
	for field := range record.getFields("856") {
		if !coverLabelPattern.MatchString(getLinkLabel(field, "q3")) {
			continue
		}
		if link := getWebLink(field); link != nil {
			return link.String()
		}
	}
	return ""
}

// getWebLink returns 856 $u if it is an http or https URL, else nil.
func getWebLink(field Field) *url.URL {
	link, err := url.Parse(field.getValue('u'))
	if err != nil || link.Host == "" || link.Scheme != "http" && link.Scheme != "https" {
		return nil
	}
	return link
}

func getLinkLabel(field Field, codes string) string {
	var label strings.Builder
	for _, subfield := range field.Subfields {
		if strings.IndexByte(codes, subfield.Code) >= 0 {
			label.WriteString(subfield.Value + " ")
		}
	}
	return strings.ToLower(label.String())
}
