package speech

import "slices"

const (
	// voicePaddingSeconds keeps the soft start and end of an utterance, which the detector misses.
	voicePaddingSeconds = 0.2
	// maxVoiceGapSeconds is the longest pause that stays inside one utterance.
	maxVoiceGapSeconds = 2
	// maxPauseLevel is the mean level under which a stretch of a normalized window may be a pause.
	maxPauseLevel = targetLevel / 8
	// detectorFlushSamples of silence clear the detector's smoothing, which outlives a call.
	detectorFlushSamples = sampleRate * 6 / 10
	// edgeSamples at each end of a window show whether it starts and ends with speech.
	edgeSamples = sampleRate * 3 / 2
)

// voiceDetector finds speech with the library's voice activity detector.
type voiceDetector struct{ model *model }

func loadVoiceDetector(functions *library, config Config) (voiceDetector, error) {
	loaded, err := functions.loadModel(config, map[string]string{
		"skip_transcription":       "true",
		"vad_threshold":            "0.2",
		"vad_max_segment_duration": "60",
		"return_audio_data":        "false",
	})
	return voiceDetector{model: loaded}, err
}

// findUtterances returns the ranges of a normalized window that hold speech.
func (detector voiceDetector) findUtterances(samples []float32) ([]Segment, error) {
	durationSeconds := convertToSeconds(len(samples))
	isContinuous, err := detector.isContinuousSpeech(samples)
	if err != nil {
		return nil, err
	}
	if isContinuous {
		return []Segment{{EndSeconds: durationSeconds}}, nil
	}
	voices, err := detector.findVoices(samples)
	return mergeVoices(voices, durationSeconds), err
}

// isContinuousSpeech reports whether samples have a voice at both edges and no long pause
// between them. Running the detector on the middle too would add a tenth to the CPU time.
func (detector voiceDetector) isContinuousSpeech(samples []float32) (bool, error) {
	_, quietestLevel := findQuietestStretch(samples, maxVoiceGapSeconds*sampleRate/frameSamples)
	if len(samples) < minWindowSamples || quietestLevel < maxPauseLevel {
		return false, nil
	}
	for _, edge := range [][]float32{samples[:edgeSamples], samples[len(samples)-edgeSamples:]} {
		voices, err := detector.findVoices(edge)
		if err != nil || len(voices) == 0 {
			return false, err
		}
	}
	return true, nil
}

func (detector voiceDetector) findVoices(samples []float32) ([]Segment, error) {
	return detector.model.run(slices.Concat(samples, make([]float32, detectorFlushSamples)))
}

// mergeVoices pads the detector's ranges and joins those that a short pause separates.
func mergeVoices(voices []Segment, durationSeconds float64) []Segment {
	var utterances []Segment
	for _, voice := range voices {
		end := min(voice.EndSeconds+voicePaddingSeconds, durationSeconds)
		start := min(max(voice.StartSeconds-voicePaddingSeconds, 0), end)
		if last := len(utterances) - 1; last >= 0 && start-utterances[last].EndSeconds < maxVoiceGapSeconds {
			utterances[last].EndSeconds = end
			continue
		}
		utterances = append(utterances, Segment{StartSeconds: start, EndSeconds: end})
	}
	return utterances
}
