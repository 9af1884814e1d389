// Command mossbit reports activity in AI coding tools to a Mossbit server.
package main

import (
	"os"
	"time"

	"github.com/mossbit/mossbit/apps/hook/internal/cli"
)

// hookTimeout ends a hook call whose standard input stays open or whose disk hangs.
const hookTimeout = 2 * time.Second

// version is set by the linker in a release build.
var version = "dev"

func main() {
	os.Exit(cli.Run(version, hookTimeout))
}
