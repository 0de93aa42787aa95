package coverart

import (
	"image/color"
	"math"
)

func drawFlowers(c *canvas) {
	leafColor := mixColors(c.palette.middle, c.palette.near, 0.4)
	for index := range 6 {
		head := point{35 + float64(index)*66, 335 + float64(index%2)*70 + c.pickBetween(0, 40)}
		c.fillRectangle(head.x-2, head.y, 4, height-head.y, leafColor)
		for y, side := head.y+62, 1.0; y < footerTop; y, side = y+30, -side {
			c.fillEllipse(point{head.x + side*17, y}, point{21, 7}, -side*0.7, leafColor)
		}
		petalColor := []color.RGBA{c.palette.accent, mixColors(c.palette.far, paper, 0.3)}[index%2]
		petalCount := 6 + c.random.IntN(6)
		for petal := range petalCount {
			angle := 2 * math.Pi * float64(petal) / float64(petalCount)
			c.fillEllipse(head.moveBy(22, angle), point{18, 66 / float64(petalCount)}, angle, petalColor)
		}
		c.fillCircle(head, 10, c.palette.near)
	}
}

func drawPlate(c *canvas) {
	const tableTop, stripeWidth = 330, 25
	c.fillRectangle(0, tableTop, width, height-tableTop, c.palette.far)
	for x := 12.0; x < width; x += 2 * stripeWidth {
		c.fillRectangle(x, tableTop, stripeWidth, height-tableTop, c.palette.middle)
	}
	center := point{width / 2, 412}
	c.fillCircle(point{center.x + 4, center.y + 6}, 112, c.palette.near)
	c.fillCircle(center, 112, paper)
	c.fillCircle(center, 84, mixColors(paper, c.palette.accent, 0.35))
	for index := range 9 {
		angle := 2 * math.Pi * float64(index) / 9
		c.fillEllipse(center.moveBy(50, angle), point{27, 13}, angle+0.5, c.palette.accent)
		c.fillCircle(center.moveBy(70, angle+0.5), 5, c.palette.middle)
	}
	c.fillCircle(center, 15, c.palette.middle)
}

func drawGeometry(c *canvas) {
	const size = 80
	for top := float64(footerTop - 3*size); top < footerTop; top += size {
		for left := 0.0; left < width; left += size {
			background, fill := c.pickColor(), c.pickColor()
			for fill == background {
				fill = c.pickColor()
			}
			c.fillRectangle(left, top, size, size, background)
			switch c.random.IntN(3) {
			case 0:
				c.fillCircle(point{left + size/2, top + size/2}, size/2, fill)
			case 1:
				c.fillPolygon(fill, point{left, top}, point{left + size, top + size}, point{left, top + size})
			default:
				c.fillTriangle(point{left + size/2, top}, size/2, size, fill)
			}
		}
	}
}

func drawHexagons(c *canvas) {
	const radius = 40
	spacing := radius * math.Sqrt(3)
	for row := range 5 {
		for x := float64(row%2) * spacing / 2; x < width+radius; x += spacing {
			if row > 0 || c.random.IntN(2) == 0 {
				c.fillOval(point{x, 335 + float64(row)*radius*1.5}, point{radius - 3, radius - 3}, math.Pi/6, 6, c.pickColor())
			}
		}
	}
}

func drawRings(c *canvas) {
	center := point{c.pickBetween(130, 270), 490}
	fills := []color.RGBA{c.palette.near, c.palette.accent, c.palette.middle, paper, c.palette.far}
	for index := range 9 {
		c.fillCircle(center, 195-float64(index)*22, fills[index%len(fills)])
	}
}

func drawDots(c *canvas) {
	for row := range 4 {
		for x := 20 + float64(row%2)*36; x < width+20; x += 72 {
			center := point{x + c.pickBetween(-6, 6), 328 + float64(row)*60}
			c.fillCircle(center, c.pickBetween(12, 32), c.pickColor())
		}
	}
}
