package apitest

import (
	"net/http"
	"testing"
)

// NewExternalClient returns an anonymous client for a server that runs in another process.
func NewExternalClient(t testing.TB, serverURL string) *Client {
	t.Helper()
	httpClient := &http.Client{Transport: &http.Transport{}}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Client{Server: &Server{URL: serverURL, httpClient: httpClient}}
}
