package api

import (
	"errors"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/hookrelease"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/storage"
)

// HookDownloadHandler serves what the one-line command downloads.
type HookDownloadHandler struct {
	PublicURL string
	Binaries  hookrelease.Source
}

// RegisterRoutes adds the routes of the scripts, the binaries and their checksums.
func (h HookDownloadHandler) RegisterRoutes(router gin.IRouter) {
	// A cache could pair one release's binary with another's checksum.
	group := router.Group("", func(c *gin.Context) { c.Header("Cache-Control", "no-store") })
	group.GET("/hook.sh", func(c *gin.Context) { c.String(http.StatusOK, "%s", hookrelease.RenderShellScript(h.PublicURL)) })
	group.GET("/hook.ps1", func(c *gin.Context) { c.String(http.StatusOK, "%s", hookrelease.RenderPowerShellScript(h.PublicURL)) })
	group.GET("/hook/:fileName", h.downloadFile)
}

func (h HookDownloadHandler) downloadFile(c *gin.Context) {
	fileName, isChecksum := strings.CutSuffix(c.Param("fileName"), ".sha256")
	platform, isKnown := hookrelease.FindPlatform(fileName)

	var err error
	switch {
	case !isKnown:
		err = storage.ErrNotFound
	case isChecksum:
		err = h.sendChecksum(c, platform)
	default:
		err = h.sendBinary(c, platform)
	}
	if errors.Is(err, storage.ErrNotFound) {
		err = apperror.New(openapi.ErrorCodeNotFound, "no hook binary is published under this name")
	}
	if err != nil {
		AbortWithError(c, err)
	}
}

func (h HookDownloadHandler) sendChecksum(c *gin.Context, platform hookrelease.Platform) error {
	checksum, err := h.Binaries.GetChecksum(c.Request.Context(), platform)
	if err != nil {
		return err
	}
	c.String(http.StatusOK, "%s\n", checksum)
	return nil
}

func (h HookDownloadHandler) sendBinary(c *gin.Context, platform hookrelease.Platform) error {
	content, size, err := h.Binaries.OpenBinary(c.Request.Context(), platform)
	if err != nil {
		return err
	}
	defer content.Close()
	c.DataFromReader(http.StatusOK, size, "application/octet-stream", content, nil)
	return nil
}
