package hookrelease

import (
	"context"
	"io"

	"github.com/mossbit/mossbit/apps/server/internal/storage"
)

// Source supplies the hook's binaries. Its errors wrap storage.ErrNotFound for an unpublished one.
type Source interface {
	// OpenBinary returns the binary, which the caller must close, and its size in bytes.
	OpenBinary(ctx context.Context, platform Platform) (content io.ReadCloser, size int64, err error)
	// GetChecksum returns the binary's SHA-256 in lower-case hexadecimal.
	GetChecksum(ctx context.Context, platform Platform) (string, error)
}

// BucketSource is the Source of published binaries.
type BucketSource struct {
	bucket *storage.Bucket
}

// NewBucketSource returns the binaries in the bucket that config locates.
func NewBucketSource(config storage.Config) *BucketSource {
	return &BucketSource{bucket: storage.NewBucket(config)}
}

// PublishBinary replaces the platform's binary.
func (s *BucketSource) PublishBinary(ctx context.Context, platform Platform, content []byte) error {
	return s.bucket.PutObject(ctx, formatObjectKey(platform), content)
}

// OpenBinary implements Source.
func (s *BucketSource) OpenBinary(ctx context.Context, platform Platform) (io.ReadCloser, int64, error) {
	return s.bucket.OpenObject(ctx, formatObjectKey(platform))
}

// GetChecksum implements Source.
func (s *BucketSource) GetChecksum(ctx context.Context, platform Platform) (string, error) {
	return s.bucket.GetChecksum(ctx, formatObjectKey(platform))
}

func formatObjectKey(platform Platform) string {
	return "hook/" + platform.FileName()
}
