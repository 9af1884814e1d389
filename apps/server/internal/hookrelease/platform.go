// Package hookrelease builds, publishes and serves the hook's binaries and the scripts that download them.
package hookrelease

// Platform is an operating system and processor architecture, in the Go toolchain's names.
type Platform struct {
	OS           string
	Architecture string
}

// ListPlatforms returns the platforms that the hook is released for.
func ListPlatforms() []Platform {
	return []Platform{
		{"darwin", "amd64"}, {"darwin", "arm64"},
		{"linux", "amd64"}, {"linux", "arm64"},
		{"windows", "amd64"}, {"windows", "arm64"},
	}
}

// FindPlatform returns the platform whose binary is named fileName.
func FindPlatform(fileName string) (Platform, bool) {
	for _, platform := range ListPlatforms() {
		if platform.FileName() == fileName {
			return platform, true
		}
	}
	return Platform{}, false
}

// FileName returns the name under which the platform's binary is downloaded.
func (p Platform) FileName() string {
	fileName := "mossbit-" + p.OS + "-" + p.Architecture
	if p.OS == "windows" {
		return fileName + ".exe"
	}
	return fileName
}
