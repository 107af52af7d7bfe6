package minutes

import (
	"cmp"
	"slices"
	"strconv"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/duedate"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
	"daymark/server/internal/extract/linear"
)

const (
	minAgreementProbability = 0.33
	// minAlignmentScore is the similarity from which a sentence stands for a labelled agreement.
	minAlignmentScore = 0.3
)

// FindAgreements returns the decisions that the meeting settled. model classifies sentences.
func FindAgreements(parsed *document.Document, model *linear.Model) []Line {
	utterances, talkFactor := buildUtterances(parsed), parsed.GetTalkFactor()
	probabilities := make([]float64, len(utterances))
	var candidates, accepted []int
	for index, current := range utterances {
		if !mayStateDecision(current) {
			continue
		}
		probabilities[index] = linear.Dilute(model.Predict(buildFeatures(utterances, index)), talkFactor)
		if isRecordedDecision(current) {
			probabilities[index] = 1
		}
		if probabilities[index] == 1 || (current.IsSpeech() && probabilities[index] >= minAgreementProbability) {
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
		lines[position] = Line{Text: addContext(wordAgreement(utterances[index]), utterances[max(0, index-2*contextWindow):index]).String(), Sentence: utterances[index].Sentence}
	}
	return lines
}

// mayStateDecision excludes open questions, and the sentences that are too long or too vague for minutes.
func mayStateDecision(u utterance) bool {
	const maxLength = 24
	if len(u.stems) == 0 || len(u.text) < 2 {
		return false
	}
	isOpenQuestion := describeForm(u) == formQuestion && !u.hasCue(cueProposal) && !u.hasCue(cueSettled)
	return isRecordedDecision(u) || (!isOpenQuestion && len(u.text) <= maxLength && !musings.Find(listWords(u.text)).Exists())
}

// isRecordedDecision reports whether u says in so many words that something was decided in this meeting.
func isRecordedDecision(u utterance) bool {
	declaration := declarations.Find(u.Words)
	isLabelled := !u.IsSpeech() && len(u.cues) > 0 && u.cues[0].Class == cueSettled && u.cues[0].Start == 0
	isDeclared := declaration.Exists() && u.Tokens[declaration.Start].Start < u.text[0].Start && !slices.Contains(u.Words, "last")
	return len(u.stems) > 1 && (isLabelled || isDeclared) && !u.isAsking() && !slices.Contains(u.Words[:declaration.Start], "if")
}

func isSameDecision(left, right utterance) bool {
	const minDistantSimilarity = 0.5
	distance := max(left.Index-right.Index, right.Index-left.Index)
	if isRecordedDecision(left) && isRecordedDecision(right) {
		distance = contextWindow + 1
	}
	return (distance <= contextWindow && left.IsSpeech() && document.CountSharedStems(left.stems, right.stems) > 0) ||
		document.CompareStems(left.stems, right.stems) >= minDistantSimilarity
}

// wordAgreement turns "we're going with the tab bar" into "Go with the tab bar".
func wordAgreement(u utterance) grammar.Text {
	text := writeDaysAsDigits(slices.Clone(u.text))
	switch {
	case len(text) > 2 && text[0].Word == "we" && text[1].Word == "are" && grammar.IsGerund(text[2].Token):
		text = slices.Concat(grammar.Text{grammar.NewWord(text[2].BaseVerb)}, text[3:])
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

// addContext names who "him" or "her" is, and what a bare choice such as "five pounds" is about.
// earlier holds the sentences before the agreement.
func addContext(text grammar.Text, earlier []utterance) grammar.Text {
	const maxBareLength = 3
	if index := slices.IndexFunc(text, func(piece grammar.Piece) bool { return piece.Word == "him" || piece.Word == "her" }); index >= 0 {
		isObject := text.WordAt(index+1) == "" || grammar.IsFunctionWord(text.WordAt(index+1))
		for _, u := range slices.Backward(earlier) {
			position := slices.IndexFunc(u.Names, func(name document.Name) bool { return name.Entity.Kind == document.KindPerson })
			if position >= 0 && isObject {
				return slices.Concat(text[:index], grammar.Text{grammar.NewName(u.Names[position].Entity)}, text[index+1:])
			}
		}
	}
	if len(text) > maxBareLength || lexicon.IsActionVerb(text[0].Word) || text[0].Word == "no" || hasStatement(text) {
		return text
	}
	stems := document.CollectStems(text.String())
	for _, u := range slices.Backward(earlier[max(0, len(earlier)-contextWindow):]) {
		for _, phrase := range u.listNounPhrases() {
			subject := u.copyPhrase(phrase)
			if (u.isAsking() || u.findAnnouncedTitle() != nil) && document.CountSharedStems(stems, document.CollectStems(subject.String())) == 0 {
				return slices.Concat(subject, grammar.Text{{Token: document.Token{Text: ":", Word: ":"}}}, text)
			}
		}
	}
	return text
}

// writeDaysAsDigits turns "February fifteenth" into "February 15".
func writeDaysAsDigits(text grammar.Text) grammar.Text {
	words := listWords(text)
	for index := len(text) - 1; index > 0; index-- {
		if day, length := duedate.ReadSpelledDay(words, index); length > 0 {
			text = slices.Concat(text[:index], grammar.Text{grammar.NewWord(strconv.Itoa(day))}, text[index+length:])
		}
	}
	return text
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
			if scores[index] >= minParaphraseScore && (current.hasCue(cueSettled) || current.hasCue(cuePlan)) {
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
