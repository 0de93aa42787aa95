package coverart

import (
	"image"
	"image/color"
	"image/draw"
	"math"
	"math/rand/v2"

	"golang.org/x/image/vector"
)

type point struct{ x, y float64 }

type canvas struct {
	image   *image.RGBA
	palette palette
	random  *rand.Rand
}

func (c *canvas) pickBetween(low, high float64) float64 {
	return low + c.random.Float64()*(high-low)
}

func (c *canvas) pickColor() color.RGBA {
	colors := []color.RGBA{c.palette.far, c.palette.middle, c.palette.near, c.palette.accent, paper}
	return colors[c.random.IntN(len(colors))]
}

func (c *canvas) fillBackground() {
	const gradientTop, gradientHeight = 170, 250
	for y := range height {
		fraction := min(max(float64(y-gradientTop)/gradientHeight, 0), 1)
		fill := image.NewUniform(mixColors(c.palette.sky, c.palette.horizon, fraction))
		draw.Draw(c.image, image.Rect(0, y, width, y+1), fill, image.Point{}, draw.Src)
	}
}

// fillPolygon rasterizes only the polygon's bounding box.
func (c *canvas) fillPolygon(fill color.RGBA, points ...point) {
	var bounds image.Rectangle
	for _, p := range points {
		bounds = bounds.Union(image.Rect(int(p.x)-1, int(p.y)-1, int(p.x)+2, int(p.y)+2))
	}
	rasterizer := vector.NewRasterizer(bounds.Dx(), bounds.Dy())
	for index, p := range points {
		x, y := float32(p.x)-float32(bounds.Min.X), float32(p.y)-float32(bounds.Min.Y)
		if index == 0 {
			rasterizer.MoveTo(x, y)
		} else {
			rasterizer.LineTo(x, y)
		}
	}
	rasterizer.ClosePath()
	mask := image.NewAlpha(rasterizer.Bounds())
	rasterizer.Draw(mask, mask.Bounds(), image.Opaque, image.Point{})
	draw.DrawMask(c.image, bounds, image.NewUniform(fill), image.Point{}, mask, image.Point{}, draw.Over)
}

func (c *canvas) fillRectangle(left, top, boxWidth, boxHeight float64, fill color.RGBA) {
	right, bottom := left+boxWidth, top+boxHeight
	c.fillPolygon(fill, point{left, top}, point{right, top}, point{right, bottom}, point{left, bottom})
}

// fillTriangle draws an upright isosceles triangle.
func (c *canvas) fillTriangle(apex point, halfWidth, triangleHeight float64, fill color.RGBA) {
	bottom := apex.y + triangleHeight
	c.fillPolygon(fill, apex, point{apex.x + halfWidth, bottom}, point{apex.x - halfWidth, bottom})
}

// fillOval draws an ellipse of cornerCount corners, rotated by angle radians.
func (c *canvas) fillOval(center, radii point, angle float64, cornerCount int, fill color.RGBA) {
	sin, cos := math.Sincos(angle)
	corners := make([]point, cornerCount)
	for index := range corners {
		cornerSin, cornerCos := math.Sincos(2 * math.Pi * float64(index) / float64(cornerCount))
		x, y := radii.x*cornerCos, radii.y*cornerSin
		corners[index] = point{center.x + x*cos - y*sin, center.y + x*sin + y*cos}
	}
	c.fillPolygon(fill, corners...)
}

func (c *canvas) fillEllipse(center, radii point, angle float64, fill color.RGBA) {
	c.fillOval(center, radii, angle, 72, fill)
}

func (c *canvas) fillCircle(center point, radius float64, fill color.RGBA) {
	c.fillEllipse(center, point{radius, radius}, 0, fill)
}

// fillWave fills the area below a sine curve around baseline.
func (c *canvas) fillWave(baseline, amplitude, wavelength float64, fill color.RGBA) {
	phase := c.pickBetween(0, 2*math.Pi)
	outline := []point{{width, height}, {0, height}}
	for x := 0.0; x <= width; x += 4 {
		outline = append(outline, point{x, baseline + amplitude*math.Sin(phase+2*math.Pi*x/wavelength)})
	}
	c.fillPolygon(fill, outline...)
}

func (p point) moveBy(distance, angle float64) point {
	sin, cos := math.Sincos(angle)
	return point{p.x + distance*cos, p.y + distance*sin}
}
