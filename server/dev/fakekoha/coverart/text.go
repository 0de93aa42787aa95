package coverart

import (
	"image"
	"image/color"
	"slices"
	"strings"

	"github.com/go-fonts/liberation/liberationsansbold"
	"github.com/go-fonts/liberation/liberationserifbold"
	"github.com/go-fonts/liberation/liberationserifbolditalic"
	"github.com/go-fonts/liberation/liberationserifitalic"
	"golang.org/x/image/font"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

const (
	margin     = 30
	textWidth  = width - 2*margin
	textBottom = 285
	lineHeight = 1.08
)

var (
	sansBold    = mustParseFont(liberationsansbold.TTF)
	serifItalic = mustParseFont(liberationserifitalic.TTF)
)

type typeface struct {
	titleFont   *opentype.Font
	isUpperCase bool
	isCentered  bool
}

var typefaces = []typeface{
	{titleFont: mustParseFont(liberationserifbold.TTF), isCentered: true},
	{titleFont: mustParseFont(liberationserifbolditalic.TTF), isCentered: true},
	{titleFont: sansBold},
	{titleFont: sansBold, isUpperCase: true, isCentered: true},
}

// textBlock is a wrapped text at the largest size that fits its box.
type textBlock struct {
	face  font.Face
	size  float64
	lines []string
}

func mustParseFont(data []byte) *opentype.Font {
	parsed, err := opentype.Parse(data)
	if err != nil {
		panic(err)
	}
	return parsed
}

func (c *canvas) drawText(cover Cover, style typeface) {
	upperCase := cases.Upper(language.German)
	title := cover.Title
	if style.isUpperCase {
		title = upperCase.String(title)
	}
	c.drawBlock(fitText(upperCase.String(cover.Author), sansBold, 22, 26), 28, style.isCentered, c.palette.text)
	titleBottom := c.drawBlock(fitText(title, style.titleFont, 72, 172), 66, style.isCentered, c.palette.text)
	c.drawBlock(fitText(cover.Subtitle, serifItalic, 25, 28), titleBottom+14, style.isCentered, c.palette.text)
	c.drawBlock(fitText(upperCase.String(cover.Imprint), sansBold, 13, 16), footerTop+13, style.isCentered, paper)
}

// drawBlock returns the bottom of the block.
func (c *canvas) drawBlock(block textBlock, top float64, isCentered bool, fill color.RGBA) float64 {
	drawer := font.Drawer{Dst: c.image, Src: image.NewUniform(fill), Face: block.face}
	for _, line := range block.lines {
		left := margin
		if isCentered {
			left = (width - drawer.MeasureString(line).Round()) / 2
		}
		drawer.Dot = fixed.P(left, int(top+block.size*0.88))
		drawer.DrawString(line)
		top += block.size * lineHeight
	}
	return top
}

func fitText(text string, typeface *opentype.Font, maxSize, maxHeight float64) textBlock {
	for size := maxSize; ; size-- {
		face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: size, DPI: 72})
		if err != nil {
			panic(err)
		}
		isTooWide := func(line string) bool { return font.MeasureString(face, line).Ceil() > textWidth }
		lines := wrapText(text, isTooWide)
		if float64(len(lines))*size*lineHeight <= maxHeight && !slices.ContainsFunc(lines, isTooWide) {
			return textBlock{face: face, size: size, lines: lines}
		}
	}
}

func wrapText(text string, isTooWide func(string) bool) []string {
	var lines []string
	for word := range strings.FieldsSeq(text) {
		last := len(lines) - 1
		if last >= 0 && !isTooWide(lines[last]+" "+word) {
			lines[last] += " " + word
		} else {
			lines = append(lines, word)
		}
	}
	return lines
}
