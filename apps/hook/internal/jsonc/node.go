package jsonc

import (
	"bytes"
	"slices"

	"github.com/tailscale/hujson"
)

// Node is a value in a Document. The zero Node is a missing value, and is safe to read.
// Adding or removing a child invalidates the Nodes of its siblings.
type Node struct {
	document *Document
	value    *hujson.Value
	depth    int
}

// Exists reports whether the value is present.
func (n Node) Exists() bool { return n.value != nil }

// IsObject reports whether the value is an object.
func (n Node) IsObject() bool { return getContent[*hujson.Object](n) != nil }

// IsArray reports whether the value is an array.
func (n Node) IsArray() bool { return getContent[*hujson.Array](n) != nil }

// Len returns the number of members or elements.
func (n Node) Len() int { return len(n.listChildren()) }

// Text returns the text of a string or another literal, and "" for any other value.
func (n Node) Text() string { return getContent[hujson.Literal](n).String() }

// Line returns the line, from 1, on which the value was parsed.
func (n Node) Line() int {
	return 1 + bytes.Count(n.document.source[:n.value.StartOffset], []byte("\n"))
}

// Member returns the value of an object's member. Of duplicates it returns the last, which is
// the one that JSON parsers keep.
func (n Node) Member(name string) Node {
	index := n.findMemberIndex(name)
	if index < 0 {
		return Node{}
	}
	return n.newChild(n.listChildren()[index].last)
}

// MemberNames returns the names of an object's members, in order.
func (n Node) MemberNames() []string {
	if !n.IsObject() {
		return nil
	}
	var names []string
	for _, child := range n.listChildren() {
		names = append(names, n.newChild(child.first).Text())
	}
	return names
}

// Elements returns the elements of an array.
func (n Node) Elements() []Node {
	if !n.IsArray() {
		return nil
	}
	var elements []Node
	for _, child := range n.listChildren() {
		elements = append(elements, n.newChild(child.last))
	}
	return elements
}

func (n Node) findMemberIndex(name string) int {
	for index, memberName := range slices.Backward(n.MemberNames()) {
		if memberName == name {
			return index
		}
	}
	return -1
}

// childSpan is the name and the value of a member. For an element, both are its value.
type childSpan struct {
	first, last *hujson.Value
}

func (n Node) listChildren() []childSpan {
	var children []childSpan
	if object := getContent[*hujson.Object](n); object != nil {
		for index := range object.Members {
			children = append(children, childSpan{&object.Members[index].Name, &object.Members[index].Value})
		}
	}
	if array := getContent[*hujson.Array](n); array != nil {
		for index := range array.Elements {
			children = append(children, childSpan{&array.Elements[index], &array.Elements[index]})
		}
	}
	return children
}

func (n Node) newChild(value *hujson.Value) Node {
	return Node{document: n.document, value: value, depth: n.depth + 1}
}

// getContent returns the content of node as a T, or the zero T if it is missing or of another type.
func getContent[T hujson.ValueTrimmed](node Node) T {
	var content T
	if node.Exists() {
		content, _ = node.value.Value.(T)
	}
	return content
}
