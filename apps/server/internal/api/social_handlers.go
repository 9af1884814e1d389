package api

// SocialHandlers implements the notification, team, feed, moderation and account operations.
type SocialHandlers struct {
	NotificationHandler
	TeamHandler
	FeedHandler
	ModerationHandler
	AccountHandler
}
