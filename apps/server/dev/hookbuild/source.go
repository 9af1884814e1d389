// Package hookbuild builds the hook's binaries from this checkout, so that development needs no S3 bucket.
package hookbuild

import (
	"bytes"
	"context"
	"io"
	"path/filepath"
	"runtime"
	"sync"

	"github.com/mossbit/mossbit/apps/server/internal/hookrelease"
	"github.com/mossbit/mossbit/apps/server/internal/storage"
)

// Source is a hookrelease.Source that builds each binary on its first download.
type Source struct {
	mutex    sync.Mutex
	binaries map[hookrelease.Platform][]byte
}

// NewSource returns a Source that has built nothing yet.
func NewSource() *Source {
	return &Source{binaries: map[hookrelease.Platform][]byte{}}
}

// BuildHostBinary builds this machine's binary ahead of its first download, which reports any error.
func (s *Source) BuildHostBinary(ctx context.Context) {
	_, _ = s.getBinary(ctx, hookrelease.Platform{OS: runtime.GOOS, Architecture: runtime.GOARCH})
}

// OpenBinary implements hookrelease.Source.
func (s *Source) OpenBinary(ctx context.Context, platform hookrelease.Platform) (io.ReadCloser, int64, error) {
	binary, err := s.getBinary(ctx, platform)
	if err != nil {
		return nil, 0, err
	}
	return io.NopCloser(bytes.NewReader(binary)), int64(len(binary)), nil
}

// GetChecksum implements hookrelease.Source.
func (s *Source) GetChecksum(ctx context.Context, platform hookrelease.Platform) (string, error) {
	binary, err := s.getBinary(ctx, platform)
	if err != nil {
		return "", err
	}
	return storage.CalculateChecksum(binary), nil
}

func (s *Source) getBinary(ctx context.Context, platform hookrelease.Platform) ([]byte, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if binary, isBuilt := s.binaries[platform]; isBuilt {
		return binary, nil
	}
	// Without -trimpath, the build reuses the standard library that the server was compiled with.
	binary, err := hookrelease.BuildBinary(ctx, findModuleDirectory(), platform, "-ldflags=-s -w")
	if err != nil {
		return nil, err
	}
	s.binaries[platform] = binary
	return binary, nil
}

// findModuleDirectory locates apps/hook from this source file, because tests run in other directories.
func findModuleDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..", "..", "hook")
}
