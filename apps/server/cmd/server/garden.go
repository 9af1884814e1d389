package main

import (
	"errors"

	"github.com/caarlos0/env/v11"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/billing/appstore"
	"github.com/mossbit/mossbit/apps/server/internal/billing/googleplay"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/server"
)

type storeSettings struct {
	AppStore   appstore.Config
	GooglePlay googleplay.Config
}

func loadGardenDependencies() (server.GardenDependencies, error) {
	settings, err := env.ParseAs[storeSettings]()
	if err != nil {
		return server.GardenDependencies{}, err
	}
	appStore, appStoreErr := appstore.NewClient(settings.AppStore)
	googlePlay, googlePlayErr := googleplay.NewClient(settings.GooglePlay)
	stores := billing.Stores{openapi.MobilePlatformIos: appStore, openapi.MobilePlatformAndroid: googlePlay}
	return server.GardenDependencies{Stores: stores}, errors.Join(appStoreErr, googlePlayErr)
}
