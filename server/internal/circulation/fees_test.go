package circulation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

func (f *fixture) listFees() api.FeeList {
	return servertest.DecodeBody[api.FeeList](f.get("/account/fees"))
}

func TestListFeesOffsetsCreditExactly(t *testing.T) {
	f := startFixture(t)
	for _, amount := range []fakekoha.Cents{10, 20, -30} {
		f.koha.AddFee(fakekoha.Fee{MemberID: f.member.ID, Amount: amount})
	}

	actual := f.listFees()

	assert.Len(t, actual.Fees, 3)
	assert.Equal(t, "0.00", actual.TotalAmount)
}

func TestListFeesShowsOpenPartWithGermanReason(t *testing.T) {
	f := startFixture(t)
	fee := f.koha.AddFee(fakekoha.Fee{MemberID: f.member.ID, Amount: 215, Paid: 100, Type: "OVERDUE", Description: "Es", Date: "2027-01-04"})

	expected := api.FeeList{
		Fees:        []api.Fee{{ID: fee.ID.String(), Reason: "Säumnisgebühr", Description: new("Es"), Amount: "1.15", Date: "2027-01-04"}},
		TotalAmount: "1.15",
	}
	assert.Equal(t, expected, f.listFees())
}

func TestListFeesLabelsTypeThatTheLibraryAdded(t *testing.T) {
	f := startFixture(t)
	f.koha.AddFee(fakekoha.Fee{MemberID: f.member.ID, Amount: 100, Type: "KOPIEN"})

	assert.Equal(t, "Sonstige Gebühr", f.listFees().Fees[0].Reason)
}

func TestListFeesOmitsStaffNote(t *testing.T) {
	f := startFixture(t)
	f.koha.AddFee(fakekoha.Fee{MemberID: f.member.ID, Amount: 100, Description: "Spielanleitung", InternalNote: "Vermerk"})

	body := string(f.get("/account/fees").Body)

	assert.Contains(t, body, "Spielanleitung")
	assert.NotContains(t, body, "Vermerk")
}
