// Package realtime delivers events to WebSockets on every replica.
package realtime

import (
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"avens/server/internal/jobs"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

const maxSocketsPerUser = 10

// Hub holds the sockets of one replica.
type Hub struct {
	pool   *pgxpool.Pool
	clock  clockwork.Clock
	logger *slog.Logger
	// ready is closed once the first LISTEN has been executed.
	ready      chan struct{}
	readyOnce  sync.Once
	registered sync.WaitGroup

	mutex         sync.Mutex
	socketsByUser map[uuid.UUID][]*Socket
	isStopped     bool
}

// NewHub returns a hub without sockets.
func NewHub(pool *pgxpool.Pool, clock clockwork.Clock, logger *slog.Logger) *Hub {
	return &Hub{pool: pool, clock: clock, logger: logger, ready: make(chan struct{}), socketsByUser: map[uuid.UUID][]*Socket{}}
}

// ListJobs returns the package's periodic work.
func (h *Hub) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "delete_undelivered_events", Schedule: "@every 1m", Run: h.deleteUndeliveredEvents}}
}

func (h *Hub) registerSocket(socket *Socket) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		return problem.New(openapi.ErrorCodeServiceUnavailable, "the replica is shutting down")
	}
	h.registered.Add(1)
	h.socketsByUser[socket.UserID] = append(h.socketsByUser[socket.UserID], socket)

	// Close the oldest sockets, not the new one: a phone that changes network leaves dead ones.
	sockets := h.socketsByUser[socket.UserID]
	for _, excess := range sockets[:max(0, len(sockets)-maxSocketsPerUser)] {
		excess.cancel(errTooManySockets)
	}
	return nil
}

func (h *Hub) unregisterSocket(socket *Socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketsByUser[socket.UserID] = slices.DeleteFunc(h.socketsByUser[socket.UserID],
		func(candidate *Socket) bool { return candidate == socket })
	if len(h.socketsByUser[socket.UserID]) == 0 {
		delete(h.socketsByUser, socket.UserID)
	}
	h.registered.Done()
}

func (h *Hub) listUserSockets(userIDs []uuid.UUID) []*Socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var sockets []*Socket
	for _, userID := range userIDs {
		sockets = append(sockets, h.socketsByUser[userID]...)
	}
	return sockets
}

func (h *Hub) listAllSockets() []*Socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sockets := make([]*Socket, 0, len(h.socketsByUser))
	for _, userSockets := range h.socketsByUser {
		sockets = append(sockets, userSockets...)
	}
	return sockets
}

func (h *Hub) closeAllSockets(cause error) {
	for _, socket := range h.listAllSockets() {
		socket.cancel(cause)
	}
}

// drainSockets refuses new sockets, closes the open ones and waits for their handlers.
func (h *Hub) drainSockets() {
	h.mutex.Lock()
	h.isStopped = true
	h.mutex.Unlock()

	h.closeAllSockets(errShuttingDown)
	h.registered.Wait()
}
