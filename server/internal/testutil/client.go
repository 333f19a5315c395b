package testutil

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
)

// Object is a JSON object, or the fields of a multipart form.
type Object = map[string]any

// Client sends requests with one credential. It is safe for concurrent use.
type Client struct {
	// Header is added to every request.
	Header http.Header

	server   *Server
	getToken func() string
}

// Response is a response with its body read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client that sends token, or no credential when token is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Header: http.Header{}, server: s, getToken: func() string { return token }}
}

// WithServer returns a client with the same credential for another instance.
func (c *Client) WithServer(server *Server) *Client {
	return &Client{Header: c.Header, server: server, getToken: c.getToken}
}

// WithHeader returns a client with the same credential that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	header := c.Header.Clone()
	header.Set(name, value)
	return &Client{Header: header, server: c.server, getToken: c.getToken}
}

// GetToken returns the client's bearer token.
func (c *Client) GetToken() string { return c.getToken() }

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.SendJSON(http.MethodGet, path, nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.SendJSON(http.MethodDelete, path, nil) }

// Post sends body as JSON in a POST request.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Patch sends body as JSON in a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(method, path, "application/json", bytes.NewReader(content))
}

// PostForm posts fields as EncodeForm encodes them.
func (c *Client) PostForm(path string, fields Object) *Response {
	contentType, body := EncodeForm(c.server.t, fields)
	return c.Send(http.MethodPost, path, contentType, bytes.NewReader(body))
}

// EncodeForm returns a multipart body. A []byte value becomes a file, and a time.Time RFC 3339 text.
func EncodeForm(t testing.TB, fields Object) (contentType string, content []byte) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		switch value := value.(type) {
		case []byte:
			file, err := form.CreateFormFile(name, name)
			require.NoError(t, err)
			_, err = file.Write(value)
			require.NoError(t, err)
		case time.Time:
			require.NoError(t, form.WriteField(name, value.Format(time.RFC3339Nano)))
		default:
			require.NoError(t, form.WriteField(name, fmt.Sprint(value)))
		}
	}
	require.NoError(t, form.Close())
	return form.FormDataContentType(), body.Bytes()
}

// Send sends body as it is.
func (c *Client) Send(method, path, contentType string, body io.Reader) *Response {
	response, err := c.TrySend(method, path, contentType, body)
	require.NoError(c.server.t, err)
	return response
}

// TrySend is Send for a request whose connection may fail.
func (c *Client) TrySend(method, path, contentType string, body io.Reader) (*Response, error) {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	if err != nil {
		return nil, err
	}
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if token := c.getToken(); token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return &Response{Status: response.StatusCode, Header: response.Header, Body: content, t: t}, err
}

// RequireStatus stops the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
	return r
}

// AssertError checks the status and the error code, and returns the error body.
func (r *Response) AssertError(expectedStatus int, expectedCode string) gen.Error {
	r.t.Helper()
	body := Decode[gen.Error](r, expectedStatus)
	assert.Equal(r.t, expectedCode, body.Code, "body: %s", r.Body)
	return body
}

// AssertInvalidField checks that the response is a 422 that names field.
func (r *Response) AssertInvalidField(field string) {
	r.t.Helper()
	body := Decode[gen.Error](r, http.StatusUnprocessableEntity)
	require.NotNil(r.t, body.Fields, "body: %s", r.Body)
	assert.Contains(r.t, *body.Fields, field)
}

// AssertViolation checks that the response is a 422 which gives expected as the reason for field alone.
func (r *Response) AssertViolation(field string, expected gen.Violation) {
	r.t.Helper()
	body := r.AssertError(http.StatusUnprocessableEntity, "validation_failed")
	assert.Equal(r.t, &map[string]gen.Violation{field: expected}, body.Violations, "body: %s", r.Body)
}

// Decode requires the expected status and returns the JSON body as T.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "body: %s", response.Body)
	return body
}
