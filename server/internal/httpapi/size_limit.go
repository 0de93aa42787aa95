package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"leselicht/server/internal/domain"
)

const (
	maxBodyKiB = 64
	maxURLKiB  = 48
)

var errBodyTooLarge = domain.NewError(domain.CodeBodyTooLarge,
	fmt.Sprintf("Die Anfrage darf höchstens %d KiB groß sein.", maxBodyKiB))

var errURLTooLong = domain.NewError(domain.CodeLimitExceeded,
	fmt.Sprintf("Die Adresse der Anfrage darf höchstens %d KiB lang sein.", maxURLKiB))

func limitRequestSize(c *gin.Context) {
	if len(c.Request.RequestURI) > maxURLKiB<<10 {
		writeError(c, errURLTooLong)
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyKiB<<10)
}
