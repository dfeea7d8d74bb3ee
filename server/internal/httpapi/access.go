package httpapi

import (
	"context"
	"net"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"avens/server/internal/auth"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

const principalKey = "principal"

// authorizeRequest enforces an operation's x-access. Any value other than public, session and
// consented is a role, so a misspelled value refuses everyone.
func authorizeRequest(c *gin.Context, sessions *auth.Service, access string) error {
	if access == "public" {
		return nil
	}
	principal, err := sessions.AuthenticateToken(c.Request.Context(), readToken(c.Request))
	if err != nil {
		return err
	}
	c.Set(principalKey, principal)

	switch {
	case access == "session":
		return nil
	case !principal.HasConsented:
		return problem.New(openapi.ErrorCodeConsentRequired, "consent is not recorded")
	case access == "consented" || access == string(principal.Role):
		return nil
	default:
		return problem.New(openapi.ErrorCodeRoleRequired, "the operation needs role %s", access)
	}
}

// readToken also reads a WebSocket subprotocol, since the standard WebSocket API sets no headers.
func readToken(request *http.Request) string {
	if token, found := strings.CutPrefix(request.Header.Get("Authorization"), "Bearer "); found {
		return token
	}
	for _, protocol := range websocket.Subprotocols(request) {
		if token, found := strings.CutPrefix(protocol, "bearer."); found {
			return token
		}
	}
	return ""
}

// getPrincipal returns the caller of an operation whose x-access is not public.
func getPrincipal(ctx context.Context) auth.Principal {
	return getGinContext(ctx).MustGet(principalKey).(auth.Principal)
}

// getClientNetwork returns the subject of a limit per IP address: an IPv4 address, or the /64 of
// an IPv6 address, since one device can use every address in its /64.
func getClientNetwork(ctx context.Context) string {
	address := net.ParseIP(getGinContext(ctx).ClientIP())
	if address.To4() == nil {
		address = address.Mask(net.CIDRMask(64, 128))
	}
	return address.String()
}

func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}
