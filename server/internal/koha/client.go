// Package koha connects to the Koha ILS. It translates Koha's terms (patron, biblio, item,
// checkout, hold, debit) into those of package domain, and none of them leaves this package.
package koha

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"time"

	"leselicht/server/internal/domain"
)

const (
	// DefaultMaxConcurrentCalls suits a Koha with two to four workers.
	DefaultMaxConcurrentCalls = 4
	defaultCallTimeout        = 10 * time.Second
	defaultMaxReplyBytes      = 16 << 20
)

// Config describes one Koha installation.
type Config struct {
	// BaseURL is the staff interface's URL, without /api/v1.
	BaseURL string
	// OPACURL is the public catalog's URL, which serves OAI-PMH and cover images.
	OPACURL      string
	ClientID     string
	ClientSecret string
	// Location is the library's time zone.
	Location *time.Location
	// MaxConcurrentCalls bounds the calls in flight. Zero means DefaultMaxConcurrentCalls.
	MaxConcurrentCalls int
	// CallTimeout bounds one call. Zero means ten seconds.
	CallTimeout time.Duration
}

// Client calls Koha with a service account. It is safe for concurrent use.
type Client struct {
	config     Config
	httpClient *http.Client
	limiter    *callLimiter
	tokens     tokenCache
}

// NewClient returns a Client that sends its calls through a copy of httpClient.
func NewClient(config Config, httpClient *http.Client) *Client {
	config.BaseURL = strings.TrimRight(config.BaseURL, "/")
	config.OPACURL = strings.TrimRight(config.OPACURL, "/")
	config.CallTimeout = cmp.Or(config.CallTimeout, defaultCallTimeout)
	config.MaxConcurrentCalls = cmp.Or(config.MaxConcurrentCalls, DefaultMaxConcurrentCalls)

	// A redirect would turn a write into a GET, whose 200 looks like success.
	nonRedirectingClient := *httpClient
	nonRedirectingClient.CheckRedirect = func(*http.Request, []*http.Request) error {
		return http.ErrUseLastResponse
	}
	return &Client{
		config:     config,
		httpClient: &nonRedirectingClient,
		limiter:    newCallLimiter(config.MaxConcurrentCalls),
	}
}

// apiCall is one call to the REST API.
type apiCall struct {
	// method defaults to GET.
	method string
	// path is relative to /api/v1. It may hold numeric ids; other personal data belongs in query or body.
	path     string
	query    url.Values
	embed    string
	body     any
	priority callPriority
}

var numericSegmentPattern = regexp.MustCompile(`/\d+`)

// String names the call for errors and logs, without its ids and query.
func (call apiCall) String() string {
	return "Koha " + cmp.Or(call.method, http.MethodGet) + " " + numericSegmentPattern.ReplaceAllString(call.path, "/{id}")
}

// newOutage reports that the call failed. The cause must hold no personal data.
func (call apiCall) newOutage(cause error) error {
	return domain.NewILSOutage(fmt.Errorf("%s: %w", call, cause))
}

// callAPI sends the call and returns a 2xx reply. Every failure is an ILS outage;
// a caller that expects a particular error reply finds it with getAPIError.
func (c *Client) callAPI(ctx context.Context, call apiCall) (reply, error) {
	response, err := c.sendAuthorized(ctx, call)
	if err == nil && response.status == http.StatusUnauthorized {
		// Koha rejects an expired token before it acts, so even a write can be repeated.
		response, err = c.sendAuthorized(ctx, call)
	}
	if err != nil {
		return reply{}, call.newOutage(err)
	}
	if response.status < 200 || response.status > 299 {
		return reply{}, call.newOutage(parseErrorReply(response))
	}
	return response, nil
}

func (c *Client) sendAuthorized(ctx context.Context, call apiCall) (reply, error) {
	token, err := c.tokens.getToken(ctx, c.requestToken)
	if err != nil {
		return reply{}, fmt.Errorf("%w: request access token: %w", errNotSent, err)
	}
	request, err := c.newAPIRequest(ctx, call, token)
	if err != nil {
		return reply{}, fmt.Errorf("%w: %w", errNotSent, removeURL(err))
	}
	response, err := c.sendRequest(request, sendOptions{priority: call.priority})
	if response.status == http.StatusUnauthorized {
		c.tokens.invalidateToken(token)
	}
	return response, err
}

func (c *Client) newAPIRequest(ctx context.Context, call apiCall, token string) (*http.Request, error) {
	var body bytes.Buffer
	if call.body != nil {
		if err := json.NewEncoder(&body).Encode(call.body); err != nil {
			return nil, err
		}
	}
	request, err := http.NewRequestWithContext(ctx, call.method, c.config.BaseURL+"/api/v1"+call.path, &body)
	if err != nil {
		return nil, err
	}
	request.URL.RawQuery = call.query.Encode()
	request.Header.Set("Authorization", "Bearer "+token)
	request.Header.Set("Accept", "application/json")
	if call.body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if call.embed != "" {
		request.Header.Set("x-koha-embed", call.embed)
	}
	return request, nil
}

// errNotSent marks a failure before Koha received the call.
var errNotSent = errors.New("call was not sent")
