package koha

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"

	"leselicht/server/internal/domain"
)

// permissionProbe is a call that Koha authorizes like the real one, but that addresses nothing: no row has the id 0.
type permissionProbe struct {
	feature    string
	permission string
	call       apiCall
}

var permissionProbes = []permissionProbe{
	{"sign-in", "borrowers.api_validate_password (before 25.11: all of borrowers)", apiCall{
		method: http.MethodPost,
		path:   "/auth/password/validation",
		body:   map[string]string{"identifier": "leselicht check: no such card", "password": "-"},
	}},
	{"reading members", "borrowers.edit_borrowers", apiCall{path: "/patrons/0"}},
	{"loans and renewals", "circulate.circulate_remaining_permissions", apiCall{path: "/patrons/0/checkouts"}},
	{"listing reservations", "borrowers.edit_borrowers", apiCall{path: "/patrons/0/holds"}},
	{"placing reservations", "all of reserveforothers", apiCall{
		method: http.MethodPost,
		path:   "/holds",
		body:   json.RawMessage(`{"patron_id": 0, "pickup_library_id": ""}`),
	}},
	{"cancelling and pausing reservations", "reserveforothers.place_holds", apiCall{method: http.MethodDelete, path: "/holds/0"}},
	{"fees", "updatecharges.remaining_permissions and borrowers.edit_borrowers", apiCall{path: "/patrons/0/account"}},
	{"copies and item types", "catalogue", apiCall{path: "/item_types"}},
}

// CheckSetup reports whether Koha is reachable, whether the service account has each permission,
// and whether fees agrees with Koha. It changes nothing.
func (c *Client) CheckSetup(ctx context.Context, fees domain.FeeSchedule) []domain.Finding {
	findings := []domain.Finding{c.checkToken(ctx)}
	if findings[0].Severity == domain.SeverityFailure {
		return findings
	}
	for _, probe := range permissionProbes {
		findings = append(findings, c.checkPermission(ctx, probe))
	}
	findings = append(findings, c.checkBranchVisibility(ctx))
	return append(findings, c.checkFees(ctx, fees)...)
}

func newFinding(severity domain.Severity, format string, arguments ...any) domain.Finding {
	return domain.Finding{Severity: severity, Message: fmt.Sprintf(format, arguments...)}
}

func (c *Client) checkToken(ctx context.Context) domain.Finding {
	_, err := c.requestToken(ctx)
	refusal, isRefusal := errors.AsType[*tokenError](err)
	switch {
	case err == nil:
		return newFinding(domain.SeverityOK, "Koha is reachable and accepts the service account")
	case isRefusal && hasStatus(refusal.cause, http.StatusBadRequest):
		return newFinding(domain.SeverityFailure, "Koha issues no tokens: enable the preference RESTOAuth2ClientCredentials")
	case isRefusal && hasStatus(refusal.cause, http.StatusForbidden):
		return newFinding(domain.SeverityFailure, "Koha rejects KOHA_CLIENT_ID or KOHA_CLIENT_SECRET")
	default:
		return newFinding(domain.SeverityFailure, "Koha's API is not reachable at KOHA_URL: %v", err)
	}
}

func (c *Client) checkPermission(ctx context.Context, probe permissionProbe) domain.Finding {
	_, err := c.callAPI(ctx, probe.call)
	errorReply, isAnswered := errors.AsType[*apiError](err)
	switch {
	case hasStatus(err, http.StatusForbidden):
		return newFinding(domain.SeverityFailure, "%s: the service account needs %s", probe.feature, probe.permission)
	// Only a route's own code sets a message; an unknown route has none.
	case err == nil || isAnswered && errorReply.message != "" &&
		(errorReply.status == http.StatusBadRequest || errorReply.status == http.StatusNotFound):
		return newFinding(domain.SeverityOK, "%s: permitted", probe.feature)
	case hasStatus(err, http.StatusNotFound):
		return newFinding(domain.SeverityFailure, "%s: the route %s is missing; Koha 24.11 or later is required", probe.feature, probe.call)
	default:
		return newFinding(domain.SeverityFailure, "%s: %v", probe.feature, err)
	}
}

// checkBranchVisibility infers a permission whose absence Koha does not report: it only omits patrons.
func (c *Client) checkBranchVisibility(ctx context.Context) domain.Finding {
	findPatron := func(query url.Values) ([]patron, error) {
		query.Set("_per_page", "1")
		patrons, _, err := fetchPage[patron](ctx, c, apiCall{path: "/patrons", query: query})
		return patrons, err
	}
	patrons, err := findPatron(url.Values{})
	if len(patrons) > 0 {
		patrons, err = findPatron(newFilter("library_id", map[string]string{"!=": patrons[0].LibraryID}))
	}
	switch {
	case err != nil:
		return newFinding(domain.SeverityWarning, "members of other branches: not checked: %v", err)
	case len(patrons) == 0:
		return newFinding(domain.SeverityWarning, "members of only one branch are visible; "+
			"if other branches have members, the service account needs borrowers.view_borrower_infos_from_any_libraries")
	default:
		return newFinding(domain.SeverityOK, "members of several branches are visible")
	}
}

// CheckSetup reports whether Koha's OAI-PMH server delivers records with their copies.
func (s *CatalogSource) CheckSetup(ctx context.Context) domain.Finding {
	page, err := s.HarvestPage(ctx, domain.HarvestRequest{})
	// Koha lists its deleted records first.
	for err == nil && len(page.Records) == 0 && page.NextCursor != "" {
		page, err = s.HarvestPage(ctx, domain.HarvestRequest{Cursor: page.NextCursor})
	}
	switch {
	case err != nil:
		return newFinding(domain.SeverityFailure, "catalog harvest: %v", err)
	case len(page.Records) == 0:
		return newFinding(domain.SeverityWarning, "catalog harvest: OAI-PMH lists no records")
	case !slices.ContainsFunc(page.Records, func(record domain.CatalogRecord) bool { return len(record.Copies) > 0 }):
		return newFinding(domain.SeverityFailure, "catalog harvest: none of the first %d records has a copy; "+
			"the preference OAI-PMH:ConfFile must name a file with include_items: 1", len(page.Records))
	default:
		return newFinding(domain.SeverityOK, "catalog harvest: OAI-PMH delivers records with their copies")
	}
}
