package covers

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestResizeImageDrawsTheSourceOverWhite(t *testing.T) {
	for _, width := range []int{maxWidth / 2, maxWidth * 2} {
		source := image.NewNRGBA(image.Rect(0, 0, width, 32))
		draw.Draw(source, image.Rect(0, 0, width/2, 32), image.Black, image.Point{}, draw.Src)
		var encoded bytes.Buffer
		require.NoError(t, png.Encode(&encoded, source))

		content, err := resizeImage(encoded.Bytes())

		require.NoError(t, err)
		actual, err := jpeg.Decode(bytes.NewReader(content))
		require.NoError(t, err)
		assert.Equal(t, color.Gray{Y: 0}, color.GrayModel.Convert(actual.At(0, 0)), "width %d", width)
		assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(actual.At(actual.Bounds().Dx()-1, 0)), "width %d", width)
	}
}
