package api

import (
	"context"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"daymark/server/internal/auth"
	"daymark/server/internal/ratelimit"
)

// identityKey is a string because gin.Context.Value looks up only string keys.
const identityKey = "daymark.identity"

func findIdentity(ctx context.Context) (auth.Identity, bool) {
	identity, ok := ctx.Value(identityKey).(auth.Identity)
	return identity, ok
}

// getIdentity panics on a public route, where a zero identity would hide the mistake.
func getIdentity(ctx context.Context) auth.Identity {
	identity, ok := findIdentity(ctx)
	if !ok {
		panic("getIdentity called for a request that was not authenticated")
	}
	return identity
}

func getUserID(ctx context.Context) uuid.UUID {
	return getIdentity(ctx).UserID
}

// authenticator admits a request: by session on most routes, and by client address on public ones.
type authenticator struct {
	sessions       *auth.Sessions
	userLimiter    *ratelimit.Limiter[uuid.UUID]
	addressLimiter *ratelimit.Limiter[netip.Prefix]
}

func (a authenticator) admitRequest(c *gin.Context, operation operation) error {
	if operation.isProbe {
		return nil
	}
	if operation.isPublic {
		return a.addressLimiter.CountRequest(getClientNetwork(c))
	}
	token, _ := strings.CutPrefix(c.GetHeader("Authorization"), "Bearer ")
	identity, err := a.sessions.AuthenticateRequest(c, token)
	if err != nil {
		return err
	}
	c.Set(identityKey, identity)
	return a.userLimiter.CountRequest(identity.UserID)
}

// getClientNetwork groups IPv6 clients by /64, which one subscriber controls whole.
func getClientNetwork(c *gin.Context) netip.Prefix {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil {
		return netip.Prefix{}
	}
	address = address.Unmap()
	return netip.PrefixFrom(address, min(address.BitLen(), 64)).Masked()
}
