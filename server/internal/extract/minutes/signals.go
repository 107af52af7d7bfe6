package minutes

import (
	"slices"
	"strconv"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/grammar"
	"daymark/server/internal/extract/lexicon"
	"daymark/server/internal/extract/linear"
)

// The classes of cue that code refers to; cues.txt holds the rest.
const (
	cueSettled   = "settled"
	cueProposal  = "proposal"
	cueDeferral  = "deferral"
	cueAssent    = "assent"
	cuePlan      = "plan"
	cuePoll      = "poll"
	cueProcedure = "procedure"
	cuePersonal  = "personal"
)

const (
	formQuestion   = "question"
	formConclusion = "conclusion"
	roleNone       = "none"
)

// contextWindow is the number of clauses on each side that bear on a decision.
const contextWindow = 5

// describeRole returns the strongest class of cue in c.
func describeRole(c *clause) string {
	for _, class := range [...]string{cuePersonal, cueDeferral, cueSettled, cuePoll, cueProposal, cueProcedure, cuePlan, "choice", "dissent", cueAssent} {
		if c.hasCue(class) {
			return class
		}
	}
	return roleNone
}

// describeForm tells how c is put: as a conclusion ("so we …", "… then"), a question or a plain statement.
func describeForm(c *clause) string {
	switch {
	case c.hasCue(cuePoll):
		return cuePoll
	case c.isQuestion:
		return formQuestion
	case slices.ContainsFunc(c.opening, conclusionMarkers.Has) || slices.ContainsFunc(c.closing, conclusionMarkers.Has):
		return formConclusion
	}
	return "statement"
}

// describeResponse returns how the clauses at direction 1 (after) or -1 (before) of index react.
func describeResponse(clauses []*clause, index, direction int) string {
	const maxReplyStemCount, maxDistance = 1, 4
	response := roleNone
	for position := index + direction; position >= 0 && position < len(clauses) && max(position-index, index-position) <= maxDistance; position += direction {
		other := clauses[position]
		role, isShort := describeRole(other), len(other.stems) <= maxReplyStemCount
		opensWith := func(class string) bool {
			return slices.ContainsFunc(other.cues, func(cue lexicon.Match) bool { return cue.Class == class && cue.Start <= 1 })
		}
		switch {
		case role == cuePoll && isShort:
		case role == cueDeferral || other.stance == stanceOpen || opensWith("dissent") && !other.hasCue(cueAssent):
			if response == roleNone {
				return "doubt"
			}
			return response
		case role == cueSettled && (isShort || opensWith(cueSettled)):
			return cueSettled
		case other.hasCue(cueAssent) && isShort && role != cuePersonal:
			response = cueAssent
		case response == roleNone && opensWith(cueAssent):
			return "partial assent"
		case other.sentence != clauses[index].sentence || response != roleNone:
			return response
		}
	}
	return response
}

// isPresentAction reports whether the verb of text is in the simple present, which states a rule: "the lamb stays".
func isPresentAction(text grammar.Text) bool {
	verb := getPiece(text, findVerb(text))
	return (verb.Tag == "VBZ" || verb.Tag == "VBP") && !isAuxiliary(verb) && !isEmbedding(verb) && text[0].Word != "i"
}

// repeatsAcceptedChoice reports whether clauses[index] repeats a word of something that was just assented to.
func repeatsAcceptedChoice(clauses []*clause, index int) bool {
	for position := max(0, index-contextWindow-1); position < index-1; position++ {
		if document.CountSharedStems(clauses[index].stems, clauses[position].stems) > 0 && describeResponse(clauses, position, 1) == cueAssent {
			return true
		}
	}
	return false
}

func buildFeatures(clauses []*clause, index int) linear.Features {
	current := clauses[index]
	var features linear.Features
	role, form := describeRole(current), describeForm(current)
	after, before := describeResponse(clauses, index, 1), describeResponse(clauses, index, -1)
	shape := strconv.FormatBool(findVerb(current.gist) > 0) + strconv.FormatBool(isImperative(current.gist))
	features.Add("bias")
	features.Add("role", role)
	features.Add("form", form)
	features.Add("role form", role, form)
	features.Add("after", after)
	features.Add("before", before)
	features.Add("after form", after, form)
	features.Add("before form", before, form)
	features.Add("after role", after, role)
	features.Add("lead-in", current.leadIn)
	features.Add("lead-in after", current.leadIn, after)
	features.AddIf(isAnnouncedChoice(current.gist), "announced choice")
	features.AddIf(current.gist[0].Word == "we" && len(current.gist) > 1 && current.gist[1].Tag == "VBP" && lexicon.IsActionVerb(current.gist[1].Word), "we act")
	isProgressive := grammar.IsGerund(getPiece(current.gist, skipAdverbs(current.gist, 2)).Token)
	features.AddIf(current.gist.WordAt(0) == "we" && current.gist.WordAt(1) == "are", "we are", strconv.FormatBool(isProgressive))
	features.AddIf(isPresentAction(current.gist), "present action", form)
	features.AddIf(findAnaphor(current.gist) >= 0, "anaphor")
	earlier := clauses[max(0, index-2*contextWindow):index]
	features.AddIf(slices.ContainsFunc(earlier, func(other *clause) bool {
		return (other.leadIn == leadInProposal || other.isQuestion) && document.CountSharedStems(current.stems, other.stems) > 0
	}), "answers", form)
	features.AddIf(repeatsAcceptedChoice(clauses, index), "repeats accepted", form)
	features.AddIf(standingRules.Find(current.words).Exists(), "standing rule")
	features.AddIf(!slices.ContainsFunc(earlier, func(other *clause) bool { return other.leadIn != "" || other.stance != "" }), "unprompted", current.leadIn)
	features.Add("before shape", before, shape)
	features.Add("stance", current.stance)
	features.Add("shape", shape, form)
	features.Add("content", strconv.Itoa(min(len(current.stems), 3)+min(len(current.stems)/9, 1)))
	features.Add("opening", current.words[0])
	features.Add("first", current.gist[0].Word)
	features.Add("first tag", current.gist[0].Tag)
	for _, cue := range current.cues {
		features.Add("cue", cue.Class)
		features.Add("cue form", cue.Class, form)
		features.Add("cue words", current.words[cue.Start:cue.End]...)
	}
	words := listWords(current.gist)
	for _, word := range []string{"i", "you", "we", "was", "were", "would", "because", "have"} {
		features.AddIf(slices.Contains(words, word), "word", word)
	}
	features.AddIf(slices.ContainsFunc(current.gist, func(piece grammar.Piece) bool { return piece.Tag == "VBD" }), "past")
	features.AddIf(current.announcement != nil, "announcement")
	features.AddIf(index < 2 || index >= len(clauses)-1, "edge")
	for position := max(0, index-contextWindow); position < min(len(clauses), index+contextWindow+1); position++ {
		if other, side := clauses[position], strconv.FormatBool(position > index); position != index {
			isRepeated, isAdjacent := document.CountSharedStems(current.stems, other.stems) > 0, position == index+1 || position == index-1
			features.AddIf(isAdjacent, "neighbor", side, describeRole(other))
			features.AddIf(other.sentence == current.sentence && other.isReaction(), "same sentence", describeRole(other))
			features.AddIf(isRepeated, "repeats", side, describeRole(other))
			features.AddIf(isRepeated, "repeats form", side, form)
		}
	}
	return features
}
