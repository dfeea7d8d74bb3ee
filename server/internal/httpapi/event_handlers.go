package httpapi

import (
	"context"
	"net/http"

	"avens/server/internal/openapi"
)

func (h *Handlers) OpenEventSocket(ctx context.Context, _ openapi.OpenEventSocketRequestObject) (openapi.OpenEventSocketResponseObject, error) {
	c := getGinContext(ctx)
	// For the request log: Gin ignores a status that is set after the connection is hijacked.
	c.Status(http.StatusSwitchingProtocols)
	return openapi.OpenEventSocket101Response{}, h.Hub.AcceptSocket(c.Writer, c.Request, getPrincipal(ctx), h.Call)
}
