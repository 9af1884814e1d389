package config

import (
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
)

// The environment variables that replace the credentials file, as in a container.
const (
	ServerURLVariable   = "MOSSBIT_SERVER_URL"
	DeviceTokenVariable = "MOSSBIT_DEVICE_TOKEN"
)

const credentialsFileName = "credentials.json"

// ErrNotPaired means that there are no readable credentials.
var ErrNotPaired = errors.New("this computer is not linked to a Mossbit account")

// Credentials identify this computer to a server.
type Credentials struct {
	ServerURL   string `json:"serverUrl"`
	DeviceToken string `json:"deviceToken"`
}

// HasEnvironmentCredentials reports whether the environment holds a device token.
func HasEnvironmentCredentials() bool {
	return strings.TrimSpace(os.Getenv(DeviceTokenVariable)) != ""
}

// LoadCredentials returns the credentials in the environment, or else those saved by pairing.
func LoadCredentials(paths Paths) (Credentials, error) {
	if HasEnvironmentCredentials() {
		return normalizeCredentials(os.Getenv(ServerURLVariable), os.Getenv(DeviceTokenVariable), ServerURLVariable)
	}

	var saved Credentials
	path := paths.DataFile(credentialsFileName)
	if err := readSettingsFile(path, &saved); err != nil {
		return Credentials{}, fmt.Errorf("%w: %w", ErrNotPaired, err)
	}
	if saved.DeviceToken == "" {
		return Credentials{}, ErrNotPaired
	}
	return normalizeCredentials(saved.ServerURL, saved.DeviceToken, path)
}

// normalizeCredentials names source, a variable or a file, in the error for an invalid serverURL.
func normalizeCredentials(serverURL, deviceToken, source string) (Credentials, error) {
	serverURL, err := NormalizeServerURL(serverURL)
	if err != nil {
		return Credentials{}, fmt.Errorf("%s: %w", source, err)
	}
	return Credentials{ServerURL: serverURL, DeviceToken: strings.TrimSpace(deviceToken)}, nil
}

// SaveCredentials writes the credentials file.
func SaveCredentials(paths Paths, credentials Credentials) error {
	return writeSettingsFile(paths.DataFile(credentialsFileName), credentials)
}

// NormalizeServerURL validates a server address, and trims spaces and trailing slashes.
func NormalizeServerURL(text string) (string, error) {
	serverURL := strings.TrimRight(strings.TrimSpace(text), "/")
	parsed, err := url.Parse(serverURL)
	if err != nil || parsed.Host == "" || parsed.Scheme != "https" && parsed.Scheme != "http" {
		return "", fmt.Errorf("invalid server address %q: expected https://HOST or http://HOST", text)
	}
	return serverURL, nil
}
