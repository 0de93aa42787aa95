package koha

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"strings"
	"time"

	"leselicht/server/internal/domain"
)

// euroAmount is in cents. Koha sends euros as a JSON number or numeric string with up to six decimals.
type euroAmount domain.Cents

func (a *euroAmount) UnmarshalJSON(data []byte) error {
	var number json.Number
	if err := json.Unmarshal(data, &number); err != nil || number == "" {
		return err
	}
	euros, err := number.Float64()
	*a = euroAmount(math.Round(euros * 100))
	return err
}

// accountLine has no field for internal_note, so that a staff note cannot leave this package.
type accountLine struct {
	ID          int64      `json:"account_line_id"`
	Amount      euroAmount `json:"amount"`
	Outstanding euroAmount `json:"amount_outstanding"`
	Date        time.Time  `json:"date"`
	DebitType   string     `json:"debit_type"`
	Description string     `json:"description"`
}

type accountLines struct {
	Lines []accountLine `json:"lines"`
}

// ListFees implements domain.AccountReader.
func (c *Client) ListFees(ctx context.Context, memberID string) ([]domain.Fee, error) {
	call := apiCall{path: buildPatronPath(memberID, "/account")}
	account, err := fetchObject[struct {
		Debits  *accountLines `json:"outstanding_debits"`
		Credits *accountLines `json:"outstanding_credits"`
	}](ctx, c, call)
	if err != nil {
		return nil, translatePatronError(err)
	}
	if account.Debits == nil || account.Credits == nil {
		return nil, call.newOutage(errors.New("reply lacks outstanding_debits or outstanding_credits"))
	}

	var fees []domain.Fee
	for _, line := range account.Debits.Lines {
		fees = append(fees, c.mapFee(line, getDebitLabel(line.DebitType)))
	}
	for _, line := range account.Credits.Lines {
		fees = append(fees, c.mapFee(line, "Guthaben"))
	}
	return fees, nil
}

func (c *Client) mapFee(line accountLine, reason string) domain.Fee {
	return domain.Fee{
		ID:             formatID(line.ID),
		Reason:         reason,
		Description:    strings.TrimSpace(line.Description),
		Amount:         domain.Cents(line.Outstanding),
		OriginalAmount: domain.Cents(line.Amount),
		Date:           domain.NewDate(line.Date, c.config.Location),
		ForReservation: line.DebitType == "RESERVE",
	}
}
