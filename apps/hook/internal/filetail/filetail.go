// Package filetail reads the end of append-only text files.
package filetail

import (
	"bytes"
	"errors"
	"io"
	"os"
)

// ReadLines returns the complete lines within the last maxBytes of path, oldest first.
// A final line that has no newline yet is left out.
func ReadLines(path string, maxBytes int64) ([][]byte, error) {
	info, err := os.Stat(path)
	if err != nil {
		return nil, err
	}
	if !info.Mode().IsRegular() {
		return nil, nil // Opening a named pipe would block.
	}
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	offset := max(0, info.Size()-maxBytes)
	buffer := make([]byte, info.Size()-offset)
	byteCount, err := file.ReadAt(buffer, offset)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	content := buffer[:byteCount]
	if offset > 0 {
		_, content, _ = bytes.Cut(content, []byte("\n"))
	}
	lines := bytes.Split(content, []byte("\n"))
	return lines[:len(lines)-1], nil
}
