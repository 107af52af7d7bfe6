package training

import (
	"slices"
	"strings"

	"daymark/server/internal/corpus"
	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/linear"
	"daymark/server/internal/extract/names"
)

const (
	// exampleVariantCount is the number of variants of each note and meeting.
	exampleVariantCount = 8
	// The probabilities that a variant of an example, or of a sentence, has no capitals.
	exampleLowercaseRate, sentenceLowercaseRate = 0.3, 0.1
	// lowercaseInterval selects every nth sentence for a copy in lower case.
	lowercaseInterval = 4
)

var taggerOptions = linear.Options{EpochCount: 4, LearningRate: 0.04, Dropout: 0.2}

// TrainNames fits the name tagger to notes, meetings and sentences, and to their variants.
func (t *Trainer) TrainNames(examples []corpus.Example, sentences []Sentence) (*linear.Model, error) {
	variants := newAugmenter(t.dictionary)
	augmented := variants.augmentExamples(examples)
	sentenceStart := len(augmented)
	augmented = append(augmented, variants.augmentSentences(sentences)...)
	var sequences []linear.Sequence
	for index, example := range augmented {
		parsed, err := t.parse(example)
		if err != nil {
			return nil, err
		}
		if index >= sentenceStart {
			parsed.Blocks[0].Kind = document.BlockParagraph
		}
		sequences = append(sequences, names.BuildSequences(parsed, example.Known)...)
	}
	return linear.TrainTagger(sequences, names.LabelCount, taggerOptions), nil
}

func (a *augmenter) augmentExamples(examples []corpus.Example) []corpus.Example {
	var augmented []corpus.Example
	for _, example := range examples {
		example = a.markOtherNames(example)
		augmented = append(augmented, example, example)
		for range exampleVariantCount {
			augmented = append(augmented, a.makeVariant(example, exampleLowercaseRate))
		}
	}
	return augmented
}

func (a *augmenter) augmentSentences(sentences []Sentence) []corpus.Example {
	var augmented []corpus.Example
	for index, sentence := range sentences {
		// Read as speech, so that its punctuation is not taken for Markdown.
		example := corpus.Example{IsMeeting: true, Lines: []string{sentence.Text}}
		if slices.ContainsFunc(listMarks(example), isOrganizationAsPlace) {
			continue
		}
		example = a.markOtherNames(example)
		augmented = append(augmented, example)
		if index%lowercaseInterval == 0 {
			augmented = append(augmented, convertToLowercase(example))
		}
		if len(listMarks(example)) == 0 {
			continue
		}
		// A second copy keeps the real names from being outweighed by their substitutes.
		augmented = append(augmented, example)
		for range sentence.VariantCount {
			variant := a.makeVariant(example, sentenceLowercaseRate)
			variant.Known = nil
			augmented = append(augmented, variant)
		}
	}
	return augmented
}

func listMarks(example corpus.Example) []corpus.Mark {
	var marks []corpus.Mark
	example.Rewrite(func(mark corpus.Mark) corpus.Mark {
		marks = append(marks, mark)
		return mark
	}, strings.Clone)
	return marks
}

// isOrganizationAsPlace reports whether mark treats a museum or a hotel as a place, which contradicts the corpus.
func isOrganizationAsPlace(mark corpus.Mark) bool {
	lastWord := mark.Text[strings.LastIndexByte(mark.Text, ' ')+1:]
	return mark.Entity.Kind == corpus.KindOther && slices.Contains(names.ListOrganizationSuffixes(), document.Fold(lastWord))
}
