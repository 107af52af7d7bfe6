package speech

import (
	"context"
	"encoding/gob"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"runtime"
)

// serveEngine is the body of an engine process: it answers each window on input
// with its segments on output, until input ends.
func serveEngine(config Config, input io.Reader, output io.Writer) error {
	// Allocators cache memory per thread, so calls from changing threads would multiply it.
	runtime.LockOSThread()
	engine, err := loadRecognizer(config)
	if err != nil {
		return err
	}
	requests, responses := gob.NewDecoder(input), gob.NewEncoder(output)
	for {
		var request window
		if err := requests.Decode(&request); errors.Is(err, io.EOF) {
			return nil
		} else if err != nil {
			return fmt.Errorf("read window: %w", err)
		}
		segments, err := engine.recognizeWindow(request)
		if err != nil {
			return fmt.Errorf("recognize window at sample %d: %w", request.StartSample, err)
		}
		if err := responses.Encode(segments); err != nil {
			return fmt.Errorf("write segments: %w", err)
		}
	}
}

// engineProcess is the parent's end of serveEngine. The child exits when its
// input closes, so it does not outlive a parent that is killed.
type engineProcess struct {
	command   *exec.Cmd
	input     io.Closer
	requests  *gob.Encoder
	responses *gob.Decoder
	log       logBuffer
}

func startEngine(ctx context.Context, executablePath string, config Config) (*engineProcess, error) {
	process := &engineProcess{command: exec.CommandContext(ctx, executablePath, CommandName, "--"+engineFlag)}
	process.command.Env = append(os.Environ(), config.getEnvironment()...)
	process.command.Stderr = &process.log
	input, err := process.command.StdinPipe()
	if err != nil {
		return nil, fmt.Errorf("open engine input: %w", err)
	}
	output, err := process.command.StdoutPipe()
	if err != nil {
		return nil, fmt.Errorf("open engine output: %w", err)
	}
	if err := process.command.Start(); err != nil {
		return nil, fmt.Errorf("start engine %s: %w", executablePath, err)
	}
	process.input, process.requests, process.responses = input, gob.NewEncoder(input), gob.NewDecoder(output)
	return process, nil
}

func (process *engineProcess) recognizeWindow(request window) ([]Segment, error) {
	if err := process.requests.Encode(request); err != nil {
		return nil, fmt.Errorf("send window at sample %d: %w", request.StartSample, err)
	}
	var segments []Segment
	if err := process.responses.Decode(&segments); err != nil {
		return nil, fmt.Errorf("receive window at sample %d: %w", request.StartSample, err)
	}
	return segments, nil
}

func (process *engineProcess) stop() error {
	_ = process.input.Close() // A failure here also fails Wait.
	if err := process.command.Wait(); err != nil {
		return fmt.Errorf("engine process: %w: %s", err, process.log.String())
	}
	return nil
}
