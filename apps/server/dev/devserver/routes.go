package devserver

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/api"
	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/auth"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func (s *Server) registerRoutes() {
	s.Router.GET("/dev/emails", func(c *gin.Context) {
		c.JSON(http.StatusOK, s.Mail.ListMessages(c.Query("to")))
	})
	s.Router.GET("/dev/push-messages", handleUserQuery(s.Push.ListMessages))
	s.Router.POST("/dev/clock", handleJSON(s.setClock))
	s.Router.POST("/dev/sign-in", handleJSON(s.signIn))
	s.Router.POST("/dev/simulations", handleJSON(s.runSimulation))
	s.Router.GET("/dev/purchases", handleUserQuery(s.listPurchases))
	s.Router.POST("/dev/purchases", handleJSON(s.createPurchase))
	s.Router.POST("/dev/purchases/expire", handleJSON(s.expirePurchases))
}

// handleJSON adapts a function from a JSON request body to a JSON response body.
func handleJSON[Request, Response any](handle func(context.Context, Request) (Response, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request Request
		if err := c.ShouldBindJSON(&request); err != nil {
			api.AbortWithError(c, apperror.New(openapi.ErrorCodeInvalidRequest, "invalid request body: %v", err))
			return
		}
		response, err := handle(c.Request.Context(), request)
		if err != nil {
			api.AbortWithError(c, err)
			return
		}
		c.JSON(http.StatusOK, response)
	}
}

// handleUserQuery adapts a function from the userId query parameter to a JSON response body.
func handleUserQuery[Response any](handle func(userID uuid.UUID) Response) gin.HandlerFunc {
	return func(c *gin.Context) {
		userID, err := uuid.Parse(c.Query("userId"))
		if err != nil {
			api.AbortWithError(c, apperror.New(openapi.ErrorCodeInvalidRequest, "invalid userId: expected a UUID"))
			return
		}
		c.JSON(http.StatusOK, handle(userID))
	}
}

type clockState struct {
	Now time.Time `json:"now" binding:"required"`
}

func (s *Server) setClock(_ context.Context, request clockState) (clockState, error) {
	s.Clock.Set(request.Now)
	return request, nil
}

type signInRequest struct {
	Email string `json:"email"`
}

// signIn opens a session without a code, creating the account if it is new.
func (s *Server) signIn(ctx context.Context, request signInRequest) (openapi.SessionToken, error) {
	email, err := auth.ParseEmail(request.Email)
	if err != nil {
		return openapi.SessionToken{}, err
	}
	_, token, err := s.Auth.SignIn(ctx, email, openapi.LocaleEn, "")
	return openapi.SessionToken{Token: token}, err
}
