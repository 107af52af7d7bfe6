package speech

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/caarlos0/env/v11"
)

// CommandName is the subcommand under which an executable calls RunCommand.
const CommandName = "transcribe"

const engineFlag = "engine"

// RunCommand prints one JSON object per segment of the audio files in arguments.
// With the single argument --engine it serves a Transcriber as an engine process.
func RunCommand(ctx context.Context, arguments []string, input io.Reader, output io.Writer) error {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return fmt.Errorf("read speech configuration: %w", err)
	}
	if slices.Equal(arguments, []string{"--" + engineFlag}) {
		return serveEngine(config, input, output)
	}
	if len(arguments) == 0 {
		return errors.New("usage: daymark transcribe AUDIO_FILE [AUDIO_FILE ...]")
	}
	encoder := json.NewEncoder(output)
	return NewTranscriber(config).Transcribe(ctx, arguments, func(result Result) error {
		for _, segment := range result.Segments {
			line := struct {
				File string `json:"file"`
				Segment
			}{result.Path, segment}
			if err := encoder.Encode(line); err != nil {
				return fmt.Errorf("print segment: %w", err)
			}
		}
		return nil
	})
}
