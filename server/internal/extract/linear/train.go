package linear

import (
	"math"
	"math/rand/v2"
)

// Options are the hyperparameters of training.
type Options struct {
	EpochCount   int
	LearningRate float32
	// Dropout is the probability that an update ignores a feature. It keeps a model from
	// relying on single words.
	Dropout float32
}

// trainer updates a model by AdaGrad. Its fixed seed makes training reproducible.
type trainer struct {
	model            *Model
	options          Options
	squaredGradients []float32
	random           *rand.Rand
}

func newTrainer(labelCount int, options Options) *trainer {
	model := NewModel(labelCount)
	return &trainer{model: model, options: options, squaredGradients: make([]float32, len(model.weights)), random: rand.New(rand.NewPCG(1, 1))}
}

func (t *trainer) dropFeatures(features Features) Features {
	kept := make(Features, 0, len(features))
	for _, bucket := range features {
		if t.random.Float32() >= t.options.Dropout {
			kept = append(kept, bucket)
		}
	}
	return kept
}

func (t *trainer) update(features Features, label int, gradient float32) {
	const minGradient, smoothing = 0.002, 1
	if gradient > -minGradient && gradient < minGradient {
		return
	}
	for _, bucket := range features {
		index := int(bucket)*t.model.labelCount + label
		t.squaredGradients[index] += gradient * gradient
		t.model.weights[index] -= t.options.LearningRate * gradient / float32(math.Sqrt(float64(t.squaredGradients[index]+smoothing)))
	}
}

// run calls updateExample on each index in random order, once an epoch. It returns the mean of the
// weights after each epoch of the second half, scaled to their expected sum under dropout.
func (t *trainer) run(exampleCount int, updateExample func(index int)) *Model {
	mean, firstAveragedEpoch := NewModel(t.model.labelCount), t.options.EpochCount/2
	scale := (1 - t.options.Dropout) / float32(t.options.EpochCount-firstAveragedEpoch)
	for epoch := range t.options.EpochCount {
		for _, index := range t.random.Perm(exampleCount) {
			updateExample(index)
		}
		if epoch >= firstAveragedEpoch {
			for index, weight := range t.model.weights {
				mean.weights[index] += weight * scale
			}
		}
	}
	return mean
}

// Example is one labelled case of a binary decision.
type Example struct {
	Features   Features
	IsPositive bool
}

// TrainClassifier fits a logistic regression to examples.
func TrainClassifier(examples []Example, options Options) *Model {
	t := newTrainer(1, options)
	return t.run(len(examples), func(index int) {
		features := t.dropFeatures(examples[index].Features)
		gradient := t.model.Predict(features)
		if examples[index].IsPositive {
			gradient--
		}
		t.update(features, 0, float32(gradient))
	})
}
