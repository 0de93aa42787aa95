package fakekoha

import (
	"cmp"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"strconv"
	"time"
)

type libraryJSON struct {
	LibraryID      string          `json:"library_id"`
	Name           string          `json:"name"`
	Address1       *string         `json:"address1"`
	PostalCode     *string         `json:"postal_code"`
	City           *string         `json:"city"`
	Phone          *string         `json:"phone"`
	Email          *string         `json:"email"`
	PickupLocation bool            `json:"pickup_location"`
	Public         bool            `json:"public"`
	LibraryHours   json.RawMessage `json:"library_hours,omitempty"`
}

type libraryHoursJSON struct {
	LibraryID string  `json:"library_id"`
	Day       string  `json:"day"` // "0" is Sunday
	OpenTime  *string `json:"open_time"`
	CloseTime *string `json:"close_time"`
}

type pickupLocationJSON struct {
	libraryJSON
	NeedsOverride bool `json:"needs_override"`
	PickupItems   []ID `json:"pickup_items"`
}

var libraryColumns = columns[Branch]{
	"library_id":      func(branch *Branch) cell { return newTextCell(branch.ID) },
	"name":            func(branch *Branch) cell { return newTextCell(branch.Name) },
	"public":          func(branch *Branch) cell { return newNumberCell(toFlag(!branch.Private)) },
	"pickup_location": func(branch *Branch) cell { return newNumberCell(toFlag(branch.PickupLocation)) },
}

func (k *Koha) describeLibraryEndpoints() map[Route]endpoint {
	permissions := []Permission{PermissionCatalogue}
	embeds := []string{"library_hours"}
	describePickupEndpoint := func(handle func(*request) reply) endpoint {
		return endpoint{handle: handle, permissions: []Permission{PermissionPlaceHolds}, isList: true, parameters: []string{"patron_id"}}
	}
	endpoints := map[Route]endpoint{
		RouteLibraries: {handle: k.listLibraries, permissions: permissions, embeds: embeds, isList: true, parameters: []string{"name"}},
		RouteLibrary:   {handle: k.getLibrary, permissions: permissions, embeds: embeds},
		RoutePickupLocations: describePickupEndpoint(k.withTitle(func(request *request, title *Title) reply {
			return k.listPickupLocations(request, title.copies)
		})),
		RouteItemPickupLocations: describePickupEndpoint(k.listItemPickupLocations),
	}
	if k.options.Release == ReleaseFork {
		endpoints[RouteClosedDates] = endpoint{handle: k.listClosedDates, permissions: permissions, parameters: []string{"from", "to"}}
	}
	return endpoints
}

func (k *Koha) listBranchesByID() []*Branch {
	return slices.SortedFunc(slices.Values(k.branches), func(a, b *Branch) int { return cmp.Compare(a.ID, b.ID) })
}

func (k *Koha) listLibraries(request *request) reply {
	return newListReply(k, request, k.listBranchesByID(), libraryColumns, newLibraryEncoder(request))
}

func (k *Koha) getLibrary(request *request) reply {
	branch, exists := k.findBranch(request.PathValue("id"))
	if !exists {
		return newNotFoundReply("Library")
	}
	return newJSONReply(http.StatusOK, newLibraryEncoder(request)(branch))
}

func (k *Koha) listClosedDates(request *request) reply {
	branch, exists := k.findBranch(request.PathValue("id"))
	if !exists {
		return newNotFoundReply("Library")
	}
	first, firstErr := time.Parse(time.DateOnly, cmp.Or(request.query.Get("from"), string(k.Today())))
	last, lastErr := time.Parse(time.DateOnly, cmp.Or(request.query.Get("to"), first.AddDate(0, 3, 0).Format(time.DateOnly)))
	switch {
	case errors.Join(firstErr, lastErr) != nil:
		return newSchemaErrorReply(http.StatusBadRequest, "Does not match date format.", "/from")
	case last.Before(first):
		return newErrorReply(http.StatusBadRequest, "'to' date must be after 'from' date", "invalid_date_range")
	case last.After(first.AddDate(0, 0, 365)):
		return newErrorReply(http.StatusBadRequest, "Date range cannot exceed 365 days", "date_range_too_large")
	}
	closedDates := []Date{}
	for day := first; !day.After(last); day = day.AddDate(0, 0, 1) {
		date := Date(day.Format(time.DateOnly))
		_, hasHours := branch.OpeningHours[day.Weekday()]
		if slices.Contains(branch.ClosedDates, date) || (len(branch.OpeningHours) > 0 && !hasHours) {
			closedDates = append(closedDates, date)
		}
	}
	return newJSONReply(http.StatusOK, closedDates)
}

func (k *Koha) listItemPickupLocations(request *request) reply {
	item, exists := k.copies.find(request.getPathID())
	if !exists {
		return newNotFoundReply("Item")
	}
	return k.listPickupLocations(request, []*Copy{item})
}

// listPickupLocations does not test whether the patron may place a hold.
func (k *Koha) listPickupLocations(request *request, items []*Copy) reply {
	if _, exists := k.members.find(parseID(request.query.Get("patron_id"))); !exists {
		return newErrorReply(http.StatusBadRequest, "Patron not found", "")
	}
	branches := filterRows(k.listBranchesByID(), func(branch *Branch) bool { return branch.PickupLocation && len(items) > 0 })
	itemIDs := mapRows(items, func(item *Copy) ID { return item.ID })
	return newListReply(k, request, branches, libraryColumns, func(branch *Branch) pickupLocationJSON {
		return pickupLocationJSON{libraryJSON: encodeLibrary(branch), PickupItems: itemIDs}
	})
}

func newLibraryEncoder(request *request) func(*Branch) libraryJSON {
	return func(branch *Branch) libraryJSON {
		encoded := encodeLibrary(branch)
		if request.hasEmbed("library_hours") {
			encoded.LibraryHours = encodeJSON(encodeLibraryHours(branch))
		}
		return encoded
	}
}

func encodeLibrary(branch *Branch) libraryJSON {
	return libraryJSON{
		LibraryID:      branch.ID,
		Name:           branch.Name,
		Address1:       toNullable(branch.Street),
		PostalCode:     toNullable(branch.PostalCode),
		City:           toNullable(branch.City),
		Phone:          toNullable(branch.Phone),
		Email:          toNullable(branch.Email),
		PickupLocation: branch.PickupLocation,
		Public:         !branch.Private,
	}
}

// encodeLibraryHours returns no row for a branch without hours, else one for
// each weekday, with null times on a closed day.
func encodeLibraryHours(branch *Branch) []libraryHoursJSON {
	rows := []libraryHoursJSON{}
	if len(branch.OpeningHours) == 0 {
		return rows
	}
	for day := time.Sunday; day <= time.Saturday; day++ {
		row := libraryHoursJSON{LibraryID: branch.ID, Day: strconv.Itoa(int(day))}
		if hours, isOpen := branch.OpeningHours[day]; isOpen {
			row.OpenTime, row.CloseTime = new(hours.Open+":00"), new(hours.Close+":00")
		}
		rows = append(rows, row)
	}
	return rows
}
