package testrun

// program describes the command line of a test runner, a task runner or a wrapper.
//
// A subcommand is a sequence of words, with any flags between them. "*" matches any one word,
// and the empty subcommand matches every invocation.
type program struct {
	names wordList
	// testSubcommands run tests.
	testSubcommands []string
	// testFlags run tests, as in `node --test`.
	testFlags wordList
	// scriptSubcommands are followed by a script name, as in `npm run test:unit`.
	scriptSubcommands []string
	// hasTargets is set when each operand is a target name, as in `make lint test`.
	hasTargets bool
	// testTargets run tests although isTestName is false for them.
	testTargets wordList
	// wrapperSubcommands are followed by another command, as in `uv run pytest`. The first match applies.
	wrapperSubcommands []string
	// valueFlags take the next word as their value.
	valueFlags wordList
	// nonRunArguments keep this program from running tests, in addition to commonNonRunFlags.
	// Each is a flag, a FLAG=VALUE pair or a first operand.
	nonRunArguments wordList
}

// commonNonRunFlags ask for help, a version, a list or a build only. They apply to every
// program, because a script passes them on: `npm test -- --listTests`.
const commonNonRunFlags wordList = "-h -help --help -version --version --list --list-tests --listTests " +
	"--collect-only --collectonly --co --no-run --dry-run --showConfig --clearCache --init"

var anyInvocation = []string{""}

