// Package jsonc reads and edits JSON files that people also edit. An edit keeps the comments,
// member order, indentation, line endings and byte order mark of everything else.
package jsonc

import (
	"bytes"
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/tailscale/hujson"
)

const (
	byteOrderMark = "\uFEFF"
	whitespace    = " \t\r\n"
	defaultIndent = "  "
)

// Document is a parsed file whose top level is an object.
type Document struct {
	value            hujson.Value
	source           []byte
	hasByteOrderMark bool
	hasFinalNewline  bool
	newline          string
	indent           string
}

// Parse accepts JSON with comments and trailing commas. Blank content is an empty object.
// An error names the line.
func Parse(content []byte) (*Document, error) {
	source, hasByteOrderMark := bytes.CutPrefix(content, []byte(byteOrderMark))
	if err := validateEncoding(source); err != nil {
		return nil, err
	}
	if len(bytes.Trim(source, whitespace)) == 0 {
		source = []byte("{}\n")
	}
	// hujson rejects a final line comment that has no newline. Bytes removes an added one again.
	unterminatedSource, hasFinalNewline := bytes.CutSuffix(source, []byte("\n"))
	value, err := hujson.Parse(slices.Concat(unterminatedSource, []byte("\n")))
	if err != nil {
		return nil, errors.New(strings.TrimPrefix(err.Error(), "hujson: "))
	}

	document := &Document{
		value:            value,
		source:           source,
		hasByteOrderMark: hasByteOrderMark,
		hasFinalNewline:  hasFinalNewline,
		newline:          detectNewline(source),
		indent:           detectIndent(source),
	}
	if !document.Root().IsObject() {
		return nil, fmt.Errorf("line %d: expected an object at the top level", document.Root().Line())
	}
	return document, nil
}

// Root returns the top-level object.
func (d *Document) Root() Node {
	return Node{document: d, value: &d.value}
}

// Bytes returns the content of the document with its edits.
func (d *Document) Bytes() []byte {
	content := d.value.Pack()
	if !d.hasFinalNewline {
		content = bytes.TrimSuffix(content, []byte("\n"))
	}
	if d.hasByteOrderMark {
		return append([]byte(byteOrderMark), content...)
	}
	return content
}

func validateEncoding(source []byte) error {
	for index, line := range bytes.Split(source, []byte("\n")) {
		if !utf8.Valid(line) {
			return fmt.Errorf("line %d: invalid encoding: expected UTF-8", index+1)
		}
	}
	return nil
}

func detectNewline(source []byte) string {
	if bytes.Contains(source, []byte("\r\n")) {
		return "\r\n"
	}
	return "\n"
}

// detectIndent returns the indentation of the first indented member.
func detectIndent(source []byte) string {
	for line := range bytes.Lines(source) {
		text := bytes.TrimLeft(line, " \t")
		if len(text) < len(line) && bytes.HasPrefix(text, []byte(`"`)) {
			return string(line[:len(line)-len(text)])
		}
	}
	return defaultIndent
}
