package circulation_test

import (
	"strconv"
	"testing"
	"time"

	smtpmock "github.com/mocktools/go-smtp-mock/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/fakekoha"
)

// setKohasFee makes Koha charge another amount than library.yaml states.
func (f *fixture) setKohasFee(amount fakekoha.Cents) {
	f.koha.UpdateCategory("ERW", func(category *fakekoha.Category) { category.HoldFee = &amount })
}

func TestMemberSeesChargedAmountInsteadOfQuote(t *testing.T) {
	f := startFixture(t)
	f.koha.AddFee(fakekoha.Fee{MemberID: f.member.ID, Amount: 100, Type: "RESERVE"})
	f.setKohasFee(150)

	f.placeReservation(newReservationRequest(f.addReservableTitle()))

	assert.Equal(t, new("1.50"), f.listReservations()[0].Fee)
}

func TestFeeMismatchIsLogged(t *testing.T) {
	f := startFixture(t)
	f.setKohasFee(150)

	f.placeReservation(newReservationRequest(f.addReservableTitle()))

	assert.Contains(t, f.server.Log.String(), `"quoted":"1.00","charged":"1.50"`)
}

func TestFeeMismatchIsMailedToTheOperator(t *testing.T) {
	mailServer := smtpmock.New(smtpmock.ConfigurationAttr{HostAddress: "127.0.0.1", MultipleMessageReceiving: true})
	require.NoError(t, mailServer.Start())
	t.Cleanup(func() { require.NoError(t, mailServer.Stop()) })
	f := startCustomFixture(t, fixtureOptions{
		libraryYAML: standardFees,
		holdFeeMode: fakekoha.HoldFeeWhenPlaced,
		variables: map[string]string{
			"SMTP_HOST": "127.0.0.1", "SMTP_PORT": strconv.Itoa(mailServer.PortNumber()), "SMTP_TLS": "none",
			"ALERT_FROM": "app@library.example", "ALERT_TO": "it@library.example",
		},
	})
	f.setKohasFee(150)

	f.placeReservation(newReservationRequest(f.addReservableTitle()))

	messages, err := mailServer.WaitForMessages(1, 30*time.Second)
	require.NoError(t, err)
	assert.Regexp(t, `(?s)fee differed from its quote.*quoted 1\.00 EUR.*1\.50 EUR`, messages[0].MsgRequest())
}

func TestMissingChargeCountsOnlyIfKohaHasReplied(t *testing.T) {
	for kind, expectedFee := range map[fakekoha.FaultKind]string{"": "0.00", fakekoha.FaultLostReply: "1.00"} {
		t.Run(expectedFee, func(t *testing.T) {
			f := startCustomFixture(t, fixtureOptions{libraryYAML: standardFees, holdFeeMode: fakekoha.HoldFeeNotAlways})
			f.koha.AddFault(fakekoha.Fault{Kind: kind, Route: fakekoha.RoutePlaceHold})

			assert.Equal(t, &expectedFee, f.placeReservation(newReservationRequest(f.addReservableTitle())).Fee)
		})
	}
}
