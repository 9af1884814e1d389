package apitest

import (
	"context"
	"net/http"
	"sync/atomic"
	"time"

	"gorm.io/gorm/logger"
)

// queryCounter is a GORM logger that counts the statements of HTTP requests.
type queryCounter struct {
	logger.Interface
	count atomic.Int64
}

func (c *queryCounter) Trace(ctx context.Context, _ time.Time, _ func() (string, int64), _ error) {
	if ctx.Value(http.ServerContextKey) != nil {
		c.count.Add(1)
	}
}

// CountQueries returns the number of SQL statements that the requests of action run,
// authentication included. It leaves out background work, BEGIN and COMMIT.
func (s *Server) CountQueries(action func()) int {
	initialCount := s.queryCounter.count.Load()
	action()
	return int(s.queryCounter.count.Load() - initialCount)
}
