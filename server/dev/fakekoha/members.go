package fakekoha

import (
	"cmp"
	"fmt"
)

// Privacy is a patron's setting for the loan history.
type Privacy string

// With PrivacyNever a loan moves to the anonymous patron at check-in; older history stays.
const (
	PrivacyDefault Privacy = ""
	PrivacyForever Privacy = "forever"
	PrivacyNever   Privacy = "never"
)

// Member is a Koha patron.
type Member struct {
	ID         ID
	CardNumber string
	UserID     string
	Password   string
	FirstName  string
	Surname    string
	Category   string
	HomeBranch string
	ExpiryDate Date // default: in one year
	Privacy    Privacy
	StaffNotes string

	Restricted       bool
	CardLost         bool
	IncorrectAddress bool
	PasswordExpired  bool
	LoginAttempts    int
}

// Fee is an account line. A negative Amount makes it a credit.
type Fee struct {
	ID           ID
	MemberID     ID
	Amount       Cents
	Paid         Cents  // the settled part of Amount
	Type         string // debit_type or credit_type
	Description  string
	InternalNote string
	Status       string
	Date         Date
	LoanID       ID
	CopyID       ID
}

// AddMember stores a patron.
func (k *Koha) AddMember(member Member) Member {
	defer k.lock()()
	member.ID = k.members.allocateID(member.ID)
	member.CardNumber = cmp.Or(member.CardNumber, fmt.Sprintf("E%06d", member.ID))
	member.UserID = cmp.Or(member.UserID, fmt.Sprintf("user.%d", member.ID))
	member.Password = cmp.Or(member.Password, "correct-password")
	if member.FirstName == "" && member.Surname == "" {
		member.FirstName, member.Surname = "Erika", "Musterfrau"
	}
	member.Category = cmp.Or(member.Category, k.categories[0].ID)
	member.HomeBranch = cmp.Or(member.HomeBranch, k.branches[0].ID)
	member.ExpiryDate = cmp.Or(member.ExpiryDate, k.Today().AddDays(365))
	k.members.insert(member.ID, new(member))
	return member
}

// GetMember returns the current state of a patron.
func (k *Koha) GetMember(id ID) Member {
	defer k.lock()()
	return *k.members.mustFind(id)
}

// FindMember returns the patron with exactly this card number.
func (k *Koha) FindMember(cardNumber string) (Member, bool) {
	defer k.lock()()
	member, exists := findRow(k.members.rows, func(member *Member) bool { return member.CardNumber == cardNumber })
	if !exists {
		return Member{}, false
	}
	return *member, true
}

// UpdateMember edits a patron.
func (k *Koha) UpdateMember(id ID, update func(*Member)) {
	defer k.lock()()
	update(k.members.mustFind(id))
}

// SetPassword sets a new password, which also ends a login lock.
func (k *Koha) SetPassword(id ID, password string) {
	k.UpdateMember(id, func(member *Member) {
		member.Password = password
		member.PasswordExpired = false
		member.LoginAttempts = 0
	})
}

// AddFee stores an account line.
func (k *Koha) AddFee(fee Fee) Fee {
	defer k.lock()()
	return k.addFee(fee)
}

// PayFees settles every open line of a patron.
func (k *Koha) PayFees(memberID ID) {
	defer k.lock()()
	for _, fee := range k.listOpenFees(memberID) {
		fee.Paid = fee.Amount
	}
}

// ListFees returns a patron's open account lines.
func (k *Koha) ListFees(memberID ID) []Fee {
	defer k.lock()()
	return copyRows(k.listOpenFees(memberID))
}

func (k *Koha) addFee(fee Fee) Fee {
	k.members.mustFind(fee.MemberID)
	fee.ID = k.fees.allocateID(fee.ID)
	if fee.Amount < 0 {
		fee.Type = cmp.Or(fee.Type, "CREDIT")
	}
	fee.Type = cmp.Or(fee.Type, "MANUAL")
	fee.Date = cmp.Or(fee.Date, k.Today())
	k.fees.insert(fee.ID, new(fee))
	return fee
}

// chargeFee stores nothing for an amount of zero.
func (k *Koha) chargeFee(fee Fee) {
	if fee.Amount > 0 {
		k.addFee(fee)
	}
}

func (k *Koha) listOpenFees(memberID ID) []*Fee {
	return filterRows(k.fees.rows, func(fee *Fee) bool { return fee.MemberID == memberID && fee.Paid != fee.Amount })
}

func (k *Koha) getBalance(memberID ID) Cents {
	var balance Cents
	for _, fee := range k.listOpenFees(memberID) {
		balance += fee.Amount - fee.Paid
	}
	return balance
}

func (k *Koha) isExpired(member *Member) bool {
	return member.ExpiryDate < k.Today()
}
