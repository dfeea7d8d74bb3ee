// Package apitest starts the app for tests: real HTTP, a database per test and a fake clock.
package apitest

import (
	"log/slog"
	"net"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"avens/server/internal/app"
	"avens/server/internal/auth"
	"avens/server/internal/jobs"
	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/subscription"
)

// SessionSecret signs the tokens of every test server, in or out of process.
const SessionSecret = "test-session-secret-of-32-bytes-"

// PoolSize keeps parallel tests within PostgreSQL's default of 100 connections.
const PoolSize = 4

// WaitTimeout and PollInterval apply to every wait for a condition. Only a failing test reaches the timeout.
const (
	WaitTimeout  = time.Minute
	PollInterval = 10 * time.Millisecond
)

// StartTime is where every server's clock starts.
var StartTime = time.Date(2027, time.January, 9, 12, 0, 0, 0, time.UTC)

// Server is one running replica.
type Server struct {
	App         *app.App
	URL         string
	DatabaseURL string
	Pool        *pgxpool.Pool
	Clock       *clockwork.FakeClock
	Mailer      *FakeMailer
	Store       *FakeStore
	httpClient  *http.Client
	jobs        []jobs.Job
}

// Option changes the dependencies before the app is built.
type Option func(*app.Dependencies)

// WithProductionRateLimits replaces the raised limits that tests get by default.
func WithProductionRateLimits(dependencies *app.Dependencies) {
	dependencies.RateLimitMultiplier = 1
}

// NewServer starts a replica on a new database. It stops when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	base := Server{
		DatabaseURL: CreateDatabase(t), Clock: clockwork.NewFakeClockAt(StartTime), Mailer: &FakeMailer{}, Store: &FakeStore{},
	}
	return base.StartReplica(t, options...)
}

// StartReplica starts another replica with the same database, clock and fakes.
func (s *Server) StartReplica(t testing.TB, options ...Option) *Server {
	t.Helper()
	pool, err := postgres.OpenPool(t.Context(), s.DatabaseURL, PoolSize)
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	dependencies := app.Dependencies{
		Pool:                pool,
		Clock:               s.Clock,
		Logger:              slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:              s.Mailer,
		Stores:              map[openapi.StorePlatform]subscription.Store{openapi.StorePlatformIos: s.Store},
		GenerateCode:        auth.GenerateRandomCode,
		BcryptCost:          bcrypt.MinCost,
		RateLimitMultiplier: 1000,
		SessionSecret:       []byte(SessionSecret),
	}
	for _, applyOption := range options {
		applyOption(&dependencies)
	}
	application, err := app.New(dependencies)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	replica := *s
	replica.App, replica.Pool, replica.URL = application, pool, "http://"+listener.Addr().String()
	// The scheduler runs on real time, so it would change the rows of a slow test. Use RunJob.
	replica.jobs, application.Jobs = application.Jobs, nil
	replica.httpClient = &http.Client{Transport: &http.Transport{ExpectContinueTimeout: time.Minute}}
	serveErrors := make(chan error)
	go func() { serveErrors <- application.Serve(t.Context(), listener) }()
	t.Cleanup(func() {
		replica.httpClient.CloseIdleConnections()
		assert.NoError(t, <-serveErrors)
	})
	return &replica
}

// SetClock moves the clock to instant.
func (s *Server) SetClock(instant time.Time) {
	s.Clock.Advance(instant.Sub(s.Clock.Now()))
}

// RunJob runs one periodic job now.
func (s *Server) RunJob(t testing.TB, name string) {
	t.Helper()
	index := slices.IndexFunc(s.jobs, func(job jobs.Job) bool { return job.Name == name })
	require.NotEqual(t, -1, index, "no job is named %s", name)
	require.NoError(t, jobs.RunExclusively(t.Context(), s.Pool, s.jobs[index]))
}

// RunAllJobs runs every periodic job once.
func (s *Server) RunAllJobs(t testing.TB) {
	t.Helper()
	for _, job := range s.jobs {
		s.RunJob(t, job.Name)
	}
}

// ExecuteSQL runs a statement as an operator would in the console.
func (s *Server) ExecuteSQL(t testing.TB, sql string, arguments ...any) {
	t.Helper()
	_, err := s.Pool.Exec(t.Context(), sql, arguments...)
	require.NoError(t, err)
}

// CountRows counts a table with an optional WHERE clause, such as "users WHERE role = $1".
func (s *Server) CountRows(t testing.TB, source string, arguments ...any) int {
	t.Helper()
	var rowCount int
	require.NoError(t, s.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+source, arguments...).Scan(&rowCount))
	return rowCount
}

// DumpTables returns every row as text, by table name.
func (s *Server) DumpTables(t testing.TB) map[string][]string {
	t.Helper()
	var tableNames []string
	require.NoError(t, s.Pool.QueryRow(t.Context(), `SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public'`).Scan(&tableNames))
	rowsByTable := map[string][]string{}
	for _, tableName := range tableNames {
		var rows []string
		require.NoError(t, s.Pool.QueryRow(t.Context(), `SELECT array_agg(r::text ORDER BY r::text) FROM `+tableName+` r`).Scan(&rows))
		rowsByTable[tableName] = rows
	}
	return rowsByTable
}
