package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"

	"github.com/redis/go-redis/v9"
)

// configureLogging sends all logs, the libraries' too, to standard output as JSON lines.
func configureLogging(level slog.Leveler) {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: level})))
	redis.SetLogger(redisLogger{})
}

// redisLogger uses the debug level, because go-redis logs every failed dial, many times a second
// during an outage. The failed operations are logged by their callers.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, args ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, args...))
}
