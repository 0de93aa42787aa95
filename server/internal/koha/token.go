package koha

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"net/url"
	"strings"
	"sync"

	"golang.org/x/sync/singleflight"
)

// tokenCache keeps the service account's access token until Koha rejects it.
type tokenCache struct {
	requests singleflight.Group
	mutex    sync.Mutex
	token    string
}

// getToken returns the cached token, or shares one call of requestToken among concurrent callers.
func (t *tokenCache) getToken(ctx context.Context, requestToken func(context.Context) (string, error)) (string, error) {
	if token := t.getCachedToken(); token != "" {
		return token, nil
	}
	results := t.requests.DoChan("token", func() (any, error) {
		// Another request can have finished since the check above.
		if token := t.getCachedToken(); token != "" {
			return token, nil
		}
		token, err := requestToken(context.WithoutCancel(ctx))
		t.mutex.Lock()
		defer t.mutex.Unlock()
		t.token = token
		return token, err
	})
	select {
	case result := <-results:
		token, _ := result.Val.(string)
		return token, result.Err
	case <-ctx.Done():
		return "", ctx.Err()
	}
}

func (t *tokenCache) getCachedToken() string {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	return t.token
}

// invalidateToken discards rejectedToken unless another call has replaced it already.
func (t *tokenCache) invalidateToken(rejectedToken string) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.token == rejectedToken {
		t.token = ""
	}
}

// tokenError is Koha's refusal to issue a token. It hides the reply from getAPIError,
// so that a caller cannot take it for the answer to its own call.
type tokenError struct {
	cause error
}

func (e *tokenError) Error() string { return e.cause.Error() }

func (c *Client) requestToken(ctx context.Context) (string, error) {
	form := url.Values{
		"grant_type":    {"client_credentials"},
		"client_id":     {c.config.ClientID},
		"client_secret": {c.config.ClientSecret},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost,
		c.config.BaseURL+"/api/v1/oauth/token", strings.NewReader(form.Encode()))
	if err != nil {
		return "", removeURL(err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")

	response, err := c.sendRequest(request, sendOptions{})
	if err != nil {
		return "", err
	}
	if response.status != http.StatusOK {
		return "", &tokenError{cause: parseErrorReply(response)}
	}
	var grant struct {
		AccessToken string `json:"access_token"`
	}
	if json.Unmarshal(response.body, &grant) != nil || grant.AccessToken == "" {
		return "", errors.New("reply holds no access_token")
	}
	return grant.AccessToken, nil
}
