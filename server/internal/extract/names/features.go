package names

import (
	"strconv"
	"strings"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/lexicon"
	"daymark/server/internal/extract/linear"
)

// buildFeatures returns the features of each token of sentence.
func buildFeatures(sentence *document.Sentence, matches []match, documentUsage usage) []linear.Features {
	const typicalFeatureCount = 120
	views := buildViews(sentence, matches, documentUsage)
	var outside tokenView
	getView := func(position int) *tokenView {
		if position < 0 || position >= len(views) {
			return &outside
		}
		return &views[position]
	}
	rows, storage := make([]linear.Features, len(views)), make(linear.Features, len(views)*typicalFeatureCount)
	for position := range views {
		view := &views[position]
		features := storage[position*typicalFeatureCount:][:0:typicalFeatureCount]
		features.Add("word", view.word)
		features.Add("shapes", getView(position-1).shape, view.shape, getView(position+1).shape)
		if view.isPlain {
			addPlainFeatures(&features, position, getView)
			rows[position] = features
			continue
		}
		features.Add("block", string(sentence.Block.Kind), view.shape, strconv.FormatBool(len(views) <= 3))
		addOwnFeatures(&features, view)
		addNeighborFeatures(&features, "previous", view, getView(position-1), getView(position-2))
		addNeighborFeatures(&features, "next", view, getView(position+1), getView(position+2))
		addProfileFeatures(&features, view)
		if token := sentence.Tokens[position]; token.IsCapitalized() || !token.Entry.IsCommonWord() || view.known != "" {
			run := findRun(sentence, position)
			addRunFeatures(&features, view, run, position, getView)
			addRunContextFeatures(&features, run, getView)
			features.Add("cluster sense", view.profile.CapitalizedCluster, view.sense)
			features.Add("senses casing", view.profile.Senses, view.profile.Casing)
			features.Add("topic sense", view.profile.TopicCluster, view.sense)
			addSpellingFeatures(&features, view, token)
			features.Add("spacing", describeSpacing(sentence, position), view.shape)
			features.Add("between", getView(position-1).word, getView(position+1).word)
			features.Add("inner shape", view.shape, documentUsage.innerShapes[view.word])
			for neighborIndex, neighbor := range documentUsage.neighbors[view.word] {
				features.Add("elsewhere", strconv.Itoa(neighborIndex%2), neighbor)
			}
		}
		rows[position] = features
	}
	return rows
}

// addPlainFeatures adds what tells the "of" in "Bank of Ireland", or the comma in "Ruiz, Ana", from any other.
func addPlainFeatures(features *linear.Features, position int, getView func(int) *tokenView) {
	view, previous, next, afterNext := getView(position), getView(position-1), getView(position+1), getView(position+2)
	features.Add("plain around", view.word, getView(position-2).word, next.shape, afterNext.shape)
	features.Add("plain senses", view.word, getView(position-2).shape, previous.sense, next.sense)
	features.Add("plain", view.tag)
	features.Add("plain between", view.word, previous.sense, next.sense, next.shape)
	features.Add("plain after", view.word, previous.group, next.shape)
	features.Add("plain before", view.word, next.group, afterNext.group)
}

func addOwnFeatures(features *linear.Features, view *tokenView) {
	features.Add("shape", view.shape)
	features.Add("entry", view.entry)
	features.Add("group", view.group)
	features.AddIf(strings.ContainsAny(view.flags, "lc"), "place", view.shape)
	features.AddIf(strings.Contains(view.flags, "g"), "given name", view.shape)
	features.Add("shape entry", view.shape, view.entry)
	features.Add("shape group", view.shape, view.group)
	features.Add("shape tag", view.shape, view.tag)
	if view.known != "" {
		features.Add("known", view.known)
		features.Add("known shape", view.known, view.shape)
		features.Add("known entry", view.known, view.entry)
		features.Add("known tag", view.known, view.tag)
	}
}

func addProfileFeatures(features *linear.Features, view *tokenView) {
	profile := view.profile
	features.Add("sense", view.sense, view.shape)
	features.Add("sense entry", view.sense, view.entry)
	features.Add("casing", profile.Casing, view.shape)
	if profile.Senses == "" {
		return
	}
	for sense := range lexicon.SenseCount {
		features.Add("sense level", strconv.Itoa(int(sense)), profile.Senses[sense:sense+1], strconv.FormatBool(view.sense == "word"))
	}
	features.Add("senses", profile.Senses, view.shape)
	features.Add("topic", profile.TopicCluster)
	features.Add("cluster", view.cluster)
	features.Add("capitalized cluster", profile.CapitalizedCluster, view.shape)
}

