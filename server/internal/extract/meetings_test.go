package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/extract"
)

func TestDecisionIsAnAgreementAndNoTask(t *testing.T) {
	result := extractMeeting(t, "The beta is late.", "Then we agreed to move the launch to March.")

	assert.Equal(t, []extract.Statement{{Text: "Move the launch to March", BlockID: "speech1"}}, result.Agreements)
	assert.Empty(t, result.Tasks)
}

func TestOpenProposalIsNoAgreement(t *testing.T) {
	result := extractMeeting(t, "Sales are flat.", "Maybe we could drop the free plan.", "I'm not sure, let's come back to that.")

	assert.Empty(t, result.Agreements)
}

func TestAcceptedRequestIsOneTaskOfTheAddressee(t *testing.T) {
	result := extractMeeting(t, "Marta, can you, um, update the release plan?", "Sure, I'll do it to-morrow.")

	require.Equal(t, []string{"Update the release plan"}, listTitles(result))
	assert.Equal(t, "2027-01-12", result.Tasks[0].DueDate)
	assert.Equal(t, []extract.Entity{{Name: "Marta", Kind: extract.KindPerson}}, result.Tasks[0].People)
}

func TestRefusedRequestIsNoTask(t *testing.T) {
	assert.Empty(t, extractMeeting(t, "Could you redo the pricing page?", "No, sorry, I can't.").Tasks)
}

func TestSummaryGroupsCleanPointsByAnnouncedTopic(t *testing.T) {
	result := extractMeeting(t,
		"Let us talk about the launch date.",
		"So, um, the support team needs, uh, two more days of training.",
		"We agreed to launch the website next month.",
		"The next topic is the budget.",
		"- We have spent seventy percent of the money.",
		"I will send the figures by Friday.",
	)

	assert.Equal(t, []extract.Topic{
		{Title: "Launch date", Points: []extract.Statement{
			{Text: "The support team needs two more days of training", BlockID: "speech1"},
			{Text: "Agreed: Launch the website next month", BlockID: "speech2"},
		}},
		{Title: "Budget", Points: []extract.Statement{
			{Text: "We have spent 70% of the money", BlockID: "speech4"},
			{Text: "To do: Send the figures (due Jan 15)", BlockID: "speech5"},
		}},
	}, result.Topics)
}

func TestTypedNotesAddAgreementsTasksAndPoints(t *testing.T) {
	blocks := append(makeBlocks(extract.BlockSpeech, "The warehouse lease ends in June."),
		makeBlocks(extract.BlockParagraph, "Decision: renew for two years", "Call the landlord tomorrow")...)

	result := runExtractor(t, extract.Input{IsMeeting: true, Blocks: blocks})

	assert.Equal(t, []extract.Statement{{Text: "Renew for two years", BlockID: "paragraph0"}}, result.Agreements)
	assert.Equal(t, []string{"Call the landlord"}, listTitles(result))
	assert.Equal(t, "From your notes", result.Topics[len(result.Topics)-1].Title)
}

func TestMeetingWithoutSpeechHasNoMinutes(t *testing.T) {
	assert.Equal(t, extract.Result{}, extractMeeting(t))
}
