// Package screening serves questionnaires, scores their answers and selects advice.
package screening

import (
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
)

// Service holds the dependencies of screening.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clockwork.Clock

	questionnaireByID sync.Map
}
