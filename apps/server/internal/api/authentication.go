package api

import (
	"context"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/auth"
	"github.com/mossbit/mossbit/apps/server/internal/device"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

// callerKey holds an auth.Identity or a device.Device, and nothing for a public operation.
const callerKey = "mossbit.caller"

type credentialChecker struct {
	users   *auth.Authenticator
	devices *device.Service
}

// authenticateRequest requires the token that the operation's security section names.
func (k credentialChecker) authenticateRequest(c *gin.Context, route *routers.Route) (err error) {
	var caller any
	switch security := route.Operation.Security; {
	case security != nil && len(*security) == 0:
		return nil
	case security != nil && (*security)[0]["deviceToken"] != nil:
		caller, err = k.devices.Authenticate(c.Request.Context(), getBearerToken(c))
	default:
		caller, err = k.users.Authenticate(c.Request.Context(), getBearerToken(c))
	}
	c.Set(callerKey, caller)
	return err
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

func getIdentity(ctx context.Context) auth.Identity {
	return ctx.Value(callerKey).(auth.Identity)
}

// getUser returns the signed-in user as of the start of the request.
func getUser(ctx context.Context) user.User {
	return getIdentity(ctx).User
}

func getAuthSessionID(ctx context.Context) uuid.UUID {
	return getIdentity(ctx).SessionID
}

func getDevice(ctx context.Context) device.Device {
	return ctx.Value(callerKey).(device.Device)
}
