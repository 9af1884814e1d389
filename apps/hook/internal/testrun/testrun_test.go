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

func TestVisibleExitStatusOutranksTheOutput(t *testing.T) {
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

func TestSummaryTellsWhichCommandOfAChainFailed(t *testing.T) {
	assertOutcomes(t, []classifyCase{
		{"npm test && git commit", 1, passingSummary + "nothing to commit", testrun.Passed},
		{"npm test && git commit", 1, failingSummary, testrun.Failed},
		{"npm test && git commit", 1, "", testrun.Failed},
		{"npm test; pytest", 0, failingSummary + "2 passed in 0.1s", testrun.Failed},
	})
}

func TestSummaryLineDecidesBehindAPipe(t *testing.T) {
	for output, expected := range map[string]testrun.Outcome{
		passingSummary: testrun.Passed,
		failingSummary: testrun.Failed,

		"Tests:       1 skipped, 2 passed, 3 total":                      testrun.Passed,
		"Test Suites: 1 failed, 1 passed, 2 total\n" + passingSummary:    testrun.Failed,
		"\x1b[1mTests:\x1b[22m       \x1b[32m3 passed\x1b[39m, 3 total":  testrun.Passed,
		" Test Files  2 passed (2)\n      Tests  7 passed (7)":           testrun.Passed,
		" Test Files  1 failed | 1 passed (2)\n  Tests  6 passed (6)":    testrun.Failed,
		"# pass 1\r\n# fail 0\r\n":                                       testrun.Passed,
		"ℹ pass 0\nℹ fail 10":                                            testrun.Failed,
		"===== 5 passed, 1 xfailed, 2 warnings in 0.12s =====":           testrun.Passed,
		"1 failed, 4 passed in 61.20s (0:01:01)":                         testrun.Failed,
		"=== 4 passed, 1 error in 0.20s ===":                             testrun.Failed,
		"=== no tests ran in 0.01s ===":                                  testrun.NotCounted,
		"ok  \texample.com/a\t(cached)\tcoverage: 80.0% of statements":   testrun.Passed,
		"FAIL\texample.com/a [build failed]\nok  \texample.com/b\t0.01s": testrun.Failed,
		"ok  \texample.com/a\t0.002s [no tests to run]":                  testrun.NotCounted,
		"test result: ok. 3 passed; 0 failed; 0 ignored":                 testrun.Passed,
		"test result: ok. 1 passed\ntest result: FAILED. 0 passed":       testrun.Failed,
		"the log says that 3 failed in 2 runs":                           testrun.NotCounted,
	} {
		assert.Equal(t, expected, testrun.Classify(testrun.Execution{Command: "make test | tail", Output: output}), output)
	}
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
