package koha

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"strconv"

	"leselicht/server/internal/domain"
)

// apiError is an error reply of Koha's API itself, as opposed to that of a proxy.
type apiError struct {
	status int
	// message can quote the request, so it is never logged.
	message string
	// requiredPermissions is set if the service account lacks a permission.
	requiredPermissions string
}

func (e *apiError) Error() string {
	if e.requiredPermissions != "" {
		return fmt.Sprintf("HTTP %d: the service account lacks the permission %s", e.status, e.requiredPermissions)
	}
	return fmt.Sprintf("HTTP %d", e.status)
}

// errorPage is an error reply from a proxy or from Koha's web server.
type errorPage struct {
	status int
}

func (e *errorPage) Error() string {
	return fmt.Sprintf("HTTP %d from a proxy or web server, not from the API", e.status)
}

// getAPIError returns the error reply in err's chain if it has the given status.
func getAPIError(err error, status int) (*apiError, bool) {
	errorReply, ok := errors.AsType[*apiError](err)
	return errorReply, ok && errorReply.status == status
}

// hasStatus reports whether Koha's API answered with the given error status.
func hasStatus(err error, status int) bool {
	_, ok := getAPIError(err, status)
	return ok
}

// isGatewayFailure reports whether a proxy gave up on a call that Koha may still be processing.
func isGatewayFailure(status int) bool {
	return status == http.StatusBadGateway || status >= http.StatusGatewayTimeout
}

func parseErrorReply(response reply) error {
	if !json.Valid(response.body) || isGatewayFailure(response.status) {
		return &errorPage{status: response.status}
	}
	var body struct {
		Error               string          `json:"error"`
		RequiredPermissions json.RawMessage `json:"required_permissions"`
	}
	// Koha's other two error shapes describe an invalid request and carry nothing that we use.
	_ = json.Unmarshal(response.body, &body)
	return &apiError{status: response.status, message: body.Error, requiredPermissions: string(body.RequiredPermissions)}
}

// fetchObject sends the call and decodes its JSON reply.
func fetchObject[T any](ctx context.Context, client *Client, call apiCall) (T, error) {
	response, err := client.callAPI(ctx, call)
	if err != nil {
		var zero T
		return zero, err
	}
	return decodeReply[T](call, response)
}

// fetchPage returns the rows that call.query selects and Koha's count of all matching rows.
func fetchPage[T any](ctx context.Context, client *Client, call apiCall) (rows []T, totalCount int, err error) {
	response, err := client.callAPI(ctx, call)
	if err != nil {
		return nil, 0, err
	}
	if rows, err = decodeReply[[]T](call, response); err != nil {
		return nil, 0, err
	}
	totalCount, err = strconv.Atoi(response.header.Get("X-Total-Count"))
	if err != nil {
		return nil, 0, call.newOutage(errors.New("list reply has no valid X-Total-Count header"))
	}
	return rows, totalCount, nil
}

// fetchList returns every row of a list. Fewer rows than Koha counted is domain.ErrIncompleteList.
func fetchList[T any](ctx context.Context, client *Client, call apiCall) ([]T, error) {
	query := url.Values{"_per_page": {"-1"}}
	maps.Copy(query, call.query)
	call.query = query
	rows, totalCount, err := fetchPage[T](ctx, client, call)
	if err == nil && len(rows) < totalCount {
		return nil, call.newOutage(fmt.Errorf("%w: %d of %d rows", domain.ErrIncompleteList, len(rows), totalCount))
	}
	return rows, err
}

func decodeReply[T any](call apiCall, response reply) (T, error) {
	var value *T
	err := json.Unmarshal(response.body, &value)
	if err == nil && value != nil {
		return *value, nil
	}
	// The decoder's own message can quote a member's data.
	cause := errors.New("reply is not the expected JSON")
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		cause = fmt.Errorf("field %q of the reply is not of type %s", typeError.Field, typeError.Type)
	}
	var zero T
	return zero, call.newOutage(cause)
}

// newFilter returns the query for an exact match. Koha's plain query parameters match substrings, even of ids.
func newFilter[V any](field string, value V) url.Values {
	// Strings, numbers and their slices and maps always encode.
	filter, _ := json.Marshal(map[string]V{field: value})
	return url.Values{"q": {string(filter)}}
}

var idPattern = regexp.MustCompile(`^[1-9]\d{0,17}$`)

// parseID accepts only the canonical form of a Koha id; Koha's database would read "12abc" as 12.
func parseID(text string) (int64, bool) {
	id, err := strconv.ParseInt(text, 10, 64)
	return id, err == nil && idPattern.MatchString(text)
}

func formatID(id int64) string { return strconv.FormatInt(id, 10) }

// formatOptionalID returns "" for an id that was null.
func formatOptionalID(id int64) string {
	if id == 0 {
		return ""
	}
	return formatID(id)
}
