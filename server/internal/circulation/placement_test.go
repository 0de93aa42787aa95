package circulation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
	"leselicht/server/internal/servertest"
)

func (f *fixture) requireRefusalWithoutWrite(request api.ReservationRequest) api.Error {
	f.t.Helper()
	refusal := f.postReservation(request).DecodeError(http.StatusConflict)
	require.Zero(f.t, f.koha.CountWrites())
	return refusal
}

// addIssue lends a copy of one issue of the title.
func (f *fixture) addIssue(titleID fakekoha.ID, issue string) fakekoha.Copy {
	return f.lendCopy(fakekoha.Copy{TitleID: titleID, Issue: issue})
}

// addMagazine adds a title with two issues, both on loan.
func (f *fixture) addMagazine() (first, second fakekoha.Copy) {
	f.koha.UpdateItemType("BUCH", func(itemType *fakekoha.ItemType) { itemType.HoldsPerRecord = 5 })
	title := f.koha.AddTitle(fakekoha.Title{Title: "GEO"})
	first, second = f.addIssue(title.ID, "2027/1"), f.addIssue(title.ID, "2027/2")
	f.syncCatalog()
	return first, second
}

func newIssueRequest(issue fakekoha.Copy) api.ReservationRequest {
	request := newReservationRequest(issue.TitleID)
	request.CopyID = &issue.Barcode
	return request
}

func TestPlaceReservationReturnsQueuedReservationWithFee(t *testing.T) {
	f := startFixture(t)
	title := f.koha.AddTitle(fakekoha.Title{Title: "Es", Author: "King, Stephen"})
	f.lendCopy(fakekoha.Copy{TitleID: title.ID})
	f.koha.AddHold(fakekoha.Hold{MemberID: f.addOtherMember().ID, TitleID: title.ID})
	f.syncCatalog()

	actual := f.placeReservation(newReservationRequest(title.ID))

	expected := api.Reservation{
		ID: f.koha.ListHolds(f.member.ID)[0].ID.String(), TitleID: title.ID.String(), Title: "Es", Authors: []string{"Stephen King"},
		CoverURL: new("/catalog/titles/" + title.ID.String() + "/cover"), Format: api.MediaFormatBook,
		PickupBranch: "ZB", PickupBranchName: "Zentralbibliothek", CreatedAt: actual.CreatedAt,
		QueuePosition: new(2), Status: api.ReservationStatusWaiting,
		Fee: new("1.00"), FeeCharged: true, Cancellable: true, Pausable: true,
	}
	assert.Equal(t, expected, actual)
}

func TestPlaceReservationReturnsExistingOneEvenIfFeeNowDiffers(t *testing.T) {
	f := startFixture(t)
	request := newReservationRequest(f.addReservableTitle())
	first := f.placeReservation(request)
	f.updateMember(func(member *fakekoha.Member) { member.Category = "KIND" })

	assert.Equal(t, first, f.placeReservation(request))
	assert.Equal(t, 1, f.koha.CountWrites())
}

func TestPlaceReservationRefusesFeeThatMemberHasNotSeen(t *testing.T) {
	f := startFixture(t)
	request := newReservationRequest(f.addReservableTitle())
	request.ExpectedFee = new("0.00")

	assert.Equal(t, "fee_changed", f.requireRefusalWithoutWrite(request).Code)
}

func TestPlaceReservationRefusesUnknownFee(t *testing.T) {
	f := startFixtureWithLibrary(t, "")
	request := newReservationRequest(f.addReservableTitle())
	request.ExpectedFee = nil

	assert.Equal(t, "fee_unknown", f.requireRefusalWithoutWrite(request).Code)
}

func TestPlaceReservationRefusesMemberInBadStanding(t *testing.T) {
	for name, fault := range standingFaults {
		t.Run(name, func(t *testing.T) {
			f := startCustomFixture(t, fixtureOptions{libraryYAML: standardFees, release: fakekoha.Release2411})
			request := newReservationRequest(f.addReservableTitle())
			fault.apply(f)

			assert.Contains(t, f.requireRefusalWithoutWrite(request).Message, fault.expectedReason)
		})
	}
}

