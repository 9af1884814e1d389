package account

import (
	"bufio"
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	// maxConcurrentExports bounds the database connections that slow downloads can hold on a replica.
	maxConcurrentExports = 3
	// exportTimeout replaces the request's timeout, which is too short for a large download.
	exportTimeout = 5 * time.Minute
)

var errTooManyExports = apperror.New(openapi.ErrorCodeRateLimited, "too many exports in progress").WithRetryAfter(5 * time.Second)

// Export writes a user's data to output as one JSON object. It streams the rows from a single
// snapshot, because a month of raw events can be too large for memory.
func (s *Service) Export(ctx context.Context, userID uuid.UUID, output io.Writer) error {
	if err := s.exportSlots.Acquire(ctx, 1); err != nil {
		return errTooManyExports
	}
	defer s.exportSlots.Release(1)
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), exportTimeout)
	defer cancel()

	// A bufio.Writer keeps its first error and returns it from every later call.
	writer := bufio.NewWriter(output)
	_, _ = fmt.Fprintf(writer, `{"exportedAt":%q`, s.clock.Now().Format(time.RFC3339))
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SET LOCAL TIME ZONE 'UTC'").Error; err != nil {
			return err
		}
		for _, section := range exportSections {
			if err := section.writeProperty(writer, tx, userID); err != nil {
				return fmt.Errorf("write %s: %w", section.name, err)
			}
		}
		return nil
	}, database.SnapshotOptions)
	if err != nil {
		return fmt.Errorf("export account: %w", err)
	}
	_, _ = writer.WriteString("}\n")
	return writer.Flush()
}

func (s exportSection) writeProperty(writer *bufio.Writer, tx *gorm.DB, userID uuid.UUID) error {
	_, _ = fmt.Fprintf(writer, ",\n%q:", s.name)
	if s.isSingleRow {
		rowCount, err := s.writeRows(writer, tx, userID)
		if rowCount == 0 {
			_, _ = writer.WriteString("null")
		}
		return err
	}
	_, _ = writer.WriteString("[")
	_, err := s.writeRows(writer, tx, userID)
	_, _ = writer.WriteString("]")
	return err
}

func (s exportSection) writeRows(writer *bufio.Writer, tx *gorm.DB, userID uuid.UUID) (rowCount int, err error) {
	rows, err := tx.Raw("SELECT to_json(record) FROM ("+s.query+") record", sql.Named("userID", userID)).Rows()
	if err != nil {
		return 0, err
	}
	defer rows.Close()
	encoder := json.NewEncoder(writer)
	for ; rows.Next(); rowCount++ {
		record, err := s.scanRecord(rows)
		if err != nil {
			return rowCount, err
		}
		if rowCount > 0 {
			_, _ = writer.WriteString(",")
		}
		if err := encoder.Encode(record); err != nil {
			return rowCount, err
		}
	}
	return rowCount, rows.Err()
}

func (s exportSection) scanRecord(rows *sql.Rows) (map[string]json.RawMessage, error) {
	var encoded []byte
	if err := rows.Scan(&encoded); err != nil {
		return nil, err
	}
	var columns map[string]json.RawMessage
	if err := json.Unmarshal(encoded, &columns); err != nil {
		return nil, err
	}
	record := make(map[string]json.RawMessage, len(columns))
	for column, value := range columns {
		if column != "user_id" && !slices.Contains(s.omittedColumns, column) {
			record[convertToCamelCase(column)] = value
		}
	}
	return record, nil
}

func convertToCamelCase(snakeCase string) string {
	words := strings.Split(snakeCase, "_")
	for i := 1; i < len(words); i++ {
		words[i] = strings.ToUpper(words[i][:1]) + words[i][1:]
	}
	return strings.Join(words, "")
}
