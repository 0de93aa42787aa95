package fakekoha_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"leselicht/server/dev/fakekoha"
)

func TestHoldFeeFollowsHoldFeeMode(t *testing.T) {
	situations := []struct{ isOnLoan, hasOtherHold bool }{{false, false}, {false, true}, {true, false}, {true, true}}
	for mode, expectedFeeCounts := range map[fakekoha.HoldFeeMode][]int{
		fakekoha.HoldFeeWhenPlaced:       {1, 1, 1, 1},
		fakekoha.HoldFeeNotAlways:        {0, 0, 0, 1},
		fakekoha.HoldFeeIssuedOrReserved: {0, 1, 1, 1},
		fakekoha.HoldFeeWhenCollected:    {0, 0, 0, 0},
	} {
		for index, situation := range situations {
			t.Run(fmt.Sprintf("%s %+v", mode, situation), func(t *testing.T) {
				c := startClient(t, fakekoha.Options{Preferences: fakekoha.Preferences{HoldFeeMode: mode}})
				member, other, item := c.AddMember(fakekoha.Member{}), c.AddMember(fakekoha.Member{}), c.AddCopy(fakekoha.Copy{})
				if situation.isOnLoan {
					c.CheckOut(other.ID, item.ID)
				}
				if situation.hasOtherHold {
					c.AddHold(fakekoha.Hold{MemberID: other.ID, TitleID: item.TitleID})
				}

				c.call("POST", "/api/v1/holds", getHoldBody(member.ID, item.TitleID))

				assert.Len(t, c.ListFees(member.ID), expectedFeeCounts[index])
			})
		}
	}
}

func TestHoldFeeIsChargedOnCollection(t *testing.T) {
	c := startClient(t, fakekoha.Options{Preferences: fakekoha.Preferences{HoldFeeMode: fakekoha.HoldFeeWhenCollected}})
	hold := c.AddHold(fakekoha.Hold{MemberID: c.AddMember(fakekoha.Member{}).ID, Status: fakekoha.HoldWaiting})

	c.CheckOut(hold.MemberID, hold.CopyID)

	assert.Len(t, c.ListFees(hold.MemberID), 1)
}

func TestRelease2605ChargesNothingForHoldThatReachesRecordLimit(t *testing.T) {
	c := startClient(t, fakekoha.Options{
		Release:     fakekoha.Release2605,
		Preferences: fakekoha.Preferences{HoldFeeMode: fakekoha.HoldFeeWhenPlaced},
	})
	member := c.AddMember(fakekoha.Member{})

	actual := c.call("POST", "/api/v1/holds", getHoldBody(member.ID, c.AddCopy(fakekoha.Copy{}).TitleID))

	assert.Equal(t, http.StatusCreated, actual.status)
	assert.Empty(t, c.ListFees(member.ID))
}

func TestRenewalChargesRentalFee(t *testing.T) {
	c := startClient(t, fakekoha.Options{})
	loan := c.AddLoan(fakekoha.Loan{MemberID: c.AddMember(fakekoha.Member{}).ID, CopyID: c.AddCopy(fakekoha.Copy{ItemType: "BEST"}).ID})

	c.call("POST", getRenewalPath(loan), "")

	actual := c.ListFees(loan.MemberID)[0]
	assert.Equal(t, "RENT_RENEW", actual.Type)
	assert.Equal(t, fakekoha.Cents(200), actual.Amount)
}

func TestParallelHoldsBothPassTheDuplicateCheck(t *testing.T) {
	c := startClient(t, fakekoha.Options{})
	member := c.AddMember(fakekoha.Member{})
	body := getHoldBody(member.ID, c.AddCopy(fakekoha.Copy{}).TitleID)
	gate := c.AddGate(fakekoha.RoutePlaceHold)
	first, second := c.startCall("POST", "/api/v1/holds", body), c.startCall("POST", "/api/v1/holds", body)
	gate.WaitForRequests(t, 2)

	gate.Release()

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated}, []int{<-first, <-second})
	assert.Len(t, c.ListHolds(member.ID), 2)
}

func TestSuspensionPausesQueuedHold(t *testing.T) {
	c := startClient(t, fakekoha.Options{})
	hold := c.AddHold(fakekoha.Hold{MemberID: c.AddMember(fakekoha.Member{}).ID})

	c.call("POST", "/api/v1/holds/"+hold.ID.String()+"/suspension", `{"end_date": "2027-02-01"}`)

	assert.JSONEq(t, `"2027-02-01T00:00:00+01:00"`, string(c.listRows("/api/v1/holds")[0]["suspended_until"]))
}

func TestSuspensionIsRefusedForWaitingHold(t *testing.T) {
	c := startClient(t, fakekoha.Options{})
	hold := c.AddHold(fakekoha.Hold{MemberID: c.AddMember(fakekoha.Member{}).ID, Status: fakekoha.HoldWaiting})

	actual := c.call("POST", "/api/v1/holds/"+hold.ID.String()+"/suspension", "")

	assert.JSONEq(t, `{"error": "Found hold cannot be suspended. Status=W"}`, string(actual.body))
}

func TestHistoryFollowsPrivacySetting(t *testing.T) {
	for privacy, expectedCount := range map[fakekoha.Privacy]int{fakekoha.PrivacyForever: 1, fakekoha.PrivacyNever: 0} {
		t.Run(string(privacy), func(t *testing.T) {
			c := startClient(t, fakekoha.Options{})
			member := c.AddMember(fakekoha.Member{Privacy: privacy})

			c.CheckIn(c.AddLoan(fakekoha.Loan{MemberID: member.ID}).ID)

			assert.Len(t, c.listRows("/api/v1/checkouts?checked_in=true&patron_id="+member.ID.String()), expectedCount)
		})
	}
}

func TestPlainIDParameterMatchesSubstring(t *testing.T) {
	c := startClient(t, fakekoha.Options{})
	for _, id := range []fakekoha.ID{1, 2, 10, 11} {
		c.AddLoan(fakekoha.Loan{MemberID: c.AddMember(fakekoha.Member{ID: id}).ID})
	}

	assert.Len(t, c.listRows("/api/v1/checkouts?patron_id=1"), 3)
}

func TestRelease2411RefusesStatusEmbed(t *testing.T) {
	c := startClient(t, fakekoha.Options{Release: fakekoha.Release2411})
	request := c.newRequest("GET", "/api/v1/biblios/"+c.AddTitle(fakekoha.Title{}).ID.String()+"/items", "")
	request.Header.Set("x-koha-embed", "_status")

	actual, err := sendRequest(request)

	assert.NoError(t, err)
	assert.Equal(t, http.StatusBadRequest, actual.status)
}
