package realtime

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"

	"github.com/googollee/go-socket.io/engineio/frame"
	"github.com/googollee/go-socket.io/engineio/packet"
	"github.com/googollee/go-socket.io/engineio/transport"
	"github.com/googollee/go-socket.io/engineio/transport/websocket"
)

const (
	maxPacketBytes = 4 << 10
	bufferBytes    = 1 << 10
)

// eventPattern matches a Socket.IO text event in the root namespace, with an optional ack id.
var eventPattern = regexp.MustCompile(`^2\d{0,15}\["`)

// guardedTransport is the websocket transport with the input limits that go-socket.io lacks.
type guardedTransport struct {
	transport.Transport
	hub *Hub
}

func newTransport(hub *Hub) transport.Transport {
	return guardedTransport{hub: hub, Transport: &websocket.Transport{
		ReadBufferSize:  bufferBytes,
		WriteBufferSize: bufferBytes,
		// The credential is a token and not a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
	}}
}

func (t guardedTransport) Accept(writer http.ResponseWriter, request *http.Request) (transport.Conn, error) {
	conn, err := t.Transport.Accept(writer, request)
	if err != nil {
		return nil, err
	}
	client := t.hub.findClient(request.Header)
	if client == nil {
		return nil, errors.Join(errors.New("socket request has no registered client"), conn.Close())
	}
	client.isUpgraded = true
	// Close fails only on a connection that is closed already.
	context.AfterFunc(client.ctx, func() { _ = conn.Close() })
	return guardedConn{Conn: conn, client: client}, nil
}

// guardedConn has no ServeHTTP method, so the upgrade request returns and frees its stack and buffers.
type guardedConn struct {
	transport.Conn
	client *client
}

func (c guardedConn) Close() error {
	c.client.disconnect()
	return c.Conn.Close()
}

// NextReader fails, which ends the session, on an oversized packet and on any message but a text event.
// go-socket.io would buffer the first whole, and allocates whatever a binary event's header asks for.
func (c guardedConn) NextReader() (frame.Type, packet.Type, io.ReadCloser, error) {
	frameType, packetType, reader, err := c.Conn.NextReader()
	if err != nil {
		return 0, 0, nil, err
	}
	content, err := io.ReadAll(io.LimitReader(reader, maxPacketBytes+1))
	switch {
	case err != nil:
	case len(content) > maxPacketBytes:
		err = fmt.Errorf("packet is larger than %d bytes", maxPacketBytes)
	case packetType == packet.MESSAGE && !eventPattern.Match(content):
		err = errors.New("message is not a text event")
	}
	if err != nil {
		// The connection closes first, because closing the reader drains the rest of the packet.
		return 0, 0, nil, errors.Join(err, c.Close(), reader.Close())
	}
	return frameType, packetType, io.NopCloser(bytes.NewReader(content)), reader.Close()
}
