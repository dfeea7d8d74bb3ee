package tracking

import (
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"avens/server/internal/openapi"
	"avens/server/internal/subscription"
)

// maxUTCOffset belongs to UTC+14, the time zone in which a calendar date starts first.
const maxUTCOffset = 14 * time.Hour

// change is what saveChanges needs from a change to a day, a treatment or a dose.
type change struct {
	updatedAt time.Time
	// date is the logged day; it is nil for a treatment.
	date *openapi.CalendarDate
	// texts holds the free-text fields; an omitted one is nil.
	texts             []*string
	needsSubscription bool
	// queueWrite returns the statement that affects no row if the user has no such treatment.
	queueWrite func(batch *pgx.Batch, updatedAt time.Time) *pgx.QueuedQuery
}

// findRejectionCode returns nil for a change that may be written. It must catch every value that
// passes the contract and fails in PostgreSQL, because a failed statement aborts the whole batch.
func (c change) findRejectionCode(current openapi.Subscription, now time.Time) *openapi.ErrorCode {
	if slices.ContainsFunc(c.texts, containsNUL) {
		return new(openapi.ErrorCodeInvalidValue)
	}
	isEntitled := subscription.IsEntitledAt(current, ClampTimestamp(c.updatedAt, now))
	if c.date != nil {
		dateStartsAt := c.date.Time.Add(-maxUTCOffset)
		if dateStartsAt.After(now) {
			return new(openapi.ErrorCodeFutureDate)
		}
		isEntitled = isEntitled && subscription.IsEntitledAt(current, dateStartsAt)
	}
	if c.needsSubscription && !isEntitled {
		return new(openapi.ErrorCodeSubscriptionRequired)
	}
	return nil
}

func containsNUL(text *string) bool {
	return text != nil && strings.ContainsRune(*text, 0)
}

// ClampTimestamp limits updatedAt to the range from the Unix epoch to now, so that a fast device
// clock cannot block later edits and every stored timestamp can be encoded as RFC 3339.
func ClampTimestamp(updatedAt, now time.Time) time.Time {
	return time.UnixMicro(min(max(updatedAt.UnixMicro(), 0), now.UnixMicro())).UTC()
}
