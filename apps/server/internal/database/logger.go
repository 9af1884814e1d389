package database

import (
	"context"
	"log/slog"
	"time"

	gormlogger "gorm.io/gorm/logger"
)

const slowQueryThreshold = time.Second

func init() {
	// DB.Scan logs through a recorder, which ignores the logger's own filter.
	gormlogger.RecorderParamsFilter = queryLogger{}.ParamsFilter
}

// queryLogger logs failed and slow statements, without their parameters.
type queryLogger struct {
	gormlogger.Interface
}

func newQueryLogger(logger *slog.Logger) queryLogger {
	return queryLogger{gormlogger.NewSlogLogger(logger, gormlogger.Config{
		LogLevel:                  gormlogger.Warn,
		SlowThreshold:             slowQueryThreshold,
		IgnoreRecordNotFoundError: true,
	})}
}

// Trace filters before the embedded logger does, which formats even the statements that it discards.
func (l queryLogger) Trace(ctx context.Context, begin time.Time, describe func() (string, int64), err error) {
	if err != nil || time.Since(begin) > slowQueryThreshold {
		l.Interface.Trace(ctx, begin, describe, err)
	}
}

// ParamsFilter implements gorm.ParamsFilter.
func (queryLogger) ParamsFilter(_ context.Context, sql string, _ ...any) (string, []any) {
	return sql, nil
}
