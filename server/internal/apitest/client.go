package apitest

import (
	"bytes"
	"cmp"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server"
	"avens/server/internal/openapi"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

// Client sends requests as one user, or anonymously when Token is empty.
type Client struct {
	Server *Server
	ID     uuid.UUID
	Email  string
	Token  string
}

// Response is a response that has been checked against openapi.yaml.
type Response struct {
	Status    int
	ErrorCode string
	Header    http.Header
	Body      []byte
}

// UseReplica returns the same user on another replica.
func (c *Client) UseReplica(replica *Server) *Client {
	return &Client{Server: replica, ID: c.ID, Email: c.Email, Token: c.Token}
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodDelete, path, nil)
}

// SendJSON encodes body, except that a string is sent verbatim and nil sends no body.
func (c *Client) SendJSON(t testing.TB, method, path string, body any) Response {
	t.Helper()
	var content bytes.Buffer
	if text, isString := body.(string); isString {
		content.WriteString(text)
	} else if body != nil {
		require.NoError(t, json.NewEncoder(&content).Encode(body))
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, &content)
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	return c.SendRequest(t, request)
}

// SendRequest adds the bearer token and fails the test if the response breaks the contract.
func (c *Client) SendRequest(t testing.TB, request *http.Request) Response {
	t.Helper()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := c.Server.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	if response.Status >= http.StatusBadRequest {
		var document openapi.Problem
		require.NoError(t, json.Unmarshal(body, &document), "body: %s", body)
		response.ErrorCode = string(document.Code)
	}
	assertMatchesContract(t, request, response)
	return response
}

// DecodeBody returns the body of a 200 response and fails the test on any other status.
func DecodeBody[T any](t testing.TB, response Response) T {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Status, "body: %s", response.Body)
	var value T
	require.NoError(t, json.Unmarshal(response.Body, &value))
	return value
}

// CountParallelResults sends requests at once and counts them by error code, "ok" for a success.
func CountParallelResults(requestCount int, sendRequest func(index int) Response) map[string]int {
	responses := make([]Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = sendRequest(index) })
	}
	group.Wait()

	counts := map[string]int{}
	for _, response := range responses {
		counts[cmp.Or(response.ErrorCode, "ok")]++
	}
	return counts
}

func assertMatchesContract(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		assert.Equal(t, http.StatusNotFound, response.Status, "%s is not in the contract", request.URL.Path)
		return
	}
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	}))
}
