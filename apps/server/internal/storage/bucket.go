// Package storage keeps files in an S3-compatible bucket.
package storage

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// checksumMetadataKey holds an object's SHA-256, so that one request replaces both together.
const checksumMetadataKey = "sha256"

// ErrNotFound means that the bucket has no object with the given key.
var ErrNotFound = errors.New("object not found")

// Config locates a bucket.
type Config struct {
	// Endpoint is empty for Amazon S3.
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Bucket reads and writes the objects of one bucket.
type Bucket struct {
	client *s3.Client
	name   string
}

// NewBucket returns the bucket that config locates. It sends no request.
func NewBucket(config Config) *Bucket {
	options := s3.Options{
		Region:      config.Region,
		Credentials: credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		// Some S3-compatible stores reject the SDK's default checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if config.Endpoint != "" {
		options.BaseEndpoint, options.UsePathStyle = &config.Endpoint, true
	}
	return &Bucket{client: s3.New(options), name: config.Bucket}
}

// PutObject creates or replaces an object.
func (b *Bucket) PutObject(ctx context.Context, key string, content []byte) error {
	_, err := b.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:   &b.name,
		Key:      &key,
		Body:     bytes.NewReader(content),
		Metadata: map[string]string{checksumMetadataKey: CalculateChecksum(content)},
	})
	if err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// OpenObject returns the content of an object, which the caller must close, and its size in bytes.
func (b *Bucket) OpenObject(ctx context.Context, key string) (content io.ReadCloser, size int64, err error) {
	output, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &b.name, Key: &key})
	if err != nil {
		return nil, 0, wrapReadError(key, err)
	}
	return output.Body, aws.ToInt64(output.ContentLength), nil
}

// GetChecksum returns the checksum that an object's content had when PutObject stored it.
func (b *Bucket) GetChecksum(ctx context.Context, key string) (string, error) {
	output, err := b.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: &b.name, Key: &key})
	if err != nil {
		return "", wrapReadError(key, err)
	}
	return output.Metadata[checksumMetadataKey], nil
}

// CalculateChecksum returns the SHA-256 of content in lower-case hexadecimal.
func CalculateChecksum(content []byte) string {
	return fmt.Sprintf("%x", sha256.Sum256(content))
}

func wrapReadError(key string, err error) error {
	if errors.As(err, new(*types.NoSuchKey)) || errors.As(err, new(*types.NotFound)) {
		err = ErrNotFound
	}
	return fmt.Errorf("read object %s: %w", key, err)
}
