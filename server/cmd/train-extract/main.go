// Command train-extract rebuilds the extractor's weights, or cross-validates them.
// Its arguments are corpus files (.txt), and sentences with labelled names (.sentences or .iob2).
package main

import (
	"errors"
	"flag"
	"fmt"
	"log"
	"maps"
	"path/filepath"
	"slices"

	"daymark/server/internal/corpus"
	"daymark/server/internal/extract"
	"daymark/server/internal/training"
)

type job struct {
	trainer    *training.Trainer
	examples   []corpus.Example
	sentences  []training.Sentence
	keepsNames bool
}

func main() {
	outputDirectory := flag.String("output", "internal/extract/weights", "directory of the weight files")
	foldCount := flag.Int("folds", 0, "print the errors and scores of a cross-validation with this many folds, and write nothing")
	keepsNames := flag.Bool("keep-names", false, "keep the embedded name tagger, and train only the classifiers")
	flag.Parse()
	if err := run(flag.Args(), *outputDirectory, *foldCount, *keepsNames); err != nil {
		log.Fatal(err)
	}
}

func run(paths []string, outputDirectory string, foldCount int, keepsNames bool) error {
	trainer, err := training.NewTrainer()
	if err != nil {
		return err
	}
	current := job{trainer: trainer, keepsNames: keepsNames}
	if err := current.readFiles(paths); err != nil {
		return err
	}
	if foldCount > 0 {
		return current.crossValidate(foldCount)
	}
	models, err := current.train(current.examples)
	if err != nil {
		return err
	}
	return models.Save(outputDirectory)
}

func (j *job) readFiles(paths []string) (err error) {
	readers := map[string]func(string) ([]training.Sentence, error){".iob2": training.ReadIOB2, ".sentences": training.ReadSentences}
	var corpusPaths []string
	for _, path := range paths {
		readSentences, hasSentences := readers[filepath.Ext(path)]
		if !hasSentences {
			corpusPaths = append(corpusPaths, path)
			continue
		}
		sentences, err := readSentences(path)
		if err != nil {
			return err
		}
		j.sentences = append(j.sentences, sentences...)
	}
	if len(corpusPaths) == 0 {
		return errors.New("usage: train-extract [flags] CORPUS.txt... [NAMES.sentences...] [NAMES.iob2...]")
	}
	j.examples, err = corpus.ReadFiles(corpusPaths)
	return err
}

func (j *job) train(examples []corpus.Example) (models extract.Models, err error) {
	if j.keepsNames {
		models, err = extract.LoadModels()
	} else {
		models.Names, err = j.trainer.TrainNames(examples, j.sentences)
	}
	if err != nil {
		return extract.Models{}, err
	}
	models.Tasks, models.Agreements, err = j.trainer.TrainClassifiers(examples)
	return models, err
}

func (j *job) crossValidate(foldCount int) error {
	var score corpus.Score
	for fold := range foldCount {
		var heldOut, rest []corpus.Example
		for index, example := range j.examples {
			if index%foldCount == fold {
				heldOut = append(heldOut, example)
			} else {
				rest = append(rest, example)
			}
		}
		models, err := j.train(rest)
		if err != nil {
			return err
		}
		extractor := extract.NewWithModels(j.trainer.Parser, models)
		for _, example := range heldOut {
			if err := score.Add(extractor, example); err != nil {
				return err
			}
		}
	}
	for _, description := range score.Errors {
		fmt.Println(description)
	}
	metrics := score.ComputeMetrics()
	for _, name := range slices.Sorted(maps.Keys(metrics)) {
		fmt.Printf("%s = %.3f\n", name, metrics[name])
	}
	return nil
}
