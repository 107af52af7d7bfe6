package minutes

import (
	"slices"
	"strconv"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
	"daymark/server/internal/extract/linear"
)

// The classes of cue that code refers to; words.txt holds the rest.
const (
	cueSettled  = "settled"
	cueProposal = "proposal"
	cueDeferral = "deferral"
	cueAssent   = "assent"
	cuePlan     = "plan"
	cuePoll     = "poll"
)

const formQuestion = "question"

// contextWindow is the number of sentences on each side that bear on a decision.
const contextWindow = 4

// isAsking reports whether u is a question, by its mark or by its word order.
func (u utterance) isAsking() bool {
	words := u.Words[grammar.Openers.SkipForward(u.Words, 0):]
	if len(words) > 0 && words[0] == "," {
		words = words[grammar.Openers.SkipForward(words, 1):]
	}
	isInverted := len(words) > 2 && (grammar.Auxiliaries.Has(words[0]) || words[0] == "do") && words[1] != "not"
	return u.isQuestion() || isInverted || (len(words) > 0 && questionWords.Has(words[0]))
}

// describeRole returns the strongest class of cue in u.
func describeRole(u utterance) string {
	for _, class := range []string{"personal", cueDeferral, cueSettled, cuePoll, cueProposal, "procedure", cuePlan, "choice", "dissent", cueAssent} {
		if u.hasCue(class) {
			return class
		}
	}
	return "none"
}

// describeForm tells how u is put: as a conclusion ("so we …", "… then"), a question or a plain statement.
func describeForm(u utterance) string {
	first, last := u.text[0].Start, u.text[len(u.text)-1].Start
	isConclusion := slices.ContainsFunc(u.Tokens, func(token document.Token) bool {
		return (token.Start < first || token.Start > last) && conclusionMarkers.Has(token.Word)
	})
	switch {
	case u.hasCue(cuePoll):
		return cuePoll
	case u.isAsking():
		return formQuestion
	case isConclusion:
		return "conclusion"
	}
	return "statement"
}

// describeResponse returns how the sentences at direction 1 (after) or -1 (before) of index react.
func describeResponse(utterances []utterance, index, direction int) string {
	const maxReplyStemCount = 1
	response := "none"
	for position := index + direction; position >= 0 && position < len(utterances) && max(position-index, index-position) <= 3; position += direction {
		other := utterances[position]
		role := describeRole(other)
		opensWith := func(class string) bool {
			return slices.ContainsFunc(other.cues, func(cue lexicon.Match) bool { return cue.Class == class && cue.Start <= 1 })
		}
		switch {
		case role == cueDeferral || opensWith("dissent") && !other.hasCue(cueAssent):
			if response == "none" {
				return "doubt"
			}
			return response
		case role == cueSettled && (len(other.stems) <= maxReplyStemCount || opensWith(cueSettled)):
			return cueSettled
		case other.hasCue(cueAssent) && len(other.stems) <= maxReplyStemCount && !other.hasCue("personal"):
			response = cueAssent
		case response == "none" && opensWith(cueAssent):
			return "partial assent"
		default:
			return response
		}
	}
	return response
}

func buildFeatures(utterances []utterance, index int) linear.Features {
	current := utterances[index]
	var features linear.Features
	role, form := describeRole(current), describeForm(current)
	after, before := describeResponse(utterances, index, 1), describeResponse(utterances, index, -1)
	features.Add("bias")
	features.Add("role", role)
	features.Add("form", form)
	features.Add("role form", role, form)
	features.Add("after", after)
	features.Add("before", before)
	features.Add("after form", after, form)
	features.Add("before form", before, form)
	features.Add("after role", after, role)
	features.Add("content", strconv.Itoa(min(len(current.stems), 3)+min(len(current.stems)/9, 1)))
	features.Add("opening", current.WordAt(0))
	features.Add("first", current.text[0].Word)
	features.Add("first tag", current.text[0].Tag)
	for _, cue := range current.cues {
		features.Add("cue", cue.Class)
		features.Add("cue form", cue.Class, form)
		features.Add("cue words", current.Words[cue.Start:cue.End]...)
	}
	words := listWords(current.text)
	for _, word := range []string{"i", "you", "we", "was", "were", "would", "because", "have"} {
		features.AddIf(slices.Contains(words, word), "word", word)
	}
	features.AddIf(slices.ContainsFunc(current.text, func(piece grammar.Piece) bool { return piece.Tag == "VBD" }), "past")
	features.AddIf(current.findAnnouncedTitle() != nil, "announcement")
	features.AddIf(index < 2 || index >= len(utterances)-1, "edge")
	for offset := -contextWindow; offset <= contextWindow; offset++ {
		if position := index + offset; offset != 0 && position >= 0 && position < len(utterances) {
			other, side := utterances[position], strconv.FormatBool(offset > 0)
			isRepeated := document.CountSharedStems(current.stems, other.stems) > 0
			features.AddIf(offset == 1 || offset == -1, "neighbor", side, describeRole(other))
			features.AddIf(isRepeated, "repeats", side, describeRole(other))
			features.AddIf(isRepeated, "repeats form", side, form)
		}
	}
	return features
}
