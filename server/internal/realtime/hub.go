// Package realtime pushes events to each user's devices over Socket.IO.
// It is the only package that imports go-socket.io, which is archived.
package realtime

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	socketio "github.com/googollee/go-socket.io"
	"github.com/googollee/go-socket.io/engineio"
	"github.com/googollee/go-socket.io/engineio/transport"

	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
)

const (
	changedEvent  = "workspace:changed"
	pomodoroEvent = "pomodoro:set"

	maxSocketsPerUser = 50
	// clientIDHeader is set by ServeSocket. The request header is all that reaches the library's callbacks.
	clientIDHeader = "X-Daymark-Client-Id"
)

// PomodoroHandler stores the payload of a pomodoro:set event and returns its acknowledgement.
type PomodoroHandler func(ctx context.Context, identity auth.Identity, payload json.RawMessage) any

// Hub holds this instance's sockets, in one room for each user.
type Hub struct {
	server   *socketio.Server
	sessions *auth.Sessions
	logger   *slog.Logger

	mutex     sync.RWMutex
	clients   map[string]*client
	rooms     map[uuid.UUID]map[string]*client
	isStopped bool
}

// NewHub returns a Hub. Subscribe it to the event bus, and call Run.
func NewHub(sessions *auth.Sessions, setPomodoro PomodoroHandler, logger *slog.Logger) *Hub {
	hub := &Hub{sessions: sessions, logger: logger, clients: map[string]*client{}, rooms: map[uuid.UUID]map[string]*client{}}
	hub.server = socketio.NewServer(&engineio.Options{Transports: []transport.Transport{newTransport(hub)}})
	hub.server.OnConnect("/", func(conn socketio.Conn) error {
		if client := hub.findClient(conn.RemoteHeader()); client != nil {
			go client.emitQueued(conn)
		}
		return nil
	})
	hub.server.OnEvent("/", pomodoroEvent, func(conn socketio.Conn, payload json.RawMessage) any {
		client := hub.findClient(conn.RemoteHeader())
		if client == nil {
			return struct{}{}
		}
		return setPomodoro(context.WithoutCancel(client.ctx), client.identity, payload)
	})
	// The server is never closed: its Close makes a handshake in progress panic. Serve returns only then.
	go func() { _ = hub.server.Serve() }()
	return hub
}

// ServeSocket upgrades an authenticated request. The socket outlives the call.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, identity auth.Identity) error {
	if query := request.URL.Query(); query.Get("transport") != "websocket" || query.Has("sid") {
		return apperror.Invalid("a socket must start on the websocket transport")
	}
	client := &client{id: rand.Text(), identity: identity, queue: make(chan message, queueSize)}
	client.ctx, client.disconnect = context.WithCancel(context.Background())
	if err := h.addClient(client); err != nil {
		client.disconnect()
		return err
	}
	context.AfterFunc(client.ctx, func() { h.removeClient(client) })
	request.Header.Set(clientIDHeader, client.id)
	h.server.ServeHTTP(writer, request)
	if !client.isUpgraded {
		client.disconnect()
	}
	return nil
}

func (h *Hub) addClient(added *client) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := added.identity.UserID
	switch {
	case h.isStopped:
		return apperror.Unavailable("the server is shutting down")
	case len(h.rooms[userID]) >= maxSocketsPerUser:
		return apperror.RateLimited(time.Minute, fmt.Sprintf("more than %d sockets for one account", maxSocketsPerUser))
	case h.rooms[userID] == nil:
		h.rooms[userID] = map[string]*client{}
	}
	h.rooms[userID][added.id] = added
	h.clients[added.id] = added
	return nil
}

func (h *Hub) removeClient(removed *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := removed.identity.UserID
	delete(h.clients, removed.id)
	delete(h.rooms[userID], removed.id)
	if len(h.rooms[userID]) == 0 {
		delete(h.rooms, userID)
	}
}

func (h *Hub) findClient(header http.Header) *client {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return h.clients[header.Get(clientIDHeader)]
}
