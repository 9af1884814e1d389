package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	requestIDHeader  = "X-Request-Id"
	maxBodyBytes     = 1 << 20
	operationTimeout = 25 * time.Second
)

// logRequests writes one line per request. It logs the route's pattern instead of the URL, and
// error text only for server faults, so that no line holds a token or other client input.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt, requestID := time.Now(), uuid.NewString()
		c.Header(requestIDHeader, requestID)
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		if err := c.Errors.Last(); err != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func handlePanic(c *gin.Context, value any) {
	AbortWithError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}

func limitBodySize(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
}

func applyTimeout(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), operationTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// copyContext gives handlers a context that is safe to pass on. Gin reuses the original for the
// next request, while database/sql may still be reading it.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
