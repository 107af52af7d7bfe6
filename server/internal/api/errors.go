package api

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/storage"
)

var statusByCode = map[apperror.Code]int{
	apperror.CodeInvalid:        http.StatusBadRequest,
	apperror.CodeInvalidCode:    http.StatusBadRequest,
	apperror.CodeInvalidReceipt: http.StatusBadRequest,
	apperror.CodeUnauthorized:   http.StatusUnauthorized,
	apperror.CodeLimitReached:   http.StatusPaymentRequired,
	apperror.CodeNotFound:       http.StatusNotFound,
	apperror.CodeConflict:       http.StatusConflict,
	apperror.CodeCursorReset:    http.StatusConflict,
	apperror.CodeDeleted:        http.StatusGone,
	apperror.CodeTooLarge:       http.StatusRequestEntityTooLarge,
	apperror.CodeUnsupported:    http.StatusUnsupportedMediaType,
	apperror.CodeRateLimited:    http.StatusTooManyRequests,
	apperror.CodeInternal:       http.StatusInternalServerError,
	apperror.CodeUnavailable:    http.StatusServiceUnavailable,
	apperror.CodeStorageFull:    http.StatusInsufficientStorage,
}

// respondWithError ends the request with the contract's error shape. The request log gets the cause.
func respondWithError(c *gin.Context, err error) {
	_ = c.Error(err) // Returns its argument.
	if c.Writer.Written() {
		// The status has been sent. Only a broken connection tells the client that the body is incomplete.
		panic(http.ErrAbortHandler)
	}
	appError := classifyError(err)
	body := openapi.Error{Code: openapi.ErrorCode(appError.Code), Message: appError.Message, RequestID: getRequestID(c)}
	if appError.Limit != "" {
		body.Limit = new(openapi.LimitKind(appError.Limit))
	}
	if appError.IsAccountDeleted {
		body.IsAccountDeleted = new(true)
	}
	if appError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	// A download may have set these before it failed.
	for _, name := range []string{"Content-Type", "Content-Length", "Content-Disposition"} {
		c.Writer.Header().Del(name)
	}
	c.AbortWithStatusJSON(statusByCode[appError.Code], body)
}

func respondWithDecodeError(c *gin.Context, err error) {
	respondWithError(c, apperror.Invalid("%s", err))
}

func classifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	switch {
	case errors.Is(err, database.ErrUserNotFound):
		return &apperror.Error{Code: apperror.CodeUnauthorized, Message: "the account does not exist"}
	case errors.Is(err, storage.ErrTooLarge):
		return &apperror.Error{Code: apperror.CodeTooLarge, Message: "the file is larger than the limit"}
	case errors.Is(err, storage.ErrFull):
		return classifyError(apperror.StorageFull())
	case database.IsInvalidValue(err):
		return &apperror.Error{Code: apperror.CodeInvalid, Message: "a value is outside the range that can be stored"}
	case database.IsUnavailable(err):
		return &apperror.Error{Code: apperror.CodeUnavailable, Message: "the server is temporarily unavailable"}
	default:
		return &apperror.Error{Code: apperror.CodeInternal, Message: "internal error"}
	}
}

func respondWithMethodNotAllowed(c *gin.Context) {
	c.AbortWithStatusJSON(http.StatusMethodNotAllowed, openapi.Error{
		Code:      openapi.ErrorCodeInvalidRequest,
		Message:   "the route does not support this method",
		RequestID: getRequestID(c),
	})
}
