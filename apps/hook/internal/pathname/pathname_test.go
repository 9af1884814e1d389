package pathname_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
)

func TestNormalizeReturnsTheCanonicalPath(t *testing.T) {
	for name, expected := range map[string]string{
		`C:\Users\dev\shop`:      "C:/Users/dev/shop",
		"/c:/Users/dev/shop":     "C:/Users/dev/shop",
		`\\?\c:\Users\dev\shop`:  "C:/Users/dev/shop",
		`C:\`:                    "C:/",
		`\\server\share\shop\`:   "//server/share/shop",
		"/home/dev//shop/src/..": "/home/dev/shop",
		`/home/dev/back\slash`:   `/home/dev/back\slash`,
		"":                       "",
	} {
		assert.Equal(t, expected, pathname.Normalize(name), name)
	}
}

func TestResolveJoinsOnlyRelativeNames(t *testing.T) {
	assert.Equal(t, "C:/shop/src/app.ts", pathname.Resolve(`c:\shop`, `src\app.ts`))
	assert.Equal(t, "/other/app.ts", pathname.Resolve("/shop", "/other/app.ts"))
}

func TestContainsComparesWholeComponents(t *testing.T) {
	assert.True(t, pathname.Contains("/code/shop", "/code/shop"))
	assert.True(t, pathname.Contains("/code/shop", "/code/shop/src"))
	assert.True(t, pathname.Contains("/", "/code"))
	assert.False(t, pathname.Contains("/code/shop", "/code/shop-fix"))
	assert.False(t, pathname.Contains("", "/code"))
}
