// Command mossbit reports activity in AI coding tools to a Mossbit server.
package main

import (
	"os"

	"github.com/mossbit/mossbit/apps/hook/internal/cli"
)

// version is set by the linker in a release build.
var version = "dev"

func main() {
	os.Exit(cli.Run(version))
}
