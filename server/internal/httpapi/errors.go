package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

var statusByCode = map[openapi.ErrorCode]int{
	openapi.ErrorCodeInvalidRequest: http.StatusBadRequest,

	openapi.ErrorCodeInvalidValue:         http.StatusUnprocessableEntity,
	openapi.ErrorCodeInvalidEmail:         http.StatusUnprocessableEntity,
	openapi.ErrorCodeInvalidCode:          http.StatusUnprocessableEntity,
	openapi.ErrorCodeCodeExpired:          http.StatusUnprocessableEntity,
	openapi.ErrorCodeInvalidIdentityToken: http.StatusUnprocessableEntity,
	openapi.ErrorCodeInvalidBirthYear:     http.StatusUnprocessableEntity,
	openapi.ErrorCodeInvalidAnswers:       http.StatusUnprocessableEntity,
	openapi.ErrorCodeInvalidReceipt:       http.StatusUnprocessableEntity,
	openapi.ErrorCodeFutureDate:           http.StatusUnprocessableEntity,
	openapi.ErrorCodeSlotInPast:           http.StatusUnprocessableEntity,
	openapi.ErrorCodeUnsupportedFileType:  http.StatusUnprocessableEntity,

	openapi.ErrorCodeInvalidSession:       http.StatusUnauthorized,
	openapi.ErrorCodeSubscriptionRequired: http.StatusPaymentRequired,
	openapi.ErrorCodeConsentRequired:      http.StatusForbidden,
	openapi.ErrorCodeRoleRequired:         http.StatusForbidden,
	openapi.ErrorCodeNotFound:             http.StatusNotFound,
	openapi.ErrorCodeContentUnavailable:   http.StatusNotFound,

	openapi.ErrorCodeScoreRequired:           http.StatusConflict,
	openapi.ErrorCodeIDConflict:              http.StatusConflict,
	openapi.ErrorCodePurchaseInUse:           http.StatusConflict,
	openapi.ErrorCodePurchasePending:         http.StatusConflict,
	openapi.ErrorCodeSlotTaken:               http.StatusConflict,
	openapi.ErrorCodeSlotOverlap:             http.StatusConflict,
	openapi.ErrorCodeSlotNotOpen:             http.StatusConflict,
	openapi.ErrorCodeAppointmentLimitReached: http.StatusConflict,
	openapi.ErrorCodeAppointmentOverlap:      http.StatusConflict,
	openapi.ErrorCodeAppointmentNotBooked:    http.StatusConflict,
	openapi.ErrorCodeAppointmentNotStarted:   http.StatusConflict,
	openapi.ErrorCodeCancelDeadlinePassed:    http.StatusConflict,
	openapi.ErrorCodeInvalidStatusChange:     http.StatusConflict,
	openapi.ErrorCodeCallNotOpen:             http.StatusConflict,

	openapi.ErrorCodeBodyTooLarge:       http.StatusRequestEntityTooLarge,
	openapi.ErrorCodeRateLimited:        http.StatusTooManyRequests,
	openapi.ErrorCodeInternalError:      http.StatusInternalServerError,
	openapi.ErrorCodeServiceUnavailable: http.StatusServiceUnavailable,
	openapi.ErrorCodeMailUnavailable:    http.StatusServiceUnavailable,
	openapi.ErrorCodeStoreUnavailable:   http.StatusServiceUnavailable,
}

// abortWithError sends err as a problem document. Only the cause of a 5xx reaches the log: the
// detail of a 4xx can quote the request.
func abortWithError(c *gin.Context, err error) {
	cause := classifyError(err)
	status := statusByCode[cause.Code]
	if status >= http.StatusInternalServerError {
		c.Set(failureKey, err)
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(status, openapi.Problem{
		Status: status, Title: http.StatusText(status), Code: cause.Code, Detail: &cause.Detail,
	})
}

// abortWithRequestError refuses a request that could not be decoded or validated.
func abortWithRequestError(c *gin.Context, err error) {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		// SchemaError.Error would append the whole schema and the rejected value.
		err = fmt.Errorf("/%s: %s", strings.Join(schemaError.JSONPointer(), "/"), schemaError.Reason)
	}
	abortWithError(c, errors.Join(err, problem.New(openapi.ErrorCodeInvalidRequest, "%.300s", err)))
}

func classifyError(err error) *problem.Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return &problem.Error{Code: openapi.ErrorCodeBodyTooLarge, Detail: fmt.Sprintf("the body exceeds %d bytes", sizeError.Limit)}
	}
	if cause, ok := errors.AsType[*problem.Error](err); ok {
		return cause
	}
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return &problem.Error{Code: openapi.ErrorCodeNotFound, Detail: "the record does not exist"}
	case pgerrcode.IsDataException(getSQLState(err)):
		return &problem.Error{Code: openapi.ErrorCodeInvalidValue, Detail: "a value is out of range or contains a NUL character"}
	case isDependencyFailure(err):
		return &problem.Error{Code: openapi.ErrorCodeServiceUnavailable, Detail: "a dependency is unavailable"}
	default:
		return &problem.Error{Code: openapi.ErrorCodeInternalError, Detail: "the request failed"}
	}
}

func isDependencyFailure(err error) bool {
	_, isNetworkError := errors.AsType[net.Error](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isNetworkError || isConnectError || errors.Is(err, context.Canceled) || errors.Is(err, io.ErrUnexpectedEOF) ||
		pgerrcode.IsOperatorIntervention(getSQLState(err))
}

func getSQLState(err error) string {
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return databaseError.Code
	}
	return ""
}
