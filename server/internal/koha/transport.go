package koha

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"time"
)

// reply is a complete HTTP response.
type reply struct {
	status int
	header http.Header
	body   []byte
}

// sendOptions bound one request. Zero values mean member priority and the client's defaults.
type sendOptions struct {
	priority      callPriority
	timeout       time.Duration
	maxReplyBytes int64
}

// sendRequest sends any request to Koha under the concurrency bound and returns the reply, whatever
// its status. It returns when the request's context ends, but a request that was sent keeps its slot
// until Koha answers or the timeout passes: abandoning it would not free Koha's worker.
func (c *Client) sendRequest(request *http.Request, options sendOptions) (reply, error) {
	ctx := request.Context()
	timeout := cmp.Or(options.timeout, c.config.CallTimeout)
	release, err := c.limiter.acquireSlot(ctx, options.priority, timeout)
	if err != nil {
		return reply{}, fmt.Errorf("%w: %w", errNotSent, err)
	}

	type outcome struct {
		reply reply
		err   error
	}
	outcomes := make(chan outcome, 1)
	go func() {
		defer release()
		callCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), timeout)
		defer cancel()
		response, err := c.readReply(request.WithContext(callCtx), cmp.Or(options.maxReplyBytes, defaultMaxReplyBytes))
		outcomes <- outcome{response, err}
	}()
	select {
	case result := <-outcomes:
		return result.reply, result.err
	case <-ctx.Done():
		return reply{}, ctx.Err()
	}
}

func (c *Client) readReply(request *http.Request, maxReplyBytes int64) (reply, error) {
	response, err := c.httpClient.Do(request)
	if networkError, ok := errors.AsType[*net.OpError](err); ok && networkError.Op == "dial" {
		return reply{}, fmt.Errorf("%w: %w", errNotSent, networkError)
	}
	if err != nil {
		return reply{}, removeURL(err)
	}
	defer func() { _ = response.Body.Close() }()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxReplyBytes+1))
	if err != nil {
		return reply{}, fmt.Errorf("read reply: %w", err)
	}
	if int64(len(body)) > maxReplyBytes {
		return reply{}, fmt.Errorf("reply exceeds %d bytes", maxReplyBytes)
	}
	return reply{status: response.StatusCode, header: response.Header, body: body}, nil
}

// removeURL drops the URL from an error of net/http, because its query can hold a card number.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
