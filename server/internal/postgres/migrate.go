package postgres

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"avens/server/migrations"
)

// NewMigrator returns a migrator over the embedded files. The caller closes it.
func NewMigrator(databaseURL string) (*migrate.Migrate, error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return nil, fmt.Errorf("read migrations: %w", err)
	}
	database, err := sql.Open("pgx/v5", databaseURL)
	if err != nil {
		return nil, fmt.Errorf("open DATABASE_URL: %w", err)
	}
	driver, err := migratepgx.WithInstance(database, &migratepgx.Config{})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("create migration driver: %w", err), database.Close())
	}
	return migrate.NewWithInstance("iofs", source, "pgx5", driver)
}

// ApplyMigrations brings the schema up to date. The driver's advisory lock serializes replicas.
func ApplyMigrations(databaseURL string) error {
	migrator, err := NewMigrator(databaseURL)
	if err != nil {
		return err
	}
	err = migrator.Up()
	closeErr := errors.Join(migrator.Close())
	if err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return closeErr
}
