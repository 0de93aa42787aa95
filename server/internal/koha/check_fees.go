package koha

import (
	"context"
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"

	"leselicht/server/internal/domain"
)

var holdFeeModes = map[domain.ReservationFeeMode]string{
	domain.FeeAlways:                 "any_time_is_placed",
	domain.FeeOnPickup:               "any_time_is_collected",
	domain.FeeIfAllOnLoanAndReserved: "not_always",
	domain.FeeIfAllOnLoanOrReserved:  "issued_or_reserved",
}

type patronCategory struct {
	ID string `json:"patron_category_id"`
	// ReserveFee is absent from 26.05 on, where the circulation rule hold_fee replaces it.
	ReserveFee json.RawMessage `json:"reserve_fee"`
}

func (c *Client) checkFees(ctx context.Context, fees domain.FeeSchedule) []domain.Finding {
	itemTypes, err := fetchList[itemTypeCharges](ctx, c, apiCall{path: "/item_types"})
	if err != nil {
		return []domain.Finding{newFinding(domain.SeverityWarning, "fees: not compared: %v", err)}
	}
	findings := c.checkReservationFees(ctx, fees, itemTypes)
	for _, itemType := range itemTypes {
		if itemType.dependsOnLoanPeriod() {
			findings = append(findings, newFinding(domain.SeverityWarning,
				"item type %s has a daily or hourly charge, which cannot be quoted: the app will not renew it", itemType.ID))
		}
	}
	return findings
}

func (c *Client) checkReservationFees(ctx context.Context, fees domain.FeeSchedule, itemTypes []itemTypeCharges) []domain.Finding {
	if fees.ReservationMode == "" {
		return []domain.Finding{newFinding(domain.SeverityWarning, "library.yaml has no fees.reservation: members cannot reserve")}
	}
	findings := []domain.Finding{newFinding(domain.SeverityWarning,
		"fees.reservation.mode is not compared: confirm that the preference HoldFeeMode is %s", holdFeeModes[fees.ReservationMode])}
	categories, err := fetchList[patronCategory](ctx, c, apiCall{path: "/patron_categories"})
	if hasStatus(err, http.StatusForbidden) {
		return append(findings, newFinding(domain.SeverityWarning,
			"reservation fees are not compared: that needs parameters.manage_patron_categories, which you can revoke afterwards"))
	}
	if err != nil {
		return append(findings, newFinding(domain.SeverityFailure, "reservation fees: %v", err))
	}

	for _, category := range categories {
		findings = append(findings, c.checkCategoryFee(ctx, fees, category, itemTypes))
	}
	for _, categoryID := range slices.Sorted(maps.Keys(fees.ReservationAmounts)) {
		exists := slices.ContainsFunc(categories, func(category patronCategory) bool { return category.ID == categoryID })
		if !exists && categoryID != domain.AnyCategory {
			findings = append(findings, newFinding(domain.SeverityFailure, "category %s is in library.yaml but not in Koha", categoryID))
		}
	}
	return findings
}

func (c *Client) checkCategoryFee(ctx context.Context, fees domain.FeeSchedule, category patronCategory, itemTypes []itemTypeCharges) domain.Finding {
	amounts, err := c.listHoldFees(ctx, category, itemTypes)
	configured, isConfigured := fees.GetReservationAmount(category.ID)
	switch {
	case err != nil:
		return newFinding(domain.SeverityFailure, "category %s: %v", category.ID, err)
	case !isConfigured:
		return newFinding(domain.SeverityWarning,
			"category %s: library.yaml has no reservation fee, so its members cannot reserve; Koha charges %v", category.ID, amounts)
	case !slices.Equal(amounts, []domain.Cents{configured}):
		return newFinding(domain.SeverityFailure,
			"category %s: library.yaml has the reservation fee %s, but Koha charges %v", category.ID, configured, amounts)
	default:
		return newFinding(domain.SeverityOK, "category %s: the reservation fee %s agrees with Koha", category.ID, configured)
	}
}

// listHoldFees returns the distinct amounts that Koha charges the category. Since 26.05 they can differ by item type.
func (c *Client) listHoldFees(ctx context.Context, category patronCategory, itemTypes []itemTypeCharges) ([]domain.Cents, error) {
	if category.ReserveFee != nil {
		var amount euroAmount
		err := json.Unmarshal(category.ReserveFee, &amount)
		return []domain.Cents{domain.Cents(amount)}, err
	}
	amounts := map[domain.Cents]bool{}
	for _, itemType := range itemTypes {
		rules, err := fetchObject[[]struct {
			HoldFee euroAmount `json:"hold_fee"`
		}](ctx, c, apiCall{path: "/circulation_rules", query: url.Values{
			"rules":              {"hold_fee"},
			"patron_category_id": {category.ID},
			"item_type_id":       {itemType.ID},
		}})
		if err != nil {
			return nil, err
		}
		for _, rule := range rules {
			amounts[domain.Cents(rule.HoldFee)] = true
		}
	}
	return slices.Sorted(maps.Keys(amounts)), nil
}
