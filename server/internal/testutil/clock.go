package testutil

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// WaitTimeout bounds a wait for something that normally takes milliseconds.
const WaitTimeout = 30 * time.Second

// Clock is the real clock plus an offset that a test can increase. The zero value is ready to use.
type Clock struct {
	offset atomic.Int64
}

// Now returns the shifted time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// WaitUntil polls isMet on the test's goroutine, and fails the test after WaitTimeout.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(WaitTimeout)
	for !isMet() {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(10 * time.Millisecond)
	}
}
