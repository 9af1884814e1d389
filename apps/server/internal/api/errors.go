package api

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// statusClientClosedRequest marks, in the log, a request that its client abandoned.
const statusClientClosedRequest = 499

var statusByErrorCode = map[openapi.ErrorCode]int{
	openapi.ErrorCodeInvalidRequest:      http.StatusBadRequest,
	openapi.ErrorCodeInvalidEmail:        http.StatusBadRequest,
	openapi.ErrorCodeInvalidSignInCode:   http.StatusBadRequest,
	openapi.ErrorCodeInvalidDisplayName:  http.StatusBadRequest,
	openapi.ErrorCodeNameNotAllowed:      http.StatusBadRequest,
	openapi.ErrorCodeInvalidPairingToken: http.StatusBadRequest,
	openapi.ErrorCodeInvalidDeviceName:   http.StatusBadRequest,
	openapi.ErrorCodeInvalidTeamName:     http.StatusBadRequest,
	openapi.ErrorCodeCannotSendToSelf:    http.StatusBadRequest,
	openapi.ErrorCodeInvalidPurchase:     http.StatusBadRequest,

	openapi.ErrorCodeUnauthorized: http.StatusUnauthorized,

	openapi.ErrorCodeForbidden:     http.StatusForbidden,
	openapi.ErrorCodeHistoryLocked: http.StatusForbidden,
	openapi.ErrorCodeProRequired:   http.StatusForbidden,
	openapi.ErrorCodeItemLocked:    http.StatusForbidden,
	openapi.ErrorCodeUserBlocked:   http.StatusForbidden,

	openapi.ErrorCodeNotFound:          http.StatusNotFound,
	openapi.ErrorCodeInvalidInviteCode: http.StatusNotFound,

	openapi.ErrorCodeDeviceLimitReached: http.StatusConflict,
	openapi.ErrorCodeNoSeeds:            http.StatusConflict,
	openapi.ErrorCodeTeamLimitReached:   http.StatusConflict,
	openapi.ErrorCodeTeamFull:           http.StatusConflict,
	openapi.ErrorCodeKudosLimitReached:  http.StatusConflict,
	openapi.ErrorCodeAlreadyNudged:      http.StatusConflict,
	openapi.ErrorCodeTeammateNotIdle:    http.StatusConflict,
	openapi.ErrorCodePurchaseClaimed:    http.StatusConflict,

	openapi.ErrorCodeBodyTooLarge:  http.StatusRequestEntityTooLarge,
	openapi.ErrorCodeInvalidEvents: http.StatusUnprocessableEntity,

	openapi.ErrorCodeRateLimited:           http.StatusTooManyRequests,
	openapi.ErrorCodeTooManySignInAttempts: http.StatusTooManyRequests,

	openapi.ErrorCodeInternalError:    http.StatusInternalServerError,
	openapi.ErrorCodeMailUnavailable:  http.StatusServiceUnavailable,
	openapi.ErrorCodeStoreUnavailable: http.StatusServiceUnavailable,
}

var errInternal = apperror.New(openapi.ErrorCodeInternalError, "internal server error")

// AbortWithError responds with the apperror.Error in err's chain, or else with internal_error.
func AbortWithError(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	appErr, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		appErr = errInternal
	}
	status := statusByErrorCode[appErr.Code]
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		abortConnection(c)
		return
	}
	if appErr.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appErr.RetryAfter.Seconds()))))
	}
	body := openapi.ErrorBody{Code: appErr.Code, Message: appErr.Message}
	if appErr.InvalidEvents != nil {
		body.InvalidEvents = &appErr.InvalidEvents
	}
	c.AbortWithStatusJSON(status, body)
}

// abortConnection keeps a response that has started from ending normally, so that the client
// cannot mistake a part of the body for all of it.
func abortConnection(c *gin.Context) {
	c.Abort()
	_ = http.NewResponseController(c.Writer).SetWriteDeadline(time.Now())
}

func abortWithDecodingError(c *gin.Context, _ error) {
	AbortWithError(c, apperror.New(openapi.ErrorCodeInvalidRequest, "a parameter or the request body is malformed"))
}
