package httpapi

import (
	"fmt"

	"leselicht/server/internal/domain"
)

// maxPage is the deepest page of any list.
const maxPage = 100

func newInvalidParameterError(name string) error {
	return domain.NewError(domain.CodeInvalidRequest, fmt.Sprintf("Die Angabe „%s“ fehlt oder ist ungültig.", name))
}

// checkItemCount refuses a list parameter that has more than limit items.
func checkItemCount(name string, count, limit int) error {
	if count > limit {
		return domain.NewError(domain.CodeLimitExceeded,
			fmt.Sprintf("Die Angabe „%s“ darf höchstens %d Einträge haben.", name, limit))
	}
	return nil
}

// parsePage returns the page number, which starts at 1.
func parsePage(page *int) (int, error) {
	switch {
	case page == nil:
		return 1, nil
	case *page < 1:
		return 0, newInvalidParameterError("page")
	case *page > maxPage:
		return 0, domain.NewError(domain.CodeLimitExceeded,
			fmt.Sprintf("Es lassen sich höchstens %d Seiten abrufen.", maxPage))
	}
	return *page, nil
}
