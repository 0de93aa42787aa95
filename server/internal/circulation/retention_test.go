package circulation_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
	"leselicht/server/internal/circulation"
)

// storedRows counts what the database holds of circulation.
type storedRows struct {
	PendingWrites   int `db:"pending_writes"`
	OrderFees       int `db:"order_fees"`
	ReservationFees int `db:"reservation_fees"`
}

func (f *fixture) countStoredRows() storedRows {
	var rows storedRows
	require.NoError(f.t, f.server.Application.Database.GetContext(f.t.Context(), &rows, `
		SELECT (SELECT COUNT(*) FROM pending_writes) AS pending_writes,
		       (SELECT COUNT(*) FROM reservation_fees WHERE title_id <> '') AS order_fees,
		       (SELECT COUNT(*) FROM reservation_fees WHERE title_id = '') AS reservation_fees`))
	return rows
}

func (f *fixture) addRowOfEachKind() {
	f.placeReservation(newReservationRequest(f.addReservableTitle()))
	f.addUnconfirmedOrder()
}

func TestCompletedWritesStoreOnlyTheFeeWithoutItsTitle(t *testing.T) {
	f := startFixture(t)

	f.renewLoan(f.addLoan())
	f.placeReservation(newReservationRequest(f.addReservableTitle()))

	assert.Equal(t, storedRows{ReservationFees: 1}, f.countStoredRows())
}

func TestRefusedReservationStoresNothing(t *testing.T) {
	f := startFixture(t)
	request := newReservationRequest(f.addReservableTitle())
	request.Branch = "BUS"

	f.postReservation(request)

	assert.Zero(t, f.countStoredRows())
}

func TestCancelledReservationLeavesNothing(t *testing.T) {
	f := startFixture(t)

	f.cancelReservation(f.placeReservation(newReservationRequest(f.addReservableTitle())).ID)

	assert.Zero(t, f.countStoredRows())
}

func TestFeeIsDeletedOnceTheReservationHasEndedInKoha(t *testing.T) {
	f := startFixture(t)
	f.placeReservation(newReservationRequest(f.addReservableTitle()))
	f.koha.CancelHold(f.koha.ListHolds(f.member.ID)[0].ID)
	f.clock.Advance(circulation.PendingWriteTTL)

	f.listReservations()

	assert.Zero(t, f.countStoredRows())
}

func TestFeeOfOpenReservationOutlivesListing(t *testing.T) {
	f := startFixture(t)
	f.placeReservation(newReservationRequest(f.addReservableTitle()))
	f.clock.Advance(circulation.PendingWriteTTL)

	f.listReservations()

	assert.Equal(t, storedRows{ReservationFees: 1}, f.countStoredRows())
}

func TestNewFeeOutlivesListThatLacksItsReservation(t *testing.T) {
	f := startFixture(t)
	f.placeReservation(newReservationRequest(f.addReservableTitle()))
	f.koha.CancelHold(f.koha.ListHolds(f.member.ID)[0].ID)

	f.listReservations()

	assert.Equal(t, storedRows{ReservationFees: 1}, f.countStoredRows())
}

func TestOrderFeeLosesItsTitleOnceTheReservationAppears(t *testing.T) {
	f := startFixture(t)
	f.koha.AddHold(fakekoha.Hold{MemberID: f.member.ID, TitleID: f.addUnconfirmedOrder()})

	f.listReservations()

	assert.Equal(t, storedRows{PendingWrites: 1, ReservationFees: 1}, f.countStoredRows())
}

func TestPurgeDeletesEachKindOfRowAfterItsPeriod(t *testing.T) {
	steps := []struct {
		advance  time.Duration
		expected storedRows
	}{
		{0, storedRows{PendingWrites: 1, OrderFees: 1, ReservationFees: 1}},
		{circulation.PendingWriteTTL, storedRows{OrderFees: 1, ReservationFees: 1}},
		{circulation.OrderFeeRetention, storedRows{ReservationFees: 1}},
		{circulation.ReservationFeeRetention, storedRows{}},
	}
	f := startFixture(t)
	f.addRowOfEachKind()
	for _, step := range steps {
		f.clock.Advance(step.advance)

		require.NoError(t, f.server.Application.PurgeExpiredData(t.Context()))

		assert.Equal(t, step.expected, f.countStoredRows(), step.advance)
	}
}

func TestDeleteMemberDataDeletesOnlyThatMembersRows(t *testing.T) {
	f := startFixture(t)
	f.addRowOfEachKind()
	f.token = f.server.LogIn(f.koha.AddMember(fakekoha.Member{CardNumber: "B2000", Password: password}).CardNumber, password)
	f.placeReservation(newReservationRequest(f.addReservableTitle()))

	require.NoError(t, f.server.Application.CirculationRetention.DeleteMemberData(t.Context(), f.member.ID.String()))

	assert.Equal(t, storedRows{ReservationFees: 1}, f.countStoredRows())
}
