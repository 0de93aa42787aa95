// Package coverart draws book covers for the demo catalog.
package coverart

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"math/rand/v2"
)

const (
	width  = 400
	height = 580
	// footerTop is where the motif ends and the imprint begins.
	footerTop = 536
)

// Cover describes one cover. Equal values give equal images.
type Cover struct {
	Title    string
	Subtitle string
	Author   string
	Imprint  string
	Motif    string
	// Seed selects the palette and the typeface, and varies the motif.
	Seed int
}

// motifs draw below the text, which ends at textBottom.
var motifs = map[string]func(*canvas){
	"sea":       drawSea,
	"hills":     drawHills,
	"mountains": drawMountains,
	"volcano":   drawVolcano,
	"forest":    drawForest,
	"city":      drawCity,
	"rails":     drawRails,
	"stars":     drawStars,
	"flowers":   drawFlowers,
	"plate":     drawPlate,
	"geometry":  drawGeometry,
	"hexagons":  drawHexagons,
	"rings":     drawRings,
	"dots":      drawDots,
}

// Validate reports an unknown motif.
func (cover Cover) Validate() error {
	if _, exists := motifs[cover.Motif]; !exists {
		return fmt.Errorf("unknown cover motif %q", cover.Motif)
	}
	return nil
}

// EncodePNG draws a valid cover.
func (cover Cover) EncodePNG() []byte {
	c := &canvas{
		image:   image.NewRGBA(image.Rect(0, 0, width, height)),
		palette: selectPalette(cover.Motif, cover.Seed),
		random:  rand.New(rand.NewPCG(uint64(cover.Seed), 0)),
	}
	c.fillBackground()
	motifs[cover.Motif](c)
	c.fillRectangle(0, footerTop, width, height-footerTop, c.palette.near)
	c.drawText(cover, typefaces[c.random.IntN(len(typefaces))])

	var encoded bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	if err := encoder.Encode(&encoded, c.image); err != nil {
		panic(err) // A bytes.Buffer never fails.
	}
	return encoded.Bytes()
}
