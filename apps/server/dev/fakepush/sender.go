// Package fakepush records push messages in memory instead of delivering them.
package fakepush

import (
	"context"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/push"
)

// Message is one recorded call of Send.
type Message struct {
	UserID uuid.UUID        `json:"userId"`
	Title  string           `json:"title"`
	Body   string           `json:"body"`
	Data   openapi.PushData `json:"data"`
	SentAt time.Time        `json:"sentAt"`
}

// Sender is a push.Sender that accepts every token.
type Sender struct {
	now      func() time.Time
	mutex    sync.Mutex
	messages []Message
}

// NewSender returns a Sender that reads each message's SentAt from now.
func NewSender(now func() time.Time) *Sender {
	return &Sender{now: now, messages: []Message{}}
}

// Send implements push.Sender. It records one message however many tokens the recipient has.
func (s *Sender) Send(_ context.Context, recipient push.Recipient, message push.Message) []error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, Message{
		UserID: recipient.UserID,
		Title:  message.Title,
		Body:   message.Body,
		Data:   message.Data,
		SentAt: s.now(),
	})
	return make([]error, len(recipient.Tokens))
}

// ListMessages returns the messages sent to a user, oldest first.
func (s *Sender) ListMessages(userID uuid.UUID) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.messages), func(message Message) bool { return message.UserID != userID })
}

// RegisterRoutes adds GET /dev/push-messages?userId= to the root router.
func (s *Sender) RegisterRoutes(router gin.IRouter) {
	router.GET("/dev/push-messages", func(c *gin.Context) {
		userID, err := uuid.Parse(c.Query("userId"))
		if err != nil {
			c.JSON(http.StatusBadRequest, openapi.ErrorBody{
				Code:    openapi.ErrorCodeInvalidRequest,
				Message: "invalid userId: expected a UUID",
			})
			return
		}
		c.JSON(http.StatusOK, s.ListMessages(userID))
	})
}
