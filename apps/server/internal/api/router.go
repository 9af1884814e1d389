// Package api is the HTTP transport. A handler decodes its request, calls a service and responds.
package api

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/auth"
	"github.com/mossbit/mossbit/apps/server/internal/device"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// Handlers implements every operation of openapi.yaml, with one embedded handler per domain.
type Handlers struct {
	AuthHandler
	UserHandler
	DeviceHandler
	IngestHandler
	ActivityHandler
	GardenHandler
	ItemHandler
	NotificationHandler
	TeamHandler
	FeedHandler
	ModerationHandler
	BillingHandler
	AccountHandler
}

// RouterOptions holds what NewRouter needs. Only TrustedProxies is optional.
type RouterOptions struct {
	Handlers       Handlers
	Authenticator  *auth.Authenticator
	Devices        *device.Service
	RateLimits     *RateLimits
	SocketHandler  http.Handler
	DB             *gorm.DB
	Logger         *slog.Logger
	TrustedProxies []string
}

// NewRouter returns the API's routes. Routes added to it later get logging, recovery and the
// body limit, but neither authentication nor validation.
func NewRouter(options RouterOptions) (*gin.Engine, error) {
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("invalid TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(options.Logger), gin.CustomRecoveryWithWriter(nil, handlePanic), allowAllOrigins(), limitBodySize)
	router.NoRoute(func(c *gin.Context) {
		AbortWithError(c, apperror.New(openapi.ErrorCodeNotFound, "route not found"))
	})

	router.GET("/health", getHealth)
	router.GET("/ready", getReadiness(options.DB))
	router.GET("/socket.io/*path", gin.WrapH(options.SocketHandler))
	return router, registerOperations(router, options)
}

func registerOperations(router gin.IRouter, options RouterOptions) error {
	spec, err := loadSpec()
	if err != nil {
		return err
	}
	credentials := credentialChecker{users: options.Authenticator, devices: options.Devices}
	validator := requestValidator{ingest: options.Handlers.Ingest}
	group := router.Group("", applyTimeout,
		spec.newMiddleware(credentials.authenticateRequest, options.RateLimits.limitRequest, validator.validateRequest))

	handler := openapi.NewStrictHandlerWithOptions(&options.Handlers,
		[]openapi.StrictMiddlewareFunc{copyContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  abortWithDecodingError,
			HandlerErrorFunc:         AbortWithError,
			ResponseErrorHandlerFunc: AbortWithError,
		})
	openapi.RegisterHandlersWithOptions(group, handler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithDecodingError(c, err) },
	})
	return nil
}

// allowAllOrigins is safe because requests authenticate with a header, never with a cookie.
func allowAllOrigins() gin.HandlerFunc {
	config := cors.DefaultConfig()
	config.AllowAllOrigins = true
	config.AddAllowHeaders("Authorization")
	config.AddExposeHeaders("Retry-After", requestIDHeader)
	return cors.New(config)
}
