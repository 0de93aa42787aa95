package covers

import (
	"bytes"
	"errors"
	"image"
	_ "image/gif" // Registers the GIF decoder.
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.

	"golang.org/x/image/draw"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
)

const (
	// maxWidth and maxHeight suffice for the title detail on a screen of triple density.
	maxWidth    = 480
	maxHeight   = 720
	jpegQuality = 80
	// minSourceSide excludes the single pixel that some hosts send in place of a cover.
	minSourceSide = 2
	// maxSourcePixels bounds the memory for decoding, which the file size does not.
	maxSourcePixels = 12_000_000
	// maxSourceSide bounds the memory for scaling, which grows with the length of a side.
	maxSourceSide = 8000
)

var errUnusableImage = errors.New("content is not an image of a supported format and size")

// resizeImage returns a JPEG image within maxWidth and maxHeight. It never enlarges.
func resizeImage(original []byte) ([]byte, error) {
	size, _, err := image.DecodeConfig(bytes.NewReader(original))
	if err != nil || min(size.Width, size.Height) < minSourceSide || max(size.Width, size.Height) > maxSourceSide ||
		size.Width*size.Height > maxSourcePixels {
		return nil, errUnusableImage
	}
	source, _, err := image.Decode(bytes.NewReader(original))
	if err != nil {
		return nil, errUnusableImage
	}
	scale := min(1, maxWidth/float64(size.Width), maxHeight/float64(size.Height))
	scaleSide := func(side int) int { return max(1, int(float64(side)*scale+0.5)) }
	resized := image.NewRGBA(image.Rect(0, 0, scaleSide(size.Width), scaleSide(size.Height)))
	// JPEG has no transparency.
	draw.Draw(resized, resized.Bounds(), image.White, image.Point{}, draw.Src)
	if scale < 1 {
		draw.BiLinear.Scale(resized, resized.Bounds(), source, source.Bounds(), draw.Over, nil)
	} else {
		// Scaling by 1 would take longer than decoding and encoding together.
		draw.Draw(resized, resized.Bounds(), source, source.Bounds().Min, draw.Over)
	}

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, resized, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, err
	}
	return encoded.Bytes(), nil
}
