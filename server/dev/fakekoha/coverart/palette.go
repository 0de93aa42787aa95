package coverart

import "image/color"

// palette orders its landscape colours from the top of the cover to the bottom.
type palette struct {
	sky, horizon, far, middle, near, accent, text color.RGBA
}

var paper = newColor(0xFBF5E6)

var darkPalettes = []palette{
	newPalette(0x2B1B3D, 0x8A3B5C, 0x6A2C55, 0x41204A, 0x1D1230, 0xF7B267, 0xFBF5E6),
	newPalette(0x14304F, 0x6F9BB8, 0x3F6E93, 0x24496B, 0x0E2238, 0xF4D58D, 0xFBF5E6),
	newPalette(0x7A1F1A, 0xD9673B, 0xA53A25, 0x64201A, 0x2E1010, 0xFAD089, 0xFBF5E6),
	newPalette(0x0F3B36, 0x4E9A7C, 0x2F7360, 0x1A4F45, 0x0A2622, 0xF2C14E, 0xFBF5E6),
	newPalette(0x15171C, 0x46505E, 0x59657A, 0x2E3542, 0x0C0D11, 0xE8503A, 0xFBF5E6),
}

var lightPalettes = []palette{
	newPalette(0xF8EEDC, 0xF6CFA8, 0xE39A72, 0xB5563F, 0x4F2A2A, 0xE8A317, 0x3B1F1F),
	newPalette(0xD9EEF0, 0xF7F3E3, 0x86C0BE, 0x3B8C94, 0x174452, 0xEE6C4D, 0x12343F),
	newPalette(0xF7CE46, 0xFBE7A1, 0xE58F3C, 0x2F7F79, 0x1C3144, 0xD9412B, 0x1C2433),
	newPalette(0xF1F0DD, 0xDDE5B6, 0xA3BE7C, 0x5C8A58, 0x26432F, 0xD1495B, 0x203726),
	newPalette(0xF9DDDA, 0xFCEFE3, 0xD89AAE, 0x86608E, 0x35284F, 0xF08A4B, 0x35284F),
	newPalette(0xBFDDF5, 0xEEF6FB, 0x7FA8D9, 0x3D64AD, 0x1B2A57, 0xF6B73C, 0x16234A),
}

func selectPalette(motif string, seed int) palette {
	index := seed % (len(darkPalettes) + len(lightPalettes))
	// Odd indexes are dark, so that neighbours in a list differ. Stars need a dark sky.
	if index%2 == 1 || motif == "stars" {
		return darkPalettes[(index/2+1)%len(darkPalettes)]
	}
	return lightPalettes[index/2]
}

func newPalette(sky, horizon, far, middle, near, accent, text uint32) palette {
	return palette{newColor(sky), newColor(horizon), newColor(far), newColor(middle), newColor(near), newColor(accent), newColor(text)}
}

func newColor(rgb uint32) color.RGBA {
	return color.RGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: 0xFF}
}

// mixColors returns from at fraction 0 and to at fraction 1.
func mixColors(from, to color.RGBA, fraction float64) color.RGBA {
	mix := func(a, b uint8) uint8 { return uint8(float64(a) + (float64(b)-float64(a))*fraction) }
	return color.RGBA{R: mix(from.R, to.R), G: mix(from.G, to.G), B: mix(from.B, to.B), A: 0xFF}
}

func (p palette) listLayers() []color.RGBA {
	return []color.RGBA{p.far, p.middle, p.near}
}
