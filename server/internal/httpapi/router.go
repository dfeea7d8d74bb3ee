// Package httpapi adapts the domain services to the operations of openapi.yaml.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"avens/server/internal/account"
	"avens/server/internal/appleauth"
	"avens/server/internal/auth"
	"avens/server/internal/booking"
	"avens/server/internal/call"
	"avens/server/internal/deletion"
	"avens/server/internal/exam"
	"avens/server/internal/openapi"
	"avens/server/internal/quiz"
	"avens/server/internal/realtime"
	"avens/server/internal/record"
	"avens/server/internal/screening"
	"avens/server/internal/subscription"
	"avens/server/internal/tracking"
)

// Handlers implements openapi.StrictServerInterface. The generated server ignores a handler's
// response when its error is not nil.
type Handlers struct {
	Pool         *pgxpool.Pool
	Hub          *realtime.Hub
	Account      *account.Service
	AppleAuth    *appleauth.Service
	Auth         *auth.Service
	Booking      *booking.Service
	Call         *call.Service
	Deletion     *deletion.Service
	Exam         *exam.Service
	Quiz         *quiz.Service
	Record       *record.Service
	Screening    *screening.Service
	Subscription *subscription.Service
	Tracking     *tracking.Service
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter trusts X-Forwarded-For only from trustedProxies, which are IP addresses or CIDR ranges.
func NewRouter(handlers *Handlers, clock clockwork.Clock, logger *slog.Logger, trustedProxies []string) (http.Handler, error) {
	operations, err := indexOperations()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	// Without the fallback, a request's cancellation does not reach pgx.
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(logger), recoverPanics(), setResponseHeaders(clock), enforceContract(operations, handlers.Auth))

	strictHandler := openapi.NewStrictHandlerWithOptions(handlers,
		[]openapi.StrictMiddlewareFunc{copyGinContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  abortWithRequestError,
			HandlerErrorFunc:         abortWithError,
			ResponseErrorHandlerFunc: abortWithError,
		})
	openapi.RegisterHandlersWithOptions(router, strictHandler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithRequestError(c, err) },
	})

	// Attachments are already compressed.
	compressJSON, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{"application/json"}), gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return compressJSON(router), nil
}
