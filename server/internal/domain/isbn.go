package domain

import "strings"

var isbnSeparatorRemover = strings.NewReplacer("-", "", " ", "")

// ParseISBN returns an ISBN-10 or ISBN-13, with or without hyphens and spaces, as 13 digits.
// isValid is false for any other text and for a wrong check digit.
func ParseISBN(text string) (isbn string, isValid bool) {
	digits := strings.ToUpper(isbnSeparatorRemover.Replace(text))
	switch {
	case len(digits) == 10 && isNumeric(digits[:9]) && digits[9] == computeISBN10CheckDigit(digits[:9]):
		body := "978" + digits[:9]
		return body + string(computeISBN13CheckDigit(body)), true
	case len(digits) == 13 && (digits[:3] == "978" || digits[:3] == "979") && isNumeric(digits) &&
		digits[12] == computeISBN13CheckDigit(digits[:12]):
		return digits, true
	default:
		return "", false
	}
}

func isNumeric(text string) bool { return strings.Trim(text, "0123456789") == "" }

func computeISBN10CheckDigit(body string) byte {
	sum := 0
	for index := range len(body) {
		sum += (index + 1) * int(body[index]-'0')
	}
	return "0123456789X"[sum%11]
}

func computeISBN13CheckDigit(body string) byte {
	sum := 0
	for index := range len(body) {
		sum += (1 + 2*(index%2)) * int(body[index]-'0')
	}
	return "0987654321"[sum%10]
}
