package coverart

import "image/color"

func drawSun(c *canvas) {
	c.fillCircle(point{c.pickBetween(80, 320), c.pickBetween(355, 380)}, c.pickBetween(42, 66), c.palette.accent)
}

func drawSea(c *canvas) {
	drawSun(c)
	c.fillWave(400, 2, 70, c.palette.far)
	x := c.pickBetween(70, 330)
	if c.random.IntN(2) == 0 {
		drawLighthouse(c, x)
	} else {
		drawSailboat(c, x)
	}
	c.fillWave(448, 6, 100, mixColors(c.palette.far, c.palette.middle, 0.5))
	c.fillWave(480, 9, 130, c.palette.middle)
	c.fillWave(515, 11, 170, c.palette.near)
}

func drawLighthouse(c *canvas, x float64) {
	c.fillEllipse(point{x, 455}, point{70, 26}, 0, c.palette.near)
	for index, fill := range []color.RGBA{paper, c.palette.near, paper, c.palette.near, paper} {
		top, half := 330+float64(index)*21, 11+float64(index)*2
		c.fillPolygon(fill, point{x - half, top}, point{x + half, top}, point{x + half + 2, top + 21}, point{x - half - 2, top + 21})
	}
	c.fillRectangle(x-8, 312, 16, 16, c.palette.accent)
	c.fillRectangle(x-16, 326, 32, 5, c.palette.near)
	c.fillTriangle(point{x, 298}, 15, 15, c.palette.near)
}

func drawSailboat(c *canvas, x float64) {
	c.fillPolygon(paper, point{x, 318}, point{x + 52, 420}, point{x, 420})
	c.fillPolygon(c.palette.middle, point{x - 5, 338}, point{x - 5, 420}, point{x - 44, 420})
	c.fillPolygon(c.palette.near, point{x - 54, 426}, point{x + 60, 426}, point{x + 38, 456}, point{x - 36, 456})
}

func drawHills(c *canvas) {
	drawSun(c)
	c.fillWave(400, 22, 420, c.palette.far)
	for range 4 {
		x, top := c.pickBetween(30, 370), c.pickBetween(405, 425)
		c.fillRectangle(x-2, top, 4, 70, c.palette.near)
		c.fillEllipse(point{x, top}, point{12, 30}, 0, c.palette.near)
	}
	c.fillWave(458, 14, 360, c.palette.middle)
	c.fillWave(510, 18, 480, c.palette.near)
}

func drawMountains(c *canvas) {
	drawSun(c)
	for layer, fill := range c.palette.listLayers() {
		for x := c.pickBetween(0, 70); x < width+60; x += c.pickBetween(110, 170) {
			apex := point{x, 320 + float64(layer)*70 + c.pickBetween(0, 45)}
			c.fillTriangle(apex, 230, 260, fill)
			if layer == 0 {
				c.fillPolygon(paper, apex, point{x + 32, apex.y + 36}, point{x + 10, apex.y + 28},
					point{x - 3, apex.y + 44}, point{x - 14, apex.y + 28}, point{x - 32, apex.y + 36})
			}
		}
	}
}

func drawVolcano(c *canvas) {
	x := c.pickBetween(150, 250)
	c.fillWave(455, 20, 300, c.palette.far)
	for range 26 {
		c.fillCircle(point{x, 385}.moveBy(c.pickBetween(15, 90), c.pickBetween(-2.5, -0.6)), c.pickBetween(3, 11), c.palette.accent)
	}
	c.fillPolygon(c.palette.middle, point{x - 36, 380}, point{x + 36, 380}, point{x + 210, height}, point{x - 210, height})
	c.fillPolygon(c.palette.accent, point{x - 36, 380}, point{x + 36, 380}, point{x + 58, 428}, point{x + 24, 404},
		point{x + 10, 468}, point{x - 12, 406}, point{x - 50, 440})
	c.fillWave(515, 12, 330, c.palette.near)
}

func drawForest(c *canvas) {
	drawSun(c)
	for layer, fill := range c.palette.listLayers() {
		scale := 1 + float64(layer)*0.25
		ground := 440 + float64(layer)*48
		for x := c.pickBetween(-10, 20); x < width+20; x += c.pickBetween(34, 64) * scale {
			top := ground - c.pickBetween(62, 84)*scale
			for tier := range 4 {
				c.fillTriangle(point{x, top + float64(tier)*16*scale}, (13+float64(tier)*5)*scale, 38*scale, fill)
			}
		}
		c.fillRectangle(0, ground, width, height-ground, fill)
	}
}

func drawCity(c *canvas) {
	drawSun(c)
	for layer, fill := range c.palette.listLayers() {
		for left := -10.0; left < width; {
			houseWidth, top := float64(38+14*c.random.IntN(3)), 360+float64(layer)*52+c.pickBetween(0, 55)
			c.fillRectangle(left, top, houseWidth+1, height-top, fill)
			if c.random.IntN(2) == 0 {
				c.fillTriangle(point{left + houseWidth/2, top - 23}, houseWidth/2, 24, fill)
			}
			if layer > 0 {
				drawWindows(c, left, top, houseWidth)
			}
			left += houseWidth
		}
	}
}

func drawWindows(c *canvas, left, top, houseWidth float64) {
	for y := top + 10; y < footerTop-12; y += 19 {
		for x := left + 9; x < left+houseWidth-10; x += 14 {
			if c.random.IntN(3) == 0 {
				c.fillRectangle(x, y, 6, 9, c.palette.accent)
			}
		}
	}
}

func drawRails(c *canvas) {
	const horizon = 390
	x := c.pickBetween(160, 240)
	c.fillCircle(point{x, horizon - 12}, 72, c.palette.accent)
	c.fillWave(horizon-6, 6, 260, c.palette.far)
	c.fillRectangle(0, horizon, width, height-horizon, c.palette.middle)
	for depth := 4.0; depth < 160; depth *= 1.38 {
		c.fillRectangle(x-depth*1.05-4, horizon+depth, depth*2.1+8, depth/9+1, c.palette.near)
	}
	for _, side := range []float64{-1, 1} {
		c.fillPolygon(paper, point{x + side*2, horizon}, point{x + side*150, height}, point{x + side*136, height})
	}
	c.fillRectangle(x+128, 340, 5, 130, c.palette.near)
	c.fillRectangle(x+118, 312, 25, 44, c.palette.near)
	c.fillCircle(point{x + 130.5, 325}, 7, c.palette.accent)
}

func drawStars(c *canvas) {
	for range 70 {
		c.fillCircle(point{c.pickBetween(0, width), c.pickBetween(textBottom, 500)}, c.pickBetween(0.7, 2.2), paper)
	}
	planet, radius := point{c.pickBetween(120, 280), 385}, c.pickBetween(48, 64)
	c.fillCircle(planet, radius, c.palette.accent)
	if c.random.IntN(2) == 0 {
		c.fillEllipse(planet, point{radius * 1.8, 5}, -0.35, paper)
	} else {
		for crater := range 4 {
			center := planet.moveBy(radius*0.55, float64(crater)*1.7)
			c.fillCircle(center, c.pickBetween(5, 13), mixColors(c.palette.accent, c.palette.middle, 0.25))
		}
	}
	c.fillWave(490, 12, 380, c.palette.middle)
	c.fillWave(520, 10, 460, c.palette.near)
}
