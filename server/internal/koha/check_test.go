package koha_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/koha"
	"leselicht/server/internal/marc"
)

func newAgreeingSchedule() domain.FeeSchedule {
	return domain.FeeSchedule{ReservationMode: domain.FeeAlways, ReservationAmounts: map[string]domain.Cents{"ERW": 100, "KIND": 0}}
}

func joinMessages(findings []domain.Finding, severity domain.Severity) string {
	var messages []string
	for _, finding := range findings {
		if finding.Severity == severity {
			messages = append(messages, finding.Message)
		}
	}
	return strings.Join(messages, "\n")
}

func listFailures(t *testing.T, client *koha.Client, fees domain.FeeSchedule) string {
	return joinMessages(client.CheckSetup(t.Context(), fees), domain.SeverityFailure)
}

func TestCheckSetupPassesOnEveryRelease(t *testing.T) {
	for _, release := range []fakekoha.Release{fakekoha.ReleaseFork, fakekoha.Release2411, fakekoha.Release2511, fakekoha.Release2605} {
		client, _ := startClient(t, fakekoha.Options{Release: release})

		assert.Empty(t, listFailures(t, client, newAgreeingSchedule()), release)
	}
}

func TestCheckSetupNamesMissingPermission(t *testing.T) {
	expectedNames := map[fakekoha.Permission]string{
		fakekoha.PermissionValidatePassword: "api_validate_password",
		fakekoha.PermissionEditBorrowers:    "edit_borrowers",
		fakekoha.PermissionCirculate:        "circulate_remaining_permissions",
		fakekoha.PermissionAllHolds:         "all of reserveforothers",
		fakekoha.PermissionUpdateCharges:    "updatecharges.remaining_permissions",
		fakekoha.PermissionCatalogue:        "catalogue",
	}
	for permission, expectedName := range expectedNames {
		client, fake := startClient(t, fakekoha.Options{})
		fake.RevokePermission(permission)

		assert.Contains(t, listFailures(t, client, newAgreeingSchedule()), expectedName)
	}
}

func TestCheckSetupWarnsOnlyIfOtherBranchesAreInvisible(t *testing.T) {
	client, fake := startClient(t, fakekoha.Options{})
	fake.AddMember(fakekoha.Member{HomeBranch: "NORD"})
	before := client.CheckSetup(t.Context(), newAgreeingSchedule())
	fake.RevokePermission(fakekoha.PermissionViewAnyBorrower)

	after := client.CheckSetup(t.Context(), newAgreeingSchedule())

	assert.NotContains(t, joinMessages(before, domain.SeverityWarning), "view_borrower_infos_from_any_libraries")
	assert.Contains(t, joinMessages(after, domain.SeverityWarning), "view_borrower_infos_from_any_libraries")
}

func TestCheckSetupNamesDisabledOAuthPreference(t *testing.T) {
	client, _ := startClient(t, fakekoha.Options{Preferences: fakekoha.Preferences{OAuthDisabled: true}})

	assert.Contains(t, listFailures(t, client, newAgreeingSchedule()), "RESTOAuth2ClientCredentials")
}

func TestCheckSetupNamesWrongSecret(t *testing.T) {
	config := newTestConfig(t, fakekoha.Start(t, fakekoha.Options{}).URL)
	config.ClientSecret = "wrong"

	assert.Contains(t, listFailures(t, koha.NewClient(config, &http.Client{}), newAgreeingSchedule()), "KOHA_CLIENT_SECRET")
}

func TestCheckSetupReportsDifferentFee(t *testing.T) {
	fees := newAgreeingSchedule()
	fees.ReservationAmounts["ERW"] = 50
	for _, release := range []fakekoha.Release{fakekoha.ReleaseFork, fakekoha.Release2605} {
		client, _ := startClient(t, fakekoha.Options{Release: release})

		assert.Equal(t, "category ERW: library.yaml has the reservation fee 0.50, but Koha charges [1.00]", listFailures(t, client, fees))
	}
}

func TestCheckSetupReportsFeeThatDiffersByItemType(t *testing.T) {
	client, fake := startClient(t, fakekoha.Options{Release: fakekoha.Release2605})
	fake.UpdateItemType("DVD", func(itemType *fakekoha.ItemType) { itemType.HoldFee = new(fakekoha.Cents(200)) })

	assert.Contains(t, listFailures(t, client, newAgreeingSchedule()), "Koha charges [1.00 2.00]")
}

func TestCheckSetupReportsMistypedCategory(t *testing.T) {
	client, _ := startClient(t, fakekoha.Options{})
	fees := newAgreeingSchedule()
	fees.ReservationAmounts["KNID"] = 0

	assert.Equal(t, "category KNID is in library.yaml but not in Koha", listFailures(t, client, fees))
}

func TestCheckSetupPassesWithoutOptionalPermission(t *testing.T) {
	client, fake := startClient(t, fakekoha.Options{})
	fake.RevokePermission(fakekoha.PermissionManageCategories)

	assert.Empty(t, listFailures(t, client, newAgreeingSchedule()))
}

func TestCheckSetupOfCatalogNamesMissingPreference(t *testing.T) {
	for expectedName, preferences := range map[string]fakekoha.Preferences{
		"the preference OAI-PMH": {OAIDisabled: true},
		"OAI-PMH:ConfFile":       {OAIWithoutItems: true},
	} {
		client, fake := startClient(t, fakekoha.Options{Preferences: preferences})
		fake.AddCopy(fakekoha.Copy{})

		finding := koha.NewCatalogSource(client, marc.Mapper{}).CheckSetup(t.Context())

		assert.Contains(t, joinMessages([]domain.Finding{finding}, domain.SeverityFailure), expectedName)
	}
}
