package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"leselicht/server/internal/domain"
)

const maxBodyKiB = 64

var errBodyTooLarge = domain.NewError(domain.CodeBodyTooLarge,
	fmt.Sprintf("Die Anfrage darf höchstens %d KiB groß sein.", maxBodyKiB))

func limitBodySize(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyKiB<<10)
}
