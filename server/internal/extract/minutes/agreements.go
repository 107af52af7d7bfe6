package minutes

import (
	"cmp"
	"slices"
	"strconv"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/linear"
)

const (
	minAgreementProbability = 0.4
	// contextWindow is the number of sentences on each side that bear on a decision.
	contextWindow = 4
	// minAlignmentScore is the similarity from which a sentence stands for a labelled agreement.
	minAlignmentScore = 0.3
)

// FindAgreements returns the decisions that the meeting settled. model classifies sentences.
func FindAgreements(parsed *document.Document, model *linear.Model) []Line {
	utterances := buildUtterances(parsed)
	probabilities := make([]float64, len(utterances))
	var candidates, accepted []int
	for index, current := range utterances {
		if len(current.stems) == 0 {
			continue
		}
		probabilities[index] = model.Predict(buildFeatures(utterances, index))
		if isRecordedDecision(current) || (current.IsSpeech() && probabilities[index] >= minAgreementProbability) {
			candidates = append(candidates, index)
		}
	}
	slices.SortStableFunc(candidates, func(left, right int) int { return cmp.Compare(probabilities[right], probabilities[left]) })
	for _, index := range candidates {
		if !slices.ContainsFunc(accepted, func(other int) bool { return isSameDecision(utterances[index], utterances[other]) }) {
			accepted = append(accepted, index)
		}
	}
	slices.Sort(accepted)
	lines := make([]Line, len(accepted))
	for position, index := range accepted {
		lines[position] = Line{Text: wordAgreement(utterances[index]).String(), Sentence: utterances[index].Sentence}
	}
	return lines
}

// isRecordedDecision reports whether a typed note starts with "Agreed" or "Decision".
func isRecordedDecision(u utterance) bool {
	return !u.IsSpeech() && len(u.stems) > 1 && len(u.cues) > 0 && u.cues[0].Class == "settled" && u.cues[0].Start <= 2 && !u.isQuestion() && !u.hasCue("deferral")
}

func isSameDecision(left, right utterance) bool {
	const minDistantSimilarity = 0.5
	distance := max(left.Index-right.Index, right.Index-left.Index)
	return distance == 1 && left.BlockIndex != right.BlockIndex && left.IsSpeech() ||
		(distance <= contextWindow && left.IsSpeech() && document.CountSharedStems(left.stems, right.stems) > 0) ||
		document.CompareStems(left.stems, right.stems) >= minDistantSimilarity
}

// wordAgreement turns "we're going with the tab bar" into "Go with the tab bar".
func wordAgreement(u utterance) grammar.Text {
	text := slices.Clone(u.text)
	switch {
	case len(text) > 2 && text[0].Word == "we" && text[1].Word == "are" && grammar.IsGerund(text[2].Token):
		text = text[2:]
	case len(text) > 2 && text[0].Word == "we" && !grammar.Auxiliaries.Has(text[1].Word) && text[1].Word != "need":
		text = trimEdges(text[1:], leadIns)
	case len(text) > 2 && text[len(text)-2].Word == "it" && text[len(text)-1].Word == "is":
		text = slices.Concat(grammar.Text{grammar.NewWord("go"), grammar.NewWord("with")}, text[:len(text)-2].Trim())
		text[min(2, len(text)-1)].HasSpaceBefore = true
	case len(text) > 1 && text[0].Word == "not":
		text = slices.Concat(grammar.Text{grammar.NewWord("do"), grammar.NewWord("not")}, text[1:])
	}
	if len(text) == 0 {
		return u.text
	}
	if grammar.IsGerund(text[0].Token) && text[0].Tag == "VBG" {
		text[0] = grammar.NewWord(text[0].BaseVerb)
	}
	return text
}

func buildFeatures(utterances []utterance, index int) linear.Features {
	current := utterances[index]
	var features linear.Features
	role := describeRole(current)
	features.Add("bias")
	features.Add("role", role)
	features.Add("content", strconv.Itoa(min(len(current.stems), 4)+min(len(current.stems)/9, 1)))
	features.AddIf(current.isQuestion(), "question", role)
	features.Add("opening", current.WordAt(0))
	features.Add("ending", current.WordAt(len(current.Words)-1))
	features.Add("first", current.text[0].Word)
	features.Add("first pair", current.text[0].Word, current.text.WordAt(1))
	features.Add("first tag", current.text[0].Tag)
	for _, cue := range current.cues {
		features.Add("cue", cue.Class)
		features.Add("cue role", cue.Class, role)
		features.Add("cue words", current.Words[cue.Start:cue.End]...)
	}
	for _, word := range []string{"so", "then", "i", "you", "was", "were", "would", "because"} {
		features.AddIf(slices.Contains(current.Words, word), "word", word)
	}
	features.AddIf(slices.ContainsFunc(current.Tokens, func(token document.Token) bool { return token.Tag == "VBD" }), "past")
	for offset := -contextWindow; offset <= contextWindow; offset++ {
		if position := index + offset; offset != 0 && position >= 0 && position < len(utterances) {
			addContextFeatures(&features, current, utterances[position], offset)
		}
	}
	features.AddIf(index < 2 || index >= len(utterances)-1, "edge")
	return features
}

// describeRole returns the strongest class of cue in u.
func describeRole(u utterance) string {
	for _, class := range []string{"personal", "deferral", "settled", "poll", "proposal", "procedure", "plan", "choice", "dissent", "assent"} {
		if u.hasCue(class) {
			return class
		}
	}
	return "none"
}

func addContextFeatures(features *linear.Features, current, other utterance, offset int) {
	side, otherRole := strconv.FormatBool(offset > 0), describeRole(other)
	isBare := strconv.FormatBool(len(other.stems) <= 1)
	if offset >= -2 && offset <= 3 {
		features.Add("neighbor", strconv.Itoa(offset), otherRole, isBare)
	}
	if offset == 1 || offset == -1 {
		features.Add("neighbor role", side, otherRole, isBare, describeRole(current))
	}
	features.AddIf(len(other.stems) <= 1, "bare reply", side, otherRole)
	features.AddIf(document.CountSharedStems(current.stems, other.stems) > 0, "repeats", side, otherRole)
}

// BuildExamples returns a training example for each sentence with content. The positive ones are
// those closest to one of agreements; other sentences that word an agreement are left out.
func BuildExamples(parsed *document.Document, agreements []string) []linear.Example {
	const minParaphraseScore, settledBonus = 0.45, 0.15
	utterances := buildUtterances(parsed)
	isPositive, isParaphrase := map[int]bool{}, map[int]bool{}
	for _, agreement := range agreements {
		scores := make([]float64, len(utterances))
		for index, current := range utterances {
			scores[index] = document.CompareStems(document.CollectStems(wordAgreement(current).String()), document.CollectStems(agreement))
			isParaphrase[index] = isParaphrase[index] || scores[index] >= minParaphraseScore
			if scores[index] >= minParaphraseScore && (current.hasCue("settled") || current.hasCue("plan")) {
				scores[index] += settledBonus
			}
		}
		if len(scores) > 0 && slices.Max(scores) >= minAlignmentScore {
			isPositive[slices.Index(scores, slices.Max(scores))] = true
		}
	}
	var examples []linear.Example
	for index, current := range utterances {
		if len(current.stems) > 0 && (isPositive[index] || !isParaphrase[index]) {
			examples = append(examples, linear.Example{Features: buildFeatures(utterances, index), IsPositive: isPositive[index]})
		}
	}
	return examples
}
