package api

import (
	"context"

	"github.com/mossbit/mossbit/apps/server/internal/device"
	"github.com/mossbit/mossbit/apps/server/internal/hookrelease"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

type DeviceHandler struct {
	Devices   *device.Service
	PublicURL string
}

func (h DeviceHandler) CreatePairingToken(ctx context.Context, _ openapi.CreatePairingTokenRequestObject) (openapi.CreatePairingTokenResponseObject, error) {
	token, expiresAt, err := h.Devices.CreatePairingToken(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return openapi.CreatePairingToken200JSONResponse{
		Token:            token,
		ExpiresAt:        expiresAt,
		ExpiresInSeconds: int(device.PairingTokenLifetime.Seconds()),
		Commands:         hookrelease.BuildPairingCommands(h.PublicURL, token),
	}, nil
}

func (h DeviceHandler) PairDevice(ctx context.Context, request openapi.PairDeviceRequestObject) (openapi.PairDeviceResponseObject, error) {
	paired, token, err := h.Devices.Pair(ctx, *request.Body)
	return openapi.PairDevice200JSONResponse{Device: paired.ToAPI(), DeviceToken: token}, err
}

func (h DeviceHandler) ListDevices(ctx context.Context, _ openapi.ListDevicesRequestObject) (openapi.ListDevicesResponseObject, error) {
	devices, err := h.Devices.List(ctx, getUser(ctx).ID)
	response := openapi.ListDevices200JSONResponse{Devices: make([]openapi.Device, len(devices))}
	for i, paired := range devices {
		response.Devices[i] = paired.ToAPI()
	}
	return response, err
}

func (h DeviceHandler) RenameDevice(ctx context.Context, request openapi.RenameDeviceRequestObject) (openapi.RenameDeviceResponseObject, error) {
	renamed, err := h.Devices.Rename(ctx, getUser(ctx).ID, request.ID, request.Body.Name)
	return openapi.RenameDevice200JSONResponse(renamed.ToAPI()), err
}

func (h DeviceHandler) RevokeDevice(ctx context.Context, request openapi.RevokeDeviceRequestObject) (openapi.RevokeDeviceResponseObject, error) {
	return openapi.RevokeDevice204Response{}, h.Devices.Revoke(ctx, getUser(ctx).ID, request.ID)
}

func (h DeviceHandler) GetCurrentDevice(ctx context.Context, _ openapi.GetCurrentDeviceRequestObject) (openapi.GetCurrentDeviceResponseObject, error) {
	return openapi.GetCurrentDevice200JSONResponse(getDevice(ctx).ToAPI()), nil
}

func (h DeviceHandler) RevokeCurrentDevice(ctx context.Context, _ openapi.RevokeCurrentDeviceRequestObject) (openapi.RevokeCurrentDeviceResponseObject, error) {
	current := getDevice(ctx)
	return openapi.RevokeCurrentDevice204Response{}, h.Devices.Revoke(ctx, current.UserID, current.ID)
}
