// Package ratelimit limits abuse in real time. Limits that are product rules, such as kudos
// per day, belong in PostgreSQL instead.
package ratelimit

import (
	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

var errRateLimited = apperror.New(openapi.ErrorCodeRateLimited, "rate limit exceeded")
