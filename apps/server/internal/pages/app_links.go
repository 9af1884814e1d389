package pages

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// serveAppSiteAssociation lets iOS open invite links in the app, as universal links.
func (h Handler) serveAppSiteAssociation(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"applinks": gin.H{"details": []gin.H{{
		"appIDs":     []string{h.Apps.AppleTeamID + "." + h.Apps.BundleID},
		"components": []gin.H{{"/": "/join"}},
	}}}})
}

// serveAssetLinks lets Android open links in the app, as App Links. The app's manifest selects the paths.
func (h Handler) serveAssetLinks(c *gin.Context) {
	c.JSON(http.StatusOK, []gin.H{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": gin.H{
			"namespace":                "android_app",
			"package_name":             h.Apps.PackageName,
			"sha256_cert_fingerprints": h.Apps.CertificateFingerprints,
		},
	}})
}
