package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
)

// Client sends requests as one device.
type Client struct {
	URL   string
	Token string
	User  model.User
}

// Response is a response that has been read whole.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Do sends body as JSON, or no body if it is nil.
func (c *Client) Do(t testing.TB, method, path string, body any) Response {
	t.Helper()
	if body == nil {
		return c.Send(t, method, path, http.Header{}, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return c.Send(t, method, path, http.Header{"Content-Type": {"application/json"}}, bytes.NewReader(encoded))
}

// Upload puts content as the multipart field "file".
func (c *Client) Upload(t testing.TB, path, fileName string, content []byte) Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.Send(t, http.MethodPut, path, http.Header{"Content-Type": {form.FormDataContentType()}}, &body)
}

// Send sends a request with the given header and raw body.
func (c *Client) Send(t testing.TB, method, path string, header http.Header, body io.Reader) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.URL+path, body)
	require.NoError(t, err)
	request.Header = header
	// An unused pooled connection would delay the server's shutdown by five seconds.
	request.Close = true
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return Response{Status: response.StatusCode, Header: response.Header, Body: content}
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess(t testing.TB) {
	t.Helper()
	require.Less(t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// GetErrorCode returns the code of an error response, and fails the test on any other.
func (r Response) GetErrorCode(t testing.TB) openapi.ErrorCode {
	t.Helper()
	require.GreaterOrEqual(t, r.Status, http.StatusBadRequest, "response body: %s", r.Body)
	var body openapi.Error
	require.NoError(t, json.Unmarshal(r.Body, &body))
	return body.Code
}

// Decode returns the JSON body of a 2xx response, and fails the test on any other.
func Decode[T any](t testing.TB, response Response) T {
	t.Helper()
	response.RequireSuccess(t)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}
