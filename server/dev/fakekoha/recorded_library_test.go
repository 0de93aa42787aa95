package fakekoha_test

import (
	"cmp"
	"fmt"

	"leselicht/server/dev/fakekoha"
)

const recordedPassword = "<password>"

// addRecordedLibrary builds the state that most recordings started from.
func addRecordedLibrary(koha *fakekoha.Koha) {
	koha.UpdatePreferences(func(preferences *fakekoha.Preferences) {
		*preferences = fakekoha.Preferences{
			HoldFeeMode: fakekoha.HoldFeeWhenPlaced, FailedLoginAttempts: 3, MaxOutstanding: 1000, FineNoRenewals: 1000,
			BlockExpiredHolds: true, BlockHoldsOnPossessions: true, OAIMaxCount: 4,
		}
	})
	koha.UpdateItemType("DVD", func(rules *fakekoha.ItemType) {
		rules.LoanDays, rules.RenewalsAllowed, rules.NoRenewalBeforeDays = 7, 1, 3
	})
	koha.UpdateItemType("ZS", func(rules *fakekoha.ItemType) { rules.HoldsForbidden = true })
	koha.UpdateItemType("EBOOK", func(rules *fakekoha.ItemType) { rules.NotForLoan = true })
	addRecordedMembers(koha)
	addRecordedTitles(koha)
	addRecordedCopies(koha)
	addRecordedCirculation(koha)
}

func addRecordedMembers(koha *fakekoha.Koha) {
	for _, member := range []fakekoha.Member{
		{ID: 1},
		{ID: 4, CardNumber: "E100001", UserID: "erika.musterfrau"},
		{ID: 5, CardNumber: "K100002", UserID: "jonas.musterfrau", FirstName: "Jonas", Surname: "Musterfrau", Category: "KIND", HomeBranch: "NORD"},
		{ID: 6, CardNumber: "E100003", UserID: "anton.abgelaufen", FirstName: "Anton", Surname: "Abgelaufen", ExpiryDate: "2026-10-31"},
		{ID: 7, CardNumber: "E100004", UserID: "gerda.gesperrt", FirstName: "Gerda", Surname: "Gesperrt", Restricted: true},
		{ID: 8, CardNumber: "E100005", UserID: "lena.blockiert", FirstName: "Lena", Surname: "Blockiert", LoginAttempts: 3},
		{ID: 9, CardNumber: "E100006", UserID: "volker.verloren", FirstName: "Volker", Surname: "Verloren", CardLost: true},
		{ID: 10},
		{ID: 11},
		{ID: 12},
		{ID: 13, CardNumber: "E100010", PasswordExpired: true},
		{ID: 14, IncorrectAddress: true},
		{ID: 15, CardNumber: "E100012"},
		{ID: 16, CardNumber: "E100013", UserID: "E100012"},
		{ID: 17, CardNumber: "E100014"},
		{ID: 18},
	} {
		member.Category = cmp.Or(member.Category, "ERW")
		member.Password, member.ExpiryDate = recordedPassword, cmp.Or(member.ExpiryDate, "2028-12-31")
		koha.AddMember(member)
	}
}

