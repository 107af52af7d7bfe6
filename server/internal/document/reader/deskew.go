package reader

import (
	"image"
	"math"

	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

const (
	maxSkewDegrees  = 12
	skewStepDegrees = 0.25
	// minSkewGain keeps a straight page, or a picture without lines, from being resampled.
	minSkewGain = 1.1
	// skewGridSize is the number of samples along the long side of the page.
	skewGridSize    = 800
	minEdgeContrast = 40
)

// straightenPage turns a page photographed by hand until its lines are level.
// From about two degrees, Tesseract's layout analysis splits lines and loses some.
func straightenPage(page *image.RGBA) *image.RGBA {
	angle := estimateSkew(findEdges(page))
	if angle == 0 {
		return page
	}
	sin, cos := math.Sincos(angle)
	width, height := float64(page.Rect.Dx()), float64(page.Rect.Dy())
	straight := image.NewRGBA(image.Rect(0, 0, int(width*cos+height*math.Abs(sin)), int(height*cos+width*math.Abs(sin))))
	draw.Draw(straight, straight.Rect, image.NewUniform(page.At(0, 0)), image.Point{}, draw.Src)
	rotation := f64.Aff3{cos, sin, max(0, -height*sin), -sin, cos, max(0, width*sin)}
	draw.ApproxBiLinear.Transform(straight, rotation, page, page.Rect, draw.Src, nil)
	return straight
}

// findEdges returns the grid positions at which brightness changes from one row to the next.
func findEdges(page *image.RGBA) []image.Point {
	step := max(page.Rect.Dx(), page.Rect.Dy())/skewGridSize + 1
	var edges []image.Point
	for y := 0; y+step < page.Rect.Dy(); y += step {
		for x := 0; x < page.Rect.Dx(); x += step {
			contrast := int(page.RGBAAt(x, y).G) - int(page.RGBAAt(x, y+step).G)
			if max(contrast, -contrast) >= minEdgeContrast {
				edges = append(edges, image.Pt(x/step, y/step))
			}
		}
	}
	return edges
}

// estimateSkew returns the angle, in radians, along which edges gather in the fewest rows.
func estimateSkew(edges []image.Point) float64 {
	bestAngle, bestScore := 0.0, scoreAlignment(edges, 0)*minSkewGain
	for degrees := -float64(maxSkewDegrees); degrees <= maxSkewDegrees; degrees += skewStepDegrees {
		angle := degrees * math.Pi / 180
		if score := scoreAlignment(edges, angle); score > bestScore {
			bestAngle, bestScore = angle, score
		}
	}
	return bestAngle
}

func scoreAlignment(edges []image.Point, angle float64) float64 {
	slope := math.Tan(angle)
	rowCounts := make([]float64, 3*skewGridSize)
	for _, edge := range edges {
		rowCounts[skewGridSize+edge.Y-int(math.Round(float64(edge.X)*slope))]++
	}
	// Differences between rows respond to lines of text, and ignore an even texture.
	score := 0.0
	for index := 1; index < len(rowCounts); index++ {
		difference := rowCounts[index] - rowCounts[index-1]
		score += difference * difference
	}
	return score
}
