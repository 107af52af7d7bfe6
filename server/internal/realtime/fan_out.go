package realtime

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/events"
)

// sessionCheckInterval bounds how long a revoked session keeps its socket while Redis is down.
const sessionCheckInterval = 15 * time.Second

// HandleEvent implements events.Subscriber.
func (h *Hub) HandleEvent(event events.Event) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, client := range h.rooms[event.UserID] {
		switch {
		case event.Change != nil:
			client.send(changedEvent, event.Change)
		case event.Pomodoro != nil:
			client.send(pomodoroEvent, event.Pomodoro)
		case slices.Contains(event.RevokedSessionIDs, client.identity.SessionID):
			client.disconnect()
		}
	}
}

// HandleGap implements events.Subscriber. It prompts every device to pull what it may have missed.
func (h *Hub) HandleGap() {
	h.visitClients(func(client *client) {
		client.send(changedEvent, events.NewUserChange(client.identity.UserID))
	})
}

// Run closes the sockets of revoked sessions until ctx ends, and then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	ticker := time.NewTicker(sessionCheckInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			if err := h.disconnectRevokedSessions(ctx); err != nil && ctx.Err() == nil {
				h.logger.Warn("check the sessions of open sockets", "error", err)
			}
		case <-ctx.Done():
			h.mutex.Lock()
			h.isStopped = true
			h.mutex.Unlock()
			h.visitClients(func(client *client) { client.disconnect() })
			return
		}
	}
}

func (h *Hub) disconnectRevokedSessions(ctx context.Context) error {
	var sessionIDs []uuid.UUID
	h.visitClients(func(client *client) { sessionIDs = append(sessionIDs, client.identity.SessionID) })
	if len(sessionIDs) == 0 {
		return nil
	}
	revokedIDs, err := h.sessions.FindRevokedSessions(ctx, sessionIDs)
	if err != nil {
		return err
	}
	h.visitClients(func(client *client) {
		if slices.Contains(revokedIDs, client.identity.SessionID) {
			client.disconnect()
		}
	})
	return nil
}

func (h *Hub) visitClients(visit func(client *client)) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, client := range h.clients {
		visit(client)
	}
}
