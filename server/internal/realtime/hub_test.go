package realtime_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/auth"
	"daymark/server/internal/events"
	"daymark/server/internal/realtime"
	"daymark/server/internal/testutil"
)

// startInstances returns two API instances that share only PostgreSQL and Redis.
func startInstances(t *testing.T) (first, second *apitest.Server) {
	t.Helper()
	settings := testutil.NewConfig(t)
	first = apitest.StartAPI(t, testutil.OpenDependencies(t, settings))
	second = apitest.StartAPI(t, testutil.OpenDependencies(t, settings))
	first.WaitForSubscribers(t, 2)
	return first, second
}

func createTask(t *testing.T, client *apitest.Client) events.Change {
	t.Helper()
	id := uuid.New()
	client.Do(t, http.MethodPut, "/tasks/"+id.String(), openapi.NewTask{Title: "Call Ana", UpdatedAt: time.Now()}).RequireSuccess(t)
	return events.Change{Type: "tasks", ID: id}
}

// readTaskChange skips the prompt that a socket gets if it opens while its instance subscribes.
func readTaskChange(t *testing.T, socket *apitest.Socket) events.Change {
	t.Helper()
	for {
		if change := apitest.ReadEvent[events.Change](t, socket, "workspace:changed"); change.Type == "tasks" {
			return change
		}
	}
}

func TestEditOnOneInstanceReachesASocketOnAnother(t *testing.T) {
	first, second := startInstances(t)
	phone := first.SignIn(t)
	socket := second.SignInAs(t, phone.User).OpenSocket(t)

	expected := createTask(t, phone)

	assert.Equal(t, expected, readTaskChange(t, socket))
}

func TestSocketReceivesNoEventOfAnotherUser(t *testing.T) {
	server, _ := startInstances(t)
	owner, stranger := server.SignIn(t), server.SignIn(t)
	socket := owner.OpenSocket(t)

	createTask(t, stranger)
	expected := createTask(t, owner)

	assert.Equal(t, expected, readTaskChange(t, socket))
}

func TestPomodoroEventIsStoredAndRebroadcast(t *testing.T) {
	first, second := startInstances(t)
	phone := first.SignIn(t)
	tabletSocket := second.SignInAs(t, phone.User).OpenSocket(t)

	phone.OpenSocket(t).SendPacket(t, `42["pomodoro:set",{"phase":"work","endsAt":null,"pausedRemainingSec":90}]`)

	received := apitest.ReadEvent[openapi.Pomodoro](t, tabletSocket, "pomodoro:set")
	assert.Equal(t, 90, received.PausedRemainingSec.MustGet())
	assert.Equal(t, received, apitest.Decode[openapi.Pomodoro](t, phone.Do(t, http.MethodGet, "/pomodoro", nil)))
}

func TestPomodoroEventWithoutUpdatedAtReplacesTheStoredTimer(t *testing.T) {
	client := apitest.StartAPI(t, testutil.NewDependencies(t)).SignIn(t)
	stored := map[string]any{"phase": "work", "endsAt": nil, "pausedRemainingSec": 90, "updatedAt": time.Now()}
	client.Do(t, http.MethodPut, "/pomodoro", stored).RequireSuccess(t)
	socket := client.OpenSocket(t)

	socket.SendPacket(t, `427["pomodoro:set",{"phase":"break","endsAt":null,"pausedRemainingSec":60}]`)

	assert.Contains(t, socket.ReadPacket(t, "437"), `"phase":"break"`)
}

func TestInvalidPomodoroEventIsAcknowledgedWithAnError(t *testing.T) {
	server, _ := startInstances(t)
	client := server.SignIn(t)
	for _, arguments := range []string{
		`,{"phase":"nap","endsAt":null,"pausedRemainingSec":90}`,
		`,{"phase":"work","endsAt":null,"pausedRemainingSec":-1}`,
		`,{"phase":"work","endsAt":null,"pausedRemainingSec":1501}`,
		`,null`, `,"work"`, ``,
	} {
		socket := client.OpenSocket(t)

		socket.SendPacket(t, `427["pomodoro:set"`+arguments+`]`)

		assert.Contains(t, socket.ReadPacket(t, "437"), `"code":"invalid_request"`)
	}
}

