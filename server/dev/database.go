package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"avens/server/internal/postgres"
)

// prepareDatabase creates the database if it is absent and migrates it.
func prepareDatabase(ctx context.Context, databaseURL string, shouldReset bool) (err error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return postgres.DescribeConnectError(err)
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()

	identifier := pgx.Identifier{name}.Sanitize()
	if shouldReset {
		if _, err := connection.Exec(ctx, `DROP DATABASE IF EXISTS `+identifier+` WITH (FORCE)`); err != nil {
			return fmt.Errorf("drop database %s: %w", name, err)
		}
	}
	var exists bool
	if err := connection.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists); err != nil {
		return fmt.Errorf("look up database %s: %w", name, err)
	}
	if !exists {
		if _, err := connection.Exec(ctx, `CREATE DATABASE `+identifier); err != nil {
			return fmt.Errorf("create database %s: %w", name, err)
		}
	}
	return postgres.ApplyMigrations(databaseURL)
}
