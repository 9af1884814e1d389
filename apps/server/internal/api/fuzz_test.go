package api_test

import (
	"hash/crc32"
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const randomRequestCount = 20

// Each input takes each edge value in turn, and then random inputs take random values together.
func TestNoInputCausesAServerError(t *testing.T) {
	t.Parallel()
	operations := listOperations(t)

	for _, target := range operations {
		t.Run(target.OperationID, func(t *testing.T) {
			t.Parallel()
			f := newFuzzer(t)
			random := rand.New(rand.NewPCG(uint64(crc32.ChecksumIEEE([]byte(target.OperationID))), 0))
			schemas := target.collectInputSchemas()
			names := slices.Sorted(maps.Keys(schemas))

			assert.Less(t, f.sendRequest(target, nil), 300, "the unmodified request must reach the handler")
			for _, name := range names {
				for _, value := range listEdgeValues(schemas[name]) {
					f.sendRequest(target, inputs{name: value})
				}
			}
			if len(names) > 0 {
				for range randomRequestCount {
					f.sendRequest(target, generateRandomInputs(random, names, schemas))
				}
				f.readAllResources(operations)
			}
		})
	}
}

// fuzzer is a user for whom every operation can succeed.
type fuzzer struct {
	coder
	t        *testing.T
	teammate *apitest.User
	team     apitest.Team
}

func newFuzzer(t *testing.T) fuzzer {
	server := apitest.NewServerWithSettings(t, map[string]string{"USER_REQUESTS_PER_SECOND": "1000000"})
	f := fuzzer{t: t, coder: addCoder(server, "Alice"), teammate: server.CreateUser("Bob")}
	f.team = f.CreateTeam(f.teammate)
	f.Put("/garden/plots/0/item", apitest.JSON{"itemId": "decor_bench"}).RequireSuccess()
	// The teammate can be nudged after a day.
	server.Clock.Advance(day)
	return f
}

// sendRequest replaces some inputs of a valid request, and returns the response's status.
func (f fuzzer) sendRequest(target operation, replacements inputs) int {
	// This resets the hourly rate limits, which would keep requests from their handlers.
	f.server.Redis.FlushAll()
	values := f.buildValidInputs(target)
	maps.Copy(values, replacements)
	client := f.Client
	if target.needsDeviceToken() {
		client = f.device.Client
	}

	status := client.Send(target.method, target.buildURL(values), target.buildBody(values)).Status
	assert.Less(f.t, status, 500, "%s with %.100q", target.OperationID, replacements)
	return status
}

// readAllResources shows that no value that was accepted and stored breaks a later read.
func (f fuzzer) readAllResources(operations []operation) {
	for _, candidate := range operations {
		if candidate.method == http.MethodGet {
			f.sendRequest(candidate, nil)
		}
	}
}

// buildValidInputs returns the inputs whose valid value does not follow from their schema.
func (f fuzzer) buildValidInputs(target operation) inputs {
	email, now := uuid.NewString()+"@example.com", f.server.Clock.Now()
	values := apitest.JSON{
		"{id}": f.team.ID, "{userId}": f.teammate.ID, "{date}": "2027-01-13", "{month}": "2027-01",
		"id": uuid.New(), "userId": f.teammate.ID, "toUserId": f.teammate.ID, "code": f.team.InviteCode,
		"email": email, "timeZone": "Asia/Seoul", "countryCode": "KR", "itemId": "decor_bench", "at": now, "sentAt": now,
	}
	switch target.OperationID {
	case "VerifySignInCode":
		values["code"] = f.server.RequestSignInCode(email)
	case "PairDevice":
		values["pairingToken"] = f.CreatePairingToken()
	case "RenameDevice", "RevokeDevice":
		values["{id}"] = f.device.ID
	case "VerifyPurchase":
		values["purchaseToken"] = f.server.Store.CreatePurchase(f.ID, openapi.PlanIDMossbitProMonthly)
	}

	encoded := inputs{}
	for name, value := range values {
		encoded[name] = mustEncodeJSON(value)
	}
	return encoded
}

// edgeValues holds JSON text, some of it malformed, by the schema type or format that it targets.
var edgeValues = map[string][]string{
	"any": {"null", "true", "0", `""`, "[]", "{}", "[null]", "\xff", `"\u0000"`, strings.Repeat("[", 20_000)},
	"integer": {
		"-1", "-0", "1.0", "0.5", "1e3", "1e999999999", `"1"`,
		"2147483648", "9223372036854775807", "9223372036854775808", "-9223372036854775808",
	},
	"string": {
		`" "`, `"a\u0000b"`, "\"a\xff\xfeb\"", `"a\ud800b"`, `"\ufeff\u200b\u202e"`, `"a\r\nBcc: b@example.com"`,
		`"a\u0000@example.com"`, `"'; -- $1 ? @name"`, `"%s %00 {{.Code}}"`, `"a\\u0000\\"`, `"{\"a\",NULL}"`, `"../.."`,
		mustEncodeJSON(strings.Repeat("a", 100_000)),
	},
	"uuid": {
		`"00000000-0000-0000-0000-000000000000"`, `"FFFFFFFFFFFFFFFFFFFFFFFFFFFFFFFF"`,
		`"{0b9f6c1e-6a43-4a0c-9d53-2f1f4f6f7a10}"`, `"urn:uuid:0b9f6c1e-6a43-4a0c-9d53-2f1f4f6f7a11"`,
	},
	"date": {`"0000-01-01"`, `"9999-12-31"`, `"10000-01-01"`, `"-001-01-01"`, `"2027-02-29"`},
	"date-time": {
		`"0000-01-01T00:00:00+23:59"`, `"0001-01-01T00:00:00Z"`, `"9999-12-31T23:59:59.999999999-23:59"`,
		`"2027-01-13T23:59:60Z"`, `"2027-01-13T12:00:00+24:00"`, `"2027-01-13t12:00:00z"`, `"2027-01-13"`,
	},
	"pattern": {`"0000-01"`, `"9999-12"`, `"2027-00"`, `"2027-01\n"`, `"２０２７-01"`, `"ZZ"`, `"eu"`},
}

func listEdgeValues(schema *openapi3.Schema) []string {
	values := slices.Concat(edgeValues["any"], edgeValues[schema.Type.Slice()[0]], edgeValues[schema.Format])
	if schema.Pattern != "" {
		values = append(values, edgeValues["pattern"]...)
	}
	if schema.Max != nil {
		values = append(values, mustEncodeJSON(*schema.Max), mustEncodeJSON(*schema.Max+1))
	}
	if schema.MaxLength != nil {
		// NFC expands the second character, of four bytes, to three characters.
		for _, character := range []string{"a", "\U0001D160"} {
			values = append(values, mustEncodeJSON(strings.Repeat(character, int(*schema.MaxLength))))
		}
	}
	for _, value := range schema.Enum {
		values = append(values, mustEncodeJSON(value))
	}
	return values
}

// generateRandomInputs gives one input random Unicode text, and up to two others an edge value.
func generateRandomInputs(random *rand.Rand, names []string, schemas map[string]*openapi3.Schema) inputs {
	characters := make([]rune, random.IntN(30))
	for index := range characters {
		characters[index] = random.Int32N(1 << (5 + random.IntN(16)))
	}
	values := inputs{names[random.IntN(len(names))]: mustEncodeJSON(string(characters))}
	for range random.IntN(3) {
		name := names[random.IntN(len(names))]
		candidates := listEdgeValues(schemas[name])
		values[name] = candidates[random.IntN(len(candidates))]
	}
	return values
}
