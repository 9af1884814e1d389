package account_test

import (
	"cmp"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// operation is a route of openapi.yaml, as "METHOD /path", and the security scheme that it needs.
type operation struct {
	route  string
	scheme string
}

func listOperations(t *testing.T) []operation {
	t.Helper()
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			result := operation{route: method + " " + path}
			for _, requirement := range *cmp.Or(definition.Security, &spec.Security) {
				result.scheme = strings.Join(slices.Sorted(maps.Keys(requirement)), ",")
			}
			operations = append(operations, result)
		}
	}
	return operations
}

// sendWithAlicesIDs sends a valid request for route in which every id is one of Alice's.
func (f fixture) sendWithAlicesIDs(client apitest.Client, route string) apitest.Response {
	teamMessage := apitest.JSON{"id": uuid.New(), "toUserId": f.alice.ID}
	bodies := map[string]any{
		"PATCH /me":                       apitest.JSON{"displayName": "Changed"},
		"PATCH /devices/{id}":             apitest.JSON{"name": "Changed"},
		"POST /ingest":                    apitest.JSON{"events": []any{f.NewEvent(openapi.EventKindCommit)}},
		"PATCH /garden":                   apitest.JSON{"focus": "decor"},
		"PUT /garden/plots/{plotId}/item": apitest.JSON{"itemId": "decor_bench"},
		"POST /items/seen":                apitest.JSON{"itemIds": []string{"hat_straw"}},
		"PATCH /items/{itemId}":           apitest.JSON{"equipped": true},
		"POST /push-tokens":               apitest.JSON{"token": "other-phone", "platform": "ios"},
		"POST /teams":                     apitest.JSON{"name": "Other team"},
		"POST /teams/join":                apitest.JSON{"code": f.team.ID},
		"POST /teams/{id}/kudos":          teamMessage,
		"POST /teams/{id}/nudges":         teamMessage,
		"POST /reports":                   apitest.JSON{"userId": f.alice.ID, "reason": "spam"},
		"POST /subscription":              f.getAlicesPurchase(),
	}
	method, path, _ := strings.Cut(strings.NewReplacer(
		"/devices/{id}", "/devices/"+f.laptop.ID.String(),
		"/teams/{id}", f.team.Path,
		"{userId}", f.alice.ID.String(),
		"{date}", "2027-01-13",
		"{month}", "2027-01",
		"{plotId}", "0",
		"{itemId}", "hat_straw",
	).Replace(route), " ")
	return client.Send(method, path, bodies[route])
}

func (f fixture) getAlicesPurchase() openapi.Purchase {
	var purchase openapi.Purchase
	require.NoError(f.t, f.DB.Table("subscriptions").Where("user_id = ?", f.alice.ID).Take(&purchase).Error)
	return purchase
}

func TestOnlySignInAndPairingArePublic(t *testing.T) {
	t.Parallel()

	public := slices.DeleteFunc(listOperations(t), func(candidate operation) bool { return candidate.scheme != "" })

	assert.ElementsMatch(t, []operation{{route: "POST /auth/request"}, {route: "POST /auth/verify"}, {route: "POST /devices"}}, public)
}

func TestEveryOperationRefusesAMissingTokenAndATokenOfAnotherKind(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	wrongTokensByScheme := map[string][]string{
		"sessionToken": {"", f.laptop.Token, f.pairingToken},
		"deviceToken":  {"", f.alice.Token, f.pairingToken},
	}

	for _, operation := range listOperations(t) {
		for _, token := range wrongTokensByScheme[operation.scheme] {
			assert.Equal(t, 401, f.sendWithAlicesIDs(f.WithToken(token), operation.route).Status, operation.route)
		}
	}
}

func TestNoOperationLetsAnotherUserReadOrChangeAnAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.alice.Put("/garden/plots/0/item", apitest.JSON{"itemId": "decor_bench"}).RequireSuccess()
	expectedExport := f.exportAccount()
	alicesData := regexp.MustCompile(strings.Join([]string{
		"(?i:alice)", `"shop"`, "Night Owls", `"minutes":[1-9]`, `"isPro":true`,
		f.team.InviteCode, fmt.Sprintf("%q|%q|%q", f.alice.ID, f.laptop.ID, f.team.ID),
	}, "|"))
	operations := slices.DeleteFunc(listOperations(t), func(candidate operation) bool { return candidate.scheme == "" })

	statusByRoute := map[string]int{}
	for index, operation := range operations {
		// Each operation gets a new caller, because some of them revoke the caller's token.
		caller := f.CreateUser(fmt.Sprint("Caller ", index))
		clientsByScheme := map[string]apitest.Client{"sessionToken": caller.Client, "deviceToken": caller.PairDevice().Client}
		response := f.sendWithAlicesIDs(clientsByScheme[operation.scheme], operation.route)
		statusByRoute[operation.route] = response.Status
		assert.NotRegexp(t, alicesData, string(response.Body), operation.route)
	}

	assert.Equal(t, expectedExport, f.exportAccount())
	maps.DeleteFunc(statusByRoute, func(_ string, status int) bool { return status < 300 })
	assert.Equal(t, map[string]int{
		"PATCH /devices/{id}":                 404,
		"DELETE /devices/{id}":                404,
		"DELETE /garden/plots/{plotId}/item":  404,
		"POST /teams/join":                    404,
		"GET /teams/{id}":                     404,
		"GET /teams/{id}/report":              404,
		"POST /teams/{id}/invite-code":        404,
		"DELETE /teams/{id}/members/{userId}": 404,
		"POST /teams/{id}/kudos":              404,
		"POST /teams/{id}/nudges":             404,
		"POST /subscription":                  409,
	}, statusByRoute)
}
