package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/extract"
)

func listAgreements(result extract.Result) []string {
	var texts []string
	for _, agreement := range result.Agreements {
		texts = append(texts, agreement.Text)
	}
	return texts
}

func TestDecisionIsAnAgreementAndNoTask(t *testing.T) {
	result := extractMeeting(t, "The beta is late.", "Then we agreed to move the launch to March.")

	assert.Equal(t, []extract.Statement{{Text: "Move the launch to March", BlockID: "speech1"}}, result.Agreements)
	assert.Empty(t, result.Tasks)
}

func TestOpenProposalIsNoAgreement(t *testing.T) {
	result := extractMeeting(t, "Sales are flat.", "Maybe we could drop the free plan.", "I'm not sure, let's come back to that.")

	assert.Empty(t, result.Agreements)
}

func TestAgreeingWithARefusalDoesNotAdoptTheProposal(t *testing.T) {
	result := extractMeeting(t, "Let's drop the free plan.", "No, that is half of our users.", "Agreed.")

	assert.Empty(t, result.Agreements)
}

func TestNoToACallForObjectionsAdoptsTheProposal(t *testing.T) {
	result := extractMeeting(t, "I propose we introduce parking permits.", "Anyone against?", "No.", "Carried.")

	assert.Equal(t, []string{"Introduce parking permits"}, listAgreements(result))
}

func TestAgreementReadsAsADecision(t *testing.T) {
	cases := []struct {
		name     string
		segments []string
		expected string
	}{
		{"progressive", []string{"Okay, so we're hiring a courier and selling the van.", "Agreed."}, "Hire a courier and sell the van"},
		{"negated", []string{"Should we extend the warranty?", "No, we decided not to extend it."}, "Do not extend the warranty"},
		{"bare option", []string{"The terrace is bigger.", "Fine, terrace it is."}, "Go with the terrace"},
		{"part of a proposal", []string{"What if we raise the fare to twelve euros?", "Yes.", "Okay, twelve euros, settled."}, "Raise the fare to 12 euros"},
		{"bare figure", []string{"Next item is the deposit.", "Okay, thirty percent it is."}, "Go with 30% for the deposit"},
		{"bare day", []string{"Can you start on May 4?", "No, sorry.", "Okay, the fifteenth it is."}, "Start on the 15th"},
		{"implied object", []string{"First item, the cleaning contract.", "We agreed to renew for two years."}, "Renew the cleaning contract for two years"},
		{"spliced sentence", []string{"Then let us move the audit to March 23, yes, agreed, thanks everyone."}, "Move the audit to March 23"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, []string{testCase.expected}, listAgreements(extractMeeting(t, testCase.segments...)))
		})
	}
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

func TestTypedNotesAddAgreementsTasksAndPoints(t *testing.T) {
	blocks := append(makeBlocks(extract.BlockSpeech, "The warehouse lease ends in June."),
		makeBlocks(extract.BlockParagraph, "Decision: renew for two years", "Call the landlord tomorrow")...)

	result := runExtractor(t, extract.Input{IsMeeting: true, Blocks: blocks})

	assert.Equal(t, []extract.Statement{{Text: "Renew for two years", BlockID: "paragraph0"}}, result.Agreements)
	assert.Equal(t, []string{"Call the landlord"}, listTitles(result))
	assert.Equal(t, "From your notes", result.Topics[len(result.Topics)-1].Title)
}

func TestTypedNoteIsQuotedAsTyped(t *testing.T) {
	blocks := makeBlocks(extract.BlockParagraph, "Ana = Ana Ruiz (security)")

	result := runExtractor(t, extract.Input{IsMeeting: true, KnownEntities: []extract.Entity{anaRuiz}, Blocks: blocks})

	assert.Equal(t, []string{"Ana = Ana Ruiz (security)"}, listPoints(result))
}

func TestMeetingWithoutSpeechHasNoMinutes(t *testing.T) {
	assert.Equal(t, extract.Result{}, extractMeeting(t))
}
