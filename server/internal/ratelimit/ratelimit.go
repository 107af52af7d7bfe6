// Package ratelimit counts requests in process memory, so a check costs no round trip
// and keeps working while Redis is down. Each API instance applies the limit separately.
package ratelimit

import (
	"fmt"
	"sync"
	"time"

	"daymark/server/internal/apperror"
)

// Limiter allows each key a number of requests in a fixed one-minute window.
type Limiter[Key comparable] struct {
	limit int
	now   func() time.Time

	mutex     sync.Mutex
	windowEnd time.Time
	counts    map[Key]int
}

// New returns a Limiter that allows requestsPerMinute for each key.
func New[Key comparable](requestsPerMinute int, now func() time.Time) *Limiter[Key] {
	return &Limiter[Key]{limit: requestsPerMinute, now: now}
}

// CountRequest returns a rate_limited error once key has used up the current window.
func (l *Limiter[Key]) CountRequest(key Key) error {
	now := l.now()
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if !now.Before(l.windowEnd) {
		l.windowEnd = now.Add(time.Minute)
		l.counts = map[Key]int{}
	}
	if l.counts[key] >= l.limit {
		return apperror.RateLimited(l.windowEnd.Sub(now), fmt.Sprintf("more than %d requests in a minute", l.limit))
	}
	l.counts[key]++
	return nil
}
