package speech_test

import (
	"context"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/speech"
	"daymark/server/internal/speech/speechtest"
)

func TestMain(m *testing.M) { speechtest.Main(m) }

func transcribeFile(t *testing.T, path string) []speech.Segment {
	t.Helper()
	var segments []speech.Segment
	err := speech.NewTranscriber(speechtest.RequireEngine(t)).Transcribe(t.Context(), []string{path}, func(result speech.Result) error {
		segments = append(segments, result.Segments...)
		return nil
	})
	require.NoError(t, err)
	return segments
}

func truncateToHalf(t *testing.T, path string) {
	t.Helper()
	info, err := os.Stat(path)
	require.NoError(t, err)
	require.NoError(t, os.Truncate(path, info.Size()/2))
}

func TestSegmentsAreTimedFromFirstMinuteToLast(t *testing.T) {
	path := speechtest.WriteAudio(t, "meeting.wav",
		speechtest.NewSpeechSource("We should review the budget."), speechtest.NewSilenceSource(300), speechtest.NewSpeechSource("Thank you all for coming."))

	segments := transcribeFile(t, path)

	require.Len(t, segments, 2)
	assert.Contains(t, strings.ToLower(segments[0].Text), "review the budget")
	assert.InDelta(t, 0, segments[0].StartSeconds, 1)
	assert.Contains(t, strings.ToLower(segments[1].Text), "for coming")
	assert.InDelta(t, 302, segments[1].StartSeconds, 2)
}

func TestSpeechOnBothSidesOfShortInterruptionIsKept(t *testing.T) {
	cases := map[string]string{
		"silence": speechtest.NewSilenceSource(8),
		"noise":   "anoisesrc=r=16000:d=8:c=pink:a=0.15:seed=1",
	}
	for name, interruption := range cases {
		t.Run(name, func(t *testing.T) {
			path := speechtest.WriteAudio(t, "meeting.wav", speechtest.NewSpeechSource("We should review the budget."),
				interruption, speechtest.NewSpeechSource("Thank you all for coming."))

			var texts []string
			for _, segment := range transcribeFile(t, path) {
				texts = append(texts, segment.Text)
			}

			assert.Regexp(t, `(?i)^we should review the budget\W+thank you all for coming\W*$`, strings.Join(texts, " "))
		})
	}
}

func TestQuietSpeechIsTranscribed(t *testing.T) {
	path := speechtest.WriteAudio(t, "quiet.aac", speechtest.NewSpeechSource("We should review the budget.")+",volume=-36dB")

	segments := transcribeFile(t, path)

	require.Len(t, segments, 1)
	assert.Contains(t, strings.ToLower(segments[0].Text), "review the budget")
}

func TestAudioWithoutSpeechGivesNoText(t *testing.T) {
	cases := map[string]string{
		"ten minutes of silence": speechtest.NewSilenceSource(600),
		"ten minutes of noise":   "anoisesrc=r=16000:d=600:c=pink:a=0.05:seed=1",
		"rumble":                 "anoisesrc=r=16000:d=60:c=brown:a=0.3:seed=2",
		"mains hum":              "sine=r=16000:d=60:f=100",
		"a few milliseconds":     "sine=r=16000:d=0.05",
	}
	for name, source := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, transcribeFile(t, speechtest.WriteAudio(t, "noise.wav", source)))
		})
	}
}

func TestRecordingCutOffByCrashKeepsItsBeginning(t *testing.T) {
	path := speechtest.WriteAudio(t, "killed.aac", speechtest.NewSpeechSource("We should review the budget."), "anoisesrc=r=16000:d=10:a=0.001")
	truncateToHalf(t, path)

	segments := transcribeFile(t, path)

	require.NotEmpty(t, segments)
	assert.Contains(t, strings.ToLower(segments[0].Text), "review the budget")
}

func TestCancellationStopsTranscription(t *testing.T) {
	transcriber := speech.NewTranscriber(speechtest.RequireEngine(t))
	path := speechtest.WriteAudio(t, "long.wav", speechtest.NewSilenceSource(600))
	ctx, cancel := context.WithCancel(t.Context())
	lastSeconds := 0.0

	err := transcriber.Transcribe(ctx, []string{path}, func(result speech.Result) error {
		lastSeconds = result.EndSeconds
		cancel()
		return nil
	})

	require.ErrorIs(t, err, context.Canceled)
	assert.Less(t, lastSeconds, 600.0)
}

func TestEngineFailureNamesModelDirectory(t *testing.T) {
	config := speechtest.RequireEngine(t)
	config.ModelDirectory = t.TempDir()
	path := speechtest.WriteAudio(t, "short.wav", speechtest.NewSilenceSource(1))

	err := speech.NewTranscriber(config).Transcribe(t.Context(), []string{path}, func(speech.Result) error { return nil })

	assert.ErrorContains(t, err, config.ModelDirectory)
}

func TestCheckPrerequisitesNamesEverythingMissing(t *testing.T) {
	err := speech.Config{ModelDirectory: filepath.Join(t.TempDir(), "absent"), ModelArchitecture: "huge"}.CheckPrerequisites()

	require.ErrorIs(t, err, speech.ErrUnavailable)
	for _, name := range []string{"SPEECH_LIBRARY_PATH", "SPEECH_MODEL_DIRECTORY", "SPEECH_MODEL_ARCHITECTURE"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestMeasureAudioReadsCommonFormats(t *testing.T) {
	contentTypes := map[string]string{
		"a.aac": "audio/aac", "a.m4a": "audio/mp4", "a.mp3": "audio/mpeg", "a.wav": "audio/wav",
		"a.flac": "audio/flac", "a.opus": "audio/ogg", "a.webm": "audio/webm", "a.caf": "audio/x-caf",
	}
	for fileName, expected := range contentTypes {
		t.Run(fileName, func(t *testing.T) {
			info, err := speech.MeasureAudio(t.Context(), speechtest.WriteAudio(t, fileName, "sine=r=16000:d=5"))

			require.NoError(t, err)
			assert.Equal(t, expected, info.ContentType)
			assert.InDelta(t, 5*time.Second, info.Duration, float64(300*time.Millisecond))
		})
	}
}

func TestMeasureAudioIgnoresDurationInHeader(t *testing.T) {
	path := speechtest.WriteAudio(t, "a.flac", "anoisesrc=r=16000:d=20")
	truncateToHalf(t, path)

	info, err := speech.MeasureAudio(t.Context(), path)

	require.NoError(t, err)
	assert.InDelta(t, 10*time.Second, info.Duration, float64(time.Second))
}

func TestMeasureAudioRefusesOtherFiles(t *testing.T) {
	audioPath := speechtest.WriteAudio(t, "other.wav", speechtest.NewSilenceSource(1))
	cases := map[string]string{
		"empty":    "",
		"text":     strings.Join(slices.Repeat([]string{"meeting notes"}, 100), "\n"),
		"playlist": "ffconcat version 1.0\nfile other.wav\n",
	}
	for name, content := range cases {
		t.Run(name, func(t *testing.T) {
			path := filepath.Join(filepath.Dir(audioPath), name)
			require.NoError(t, os.WriteFile(path, []byte(content), 0o600))

			_, err := speech.MeasureAudio(t.Context(), path)

			assert.ErrorIs(t, err, speech.ErrNotAudio)
		})
	}
}
