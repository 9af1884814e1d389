package jsonc

import (
	"bytes"
	"encoding/json"
	"slices"
	"strings"

	"github.com/tailscale/hujson"
)

// In hujson, an Extra holds the comments and whitespace between two tokens, and a non-nil
// AfterExtra on the last child of an object or array means that a trailing comma follows it.

// Replace sets the value to the JSON encoding of content.
func (n Node) Replace(content any) error {
	var buffer bytes.Buffer
	encoder := json.NewEncoder(&buffer)
	encoder.SetEscapeHTML(false)
	encoder.SetIndent("", n.document.indent)
	if err := encoder.Encode(content); err != nil {
		return err
	}
	value, err := hujson.Parse(bytes.ReplaceAll(buffer.Bytes(), []byte("\n"), n.formatLineBreak(n.depth)))
	if err != nil {
		return err
	}
	n.value.Value = value.Value
	return nil
}

// AppendMember adds a last member to an object.
func (n Node) AppendMember(name string, content any) error {
	object := getContent[*hujson.Object](n)
	object.Members = append(object.Members, hujson.ObjectMember{
		Name:  hujson.Value{Value: hujson.String(name)},
		Value: hujson.Value{BeforeExtra: hujson.Extra(" ")},
	})
	return n.initializeLastChild(content)
}

// AppendElement adds a last element to an array.
func (n Node) AppendElement(content any) error {
	array := getContent[*hujson.Array](n)
	array.Elements = append(array.Elements, hujson.Value{})
	return n.initializeLastChild(content)
}

// RemoveMember removes an existing member from an object, and keeps the comments around it.
func (n Node) RemoveMember(name string) {
	index := n.findMemberIndex(name)
	n.moveCommentsFromChild(index)
	object := getContent[*hujson.Object](n)
	object.Members = slices.Delete(object.Members, index, index+1)
}

// RemoveElement removes an element from an array, and keeps the comments around it.
func (n Node) RemoveElement(index int) {
	n.moveCommentsFromChild(index)
	array := getContent[*hujson.Array](n)
	array.Elements = slices.Delete(array.Elements, index, index+1)
}

// initializeLastChild sets the content of a new last child, and puts it on its own line after any final comments.
func (n Node) initializeLastChild(content any) error {
	children := n.listChildren()
	child := children[len(children)-1]
	closingExtra := n.getClosingExtra()
	comments := bytes.TrimRight(*closingExtra, whitespace)

	child.first.BeforeExtra = slices.Concat(comments, n.formatLineBreak(n.depth+1))
	if len(children) == 1 {
		*closingExtra = n.formatLineBreak(n.depth)
	} else {
		*closingExtra = (*closingExtra)[len(comments):]
		if hasTrailingComma := children[len(children)-2].last.AfterExtra != nil; hasTrailingComma {
			child.last.AfterExtra = hujson.Extra{}
		}
	}
	return n.newChild(child.last).Replace(content)
}

// moveCommentsFromChild moves the comments around the child at index to the token that follows it.
func (n Node) moveCommentsFromChild(index int) {
	children := n.listChildren()
	child := children[index]
	comments := slices.Concat(child.first.BeforeExtra, child.last.AfterExtra)
	if index < len(children)-1 {
		n.prependComments(&children[index+1].first.BeforeExtra, comments)
		return
	}

	closingExtra := n.getClosingExtra()
	n.prependComments(closingExtra, comments)
	if index == 0 {
		if len(bytes.Trim(*closingExtra, whitespace)) == 0 {
			*closingExtra = nil
		}
		return
	}
	// The previous child becomes the last, and has a trailing comma only if this one had.
	previous := children[index-1].last
	n.prependComments(closingExtra, previous.AfterExtra)
	previous.AfterExtra = nil
	if child.last.AfterExtra != nil {
		previous.AfterExtra = hujson.Extra{}
	}
}

func (n Node) prependComments(extra *hujson.Extra, comments []byte) {
	comments = bytes.TrimRight(comments, whitespace)
	if len(comments) == 0 {
		return
	}
	newline := []byte(n.document.newline)
	if !bytes.HasPrefix(bytes.TrimLeft(*extra, " \t"), newline) {
		comments = slices.Concat(comments, newline) // A line comment must end before the next token.
	}
	*extra = slices.Concat(comments, []byte(*extra))
}

// getClosingExtra returns the Extra before the closing bracket of an object or array.
func (n Node) getClosingExtra() *hujson.Extra {
	if object := getContent[*hujson.Object](n); object != nil {
		return &object.AfterExtra
	}
	return &getContent[*hujson.Array](n).AfterExtra
}

func (n Node) formatLineBreak(depth int) []byte {
	return []byte(n.document.newline + strings.Repeat(n.document.indent, depth))
}
