package pages

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAppSiteAssociationGivesTheAppOnlyTheInvitePage(t *testing.T) {
	response := getPage(t, "/.well-known/apple-app-site-association", "")

	assert.Contains(t, response.Header().Get("Content-Type"), "application/json")
	assert.JSONEq(t,
		`{"applinks": {"details": [{"appIDs": ["ABCDE12345.test.mossbit.ios"], "components": [{"/": "/join"}]}]}}`,
		response.Body.String())
}

func TestAssetLinksNameThePackageAndEveryCertificate(t *testing.T) {
	response := getPage(t, "/.well-known/assetlinks.json", "")

	assert.Contains(t, response.Header().Get("Content-Type"), "application/json")
	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "test.mossbit.android", "sha256_cert_fingerprints": ["AA:01", "BB:02"]}
	}]`, response.Body.String())
}
