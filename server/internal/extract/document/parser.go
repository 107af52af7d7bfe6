package document

import (
	"fmt"
	"strings"

	"github.com/jdkato/prose/v3/segment"
	"github.com/jdkato/prose/v3/tag"

	"daymark/server/internal/extract/lexicon"
)

// maxSentenceLength bounds the stages whose cost is quadratic in a sentence's token count.
const maxSentenceLength = 150

// Parser splits blocks into tagged sentences. It is safe for concurrent use.
type Parser struct {
	dictionary *lexicon.Dictionary
	segmenter  *segment.Segmenter
	tagger     *tag.Tagger
}

// NewParser loads prose's English models.
func NewParser(dictionary *lexicon.Dictionary) (*Parser, error) {
	segmenter, err := segment.New()
	if err != nil {
		return nil, fmt.Errorf("load sentence segmenter: %w", err)
	}
	tagger, err := tag.New()
	if err != nil {
		return nil, fmt.Errorf("load part-of-speech tagger: %w", err)
	}
	return &Parser{dictionary: dictionary, segmenter: segmenter, tagger: tagger}, nil
}

// Parse returns the sentences of blocks.
func (p *Parser) Parse(blocks []Block) *Document {
	parsed := &Document{Blocks: blocks}
	for blockIndex := range blocks {
		block := &blocks[blockIndex]
		sources := []string{block.Text}
		if block.Kind == BlockTableRow {
			sources = block.Cells
		}
		for cellIndex, source := range sources {
			for _, sentence := range p.splitSentences(source) {
				sentence.Block, sentence.BlockIndex, sentence.CellIndex = block, blockIndex, cellIndex
				sentence.Index = len(parsed.Sentences)
				p.tagSentence(sentence)
				parsed.Sentences = append(parsed.Sentences, sentence)
			}
		}
	}
	markEnglish(parsed.Sentences)
	return parsed
}

func (p *Parser) splitSentences(source string) []*Sentence {
	tokens := restorePunctuation(p.restoreApostrophes(Tokenize(source)))
	var sentences []*Sentence
	start, startsLine := 0, true
	for end := 1; end <= len(tokens); end++ {
		endsLine := end == len(tokens) || strings.Contains(source[tokens[end-1].Start:tokens[end].Start], "\n")
		if endsLine || end-start >= maxSentenceLength || p.isBoundary(source, tokens[start:end], tokens[end]) {
			sentences = append(sentences, &Sentence{Source: source, Tokens: tokens[start:end:end], StartsLine: startsLine})
			start, startsLine = end, endsLine
		}
	}
	return sentences
}

// isBoundary reports whether a sentence ends between tokens and next. The segmenter expects
// capitals after a period, which phone typing lacks, so it decides only after an abbreviation.
func (p *Parser) isBoundary(source string, tokens []Token, next Token) bool {
	last := tokens[len(tokens)-1]
	if !next.HasSpaceBefore && !next.IsWord() {
		return false
	}
	if len(tokens) > 1 && !last.HasSpaceBefore && strings.Contains(`"”’)`, last.Text) {
		last = tokens[len(tokens)-2]
	}
	if !last.IsWord() {
		return (strings.ContainsAny(last.Text, ".!?。！？") || last.Word == ".") && (next.IsCapitalized() || !strings.HasPrefix(last.Text, ".."))
	}
	if !strings.HasSuffix(last.Text, ".") || titles.Has(last.Word) || !next.IsCapitalized() || p.endsWithMiddleInitial(tokens, next) {
		return false
	}
	return p.dictionary.Lookup(next.Word).IsCommonWord() && !isInitial(strings.TrimSuffix(last.Text, ".")) ||
		len(p.segmenter.Segment(source[tokens[0].Start:next.End])) > 1
}

// endsWithMiddleInitial reports whether tokens end with a given name and an initial, and next is a family name.
func (p *Parser) endsWithMiddleInitial(tokens []Token, next Token) bool {
	if len(tokens) < 2 {
		return false
	}
	first, initial := tokens[len(tokens)-2], strings.TrimSuffix(tokens[len(tokens)-1].Text, ".")
	return isInitial(initial) && first.IsCapitalized() && p.dictionary.Lookup(first.Word).IsGivenName() && p.dictionary.Lookup(next.Word).IsFamilyName()
}

// restoreApostrophes resolves the contractions that only the next word reveals:
// "ill call", "tashas coat" and "Ana's going".
func (p *Parser) restoreApostrophes(tokens []Token) []Token {
	restored := make([]Token, 0, len(tokens)+1)
	for index, token := range tokens {
		var next Token
		if index+1 < len(tokens) {
			next = tokens[index+1]
		}
		switch expansion := shorthandBeforeVerb[token.Word]; {
		case expansion != "" && token.Text != "ID" && p.dictionary.Lookup(next.Word).VerbUsage > lexicon.VerbRarely:
			restored = appendExpansion(restored, token, expansion)
		case token.Word == "'s" && auxiliaryFollowers.Has(next.Word):
			token.Word = "is"
			restored = append(restored, token)
		case p.isBarePossessive(token) && p.dictionary.Lookup(next.Word).NounCategory > 0 && len(next.Word) > 2:
			token.Text, token.Word, token.End = token.Text[:len(token.Text)-1], token.Word[:len(token.Word)-1], token.End-1
			restored = append(restored, token, Token{Text: "'s", Word: "'s", Start: token.End, End: token.End + 1})
		default:
			restored = append(restored, token)
		}
	}
	return restored
}

// isBarePossessive reports whether token is an unknown lower-case word made of a given name and "s".
func (p *Parser) isBarePossessive(token Token) bool {
	name, hasSuffix := strings.CutSuffix(token.Word, "s")
	return hasSuffix && len(name) > 2 && token.Text == token.Word && p.dictionary.Lookup(token.Word) == lexicon.Entry{} &&
		p.dictionary.Lookup(name).IsGivenName() && !p.dictionary.Lookup(name).IsWord()
}

func (p *Parser) tagSentence(sentence *Sentence) {
	tagged := make([]tag.Token, len(sentence.Tokens))
	sentence.Words = make([]string, len(sentence.Tokens))
	for index := range sentence.Tokens {
		token := &sentence.Tokens[index]
		token.Entry, token.BaseVerb = p.dictionary.Lookup(token.Word), p.dictionary.FindBaseVerb(token.Word)
		if token.BaseVerb != "" {
			token.BaseUsage = p.dictionary.Lookup(token.BaseVerb).VerbUsage
		}
		sentence.Words[index], tagged[index].Text = token.Word, spellForTagger(*token, index)
	}
	p.tagger.TagTokens(tagged)
	for index := range tagged {
		sentence.Tokens[index].Tag = tagged[index].Tag
	}
}

// spellForTagger removes the capitals that would make the tagger take a common word for a name.
func spellForTagger(token Token, index int) string {
	switch {
	case token.Word == "i":
		return "I"
	case !token.IsCapitalized() && token.Word != "":
		return token.Word
	case token.Entry.IsCommonWord() && (index == 0 || token.Text == strings.ToUpper(token.Text)):
		return token.Word
	}
	return token.Text
}
