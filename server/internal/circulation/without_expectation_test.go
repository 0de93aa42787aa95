package circulation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/circulation"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

// These tests act as a client that sends neither expectedLoans nor expectedFee.

func newRenewalRequestWithoutExpectation(loan fakekoha.Loan) api.RenewalRequest {
	return api.RenewalRequest{LoanIds: []string{loan.ID.String()}}
}

func TestRenewalWithoutExpectationIsRefusedIfItCostsMoney(t *testing.T) {
	f := startFixture(t)

	result := f.renewLoans(newRenewalRequestWithoutExpectation(f.addRentalLoan()))[0]

	require.False(t, result.Ok)
	assert.Contains(t, *result.Reason, "kostet 2,00 €")
	assert.Zero(t, f.koha.CountWrites())
}

func TestRepeatedRenewalWithoutExpectationIsAnsweredWithoutWrite(t *testing.T) {
	f := startFixture(t)
	request := newRenewalRequestWithoutExpectation(f.addLoan())
	expected := f.renewLoans(request)

	assert.Equal(t, expected, f.renewLoans(request))
	assert.Equal(t, 1, f.koha.CountWrites())
}

func TestConcurrentRenewalsWithoutExpectationHaveOneEffect(t *testing.T) {
	f := startFixture(t)
	request := newRenewalRequestWithoutExpectation(f.addLoan())

	f.sendConcurrently(10, func(instance *fixture) servertest.Response { return instance.postRenewal(request) })

	assert.Equal(t, 1, f.koha.CountWrites())
}

func TestRepeatWithoutExpectationDoesNotDoubleRenewalThatKohaAppliedLate(t *testing.T) {
	f := startFixture(t)
	loan := f.addLoan()
	request := newRenewalRequestWithoutExpectation(loan)
	f.failOnce(fakekoha.RouteRenew, fakekoha.Fault{Kind: fakekoha.FaultDown}, func() servertest.Response { return f.postRenewal(request) })
	f.koha.UpdateLoan(loan.ID, func(loan *fakekoha.Loan) { loan.RenewalCount++ })

	assert.Equal(t, new(1), f.renewLoans(request)[0].RenewalsUsed)
}

func TestRenewalWithoutExpectationRenewsAgainAfterTheTTL(t *testing.T) {
	f := startFixture(t)
	request := newRenewalRequestWithoutExpectation(f.addLoan())
	f.renewLoans(request)

	f.clock.Advance(circulation.PendingWriteTTL)

	assert.Equal(t, new(2), f.renewLoans(request)[0].RenewalsUsed)
}

func TestReservationWithoutExpectedFeeIsPlacedAtTheStandardFee(t *testing.T) {
	f := startFixture(t)
	request := newReservationRequest(f.addReservableTitle())
	request.ExpectedFee = nil

	assert.Equal(t, http.StatusOK, f.postReservation(request).Status)
}

func TestReservationWithoutExpectedFeeIsRefusedAboveTheStandardFee(t *testing.T) {
	f := startFixtureWithLibrary(t, `fees: { reservation: { mode: always, standardAmount: "0.50", amountByCategory: { ERW: "1.00" } } }`)
	request := newReservationRequest(f.addReservableTitle())
	request.ExpectedFee = nil

	assert.Contains(t, f.requireRefusalWithoutWrite(request).Message, "kostet mit Ihrem Ausweis 1,00 €")
}
