package config

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
)

var (
	appStoreIDPattern  = regexp.MustCompile(`^\d+$`)
	fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{2}(:[0-9A-F]{2}){31}$`)
)

// MobileApps identifies the published apps, which invite links open or lead to.
type MobileApps struct {
	AppleTeamID string `env:"APNS_TEAM_ID,notEmpty"`
	BundleID    string `env:"APP_STORE_BUNDLE_ID,notEmpty"`
	AppStoreID  string `env:"APP_STORE_APP_ID,notEmpty"`

	PackageName             string   `env:"GOOGLE_PLAY_PACKAGE_NAME,notEmpty"`
	CertificateFingerprints []string `env:"GOOGLE_PLAY_CERT_FINGERPRINTS,notEmpty"`
}

func (a *MobileApps) normalize() {
	for i, fingerprint := range a.CertificateFingerprints {
		a.CertificateFingerprints[i] = strings.ToUpper(strings.TrimSpace(fingerprint))
	}
}

func (a *MobileApps) validate() error {
	var errs []error
	if !appStoreIDPattern.MatchString(a.AppStoreID) {
		errs = append(errs, fmt.Errorf("invalid APP_STORE_APP_ID %q: expected a number such as 1234567890", a.AppStoreID))
	}
	for _, fingerprint := range a.CertificateFingerprints {
		if !fingerprintPattern.MatchString(fingerprint) {
			errs = append(errs, fmt.Errorf(
				"invalid GOOGLE_PLAY_CERT_FINGERPRINTS element %q: expected 32 hexadecimal bytes separated by colons", fingerprint))
		}
	}
	return errors.Join(errs...)
}
