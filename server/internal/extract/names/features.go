package names

import (
	"strconv"
	"strings"
	"unicode"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/linear"
)

// tokenView holds the attributes of a token that features combine.
type tokenView struct {
	word, tag string
	// shape is the token's capitalization, and whether its position or its writer makes that informative.
	shape string
	// entry summarizes the dictionary entry, and group is a word class or a noun category.
	entry, flags, group string
	// known describes the Atlas name that covers the token.
	known string
}

// usage is what the whole document shows about its words.
type usage struct {
	// isCased is false when the writer capitalizes nothing, or only the starts of sentences.
	isCased bool
	// innerShapes holds a word's shape where it does not start a sentence.
	innerShapes map[string]string
	// neighbors holds the words around each occurrence of a word that may be a name.
	neighbors map[string][]string
}

func collectUsage(parsed *document.Document) usage {
	const maxNeighborCount = 8
	result := usage{innerShapes: map[string]string{}, neighbors: map[string][]string{}}
	for _, sentence := range parsed.Sentences {
		for position, token := range sentence.Tokens {
			shape := getShape(token.Text)
			if !isInitial(sentence, position) && token.Word != "i" {
				result.isCased = result.isCased || shape == "Title"
				if result.innerShapes[token.Word] != "Title" {
					result.innerShapes[token.Word] = shape
				}
			}
			if mayBeName(token) && len(result.neighbors[token.Word]) < maxNeighborCount {
				result.neighbors[token.Word] = append(result.neighbors[token.Word], sentence.WordAt(position-1), sentence.WordAt(position+1))
			}
		}
	}
	return result
}

func mayBeName(token document.Token) bool {
	return token.IsWord() && !token.IsNumber() && (!token.Entry.IsWord() || (token.IsCapitalized() && token.Entry.Rarity > 1))
}

// isInitial reports whether any word would be capitalized at position.
func isInitial(sentence *document.Sentence, position int) bool {
	previous := sentence.TokenAt(position - 1)
	return position == 0 || (!previous.IsWord() && !strings.Contains(",&/@+(;", previous.Word))
}

func getShape(text string) string {
	var upperCount, lowerCount, digitCount int
	for _, character := range text {
		switch {
		case unicode.IsUpper(character):
			upperCount++
		case unicode.IsLetter(character):
			lowerCount++
		case unicode.IsDigit(character):
			digitCount++
		}
	}
	switch {
	case upperCount == 0 && digitCount > 0:
		return "digit"
	case upperCount == 0 && lowerCount == 0:
		return "symbol"
	case upperCount == 0:
		return "lower"
	case digitCount > 0:
		return "Code"
	case lowerCount == 0 && upperCount == 1:
		return "Letter"
	case lowerCount == 0:
		return "UPPER"
	case document.Capitalize(text) != text:
		return "camel"
	}
	return "Title"
}

func describeEntry(token document.Token) string {
	entry := token.Entry
	if first, _, isCompound := strings.Cut(token.Word, "-"); isCompound && !entry.IsWord() {
		return "compound" + strconv.FormatBool(len(first) < 4)
	}
	rarities := [...]string{"name", "frequent", "frequent", "common", "rare", "rare"}
	return rarities[entry.Rarity] + strings.TrimRight(entry.Flags, "awm")
}

func buildViews(sentence *document.Sentence, matches []match, documentUsage usage) []tokenView {
	views := make([]tokenView, len(sentence.Tokens))
	for position, token := range sentence.Tokens {
		view := tokenView{word: token.Word, tag: token.Tag, shape: getShape(token.Text), entry: describeEntry(token), flags: token.Entry.Flags, group: wordClasses.GetClass(token.Word)}
		switch {
		case view.shape == "Title" && isInitial(sentence, position):
			view.shape = "Initial"
		case view.shape == "lower" && !documentUsage.isCased:
			view.shape = "uncased"
		}
		if view.group == "" {
			view.group = token.Tag
			if token.HasTag("NN") {
				view.group = strconv.Itoa(int(token.Entry.NounCategory))
			}
		}
		views[position] = view
	}
	for _, found := range matches {
		for position := found.Start; position < found.End; position++ {
			views[position].known = string(found.form) + string(found.entities[0].Kind) + strconv.Itoa(min(position-found.Start, 1))
		}
	}
	return views
}

// buildFeatures returns the features of each token of sentence.
func buildFeatures(sentence *document.Sentence, matches []match, documentUsage usage) []linear.Features {
	const typicalFeatureCount = 72
	views := buildViews(sentence, matches, documentUsage)
	getView := func(position int) tokenView {
		if position < 0 || position >= len(views) {
			return tokenView{}
		}
		return views[position]
	}
	rows, storage := make([]linear.Features, len(views)), make(linear.Features, len(views)*typicalFeatureCount)
	for position, view := range views {
		features := storage[position*typicalFeatureCount:][:0:typicalFeatureCount]
		features.Add("word", view.word)
		features.Add("block", string(sentence.Block.Kind), view.shape, strconv.FormatBool(len(views) <= 3))
		addOwnFeatures(&features, view)
		addNeighborFeatures(&features, "previous", view, getView(position-1), getView(position-2))
		addNeighborFeatures(&features, "next", view, getView(position+1), getView(position+2))
		features.Add("shapes", getView(position-1).shape, view.shape, getView(position+1).shape)
		if token := sentence.Tokens[position]; token.IsCapitalized() || !token.Entry.IsCommonWord() || view.known != "" {
			run := findRun(sentence, position)
			addRunFeatures(&features, view, run, position, getView)
			addSpellingFeatures(&features, view, token)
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

func addOwnFeatures(features *linear.Features, view tokenView) {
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

func addNeighborFeatures(features *linear.Features, side string, view, near, far tokenView) {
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

func addRunFeatures(features *linear.Features, view tokenView, run document.Span, position int, getView func(int) tokenView) {
	first, last, before, after := getView(run.Start), getView(run.End-1), getView(run.Start-1), getView(run.End)
	length := strconv.Itoa(run.Length())
	features.Add("run position", length, strconv.Itoa(position-run.Start), view.shape)
	features.Add("run first", first.entry, length)
	features.Add("run first group", first.group, length)
	features.Add("run last", last.entry, length)
	features.Add("run last group", last.group, strconv.FormatBool(run.Length() > 1))
	features.Add("run before", before.word)
	features.Add("run before group", before.group)
	features.Add("run before pair", getView(run.Start-2).entry, getView(run.Start-2).shape, before.word)
	features.Add("run after", after.word)
	features.Add("run after group", after.group)
	features.Add("run around", before.word, after.tag)
}

func addSpellingFeatures(features *linear.Features, view tokenView, token document.Token) {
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
