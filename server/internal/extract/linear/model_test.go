package linear_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/extract/linear"
)

var options = linear.Options{EpochCount: 100, LearningRate: 0.5}

func makeFeatures(word string) linear.Features {
	var features linear.Features
	features.Add("word", word)
	return features
}

func TestDecodedClassifierSeparatesItsExamples(t *testing.T) {
	examples := []linear.Example{{Features: makeFeatures("yes"), IsPositive: true}, {Features: makeFeatures("no")}}
	encoded, err := linear.TrainClassifier(examples, options).Encode()
	require.NoError(t, err)

	model, err := linear.Decode(encoded, 1)

	require.NoError(t, err)
	assert.Greater(t, model.Predict(makeFeatures("yes")), 0.9)
	assert.Less(t, model.Predict(makeFeatures("no")), 0.1)
}

func TestTaggerUsesThePreviousLabel(t *testing.T) {
	afterName := linear.Sequence{Features: []linear.Features{makeFeatures("ana"), makeFeatures("x")}, Labels: []int{1, 2}}
	afterWord := linear.Sequence{Features: []linear.Features{makeFeatures("the"), makeFeatures("x")}, Labels: []int{0, 0}}

	model := linear.TrainTagger([]linear.Sequence{afterName, afterWord}, 3, options)

	assert.Greater(t, model.ComputePosterior(afterName.Features).Marginals[1][2], 0.9)
	assert.Greater(t, model.ComputePosterior(afterWord.Features).Marginals[1][0], 0.9)
}

func TestTransitionProbabilitiesAgreeWithTheMarginals(t *testing.T) {
	sequence := linear.Sequence{Features: []linear.Features{makeFeatures("ana"), makeFeatures("x")}, Labels: []int{1, 2}}
	model := linear.TrainTagger([]linear.Sequence{sequence}, 3, linear.Options{EpochCount: 2, LearningRate: 0.5})
	posterior := model.ComputePosterior(sequence.Features)

	total := 0.0
	for previousLabel, probability := range posterior.Marginals[0] {
		total += probability * posterior.ComputeTransitionProbability(1, previousLabel, 2)
	}

	assert.InDelta(t, posterior.Marginals[1][2], total, 1e-9)
}

func TestDecodeRefusesWeightsOfAnotherSize(t *testing.T) {
	encoded, err := linear.NewModel(1).Encode()
	require.NoError(t, err)

	_, err = linear.Decode(encoded, 2)

	assert.Error(t, err)
}
