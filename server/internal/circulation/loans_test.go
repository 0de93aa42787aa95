package circulation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/circulation"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

func TestListLoansDescribesLoanFromKohaAndMirror(t *testing.T) {
	f := startFixture(t)
	title := f.koha.AddTitle(fakekoha.Title{Title: "Es", Author: "King, Stephen"})
	loan := f.koha.AddLoan(fakekoha.Loan{
		MemberID: f.member.ID, TitleID: title.ID, CheckoutDate: "2027-01-05", DueDate: "2037-07-10", RenewalCount: 1,
	})
	f.syncCatalog()

	actual := f.listLoans()

	expected := []api.Loan{{
		ID: loan.ID.String(), TitleID: title.ID.String(), Title: "Es", Authors: []string{"Stephen King"},
		CoverURL: new("/catalog/titles/" + title.ID.String() + "/cover"), Format: api.MediaFormatBook,
		LoanDate: "2027-01-05", DueDate: "2037-07-10", RenewalsUsed: 1, RenewalsMax: new(2), Renewable: true, RenewalFee: "0.00",
	}}
	assert.Equal(t, expected, actual)
}

func TestListLoansIgnoresImportedRecordWithTheSameID(t *testing.T) {
	f := startFixture(t)
	title := f.koha.AddTitle(fakekoha.Title{Title: "Aus Koha"})
	f.koha.AddLoan(fakekoha.Loan{MemberID: f.member.ID, TitleID: title.ID})
	_, err := f.server.Application.Mirror.SaveRecords(t.Context(),
		[]domain.CatalogRecord{{Title: domain.Title{ID: title.ID.String(), Title: "Importiert", Format: domain.FormatDVD}}})
	require.NoError(t, err)

	assert.Equal(t, "Aus Koha", f.listLoans()[0].Title)
}

func TestListLoansSortsByDueDate(t *testing.T) {
	f := startFixture(t)
	later := f.koha.AddLoan(fakekoha.Loan{MemberID: f.member.ID, DueDate: f.koha.Today().AddDays(9)})
	earlier := f.koha.AddLoan(fakekoha.Loan{MemberID: f.member.ID, DueDate: f.koha.Today().AddDays(2)})

	loans := f.listLoans()

	assert.Equal(t, []string{earlier.ID.String(), later.ID.String()}, []string{loans[0].ID, loans[1].ID})
}

func TestListLoansReturnsMoreThanKohasPageSize(t *testing.T) {
	f := startFixture(t)
	f.addLoans(43)

	assert.Len(t, f.listLoans(), 43)
}

func TestListLoansFlagsListThatIsShorterThanItsCount(t *testing.T) {
	f := startFixture(t)
	f.addLoans(43)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultMissingRow, Route: fakekoha.RoutePatronLoans})

	actual := servertest.DecodeBody[api.LoanList](f.get("/account/loans"))

	assert.Equal(t, api.LoanList{Error: true, Loans: []api.Loan{}, ReturnedLoanIds: []string{}}, actual)
}

func TestAccountRoutesReportOutageAndNeverAnEmptyAccount(t *testing.T) {
	for _, kind := range []fakekoha.FaultKind{fakekoha.FaultHTML, fakekoha.FaultTruncated, fakekoha.FaultDown, fakekoha.FaultStatus} {
		t.Run(string(kind), func(t *testing.T) {
			f := startFixture(t)
			f.addLoans(43)
			f.koha.AddFault(fakekoha.Fault{Kind: kind})

			for _, route := range []string{"profile", "loans", "loan-history", "reservations", "fees"} {
				assert.Equal(t, "ils_unavailable", f.get("/account/"+route).DecodeError(http.StatusServiceUnavailable).Code, route)
			}
		})
	}
}

func TestAccountRoutesShowNothingOfMembersWithSimilarIDs(t *testing.T) {
	f := startFixture(t)
	for _, memberID := range []fakekoha.ID{10, 11, 1} {
		if memberID != f.member.ID {
			f.koha.AddMember(fakekoha.Member{ID: memberID})
		}
		f.koha.AddLoan(fakekoha.Loan{MemberID: memberID})
		f.koha.CheckIn(f.koha.AddLoan(fakekoha.Loan{MemberID: memberID}).ID)
		f.koha.AddHold(fakekoha.Hold{MemberID: memberID})
	}

	assert.Len(t, f.listLoans(), 1)
	assert.Len(t, f.listReservations(), 1)
	assert.Len(t, f.listHistory("1").Loans, 1)
}

