package koha

import (
	"context"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"leselicht/server/internal/domain"
)

type libraryDetails struct {
	ID         string         `json:"library_id"`
	Name       string         `json:"name"`
	Address1   string         `json:"address1"`
	Address2   string         `json:"address2"`
	Address3   string         `json:"address3"`
	PostalCode string         `json:"postal_code"`
	City       string         `json:"city"`
	Phone      string         `json:"phone"`
	Email      string         `json:"email"`
	Public     bool           `json:"public"`
	Hours      []libraryHours `json:"library_hours"`
}

// libraryHours has HH:MM:SS times, which are null on a closed day.
type libraryHours struct {
	Day       time.Weekday `json:"day,string"`
	OpenTime  string       `json:"open_time"`
	CloseTime string       `json:"close_time"`
}

// ListBranches implements domain.CatalogSource.
func (s *CatalogSource) ListBranches(ctx context.Context, firstDate, lastDate domain.Date) ([]domain.Branch, error) {
	libraries, err := fetchList[libraryDetails](ctx, s.client,
		apiCall{path: "/libraries", embed: "library_hours", priority: priorityBackground})
	if err != nil {
		return nil, err
	}
	branches := make([]domain.Branch, len(libraries))
	for index, library := range libraries {
		branches[index] = library.toBranch()
		if branches[index].ClosedDates, err = s.listClosedDates(ctx, library.ID, firstDate, lastDate); err != nil {
			return nil, err
		}
	}
	return branches, nil
}

// listClosedDates returns no dates where Koha lacks the route, which only the LMSCloud fork has.
func (s *CatalogSource) listClosedDates(ctx context.Context, libraryID string, firstDate, lastDate domain.Date) ([]domain.Date, error) {
	call := apiCall{
		path:     "/libraries/" + url.PathEscape(libraryID) + "/closed_dates",
		query:    url.Values{"from": {string(firstDate)}, "to": {string(lastDate)}},
		priority: priorityBackground,
	}
	// Unlike callAPI, this exposes the status of a 404 that is HTML.
	response, err := s.client.sendAuthorized(ctx, call)
	switch {
	case err != nil:
		return nil, call.newOutage(err)
	case response.status == http.StatusNotFound:
		return nil, nil
	case response.status != http.StatusOK:
		return nil, call.newOutage(parseErrorReply(response))
	}
	return decodeReply[[]domain.Date](call, response)
}

func (l libraryDetails) toBranch() domain.Branch {
	branch := domain.Branch{
		ID:      l.ID,
		Name:    l.Name,
		Address: joinPresent("\n", l.Address1, l.Address2, l.Address3, joinPresent(" ", l.PostalCode, l.City)),
		Phone:   strings.TrimSpace(l.Phone),
		Email:   strings.TrimSpace(l.Email),
		Hidden:  !l.Public,
	}
	for _, hours := range l.Hours {
		opens, closes := removeSeconds(hours.OpenTime), removeSeconds(hours.CloseTime)
		if opens != "" && opens < closes {
			branch.OpeningHours = append(branch.OpeningHours, domain.OpeningPeriod{Weekday: hours.Day, Opens: opens, Closes: closes})
		}
	}
	return branch
}

func removeSeconds(timeOfDay string) string {
	return timeOfDay[:min(len(timeOfDay), len("HH:MM"))]
}

func joinPresent(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return strings.TrimSpace(part) == "" }), separator)
}
