// Package realtime delivers events to WebSockets on every replica.
package realtime

import (
	"context"
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"
)

// Hub holds the sockets of one replica.
type Hub struct {
	pool   *pgxpool.Pool
	logger *slog.Logger
}

// NewHub returns a hub without sockets.
func NewHub(pool *pgxpool.Pool, logger *slog.Logger) *Hub {
	return &Hub{pool: pool, logger: logger}
}

// Run blocks until ctx ends.
func (h *Hub) Run(ctx context.Context) error {
	<-ctx.Done()
	return nil
}
