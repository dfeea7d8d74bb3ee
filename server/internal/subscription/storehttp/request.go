// Package storehttp sends requests to the stores' APIs.
package storehttp

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

const maxResponseBytes = 1 << 20

// ErrUnavailable means that the store gave no usable response, so the status is unknown.
var ErrUnavailable = problem.New(openapi.ErrorCodeStoreUnavailable, "the store gave no usable response")

// StatusError is a response with a status other than 2xx.
type StatusError struct {
	StatusCode int
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("HTTP status %d", e.StatusCode)
}

// SendRequest decodes a JSON response into result, unless result is nil. Every error wraps
// ErrUnavailable and omits the request's URL, which can contain a purchase token.
func SendRequest(client *http.Client, request *http.Request, result any) error {
	response, err := client.Do(request)
	if err != nil {
		// Client.Do always returns a *url.Error, whose own message is the URL.
		return fmt.Errorf("%w: %w", ErrUnavailable, errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("%w: %w", ErrUnavailable, &StatusError{StatusCode: response.StatusCode})
	}
	if result == nil {
		return nil
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(result); err != nil {
		return fmt.Errorf("%w: decode response: %w", ErrUnavailable, err)
	}
	return nil
}