func addNeighborFeatures(features *linear.Features, side string, view, near, far *tokenView) {
	features.Add(side, "word", near.word)
	features.Add(side, "far word", far.word)
	features.Add(side, "words", near.word, far.word)
	features.Add(side, "group", near.group)
	features.Add(side, "groups", near.group, far.group)
	features.Add(side, "word shape", near.word, view.shape)
	features.Add(side, "group shape", near.group, view.shape)
	features.Add(side, "group entry", near.group, view.entry)
	features.Add(side, "entry shape", near.entry, near.shape, view.shape)
	features.Add(side, "entries", near.entry, view.entry)
	features.Add(side, "senses", near.sense, near.shape, view.sense, view.shape)
	features.Add(side, "word sense", near.word, view.sense)
	features.Add(side, "topic", near.profile.TopicCluster)
	features.Add(side, "cluster", near.cluster)
	features.AddIf(near.isPlain, side, "far sense", near.word, far.sense, far.shape)
	features.AddIf(near.isPlain && strings.Contains(view.flags, "g"), side, "given name pair", near.group, far.sense, far.shape)
	features.AddIf(strings.ContainsAny(view.flags, "lc"), side, "place", near.word)
	features.AddIf(near.known != "", side, "known", near.known, view.shape)
	if view.known != "" {
		features.Add(side, "known word", view.known, near.word)
		features.Add(side, "known tag", view.known, near.tag)
	}
}

// findRun returns the run of capitalized or unknown words around position.
func findRun(sentence *document.Sentence, position int) document.Span {
	const maxReach = 4
	continuesRun := func(position int) bool {
		token := sentence.TokenAt(position)
		return token.Word == "&" || mayBeName(token) || (token.IsCapitalized() && token.Word != "i" && !isInitial(sentence, position))
	}
	run := document.Span{Start: position, End: position + 1}
	for position-run.Start < maxReach && continuesRun(run.Start-1) {
		run.Start--
	}
	for run.End-position <= maxReach && continuesRun(run.End) {
		run.End++
	}
	return run
}

func addRunFeatures(features *linear.Features, view *tokenView, run document.Span, position int, getView func(int) *tokenView) {
	first, last := getView(run.Start), getView(run.End-1)
	length := strconv.Itoa(run.Length())
	features.Add("run position", length, strconv.Itoa(position-run.Start), view.shape)
	features.Add("run first", first.entry, length)
	features.Add("run first group", first.group, length)
	features.Add("run last", last.entry, length)
	features.Add("run last group", last.group, strconv.FormatBool(run.Length() > 1))
	features.Add("run senses", first.sense, last.sense, length, strconv.Itoa(position-run.Start))
	features.AddIf(run.Length() > 1, "run last topic", last.profile.TopicCluster)
	features.AddIf(run.Length() > 1, "run last word", last.word)
	features.AddIf(run.Length() > 1, "run first senses", first.profile.Senses)
}

// addRunContextFeatures adds the words on both sides of run.
func addRunContextFeatures(features *linear.Features, run document.Span, getView func(int) *tokenView) {
	first, last, before, after := getView(run.Start), getView(run.End-1), getView(run.Start-1), getView(run.End)
	features.Add("run shapes", first.shape, last.shape, strconv.Itoa(run.Length()), before.group, after.group)
	features.Add("run tags", before.tag, after.tag, first.sense)
	features.Add("run before", before.word)
	features.Add("run before words", getView(run.Start-2).word, before.word)
	features.Add("run before sense", before.word, first.sense, last.sense)
	features.Add("run before cluster", before.cluster)
	features.Add("run before far cluster", getView(run.Start-2).cluster, before.group)
	features.Add("run before group", before.group)
	features.Add("run before pair", getView(run.Start-2).entry, getView(run.Start-2).shape, before.word)
	features.Add("run after", after.word)
	features.Add("run after words", after.word, getView(run.End+1).word)
	features.Add("run after sense", after.group, first.sense, last.sense)
	features.Add("run after cluster", after.cluster)
	features.Add("run after group", after.group)
	features.Add("run around", before.word, after.tag)
}

func addSpellingFeatures(features *linear.Features, view *tokenView, token document.Token) {
	const gramLength = 3
	word := "^" + view.word + "$"
	if token.Entry.IsWord() {
		features.Add("word suffix", word[max(0, len(word)-gramLength):], view.shape)
		return
	}
	features.Add("length", strconv.Itoa(min(len(view.word), 10)), view.shape)
	features.AddIf(strings.ToLower(token.Text) != token.Word, "accented")
	features.Add("suffix", word[max(0, len(word)-gramLength-2):])
	for start := 0; start+gramLength <= min(len(word), 16); start++ {
		features.Add("gram", word[start:start+gramLength])
	}
}

// describeSpacing returns the marks that touch the token at position on both of their sides, as in "Ana.Ruiz@example.com".
func describeSpacing(sentence *document.Sentence, position int) string {
	var before, after string
	if position > 1 && !sentence.Tokens[position].HasSpaceBefore && !sentence.Tokens[position-1].HasSpaceBefore {
		before = sentence.Words[position-1]
	}
	if position+2 < len(sentence.Tokens) && !sentence.Tokens[position+1].HasSpaceBefore && !sentence.Tokens[position+2].HasSpaceBefore {
		after = sentence.Words[position+1]
	}
	return before + " " + after
}
