// Package training fits the extractor's models to labelled examples.
package training

import (
	"strings"

	"daymark/server/internal/corpus"
	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/lexicon"
	"daymark/server/internal/extract/linear"
	"daymark/server/internal/extract/minutes"
	"daymark/server/internal/extract/tasks"
)

var classifierOptions = linear.Options{EpochCount: 15, LearningRate: 0.12, Dropout: 0.25}

// Trainer fits models. Equal examples give equal weights.
type Trainer struct {
	Parser     *document.Parser
	dictionary *lexicon.Dictionary
}

// NewTrainer loads the dictionary and the parser.
func NewTrainer() (*Trainer, error) {
	dictionary, err := lexicon.LoadDictionary()
	if err != nil {
		return nil, err
	}
	parser, err := document.NewParser(dictionary)
	if err != nil {
		return nil, err
	}
	return &Trainer{Parser: parser, dictionary: dictionary}, nil
}

// parse returns the sentences of example with its labelled names.
func (t *Trainer) parse(example corpus.Example) (*document.Document, error) {
	input, marks, err := example.BuildInput()
	if err != nil {
		return nil, err
	}
	parsed := t.Parser.Parse(input.Blocks)
	corpus.ApplyMarks(parsed, marks)
	return parsed, nil
}

func convertToLowercase(example corpus.Example) corpus.Example {
	return example.Rewrite(func(mark corpus.Mark) corpus.Mark {
		mark.Text = strings.ToLower(mark.Text)
		return mark
	}, strings.ToLower)
}

// TrainClassifiers fits the task and agreement classifiers to examples, as written and in lower case.
func (t *Trainer) TrainClassifiers(examples []corpus.Example) (taskModel, agreementModel *linear.Model, err error) {
	var taskExamples, agreementExamples []linear.Example
	for _, example := range append(rewordTitles(examples), examples...) {
		titles := make([]string, len(example.Tasks))
		for index, task := range example.Tasks {
			titles[index] = task.Title
		}
		for _, variant := range []corpus.Example{example, convertToLowercase(example)} {
			parsed, err := t.parse(variant)
			if err != nil {
				return nil, nil, err
			}
			taskExamples = append(taskExamples, tasks.BuildExamples(parsed, example.Date, titles)...)
			if example.IsMeeting {
				agreementExamples = append(agreementExamples, minutes.BuildExamples(parsed, example.Agreements)...)
			}
		}
	}
	return linear.TrainClassifier(taskExamples, classifierOptions), linear.TrainClassifier(agreementExamples, classifierOptions), nil
}
