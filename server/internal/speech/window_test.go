package speech

import (
	"bytes"
	"encoding/binary"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func collectWindows(t *testing.T, samples []float32) []window {
	t.Helper()
	encoded, err := binary.Append(nil, binary.LittleEndian, samples)
	require.NoError(t, err)
	var windows []window
	require.NoError(t, splitWindows(bytes.NewReader(encoded), func(next window) error {
		windows = append(windows, next)
		return nil
	}))
	return windows
}

func TestWindowsCoverEverySampleOnce(t *testing.T) {
	samples := make([]float32, 95*sampleRate+7)
	for index := range samples {
		samples[index] = float32(index%70001) / 70001
	}

	var joined []float32
	for _, next := range collectWindows(t, samples) {
		require.Equal(t, len(joined), next.StartSample)
		joined = append(joined, next.Samples...)
	}

	assert.True(t, slices.Equal(samples, joined))
}

func TestWindowEndsInPause(t *testing.T) {
	samples := slices.Repeat([]float32{0.5}, 30*sampleRate)
	clear(samples[14*sampleRate : 15*sampleRate])

	windows := collectWindows(t, samples)

	assert.InDelta(t, 14.5, convertToSeconds(windows[1].StartSample), 0.5)
}
