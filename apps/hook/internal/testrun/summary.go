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
	{ // Playwright. It lists failures before the passes, so a pass needs the blank or progress line above the summary.
		failure: `[1-9]\d* failed$|[1-9]\d* errors? (was|were) not a part of any test`,
		pass:    `(|[·°×±]+|\[\d+/\d+\] .*)\n([1-9]\d* flaky|(\d+ skipped\n)?[1-9]\d* passed \([\d.]+[a-z]+\))$`,
	},
	{ // node:test
		failure: `[#ℹ] (fail|cancelled) [1-9]\d*$|✖ failing tests:$`, //nolint:misspell // node:test spells it so.
		pass:    `[#ℹ] fail 0$`,
	},
	{ // Mocha
		failure: `[1-9]\d* failing$`,
		pass:    `[1-9]\d* passing \(\w+\)$`,
	},
	{ // AVA
		failure: `[1-9]\d* ((test|hook)s? failed|unhandled rejections?|uncaught exceptions?|tests? remained pending after a timeout)$`,
		pass:    `[1-9]\d* tests? passed$`,
	},
	{ // Bun
		failure: `[1-9]\d* fail$|0 fail\n[1-9]\d* errors?$`,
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
		failure: `FAIL$|FAIL[ \t]+\S+[ \t]+([\d.]+s|\[\w+ failed\])$|--- FAIL: `,
		pass:    `ok[ \t]+\S+[ \t]+([\d.]+s|\(cached\))([ \t]+coverage: ([^[\n]+|\[no statements\]))?$`,
	},
	{ // Cargo and cargo-nextest. Cargo ends a failed run with an error, so the empty doc-test result alone is a pass.
		failure: `test result: FAILED\.|error: ((doc)?test (run )?|\d+ targets? )failed`,
		pass: `test result: ok\. ([1-9]|0 passed; 0 failed; 0 ignored; 0 measured; 0 filtered out)|` +
			`Summary \[.*\] \d+ tests? run: [1-9]\d* passed( \([^)]+\))?, \d+ skipped$`,
	},
	{ // Gradle and Maven
		failure: `BUILD FAILED in \d|\[INFO\] BUILD FAILURE$|\[ERROR\] \[Help 1\] http`,
		pass:    `BUILD SUCCESSFUL in \d|\[INFO\] BUILD SUCCESS$`,
	},
	{ // dotnet test
		failure: `Failed! +- Failed: +\d`,
		pass:    `Passed! +- Failed: +0, `,
	},
	{ // RSpec, Minitest, ExUnit and Jasmine
		failure: `\d+ (example|run|test|doctest|spec)s?, (\d+ [a-z]+, )*[1-9]\d* (failures?|errors?|invalid)\b`,
		pass:    `[1-9]\d* (example|run|test|doctest|spec)s?, (\d+ [a-z]+, )*0 failures\b`,
	},
	{ // PHPUnit and Pest. Jest's pattern matches a failure of Pest.
		failure: `(FAILURES|ERRORS)!$`,
		pass:    `OK \([1-9]\d* tests?, |OK, but .*!$|Tests: +[1-9]\d* passed \(\d+ assertions?\)$`,
	},
	{ // CTest
		failure: `\d+% tests passed, [1-9]\d* tests failed|Errors while running CTest$`,
		pass:    `100% tests passed\b`,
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
		failure:    regexp.MustCompile("(?m)^(" + strings.Join(failures, "|") + ")"),
		pass:       regexp.MustCompile("(?m)^(" + strings.Join(passes, "|") + ")"),
		ansiEscape: regexp.MustCompile(`\x1b\[[0-9;?]*[A-Za-z]`),
	}
})

// parseSummary returns the outcome that the runners' summary lines in output state.
func parseSummary(output string) Outcome {
	patterns := getSummaryPatterns()
	tail := output[max(0, len(output)-maxSummaryBytes):]

	var trimmedLines []string
	for line := range strings.Lines(patterns.ansiEscape.ReplaceAllString(tail, "")) {
		trimmedLines = append(trimmedLines, strings.TrimSpace(line))
	}

	switch text := strings.Join(trimmedLines, "\n"); {
	case patterns.failure.MatchString(text):
		return Failed
	case patterns.pass.MatchString(text):
		return Passed
	default:
		return NotCounted
	}
}
