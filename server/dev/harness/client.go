package harness

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"time"
)

const (
	// requestTimeout is the app's timeout, so a later reply is an error.
	requestTimeout     = 15 * time.Second
	maxIdleConnections = 64
)

// Request is one HTTP request. Token and Body are optional.
type Request struct {
	Method string
	Path   string
	Token  string
	Header http.Header
	// Body is sent as it is if it is a []byte, and as JSON otherwise.
	Body any
}

// NewGetRequest returns a GET request. token may be empty.
func NewGetRequest(path, token string) Request {
	return Request{Method: http.MethodGet, Path: path, Token: token}
}

// NewPostRequest returns a POST request. token may be empty.
func NewPostRequest(path, token string, body any) Request {
	return Request{Method: http.MethodPost, Path: path, Token: token, Body: body}
}

// Response is a complete reply.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Client sends requests to one address on kept-alive connections. It is safe for concurrent use.
type Client struct {
	baseURL    string
	httpClient *http.Client
}

// NewClient returns a client for host:port.
func NewClient(address string) *Client {
	transport := &http.Transport{MaxIdleConnsPerHost: maxIdleConnections, DisableCompression: true}
	return &Client{baseURL: "http://" + address, httpClient: &http.Client{Transport: transport, Timeout: requestTimeout}}
}

// SendRequest returns an error only if no complete reply arrives.
func (c *Client) SendRequest(ctx context.Context, request Request) (Response, error) {
	httpRequest, err := c.buildHTTPRequest(ctx, request)
	if err != nil {
		return Response{}, err
	}
	httpResponse, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return Response{}, err
	}
	return Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}, nil
}

// Get returns the body of a 200 response.
func (c *Client) Get(ctx context.Context, path string) ([]byte, error) {
	response, err := c.SendRequest(ctx, NewGetRequest(path, ""))
	if err == nil && response.Status != http.StatusOK {
		err = fmt.Errorf("GET %s: status %d: %s", path, response.Status, response.Body)
	}
	return response.Body, err
}

func (c *Client) buildHTTPRequest(ctx context.Context, request Request) (*http.Request, error) {
	body, isRaw := request.Body.([]byte)
	if !isRaw && request.Body != nil {
		var err error
		if body, err = json.Marshal(request.Body); err != nil {
			return nil, err
		}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, c.baseURL+request.Path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	if request.Body != nil {
		httpRequest.Header.Set("Content-Type", "application/json")
	}
	if request.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	}
	maps.Copy(httpRequest.Header, request.Header)
	return httpRequest, nil
}