func TestSocketClosesWhenItsSessionEnds(t *testing.T) {
	cases := map[string]struct{ method, path string }{
		"sign-out":         {http.MethodPost, "/auth/sign-out"},
		"account deletion": {http.MethodDelete, "/me"},
	}
	first, second := startInstances(t)
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			client := first.SignIn(t)
			socket := second.NewClient(client.Token).OpenSocket(t)

			client.Do(t, testCase.method, testCase.path, nil).RequireSuccess(t)

			socket.RequireClosed(t)
		})
	}
}

func TestUnacceptablePacketClosesOnlyItsOwnSocket(t *testing.T) {
	cases := map[string]string{
		"oversized event":         `42["pomodoro:set","` + strings.Repeat("x", 8<<10) + `"]`,
		"binary attachment count": `4599999999999999-["pomodoro:set",{}]`,
		"another namespace":       `40/admin`,
		"malformed JSON":          `42["pomodoro:set",{`,
	}
	server, _ := startInstances(t)
	for name, packet := range cases {
		t.Run(name, func(t *testing.T) {
			client := server.SignIn(t)
			faulty, healthy := client.OpenSocket(t), client.OpenSocket(t)

			faulty.SendPacket(t, packet)

			faulty.RequireClosed(t)
			assert.Equal(t, createTask(t, client), readTaskChange(t, healthy))
		})
	}
}

// serveHub returns a function that opens a socket on hub for a user, with no authentication.
func serveHub(t *testing.T, hub *realtime.Hub) func(userID uuid.UUID) *apitest.Socket {
	return func(userID uuid.UUID) *apitest.Socket {
		server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			if request.URL.Path == "/auth/socket-token" {
				_, _ = writer.Write([]byte(`{"token": "unused"}`))
				return
			}
			assert.NoError(t, hub.ServeSocket(writer, request, auth.Identity{UserID: userID}))
		}))
		t.Cleanup(server.Close)
		return (&apitest.Client{URL: server.URL}).OpenSocket(t)
	}
}

func TestStalledSocketDoesNotBlockOthers(t *testing.T) {
	hub := realtime.NewHub(nil, nil, slog.Default())
	openSocket, stalledID, healthyID := serveHub(t, hub), uuid.New(), uuid.New()
	openSocket(stalledID)
	healthySocket := openSocket(healthyID)
	expected := events.Change{Type: "tasks", ID: uuid.New()}

	// These fill the kernel's buffers and the queue of the socket that is never read.
	payload := []byte(`"` + strings.Repeat("x", 1<<20) + `"`)
	for range 100 {
		hub.HandleEvent(events.Event{UserID: stalledID, Pomodoro: payload})
	}
	hub.HandleEvent(events.Event{UserID: healthyID, Change: &expected})

	assert.Equal(t, expected, readTaskChange(t, healthySocket))
}

func TestDroppedEventPromptsAPull(t *testing.T) {
	server, _ := startInstances(t)
	client := server.SignIn(t)
	socket := client.OpenSocket(t)
	require.Equal(t, createTask(t, client), readTaskChange(t, socket))

	server.Dependencies.Events.Publish(events.Event{Pomodoro: []byte("not JSON, so the publish fails")})

	assert.Equal(t, events.NewUserChange(client.User.ID), apitest.ReadEvent[events.Change](t, socket, "workspace:changed"))
}

func TestSocketRefusesAnythingButASocketToken(t *testing.T) {
	server, _ := startInstances(t)
	for _, token := range []string{"", "forged", server.SignIn(t).Token} {
		response := server.NewClient("").Do(t, http.MethodGet, "/socket.io/?EIO=3&transport=websocket&token="+token, nil)

		assert.Equal(t, http.StatusUnauthorized, response.Status)
	}
}
