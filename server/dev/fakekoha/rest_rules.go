package fakekoha

import (
	"encoding/json"
	"net/http"
	"strconv"
	"strings"
)

type itemTypeJSON struct {
	ItemTypeID         string `json:"item_type_id"`
	Description        string `json:"description"`
	NotForLoanStatus   bool   `json:"not_for_loan_status"`
	RentalCharge       Cents  `json:"rentalcharge"`
	DailyRentalCharge  *Cents `json:"daily_rental_charge"`
	HourlyRentalCharge *Cents `json:"hourly_rental_charge"`
}

type categoryJSON struct {
	PatronCategoryID string          `json:"patron_category_id"`
	Name             string          `json:"name"`
	ReserveFee       json.RawMessage `json:"reserve_fee,omitempty"`
}

var itemTypeColumns = columns[ItemType]{
	"item_type_id": func(itemType *ItemType) cell { return newTextCell(itemType.ID) },
}

var categoryColumns = columns[Category]{
	"patron_category_id": func(category *Category) cell { return newTextCell(category.ID) },
}

func (k *Koha) describeRuleEndpoints() map[Route]endpoint {
	return map[Route]endpoint{
		RouteItemTypes:  {handle: k.listItemTypes, permissions: []Permission{PermissionCatalogue}, isList: true},
		RouteCategories: {handle: k.listCategories, permissions: []Permission{PermissionManageCategories}, isList: true},
		RouteCirculationRules: {
			handle:      k.getCirculationRules,
			permissions: []Permission{PermissionCirculate},
			parameters:  []string{"effective", "item_type_id", "library_id", "patron_category_id", "rules"},
		},
	}
}

func (k *Koha) listItemTypes(request *request) reply {
	return newListReply(k, request, k.itemTypes, itemTypeColumns, func(itemType *ItemType) itemTypeJSON {
		return itemTypeJSON{
			ItemTypeID:        itemType.ID,
			Description:       itemType.Description,
			NotForLoanStatus:  itemType.NotForLoan,
			RentalCharge:      itemType.RentalCharge,
			DailyRentalCharge: toNullable(itemType.DailyRentalCharge),
		}
	})
}

func (k *Koha) listCategories(request *request) reply {
	return newListReply(k, request, k.categories, categoryColumns, func(category *Category) categoryJSON {
		encoded := categoryJSON{PatronCategoryID: category.ID, Name: category.Name}
		if k.options.Release != Release2605 {
			encoded.ReserveFee = encodeJSON(category.HoldFee)
		}
		return encoded
	})
}

// getCirculationRules answers null for a requested rule that does not exist,
// such as hold_fee before 26.05.
func (k *Koha) getCirculationRules(request *request) reply {
	itemType := k.getItemType(request.query.Get("item_type_id"))
	rules := map[string]*string{
		"issuelength":      new(strconv.Itoa(itemType.LoanDays)),
		"renewalperiod":    new(strconv.Itoa(itemType.LoanDays)),
		"renewalsallowed":  new(strconv.Itoa(itemType.RenewalsAllowed)),
		"holds_per_record": new(strconv.Itoa(itemType.HoldsPerRecord)),
		"rentaldiscount":   nil,
	}
	if fee := k.getHoldFee(request.query.Get("patron_category_id"), itemType.ID); fee != nil && k.options.Release == Release2605 {
		rules["hold_fee"] = new(fee.String())
	}

	row := map[string]json.RawMessage{
		"context": encodeJSON(map[string]string{"item_type_id": "*", "library_id": "*", "patron_category_id": "*"}),
	}
	if request.query.Has("rules") {
		for name := range strings.SplitSeq(request.query.Get("rules"), ",") {
			row[name] = encodeJSON(rules[name])
		}
	} else {
		for name, value := range rules {
			row[name] = encodeJSON(value)
		}
	}
	return newJSONReply(http.StatusOK, []map[string]json.RawMessage{row})
}
