package fakekoha

import (
	"bytes"
	"net/http"
	"strings"
)

type biblioJSON struct {
	BiblioID       ID      `json:"biblio_id"`
	Title          string  `json:"title"`
	Subtitle       *string `json:"subtitle"`
	PartNumber     *string `json:"part_number"`
	PartName       *string `json:"part_name"`
	Author         *string `json:"author"`
	CopyrightDate  *int    `json:"copyright_date"`
	ISBN           *string `json:"isbn"`
	ItemType       string  `json:"item_type"`
	Serial         bool    `json:"serial"`
	OPACSuppressed *bool   `json:"opac_suppressed,omitempty"`
}

// placeholderGIF is the transparent 1x1 image of 43 bytes that stands for "no cover".
const placeholderGIF = "GIF89a\x01\x00\x01\x00\x80\x00\x00\x00\x00\x00\xff\xff\xff" +
	"!\xf9\x04\x01\x00\x00\x00\x00,\x00\x00\x00\x00\x01\x00\x01\x00\x00\x02\x02D\x01\x00;"

func (k *Koha) describeBiblioEndpoints() map[Route]endpoint {
	return map[Route]endpoint{
		RouteBiblio: {handle: k.withTitle(k.getBiblio), permissions: []Permission{PermissionCatalogue}},
		RouteCover:  {handle: k.getCover, isUnvalidated: true},
	}
}

// withTitle looks up the title of the path, suppressed or not.
func (k *Koha) withTitle(handle func(*request, *Title) reply) func(*request) reply {
	return func(request *request) reply {
		title, exists := k.titles.find(request.getPathID())
		if !exists {
			return newNotFoundReply("Bibliographic record")
		}
		return handle(request, title)
	}
}

func (k *Koha) getBiblio(request *request, title *Title) reply {
	const marcXMLType = "application/marcxml+xml"
	accepted := request.Header.Get("Accept")
	switch {
	case strings.Contains(accepted, "application/json"):
		return newJSONReply(http.StatusOK, k.encodeBiblio(title))
	case strings.Contains(accepted, marcXMLType):
		var record bytes.Buffer
		writeMARCXML(&record, title, nil)
		return newReply(http.StatusOK, marcXMLType, record.Bytes())
	default:
		return newJSONReply(http.StatusNotAcceptable, []string{"application/json", marcXMLType})
	}
}

func (k *Koha) getCover(request *request) reply {
	title, exists := k.titles.find(parseID(request.query.Get("biblionumber")))
	if !exists {
		redirect := newHTMLReply(http.StatusFound)
		redirect.header.Set("Location", "/cgi-bin/koha/errors/404.pl")
		return redirect
	}
	if title.Cover == nil || k.preferences.LocalCoversDisabled {
		return newReply(http.StatusOK, "image/gif; charset=ISO-8859-1", []byte(placeholderGIF))
	}
	return newReply(http.StatusOK, "image/png; charset=ISO-8859-1", title.Cover())
}

func (k *Koha) encodeBiblio(title *Title) biblioJSON {
	encoded := biblioJSON{
		BiblioID:      title.ID,
		Title:         title.Title,
		Subtitle:      toNullable(title.Subtitle),
		PartNumber:    toNullable(title.PartNumber),
		PartName:      toNullable(title.PartName),
		Author:        toNullable(title.Author),
		CopyrightDate: toNullable(title.Year),
		ISBN:          toNullable(title.ISBN),
		ItemType:      title.ItemType,
		Serial:        len(title.Leader) > 7 && title.Leader[7] == 's',
	}
	if k.options.Release != Release2411 {
		encoded.OPACSuppressed = new(title.Suppressed)
	}
	return encoded
}
