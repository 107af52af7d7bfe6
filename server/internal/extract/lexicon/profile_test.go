package lexicon_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/extract/lexicon"
)

func TestLookupProfileFindsEveryListedWord(t *testing.T) {
	for word, profile := range lexicon.AllProfiles() {
		require.True(t, lexicon.LookupProfile(word) == profile, word)
	}
}

func TestLookupProfileReturnsZeroForAnUnlistedWord(t *testing.T) {
	for _, word := range []string{"", "0", "nokiaq", "今日"} {
		assert.Zero(t, lexicon.LookupProfile(word), word)
	}
}

func TestProfileGivesTheSenseOfAName(t *testing.T) {
	for word, sense := range map[string]lexicon.Sense{
		"priya": lexicon.SenseGivenName, "lagos": lexicon.SensePlace, "nokia": lexicon.SenseOrganization,
	} {
		assert.True(t, lexicon.LookupProfile(word).HasSense(sense), word)
	}
}
