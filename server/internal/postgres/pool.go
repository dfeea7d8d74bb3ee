// Package postgres opens the connection pool, runs migrations and holds the shared query helpers.
package postgres

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

const connectTimeout = 5 * time.Second

// OpenPool connects to databaseURL and checks that the server answers.
func OpenPool(ctx context.Context, databaseURL string, poolSize int32) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnConfig.ConnectTimeout = connectTimeout
	config.MaxConns = poolSize
	config.AfterConnect = registerTypes

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, DescribeConnectError(err)
	}
	return pool, nil
}

// DescribeConnectError flattens pgx's one line per attempted address into a single line.
func DescribeConnectError(err error) error {
	return fmt.Errorf("cannot reach PostgreSQL at DATABASE_URL: %s", strings.Join(strings.Fields(err.Error()), " "))
}

func registerTypes(_ context.Context, connection *pgx.Conn) error {
	// Without this, pgx formats each uuid.UUID argument as text and parses it again.
	pgxuuid.Register(connection.TypeMap())
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
