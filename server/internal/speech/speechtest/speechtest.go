// Package speechtest lets a test binary transcribe, and synthesises its audio.
package speechtest

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/speech"
	"daymark/server/internal/testutil/prerequisite"
)

// Main is the TestMain of a package whose tests transcribe: a Transcriber starts
// the test binary again as its engine process.
func Main(m *testing.M) {
	if len(os.Args) < 2 || os.Args[1] != speech.CommandName {
		os.Exit(m.Run())
	}
	if err := speech.RunCommand(context.Background(), os.Args[2:], os.Stdin, os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// RequireEngine returns the engine that the environment names.
func RequireEngine(t *testing.T) speech.Config {
	t.Helper()
	config, err := env.ParseAs[speech.Config]()
	require.NoError(t, err)
	prerequisite.Require(t, config.CheckPrerequisites())
	return config
}

// NewSpeechSource returns an audio source that speaks text, which must not contain an apostrophe.
func NewSpeechSource(text string) string { return "flite=voice=rms:text='" + text + "'" }

// NewSilenceSource returns an audio source of digital silence.
func NewSilenceSource(seconds int) string {
	return fmt.Sprintf("anullsrc=r=16000:cl=mono:d=%d", seconds)
}

// WriteAudio joins ffmpeg audio sources into a file whose format follows from fileName.
func WriteAudio(t *testing.T, fileName string, sources ...string) string {
	t.Helper()
	_, err := exec.LookPath("ffmpeg")
	prerequisite.Require(t, err)
	path := filepath.Join(t.TempDir(), fileName)
	var arguments []string
	for _, source := range sources {
		arguments = append(arguments, "-f", "lavfi", "-i", source)
	}
	arguments = append(arguments, "-filter_complex", fmt.Sprintf("concat=n=%d:v=0:a=1", len(sources)),
		"-ar", "16000", "-aac_coder", "fast", "-loglevel", "error", path)
	output, err := exec.CommandContext(t.Context(), "ffmpeg", arguments...).CombinedOutput()
	require.NoError(t, err, strings.TrimSpace(string(output)))
	return path
}
