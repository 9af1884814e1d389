package api

// GardenHandlers implements the garden, item and billing operations.
type GardenHandlers struct {
	GardenHandler
	ItemHandler
	BillingHandler
}
