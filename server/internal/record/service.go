// Package record assembles a patient's record for her midwife and for export.
package record

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/booking"
	"avens/server/internal/exam"
	"avens/server/internal/screening"
	"avens/server/internal/tracking"
)

// Service holds the dependencies of the package.
type Service struct {
	Pool      *pgxpool.Pool
	Clock     clockwork.Clock
	Screening *screening.Service
	Tracking  *tracking.Service
	Booking   *booking.Service
	Exam      *exam.Service
}
