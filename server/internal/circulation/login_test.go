package circulation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

func (f *fixture) postLogin(cardNumber, password string) servertest.Response {
	return f.server.Post("/auth/login", "", api.Credentials{CardNumber: cardNumber, Password: password})
}

func TestLoginSendsPasswordByteForByte(t *testing.T) {
	f := startFixture(t)
	for _, specialPassword := range []string{" a<b&c+%d ", "Grüße€1"} {
		f.koha.SetPassword(f.member.ID, specialPassword)

		assert.Equal(t, http.StatusOK, f.postLogin(f.member.CardNumber, specialPassword).Status, specialPassword)
	}
}

func TestLoginKeepsLeadingZerosOfCardNumber(t *testing.T) {
	f := startFixture(t)
	f.koha.AddMember(fakekoha.Member{CardNumber: "12345", Password: password})
	f.koha.AddMember(fakekoha.Member{CardNumber: "00012345", Password: password})

	token := f.server.LogIn("00012345", password)

	assert.Equal(t, "00012345", servertest.DecodeBody[api.Profile](f.server.Get("/account/profile", token)).CardNumber)
}

func TestLoginRejectsMemberWhoseUserNameEqualsTheTypedCardNumber(t *testing.T) {
	f := startFixture(t)
	f.koha.AddMember(fakekoha.Member{CardNumber: "B2000", UserID: f.member.CardNumber, Password: "anderes"})

	response := f.postLogin(f.member.CardNumber, "anderes")

	assert.Equal(t, "invalid_credentials", response.DecodeError(http.StatusUnauthorized).Code)
}

func TestLoginReportsExpiredPassword(t *testing.T) {
	f := startFixture(t)
	f.updateMember(func(member *fakekoha.Member) { member.PasswordExpired = true })

	response := f.postLogin(f.member.CardNumber, password)

	assert.Equal(t, "password_expired", response.DecodeError(http.StatusUnauthorized).Code)
}

func TestLoginReportsMissingPermissionAsOutage(t *testing.T) {
	for _, permission := range []fakekoha.Permission{fakekoha.PermissionValidatePassword, fakekoha.PermissionViewAnyBorrower} {
		t.Run(string(permission), func(t *testing.T) {
			f := startFixture(t)
			f.updateMember(func(member *fakekoha.Member) { member.HomeBranch = "NORD" })
			f.koha.RevokePermission(permission)

			response := f.postLogin(f.member.CardNumber, password)

			assert.Equal(t, "ils_unavailable", response.DecodeError(http.StatusServiceUnavailable).Code)
		})
	}
}

func TestExpiredCardSignsInAndSeesItsLoans(t *testing.T) {
	f := startFixture(t)
	f.updateMember(func(member *fakekoha.Member) { member.ExpiryDate = f.koha.Today().AddDays(-1) })
	f.addLoans(2)

	f.token = f.server.LogIn(f.member.CardNumber, password)

	assert.Len(t, f.listLoans(), 2)
}

func TestProfileDescribesMember(t *testing.T) {
	f := startFixture(t)
	f.updateMember(func(member *fakekoha.Member) { member.ExpiryDate = "2020-05-31" })

	actual := servertest.DecodeBody[api.Profile](f.get("/account/profile"))

	expected := api.Profile{DisplayName: "Anna Berg", CardNumber: "A1000", ExpiryDate: new("2020-05-31"), Expired: true, HomeBranch: "ZB"}
	assert.Equal(t, expected, actual)
}

func TestSessionEndsWhenKohaNoLongerKnowsTheMember(t *testing.T) {
	f := startFixture(t)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultStatus, Status: http.StatusNotFound, Route: fakekoha.RoutePatron})

	assert.Equal(t, "session_expired", f.get("/account/profile").DecodeError(http.StatusUnauthorized).Code)
}

func TestAccountRoutesAreUnavailableWithoutILS(t *testing.T) {
	server := servertest.Start(t, servertest.Options{})

	for _, path := range []string{"/account/loans", "/catalog/titles/1/fee"} {
		assert.Equal(t, "ils_unavailable", server.Get(path, "").DecodeError(http.StatusServiceUnavailable).Code, path)
	}
}
