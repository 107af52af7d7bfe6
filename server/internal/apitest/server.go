// Package apitest runs the real API and worker on loopback for a test.
package apitest

import (
	"context"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/app"
	"daymark/server/internal/auth"
	"daymark/server/internal/deps"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

// Server is one API instance.
type Server struct {
	URL          string
	Dependencies deps.Dependencies
}

// NewServer runs an API instance and a worker on a new database until the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	dependencies := testutil.NewDependencies(t)
	StartWorker(t, dependencies)
	return StartAPI(t, dependencies)
}

// StartAPI runs an API instance, without a worker, until the test ends.
func StartAPI(t testing.TB, dependencies deps.Dependencies) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	RunInBackground(t, func(ctx context.Context) error { return app.ServeAPI(ctx, dependencies, listener, app.Options{}) })
	return &Server{URL: "http://" + listener.Addr().String(), Dependencies: dependencies}
}

// WaitForSubscribers waits until count API instances receive the events of this server's namespace.
func (s *Server) WaitForSubscribers(t testing.TB, count int64) {
	t.Helper()
	channel := s.Dependencies.Events.GetChannel()
	testutil.WaitUntil(t, "the instances have subscribed", func() bool {
		counts, err := s.Dependencies.Redis.PubSubNumSub(t.Context(), channel).Result()
		require.NoError(t, err)
		return counts[channel] == count
	})
}

// StartWorker runs a worker until the test ends.
func StartWorker(t testing.TB, dependencies deps.Dependencies) {
	t.Helper()
	RunInBackground(t, func(ctx context.Context) error { return app.RunWorker(ctx, dependencies) })
}

// RunInBackground cancels run when the test ends, and waits for it to return nil.
func RunInBackground(t testing.TB, run func(ctx context.Context) error) {
	result := make(chan error, 1)
	go func() { result <- run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
}

// SignIn creates an account and returns a client with a session for it.
func (s *Server) SignIn(t testing.TB) *Client {
	t.Helper()
	return s.SignInAs(t, testutil.CreateUser(t, s.Dependencies.DB))
}

// SignInAs returns a client with a new session for user.
func (s *Server) SignInAs(t testing.TB, user model.User) *Client {
	t.Helper()
	d := s.Dependencies
	token, err := auth.NewSessions(d.DB, d.Events, d.Config.SessionSecret, d.Now).CreateSession(t.Context(), user.ID, "Test")
	require.NoError(t, err)
	return &Client{URL: s.URL, Token: token, User: user}
}

// NewClient returns a client that sends token, or no credential if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{URL: s.URL, Token: token}
}
