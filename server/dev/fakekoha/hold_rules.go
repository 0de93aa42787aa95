package fakekoha

import (
	"cmp"
	"slices"
)

// getPatronHoldError returns the code of a 409 reply, or "".
func (k *Koha) getPatronHoldError(member *Member) string {
	preferences := k.preferences
	switch {
	case k.options.Release == Release2411:
		return ""
	case preferences.BlockExpiredHolds && k.isExpired(member):
		return "expired"
	case preferences.MaxOutstanding > 0 && k.getBalance(member.ID) > preferences.MaxOutstanding:
		return "debt_limit"
	case member.IncorrectAddress:
		return "bad_address"
	case member.CardLost:
		return "card_lost"
	case member.Restricted:
		return "restricted"
	case preferences.MaxReserves > 0 && len(k.listMemberHolds(member.ID)) >= preferences.MaxReserves:
		return "hold_limit"
	}
	return ""
}

// getRuleHoldError returns the code of a 403 reply, or "". Like Koha, it
// accepts suppressed titles and copies that are lost, hidden, not for loan or
// on the shelf.
func (k *Koha) getRuleHoldError(hold *Hold) string {
	rules := k.getHoldRules(hold)
	memberHolds := k.listMemberHolds(hold.MemberID)
	holdLimit := k.getCategory(k.members.mustFind(hold.MemberID).Category).ReservesAllowed
	hasTitleOnLoan := slices.ContainsFunc(k.listOpenLoans(hold.MemberID), func(loan *Loan) bool { return loan.TitleID == hold.TitleID })
	hasCopyOnHold := hold.CopyID != 0 && slices.ContainsFunc(memberHolds, func(other *Hold) bool { return other.CopyID == hold.CopyID })

	switch {
	case hasTitleOnLoan && k.preferences.BlockHoldsOnPossessions:
		return "alreadypossession"
	case hasCopyOnHold:
		return "itemAlreadyOnHold"
	case rules.HoldsForbidden:
		return "noReservesAllowed"
	case k.countRecordHolds(hold) >= rules.HoldsPerRecord:
		return "tooManyHoldsForThisRecord"
	case holdLimit > 0 && len(memberHolds) >= holdLimit:
		return "tooManyReserves"
	}
	return ""
}

// listCandidates returns the copies that could fill a hold.
func (k *Koha) listCandidates(hold *Hold) []*Copy {
	if hold.CopyID != 0 {
		return []*Copy{k.copies.mustFind(hold.CopyID)}
	}
	return k.titles.mustFind(hold.TitleID).copies
}

// getHoldRules returns the rules of the first candidate that permits holds.
func (k *Koha) getHoldRules(hold *Hold) ItemType {
	for _, item := range k.listCandidates(hold) {
		if rules := k.getItemType(item.ItemType); !rules.HoldsForbidden {
			return rules
		}
	}
	return ItemType{HoldsForbidden: true}
}

func (k *Koha) countRecordHolds(hold *Hold) int {
	return len(filterRows(k.listTitleHolds(hold.TitleID), func(other *Hold) bool { return other.MemberID == hold.MemberID }))
}

// isChargedOnPlacement applies HoldFeeMode to a hold that is already stored.
func (k *Koha) isChargedOnPlacement(hold *Hold) bool {
	// 26.05.0 finds no holdable copy, and so no fee, once holds_per_record is used up.
	if k.options.Release == Release2605 && hold.CopyID == 0 && k.countRecordHolds(hold) >= k.getHoldRules(hold).HoldsPerRecord {
		return false
	}
	isOnShelf := slices.ContainsFunc(k.titles.mustFind(hold.TitleID).copies, k.countsAsOnShelf)
	hasOtherHold := slices.ContainsFunc(k.listTitleHolds(hold.TitleID), func(other *Hold) bool { return other.MemberID != hold.MemberID })

	switch cmp.Or(k.preferences.HoldFeeMode, HoldFeeNotAlways) {
	case HoldFeeWhenPlaced:
		return true
	case HoldFeeNotAlways:
		return !isOnShelf && hasOtherHold
	case HoldFeeIssuedOrReserved:
		return !isOnShelf || hasOtherHold
	default:
		return false
	}
}

func (k *Koha) countsAsOnShelf(item *Copy) bool {
	isUnlendable := item.Lost || item.Withdrawn || item.NotForLoan != 0 || item.Damaged && k.preferences.BlockHoldsOnDamagedItems
	if k.options.Release == ReleaseFork && isUnlendable {
		return false
	}
	return item.openLoan == nil
}

// getHoldFee returns nil where no fee is configured.
func (k *Koha) getHoldFee(categoryID, itemTypeID string) *Cents {
	if fee := k.getItemType(itemTypeID).HoldFee; fee != nil && k.options.Release == Release2605 {
		return fee
	}
	return k.getCategory(categoryID).HoldFee
}

// chargeHoldFee charges the highest fee of the candidates. The debit names no hold.
func (k *Koha) chargeHoldFee(hold *Hold) {
	var amount Cents
	for _, item := range k.listCandidates(hold) {
		if fee := k.getHoldFee(k.members.mustFind(hold.MemberID).Category, item.ItemType); fee != nil {
			amount = max(amount, *fee)
		}
	}
	k.chargeFee(Fee{MemberID: hold.MemberID, Amount: amount, Type: "RESERVE", Description: k.titles.mustFind(hold.TitleID).Title})
}
