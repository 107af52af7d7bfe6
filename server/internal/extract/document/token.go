package document

import (
	_ "embed"
	"strings"
	"unicode"
	"unicode/utf8"

	"daymark/server/internal/extract/lexicon"
)

//go:embed spelling.txt
var spellingFile string

var (
	spelling               = lexicon.ParseLists(spellingFile)
	titles                 = spelling.Set("titles")
	abbreviations          = spelling.Set("abbreviations")
	clitics                = spelling.Map("clitics")
	negatedStems           = spelling.Map("negated stems")
	pronounHosts           = spelling.Set("pronoun hosts")
	auxiliaryFollowers     = spelling.Set("auxiliary followers")
	linkEndings            = spelling.Set("link endings")
	punctuationSubstitutes = spelling.Map("punctuation substitutes")
	nounPrefixes           = spelling.Set("noun prefixes")
	shorthand              = spelling.Map("shorthand")
	shorthandBeforeVerb    = spelling.Map("shorthand before verb")
	foreignWords           = spelling.Set("foreign words")
)

// Token is a word or a punctuation mark.
type Token struct {
	// Text is the source text, or one word of the expansion of shorthand such as "f/u".
	Text string
	// Word is the folded form, with contractions expanded and no final period.
	Word string
	// Tag is the Penn Treebank part of speech.
	Tag string
	// Start and End are byte offsets in the text of the block, or of the cell.
	Start, End     int
	HasSpaceBefore bool
	Entry          lexicon.Entry
	// BaseVerb and BaseUsage describe the base form when the word can be an inflected verb.
	BaseVerb  string
	BaseUsage lexicon.VerbUsage
}

// IsWord reports whether the token starts with a letter or a digit, or is a clitic.
func (t Token) IsWord() bool {
	first, _ := utf8.DecodeRuneInString(t.Word)
	return unicode.IsLetter(first) || unicode.IsDigit(first) || t.Word == "'s"
}

// IsCapitalized reports whether the token starts with an upper-case letter.
func (t Token) IsCapitalized() bool {
	first, _ := utf8.DecodeRuneInString(t.Text)
	return unicode.IsUpper(first)
}

// IsNumber reports whether the token starts with a digit.
func (t Token) IsNumber() bool { return t.Word != "" && t.Word[0] >= '0' && t.Word[0] <= '9' }

// IsLink reports whether the token is a URL, a host name or a file name.
func (t Token) IsLink() bool {
	host, _, _ := strings.Cut(t.Word, "/")
	period := strings.LastIndexByte(host, '.')
	return strings.Contains(t.Word, "://") || (period > 0 && linkEndings.Has(host[period+1:]))
}

// HasTag reports whether the part of speech starts with prefix: "NN" covers every noun.
func (t Token) HasTag(prefix string) bool { return strings.HasPrefix(t.Tag, prefix) }

// Tokenize splits text into tokens, without tags or dictionary entries.
func Tokenize(text string) []Token {
	tokens := make([]Token, 0, len(text)/4+1)
	hasSpaceBefore := false
	for start := 0; start < len(text); {
		character, size := utf8.DecodeRuneInString(text[start:])
		if unicode.IsSpace(character) || unicode.Is(unicode.Cf, character) {
			start, hasSpaceBefore = start+size, true
			continue
		}
		end := scanToken(text, start)
		token := Token{Text: text[start:end], Word: Fold(text[start:end]), Start: start, End: end, HasSpaceBefore: hasSpaceBefore}
		if token.IsWord() {
			token.Word = strings.TrimSuffix(token.Word, ".")
		}
		tokens = appendWord(tokens, token)
		start, hasSpaceBefore = end, false
	}
	return tokens
}

// appendWord appends token, split at its clitic or expanded from its shorthand.
func appendWord(tokens []Token, token Token) []Token {
	isAcronym := len(token.Text) <= 3 && token.Text == strings.ToUpper(token.Text) && !strings.Contains(token.Text, "/")
	if expansion, isShorthand := shorthand[token.Word]; isShorthand && !isAcronym {
		return appendExpansion(tokens, token, expansion)
	}
	offset := strings.LastIndexFunc(token.Text, isApostrophe)
	if offset > 0 && strings.HasSuffix(token.Word, "n't") {
		_, size := utf8.DecodeLastRuneInString(token.Text[:offset])
		offset -= size
	}
	if offset < 0 || clitics[Fold(token.Text[offset:])] == "" {
		return append(tokens, token)
	}
	clitic := Token{Text: token.Text[offset:], Word: clitics[Fold(token.Text[offset:])], Start: token.Start + offset, End: token.End}
	if offset == 0 {
		return append(tokens, clitic)
	}
	token.Text, token.End = token.Text[:offset], clitic.Start
	token.Word = Fold(token.Text)
	switch {
	case clitic.Word == "not" && negatedStems[token.Word] != "":
		token.Word = negatedStems[token.Word]
	case clitic.Word == "'s" && token.Word == "let":
		clitic.Word = "us"
	case clitic.Word == "'s" && pronounHosts.Has(token.Word):
		clitic.Word = "is"
	}
	return append(tokens, token, clitic)
}

func appendExpansion(tokens []Token, token Token, expansion string) []Token {
	if token.IsCapitalized() {
		expansion = Capitalize(expansion)
	}
	for word := range strings.FieldsSeq(expansion) {
		token.Text, token.Word = word, strings.ToLower(word)
		tokens = append(tokens, token)
		token.HasSpaceBefore = true
	}
	return tokens
}
