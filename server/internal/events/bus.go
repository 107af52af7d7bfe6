// Package events carries notifications between server processes through Redis pub/sub.
// Delivery is best effort: PostgreSQL holds the state, and an event only says to read it again.
package events

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	bufferSize     = 8192
	maxBatchSize   = 512
	publishTimeout = 2 * time.Second
	// batchInterval is the minimum time between two publishes, so that load fills batches.
	batchInterval = 5 * time.Millisecond
	// gapInterval is the minimum time between two gap notices, each of which makes every device pull.
	gapInterval = 5 * time.Second
)

// Change identifies the record that a write transaction changed.
type Change struct {
	Type string    `json:"type"`
	ID   uuid.UUID `json:"id"`
}

// NewUserChange returns the Change for the account's own record.
func NewUserChange(userID uuid.UUID) Change {
	return Change{Type: "user", ID: userID}
}

// Event is a notification about one user. Exactly one of its optional fields is set.
type Event struct {
	UserID uuid.UUID `json:"userId"`
	Change *Change   `json:"change,omitempty"`
	// Pomodoro is the state to rebroadcast as pomodoro:set.
	Pomodoro json.RawMessage `json:"pomodoro,omitempty"`
	// RevokedSessionIDs lists sessions that have ended.
	RevokedSessionIDs []uuid.UUID `json:"revokedSessionIds,omitempty"`
}

// message is the payload of one Redis message.
type message struct {
	Events []Event `json:"events,omitempty"`
	IsGap  bool    `json:"isGap,omitempty"`
}

// Bus publishes events in the background, and delivers them to subscribers.
type Bus struct {
	client  *redis.Client
	channel string
	logger  *slog.Logger
	pending chan Event
	stop    chan struct{}
	stopped chan struct{}
	// hasDropped is set from the loss of an event until subscribers have been told of the gap.
	hasDropped atomic.Bool
}

// NewBus starts the publishing goroutine, which runs until Close.
func NewBus(client *redis.Client, namespace string, logger *slog.Logger) *Bus {
	bus := &Bus{
		client: client,
		// Pub/sub channels are shared by all databases of a Redis server.
		channel: fmt.Sprintf("%s:%d:events", namespace, client.Options().DB),
		logger:  logger,
		pending: make(chan Event, bufferSize),
		stop:    make(chan struct{}),
		stopped: make(chan struct{}),
	}
	go bus.publishPending()
	return bus
}

// GetChannel returns the name of the Redis channel.
func (b *Bus) GetChannel() string {
	return b.channel
}

// Publish never blocks. It drops the event when the buffer is full.
func (b *Bus) Publish(event Event) {
	select {
	case b.pending <- event:
	default:
		b.hasDropped.Store(true)
		b.logger.Warn("event dropped: publish buffer is full", "userId", event.UserID)
	}
}

// Close publishes one last batch and stops the publishing goroutine.
func (b *Bus) Close() {
	close(b.stop)
	<-b.stopped
}

func (b *Bus) publishPending() {
	defer close(b.stopped)
	ticker := time.NewTicker(gapInterval)
	defer ticker.Stop()
	for {
		select {
		case event := <-b.pending:
			b.publishBatch(event)
			time.Sleep(batchInterval)
		case <-ticker.C:
			if b.hasDropped.Swap(false) {
				b.publishMessage(message{IsGap: true})
			}
		case <-b.stop:
			if len(b.pending) > 0 {
				b.publishBatch(<-b.pending)
			}
			return
		}
	}
}

func (b *Bus) publishBatch(first Event) {
	batch := []Event{first}
	for len(batch) < maxBatchSize && len(b.pending) > 0 {
		batch = append(batch, <-b.pending)
	}
	b.publishMessage(message{Events: batch})
}

func (b *Bus) publishMessage(content message) {
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	payload, err := json.Marshal(content)
	if err == nil {
		err = b.client.Publish(ctx, b.channel, payload).Err()
	}
	if err != nil {
		b.hasDropped.Store(true)
		b.logger.Warn("events dropped: publish failed", "eventCount", len(content.Events), "error", err)
	}
}
