package extract_test

import (
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/extract"
)

var (
	monday        = time.Date(2027, time.January, 11, 0, 0, 0, 0, time.UTC)
	loadExtractor = sync.OnceValues(extract.New)

	anaRuiz = extract.Entity{ID: "ana", Name: "Ana Ruiz", Kind: extract.KindPerson}
	harbor  = extract.Entity{ID: "harbor", Name: "Harbor", Kind: extract.KindProject}
)

func runExtractor(t testing.TB, input extract.Input) extract.Result {
	t.Helper()
	extractor, err := loadExtractor()
	require.NoError(t, err)
	input.Date = monday
	return extractor.Extract(input)
}

func makeBlocks(kind extract.BlockKind, texts ...string) []extract.Block {
	blocks := make([]extract.Block, len(texts))
	for index, text := range texts {
		blocks[index] = extract.Block{ID: string(kind) + strconv.Itoa(index), Kind: kind, Text: text}
	}
	return blocks
}

func extractParagraph(t testing.TB, text string, known ...extract.Entity) extract.Result {
	t.Helper()
	return runExtractor(t, extract.Input{KnownEntities: known, Blocks: makeBlocks(extract.BlockParagraph, text)})
}

func extractMeeting(t testing.TB, segments ...string) extract.Result {
	t.Helper()
	return runExtractor(t, extract.Input{IsMeeting: true, Blocks: makeBlocks(extract.BlockSpeech, segments...)})
}

func listTitles(result extract.Result) []string {
	var titles []string
	for _, task := range result.Tasks {
		titles = append(titles, task.Title)
	}
	return titles
}

func listNames(result extract.Result) []string {
	var names []string
	for _, mention := range result.Mentions {
		names = append(names, string(mention.Entity.Kind)+" "+mention.Entity.Name)
	}
	return names
}