func TestListLoansExplainsWhyLoanIsNotRenewable(t *testing.T) {
	expectedReasons := map[string]string{
		"too_many":        "Die Höchstzahl an Verlängerungen ist erreicht.",
		"on_reserve":      "Von einer anderen Person vorbestellt.",
		"code_of_plug_in": "Diese Ausleihe kann nur in der Bibliothek verlängert werden.",
	}
	f := startFixture(t)
	loan := f.addLoan()
	for code, expectedReason := range expectedReasons {
		f.koha.UpdateLoan(loan.ID, func(loan *fakekoha.Loan) { loan.RenewalError = code })

		actual := f.listLoans()[0]

		assert.False(t, actual.Renewable, code)
		assert.Equal(t, &expectedReason, actual.NotRenewableReason, code)
		assert.Equal(t, code == "on_reserve", actual.ReservedByOthers, code)
	}
}

func TestListLoansTreatsLoanWithAutomaticRenewalAsRenewable(t *testing.T) {
	f := startFixture(t)
	f.koha.AddLoan(fakekoha.Loan{MemberID: f.member.ID, AutoRenew: true})

	assert.True(t, f.listLoans()[0].Renewable)
}

func TestListLoansAppliesLibraryRulesThatKohaSkips(t *testing.T) {
	f := startFixture(t)
	f.addLoan()
	f.updateMember(func(member *fakekoha.Member) { member.ExpiryDate = f.koha.Today().AddDays(-1) })

	assert.Equal(t, new(domain.ReasonCardExpired), f.listLoans()[0].NotRenewableReason)
}

func TestListLoansShowsRenewalFee(t *testing.T) {
	f := startFixture(t)
	f.addRentalLoan()

	assert.Equal(t, "2.00", f.listLoans()[0].RenewalFee)
}

func TestListLoansSurvivesFailingRenewabilityCalls(t *testing.T) {
	f := startFixture(t)
	f.addLoans(3)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Route: fakekoha.RouteAllowsRenewal})

	loans := f.listLoans()

	require.Len(t, loans, 3)
	assert.Nil(t, loans[0].RenewalsMax)
}

func TestListLoansSurvivesHangingRenewabilityCalls(t *testing.T) {
	f := startFixture(t)
	f.addLoans(9)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultHang, Route: fakekoha.RouteAllowsRenewal})
	ctx := f.newShortContext(circulation.RenewabilityMargin)

	list, err := f.server.Application.Circulation.ListLoans(ctx, f.member.ID.String(), nil)

	require.NoError(t, err)
	assert.Len(t, list.Loans, 9)
	assert.NoError(t, ctx.Err())
}

func TestListLoansReportsOnlyConfirmedReturns(t *testing.T) {
	f := startFixture(t)
	f.updateMember(func(member *fakekoha.Member) { member.Privacy = fakekoha.PrivacyNever })
	open, returned := f.addLoan(), f.addLoan()
	foreign := f.koha.AddLoan(fakekoha.Loan{MemberID: f.addOtherMember().ID})
	f.koha.CheckIn(returned.ID)

	response := f.get("/account/loans?knownLoanIds=" + open.ID.String() + "," + returned.ID.String() + "," + foreign.ID.String() + ",999,x")

	assert.Equal(t, []string{returned.ID.String()}, servertest.DecodeBody[api.LoanList](response).ReturnedLoanIds)
}

func TestLogHoldsNoPersonalData(t *testing.T) {
	f := startFixture(t)
	title := f.koha.AddTitle(fakekoha.Title{Title: "Vertraulicher Titel"})
	f.koha.AddLoan(fakekoha.Loan{MemberID: f.member.ID, TitleID: title.ID})
	f.listLoans()
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultTruncated})

	f.get("/account/loans")
	f.postLogin(f.member.CardNumber, password)

	require.Contains(t, f.server.Log.String(), "ils_unavailable")
	for _, personalData := range []string{title.Title, f.member.CardNumber, f.member.Surname, password, f.token, "/patrons/1"} {
		assert.NotContains(t, f.server.Log.String(), personalData)
	}
}
