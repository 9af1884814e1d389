package testrun_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/hook/internal/testrun"
)

var runnerCommands = []string{
	"jest", "vitest run", "vitest run -t list", "mocha test/", "ava", "playwright test", "cypress run", "ng test",
	"node --test", "node --import tsx --test src/", "node --run test", "deno test -A", "deno task test", "bun test",
	"pytest -q tests/", "py.test", "pytest -v -k 'help'", "tox -e py313", "./manage.py test",
	"go test ./...", "go -C apps/hook test -run Help ./...", "go test -count=1 -v .", "gotestsum",
	"cargo test", "cargo +nightly test --workspace", "cargo nextest run", "cargo t",
	"mvn -q clean test", "./mvnw verify", "mvn test -DskipTests=false", "./gradlew :app:testDebugUnitTest",
	"gradle integrationTest", "gradle test --tests '*.ListTest'", "sbt test", `sbt "testOnly *Suite"`, "bazel test //...",
	"dotnet test --no-build", "rspec spec/models", "bin/rails test:system", "rake spec", "rake test",
	"vendor/bin/phpunit", "./vendor/bin/pest", "composer test",
	"swift test --filter list", "xcodebuild -scheme App -destination 'platform=iOS Simulator' test",
	"dart test", "flutter test", "mix test", "ctest --output-on-failure", "zig build test",
	`.\gradlew.bat test`, `& "C:\Program Files\nodejs\npm.cmd" test`, `.venv\Scripts\pytest.exe`,
}

var scriptCommands = []string{
	"npm test", "npm t", "npm run test:unit", "npm --prefix web run -s e2e", "npm test -- --watchAll=false",
	"pnpm test", "pnpm --filter api test", "pnpm -r run test", "yarn test", "yarn workspace web test", "yarn run unit-test",
	"bun run test", "turbo run lint test", "nx test web", "nx run web:test", "nx run-many -t test", "./gradlew :core:data:test",
	"make test", "make -C backend -j4 lint test-unit", "make check", "just test", "task test",
	"./test.sh", "scripts/run-tests.sh", "bash scripts/test.sh", "script/test", "bin/test",
}

var wrappedCommands = []string{
	"npx jest", "npx -y vitest@latest run", "pnpm exec playwright test", "yarn jest", "pnpm vitest", "bunx vitest",
	"npm exec -- jest", "./node_modules/.bin/jest", "node --experimental-vm-modules node_modules/jest/bin/jest.js",
	"CI=1 npm test", "env -u DEBUG CI=1 npm test", "cross-env NODE_ENV=test jest", "time go test ./...",
	"timeout -k 5 60s cargo test", "sudo -u ci nice -n 5 make test", "xvfb-run npm test", "command pytest",
	"python3 -m pytest", "python3.13 -W error -m unittest discover", ".venv/bin/python manage.py test",
	"uv run --with pytest-cov pytest", "poetry run python -m pytest", "coverage run -m pytest", "hatch test",
	"bundle exec rspec", "ruby -Itest test/user_test.rb", "php artisan test", "fvm flutter test",
	"docker compose exec -T web pytest", "docker run --rm -v .:/app node:24 npm test",
	`bash -lc 'cd web && npm test'`, `docker exec app sh -c "pytest -q"`, `pwsh -NoProfile -Command "npm test"`, "cmd /c npm test",
	`"npm" 'test'`, `"$HOME/go/bin/gotestsum"`,
}

var compoundCommands = []string{
	"cd web && npm test", "(cd web; npm test)", "npm ci\nnpm test", "npm test 2>&1 | tail -20", "{ npm test; } > log",
	"for i in 1 2; do go test .; done", "if pytest; then echo ok; fi", `output=$(npm test)`, "npm ci\r\nnpm test\r\n",
	"cat > a.py <<'EOF'\nprint(1)\nEOF\npytest", `$env:CI="1"; npm test`,
}

var commandsThatOnlyMentionTests = []string{
	"echo npm test", `git commit -m "make pytest pass"`, "grep -r jest .", "cat jest.config.js", "ls test", "# npm test",
	"test -f go.mod", "/usr/bin/test -d x", "cat <<EOF\nnpm test\nEOF", "which pytest", "command -v pytest",
	"npm install jest", "npm i -D vitest", "yarn add jest", "pnpm add -D vitest", "pip install pytest", "uv add pytest",
	"python -m pip install pytest", "python -c pytest", "npx playwright install", "npx eslint test", "node app.js --test",
	"npm run build", "npm run build:test", "npm run test:setup", "npm run lint:tests", "npm run latest", "npm run check",
	"make -C test build", "make TEST=1", "gradle build -x test", "gradle testClasses", "mvn test-compile", "mvn -pl test compile",
	"go vet ./test", "go build -tags test", "cargo build --tests", "docker build -t test .", "rails db:test:prepare",
	"bun scripts/test.ts", "run_tests() { npm test; }", "npm test '", "",
}

var nonRunCommands = []string{
	"jest --help", "jest --version", "npx jest --listTests", "npm test -- --listTests", "vitest list", "npx --version jest",
	"playwright test --list", "pytest -h", "pytest --collect-only -q", "python -m pytest --version", "tox -l", "tox -e lint",
	"go test -c ./pkg", "go test -list . ./...", "go test -list=.", "go help test", "cargo test --no-run", "cargo test -- --list",
	"cargo nextest list", "mvn verify -DskipTests", "mvn verify -Dmaven.test.skip=true", "gradle test --dry-run",
	"gradle help --task test", "dotnet test --list-tests", "rspec --dry-run", "rake -T test", "phpunit --list-suites",
	"swift test list", "xcodebuild build-for-testing", "make -n test", "./test.sh --help", "bash -n test.sh",
	"go test -run '^$' ./...", "go test -run=^$ -bench .",
}

func assertInvokesTests(t *testing.T, expected bool, commands []string) {
	t.Helper()
	for _, command := range commands {
		assert.Equal(t, expected, testrun.InvokesTests(command), command)
	}
}

func TestRunnersAreRecognized(t *testing.T) {
	assertInvokesTests(t, true, runnerCommands)
}

func TestScriptsAndTargetsAreRecognizedByName(t *testing.T) {
	assertInvokesTests(t, true, scriptCommands)
}

func TestRunnersAreFoundBehindWrappers(t *testing.T) {
	assertInvokesTests(t, true, wrappedCommands)
}

func TestRunnersAreFoundInCompoundCommands(t *testing.T) {
	assertInvokesTests(t, true, compoundCommands)
}

func TestMentioningARunnerIsNotATestRun(t *testing.T) {
	assertInvokesTests(t, false, commandsThatOnlyMentionTests)
}

func TestHelpVersionListAndBuildFlagsAreNotTestRuns(t *testing.T) {
	assertInvokesTests(t, false, nonRunCommands)
}

func TestCommandOverTheSizeLimitIsNotParsed(t *testing.T) {
	assert.False(t, testrun.InvokesTests(strings.Repeat("( ", 1<<20)+"npm test"+strings.Repeat(" )", 1<<20)))
}
