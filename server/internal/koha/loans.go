package koha

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"

	"leselicht/server/internal/domain"
)

// maxIDsPerFilter keeps a URL well below the 8 kB that web servers accept.
const maxIDsPerFilter = 200

var errForeignRow = errors.New("reply holds a row of another patron")

type checkout struct {
	ID            int64     `json:"checkout_id"`
	PatronID      int64     `json:"patron_id"`
	CheckoutDate  time.Time `json:"checkout_date"`
	DueDate       time.Time `json:"due_date"`
	CheckinDate   time.Time `json:"checkin_date"`
	RenewalsCount int       `json:"renewals_count"`
	// Item is empty for a returned loan whose item has been deleted.
	Item struct {
		BiblioID int64         `json:"biblio_id"`
		ItemType string        `json:"effective_item_type_id"`
		Volume   string        `json:"serial_issue_number"`
		Biblio   biblioSummary `json:"biblio"`
	} `json:"item"`
}

type biblioSummary struct {
	Title      string `json:"title"`
	Author     string `json:"author"`
	Suppressed bool   `json:"opac_suppressed"`
}

// getTitle removes the ISBD punctuation that ends a MARC subfield, and the marks around a leading article.
func (b biblioSummary) getTitle() string {
	return strings.TrimRight(strings.NewReplacer("\u0098", "", "\u009c", "", "¬", "").Replace(b.Title), " /:;=")
}

type itemTypeCharges struct {
	ID           string     `json:"item_type_id"`
	RentalCharge euroAmount `json:"rentalcharge"`
	DailyCharge  euroAmount `json:"daily_rental_charge"`
	HourlyCharge euroAmount `json:"hourly_rental_charge"`
}

// dependsOnLoanPeriod reports whether the charge follows from a due date that Koha computes only on renewal.
func (t itemTypeCharges) dependsOnLoanPeriod() bool {
	return t.DailyCharge > 0 || t.HourlyCharge > 0
}

// ListLoans implements domain.AccountReader.
func (c *Client) ListLoans(ctx context.Context, memberID string) ([]domain.Loan, error) {
	call := apiCall{path: buildPatronPath(memberID, "/checkouts"), embed: "item.biblio"}
	var checkouts []checkout
	var itemTypes []itemTypeCharges
	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		checkouts, err = fetchList[checkout](groupCtx, c, call)
		return translatePatronError(err)
	})
	group.Go(func() (err error) {
		itemTypes, err = fetchList[itemTypeCharges](groupCtx, c, apiCall{path: "/item_types"})
		return err
	})
	if err := group.Wait(); err != nil {
		return nil, err
	}

	loans := make([]domain.Loan, len(checkouts))
	for index, row := range checkouts {
		if formatID(row.PatronID) != memberID {
			return nil, call.newOutage(errForeignRow)
		}
		if row.DueDate.IsZero() {
			return nil, call.newOutage(errors.New("a checkout has no due_date"))
		}
		loans[index] = c.mapLoan(row, itemTypes)
	}
	return loans, nil
}

func (c *Client) mapLoan(row checkout, itemTypes []itemTypeCharges) domain.Loan {
	loan := domain.Loan{
		ID:           formatID(row.ID),
		TitleID:      formatID(row.Item.BiblioID),
		Title:        row.Item.Biblio.getTitle(),
		Author:       row.Item.Biblio.Author,
		Volume:       strings.TrimSpace(row.Item.Volume),
		LoanDate:     domain.NewDate(row.CheckoutDate, c.config.Location),
		DueDate:      domain.NewDate(row.DueDate, c.config.Location),
		RenewalsUsed: row.RenewalsCount,
	}
	for _, itemType := range itemTypes {
		// Koha joins the two tables under a collation that ignores case.
		if strings.EqualFold(itemType.ID, row.Item.ItemType) {
			loan.RenewalFee = domain.Cents(itemType.RentalCharge)
			loan.RenewalFeeUnknown = itemType.dependsOnLoanPeriod()
		}
	}
	return loan
}

// ListReturnedLoanIDs implements domain.AccountReader. It cannot filter by patron,
// because Koha may anonymize a loan at the moment of its return.
func (c *Client) ListReturnedLoanIDs(ctx context.Context, _ string, loanIDs []string) ([]string, error) {
	var checkoutIDs []int64
	for _, loanID := range loanIDs {
		if id, ok := parseID(loanID); ok {
			checkoutIDs = append(checkoutIDs, id)
		}
	}
	var returnedIDs []string
	for batch := range slices.Chunk(checkoutIDs, maxIDsPerFilter) {
		rows, err := fetchList[checkout](ctx, c, newReturnedCheckoutsCall(newFilter("checkout_id", batch)))
		if err != nil {
			return nil, err
		}
		for _, row := range rows {
			if !row.CheckinDate.IsZero() && slices.Contains(batch, row.ID) {
				returnedIDs = append(returnedIDs, formatID(row.ID))
			}
		}
	}
	return returnedIDs, nil
}

