package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/extract"
)

func TestImplicitTaskGetsItsPersonProjectAndDueDate(t *testing.T) {
	const text = "Met Ana Ruiz about the Harbor project, need to send her the budget by Friday"

	result := extractParagraph(t, text)

	assert.Equal(t, []string{"person Ana Ruiz", "project Harbor"}, listNames(result))
	assert.Equal(t, []extract.Task{{
		Title: "Send budget to Ana Ruiz", DueDate: "2027-01-15", Urgency: extract.UrgencyNormal,
		People:  []extract.Entity{{Name: "Ana Ruiz", Kind: extract.KindPerson}},
		Project: &extract.Entity{Name: "Harbor", Kind: extract.KindProject},
		BlockID: "paragraph0", Sentence: text,
	}}, result.Tasks)
}

func TestWordsThatResembleDatesStayInTheTitle(t *testing.T) {
	for text, title := range map[string]string{
		"Need to review the 24/7 support rota": "Review the 24/7 support rota",
		"Need to order 3/4 inch pipe":          "Order 3/4 inch pipe",
		"Call Marcus":                          "Call Marcus",
		"Email April about the lease":          "Email April about the lease",
		"Decide on the venue":                  "Decide on the venue",
		"Need to fix the monitor":              "Fix the monitor",
		"Buy sunscreen":                        "Buy sunscreen",
	} {
		t.Run(text, func(t *testing.T) {
			result := extractParagraph(t, text)

			require.Equal(t, []string{title}, listTitles(result))
			assert.Empty(t, result.Tasks[0].DueDate)
		})
	}
}

func TestTaskWordings(t *testing.T) {
	for text, titles := range map[string][]string{
		"I promised to return the ladder.":                     {"Return the ladder"},
		"Ana asked me to review the lease.":                    {"Review the lease"},
		"gotta f/u w/ ana tmrw":                                {"Follow up with Ana Ruiz"},
		"dont forget to water the plants":                      {"Water the plants"},
		"Need to order a laptop for Ana and book her flights.": {"Order a laptop for Ana Ruiz", "Book Ana Ruiz's flights"},
		"Buy milk, eggs and bread.":                            {"Buy milk, eggs and bread"},
		"The passport expired, need to renew it.":              {"Renew passport"},
		"The gutters need cleaning.":                           {"Clean the gutters"},
		"I owe Ana the contract.":                              {"Send contract to Ana Ruiz"},
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, titles, listTitles(extractParagraph(t, text, anaRuiz)))
		})
	}
}

func TestStatementsThatAreNoTasks(t *testing.T) {
	for _, text := range []string{
		"Sent the budget this morning.",
		"No need to book the room.",
		"I don't have to call the bank.",
		"Was going to repaint the hall.",
		"If we had time I could rewrite the parser.",
		"Should I call the landlord?",
		"Ana will send the budget by Friday.",
		"Call went well.",
		"Dentist on Thursday at 3.",
		"⏰ 15:30 — call the studio",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Empty(t, listTitles(extractParagraph(t, text, anaRuiz)))
		})
	}
}

func TestUrgencyComesFromAnExplicitCue(t *testing.T) {
	for text, urgency := range map[string]extract.Urgency{
		"Call the bank ASAP":             extract.UrgencyHigh,
		"Call the bank!!":                extract.UrgencyHigh,
		"Call the bank. It's urgent.":    extract.UrgencyHigh,
		"Call the bank, not urgent":      extract.UrgencyLow,
		"Someday I should call the bank": extract.UrgencyLow,
		"Call the bank":                  extract.UrgencyNormal,
	} {
		t.Run(text, func(t *testing.T) {
			result := extractParagraph(t, text)

			require.Equal(t, []string{"Call the bank"}, listTitles(result))
			assert.Equal(t, urgency, result.Tasks[0].Urgency)
		})
	}
}

func TestEachTaskOfASentenceKeepsItsOwnDate(t *testing.T) {
	result := extractParagraph(t, "I need to sign the lease today and pay the deposit by Thursday.")

	require.Len(t, result.Tasks, 2)
	assert.Equal(t, []string{"2027-01-11", "2027-01-14"}, []string{result.Tasks[0].DueDate, result.Tasks[1].DueDate})
}

func TestTaskTakesItsProjectFromTheHeading(t *testing.T) {
	blocks := append(makeBlocks(extract.BlockHeading, "Harbor"), makeBlocks(extract.BlockListItem, "update the roadmap")...)

	result := runExtractor(t, extract.Input{KnownEntities: []extract.Entity{harbor}, Blocks: blocks})

	require.Len(t, result.Tasks, 1)
	assert.Equal(t, &harbor, result.Tasks[0].Project)
}

func TestOpenCheckboxIsAlwaysOneTask(t *testing.T) {
	for text, title := range map[string]string{
		"oat milk":                            "Oat milk",
		"new tyres by Fri":                    "New tyres",
		"tomorrow":                            "Tomorrow",
		"Harbor: taxes":                       "Harbor: taxes",
		"Llamar al banco para pedir una cita": "Llamar al banco para pedir una cita",
	} {
		t.Run(text, func(t *testing.T) {
			result := runExtractor(t, extract.Input{Blocks: makeBlocks(extract.BlockCheckbox, text)})

			require.Equal(t, []string{title}, listTitles(result))
			assert.True(t, result.Tasks[0].IsCheckbox)
		})
	}
}

func TestCheckedBoxIsNoTask(t *testing.T) {
	block := extract.Block{Kind: extract.BlockCheckbox, Text: "Call the bank", IsChecked: true}

	assert.Empty(t, runExtractor(t, extract.Input{Blocks: []extract.Block{block}}).Tasks)
}

func TestTableRowOfAnotherOwnerIsNoTask(t *testing.T) {
	result := runExtractor(t, extract.Input{Blocks: []extract.Block{
		{Kind: extract.BlockTableRow, Cells: []string{"Owner", "Action", "Due"}, IsHeader: true},
		{Kind: extract.BlockTableRow, Cells: []string{"Me", "Draft the survey", "Thursday"}},
		{Kind: extract.BlockTableRow, Cells: []string{"Ana", "Book the venue", "Friday"}},
	}})

	require.Equal(t, []string{"Draft the survey"}, listTitles(result))
	assert.Equal(t, "2027-01-14", result.Tasks[0].DueDate)
}
