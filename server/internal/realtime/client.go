package realtime

import (
	"context"

	socketio "github.com/googollee/go-socket.io"

	"daymark/server/internal/auth"
)

const queueSize = 32

type message struct {
	event   string
	payload any
}

// client is one socket. It has its own queue and goroutine because Emit blocks on a stalled peer.
type client struct {
	id         string
	identity   auth.Identity
	queue      chan message
	ctx        context.Context
	disconnect context.CancelFunc
	// isUpgraded is used only by the goroutine of the upgrade request.
	isUpgraded bool
}

// send drops the message when the queue is full. Each queued workspace:changed is still to prompt
// a pull, which returns the dropped change too; a stalled client ends at the ping timeout.
func (c *client) send(event string, payload any) {
	select {
	case c.queue <- message{event: event, payload: payload}:
	default:
	}
}

func (c *client) emitQueued(conn socketio.Conn) {
	for {
		select {
		case <-c.ctx.Done():
			return
		case message := <-c.queue:
			conn.Emit(message.event, message.payload)
		}
	}
}
