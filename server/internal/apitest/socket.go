package apitest

import (
	"encoding/json"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/testutil"
)

// Socket speaks enough of Engine.IO 3 and Socket.IO 2 to exchange events.
type Socket struct {
	conn *websocket.Conn
}

// OpenSocket connects with a new socket token and waits for the handshake.
func (c *Client) OpenSocket(t testing.TB) *Socket {
	t.Helper()
	token := Decode[openapi.SocketToken](t, c.Do(t, http.MethodPost, "/auth/socket-token", nil)).Token
	url := "ws" + strings.TrimPrefix(c.URL, "http") + "/socket.io/?EIO=3&transport=websocket&token=" + token
	// One write for each packet: the server may close the socket after the first part of an oversized one.
	dialer := websocket.Dialer{WriteBufferSize: 64 << 10}
	conn, response, err := dialer.DialContext(t.Context(), url, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = conn.Close() })
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(testutil.WaitTimeout)))
	socket := &Socket{conn: conn}
	socket.ReadPacket(t, "40")
	return socket
}

// SendPacket sends raw text, such as 42["event",{}].
func (s *Socket) SendPacket(t testing.TB, packet string) {
	t.Helper()
	require.NoError(t, s.conn.WriteMessage(websocket.TextMessage, []byte(packet)))
}

// ReadPacket skips to the next packet that starts with prefix, and returns the rest of it.
func (s *Socket) ReadPacket(t testing.TB, prefix string) string {
	t.Helper()
	for {
		_, packet, err := s.conn.ReadMessage()
		require.NoError(t, err, "waiting for a packet that starts with %s", prefix)
		if rest, ok := strings.CutPrefix(string(packet), prefix); ok {
			return strings.TrimSpace(rest)
		}
	}
}

// ReadEvent skips to the next event with that name, and returns its payload.
func ReadEvent[T any](t testing.TB, socket *Socket, name string) T {
	t.Helper()
	var payload T
	encoded := strings.TrimSuffix(socket.ReadPacket(t, `42["`+name+`",`), "]")
	require.NoError(t, json.Unmarshal([]byte(encoded), &payload))
	return payload
}

// RequireClosed fails the test unless the server closes the socket.
func (s *Socket) RequireClosed(t testing.TB) {
	t.Helper()
	for {
		if _, _, err := s.conn.ReadMessage(); err != nil {
			require.False(t, os.IsTimeout(err), "the socket stayed open")
			return
		}
	}
}
