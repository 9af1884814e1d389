// Command publish-hook builds the hook for every platform and publishes the binaries to the
// bucket in the S3_* environment variables. Run it in apps/server.
package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"regexp"

	"github.com/caarlos0/env/v11"

	"github.com/mossbit/mossbit/apps/server/internal/hookrelease"
	"github.com/mossbit/mossbit/apps/server/internal/storage"
)

var versionPattern = regexp.MustCompile(`^[0-9A-Za-z.+-]+$`)

func main() {
	version := flag.String("version", "", "version that the binaries report, such as 1.0.0 (required)")
	moduleDirectory := flag.String("source", "../hook", "directory of the hook module")
	flag.Parse()

	if err := publishRelease(context.Background(), *moduleDirectory, *version); err != nil {
		fmt.Fprintln(os.Stderr, "publish-hook:", err)
		os.Exit(1)
	}
}

func publishRelease(ctx context.Context, moduleDirectory, version string) error {
	if !versionPattern.MatchString(version) {
		return fmt.Errorf("invalid -version %q: expected a version such as 1.0.0", version)
	}
	config, err := env.ParseAs[storage.Config]()
	if err != nil {
		return err
	}

	// Every binary is built first, so that a compile error publishes nothing.
	platforms := hookrelease.ListPlatforms()
	binaries := make([][]byte, len(platforms))
	for index, platform := range platforms {
		fmt.Println("Building", platform.FileName())
		binaries[index], err = hookrelease.BuildBinary(ctx, moduleDirectory, platform, "-trimpath", "-ldflags=-s -w -X main.version="+version)
		if err != nil {
			return err
		}
	}

	source := hookrelease.NewBucketSource(config)
	for index, platform := range platforms {
		if err := source.PublishBinary(ctx, platform, binaries[index]); err != nil {
			return err
		}
		fmt.Println("Published", storage.CalculateChecksum(binaries[index]), platform.FileName())
	}
	return nil
}
