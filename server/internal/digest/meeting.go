package digest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/record"
)

// UpdateMeeting copies a meeting's duration and agreements to the digests that list it, which
// may have been built before its recording was processed.
func (s *Service) UpdateMeeting(ctx context.Context, userID, meetingID uuid.UUID) error {
	err := s.db.Write(ctx, userID, record.NewChange(openapi.RecordTypeMeetings, meetingID), func(tx *database.Tx) error {
		meeting, err := record.Find[model.Meeting](tx.DB, openapi.RecordTypeMeetings, userID, meetingID)
		if err != nil {
			return err
		}
		digests, err := listDigestsOfMeeting(tx, meeting)
		if err != nil {
			return err
		}
		if len(digests) == 0 {
			return database.ErrNoChange
		}
		for _, digest := range digests {
			for index := range digest.Body.Meetings {
				if entry := &digest.Body.Meetings[index]; entry.ID == meetingID {
					entry.DurationSec, entry.Agreements = meeting.DurationSec, meeting.ToAPI().Agreements
				}
			}
		}
		return record.Save(tx, digests...)
	})
	return record.IgnoreMissing(err)
}

// listDigestsOfMeeting reads only the bodies of digests whose range can contain the meeting. Its date
// was in the time zone that the user had then, which is within one day of the UTC date.
func listDigestsOfMeeting(tx *database.Tx, meeting model.Meeting) (digests []*model.Digest, err error) {
	date := model.GetLocalDate(meeting.StartedAt, time.UTC)
	err = tx.Where("user_id = ? AND from_date <= ? AND to_date >= ?", tx.User.ID, date.AddDate(0, 0, 1), date.AddDate(0, 0, -1)).
		Where("body->'meetings' @> jsonb_build_array(jsonb_build_object('id', ?::text))", meeting.ID).Find(&digests).Error
	if err != nil {
		return nil, fmt.Errorf("list digests of meeting %s: %w", meeting.ID, err)
	}
	return digests, nil
}
