package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net"
	"net/http"
	"regexp"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"leselicht/server/internal/domain"
	"leselicht/server/internal/httpapi/api"
)

// statusClientClosedRequest keeps an abandoned request from counting as a server error.
const statusClientClosedRequest = 499

var statusByCode = map[domain.ErrorCode]int{
	domain.CodeInvalidRequest:     http.StatusBadRequest,
	domain.CodeLimitExceeded:      http.StatusBadRequest,
	domain.CodeBodyTooLarge:       http.StatusRequestEntityTooLarge,
	domain.CodeNotFound:           http.StatusNotFound,
	domain.CodeNotSupported:       http.StatusNotFound,
	domain.CodeInvalidCredentials: http.StatusUnauthorized,
	domain.CodePasswordExpired:    http.StatusUnauthorized,
	domain.CodeSessionExpired:     http.StatusUnauthorized,
	domain.CodeCardBlocked:        http.StatusForbidden,
	domain.CodeTooManyAttempts:    http.StatusTooManyRequests,
	domain.CodeTooManyRequests:    http.StatusTooManyRequests,
	domain.CodeRefused:            http.StatusConflict,
	domain.CodeFeeChanged:         http.StatusConflict,
	domain.CodeFeeUnknown:         http.StatusConflict,
	domain.CodeILSUnavailable:     http.StatusServiceUnavailable,
	domain.CodeUnavailable:        http.StatusServiceUnavailable,
	domain.CodeInternal:           http.StatusInternalServerError,
}

func writeError(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) && errors.Is(err, context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	if errors.Is(err, domain.ErrMemberNotFound) {
		// The ILS has deleted the session's member, so only a new sign-in can help.
		err = domain.ErrSessionExpired
	}
	_ = c.Error(err)
	if c.Writer.Written() {
		return
	}
	domainError := domain.ExplainError(err)
	if domainError.RetryAfter > 0 {
		c.Header("Retry-After", fmt.Sprintf("%.0f", math.Ceil(domainError.RetryAfter.Seconds())))
	}
	c.AbortWithStatusJSON(statusByCode[domainError.Code], api.Error{Code: string(domainError.Code), Message: domainError.Message})
}

// writeResponseError drops the error of a broken connection, whose text names the client's address.
func writeResponseError(c *gin.Context, err error) {
	if _, isNetworkError := errors.AsType[*net.OpError](err); !isNetworkError {
		writeError(c, err)
	}
}

// writeBodyError and writeParameterError drop err, whose text quotes the member's input.
func writeBodyError(c *gin.Context, err error) {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		writeError(c, errBodyTooLarge)
	} else if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		writeError(c, newInvalidParameterError(typeError.Field))
	} else {
		writeError(c, domain.NewError(domain.CodeInvalidRequest, "Die Anfrage enthält kein gültiges JSON-Objekt."))
	}
}

// parameterNamePattern matches the generated wrapper's messages, the only source of the parameter's name.
var parameterNamePattern = regexp.MustCompile(`(?:parameter|argument|value for) ([\w-]+)`)

func writeParameterError(c *gin.Context, err error, _ int) {
	name := "?"
	if match := parameterNamePattern.FindStringSubmatch(err.Error()); match != nil {
		name = match[1]
	}
	writeError(c, newInvalidParameterError(name))
}

func recoverPanic(c *gin.Context, value any) {
	writeError(c, &domain.Error{
		Code:    domain.CodeInternal,
		Message: "Ein interner Fehler ist aufgetreten. Bitte versuchen Sie es später erneut.",
		Cause:   fmt.Errorf("panic: %v\n%s", value, debug.Stack()),
	})
}
