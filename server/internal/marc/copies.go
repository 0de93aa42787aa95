package marc

import (
	"cmp"
	"fmt"

	"leselicht/server/internal/domain"
)

// mapCopies maps the copies in 952. It omits withdrawn ($0) and lost ($1) copies.
func mapCopies(record Record, titleID string) []domain.Copy {
	var copies []domain.Copy
	defaultItemType := record.getValue("942", 'c')
	for field := range record.getFields("952") {
		branchID := cmp.Or(field.getValue('b'), field.getValue('a'))
		if branchID == "" || isFlagSet(field.getValue('0')) || isFlagSet(field.getValue('1')) {
			continue
		}
		copyID := field.getValue('p')
		if copyID == "" {
			copyID = fmt.Sprintf("%s-%d", titleID, len(copies)+1)
		}
		dueDate := parseDatePrefix(field.getValue('q'))
		copies = append(copies, domain.Copy{
			ID:        copyID,
			BranchID:  branchID,
			ShelfMark: cleanText(field.getValue('o')),
			Volume:    cleanText(field.getValue('h')),
			ItemType:  cmp.Or(field.getValue('y'), defaultItemType),
			Status:    getCopyStatus(field),
			DueDate:   dueDate,
		})
	}
	return copies
}

// getCopyStatus reads the due date ($q) and the flags damaged ($4), restricted ($5) and not for loan ($7).
func getCopyStatus(field Field) domain.CopyStatus {
	switch {
	case field.getValue('q') != "":
		return domain.CopyOnLoan
	case isFlagSet(field.getValue('4')) || isFlagSet(field.getValue('5')) || isFlagSet(field.getValue('7')):
		return domain.CopyNotLendable
	default:
		return domain.CopyAvailable
	}
}

// parseDatePrefix returns the YYYY-MM-DD date with which text starts, or "".
func parseDatePrefix(text string) domain.Date {
	if text == "" {
		return ""
	}
	date, err := domain.ParseDate(getPositions(text, 0, len("YYYY-MM-DD")))
	if err != nil {
		return ""
	}
	return date
}
