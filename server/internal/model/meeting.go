package model

import (
	"time"

	"daymark/server/internal/api/openapi"
)

// Meeting is a recording with the user's notes and what was extracted from both.
type Meeting struct {
	Record
	FieldTimes  FieldTimes
	Title       string
	StartedAt   time.Time
	DurationSec int
	Status      openapi.MeetingStatus
	Failure     *openapi.MeetingFailure
	Progress    float32
	// HasBegunUnderLimit records that minutes were left when the server first saw the meeting.
	HasBegunUnderLimit bool
	// AudioContentType is empty until the audio is stored and its minutes are counted.
	AudioContentType string
	HasSpeech        bool
	Summary          List[openapi.MeetingTopic]
	Agreements       List[openapi.MeetingPoint]
	Notes            RichText `gorm:"embedded;embeddedPrefix:notes_"`
}

// HasAudio reports whether the recording is stored.
func (m Meeting) HasAudio() bool {
	return m.AudioContentType != ""
}

// GetAudioName returns the name of the recording in the user's storage.
func (m Meeting) GetAudioName() string {
	return m.GetDirectoryName() + "/audio"
}

// GetDirectoryName returns the directory of the meeting's files in the user's storage.
func (m Meeting) GetDirectoryName() string {
	return "meetings/" + m.ID.String()
}

// ToAPI returns the meeting as devices receive it.
func (m Meeting) ToAPI() openapi.Meeting {
	return openapi.Meeting{
		ID:          m.ID,
		Title:       m.Title,
		StartedAt:   m.StartedAt,
		DurationSec: m.DurationSec,
		Status:      m.Status,
		Failure:     m.Failure,
		Progress:    m.Progress,
		HasAudio:    m.HasAudio(),
		HasSpeech:   m.HasSpeech,
		Summary:     m.Summary.ToSlice(),
		Agreements:  m.Agreements.ToSlice(),
		NotesHTML:   m.Notes.HTML,
	}
}

// Transcript has the id of its meeting. It is a record of its own, so that a
// change to the meeting does not send the transcript to every device again.
type Transcript struct {
	Record
	Segments List[openapi.TranscriptSegment]
}

// ToAPI returns the transcript as devices receive it.
func (t Transcript) ToAPI() openapi.Transcript {
	return openapi.Transcript{ID: t.ID, Segments: t.Segments.ToSlice()}
}
