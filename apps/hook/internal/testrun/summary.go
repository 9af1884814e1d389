package testrun

import (
	"regexp"
	"strings"
	"sync"
)

// maxSummaryBytes is how much of the end of the output is searched for summary lines.
const maxSummaryBytes = 32 << 10

// summaryFormats match from the start of a trimmed line. A failure takes precedence over a pass.
var summaryFormats = []struct{ failure, pass string }{
	{ // Jest
		failure: `(Tests|Test Suites): +[1-9]\d* failed`,
		pass:    `Tests: .*\b[1-9]\d* passed, .*total`,
	},
	{ // Vitest
		failure: `(Tests|Test Files) +[1-9]\d* failed|Errors +[1-9]\d* errors?$`,
		pass:    `Tests +[1-9]\d* passed.*\(\d+\)$`,
	},
	{ // node:test
		failure: `[#ℹ] (fail|cancelled) [1-9]\d*$|✖ failing tests:$`, //nolint:misspell // node:test spells it so.
		pass:    `[#ℹ] fail 0$`,
	},
	{ // Mocha
		failure: `[1-9]\d* failing$`,
		pass:    `[1-9]\d* passing \(\w+\)$`,
	},
	{ // Bun
		failure: `[1-9]\d* fail$`,
		pass:    `0 fail$`,
	},
	{ // Deno
		failure: `FAILED \| \d+ passed`,
		pass:    `ok \| [1-9]\d* passed`,
	},
	{ // unittest and Django. Their last line after a pass, OK, is also the output of other commands.
		failure: `FAILED \([a-z ]+=\d`,
		pass:    `Ran [1-9]\d* tests? in [\d.]+s$`,
	},
	{ // pytest
		failure: `(=+ )?(\d+ [a-z ]+, )*[1-9]\d* (failed|errors?)(, \d+ [a-z ]+)* in \d`,
		pass:    `(=+ )?[1-9]\d* passed(, \d+ [a-z ]+)* in \d`,
	},
	{ // go test
		failure: `FAIL$|FAIL\s+\S+\s+([\d.]+s|\[\w+ failed\])$|--- FAIL: `,
		pass:    `ok\s+\S+\s+([\d.]+s|\(cached\))(\s+coverage: .*)?$`,
	},
	{ // Cargo and cargo-nextest
		failure: `test result: FAILED\.|error: (doc)?test (run )?failed`,
		pass:    `test result: ok\.|Summary \[.*\] \d+ tests? run: [1-9]\d* passed, \d+ skipped$`,
	},
	{ // Gradle and Maven
		failure: `BUILD FAILED in \d|\[INFO\] BUILD FAILURE$`,
		pass:    `BUILD SUCCESSFUL in \d|\[INFO\] BUILD SUCCESS$`,
	},
	{ // dotnet test
		failure: `Failed! +- Failed: +\d`,
		pass:    `Passed! +- Failed: +0, `,
	},
	{ // RSpec, Minitest and ExUnit
		failure: `\d+ (example|run|test|doctest)s?, (\d+ [a-z]+, )*[1-9]\d* (failures?|errors?|invalid)\b`,
		pass:    `[1-9]\d* (example|run|test|doctest)s?, (\d+ [a-z]+, )*0 failures\b`,
	},
	{ // PHPUnit and Pest. Jest's pattern matches a failure of Pest.
		failure: `(FAILURES|ERRORS)!$`,
		pass:    `OK \([1-9]\d* tests?, |Tests: +[1-9]\d* passed \(\d+ assertions?\)$`,
	},
	{ // xcodebuild
		failure: `\*\* TEST FAILED \*\*`,
		pass:    `\*\* TEST SUCCEEDED \*\*`,
	},
	{ // Dart and Flutter
		failure: `[\d:]+ \+\d+( ~\d+)? -\d+: Some tests failed\.$`,
		pass:    `[\d:]+ \+\d+( ~\d+)?: All tests passed!$`,
	},
}

type summaryPatterns struct {
	failure, pass, ansiEscape *regexp.Regexp
}

// getSummaryPatterns compiles on first use, because most hook calls read no summary.
var getSummaryPatterns = sync.OnceValue(func() summaryPatterns {
	var failures, passes []string
	for _, format := range summaryFormats {
		failures = append(failures, format.failure)
		passes = append(passes, format.pass)
	}
	return summaryPatterns{
		failure:    regexp.MustCompile("^(" + strings.Join(failures, "|") + ")"),
		pass:       regexp.MustCompile("^(" + strings.Join(passes, "|") + ")"),
		ansiEscape: regexp.MustCompile(`\x1b\[[0-9;?]*[A-Za-z]`),
	}
})

// parseSummary returns the outcome that the runners' summary lines in output state.
func parseSummary(output string) Outcome {
	patterns := getSummaryPatterns()
	tail := output[max(0, len(output)-maxSummaryBytes):]

	outcome := NotCounted
	for line := range strings.Lines(patterns.ansiEscape.ReplaceAllString(tail, "")) {
		line = strings.TrimSpace(line)
		if patterns.failure.MatchString(line) {
			return Failed
		}
		if patterns.pass.MatchString(line) {
			outcome = Passed
		}
	}
	return outcome
}
