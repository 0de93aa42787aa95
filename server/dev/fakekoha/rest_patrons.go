package fakekoha

import "net/http"

type patronJSON struct {
	PatronID         ID     `json:"patron_id"`
	CardNumber       string `json:"cardnumber"`
	UserID           string `json:"userid"`
	FirstName        string `json:"firstname"`
	PreferredName    string `json:"preferred_name"`
	Surname          string `json:"surname"`
	CategoryID       string `json:"category_id"`
	LibraryID        string `json:"library_id"`
	ExpiryDate       Date   `json:"expiry_date"`
	Expired          bool   `json:"expired"`
	Restricted       bool   `json:"restricted"`
	CardLost         bool   `json:"patron_card_lost"`
	IncorrectAddress bool   `json:"incorrect_address"`
	LoginAttempts    int    `json:"login_attempts"`
	Privacy          int    `json:"privacy"`
	StaffNotes       string `json:"staff_notes"`
}

type accountLineJSON struct {
	AccountLineID     ID      `json:"account_line_id"`
	PatronID          ID      `json:"patron_id"`
	Amount            Cents   `json:"amount"`
	AmountOutstanding Cents   `json:"amount_outstanding"`
	DebitType         *string `json:"debit_type"`
	CreditType        *string `json:"credit_type"`
	Description       string  `json:"description"`
	InternalNote      string  `json:"internal_note"`
	Status            *string `json:"status"`
	Date              *string `json:"date"`
	CheckoutID        *ID     `json:"checkout_id"`
	ItemID            *ID     `json:"item_id"`
}

type accountLinesJSON struct {
	Total Cents             `json:"total"`
	Lines []accountLineJSON `json:"lines"`
}

var privacyCodes = map[Privacy]int{PrivacyForever: 0, PrivacyDefault: 1, PrivacyNever: 2}

var patronColumns = columns[Member]{
	"patron_id":  func(member *Member) cell { return newIDCell(member.ID) },
	"cardnumber": func(member *Member) cell { return newTextCell(member.CardNumber) },
	"userid":     func(member *Member) cell { return newTextCell(member.UserID) },
	"library_id": func(member *Member) cell { return newTextCell(member.HomeBranch) },
}

func (k *Koha) describePatronEndpoints() map[Route]endpoint {
	return map[Route]endpoint{
		RoutePatrons: {
			handle:      k.listPatrons,
			permissions: []Permission{PermissionListBorrowers},
			isList:      true,
			parameters:  []string{"patron_id", "cardnumber", "userid", "library_id"},
		},
		RoutePatron:  {handle: k.getPatron, permissions: []Permission{permissionReadBorrower}},
		RouteAccount: {handle: k.getAccount, permissions: []Permission{PermissionEditBorrowers, PermissionUpdateCharges}},
	}
}

func (k *Koha) listPatrons(request *request) reply {
	return newListReply(k, request, filterRows(k.members.rows, k.isPatronVisible), patronColumns, k.encodePatron)
}

func (k *Koha) getPatron(request *request) reply {
	member, exists := k.members.find(request.getPathID())
	if !exists || !k.isPatronVisible(member) {
		return newNotFoundReply("Patron")
	}
	return newJSONReply(http.StatusOK, k.encodePatron(member))
}

func (k *Koha) isPatronVisible(member *Member) bool {
	return member.HomeBranch == k.branches[0].ID || k.hasPermission(PermissionViewAnyBorrower)
}

func (k *Koha) getAccount(request *request) reply {
	member, exists := k.members.find(request.getPathID())
	if !exists {
		return newNotFoundReply("Patron")
	}
	debits := accountLinesJSON{Lines: []accountLineJSON{}}
	credits := accountLinesJSON{Lines: []accountLineJSON{}}
	for _, fee := range k.listOpenFees(member.ID) {
		line, group := encodeAccountLine(fee), &debits
		if fee.Amount < 0 {
			group = &credits
		}
		group.Lines = append(group.Lines, line)
		group.Total += line.AmountOutstanding
	}
	return newJSONReply(http.StatusOK, struct {
		Balance Cents            `json:"balance"`
		Debits  accountLinesJSON `json:"outstanding_debits"`
		Credits accountLinesJSON `json:"outstanding_credits"`
	}{debits.Total + credits.Total, debits, credits})
}

func (k *Koha) encodePatron(member *Member) patronJSON {
	return patronJSON{
		PatronID:         member.ID,
		CardNumber:       member.CardNumber,
		UserID:           member.UserID,
		FirstName:        member.FirstName,
		PreferredName:    member.FirstName,
		Surname:          member.Surname,
		CategoryID:       member.Category,
		LibraryID:        member.HomeBranch,
		ExpiryDate:       member.ExpiryDate,
		Expired:          k.isExpired(member),
		Restricted:       member.Restricted,
		CardLost:         member.CardLost,
		IncorrectAddress: member.IncorrectAddress,
		LoginAttempts:    member.LoginAttempts,
		Privacy:          privacyCodes[member.Privacy],
		StaffNotes:       member.StaffNotes,
	}
}

func encodeAccountLine(fee *Fee) accountLineJSON {
	line := accountLineJSON{
		AccountLineID:     fee.ID,
		PatronID:          fee.MemberID,
		Amount:            fee.Amount,
		AmountOutstanding: fee.Amount - fee.Paid,
		DebitType:         &fee.Type,
		Description:       fee.Description,
		InternalNote:      fee.InternalNote,
		Status:            toNullable(fee.Status),
		Date:              formatTimestamp(fee.Date.toTimestamp(deskHour, deskMinute)),
		CheckoutID:        toNullable(fee.LoanID),
		ItemID:            toNullable(fee.CopyID),
	}
	if fee.Amount < 0 {
		line.DebitType, line.CreditType = nil, &fee.Type
	}
	return line
}
