package koha

import (
	"cmp"

	"leselicht/server/internal/domain"
)

const (
	reasonRenewalLimit   = "Die Höchstzahl an Verlängerungen ist erreicht."
	reasonRenewalTooSoon = "Eine Verlängerung ist erst näher am Rückgabedatum möglich."
	reasonRenewalDebt    = "Wegen offener Gebühren ist keine Verlängerung möglich."
	reasonRenewalAtDesk  = "Diese Ausleihe kann nur in der Bibliothek verlängert werden."
	reasonAutoRenewal    = "Diese Ausleihe wird automatisch verlängert."

	reasonReservationLimit = "Sie haben die Höchstzahl an Vorbestellungen erreicht."
	reasonOtherBranch      = "Dieser Titel kann mit Ihrem Ausweis nicht von einem anderen Standort vorbestellt werden."
)

var renewalRefusalReasons = map[string]string{
	"too_many":                    reasonRenewalLimit,
	"too_soon":                    reasonRenewalTooSoon,
	"on_reserve":                  "Von einer anderen Person vorbestellt.",
	"overdue":                     "Wegen überfälliger Medien ist keine Verlängerung möglich.",
	"restriction":                 domain.ReasonCardBlocked,
	"item_denied_renewal":         "Dieses Medium kann nicht verlängert werden.",
	"too_much_owing":              reasonRenewalDebt,
	"too_unseen":                  "Bitte legen Sie das Medium zum Verlängern in der Bibliothek vor.",
	"recalled":                    "Die Bibliothek hat dieses Medium zurückgefordert.",
	"booked":                      "Dieses Medium ist im Anschluss von einer anderen Person gebucht.",
	"onsite_checkout":             "Eine Ausleihe zur Nutzung vor Ort kann nicht verlängert werden.",
	"no_item":                     reasonRenewalAtDesk,
	"no_checkout":                 domain.ReasonLoanNotFound,
	"item_issued_to_other_patron": domain.ReasonLoanNotFound,
	"auto_too_soon":               reasonRenewalTooSoon,
	"auto_too_late":               "Die längste mögliche Leihdauer ist erreicht.",
	"auto_account_expired":        domain.ReasonCardExpired,
	"auto_too_much_oweing":        reasonRenewalDebt,
	"auto_too_much_owing":         reasonRenewalDebt,
	"auto_renew":                  reasonAutoRenewal,
	"auto_renew_final":            reasonAutoRenewal,
	"auto_unseen_final":           reasonAutoRenewal,
}

var holdRefusalReasons = map[string]string{
	"restricted":                     domain.ReasonCardBlocked,
	"expired":                        domain.ReasonCardExpired,
	"card_lost":                      domain.ReasonCardLost,
	"bad_address":                    domain.ReasonAddressInvalid,
	"debt_limit":                     "Wegen offener Gebühren ist keine Vorbestellung möglich.",
	"hold_limit":                     reasonReservationLimit,
	"tooManyReserves":                reasonReservationLimit,
	"tooManyReservesToday":           "Für heute haben Sie die Höchstzahl an Vorbestellungen erreicht.",
	"tooManyHoldsForThisRecord":      "Weitere Vorbestellungen sind für diesen Titel nicht möglich.",
	"noReservesAllowed":              "Dieser Titel kann mit Ihrem Ausweis nicht vorbestellt werden.",
	"alreadypossession":              "Sie haben diesen Titel bereits ausgeliehen.",
	"ageRestricted":                  "Dieser Titel hat eine Altersbeschränkung.",
	"damaged":                        "Dieses Exemplar ist beschädigt und kann nicht vorbestellt werden.",
	"notReservable":                  domain.ReasonNotReservable,
	"itemAlreadyOnHold":              "Sie haben dieses Exemplar bereits vorbestellt.",
	"recall":                         "Sie haben diesen Titel bereits zurückfordern lassen.",
	"cannotReserveFromOtherBranches": reasonOtherBranch,
	"branchNotInHoldGroup":           reasonOtherBranch,
	"pickupNotInHoldGroup":           domain.ReasonPickupBranchInvalid,
	"cannotBeTransferred":            domain.ReasonPickupBranchInvalid,
	"libraryNotFound":                domain.ReasonPickupBranchInvalid,
	"libraryNotPickupLocation":       domain.ReasonPickupBranchInvalid,
}

var debitLabels = map[string]string{
	"OVERDUE":          "Säumnisgebühr",
	"RESERVE":          "Vorbestellgebühr",
	"RESERVE_EXPIRED":  "Vorbestellung nicht abgeholt",
	"RENT":             "Leihgebühr",
	"RENT_DAILY":       "Leihgebühr",
	"RENT_RENEW":       "Leihgebühr für Verlängerung",
	"RENT_DAILY_RENEW": "Leihgebühr für Verlängerung",
	"LOST":             "Medienersatz",
	"PROCESSING":       "Bearbeitungsgebühr",
	"ACCOUNT":          "Anmeldegebühr",
	"ACCOUNT_RENEW":    "Verlängerung des Ausweises",
	"NEW_CARD":         "Ersatzausweis",
	"ARTICLE_REQUEST":  "Aufsatzbestellung",
	"PAYOUT":           "Auszahlung",
	"VOID":             "Stornierte Zahlung",
	"CLAIM_LEVEL1":     "1. Mahnung",
	"CLAIM_LEVEL2":     "2. Mahnung",
	"CLAIM_LEVEL3":     "3. Mahnung",
	"CLAIM_LEVEL4":     "4. Mahnung",
	"CLAIM_LEVEL5":     "5. Mahnung",
	"NOTIFICATION":     "Benachrichtigungsgebühr",
}

func getRenewalRefusalReason(code string) string {
	return cmp.Or(renewalRefusalReasons[code], reasonRenewalAtDesk)
}

func getHoldRefusalReason(code string) string {
	return cmp.Or(holdRefusalReasons[code], domain.ReasonNotReservable)
}

// getDebitLabel has a fallback for MANUAL and for the codes that a library adds, whose labels no route lists.
func getDebitLabel(debitType string) string {
	return cmp.Or(debitLabels[debitType], "Sonstige Gebühr")
}
