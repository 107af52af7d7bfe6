package document_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/extract/document"
	"daymark/server/internal/extract/lexicon"
)

func TestTokenizeExpandsContractionsAndShorthand(t *testing.T) {
	for text, expected := range map[string]string{
		"I’ll call Ana's vet":      "i will call ana 's vet",
		"can't, dont":              "can not , do not",
		"f/u w/Zoë tmrw":           "follow up with zoe tomorrow",
		"3/4 inch—at 3:30pm!!":     "3/4 inch — at 3:30pm !!",
		"to Ana.Ruiz@Acme.Org.":    "to ana.ruiz@acme.org .",
		"see https://a.example/b.": "see https://a.example/b .",
	} {
		t.Run(text, func(t *testing.T) {
			var words []string
			for _, token := range document.Tokenize(text) {
				words = append(words, token.Word)
			}
			assert.Equal(t, expected, strings.Join(words, " "))
		})
	}
}

func TestParseSplitsSentences(t *testing.T) {
	dictionary, err := lexicon.LoadDictionary()
	require.NoError(t, err)
	parser, err := document.NewParser(dictionary)
	require.NoError(t, err)
	for text, expected := range map[string][]string{
		"met at 3. call ana":            {"met at 3.", "call ana"},
		"Saw Dr. Lee. Good news.":       {"Saw Dr. Lee.", "Good news."},
		"Paid Acme Inc. Call the bank.": {"Paid Acme Inc.", "Call the bank."},
		"Nora T. Wells agreed.":         {"Nora T. Wells agreed."},
		"first line\nsecond line":       {"first line", "second line"},
	} {
		t.Run(text, func(t *testing.T) {
			var sentences []string
			for _, sentence := range parser.Parse([]document.Block{{Text: text}}).Sentences {
				sentences = append(sentences, sentence.GetSnippet())
			}
			assert.Equal(t, expected, sentences)
		})
	}
}

func TestAddressesAndCodesAreNoEvidenceOfAnotherLanguage(t *testing.T) {
	dictionary, err := lexicon.LoadDictionary()
	require.NoError(t, err)
	parser, err := document.NewParser(dictionary)
	require.NoError(t, err)

	parsed := parser.Parse([]document.Block{{Text: "Ana Ruiz ana@a.example ruiz@b.example www.a.example x4471"}})

	assert.True(t, parsed.Sentences[0].IsEnglish)
}

func FuzzTokenize(f *testing.F) {
	f.Add("Dr. O'Neil won’t f/u w/o 1,200.50 — 今日 ⏰️ www.a.example/b?c")
	f.Fuzz(func(t *testing.T, text string) {
		previousStart := 0
		for _, token := range document.Tokenize(text) {
			require.True(t, previousStart <= token.Start && token.Start < token.End && token.End <= len(text))
			previousStart = token.Start
		}
	})
}
