// Package testrun decides whether a shell command ran tests, and whether they passed.
package testrun

import "slices"

// Outcome is the result of a command as a test run.
type Outcome int

// The outcomes of a command.
const (
	// NotCounted means that the command ran no tests, or that their result is unknown.
	NotCounted Outcome = iota
	Passed
	Failed
)

// UnknownExitCode is the ExitCode of an Execution whose tool reports none.
const UnknownExitCode = -1

// Exit codes that come from the shell and not from the program.
const (
	exitCodeNotExecutable = 126
	exitCodeNotFound      = 127
	exitCodeInterrupted   = 130
	exitCodeKilled        = 137
	exitCodeTerminated    = 143
)

// Execution is a finished shell command.
type Execution struct {
	Command  string
	Output   string
	ExitCode int
	// HasHiddenTestFailure is set when the tool reports that the test runner failed inside a pipeline.
	HasHiddenTestFailure bool
}

// InvokesTests reports whether command invokes a test runner.
func InvokesTests(command string) bool {
	return len(findTestInvocations(command)) > 0
}

// Classify returns one outcome for the whole execution, however many runners it invokes.
func Classify(execution Execution) Outcome {
	invocations := findTestInvocations(execution.Command)
	if len(invocations) == 0 {
		return NotCounted
	}
	if execution.HasHiddenTestFailure {
		return Failed
	}
	if execution.ExitCode == UnknownExitCode || slices.Max(invocations) == statusHidden {
		return parseSummary(execution.Output)
	}
	return classifyByExitCode(execution, invocations)
}

func classifyByExitCode(execution Execution, invocations []statusVisibility) Outcome {
	switch execution.ExitCode {
	case exitCodeNotExecutable, exitCodeNotFound, exitCodeInterrupted, exitCodeKilled, exitCodeTerminated:
		return NotCounted
	case 0:
		// In `pytest; go test`, the exit code does not reflect pytest's.
		if slices.Contains(invocations, statusHidden) && parseSummary(execution.Output) == Failed {
			return Failed
		}
		return Passed
	default:
		// In `go test && git commit`, the exit code may be git's.
		if !slices.Contains(invocations, statusExact) && parseSummary(execution.Output) == Passed {
			return Passed
		}
		return Failed
	}
}
