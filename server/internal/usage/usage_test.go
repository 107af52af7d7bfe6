package usage

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

var endOfJanuary = time.Date(2027, 1, 31, 20, 0, 0, 0, time.UTC)

func TestMonthIsInTheUsersTimeZone(t *testing.T) {
	db := testutil.NewDependencies(t).DB.WithContext(t.Context())

	current, err := Get(db, model.User{TimeZone: "Asia/Singapore"}, endOfJanuary)

	require.NoError(t, err)
	assert.Equal(t, "2027-02", current.Month)
}

func TestLimitsFollowTheActivePlan(t *testing.T) {
	db := testutil.NewDependencies(t).DB.WithContext(t.Context())
	cases := map[string]struct {
		user                     model.User
		minuteLimit, digestLimit *int
	}{
		"free":        {model.User{Plan: model.PlanFree}, new(120), new(2)},
		"pro":         {model.User{Plan: model.PlanPro}, new(1200), nil},
		"unlimited":   {model.User{Plan: model.PlanUnlimited}, nil, nil},
		"expired pro": {model.User{Plan: model.PlanPro, PlanExpiresAt: &endOfJanuary}, new(120), new(2)},
	}
	for name, testCase := range cases {
		current, err := Get(db, testCase.user, endOfJanuary)

		require.NoError(t, err)
		assert.Equal(t, testCase.minuteLimit, model.FromNullable(current.MeetingMinuteLimit), name)
		assert.Equal(t, testCase.digestLimit, model.FromNullable(current.DigestLimit), name)
	}
}
