package fakekoha

import (
	"encoding/json"
	"fmt"
	"net/http"
	"time"
)

// The time of day reported for events of which only the date is stored.
const (
	deskHour   = 11
	deskMinute = 15
)

type checkoutJSON struct {
	CheckoutID      ID              `json:"checkout_id"`
	PatronID        ID              `json:"patron_id"`
	ItemID          *ID             `json:"item_id"`
	CheckoutDate    *string         `json:"checkout_date"`
	DueDate         *string         `json:"due_date"`
	CheckinDate     *string         `json:"checkin_date"`
	LastRenewedDate *string         `json:"last_renewed_date"`
	RenewalsCount   int             `json:"renewals_count"`
	AutoRenew       bool            `json:"auto_renew"`
	OnsiteCheckout  bool            `json:"onsite_checkout"`
	Item            json.RawMessage `json:"item,omitempty"`
}

var checkoutColumns = columns[Loan]{
	"checkout_id":   func(loan *Loan) cell { return newIDCell(loan.ID) },
	"patron_id":     func(loan *Loan) cell { return newIDCell(loan.MemberID) },
	"item_id":       func(loan *Loan) cell { return newIDCell(loan.CopyID) },
	"checkout_date": func(loan *Loan) cell { return newTimeCell(loan.getCheckoutTime()) },
	"due_date":      func(loan *Loan) cell { return newTimeCell(loan.getDueTime()) },
	"checkin_date":  func(loan *Loan) cell { return newTimeCell(loan.getReturnTime()) },
}

func (loan *Loan) getCheckoutTime() time.Time {
	return loan.CheckoutDate.toTimestamp(deskHour, deskMinute)
}

func (loan *Loan) getDueTime() time.Time {
	return loan.DueDate.toTimestamp(23, 59)
}

func (loan *Loan) getReturnTime() time.Time {
	return loan.ReturnDate.toTimestamp(deskHour, deskMinute)
}

func (k *Koha) describeCheckoutEndpoints() map[Route]endpoint {
	permissions := []Permission{PermissionCirculate}
	embeds := []string{"item", "item.biblio"}
	return map[Route]endpoint{
		RoutePatronLoans: {handle: k.listPatronCheckouts, permissions: permissions, embeds: embeds, isList: true},
		RouteLoans: {
			handle:      k.listCheckouts,
			permissions: permissions,
			embeds:      embeds,
			isList:      true,
			parameters:  []string{"patron_id", "checked_in"},
		},
		RouteLoan:          {handle: k.getCheckout, permissions: permissions, embeds: embeds},
		RouteAllowsRenewal: {handle: k.getRenewability, permissions: permissions},
		RouteRenew:         {handle: k.renewCheckout, permissions: permissions, parameters: []string{"seen"}},
	}
}

func (k *Koha) listPatronCheckouts(request *request) reply {
	member, exists := k.members.find(request.getPathID())
	if !exists {
		return newNotFoundReply("Patron")
	}
	return newListReply(k, request, k.listOpenLoans(member.ID), checkoutColumns, k.newCheckoutEncoder(request))
}

func (k *Koha) listCheckouts(request *request) reply {
	listsHistory := request.getFlag("checked_in")
	loans := filterRows(k.loans.rows, func(loan *Loan) bool { return isOpen(loan) != listsHistory })
	return newListReply(k, request, loans, checkoutColumns, k.newCheckoutEncoder(request))
}

func (k *Koha) getCheckout(request *request) reply {
	loan, exists := k.loans.find(request.getPathID())
	if !exists {
		return newNotFoundReply("Checkout")
	}
	return newJSONReply(http.StatusOK, k.newCheckoutEncoder(request)(loan))
}

func (k *Koha) getRenewability(request *request) reply {
	loan, exists := k.loans.find(request.getPathID())
	if !exists || !isOpen(loan) {
		return newNotFoundReply("Checkout")
	}
	rules := k.getLoanRules(loan)
	if rules.RenewalRuleMissing {
		return newServerErrorReply(http.StatusInternalServerError)
	}
	code := k.getRenewalError(loan)
	allowsRenewal := code == ""
	if allowsRenewal && loan.AutoRenew {
		code = "auto_renew"
	}
	return newJSONReply(http.StatusOK, struct {
		AllowsRenewal   bool    `json:"allows_renewal"`
		CurrentRenewals int     `json:"current_renewals"`
		MaxRenewals     int     `json:"max_renewals"`
		UnseenRenewals  int     `json:"unseen_renewals"`
		Error           *string `json:"error"`
	}{allowsRenewal, loan.RenewalCount, rules.RenewalsAllowed, 0, toNullable(code)})
}

func (k *Koha) renewCheckout(request *request) reply {
	loan, exists := k.loans.find(request.getPathID())
	if !exists || !isOpen(loan) {
		return newNotFoundReply("Checkout")
	}
	if code := k.getRenewalError(loan); code != "" {
		message := fmt.Sprintf("Renewal not authorized (%s)", code)
		if k.options.Release != ReleaseFork {
			code = ""
		}
		return newErrorReply(http.StatusForbidden, message, code)
	}
	return newJSONReply(http.StatusCreated, k.encodeCheckout(loan)).withCommit(func() reply {
		if !isOpen(loan) {
			return newNotFoundReply("Checkout")
		}
		k.renewLoan(loan)
		return newJSONReply(http.StatusCreated, k.encodeCheckout(loan))
	})
}

func (k *Koha) newCheckoutEncoder(request *request) func(*Loan) checkoutJSON {
	return func(loan *Loan) checkoutJSON {
		encoded := k.encodeCheckout(loan)
		item, _ := k.copies.find(loan.CopyID)
		if request.hasEmbed("item.biblio") {
			encoded.Item = embedRow(item, k.encodeItemWithBiblio)
		} else if request.hasEmbed("item") {
			encoded.Item = embedRow(item, k.encodeItem)
		}
		return encoded
	}
}

func (k *Koha) encodeCheckout(loan *Loan) checkoutJSON {
	encoded := checkoutJSON{
		CheckoutID:      loan.ID,
		PatronID:        loan.MemberID,
		CheckoutDate:    formatTimestamp(loan.getCheckoutTime()),
		DueDate:         formatTimestamp(loan.getDueTime()),
		CheckinDate:     formatTimestamp(loan.getReturnTime()),
		LastRenewedDate: formatTimestamp(loan.renewedAt),
		RenewalsCount:   loan.RenewalCount,
		AutoRenew:       loan.AutoRenew,
	}
	if _, exists := k.copies.find(loan.CopyID); exists {
		encoded.ItemID = toNullable(loan.CopyID)
	}
	return encoded
}
