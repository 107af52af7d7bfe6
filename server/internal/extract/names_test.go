package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/extract"
)

func TestNewNames(t *testing.T) {
	for text, names := range map[string][]string{
		"Email April about the lease":                      {"person April"},
		"Lunch with Dr. Zoë van der Berg.":                 {"person Zoë van der Berg"},
		"talked to priya about the move":                   {"person Priya"},
		"Quote from Halden Logistics came in.":             {"organization Halden Logistics"},
		"w/ Leo Martins and Sofia":                         {"person Leo Martins", "person Sofia"},
		"Flew to Sofia with Leo Martins.":                  {"person Leo Martins"},
		"Maersk and Nokia both replied.":                   {"organization Maersk", "organization Nokia"},
		"Spoke to José Álvarez (Uni Köln) today.":          {"person José Álvarez", "organization Uni Köln"},
		"Tablet: coffee with Olek Nowak.":                  {"person Olek Nowak"},
		"Write to Olek.Nowak@example.com":                  nil,
		"Seeing Dana Sunday.":                              {"person Dana"},
		"Flew to Lisbon on Monday and worked in Figma.":    nil,
		"Mom called about the dentist and the legal team.": nil,
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, names, listNames(extractParagraph(t, text)))
		})
	}
}

func TestKnownNames(t *testing.T) {
	known := []extract.Entity{
		anaRuiz, harbor,
		{ID: "will", Name: "Will Tanaka", Kind: extract.KindPerson},
		{ID: "noemie", Name: "Noémie Vasseur", Kind: extract.KindPerson},
		{ID: "dental", Name: "Brightmoor Dental Group", Kind: extract.KindOrganization, Aliases: []string{"BDG"}},
	}
	for text, names := range map[string][]string{
		"ana liked it":                  {"person Ana Ruiz"},
		"Saw Ms. Ruiz today.":           {"person Ana Ruiz"},
		"noemie's draft is good":        {"person Noémie Vasseur"},
		"bdg renewed":                   {"organization Brightmoor Dental Group"},
		"Harbor is on schedule.":        {"project Harbor"},
		"Will thinks it is too late.":   {"person Will Tanaka"},
		"It will rain.":                 {},
		"Met Ana Torres at the bakery.": {"person Ana Torres"},
	} {
		t.Run(text, func(t *testing.T) {
			assert.ElementsMatch(t, names, listNames(extractParagraph(t, text, known...)))
		})
	}
}

func TestFirstNameOfTwoKnownPeopleLinksNeither(t *testing.T) {
	anaTorres := extract.Entity{ID: "torres", Name: "Ana Torres", Kind: extract.KindPerson}

	result := extractParagraph(t, "Coffee with Ana.", anaRuiz, anaTorres)

	require.Len(t, result.Mentions, 1)
	assert.Empty(t, result.Mentions[0].Entity.ID)
}

func TestNearlyKnownNameIsNotLinked(t *testing.T) {
	result := extractParagraph(t, "Coffee with Ann.", extract.Entity{ID: "anna", Name: "Anna", Kind: extract.KindPerson})

	assert.Equal(t, []string{"person Ann"}, listNames(result))
}

func TestInitialOfAKnownPersonIsNotLinked(t *testing.T) {
	block := extract.Block{Kind: extract.BlockTableRow, Cells: []string{"A", "B"}, IsHeader: true}
	known := []extract.Entity{{ID: "anna", Name: "Anna B.", Kind: extract.KindPerson}}

	result := runExtractor(t, extract.Input{KnownEntities: known, Blocks: []extract.Block{block}})

	assert.Empty(t, result.Mentions)
}

func TestMentionKeepsTheTextAsWrittenAndItsSentence(t *testing.T) {
	result := extractParagraph(t, "Slow day. Saw ana at noon.", anaRuiz)

	assert.Equal(t, []extract.Mention{{Entity: anaRuiz, BlockID: "paragraph0", Text: "ana", Sentence: "Saw ana at noon."}}, result.Mentions)
}

func TestExplicitLinkIsAMentionWhateverItsText(t *testing.T) {
	block := extract.Block{Kind: extract.BlockParagraph, Text: "the old name is gone", LinkedEntityIDs: []string{harbor.ID}}

	result := runExtractor(t, extract.Input{KnownEntities: []extract.Entity{harbor}, Blocks: []extract.Block{block}})

	assert.Equal(t, []string{"project Harbor"}, listNames(result))
}

func TestOtherLanguagesLinkKnownNamesAndInventNothing(t *testing.T) {
	for _, text := range []string{
		"Hoy hablé con Ana Ruiz en Madrid. Tengo que enviar el informe a Pedro Gómez.",
		"Heute mit Ana Ruiz über das Budget gesprochen. Ich muss noch die Rechnung an Klaus schicken.",
		"Réunion avec Ana Ruiz ce matin, il faut envoyer le devis à Paul avant vendredi.",
		"今日はAna Ruizと予算について話した。",
	} {
		t.Run(text, func(t *testing.T) {
			result := extractParagraph(t, text, anaRuiz)

			assert.Equal(t, []string{"person Ana Ruiz"}, listNames(result))
			assert.Empty(t, result.Tasks)
		})
	}
}
