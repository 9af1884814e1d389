package testrun_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/hook/internal/testrun"
)

const (
	passingSummary = "Tests:       3 passed, 3 total\n"
	failingSummary = "Tests:       1 failed, 2 passed, 3 total\n"
)

type classifyCase struct {
	command  string
	exitCode int
	output   string
	expected testrun.Outcome
}

func assertOutcomes(t *testing.T, cases []classifyCase) {
	t.Helper()
	for _, testCase := range cases {
		execution := testrun.Execution{Command: testCase.command, ExitCode: testCase.exitCode, Output: testCase.output}
		assert.Equal(t, testCase.expected, testrun.Classify(execution), "%+v", execution)
	}
}

func TestVisibleExitStatusTakesPrecedenceOverTheOutput(t *testing.T) {
	assertOutcomes(t, []classifyCase{
		{"npm test", 0, failingSummary, testrun.Passed},
		{"npm test", 1, passingSummary, testrun.Failed},
		{"npm test >/dev/null 2>&1", 1, "", testrun.Failed},
		{"seq 3; npm test", 1, "", testrun.Failed},
		{"yes | npm test", 0, "", testrun.Passed},
		{"(cd web && npm test) && echo done", 0, "", testrun.Passed},
		{"set -euo pipefail; npm test | tail -1", 1, "", testrun.Failed},
	})
}

func TestHiddenExitStatusWithoutSummaryCountsNothing(t *testing.T) {
	assertOutcomes(t, []classifyCase{
		{"npm test | tail -1", 0, "", testrun.NotCounted},
		{"npm test | grep FAIL", 1, "", testrun.NotCounted},
		{"npm test; echo done", 0, "done", testrun.NotCounted},
		{"npm test || true", 0, "", testrun.NotCounted},
		{"true || npm test", 0, "", testrun.NotCounted},
		{"npm test &", 0, "", testrun.NotCounted},
		{"! npm test", 0, "", testrun.NotCounted},
		{"sh -c 'npm test | cat'", 0, "", testrun.NotCounted},
		{"npm test", testrun.UnknownExitCode, "", testrun.NotCounted},
	})
}

func TestRunnerThatDidNotStartOrFinishCountsNothing(t *testing.T) {
	assertOutcomes(t, []classifyCase{
		{"pytest", 126, "", testrun.NotCounted},
		{"pytest", 127, "", testrun.NotCounted},
		{"pytest", 130, "", testrun.NotCounted},
		{"pytest", 143, "", testrun.NotCounted},
	})
}

func TestSummaryDeterminesWhichCommandOfAChainFailed(t *testing.T) {
	assertOutcomes(t, []classifyCase{
		{"npm test && git commit", 1, passingSummary + "nothing to commit", testrun.Passed},
		{"npm test && git commit", 1, failingSummary, testrun.Failed},
		{"npm test && git commit", 1, "", testrun.Failed},
		{"npm test; pytest", 0, failingSummary + "2 passed in 0.1s", testrun.Failed},
	})
}

func FuzzClassify(f *testing.F) {
	for _, command := range slices.Concat(runnerCommands, scriptCommands, wrappedCommands, compoundCommands, nonRunCommands) {
		f.Add(command, failingSummary, 0)
	}
	f.Fuzz(func(t *testing.T, command, output string, exitCode int) {
		outcome := testrun.Classify(testrun.Execution{Command: command, Output: output, ExitCode: exitCode})

		assert.True(t, outcome == testrun.NotCounted || testrun.InvokesTests(command))
	})
}