func addRecordedTitles(koha *fakekoha.Koha) {
	for index, title := range []fakekoha.Title{
		{Title: "Nebel über dem Mühlbach"},
		{Title: "Die Gärten von Süderholm", Author: "Weiß, Anke", Year: 2017, ISBN: "9783999900025"},
		{Title: "Straße der Kraniche", Author: "Özdemir, Leyla", Year: 2018, ISBN: "9783999900032", ItemType: "HOERBUCH"},
		{Title: "Der letzte Leuchtturm", Year: 2019, ISBN: "9783999900049", ItemType: "DVD"},
		{Title: "Winterfähre", Author: "Hansen, Ole", Year: 2020, ISBN: "9783999900056"},
		{Title: "Brot backen ohne Eile", Author: "Krüger, Maren", Year: 2021, ISBN: "9783999900063"},
		{Title: "Das Echo der Stadt", Author: "Lindner, Tom", Year: 2022, ISBN: "9783999900070", ItemType: "BEST"},
		{Title: "Garten heute", Year: 2023, ISBN: "9783999900087", ItemType: "ZS"},
		{Title: "Sommer in Altwarp", Author: "Vogt, Ines", Year: 2024, ISBN: "9783999900094"},
		{Title: "Atlas der kleinen Inseln", Author: "Roth, Emil", Year: 2015, ISBN: "9783999900100"},
		{Title: "Lieder vom Fluss", Author: "Chor Musterstadt", Year: 2016, ISBN: "9783999900117", ItemType: "CD"},
		{Title: "Die Uhrmacherin", Author: "Falk, Rita", Year: 2017, ISBN: "9783999900124"},
		{},
		{ItemType: "EBOOK"},
		{Title: "Unterdrückter Titel", Author: "Amt, Otto", Year: 2020, ISBN: "9783999900155", Suppressed: true},
		{}, {}, {}, {},
		{Title: "Hafenlichter", Author: "Hansen, Ole", Year: 2015, ISBN: "9783999900209"},
	} {
		title.ID = fakekoha.ID(index + 1)
		koha.AddTitle(title)
	}
}

func addRecordedCopies(koha *fakekoha.Koha) {
	for _, item := range []fakekoha.Copy{
		{ID: 1, TitleID: 1},
		{ID: 2, TitleID: 1},
		{ID: 3, TitleID: 1, HomeBranch: "NORD", TransferTo: "ZB"},
		{ID: 4, TitleID: 1},
		{ID: 5, TitleID: 1, NotForLoan: 1},
		{ID: 6, TitleID: 1, Lost: true},
		{ID: 7, TitleID: 1, Withdrawn: true},
		{ID: 8, TitleID: 1, Hidden: true, Location: "STAFF", InternalNote: "Interne Notiz"},
		{ID: 9, TitleID: 1, Damaged: true},
		{ID: 10, TitleID: 1, NotForLoan: -1},
		{ID: 11, TitleID: 1, TransferTo: "NORD", TransferPending: true},
		{ID: 12, TitleID: 1, ItemType: "PRAES"},
		{ID: 13, TitleID: 2}, {ID: 14, TitleID: 3}, {ID: 15, TitleID: 4}, {ID: 16, TitleID: 5},
		{ID: 17, TitleID: 6}, {ID: 18, TitleID: 7}, {ID: 19, TitleID: 8}, {ID: 21, TitleID: 9},
		{ID: 22, TitleID: 10}, {ID: 23, TitleID: 11, HomeBranch: "NORD"}, {ID: 24, TitleID: 12},
		{ID: 25, TitleID: 13}, {ID: 26, TitleID: 15}, {ID: 27, TitleID: 16, Hidden: true, Location: "STAFF"},
		{ID: 28, TitleID: 17, NotForLoan: 1}, {ID: 29, TitleID: 18, Lost: true},
		{ID: 30, TitleID: 19}, {ID: 31, TitleID: 19}, {ID: 32, TitleID: 20},
		{ID: 83, TitleID: 20}, {ID: 85, TitleID: 20}, {ID: 87, TitleID: 20}, {ID: 91, TitleID: 20},
	} {
		item.Barcode = fmt.Sprintf("M%03d%02d", item.TitleID, len(koha.ListCopies(item.TitleID))+1)
		item.Location = cmp.Or(item.Location, "GEN")
		koha.AddCopy(item)
	}
}

