package meeting_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/meeting"
	"daymark/server/internal/queue"
	"daymark/server/internal/testutil"
)

const freeMinutes = 120

// uploadConcurrently returns how many uploads got each status.
func uploadConcurrently(t *testing.T, user account, paths []string, audio []byte) map[int]int {
	t.Helper()
	var group sync.WaitGroup
	statuses := make([]int, len(paths))
	for index, path := range paths {
		group.Go(func() { statuses[index] = user.uploadAudio(t, path, audio).Status })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

func TestUploadQueuesTranscriptionOnItsOwnQueue(t *testing.T) {
	user := createAccount(t)

	uploaded := apitest.Decode[openapi.Meeting](t, user.uploadAudio(t, user.createMeeting(t), synthesizeSilence(t, 5)))

	assert.True(t, uploaded.HasAudio)
	jobs := testutil.ListJobs(t, user.dependencies.DB)
	require.Len(t, jobs, 1)
	assert.Equal(t, queue.Speech, jobs[0].Queue)
}

func TestRepeatedUploadCountsStartedMinutesOnce(t *testing.T) {
	user := createAccount(t)
	path := user.createMeeting(t)

	counts := uploadConcurrently(t, user, []string{path, path, path}, synthesizeSilence(t, 61))

	assert.Equal(t, map[int]int{http.StatusAccepted: 3}, counts)
	assert.Equal(t, 2, user.getUsedMinutes(t))
}

func TestMeetingBegunAtLimitIsRefused(t *testing.T) {
	user := createAccount(t)
	user.addUsedMinutes(t, freeMinutes)

	response := user.uploadAudio(t, user.createMeeting(t), synthesizeSilence(t, 5))

	assert.Equal(t, openapi.ErrorCodeLimitReached, response.GetErrorCode(t))
	assert.False(t, user.getOnlyMeeting(t).HasAudio)
	assert.Equal(t, freeMinutes, user.getUsedMinutes(t))
}

func TestMeetingBegunUnderLimitIsAcceptedWhole(t *testing.T) {
	user := createAccount(t)
	user.addUsedMinutes(t, freeMinutes-1)
	path := user.createMeeting(t)
	user.addUsedMinutes(t, 30)

	uploaded := apitest.Decode[openapi.Meeting](t, user.uploadAudio(t, path, synthesizeSilence(t, 180)))

	assert.Equal(t, 180, uploaded.DurationSec)
}

func TestLastFreeMinuteAdmitsOneOfConcurrentRefusedUploads(t *testing.T) {
	user := createAccount(t)
	user.addUsedMinutes(t, freeMinutes)
	paths := []string{user.createMeeting(t), user.createMeeting(t), user.createMeeting(t), user.createMeeting(t)}
	user.addUsedMinutes(t, -1)

	counts := uploadConcurrently(t, user, paths, synthesizeSilence(t, 5))

	assert.Equal(t, map[int]int{http.StatusAccepted: 1, http.StatusPaymentRequired: 3}, counts)
	assert.Equal(t, freeMinutes, user.getUsedMinutes(t))
}

func TestMeetingsCreatedInAdvanceDoNotLiftLimit(t *testing.T) {
	user := createAccount(t)
	paths := []string{user.createMeeting(t), user.createMeeting(t), user.createMeeting(t)}
	user.addUsedMinutes(t, freeMinutes+int(meeting.MaxAudioDuration.Minutes()))

	counts := uploadConcurrently(t, user, paths, synthesizeSilence(t, 5))

	assert.Equal(t, map[int]int{http.StatusAccepted: 1, http.StatusPaymentRequired: 2}, counts)
}

func TestRefusedAudioNamesItsCauseAndCostsNothing(t *testing.T) {
	cases := map[string]struct {
		audio           []byte
		expectedCode    openapi.ErrorCode
		expectedFailure openapi.MeetingFailure
	}{
		"text":  {[]byte("These are notes, not a recording."), openapi.ErrorCodeUnsupportedFile, openapi.MeetingFailureNotAudio},
		"empty": {nil, openapi.ErrorCodeUnsupportedFile, openapi.MeetingFailureNotAudio},
		"too long": {
			buildSparseWAV(meeting.MaxAudioDuration.Seconds() + 60), openapi.ErrorCodeTooLarge, openapi.MeetingFailureTooLong,
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			user := createAccount(t)
			validAudio := synthesizeSilence(t, 1)
			path := user.createMeeting(t)

			response := user.uploadAudio(t, path, testCase.audio)

			assert.Equal(t, testCase.expectedCode, response.GetErrorCode(t))
			assert.Equal(t, &testCase.expectedFailure, user.getOnlyMeeting(t).Failure)
			assert.Zero(t, user.getUsedMinutes(t))
			assert.Nil(t, apitest.Decode[openapi.Meeting](t, user.uploadAudio(t, path, validAudio)).Failure)
		})
	}
}

func TestPlaybackServesRequestedRange(t *testing.T) {
	user := createAccount(t)
	path := user.createMeeting(t)
	audio := synthesizeAudio(t, "tone.aac", "sine=d=2")
	user.uploadAudio(t, path, audio).RequireSuccess(t)

	response := user.Send(t, http.MethodGet, path+"/audio", http.Header{"Range": {"bytes=100-199"}}, nil)

	assert.Equal(t, http.StatusPartialContent, response.Status)
	assert.Equal(t, "audio/aac", response.Header.Get("Content-Type"))
	assert.Equal(t, audio[100:200], response.Body)
}