func TestPlaceReservationRefusesMemberWithInvalidAddress(t *testing.T) {
	f := startFixture(t)
	f.updateMember(func(member *fakekoha.Member) { member.IncorrectAddress = true })

	assert.Equal(t, domain.ReasonAddressInvalid, f.requireRefusalWithoutWrite(newReservationRequest(f.addReservableTitle())).Message)
}

func TestPlaceReservationJudgesCopyByItsLiveState(t *testing.T) {
	// A transfer keeps a copy off the shelf, so that only its other flag can cause the refusal.
	changes := map[string]func(*fakekoha.Copy){
		"on the shelf": func(*fakekoha.Copy) {},
		"withdrawn":    func(item *fakekoha.Copy) { item.Withdrawn, item.TransferTo = true, "NORD" },
		"damaged":      func(item *fakekoha.Copy) { item.Damaged, item.TransferTo = true, "NORD" },
		"not for loan": func(item *fakekoha.Copy) { item.NotForLoan, item.TransferTo = 1, "NORD" },
		"lost":         func(item *fakekoha.Copy) { item.Lost, item.TransferTo = true, "NORD" },
	}
	f := startFixture(t)
	for name, change := range changes {
		loan := f.koha.AddLoan(fakekoha.Loan{MemberID: f.addOtherMember().ID})
		f.syncCatalog()
		f.koha.CheckIn(loan.ID)
		f.koha.UpdateCopy(loan.CopyID, change)

		assert.Equal(t, "refused", f.requireRefusalWithoutWrite(newReservationRequest(loan.TitleID)).Code, name)
	}
}

func TestPlaceReservationAcceptsCopyOnSomeoneElsesHoldShelf(t *testing.T) {
	f := startFixture(t)
	hold := f.koha.AddHold(fakekoha.Hold{MemberID: f.addOtherMember().ID, Status: fakekoha.HoldWaiting})
	f.syncCatalog()

	assert.Equal(t, http.StatusOK, f.postReservation(newReservationRequest(hold.TitleID)).Status)
}

func TestPlaceReservationRefusesTitleSuppressedSinceTheLastSync(t *testing.T) {
	f := startFixture(t)
	titleID := f.addReservableTitle()
	f.koha.UpdateTitle(titleID, func(title *fakekoha.Title) { title.Suppressed = true })

	assert.Equal(t, domain.ReasonNotReservable, f.requireRefusalWithoutWrite(newReservationRequest(titleID)).Message)
}

func TestPlaceReservationIgnoresHiddenCopy(t *testing.T) {
	f := startFixture(t)
	hidden := f.lendCopy(fakekoha.Copy{Hidden: true})
	f.koha.AddCopy(fakekoha.Copy{TitleID: hidden.TitleID, NotForLoan: 1})
	f.syncCatalog()

	assert.Equal(t, domain.ReasonNotReservable, f.requireRefusalWithoutWrite(newReservationRequest(hidden.TitleID)).Message)
}

func TestPlaceReservationRefusesImportedRecordWithIDOfKohaTitle(t *testing.T) {
	f := startFixture(t)
	titleID := f.lendCopy(fakekoha.Copy{}).TitleID
	_, err := f.server.Application.Mirror.SaveRecords(t.Context(), []domain.CatalogRecord{{Title: domain.Title{ID: titleID.String()}}})
	require.NoError(t, err)

	assert.Equal(t, "refused", f.requireRefusalWithoutWrite(newReservationRequest(titleID)).Code)
}

func TestPlaceReservationReportsUnknownTitle(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, http.StatusNotFound, f.postReservation(newReservationRequest(999)).Status)
}

func TestPlaceReservationTranslatesKohasRefusal(t *testing.T) {
	f := startFixture(t)
	f.koha.UpdateItemType("BUCH", func(itemType *fakekoha.ItemType) { itemType.HoldsForbidden = true })

	refusal := f.postReservation(newReservationRequest(f.addReservableTitle())).DecodeError(http.StatusConflict)

	assert.Equal(t, "Dieser Titel kann mit Ihrem Ausweis nicht vorbestellt werden.", refusal.Message)
}

