package speech

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"runtime"

	"golang.org/x/sync/errgroup"
)

const (
	// maxEngineCount bounds the memory of one transcription on a machine with many cores.
	maxEngineCount = 8
	// windowsPerEngine is the amount of audio that justifies loading the model once more.
	windowsPerEngine = 8
)

// Result is the text of one window. Results arrive in the order of the audio.
type Result struct {
	Path string
	// EndSeconds is how much of the file has been transcribed, silence included.
	EndSeconds float64
	Segments   []Segment
}

// Transcriber spreads the windows of a recording over one engine process per core.
type Transcriber struct {
	config      Config
	engineCount int
}

// NewTranscriber returns a Transcriber whose engines are copies of the running
// executable, which must pass the arguments after CommandName to RunCommand.
func NewTranscriber(config Config) *Transcriber {
	return &Transcriber{config: config, engineCount: min(runtime.GOMAXPROCS(0), maxEngineCount)}
}

type windowJob struct {
	path   string
	window window
	result chan Result
}

// Transcribe passes emit the results for the files at paths. It holds only a few
// windows in memory, and kills its child processes when ctx ends.
func (transcriber *Transcriber) Transcribe(ctx context.Context, paths []string, emit func(Result) error) error {
	if err := transcriber.config.CheckPrerequisites(); err != nil {
		return err
	}
	group, groupContext := errgroup.WithContext(ctx)
	jobs := make(chan windowJob)
	orderedResults := make(chan chan Result, 4*transcriber.engineCount)
	group.Go(func() error {
		defer close(orderedResults)
		defer close(jobs)
		windowCount := 0
		return readWindows(groupContext, paths, func(path string, next window) error {
			if windowCount%windowsPerEngine == 0 && windowCount/windowsPerEngine < transcriber.engineCount {
				group.Go(func() error { return transcriber.runEngine(groupContext, jobs) })
			}
			windowCount++
			job := windowJob{path: path, window: next, result: make(chan Result, 1)}
			if err := sendValue(groupContext, orderedResults, job.result); err != nil {
				return err
			}
			return sendValue(groupContext, jobs, job)
		})
	})
	group.Go(func() error { return emitResults(groupContext, orderedResults, emit) })
	err := group.Wait()
	if ctx.Err() != nil {
		return fmt.Errorf("transcribe %v: %w", paths, ctx.Err())
	}
	return err
}

func readWindows(ctx context.Context, paths []string, emit func(path string, next window) error) error {
	for _, path := range paths {
		err := decodeAudio(ctx, path, func(samples io.Reader) error {
			return splitWindows(samples, func(next window) error { return emit(path, next) })
		})
		if err != nil {
			return fmt.Errorf("decode %s: %w", path, err)
		}
	}
	return nil
}

func (transcriber *Transcriber) runEngine(ctx context.Context, jobs <-chan windowJob) error {
	executablePath, err := os.Executable()
	if err != nil {
		return fmt.Errorf("find own executable: %w", err)
	}
	process, err := startEngine(ctx, executablePath, transcriber.config)
	if err != nil {
		return err
	}
	for job := range jobs {
		segments, err := process.recognizeWindow(job.window)
		if err != nil {
			return errors.Join(err, process.stop())
		}
		endSeconds := convertToSeconds(job.window.StartSample + len(job.window.Samples))
		job.result <- Result{Path: job.path, EndSeconds: endSeconds, Segments: segments}
	}
	return process.stop()
}

func emitResults(ctx context.Context, orderedResults <-chan chan Result, emit func(Result) error) error {
	for pending := range orderedResults {
		select {
		case result := <-pending:
			if err := emit(result); err != nil {
				return err
			}
		case <-ctx.Done():
			return ctx.Err()
		}
	}
	return nil
}

func sendValue[Value any](ctx context.Context, channel chan<- Value, value Value) error {
	select {
	case channel <- value:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
