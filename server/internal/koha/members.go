package koha

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"net/url"
	"strings"

	"leselicht/server/internal/domain"
)

// privacyNeverKeepHistory is the patron's privacy setting under which Koha anonymizes a loan on return.
const privacyNeverKeepHistory = 2

type patron struct {
	ID            int64       `json:"patron_id"`
	CardNumber    string      `json:"cardnumber"`
	FirstName     string      `json:"firstname"`
	PreferredName string      `json:"preferred_name"`
	Surname       string      `json:"surname"`
	CategoryID    string      `json:"category_id"`
	LibraryID     string      `json:"library_id"`
	ExpiryDate    domain.Date `json:"expiry_date"`
	Expired       bool        `json:"expired"`
	Restricted    bool        `json:"restricted"`
	CardLost      bool        `json:"patron_card_lost"`
	BadAddress    bool        `json:"incorrect_address"`
	Privacy       int         `json:"privacy"`
}

func (p patron) toMember() domain.Member {
	name := strings.TrimSpace(cmp.Or(p.PreferredName, p.FirstName) + " " + p.Surname)
	return domain.Member{
		ID:               formatID(p.ID),
		CardNumber:       p.CardNumber,
		DisplayName:      cmp.Or(name, p.CardNumber),
		CategoryID:       p.CategoryID,
		HomeBranchID:     p.LibraryID,
		ExpiryDate:       p.ExpiryDate,
		Expired:          p.Expired,
		Blocked:          p.Restricted,
		CardLost:         p.CardLost,
		AddressInvalid:   p.BadAddress,
		KeepsLoanHistory: p.Privacy != privacyNeverKeepHistory,
	}
}

// AuthenticateMember implements domain.MemberDirectory.
func (c *Client) AuthenticateMember(ctx context.Context, cardNumber, password string) (domain.Member, error) {
	call := apiCall{
		method: http.MethodPost,
		path:   "/auth/password/validation",
		body:   map[string]string{"identifier": cardNumber, "password": password},
	}
	identity, err := fetchObject[patron](ctx, c, call)
	if err != nil {
		return domain.Member{}, translateLoginError(err)
	}
	if identity.ID == 0 {
		return domain.Member{}, call.newOutage(errors.New("reply holds no patron_id"))
	}
	// Koha tries the identifier as a user name first, and that can belong to another patron.
	if !strings.EqualFold(identity.CardNumber, cardNumber) {
		return domain.Member{}, domain.ErrInvalidCredentials
	}
	member, err := c.GetMember(ctx, formatID(identity.ID))
	if errors.Is(err, domain.ErrMemberNotFound) {
		return domain.Member{}, call.newOutage(errors.New(
			"a validated patron is not visible; the service account needs view_borrower_infos_from_any_libraries"))
	}
	return member, err
}

func translateLoginError(err error) error {
	refusal, isRefusal := getAPIError(err, http.StatusBadRequest)
	switch {
	case isRefusal && refusal.message == "Validation failed":
		return domain.ErrInvalidCredentials
	case isRefusal && refusal.message == "Password expired":
		return domain.ErrPasswordExpired
	default:
		return err
	}
}

// FindMember implements domain.MemberDirectory.
func (c *Client) FindMember(ctx context.Context, cardNumber string) (domain.Member, error) {
	patrons, err := fetchList[patron](ctx, c, apiCall{path: "/patrons", query: newFilter("cardnumber", cardNumber)})
	if err != nil {
		return domain.Member{}, err
	}
	for _, candidate := range patrons {
		if strings.EqualFold(candidate.CardNumber, cardNumber) {
			return candidate.toMember(), nil
		}
	}
	return domain.Member{}, domain.ErrMemberNotFound
}

// GetMember implements domain.AccountReader.
func (c *Client) GetMember(ctx context.Context, memberID string) (domain.Member, error) {
	call := apiCall{path: buildPatronPath(memberID, "")}
	record, err := fetchObject[patron](ctx, c, call)
	if err != nil {
		return domain.Member{}, translatePatronError(err)
	}
	if formatID(record.ID) != memberID {
		return domain.Member{}, call.newOutage(errors.New("reply describes another patron_id"))
	}
	return record.toMember(), nil
}

// buildPatronPath returns a path below one patron. Unlike ?patron_id=, these routes match the id exactly.
func buildPatronPath(memberID, suffix string) string {
	return "/patrons/" + url.PathEscape(memberID) + suffix
}

func translatePatronError(err error) error {
	if hasStatus(err, http.StatusNotFound) {
		return domain.ErrMemberNotFound
	}
	return err
}
