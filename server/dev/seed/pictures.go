package seed

import (
	"github.com/fogleman/gg"

	"roundmark/server/internal/api"
)

var (
	renderBlockedExit = newRenderer(api.PhotoSourceCamera, 800, 600, drawBlockedExit)
	renderSpill       = newRenderer(api.PhotoSourceCamera, 800, 600, drawSpill)
	renderTornSeal    = newRenderer(api.PhotoSourceCamera, 600, 800, drawTornSeal)
	renderProbe       = newRenderer(api.PhotoSourceCamera, 800, 600, drawProbe)
	renderSignature   = newRenderer(api.PhotoSourceSignature, 600, 240, drawSignature)
)

// canvas draws shapes in hexadecimal colours.
type canvas struct {
	*gg.Context
}

func (c canvas) fillRectangle(colour string, x, y, width, height float64) {
	c.SetHexColor(colour)
	c.DrawRectangle(x, y, width, height)
	c.Fill()
}

func (c canvas) fillEllipse(colour string, x, y, radiusX, radiusY float64) {
	c.SetHexColor(colour)
	c.DrawEllipse(x, y, radiusX, radiusY)
	c.Fill()
}

func (c canvas) fillPolygon(colour string, coordinates ...float64) {
	c.tracePath(colour, coordinates)
	c.Fill()
}

func (c canvas) strokeLine(colour string, width float64, coordinates ...float64) {
	c.tracePath(colour, coordinates)
	c.SetLineWidth(width)
	c.Stroke()
}

// tracePath takes coordinates as x, y pairs.
func (c canvas) tracePath(colour string, coordinates []float64) {
	c.SetHexColor(colour)
	for index := 0; index < len(coordinates); index += 2 {
		c.LineTo(coordinates[index], coordinates[index+1])
	}
}

// drawRoom draws a wall above a tiled floor that starts at floorY.
func drawRoom(c canvas, floorY float64) {
	width, height := float64(c.Width()), float64(c.Height())
	c.fillRectangle("#DDD9D0", 0, 0, width, floorY)
	c.fillRectangle("#A9ADB0", 0, floorY, width, height-floorY)
	for x := 0.0; x <= width; x += 100 {
		c.strokeLine("#93979B", 2, x, floorY, 2*x-width/2, height)
	}
	for depth := 30.0; floorY+depth < height; depth *= 2.2 {
		c.strokeLine("#93979B", 2, 0, floorY+depth, width, floorY+depth)
	}
	c.fillRectangle("#6B7075", 0, floorY-16, width, 16)
}

func drawBox(c canvas, x, y float64) {
	c.fillRectangle("#C49A62", x, y, 140, 105)
	c.fillPolygon("#D9B583", x, y, x+22, y-18, x+162, y-18, x+140, y)
	c.fillPolygon("#A67D49", x+140, y, x+162, y-18, x+162, y+87, x+140, y+105)
	c.fillRectangle("#E6D3AE", x+60, y, 20, 40)
	c.fillRectangle("#F7F5F0", x+14, y+64, 44, 26)
}

func drawShelf(c canvas, x, y float64, packCount int) {
	colours := []string{"#F4F1E8", "#E0803C", "#5E9E62", "#C9504A", "#4F7FB8"}
	for index := range packCount {
		packX := x + 8 + float64(index)*52
		c.fillRectangle(colours[(index/2+int(y/100))%len(colours)], packX, y-78, 44, 78)
		c.fillRectangle("#FFFFFFB0", packX+6, y-52, 32, 24)
	}
	c.fillRectangle("#7C858D", x, y, float64(packCount)*52+8, 12)
}

func drawBlockedExit(c canvas) {
	drawRoom(c, 470)
	c.fillRectangle("#565C62", 268, 108, 264, 362)
	c.fillRectangle("#8794A0", 282, 122, 236, 348)
	c.strokeLine("#1E7F4B", 14, 304, 290, 496, 290)
	c.fillRectangle("#15904F", 335, 34, 130, 56)
	c.fillPolygon("#FFFFFF", 350, 56, 385, 56, 385, 44, 410, 62, 385, 80, 385, 68, 350, 68)
	c.fillRectangle("#FFFFFF", 424, 44, 26, 36)
	c.fillEllipse("#00000030", 440, 540, 270, 22)
	for _, position := range [][2]float64{{200, 435}, {350, 438}, {500, 432}, {290, 328}, {440, 326}, {400, 219}} {
		drawBox(c, position[0], position[1])
	}
}

