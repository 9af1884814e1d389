package feed_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
)

func createLiveCoder(server *apitest.Server, displayName string, minutes int) (*apitest.User, *apitest.Device) {
	coder := server.CreateUser(displayName)
	coder.Patch("/me", apitest.JSON{"feedVisible": true}).RequireSuccess()
	laptop := coder.PairDevice()
	laptop.IngestMinutes(minutes)
	return coder, laptop
}

// createLiveCoders returns one of coderCount identical coders.
func createLiveCoders(server *apitest.Server, coderCount int) *apitest.User {
	coder, _ := createLiveCoder(server, "Coder", 5)
	coder.CloneRows(coderCount-1, "users", "gardens", "lifetime_totals", "agent_sessions")
	return coder
}

func getFeed(viewer *apitest.User) openapi.Feed {
	return apitest.Decode[openapi.Feed](viewer.Get("/feed"))
}

func subscribeToFeed(viewer *apitest.User) *apitest.Socket {
	socket := viewer.ConnectSocket()
	socket.Emit("feed:subscribe")
	return socket
}

func waitForUpdate(socket *apitest.Socket) openapi.Feed {
	return apitest.WaitForEvent[openapi.Feed](socket, realtime.EventFeedUpdate)
}

func listNames(page openapi.Feed) []string {
	var names []string
	for _, entry := range page.Entries {
		names = append(names, entry.DisplayName)
	}
	return names
}

func TestFeedListsOptedInCodersLongestSessionFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice, _ := createLiveCoder(server, "Alice", 5)
	bob, _ := createLiveCoder(server, "Bob", 20)
	bob.Patch("/me", apitest.JSON{"countryCode": "kr", "slimeColor": 3}).RequireSuccess()
	carol := server.CreateUser("Carol")
	carol.PairDevice().IngestMinutes(30)

	assert.Equal(t, openapi.Feed{TotalCount: 2, Entries: []openapi.FeedEntry{
		{UserID: bob.ID, DisplayName: "Bob", Slime: openapi.Slime{Color: 3, SproutLevel: 1}, Tool: "claude_code", Minutes: 20, CountryCode: new("KR")},
		{UserID: alice.ID, DisplayName: "Alice", Slime: openapi.Slime{SproutLevel: 1}, Tool: "claude_code", Minutes: 5},
	}}, getFeed(carol))
}

func TestCoderLeavesTheFeedAfter10Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Advance(30 * time.Second)
	alice, _ := createLiveCoder(server, "Alice", 5)

	server.Clock.Advance(10*time.Minute - time.Second)
	assert.Len(t, getFeed(alice).Entries, 1)
	server.Clock.Advance(time.Second)
	assert.Empty(t, getFeed(alice).Entries)
}

func TestOptingOutRemovesTheCoder(t *testing.T) {
	t.Parallel()
	alice, _ := createLiveCoder(apitest.NewServer(t), "Alice", 5)
	require.Len(t, getFeed(alice).Entries, 1)

	alice.Patch("/me", apitest.JSON{"feedVisible": false}).RequireSuccess()

	assert.Empty(t, getFeed(alice).Entries)
}

func TestCoderWithParallelSessionsHasOneRowForTheLongestOpenOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice, laptop := createLiveCoder(server, "Alice", 20)
	server.Clock.Advance(time.Minute)
	parallelEvent := server.NewEvent(openapi.EventKindPrompt)
	parallelEvent.SessionID, parallelEvent.Tool = "session-2", openapi.ToolCodex

	laptop.Ingest(parallelEvent)
	whileBothAreOpen := getFeed(alice).Entries
	laptop.Ingest(server.NewEvent(openapi.EventKindSessionEnd))
	afterTheLongerEnds := getFeed(alice).Entries

	require.Len(t, whileBothAreOpen, 1)
	assert.Equal(t, openapi.ToolClaudeCode, whileBothAreOpen[0].Tool)
	assert.Equal(t, openapi.ToolCodex, afterTheLongerEnds[0].Tool)
}

func TestBlockHidesBothUsersFromEachOtherInPagesAndUpdates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice, _ := createLiveCoder(server, "Alice", 3)
	bob, _ := createLiveCoder(server, "Bob", 2)
	carol, _ := createLiveCoder(server, "Carol", 1)

	alice.BlockUser(bob)

	for _, testCase := range []struct {
		viewer        *apitest.User
		socket        *apitest.Socket
		expectedNames []string
	}{
		{alice, subscribeToFeed(alice), []string{"Alice", "Carol"}},
		{bob, subscribeToFeed(bob), []string{"Bob", "Carol"}},
		{carol, subscribeToFeed(carol), []string{"Alice", "Bob", "Carol"}},
	} {
		page := getFeed(testCase.viewer)
		assert.Equal(t, testCase.expectedNames, listNames(page))
		assert.Len(t, testCase.expectedNames, page.TotalCount)
		assert.Equal(t, page, waitForUpdate(testCase.socket))
	}
}

func TestOnlySubscribedSocketsGetUpdates(t *testing.T) {
	t.Parallel()
	alice, _ := createLiveCoder(apitest.NewServer(t), "Alice", 5)
	otherSocket := alice.ConnectSocket()

	waitForUpdate(subscribeToFeed(alice))
	alice.Patch("/me", apitest.JSON{"slimeColor": 1}).RequireSuccess()

	firstEvent, _ := otherSocket.ReadEvent()
	assert.Equal(t, realtime.EventResourceChange, firstEvent)
}

func TestViewerOf10000LiveCodersGetsAFullPageOf50(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := createLiveCoders(server, 10_000)
	blockedCoder, _ := createLiveCoder(server, "Blocked", 60)
	viewer.BlockUser(blockedCoder)

	update := waitForUpdate(subscribeToFeed(viewer))

	assert.Equal(t, slices.Repeat([]string{"Coder"}, 50), listNames(update))
	assert.Equal(t, 10_000, update.TotalCount)
	assert.Equal(t, update, getFeed(viewer))
}

func TestRequestForALargeFeedDoesNotRankIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := createLiveCoders(server, 101)
	getFeed(viewer)

	assert.Equal(t, 2, server.CountQueries(func() { getFeed(viewer) }))
}

func TestLargeFeedIsRefreshedWithoutSubscribers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := createLiveCoders(server, 101)
	getFeed(viewer)

	createLiveCoder(server, "Newcomer", 60)

	assert.Eventually(t, func() bool { return getFeed(viewer).TotalCount == 102 }, time.Minute, 100*time.Millisecond)
}

func TestRankingOlderThan10SecondsIsNotServed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := createLiveCoders(server, 101)
	getFeed(viewer)
	createLiveCoder(server, "Newcomer", 60)

	server.Clock.Advance(10 * time.Second)

	assert.Equal(t, 102, getFeed(viewer).TotalCount)
}
