package fakekoha

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"
)

var listParameters = []string{"_page", "_per_page", "_order_by", "_match", "q"}

type request struct {
	*http.Request
	body   []byte
	query  url.Values
	embeds []string
	// dropsLastRow is set by FaultMissingRow.
	dropsLastRow bool
}

func newRequest(httpRequest *http.Request, body []byte) *request {
	embeds := strings.FieldsFunc(httpRequest.Header.Get("x-koha-embed"), func(character rune) bool {
		return character == ',' || character == ' '
	})
	return &request{Request: httpRequest, body: body, query: httpRequest.URL.Query(), embeds: embeds}
}

func (r *request) getPathID() ID {
	return parseID(r.PathValue("id"))
}

func (r *request) hasEmbed(name string) bool {
	return slices.Contains(r.embeds, name)
}

func (r *request) getFlag(name string) bool {
	return r.query.Get(name) == "true" || r.query.Get(name) == "1"
}

func (r *request) getInteger(name string, fallback int) int {
	number, err := strconv.Atoi(r.query.Get(name))
	if err != nil {
		return fallback
	}
	return number
}

// validate returns Koha's 400 reply for an unknown query parameter or embed.
func (r *request) validate(endpoint endpoint) (reply, bool) {
	if endpoint.isUnvalidated {
		return reply{}, true
	}
	for name := range r.query {
		if !slices.Contains(endpoint.parameters, name) && (!endpoint.isList || !slices.Contains(listParameters, name)) {
			problems := []problemJSON{{Message: "Malformed query string", Path: "/query/" + name}}
			return newJSONReply(http.StatusBadRequest, problems), false
		}
	}
	for index, embed := range r.embeds {
		if !slices.Contains(endpoint.embeds, embed) {
			message := fmt.Sprintf("Not in enum list: %s.", strings.Join(endpoint.embeds, ", "))
			return newSchemaErrorReply(http.StatusBadRequest, message, fmt.Sprintf("/x-koha-embed/%d", index)), false
		}
	}
	return reply{}, true
}
