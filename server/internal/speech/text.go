package speech

import (
	"math"
	"slices"
	"strings"
	"unicode"
)

const (
	// A loop is a phrase repeated at least minLoopRepeatCount times over at least
	// minLoopWordCount words, which leaves "no, no, no" and "very, very" as spoken.
	minLoopRepeatCount = 3
	minLoopWordCount   = 6
)

// Segment is a sentence and its position in the recording.
type Segment struct {
	StartSeconds float64 `json:"startSeconds"`
	EndSeconds   float64 `json:"endSeconds"`
	Text         string  `json:"text"`
}

// removeLoops keeps one copy of each phrase that the decoder repeated in a loop.
func removeLoops(words []string) []string {
	keys := make([]string, len(words))
	for index, word := range words {
		keys[index] = strings.ToLower(strings.TrimFunc(word, unicode.IsPunct))
	}
	var kept []string
	for index := 0; index < len(words); {
		phraseLength, repeatCount := findLoop(keys[index:])
		kept = append(kept, words[index:index+phraseLength]...)
		index += phraseLength * repeatCount
	}
	return kept
}

// findLoop describes the loop at the start of keys; without one it returns 1, 1.
func findLoop(keys []string) (phraseLength, repeatCount int) {
	for length := 1; length*minLoopRepeatCount <= len(keys); length++ {
		count := 1
		for (count+1)*length <= len(keys) && slices.Equal(keys[:length], keys[count*length:(count+1)*length]) {
			count++
		}
		if count >= minLoopRepeatCount && count*length >= minLoopWordCount {
			return length, count
		}
	}
	return 1, 1
}

// splitSentences groups words into sentences. The model gives no word times, so
// each sentence gets a share of the utterance in proportion to its length.
func splitSentences(words []string, startSeconds, endSeconds float64) []Segment {
	secondsPerByte := (endSeconds - startSeconds) / float64(len(strings.Join(words, " "))+1)
	var sentences []Segment
	firstIndex := 0
	for index, word := range words {
		if index < len(words)-1 && !isSentenceBoundary(word, words[index+1]) {
			continue
		}
		text := strings.Join(words[firstIndex:index+1], " ")
		sentenceEnd := startSeconds + secondsPerByte*float64(len(text)+1)
		if strings.ContainsFunc(text, isAlphanumeric) {
			sentences = append(sentences, Segment{StartSeconds: roundSeconds(startSeconds), EndSeconds: roundSeconds(sentenceEnd), Text: text})
		}
		firstIndex, startSeconds = index+1, sentenceEnd
	}
	return sentences
}

func isSentenceBoundary(word, nextWord string) bool {
	stem := strings.TrimRight(word, ".?!")
	isAbbreviation := len(stem) == 1 || strings.Contains(stem, ".") ||
		slices.Contains([]string{"Mr", "Mrs", "Ms", "Dr", "Prof", "St"}, stem)
	return stem != word && !isAbbreviation && unicode.IsUpper([]rune(nextWord)[0])
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}

func roundSeconds(seconds float64) float64 { return math.Round(seconds*100) / 100 }
