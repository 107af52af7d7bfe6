package meeting

import (
	"context"
	"strconv"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
	"daymark/server/internal/extract"
	"daymark/server/internal/model"
	"daymark/server/internal/queue"
	"daymark/server/internal/record"
	"daymark/server/internal/workspace"
)

// SummarizeJob extracts the summary, agreements, tasks and mentions of a transcribed meeting.
var SummarizeJob = queue.Kind{Name: "summarize_meeting", Queue: queue.Default}

// Summarize runs SummarizeJob. It reads the notes under the user's lock, and never changes them.
func (s *Service) Summarize(ctx context.Context, extractor *extract.Extractor, userID, id uuid.UUID) error {
	_, err := s.modify(ctx, userID, id, func(tx *database.Tx, meeting *model.Meeting) error {
		source, err := buildSource(tx, *meeting)
		if err != nil {
			return err
		}
		result, err := workspace.ProcessSource(tx, extractor, source, s.Now())
		if err != nil {
			return err
		}
		meeting.Status, meeting.Failure, meeting.Summary = openapi.MeetingStatusReady, nil, nil
		meeting.Agreements = citeStatements(source, result.Agreements)
		for _, topic := range result.Topics {
			meeting.Summary = append(meeting.Summary, openapi.MeetingTopic{Title: topic.Title, Points: citeStatements(source, topic.Points)})
		}
		return nil
	})
	return record.IgnoreMissing(err)
}

func buildSource(tx *database.Tx, meeting model.Meeting) (workspace.Source, error) {
	transcript, err := record.Find[model.Transcript](tx.DB, openapi.RecordTypeTranscripts, meeting.UserID, meeting.ID)
	if err != nil {
		return workspace.Source{}, err
	}
	location, err := tx.User.GetLocation()
	if err != nil {
		return workspace.Source{}, err
	}
	noteBlocks, err := workspace.ReadBlocks(meeting.Notes)
	if err != nil {
		return workspace.Source{}, err
	}
	source := workspace.Source{
		Type:       openapi.SourceTypeMeeting,
		ID:         meeting.ID,
		Date:       model.GetLocalDate(meeting.StartedAt, location),
		OccurredAt: meeting.StartedAt,
		OffsetsMs:  make(map[string]int, len(transcript.Segments)),
	}
	for index, segment := range transcript.Segments {
		// The id of a note block cannot contain a colon.
		blockID := "segment:" + strconv.Itoa(index)
		source.Blocks = append(source.Blocks, extract.Block{ID: blockID, Kind: extract.BlockSpeech, Text: segment.Text})
		source.OffsetsMs[blockID] = segment.StartMs
	}
	source.Blocks = append(source.Blocks, noteBlocks...)
	return source, nil
}

func citeStatements(source workspace.Source, statements []extract.Statement) []openapi.MeetingPoint {
	points := make([]openapi.MeetingPoint, len(statements))
	for index, statement := range statements {
		blockID, offsetMs := source.GetEvidence(statement.BlockID)
		points[index] = openapi.MeetingPoint{Text: statement.Text, BlockID: model.ToNullable(blockID), OffsetMs: model.ToNullable(offsetMs)}
	}
	return points
}
