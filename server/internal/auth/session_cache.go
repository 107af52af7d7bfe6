package auth

import (
	"sync"
	"time"

	"github.com/google/uuid"
)

// sessionCacheLifetime bounds how long another instance accepts a revoked session while Redis is down.
const sessionCacheLifetime = 5 * time.Second

// sessionCache is the set of sessions recently found active in PostgreSQL.
type sessionCache struct {
	mutex     sync.Mutex
	active    map[uuid.UUID]bool
	expiresAt time.Time
	// generation changes on each removal, so a lookup that raced with a revocation is not stored.
	generation int
}

func (c *sessionCache) get(sessionID uuid.UUID, now time.Time) (isActive bool, generation int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if !now.Before(c.expiresAt) {
		c.active = map[uuid.UUID]bool{}
		c.expiresAt = now.Add(sessionCacheLifetime)
		c.generation++
	}
	return c.active[sessionID], c.generation
}

func (c *sessionCache) add(sessionID uuid.UUID, generation int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if generation == c.generation {
		c.active[sessionID] = true
	}
}

func (c *sessionCache) remove(sessionIDs []uuid.UUID) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.generation++
	for _, sessionID := range sessionIDs {
		delete(c.active, sessionID)
	}
}

func (c *sessionCache) clear() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.expiresAt = time.Time{}
}
