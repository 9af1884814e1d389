package main

import (
	"errors"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/billing/appstore"
	"github.com/mossbit/mossbit/apps/server/internal/billing/googleplay"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/config"
	"github.com/mossbit/mossbit/apps/server/internal/hookrelease"
	"github.com/mossbit/mossbit/apps/server/internal/mail"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/push"
	"github.com/mossbit/mossbit/apps/server/internal/server"
	"github.com/mossbit/mossbit/apps/server/internal/storage"
)

// loadDependencies builds everything that needs no connection, and reports all invalid settings at once.
func loadDependencies() (server.Dependencies, error) {
	settings, settingsErr := config.Parse(env.ToMap(os.Environ()))
	mailer, mailErr := loadService(mail.NewSMTPSender, mail.Config{})
	pushGateway, pushErr := loadService(push.NewGateway, push.Config{APNs: push.APNsConfig{TeamID: settings.Apps.AppleTeamID}})
	appStore, appStoreErr := loadService(appstore.NewClient, appstore.Config{BundleID: settings.Apps.BundleID})
	googlePlay, googlePlayErr := loadService(googleplay.NewClient, googleplay.Config{PackageName: settings.Apps.PackageName})
	bucketSettings, bucketErr := env.ParseAs[storage.Config]()

	return server.Dependencies{
		Config:       settings,
		Logger:       slog.Default(),
		Clock:        clock.System{},
		Mailer:       mailer,
		Push:         pushGateway,
		Stores:       billing.Stores{openapi.MobilePlatformIos: appStore, openapi.MobilePlatformAndroid: googlePlay},
		HookBinaries: hookrelease.NewBucketSource(bucketSettings),
	}, errors.Join(settingsErr, mailErr, pushErr, appStoreErr, googlePlayErr, bucketErr)
}

// loadService fills the fields of settings that have an env tag, and passes settings to newService.
func loadService[Settings, Service any](newService func(Settings) (*Service, error), settings Settings) (*Service, error) {
	if err := env.Parse(&settings); err != nil {
		return nil, err
	}
	return newService(settings)
}
