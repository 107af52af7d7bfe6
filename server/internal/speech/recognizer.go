package speech

import "strings"

const (
	// minSplitSamples is the shortest input whose halves still hold whole phrases.
	minSplitSamples = 4 * sampleRate
	// minInputSamples is above the 100 ms under which the encoder can fail.
	minInputSamples = sampleRate / 4
)

// recognizer transcribes windows. The model invents words for silence and noise,
// so it only gets the stretches in which the library's detector finds a voice.
type recognizer struct {
	detector voiceDetector
	decoder  *model
}

func loadRecognizer(config Config) (*recognizer, error) {
	functions, err := openLibrary(config.LibraryPath)
	if err != nil {
		return nil, err
	}
	detector, err := loadVoiceDetector(functions, config)
	if err != nil {
		return nil, err
	}
	decoder, err := functions.loadModel(config, map[string]string{
		"vad_threshold":            "0", // The whole input is one line.
		"vad_max_segment_duration": "60",
		"return_audio_data":        "false",
		"identify_speakers":        "false",
	})
	if err != nil {
		return nil, err
	}
	return &recognizer{detector: detector, decoder: decoder}, nil
}

// recognizeWindow returns the sentences of input, timed from the start of the recording.
func (engine *recognizer) recognizeWindow(input window) ([]Segment, error) {
	if len(input.Samples) < minInputSamples {
		return nil, nil
	}
	utterances, err := engine.detector.findUtterances(normalizeLoudness(input.Samples))
	if err != nil {
		return nil, err
	}
	var sentences []Segment
	for _, utterance := range utterances {
		startIndex := convertToSamples(utterance.StartSeconds)
		recognized, err := engine.recognizeUtterance(window{
			StartSample: input.StartSample + startIndex,
			Samples:     input.Samples[startIndex:min(convertToSamples(utterance.EndSeconds), len(input.Samples))],
		})
		if err != nil {
			return nil, err
		}
		sentences = append(sentences, recognized...)
	}
	return sentences, nil
}

func (engine *recognizer) recognizeUtterance(input window) ([]Segment, error) {
	if len(input.Samples) < minInputSamples {
		return nil, nil
	}
	lines, err := engine.decoder.run(normalizeLoudness(input.Samples))
	if err != nil {
		return nil, err
	}
	var words []string
	for _, line := range lines {
		words = append(words, strings.Fields(line.Text)...)
	}
	cleanWords := removeLoops(words)
	// The decoder sometimes stops at once or repeats itself. The halves usually decode properly.
	hasFailed := len(words) == 0 || len(cleanWords) < len(words)
	if hasFailed && len(input.Samples) > minSplitSamples {
		return engine.recognizeHalves(input)
	}
	return splitSentences(cleanWords, convertToSeconds(input.StartSample), convertToSeconds(input.StartSample+len(input.Samples))), nil
}

func (engine *recognizer) recognizeHalves(input window) ([]Segment, error) {
	margin := len(input.Samples) / 4
	cutIndex := findPause(input.Samples[:len(input.Samples)-margin], margin)
	first, err := engine.recognizeUtterance(window{StartSample: input.StartSample, Samples: input.Samples[:cutIndex]})
	if err != nil {
		return nil, err
	}
	second, err := engine.recognizeUtterance(window{StartSample: input.StartSample + cutIndex, Samples: input.Samples[cutIndex:]})
	return append(first, second...), err
}
