package testrun

import (
	"slices"
	"strings"

	"mvdan.cc/sh/v3/syntax"
)

const (
	// maxScriptBytes bounds the parser's recursion, because a stack overflow cannot be recovered.
	maxScriptBytes = 128 << 10
	// maxScriptDepth bounds the nesting of `sh -c`.
	maxScriptDepth = 4
)

// statusVisibility is how far a script's exit status determines that of one command in it.
type statusVisibility int

const (
	// statusHidden: not at all, as in `command | tail`.
	statusHidden statusVisibility = iota
	// statusShared: zero means that the command succeeded, as in `command && other`.
	statusShared
	// statusExact: the script exits with the command's status.
	statusExact
)

// findTestInvocations returns the status visibility of each test command in script.
func findTestInvocations(script string) []statusVisibility {
	var visitor scriptVisitor
	// A leading & is PowerShell's call operator. The rest of a simple PowerShell command parses as Bash.
	visitor.visitScript(strings.TrimPrefix(script, "& "), statusExact)
	return visitor.invocations
}

type scriptVisitor struct {
	invocations []statusVisibility
	hasPipefail bool
	depth       int
}

func (v *scriptVisitor) visitScript(script string, visibility statusVisibility) {
	if len(script) > maxScriptBytes || v.depth > maxScriptDepth {
		return
	}
	file, err := syntax.NewParser().Parse(strings.NewReader(script), "")
	if err != nil {
		return
	}
	child := scriptVisitor{depth: v.depth + 1}
	child.visitStatements(file.Stmts, visibility)
	v.invocations = append(v.invocations, child.invocations...)
}

func (v *scriptVisitor) visitStatements(statements []*syntax.Stmt, visibility statusVisibility) {
	for index, statement := range statements {
		if index == len(statements)-1 {
			v.visitStatement(statement, visibility)
		} else {
			v.visitStatement(statement, statusHidden)
		}
	}
}

func (v *scriptVisitor) visitStatement(statement *syntax.Stmt, visibility statusVisibility) {
	if statement == nil || statement.Cmd == nil {
		return
	}
	if statement.Negated || statement.Background {
		visibility = statusHidden
	}
	switch command := statement.Cmd.(type) {
	case *syntax.CallExpr:
		v.visitNestedStatements(command)
		v.visitCall(command, visibility)
	case *syntax.BinaryCmd:
		v.visitBinaryCommand(command, visibility)
	case *syntax.Subshell:
		v.visitStatements(command.Stmts, visibility)
	case *syntax.Block:
		v.visitStatements(command.Stmts, visibility)
	case *syntax.TimeClause:
		v.visitStatement(command.Stmt, visibility)
	case *syntax.FuncDecl:
		// Declaring a function runs nothing.
	default:
		v.visitNestedStatements(command)
	}
}

// visitNestedStatements visits the bodies of loops, conditionals and command substitutions.
func (v *scriptVisitor) visitNestedStatements(command syntax.Command) {
	syntax.Walk(command, func(node syntax.Node) bool {
		statement, isStatement := node.(*syntax.Stmt)
		if isStatement {
			v.visitStatement(statement, statusHidden)
		}
		return !isStatement
	})
}

func (v *scriptVisitor) visitBinaryCommand(command *syntax.BinaryCmd, visibility statusVisibility) {
	left, right := statusHidden, visibility
	switch {
	case command.Op == syntax.OrStmt:
		right = statusHidden
	case command.Op == syntax.AndStmt, v.hasPipefail:
		left = min(visibility, statusShared)
	}
	v.visitStatement(command.X, left)
	v.visitStatement(command.Y, right)
}

func (v *scriptVisitor) visitCall(call *syntax.CallExpr, visibility statusVisibility) {
	words := make([]string, len(call.Args))
	for index, word := range call.Args {
		words[index] = unquoteWord(word.Parts)
	}
	if len(words) > 0 && words[0] == "set" && slices.Contains(words, "pipefail") {
		v.hasPipefail = !slices.Contains(words, "+o")
	}
	for ; len(words) > 0; words = unwrapCommand(words) {
		if script, isFound := findInlineScript(words); isFound {
			v.visitScript(script, visibility)
			return
		}
		if isTestCommand(words) {
			v.invocations = append(v.invocations, visibility)
			return
		}
	}
}

// unquoteWord joins a word's parts, with "$" in place of each expansion. It keeps backslashes,
// which separate directories on Windows.
func unquoteWord(parts []syntax.WordPart) string {
	var text strings.Builder
	for _, part := range parts {
		switch part := part.(type) {
		case *syntax.Lit:
			text.WriteString(part.Value)
		case *syntax.SglQuoted:
			text.WriteString(part.Value)
		case *syntax.DblQuoted:
			text.WriteString(unquoteWord(part.Parts))
		default:
			text.WriteString("$")
		}
	}
	return text.String()
}
