package apitest

import (
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/garden"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func (u *User) TickGarden() openapi.TickResult {
	u.t.Helper()
	return Decode[openapi.TickResult](u.Post("/garden/tick", nil))
}

// AddEnergy raises the garden's balance without any activity.
func (u *User) AddEnergy(amount int) {
	u.t.Helper()
	require.NoError(u.t, garden.AddEnergy(u.server.DB, u.ID, amount))
}

// EquipItem requires that the item can be equipped, and returns the slime that wears it.
func (u *User) EquipItem(itemID openapi.ItemID) openapi.Slime {
	u.t.Helper()
	return Decode[openapi.Slime](u.Patch("/items/"+string(itemID), JSON{"equipped": true}))
}

// ListItems returns the catalog by item id.
func (u *User) ListItems() map[openapi.ItemID]openapi.Item {
	u.t.Helper()
	items := map[openapi.ItemID]openapi.Item{}
	for _, item := range Decode[openapi.ItemList](u.Get("/items")).Items {
		items[item.ID] = item
	}
	return items
}
