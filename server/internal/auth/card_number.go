package auth

import (
	"regexp"
	"strings"
	"unicode"

	"leselicht/server/internal/domain"
)

var (
	cardNumberPattern = regexp.MustCompile(`^[A-Za-z0-9]{4,20}$`)

	errInvalidCardNumber = domain.NewError(domain.CodeInvalidRequest,
		"Die Ausweisnummer muss aus 4 bis 20 Buchstaben oder Ziffern bestehen.")
)

// parseCardNumber drops spaces and the invisible characters that pasted text carries.
func parseCardNumber(input string) (string, error) {
	cardNumber := strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, input)
	if !cardNumberPattern.MatchString(cardNumber) {
		return "", errInvalidCardNumber
	}
	return cardNumber, nil
}

func (s *Service) hashCardNumber(cardNumber string) []byte {
	return s.computeHash("card", strings.ToUpper(cardNumber))
}
