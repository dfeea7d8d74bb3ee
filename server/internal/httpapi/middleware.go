package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/auth"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

const (
	failureKey = "failure"
	// requestTimeout is below the app's 15 s, so that a stalled dependency yields a 503.
	requestTimeout = 12 * time.Second
	// TransferTimeout bounds a request whose body may exceed the default limit.
	TransferTimeout = 2 * time.Minute
)

// logRequests logs the route pattern and never the URL, headers or body.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startedAt)),
		}
		if failure, hasFailed := c.Get(failureKey); hasFailed {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", failure))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func recoverPanics() gin.HandlerFunc {
	// A nil writer disables Gin's own report, which prints the request headers.
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func setResponseHeaders(clock clockwork.Clock) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")
		// The app corrects its clock from this header; Date has a resolution of one second.
		c.Header("X-Server-Time", strconv.FormatInt(clock.Now().UnixMilli(), 10))
	}
}

// enforceContract applies each operation's timeout, access rule, body limit and schema, in that order.
func enforceContract(operations map[string]operation, sessions *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		current, exists := operations[c.Request.Method+" "+c.FullPath()]
		if !exists {
			abortWithError(c, problem.New(openapi.ErrorCodeNotFound, "the operation does not exist"))
			return
		}

		timeout := requestTimeout
		if current.maxBodyBytes > defaultMaxBodyBytes {
			timeout = TransferTimeout
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)

		if err := authorizeRequest(c, sessions, current.access); err != nil {
			abortWithError(c, err)
			return
		}
		if err := validateRequest(c, current); err != nil {
			abortWithRequestError(c, err)
			return
		}
		c.Next()
	}
}

// copyGinContext hands each handler a copy: Gin reuses the original for the next request, while
// a library may still read the context from another goroutine.
func copyGinContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		copied := c.Copy()
		copied.Writer = c.Writer
		return next(copied, request)
	}
}
