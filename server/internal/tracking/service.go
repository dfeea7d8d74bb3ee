// Package tracking stores cycle days, treatments and doses.
package tracking

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
)

// Service holds the dependencies of the package.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clockwork.Clock
}