func drawSpill(c canvas) {
	drawRoom(c, 290)
	c.fillRectangle("#444B52", 30, 20, 500, 285)
	drawShelf(c, 42, 125, 9)
	drawShelf(c, 42, 240, 9)
	for _, puddle := range [][4]float64{{290, 420, 200, 52}, {210, 355, 90, 38}, {390, 475, 120, 38}} {
		c.fillEllipse("#8CB0C9", puddle[0], puddle[1], puddle[2], puddle[3])
	}
	c.fillEllipse("#FFFFFF70", 250, 410, 80, 8)
	c.fillEllipse("#00000030", 650, 535, 115, 16)
	c.fillPolygon("#C79A10", 660, 250, 690, 250, 750, 510, 690, 510)
	c.fillPolygon("#F5C518", 590, 250, 690, 250, 715, 535, 555, 535)
	c.strokeLine("#22262A", 7, 638, 325, 682, 415, 594, 415, 638, 325)
	c.strokeLine("#22262A", 8, 638, 358, 638, 385)
	c.fillEllipse("#22262A", 638, 401, 5, 5)
}

func drawTornSeal(c canvas) {
	drawRoom(c, 690)
	c.fillRectangle("#C3C9CE", 80, 30, 440, 700)
	c.fillRectangle("#E4F0F6", 110, 60, 380, 600)
	for y := 190.0; y < 660; y += 140 {
		drawShelf(c, 114, y, 7)
	}
	c.fillPolygon("#FFFFFF45", 200, 60, 330, 60, 110, 480, 110, 230)
	c.strokeLine("#2B2F33", 16, 300, 660, 110, 660, 110, 60, 490, 60, 490, 660, 440, 664, 395, 700, 372, 756)
	c.strokeLine("#6E767D", 14, 462, 290, 462, 430)
	c.SetHexColor("#DC2626")
	c.SetLineWidth(6)
	c.DrawEllipse(385, 695, 115, 85)
	c.Stroke()
}

func drawProbe(c canvas) {
	c.fillRectangle("#E4F0F6", 0, 0, 800, 600)
	c.fillRectangle("#7C858D", 0, 480, 800, 30)
	for _, y := range []float64{240, 365} {
		c.fillRectangle("#FBF8EE", 70, y, 330, 115)
		c.fillRectangle("#4F7FB8", 70, y+30, 330, 55)
		c.fillEllipse("#FBF8EE", 235, y+57, 60, 19)
	}
	c.strokeLine("#5B636B", 8, 220, 360, 520, 360)
	c.strokeLine("#E8B417", 110, 560, 360, 700, 360)
	c.fillRectangle("#D6E4CF", 565, 325, 125, 70)
	// The display reads 3.4.
	c.strokeLine("#22262A", 6, 587, 338, 613, 338, 613, 360, 593, 360, 613, 360, 613, 382, 587, 382)
	c.fillEllipse("#22262A", 628, 382, 4, 4)
	c.strokeLine("#22262A", 6, 642, 338, 642, 360, 668, 360, 668, 338, 668, 382)
}

func drawSignature(c canvas) {
	c.fillRectangle("#FFFFFF", 0, 0, 600, 240)
	c.MoveTo(60, 180)
	c.CubicTo(190, 10, 150, 10, 125, 185)
	c.CubicTo(150, 90, 200, 110, 190, 160)
	c.CubicTo(230, 170, 320, 20, 270, 50)
	c.CubicTo(230, 100, 260, 220, 310, 125)
	c.CubicTo(315, 190, 345, 160, 360, 125)
	c.CubicTo(365, 200, 440, 130, 530, 110)
	c.MoveTo(150, 205)
	c.QuadraticTo(320, 175, 490, 185)
	c.SetHexColor("#0F172A")
	c.SetLineWidth(4)
	c.Stroke()
}