// ListPastLoans implements domain.AccountReader.
func (c *Client) ListPastLoans(ctx context.Context, memberID string, page, pageSize int) ([]domain.PastLoan, bool, error) {
	patronID, ok := parseID(memberID)
	if !ok {
		return nil, false, domain.ErrMemberNotFound
	}
	call := newReturnedCheckoutsCall(newFilter("patron_id", patronID))
	call.embed = "item.biblio"
	call.query.Set("_order_by", "-checkin_date,-checkout_id")
	call.query.Set("_page", strconv.Itoa(page))
	call.query.Set("_per_page", strconv.Itoa(pageSize))
	rows, totalCount, err := fetchPage[checkout](ctx, c, call)
	if err != nil {
		return nil, false, err
	}
	if len(rows) < min(pageSize, totalCount-(page-1)*pageSize) {
		return nil, false, call.newOutage(domain.ErrIncompleteList)
	}

	loans := make([]domain.PastLoan, len(rows))
	for index, row := range rows {
		if row.PatronID != patronID {
			return nil, false, call.newOutage(errForeignRow)
		}
		loans[index] = c.mapPastLoan(row)
	}
	return loans, page*pageSize < totalCount, nil
}

func newReturnedCheckoutsCall(filter url.Values) apiCall {
	filter.Set("checked_in", "true")
	return apiCall{path: "/checkouts", query: filter}
}

func (c *Client) mapPastLoan(row checkout) domain.PastLoan {
	return domain.PastLoan{
		ID:         formatID(row.ID),
		TitleID:    formatOptionalID(row.Item.BiblioID),
		Title:      row.Item.Biblio.getTitle(),
		Author:     row.Item.Biblio.Author,
		Volume:     strings.TrimSpace(row.Item.Volume),
		LoanDate:   domain.NewDate(row.CheckoutDate, c.config.Location),
		ReturnDate: domain.NewDate(row.CheckinDate, c.config.Location),
	}
}

// GetRenewability implements domain.AccountReader.
func (c *Client) GetRenewability(ctx context.Context, _, loanID string) (domain.Renewability, error) {
	call := apiCall{path: "/checkouts/" + url.PathEscape(loanID) + "/allows_renewal"}
	verdict, err := fetchObject[struct {
		Allowed     *bool  `json:"allows_renewal"`
		Code        string `json:"error"`
		MaxRenewals *int   `json:"max_renewals"`
	}](ctx, c, call)
	if err != nil {
		return domain.Renewability{}, err
	}
	if verdict.Allowed == nil {
		return domain.Renewability{}, call.newOutage(errors.New("reply holds no allows_renewal"))
	}
	renewability := domain.Renewability{RenewalsMax: verdict.MaxRenewals}
	// A loan with automatic renewal has a code although it can be renewed.
	if !*verdict.Allowed {
		renewability.RefusalReason = getRenewalRefusalReason(verdict.Code)
		renewability.ReservedByOthers = verdict.Code == "on_reserve"
	}
	return renewability, nil
}

var renewalRefusalPattern = regexp.MustCompile(`^Renewal not authorized \((.*)\)`)

// RenewLoan implements domain.AccountWriter.
func (c *Client) RenewLoan(ctx context.Context, _, loanID string) (domain.Renewal, error) {
	call := apiCall{method: http.MethodPost, path: "/checkouts/" + url.PathEscape(loanID) + "/renewals"}
	response, err := c.sendWrite(ctx, call)
	if code, isRefusal := findRefusalCode(err, renewalRefusalPattern); isRefusal {
		return domain.Renewal{}, domain.NewRefusal(getRenewalRefusalReason(code))
	}
	if hasStatus(err, http.StatusNotFound) {
		return domain.Renewal{}, domain.NewRefusal(domain.ReasonLoanNotFound)
	}
	if err != nil {
		return domain.Renewal{}, err
	}
	renewed, err := decodeReply[checkout](call, response)
	if err != nil {
		return domain.Renewal{}, err
	}
	if renewed.DueDate.IsZero() {
		return domain.Renewal{}, call.newOutage(errors.New("reply holds no due_date"))
	}
	return domain.Renewal{DueDate: domain.NewDate(renewed.DueDate, c.config.Location), RenewalsUsed: renewed.RenewalsCount}, nil
}
