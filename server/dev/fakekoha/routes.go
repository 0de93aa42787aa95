package fakekoha

import (
	"net/http"
	"strings"
	"time"
)

// Route identifies an endpoint by its http.ServeMux pattern.
type Route string

// The endpoints that the stand-in serves.
const (
	RouteToken               Route = "POST /api/v1/oauth/token"
	RouteLogin               Route = "POST /api/v1/auth/password/validation"
	RoutePatrons             Route = "GET /api/v1/patrons"
	RoutePatron              Route = "GET /api/v1/patrons/{id}"
	RouteAccount             Route = "GET /api/v1/patrons/{id}/account"
	RoutePatronLoans         Route = "GET /api/v1/patrons/{id}/checkouts"
	RoutePatronHolds         Route = "GET /api/v1/patrons/{id}/holds"
	RouteLoans               Route = "GET /api/v1/checkouts"
	RouteLoan                Route = "GET /api/v1/checkouts/{id}"
	RouteAllowsRenewal       Route = "GET /api/v1/checkouts/{id}/allows_renewal"
	RouteRenew               Route = "POST /api/v1/checkouts/{id}/renewals"
	RouteHolds               Route = "GET /api/v1/holds"
	RoutePlaceHold           Route = "POST /api/v1/holds"
	RouteCancelHold          Route = "DELETE /api/v1/holds/{id}"
	RouteSuspendHold         Route = "POST /api/v1/holds/{id}/suspension"
	RouteResumeHold          Route = "DELETE /api/v1/holds/{id}/suspension"
	RouteBiblio              Route = "GET /api/v1/biblios/{id}"
	RouteBiblioItems         Route = "GET /api/v1/biblios/{id}/items"
	RoutePickupLocations     Route = "GET /api/v1/biblios/{id}/pickup_locations"
	RouteItems               Route = "GET /api/v1/items"
	RouteItem                Route = "GET /api/v1/items/{id}"
	RouteItemPickupLocations Route = "GET /api/v1/items/{id}/pickup_locations"
	RoutePublicBiblioItems   Route = "GET /api/v1/public/biblios/{id}/items"
	RoutePublicItems         Route = "GET /api/v1/public/items"
	RouteLibraries           Route = "GET /api/v1/libraries"
	RouteLibrary             Route = "GET /api/v1/libraries/{id}"
	RouteClosedDates         Route = "GET /api/v1/libraries/{id}/closed_dates"
	RouteItemTypes           Route = "GET /api/v1/item_types"
	RouteCategories          Route = "GET /api/v1/patron_categories"
	RouteCirculationRules    Route = "GET /api/v1/circulation_rules"
	RouteOAI                 Route = "/cgi-bin/koha/oai.pl"
	RouteCover               Route = "GET /cgi-bin/koha/opac-image.pl"
)

var writeRoutes = []Route{RouteRenew, RoutePlaceHold, RouteCancelHold, RouteSuspendHold, RouteResumeHold}

// endpoint describes how one route is authorized, validated and answered.
type endpoint struct {
	// handle runs with the mutex held.
	handle func(*request) reply
	// permissions is empty for a route without authentication.
	permissions []Permission
	// isList adds the paging and filter parameters to parameters.
	isList     bool
	parameters []string
	embeds     []string
	// isUnvalidated accepts every query parameter.
	isUnvalidated bool
}

func (k *Koha) newRouter() http.Handler {
	mux := http.NewServeMux()
	for _, endpoints := range []map[Route]endpoint{
		k.describeAuthEndpoints(),
		k.describePatronEndpoints(),
		k.describeCheckoutEndpoints(),
		k.describeHoldEndpoints(),
		k.describeItemEndpoints(),
		k.describeBiblioEndpoints(),
		k.describeLibraryEndpoints(),
		k.describeRuleEndpoints(),
		{RouteOAI: {handle: k.handleOAI, isUnvalidated: true}},
	} {
		for route, endpoint := range endpoints {
			mux.Handle(string(route), k.newHandler(route, endpoint))
		}
	}
	mux.Handle("/", k.newHandler("/", endpoint{handle: handleUnknownRoute, isUnvalidated: true}))
	return mux
}

func handleUnknownRoute(request *request) reply {
	if strings.Contains(request.Header.Get("Accept"), "application/json") {
		return newSchemaErrorReply(http.StatusNotFound, "Not Found.", "/")
	}
	return newHTMLReply(http.StatusNotFound)
}

// latency is a linear fit to the medians measured on the fork, in milliseconds.
type latency struct {
	base   float64
	perRow float64
}

// defaultLatency applies to the routes that were not measured.
var defaultLatency = latency{base: 21}

var recordedLatencies = map[Route]latency{
	RouteLogin:             {base: 45},
	RouteAccount:           {base: 25},
	RoutePatronLoans:       {base: 30.5, perRow: 8.5},
	RouteAllowsRenewal:     {base: 35},
	RouteRenew:             {base: 103},
	RoutePatronHolds:       {base: 20, perRow: 6.6},
	RoutePickupLocations:   {base: 41},
	RoutePlaceHold:         {base: 78},
	RouteBiblioItems:       {base: 36, perRow: 20},
	RouteItems:             {base: 15, perRow: 5},
	RoutePublicItems:       {base: 15, perRow: 4.3},
	RoutePublicBiblioItems: {base: 15, perRow: 4.3},
	RouteOAI:               {base: 5, perRow: 12.7},
}

func getRecordedLatency(route Route, rowCount int) time.Duration {
	recorded, exists := recordedLatencies[route]
	if !exists {
		recorded = defaultLatency
	}
	return time.Duration((recorded.base + recorded.perRow*float64(rowCount)) * float64(time.Millisecond))
}