var programs = []program{
	// JavaScript
	{names: "jest", testSubcommands: anyInvocation, nonRunArguments: "-v"},
	{names: "vitest", testSubcommands: anyInvocation, valueFlags: "-t -c --config --project", nonRunArguments: "-v list init bench"},
	{names: "mocha _mocha", testSubcommands: anyInvocation, nonRunArguments: "-V init --list-reporters --list-interfaces"},
	{names: "ava tap uvu jasmine", testSubcommands: anyInvocation, nonRunArguments: "init help version list"},
	{names: "playwright ng react-scripts craco detox hardhat", testSubcommands: []string{"test"}},
	{names: "cypress", testSubcommands: []string{"run"}},
	{names: "karma", testSubcommands: []string{"start"}},
	{
		names: "node tsx", testFlags: "--test", wrapperSubcommands: anyInvocation,
		scriptSubcommands: []string{"--run"},
		valueFlags:        "-r --require --import --loader --env-file --test-reporter --test-name-pattern",
		nonRunArguments:   "-v -c --check -e --eval -p --print",
	},
	{names: "deno", testSubcommands: []string{"test"}, scriptSubcommands: []string{"task"}},
	{
		names: "npm", testSubcommands: []string{"test", "t", "tst", "it", "cit"},
		scriptSubcommands: []string{"run", "run-script"}, wrapperSubcommands: []string{"exec", "x"},
		valueFlags: "-C --prefix -w --workspace --package --loglevel",
	},
	{
		names: "pnpm", testSubcommands: []string{"t"},
		scriptSubcommands: []string{"run", ""}, wrapperSubcommands: []string{"exec", "dlx", ""},
		valueFlags: "-C --dir -F --filter --reporter",
	},
	{
		names:              "yarn",
		scriptSubcommands:  []string{"workspace * run", "workspace *", "workspaces foreach run", "workspaces run", "run", ""},
		wrapperSubcommands: []string{"workspace *", "exec", "dlx", "run", ""},
		valueFlags:         "--cwd",
	},
	{
		names: "bun", scriptSubcommands: []string{"run", ""}, wrapperSubcommands: []string{"x", "run", ""},
		valueFlags: "--cwd -F --filter",
	},
	{names: "npx pnpx bunx corepack cross-env", wrapperSubcommands: anyInvocation, valueFlags: "-p --package -w --workspace --prefix"},
	{names: "c8 nyc", wrapperSubcommands: anyInvocation, valueFlags: "-r --reporter"},
	{names: "turbo lerna", hasTargets: true, valueFlags: "-F --filter --scope", nonRunArguments: "--dry add"},
	{names: "nx", scriptSubcommands: []string{"run", "run-many", "affected", ""}, valueFlags: "-p --projects --base"},

	// Python
	{
		names: "pytest py.test", testSubcommands: anyInvocation,
		nonRunArguments: "-V --fixtures --fixtures-per-test --markers --setup-only --setup-plan --cache-show",
	},
	{names: "unittest nose nosetests behave", testSubcommands: anyInvocation},
	{names: "tox nox", testSubcommands: anyInvocation, nonRunArguments: "-l -a list config --listenvs --notest lint docs format"},
	{names: "manage django-admin", testSubcommands: []string{"test"}},
	{names: "python py pypy", wrapperSubcommands: anyInvocation, valueFlags: "-W -X", nonRunArguments: "-c -V"},
	{
		names: "uv poetry pipenv pipx pdm hatch rye pixi conda mamba micromamba coverage", testSubcommands: []string{"test"},
		scriptSubcommands: []string{"run"}, wrapperSubcommands: []string{"run", "tool run"},
		valueFlags: "-C -e -n -p --name --directory --project --package --python --with --extra --group --env-file --source",
	},
	{names: "uvx", wrapperSubcommands: anyInvocation, valueFlags: "-p --python --with --from"},

	// Go
	{
		names: "go", testSubcommands: []string{"test"}, wrapperSubcommands: []string{"tool"},
		valueFlags: "-C", nonRunArguments: "-c -n -list -run=^$",
	},
	{names: "gotestsum ginkgo", testSubcommands: anyInvocation, nonRunArguments: "help version tool build bootstrap generate"},

	// Rust
	{
		names: "cargo cross", testSubcommands: []string{"test", "t", "nextest run", "nextest r", "miri test", "insta test", "tarpaulin"},
		valueFlags: "-C -Z --config --color",
	},

	// JVM
	{
		names: "mvn mvnw mvnd", hasTargets: true, testTargets: "verify",
		valueFlags: "-f -P -pl --projects -rf -s", nonRunArguments: "-v -DskipTests -Dmaven.test.skip",
	},
	{
		names: "gradle gradlew", hasTargets: true, testTargets: "check connectedCheck",
		valueFlags: "-p --project-dir -x --exclude-task --task --tests --configuration", nonRunArguments: "-m -v --test-dry-run",
	},
	{names: "sbt mill ant", hasTargets: true},
	{names: "lein bazel bazelisk", testSubcommands: []string{"test"}},

	// .NET
	{names: "dotnet", testSubcommands: []string{"test", "vstest"}, nonRunArguments: "-t -?"},

	// Ruby
	{names: "rspec", testSubcommands: anyInvocation, nonRunArguments: "-v"},
	{names: "cucumber parallel_rspec", testSubcommands: anyInvocation},
	{names: "rails", scriptSubcommands: anyInvocation},
	{names: "rake", hasTargets: true, valueFlags: "-f -C", nonRunArguments: "-n -T -D -P --tasks"},
	{names: "bundle", wrapperSubcommands: []string{"exec"}},
	{names: "ruby", wrapperSubcommands: anyInvocation, valueFlags: "-I -r", nonRunArguments: "-c -e"},

	// PHP
	{
		names: "phpunit simple-phpunit pest paratest behat", testSubcommands: anyInvocation,
		nonRunArguments: "--list-groups --list-suites --list-test-files --generate-configuration --migrate-configuration",
	},
	{names: "codecept phpspec", testSubcommands: []string{"run"}},
	{names: "artisan", testSubcommands: []string{"test"}},
	{names: "composer", scriptSubcommands: []string{"run", "run-script", ""}, wrapperSubcommands: []string{"exec"}, valueFlags: "-d"},
	{names: "php", wrapperSubcommands: anyInvocation, valueFlags: "-c -d", nonRunArguments: "-l -r"},

	// Swift
	{names: "swift", testSubcommands: []string{"test"}, valueFlags: "--filter --package-path", nonRunArguments: "-l list"},
	{
		names: "xcodebuild", testSubcommands: []string{"test", "test-without-building", "clean test", "build test", "clean build test"},
		valueFlags: "-project -workspace -scheme -target -destination -configuration -sdk -testPlan " +
			"-derivedDataPath -resultBundlePath -enableCodeCoverage",
		nonRunArguments: "-list -enumerate-tests",
	},

	// Dart
	{names: "dart flutter", testSubcommands: []string{"test", "run test", "pub run test"}},
	{names: "fvm xcrun", wrapperSubcommands: anyInvocation},

	// Elixir
	{names: "mix", testSubcommands: []string{"test", "coveralls"}},

	// Other languages
	{names: "ctest", testSubcommands: anyInvocation, nonRunArguments: "-N --show-only"},
	{names: "bats", testSubcommands: anyInvocation, nonRunArguments: "-c -v --count"},
	{names: "zig", testSubcommands: []string{"test", "build test"}},
	{names: "stack cabal gleam forge meson", testSubcommands: []string{"test"}},

	// Task runners
	{
		names: "make gmake", hasTargets: true, testTargets: "check",
		valueFlags: "-C --directory -f --file", nonRunArguments: "-n -q -v --just-print",
	},
	{names: "just task", hasTargets: true, valueFlags: "-d --dir -f --justfile", nonRunArguments: "-l -n --show --summary --dry"},
	{names: "mise", scriptSubcommands: []string{"run"}, wrapperSubcommands: []string{"exec --", "exec * --", "x --", "x * --"}},

	// Wrappers
	{names: "env", wrapperSubcommands: anyInvocation, valueFlags: "-u --unset -C --chdir"},
	{names: "command", wrapperSubcommands: anyInvocation, nonRunArguments: "-v -V"},
	{names: "exec nohup stdbuf unbuffer caffeinate", wrapperSubcommands: anyInvocation},
	{names: "time", wrapperSubcommands: anyInvocation, valueFlags: "-f -o"},
	{names: "nice xvfb-run", wrapperSubcommands: anyInvocation, valueFlags: "-n -s"},
	{names: "sudo", wrapperSubcommands: anyInvocation, valueFlags: "-u -g"},
	{names: "xargs", wrapperSubcommands: anyInvocation, valueFlags: "-n -P -I -L"},
	{names: "timeout gtimeout", wrapperSubcommands: []string{"*"}, valueFlags: "-k --kill-after -s --signal"},
	{names: "dotenv dotenvx", wrapperSubcommands: []string{"run", ""}, valueFlags: "-e -f -v"},
	{names: "direnv", wrapperSubcommands: []string{"exec *"}},
	{
		names: "docker podman docker-compose", wrapperSubcommands: []string{"compose exec *", "compose run *", "exec *", "run *"},
		valueFlags: "-e --env --env-file -f --file -p -u --user -v --volume -w --workdir --mount --name --network --platform --profile",
	},
	{names: shellNames, wrapperSubcommands: anyInvocation, valueFlags: "-o -ExecutionPolicy", nonRunArguments: "-n"},
}

const shellNames wordList = "sh bash zsh dash pwsh powershell cmd"

// A script or target runs tests if its name starts or ends with one of testNameWords and
// contains none of nonTestNameWords: `test:unit` and `integrationTest`, but not `build:test`.
const (
	testNameWords    wordList = "test tests unittest unittests runtests e2e"
	nonTestNameWords wordList = "build compile assemble classes jar publish deploy install setup prepare init create " +
		"gen generate clean reset seed migrate fixtures lint format fmt typecheck list help report " +
		"dev start serve stop up down open"
)

// testScriptNames run tests only as whole names.
const testScriptNames wordList = "spec specs unit coverage"
