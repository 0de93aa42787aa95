package circulation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

func (f *fixture) listHistory(page string) api.LoanHistoryPage {
	return servertest.DecodeBody[api.LoanHistoryPage](f.get("/account/loan-history?page=" + page))
}

func (f *fixture) addPastLoan(daysAgo int) fakekoha.Loan {
	return f.koha.AddLoan(fakekoha.Loan{MemberID: f.member.ID, ReturnDate: f.koha.Today().AddDays(-daysAgo)})
}

func TestLoanHistoryPagesNewestFirst(t *testing.T) {
	f := startFixture(t)
	oldest := f.addPastLoan(100)
	for daysAgo := range 20 {
		f.addPastLoan(daysAgo)
	}

	firstPage, secondPage := f.listHistory("1"), f.listHistory("2")

	assert.Len(t, firstPage.Loans, 20)
	assert.True(t, firstPage.HasMore)
	require.Len(t, secondPage.Loans, 1)
	assert.Equal(t, string(oldest.ReturnDate), secondPage.Loans[0].ReturnDate)
	assert.False(t, secondPage.HasMore)
}

func TestLoanHistoryIsEmptyForMemberWhoOptedOut(t *testing.T) {
	f := startFixture(t)
	f.addPastLoan(3)
	f.updateMember(func(member *fakekoha.Member) { member.Privacy = fakekoha.PrivacyNever })

	assert.Equal(t, api.LoanHistoryPage{Loans: []api.PastLoan{}}, f.listHistory("1"))
}

func TestLoanHistoryLinksOnlyTitlesInTheCatalog(t *testing.T) {
	f := startFixture(t)
	mirrored := f.addPastLoan(1)
	f.syncCatalog()
	f.addPastLoan(2)

	loans := f.listHistory("1").Loans

	assert.Equal(t, []*string{new(mirrored.TitleID.String()), nil}, []*string{loans[0].TitleID, loans[1].TitleID})
}

func TestLoanHistoryRejectsShortPage(t *testing.T) {
	f := startFixture(t)
	f.addPastLoan(1)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultMissingRow, Route: fakekoha.RouteLoans})

	assert.Equal(t, http.StatusServiceUnavailable, f.get("/account/loan-history").Status)
}

func TestLoanHistoryIsOffByDefault(t *testing.T) {
	f := startFixtureWithLibrary(t, "")

	assert.Equal(t, "not_supported", f.get("/account/loan-history").DecodeError(http.StatusNotFound).Code)
}
