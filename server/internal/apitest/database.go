package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"avens/server/internal/postgres"
	"avens/server/migrations"
)

// CreateDatabase returns the URL of a migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, ensureTemplate(t))
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, "template0")
}

func cloneDatabase(t testing.TB, templateName string) string {
	t.Helper()
	name := "avens_test_" + strings.ToLower(rand.Text())
	connection := connectAsAdministrator(t)
	executeStatement(t, connection, "CREATE DATABASE "+name+" TEMPLATE "+templateName)
	t.Cleanup(func() {
		defer connection.Close(context.Background())
		executeStatement(t, connection, "DROP DATABASE "+name+" WITH (FORCE)")
	})
	return buildDatabaseURL(t, name)
}

// ensureTemplate migrates one template per set of migrations and returns its name.
func ensureTemplate(t testing.TB) string {
	t.Helper()
	name := "avens_template_" + hashMigrations(t)
	connection := connectAsAdministrator(t)
	defer connection.Close(t.Context())
	executeStatement(t, connection, "SELECT pg_advisory_lock(hashtext('"+name+"'))")

	var exists bool
	require.NoError(t, connection.QueryRow(t.Context(), `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists))
	if !exists {
		// Migrate under another name, so that an interrupted run leaves no incomplete template.
		partialName := name + "_partial"
		executeStatement(t, connection, "DROP DATABASE IF EXISTS "+partialName+" WITH (FORCE)")
		executeStatement(t, connection, "CREATE DATABASE "+partialName)
		require.NoError(t, postgres.ApplyMigrations(buildDatabaseURL(t, partialName)))
		executeStatement(t, connection, "ALTER DATABASE "+partialName+" RENAME TO "+name)
	}
	return name
}

func hashMigrations(t testing.TB) string {
	t.Helper()
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		hash.Write(content)
	}
	return fmt.Sprintf("%.6x", hash.Sum(nil))
}

// buildDatabaseURL names another database on the server of DATABASE_URL.
func buildDatabaseURL(t testing.TB, databaseName string) string {
	t.Helper()
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///avens_dev"))
	require.NoError(t, err)
	address.Path = "/" + databaseName
	return address.String()
}

func connectAsAdministrator(t testing.TB) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), buildDatabaseURL(t, "postgres"))
	if err != nil {
		t.Fatal(postgres.DescribeConnectError(err))
	}
	return connection
}

func executeStatement(t testing.TB, connection *pgx.Conn, statement string) {
	t.Helper()
	// Cleanup functions run after t.Context is cancelled.
	_, err := connection.Exec(context.WithoutCancel(t.Context()), statement)
	require.NoError(t, err)
}