func addRecordedCirculation(koha *fakekoha.Koha) {
	for _, loan := range []fakekoha.Loan{
		{ID: 1, MemberID: 11, CopyID: 2, DueDate: "2027-01-21"},
		{ID: 2, MemberID: 4, CopyID: 13, DueDate: "2027-01-13"},
		{ID: 3, MemberID: 4, CopyID: 14, DueDate: "2027-01-16", RenewalCount: 2},
		{ID: 4, MemberID: 4, CopyID: 15, DueDate: "2027-01-17"},
		{ID: 5, MemberID: 4, CopyID: 16, DueDate: "2027-01-19"},
		{ID: 6, MemberID: 4, CopyID: 17, DueDate: "2027-01-06"},
		{ID: 7, MemberID: 4, CopyID: 18, DueDate: "2027-01-23"},
		{ID: 8, MemberID: 4, CopyID: 19, DueDate: "2027-01-15"},
		{ID: 9, MemberID: 11, CopyID: 21, DueDate: "2027-01-20"},
		{ID: 10, MemberID: 11, CopyID: 24, DueDate: "2027-01-20"},
		{ID: 36, MemberID: 6, CopyID: 83, DueDate: "2027-01-14"},
		{ID: 37, MemberID: 7, CopyID: 85, DueDate: "2027-01-14"},
		{ID: 38, MemberID: 10, CopyID: 87, DueDate: "2027-01-14"},
		{ID: 40, MemberID: 5, CopyID: 31, DueDate: "2027-01-14"},
		{ID: 41, MemberID: 11, CopyID: 91, CheckoutDate: "2027-06-02", DueDate: "2027-06-30"},
	} {
		koha.AddLoan(loan)
	}
	for index := range 25 {
		item := koha.AddCopy(fakekoha.Copy{ID: fakekoha.ID(33 + 2*index), TitleID: 20})
		dueDate := koha.Today().AddDays(3 + index)
		koha.AddLoan(fakekoha.Loan{ID: fakekoha.ID(11 + index), MemberID: 12, CopyID: item.ID, DueDate: dueDate})
	}
	for _, hold := range []fakekoha.Hold{
		{ID: 1, MemberID: 11, CopyID: 4, Status: fakekoha.HoldWaiting},
		{ID: 2, MemberID: 11, TitleID: 5},
		{ID: 3, MemberID: 5, TitleID: 9},
		{ID: 4, MemberID: 4, TitleID: 9},
		{ID: 5, MemberID: 4, CopyID: 22, Status: fakekoha.HoldWaiting},
		{ID: 6, MemberID: 4, CopyID: 23, Status: fakekoha.HoldInTransit},
		{ID: 7, MemberID: 4, TitleID: 12, PickupBranch: "NORD", Suspended: true, SuspendedUntil: "2027-01-31"},
		{ID: 8, MemberID: 4, CopyID: 32, Status: fakekoha.HoldProcessing},
	} {
		koha.AddHold(hold)
	}
	for _, fee := range []fakekoha.Fee{
		{ID: 2, MemberID: 4, Amount: 200, Paid: 70, Type: "RENT", LoanID: 7, CopyID: 18},
		{ID: 3, MemberID: 4, Amount: 250, Type: "OVERDUE", Description: "Brot backen ohne Eile 06/01/2027", Status: "UNRETURNED", LoanID: 6, CopyID: 17},
		{ID: 5, MemberID: 4, Amount: 100, Type: "RESERVE", Description: "Sommer in Altwarp"},
		{ID: 6, MemberID: 4, Amount: 100, Type: "RESERVE", Description: "Atlas der kleinen Inseln"},
		{ID: 7, MemberID: 4, Amount: 100, Type: "RESERVE", Description: "Lieder vom Fluss"},
		{ID: 8, MemberID: 4, Amount: 100, Type: "RESERVE", Description: "Die Uhrmacherin"},
		{ID: 9, MemberID: 4, Amount: 100, Type: "RESERVE", Description: "Hafenlichter"},
		{ID: 11, MemberID: 10, Amount: 2490, Description: "Ersatz Spielanleitung", InternalNote: "Interner Vermerk"},
		{ID: 12, MemberID: 5, Amount: -300},
	} {
		koha.AddFee(fee)
	}
}
