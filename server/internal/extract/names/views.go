package names

import (
	"cmp"
	"strconv"
	"strings"
	"unicode"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/lexicon"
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
	// isPlain holds for a word that is so unlikely to be part of a name that it needs few features.
	isPlain bool
	profile lexicon.Profile
	// sense is the likeliest sense of profile, and cluster its cluster for the token's spelling.
	sense, cluster string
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
		view.setProfile(token)
		view.isPlain = isPlain(token)
		views[position] = view
	}
	for _, found := range matches {
		for position := found.Start; position < found.End; position++ {
			views[position].isPlain = false
			views[position].known = string(found.form) + string(found.entities[0].Kind) + strconv.Itoa(min(position-found.Start, 1))
		}
	}
	return views
}

// isPlain reports whether token is punctuation, or a frequent word in lower case that is no noun or adjective.
func isPlain(token document.Token) bool {
	isFunctional := token.Entry.Rarity == 1 && !token.HasTag("NN") && !token.HasTag("JJ") && !token.Entry.IsGivenName()
	return !token.IsCapitalized() && (!token.IsWord() || isFunctional)
}

func (v *tokenView) setProfile(token document.Token) {
	if !token.IsWord() || token.IsNumber() {
		return
	}
	// A compound such as "Pinto-Leite" takes the profile of its first part.
	firstPart, _, _ := strings.Cut(token.Word, "-")
	v.profile = lexicon.LookupProfile(firstPart)
	v.cluster = v.profile.LowercaseCluster
	if v.cluster == "" || v.shape == "Title" || v.shape == "UPPER" || v.profile.IsProperNoun() {
		v.cluster = cmp.Or(v.profile.CapitalizedCluster, v.cluster)
	}
	v.sense = describeSense(v.profile, token.Entry)
}

func describeSense(profile lexicon.Profile, entry lexicon.Entry) string {
	switch {
	case entry.IsWord() && !profile.IsProperNoun():
		return "word"
	case profile.Senses == "" && entry.IsGivenName():
		return "given"
	case profile.Senses == "":
		return "unknown" + profile.Casing
	}
	names := [lexicon.SenseCount]string{"given", "family", "place", "organization"}
	for _, level := range "432" {
		if index := strings.IndexRune(profile.Senses, level); index >= 0 {
			return names[index]
		}
	}
	return "other"
}
