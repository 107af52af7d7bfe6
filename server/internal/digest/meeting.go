package digest

import (
	"context"
	"fmt"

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
		var digests []*model.Digest
		err := tx.Where("user_id = ? AND body->'meetings' @> jsonb_build_array(jsonb_build_object('id', ?::text))", userID, meetingID).
			Find(&digests).Error
		if err != nil {
			return fmt.Errorf("list digests of meeting %s: %w", meetingID, err)
		}
		if len(digests) == 0 {
			return database.ErrNoChange
		}
		meeting, err := record.Find[model.Meeting](tx.DB, openapi.RecordTypeMeetings, userID, meetingID)
		if err != nil {
			return err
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
