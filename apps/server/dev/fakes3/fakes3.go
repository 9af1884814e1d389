// Package fakes3 runs an in-process S3 server for a test.
package fakes3

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/storage"
)

// StartServer returns the settings of an empty bucket, on a server that stops when the test ends.
func StartServer(t testing.TB) storage.Config {
	t.Helper()
	const bucketName = "releases"
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(bucketName))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return storage.Config{Endpoint: server.URL, Region: "us-east-1", Bucket: bucketName, AccessKeyID: "key", SecretAccessKey: "secret"}
}