func TestPlaceReservationRefusesBranchWithoutPickup(t *testing.T) {
	f := startFixture(t)
	request := newReservationRequest(f.addReservableTitle())
	request.Branch = "BUS"

	assert.Equal(t, domain.ReasonPickupBranchInvalid, f.postReservation(request).DecodeError(http.StatusConflict).Message)
}

const homeBranchOnly = standardFees + "circulation: { reservations: { pickupBranchChoice: false } }"

func TestPlaceReservationRefusesOtherBranchIfLibraryOffersNoChoice(t *testing.T) {
	f := startFixtureWithLibrary(t, homeBranchOnly)
	request := newReservationRequest(f.addReservableTitle())
	request.Branch = "NORD"

	assert.Equal(t, domain.ReasonPickupBranchInvalid, f.requireRefusalWithoutWrite(request).Message)
}

func TestPlaceReservationFailsIfKohaReportsSuccessWithoutReservation(t *testing.T) {
	f := startFixture(t)
	f.koha.AddFault(fakekoha.Fault{Kind: fakekoha.FaultNoEffect, Route: fakekoha.RoutePlaceHold})

	failure := f.postReservation(newReservationRequest(f.addReservableTitle())).DecodeError(http.StatusServiceUnavailable)

	assert.Contains(t, failure.Message, "nicht zustande gekommen")
}

func TestPlaceReservationRequiresCopyIDForDifferentIssues(t *testing.T) {
	f := startFixture(t)
	issue, _ := f.addMagazine()

	assert.Equal(t, "invalid_request", f.postReservation(newReservationRequest(issue.TitleID)).DecodeError(http.StatusBadRequest).Code)
}

func TestPlaceReservationReservesEachIssueOnce(t *testing.T) {
	f := startFixture(t)
	first, second := f.addMagazine()

	var actualTitles []string
	for _, issue := range []fakekoha.Copy{first, second, first} {
		actualTitles = append(actualTitles, f.placeReservation(newIssueRequest(issue)).Title)
	}

	assert.Equal(t, []string{"GEO (2027/1)", "GEO (2027/2)", "GEO (2027/1)"}, actualTitles)
	assert.Equal(t, 2, f.koha.CountWrites())
}

func TestPlaceReservationRefusesCopyOfAnotherTitle(t *testing.T) {
	f := startFixture(t)
	issue, _ := f.addMagazine()
	issue.Barcode = f.lendCopy(fakekoha.Copy{}).Barcode

	assert.Equal(t, "refused", f.requireRefusalWithoutWrite(newIssueRequest(issue)).Code)
}

func (f *fixture) listPickupBranchIDs(query string) []string {
	var branchIDs []string
	for _, branch := range servertest.DecodeBody[api.PickupBranchList](f.get("/account/pickup-branches?" + query)).Branches {
		branchIDs = append(branchIDs, branch.ID)
	}
	return branchIDs
}

func TestListPickupBranchesOmitsBranchWithoutPickup(t *testing.T) {
	f := startFixture(t)

	assert.ElementsMatch(t, []string{"ZB", "NORD"}, f.listPickupBranchIDs("titleId="+f.addReservableTitle().String()))
}

func TestListPickupBranchesAsksKohaAboutTheChosenIssue(t *testing.T) {
	f := startFixture(t)
	issue, _ := f.addMagazine()

	assert.NotEmpty(t, f.listPickupBranchIDs("titleId="+issue.TitleID.String()+"&copyId="+issue.Barcode))
	assert.Equal(t, 1, f.koha.CountCalls(fakekoha.RouteItemPickupLocations))
}

func TestListPickupBranchesListsOnlyHomeBranchIfLibraryOffersNoChoice(t *testing.T) {
	f := startFixtureWithLibrary(t, homeBranchOnly)

	assert.Equal(t, []string{"ZB"}, f.listPickupBranchIDs("titleId="+f.addReservableTitle().String()))
}
