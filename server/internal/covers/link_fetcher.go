package covers

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"leselicht/server/internal/domain"
)

const (
	maxSourceBytes   = 5 << 20
	maxRedirectCount = 3
	linkTimeout      = 5 * time.Second
)

// linkFetcher fetches a record's cover link. Anyone who can edit a record controls that link,
// so every request, also after a redirect, must go to a listed host.
type linkFetcher struct {
	hosts  []string
	client *http.Client
}

func newLinkFetcher(hosts []string) *linkFetcher {
	fetcher := &linkFetcher{hosts: hosts}
	fetcher.client = &http.Client{
		Timeout: linkTimeout,
		CheckRedirect: func(request *http.Request, previous []*http.Request) error {
			if len(previous) > maxRedirectCount || !fetcher.isAllowed(request.URL.String()) {
				return http.ErrUseLastResponse
			}
			return nil
		},
	}
	return fetcher
}

func (f *linkFetcher) isAllowed(link string) bool {
	parsed, err := url.Parse(link)
	if err != nil || parsed.Scheme != "http" && parsed.Scheme != "https" || parsed.User != nil {
		return false
	}
	return slices.ContainsFunc(f.hosts, func(host string) bool { return strings.EqualFold(host, parsed.Host) })
}

// fetchImage takes an allowed link. It fails with domain.ErrNoCover unless a retry could succeed.
func (f *linkFetcher) fetchImage(ctx context.Context, link string) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, link, nil)
	if err != nil {
		return nil, domain.ErrNoCover
	}
	response, err := f.client.Do(request)
	if err != nil {
		// The unwrapped error omits the link, which tells what a member looks at.
		return nil, newUnavailableError(fmt.Errorf("fetch a cover from %s: %w", request.URL.Host, errors.Unwrap(err)))
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode >= http.StatusInternalServerError || response.StatusCode == http.StatusTooManyRequests {
		return nil, newUnavailableError(fmt.Errorf("fetch a cover from %s: HTTP %d", request.URL.Host, response.StatusCode))
	}
	if response.StatusCode != http.StatusOK {
		return nil, domain.ErrNoCover
	}
	content, err := io.ReadAll(io.LimitReader(response.Body, maxSourceBytes+1))
	if err != nil {
		return nil, newUnavailableError(fmt.Errorf("read a cover from %s: %w", request.URL.Host, err))
	}
	if len(content) > maxSourceBytes {
		return nil, domain.ErrNoCover
	}
	return content, nil
}
