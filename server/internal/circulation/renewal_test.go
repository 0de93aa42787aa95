package circulation_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
)

// standingFaults are the states in which Koha's API writes although its web catalog would not.
var standingFaults = map[string]struct {
	apply          func(*fixture)
	expectedReason string
}{
	"expired card": {func(f *fixture) {
		f.updateMember(func(member *fakekoha.Member) { member.ExpiryDate = f.koha.Today().AddDays(-1) })
	}, domain.ReasonCardExpired},
	"blocked card": {func(f *fixture) {
		f.updateMember(func(member *fakekoha.Member) { member.Restricted = true })
	}, domain.ReasonCardBlocked},
	"lost card": {func(f *fixture) {
		f.updateMember(func(member *fakekoha.Member) { member.CardLost = true })
	}, domain.ReasonCardLost},
	"debt above the limit": {func(f *fixture) {
		f.koha.AddFee(fakekoha.Fee{MemberID: f.member.ID, Amount: 501})
	}, "Offen sind 5,01 €."},
}

func newRentalRenewalRequest(loan fakekoha.Loan) api.RenewalRequest {
	request := newRenewalRequest(loan)
	(*request.ExpectedLoans)[0].RenewalFee = "2.00"
	return request
}

func TestRenewLoansReturnsKohasDateOrReasonForEachLoan(t *testing.T) {
	f := startFixture(t)
	renewable := f.addLoan()
	exhausted := f.koha.AddLoan(fakekoha.Loan{MemberID: f.member.ID, RenewalCount: 2})

	actual := f.renewLoans(newRenewalRequest(renewable, exhausted))

	expected := []api.RenewalResult{
		{ID: renewable.ID.String(), Ok: true, DueDate: new(string(renewable.DueDate.AddDays(28))), RenewalsUsed: new(1)},
		{ID: exhausted.ID.String(), Reason: new("Die Höchstzahl an Verlängerungen ist erreicht.")},
	}
	assert.Equal(t, expected, actual)
}

func TestRenewLoansReadsRefusalOfCommunityKoha(t *testing.T) {
	f := startCustomFixture(t, fixtureOptions{release: fakekoha.Release2411})
	loan := f.koha.AddLoan(fakekoha.Loan{MemberID: f.member.ID, RenewalError: "on_reserve"})

	assert.Equal(t, new("Von einer anderen Person vorbestellt."), f.renewLoan(loan).Reason)
}

func TestRenewLoansRenewsHundredLoans(t *testing.T) {
	f := startFixture(t)

	results := f.renewLoans(newRenewalRequest(f.addLoans(100)...))

	assert.Len(t, slices.DeleteFunc(results, func(result api.RenewalResult) bool { return !result.Ok }), 100)
}

func TestRenewLoansRejectsForeignLoanID(t *testing.T) {
	f := startFixture(t)
	foreign := f.koha.AddLoan(fakekoha.Loan{MemberID: f.addOtherMember().ID})

	assert.Equal(t, new(domain.ReasonLoanNotFound), f.renewLoan(foreign).Reason)
	assert.Zero(t, f.koha.CountWrites())
}

func TestRenewLoansRenewsRepeatedIDOnce(t *testing.T) {
	f := startFixture(t)
	loan := f.addLoan()

	results := f.renewLoans(api.RenewalRequest{LoanIds: slices.Repeat([]string{loan.ID.String()}, 9)})

	assert.Len(t, results, 1)
	assert.Equal(t, 1, f.getRenewalCount(loan))
}

func TestRenewLoansRefusesMemberInBadStanding(t *testing.T) {
	for name, fault := range standingFaults {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			loan := f.addLoan()
			fault.apply(f)

			result := f.renewLoan(loan)

			require.False(t, result.Ok)
			assert.Contains(t, *result.Reason, fault.expectedReason)
			assert.Zero(t, f.koha.CountWrites())
		})
	}
}

func TestRenewLoansAllowsDebtAtTheLimit(t *testing.T) {
	f := startFixture(t)
	f.koha.AddFee(fakekoha.Fee{MemberID: f.member.ID, Amount: 500})

	assert.True(t, f.renewLoan(f.addLoan()).Ok)
}

