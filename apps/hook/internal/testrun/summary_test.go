package testrun_test

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/testrun"
	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

func readCapturedOutputs(t *testing.T, directory string) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join("testdata", directory, "*.txt"))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	var outputs []string
	for _, path := range paths {
		outputs = append(outputs, testutil.ReadFile(t, path))
	}
	return outputs
}

func classifyPipedOutput(output string) testrun.Outcome {
	return testrun.Classify(testrun.Execution{Command: "make test | tail", Output: output})
}

func assertPipedOutcome(t *testing.T, expected testrun.Outcome, outputs []string) {
	t.Helper()
	for _, output := range outputs {
		assert.Equal(t, expected, classifyPipedOutput(output), output)
	}
}

func TestCapturedOutputGivesTheOutcomeOfItsRun(t *testing.T) {
	assertPipedOutcome(t, testrun.Passed, readCapturedOutputs(t, "passed"))
	assertPipedOutcome(t, testrun.Failed, readCapturedOutputs(t, "failed"))
	assertPipedOutcome(t, testrun.NotCounted, readCapturedOutputs(t, "not_counted"))
}

func TestNoTailOfAFailedRunIsAPass(t *testing.T) {
	for _, output := range readCapturedOutputs(t, "failed") {
		for tail := output; tail != ""; _, tail, _ = strings.Cut(tail, "\n") {
			assert.NotEqual(t, testrun.Passed, classifyPipedOutput(tail), tail)
		}
	}
}

func TestPassingSummaryBehindAPipeIsAPass(t *testing.T) {
	assertPipedOutcome(t, testrun.Passed, []string{
		passingSummary,
		"Tests:       1 skipped, 2 passed, 3 total",
		"\x1b[1mTests:\x1b[22m       \x1b[32m3 passed\x1b[39m, 3 total",
		" Test Files  2 passed (2)\n      Tests  7 passed (7)",
		"# pass 1\r\n# fail 0\r\n",
		"  12 passing (45ms)\n  1 pending",
		" 12 pass\n 0 fail\n 27 expect() calls\nRan 12 tests across 1 file. [412.00ms]",
		"ok | 2 passed | 0 failed (5ms)",
		"Ran 3 tests in 0.002s\n\nOK (skipped=1)",
		"===== 5 passed, 1 xfailed, 2 warnings in 0.12s =====",
		"ok  \texample.com/a\t(cached)\tcoverage: 80.0% of statements",
		"test result: ok. 3 passed; 0 failed; 0 ignored",
		"BUILD SUCCESSFUL in 4s\n3 actionable tasks: 3 executed",
		"[INFO] BUILD SUCCESS",
		"Passed!  - Failed:     0, Passed:     3, Skipped:     0, Total:     3",
		"3 examples, 0 failures, 1 pending",
		"3 runs, 5 assertions, 0 failures, 0 errors, 0 skips",
		"1 doctest, 13 tests, 0 failures",
		"OK (5 tests, 22 assertions)",
		"  Tests:    2 passed (3 assertions)",
		"** TEST SUCCEEDED **",
		"00:09 +683 ~1: All tests passed!",
	})
}

func TestFailingSummaryBehindAPipeIsAFailure(t *testing.T) {
	assertPipedOutcome(t, testrun.Failed, []string{
		failingSummary,
		"Test Suites: 1 failed, 1 passed, 2 total\n" + passingSummary,
		" Test Files  1 failed | 1 passed (2)\n  Tests  6 passed (6)",
		"ℹ pass 0\nℹ fail 10",
		"  12 passing (2s)\n  1 failing",
		" 0 pass\n 10 fail\nRan 10 tests across 1 file. [24.00ms]",
		"FAILED | 1 passed | 14 failed (9ms)",
		"Ran 3 tests in 0.002s\n\nFAILED (failures=1, errors=1)",
		"1 failed, 4 passed in 61.20s (0:01:01)",
		"=== 4 passed, 1 error in 0.20s ===",
		"FAIL\texample.com/a [build failed]\nok  \texample.com/b\t0.01s",
		"test result: ok. 1 passed\ntest result: FAILED. 0 passed",
		"BUILD FAILED in 1m 4s",
		"[INFO] BUILD FAILURE",
		"Failed!  - Failed:     9, Passed:   296, Skipped:     0, Total:   305",
		"3 examples, 1 failure",
		"0 examples, 0 failures, 1 error occurred outside of examples",
		"3 runs, 5 assertions, 0 failures, 1 errors, 0 skips",
		"2 tests, 0 failures, 2 invalid",
		"FAILURES!\nTests: 3, Assertions: 3, Failures: 1.",
		"  Tests:    1 failed, 1 passed (2 assertions)",
		"** TEST FAILED **",
		"00:09 +683 ~1 -5: Some tests failed.",
	})
}

func TestOutputWithoutExecutedTestsBehindAPipeCountsNothing(t *testing.T) {
	assertPipedOutcome(t, testrun.NotCounted, []string{
		"=== no tests ran in 0.01s ===",
		"ok  \texample.com/a\t0.002s [no tests to run]",
		"Ran 0 tests in 0.000s\n\nOK",
		"0 examples, 0 failures",
		"the log says that 3 failed in 2 runs",
	})
}
