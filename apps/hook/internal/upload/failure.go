package upload

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"os"
	"time"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/atomicfile"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
)

const failureFileName = "last-error.json"

// Failure is why the last flush failed.
type Failure struct {
	At             time.Time `json:"at"`
	Message        string    `json:"message"`
	Remedy         string    `json:"remedy"`
	IsUnauthorized bool      `json:"isUnauthorized"`
	// RetryAt is the end of the response's Retry-After delay, if it had one.
	RetryAt time.Time `json:"retryAt,omitzero"`
	// CredentialsDigest identifies the credentials of the failed request. The failure does not apply to others.
	CredentialsDigest string `json:"credentialsDigest"`
}

// FindFailure returns the failure of the last flush with credentials, if that flush failed.
func FindFailure(paths config.Paths, credentials config.Credentials) (Failure, bool) {
	var failure Failure
	content, err := os.ReadFile(paths.DataFile(failureFileName))
	if err != nil || json.Unmarshal(content, &failure) != nil || failure.CredentialsDigest != calculateDigest(credentials) {
		return Failure{}, false
	}
	return failure, true
}

func saveFailure(paths config.Paths, credentials config.Credentials, cause error) error {
	content, err := json.Marshal(Failure{
		At:                time.Now(),
		Message:           cause.Error(),
		Remedy:            api.SuggestRemedy(cause),
		IsUnauthorized:    api.IsUnauthorized(cause),
		RetryAt:           api.GetResponseError(cause).RetryAt,
		CredentialsDigest: calculateDigest(credentials),
	})
	if err != nil {
		return err
	}
	return atomicfile.WriteUnsynced(paths.DataFile(failureFileName), content, config.PrivateFileMode)
}

func clearFailure(paths config.Paths) error {
	return os.RemoveAll(paths.DataFile(failureFileName))
}

func calculateDigest(credentials config.Credentials) string {
	digest := sha256.Sum256([]byte(credentials.ServerURL + " " + credentials.DeviceToken))
	return hex.EncodeToString(digest[:8])
}
