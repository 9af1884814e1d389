package item_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/slime"
)

func TestNewUserOwnsTheStartingItems(t *testing.T) {
	t.Parallel()

	items := apitest.NewServer(t).CreateUser("Alice").ListItems()

	maps.DeleteFunc(items, func(_ openapi.ItemID, item openapi.Item) bool { return item.IsLocked || item.IsNew })
	assert.ElementsMatch(t, []openapi.ItemID{
		"hat_straw", "outfit_scarf", "weapon_trowel", "eyes_happy", "decor_bench", "seed_tulip", "seed_daisy", "seed_strawberry",
	}, slices.Collect(maps.Keys(items)))
}

func TestEquippingReplacesOnlyTheItemOfTheSameType(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	alice.GrantPro()
	for _, itemID := range []openapi.ItemID{"hat_straw", "outfit_scarf", "weapon_trowel", "eyes_happy"} {
		alice.EquipItem(itemID)
	}

	actual := alice.EquipItem("hat_crown")

	assert.Equal(t, openapi.Slime{
		SproutLevel: 1,
		Hat:         new(openapi.ItemIDHatCrown),
		Outfit:      new(openapi.ItemIDOutfitScarf),
		Weapon:      new(openapi.ItemIDWeaponTrowel),
		Eyes:        new(openapi.ItemIDEyesHappy),
	}, actual)
}

func TestUnequippingRemovesTheItem(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	alice.EquipItem("hat_straw")

	slime := apitest.Decode[openapi.Slime](alice.Patch("/items/hat_straw", apitest.JSON{"equipped": false}))

	assert.Nil(t, slime.Hat)
}

func TestOnlyAnUnlockedWearableCanBeEquipped(t *testing.T) {
	t.Parallel()
	alice := apitest.NewServer(t).CreateUser("Alice")
	update := apitest.JSON{"equipped": true}

	alice.Patch("/items/hat_wizard", update).RequireError(403, openapi.ErrorCodeItemLocked)
	alice.Patch("/items/hat_crown", update).RequireError(403, openapi.ErrorCodeProRequired)
	alice.Patch("/items/decor_bench", update).RequireError(400, openapi.ErrorCodeInvalidRequest)
}

func TestSlimesOfManyUsersHaveTheirOwnEquipment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice, bob := server.CreateUser("Alice"), server.CreateUser("Bob")
	alice.EquipItem("hat_straw")
	bob.Patch("/me", apitest.JSON{"slimeColor": 7}).RequireSuccess()

	actual, err := slime.Load(server.DB, []uuid.UUID{alice.ID, bob.ID, uuid.New()}, server.Clock.Now())

	require.NoError(t, err)
	assert.Equal(t, map[uuid.UUID]openapi.Slime{
		alice.ID: {SproutLevel: 1, Hat: new(openapi.ItemIDHatStraw)},
		bob.ID:   {SproutLevel: 1, Color: 7},
	}, actual)
}
