// Package speech turns audio files into timed text with ffmpeg and Moonshine.
//
// Moonshine is native code without a cancel call, so it only runs in engine
// processes (see RunCommand), which a Transcriber starts and can kill.
package speech

import (
	"errors"
	"fmt"
	"maps"
	"os"
	"os/exec"
	"slices"
)

// ErrUnavailable reports that a prerequisite of transcription is missing.
var ErrUnavailable = errors.New("speech engine is unavailable")

// Config names the Moonshine library and model.
type Config struct {
	LibraryPath       string `env:"SPEECH_LIBRARY_PATH"`
	ModelDirectory    string `env:"SPEECH_MODEL_DIRECTORY"`
	ModelArchitecture string `env:"SPEECH_MODEL_ARCHITECTURE" envDefault:"tiny"`
}

// CheckPrerequisites returns an ErrUnavailable that names everything missing.
func (config Config) CheckPrerequisites() error {
	_, ffmpegError := exec.LookPath("ffmpeg")
	_, architectureError := config.getArchitectureCode()
	err := errors.Join(
		ffmpegError,
		checkPath("SPEECH_LIBRARY_PATH", config.LibraryPath),
		checkPath("SPEECH_MODEL_DIRECTORY", config.ModelDirectory),
		architectureError,
	)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return nil
}

// getArchitectureCode maps ModelArchitecture to its constant in moonshine-c-api.h.
func (config Config) getArchitectureCode() (uint32, error) {
	codes := map[string]uint32{
		"tiny":             0,
		"base":             1,
		"tiny-streaming":   2,
		"base-streaming":   3,
		"small-streaming":  4,
		"medium-streaming": 5,
	}
	code, isKnown := codes[config.ModelArchitecture]
	if !isKnown {
		return 0, fmt.Errorf("SPEECH_MODEL_ARCHITECTURE is %q, expected one of %v",
			config.ModelArchitecture, slices.Sorted(maps.Keys(codes)))
	}
	return code, nil
}

func (config Config) getEnvironment() []string {
	return []string{
		"SPEECH_LIBRARY_PATH=" + config.LibraryPath,
		"SPEECH_MODEL_DIRECTORY=" + config.ModelDirectory,
		"SPEECH_MODEL_ARCHITECTURE=" + config.ModelArchitecture,
		// ONNX Runtime's thread pool triples the CPU time and is no faster on these models.
		"MOONSHINE_ORT_SINGLE_THREAD=1",
		// By default glibc keeps large freed tensors in its heaps, which adds 100 MB.
		"MALLOC_ARENA_MAX=1",
		"MALLOC_MMAP_THRESHOLD_=4194304",
		// Each token allocates and frees about 20 MB. Keeping that memory, in huge pages, avoids its page faults.
		"MALLOC_TRIM_THRESHOLD_=67108864",
		"GLIBC_TUNABLES=glibc.malloc.hugetlb=1",
	}
}

func checkPath(variableName, path string) error {
	if path == "" {
		return fmt.Errorf("%s is not set", variableName)
	}
	if _, err := os.Stat(path); err != nil {
		return fmt.Errorf("%s: %w", variableName, err)
	}
	return nil
}