func TestRenewLoansRefusesIfLibraryHasDisabledRenewals(t *testing.T) {
	f := startFixtureWithLibrary(t, "circulation: { renewals: { enabled: false } }")

	assert.False(t, f.renewLoan(f.addLoan()).Ok)
	assert.Zero(t, f.koha.CountWrites())
}

func TestRenewLoansRefusesFeeThatMemberHasNotSeen(t *testing.T) {
	f := startFixture(t)

	result := f.renewLoan(f.addRentalLoan())

	assert.Equal(t, new("Die Gebühr für die Verlängerung beträgt jetzt 2,00 €. Bitte bestätigen Sie erneut."), result.Reason)
	assert.Zero(t, f.koha.CountWrites())
}

func TestRenewLoansRefusesFeeThatCannotBeQuoted(t *testing.T) {
	f := startFixture(t)
	f.koha.UpdateItemType("BUCH", func(itemType *fakekoha.ItemType) { itemType.DailyRentalCharge = 10 })

	assert.False(t, f.renewLoan(f.addLoan()).Ok)
	assert.Zero(t, f.koha.CountWrites())
}

func TestRenewLoansRefusesExpectationAheadOfKoha(t *testing.T) {
	f := startFixture(t)
	loan := f.addLoan()
	loan.RenewalCount = 1

	assert.False(t, f.renewLoan(loan).Ok)
	assert.Zero(t, f.koha.CountWrites())
}

func TestRenewLoansAnswersRepeatWithoutWrite(t *testing.T) {
	f := startFixture(t)
	loan := f.addLoan()
	first := f.renewLoan(loan)

	assert.Equal(t, first, f.renewLoan(loan))
	assert.Equal(t, 1, f.getRenewalCount(loan))
}

func TestRenewLoansConfirmsRepeatWhoseFeeExceededTheDebtLimit(t *testing.T) {
	f := startFixture(t)
	f.koha.AddFee(fakekoha.Fee{MemberID: f.member.ID, Amount: 400})
	request := newRentalRenewalRequest(f.addRentalLoan())
	f.renewLoans(request)

	assert.True(t, f.renewLoans(request)[0].Ok)
}

func TestRenewLoansRenewsAgainWhenMemberHasSeenTheFirstRenewal(t *testing.T) {
	f := startFixture(t)
	loan := f.addLoan()
	f.renewLoan(loan)

	assert.Equal(t, new(2), f.renewLoan(f.koha.GetLoan(loan.ID)).RenewalsUsed)
}

func TestRenewLoansTellsMemberThatDueDateDidNotChange(t *testing.T) {
	f := startFixture(t)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultNoEffect, Route: fakekoha.RouteRenew})

	result := f.renewLoan(f.addLoan())

	require.False(t, result.Ok)
	assert.Contains(t, *result.Reason, "das Rückgabedatum hat sich nicht geändert")
}

func TestRenewLoansReportsOutageOfOneLoanInItsResult(t *testing.T) {
	f := startFixture(t)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Route: fakekoha.RouteRenew, Count: 1})

	results := f.renewLoans(newRenewalRequest(f.addLoans(2)...))

	assert.ElementsMatch(t, []bool{true, false}, []bool{results[0].Ok, results[1].Ok})
}

func TestRenewLoansTreatsForbiddenReplyWithoutRefusalAsOutage(t *testing.T) {
	f := startFixture(t)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Status: http.StatusForbidden, Route: fakekoha.RouteRenew})

	assert.Equal(t, http.StatusServiceUnavailable, f.postRenewal(newRenewalRequest(f.addLoan())).Status)
}

func TestRenewLoansRejectsInvalidRequest(t *testing.T) {
	requests := map[string]api.RenewalRequest{
		"no loan":   {},
		"201 loans": {LoanIds: slices.Repeat([]string{"1"}, 201)},
		"bad fee":   {LoanIds: []string{"1"}, ExpectedLoans: &[]api.ExpectedLoan{{ID: "1", RenewalFee: "gratis"}}},
	}
	f := startFixture(t)
	for name, request := range requests {
		assert.Equal(t, http.StatusBadRequest, f.postRenewal(request).Status, name)
	}
}
