// Package changes pages through a user's records in the order of the transactions that wrote them.
package changes

import (
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"gorm.io/gorm"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/model"
	"daymark/server/internal/pomodoro"
	"daymark/server/internal/usage"
)

const defaultLimit = 500

// Read returns one page, without its User. snapshot must be the snapshot that user was read from.
func Read(snapshot *gorm.DB, user model.User, params openapi.GetChangesParams, now time.Time) (result openapi.Changes, err error) {
	afterVersion, err := parseCursor(user, params.Cursor)
	if err != nil {
		return result, err
	}
	limit := defaultLimit
	if params.Limit != nil {
		limit = *params.Limit
	}
	page, err := findPage(snapshot, user, afterVersion, limit)
	if err != nil {
		return result, err
	}
	result.Cursor = fmt.Sprintf("%s.%d", user.SyncEpoch, page.lastVersion)
	result.HasMore, result.Progress = page.lastVersion < user.Version, 1
	if result.HasMore {
		result.Progress = float32(page.lastVersion) / float32(user.Version)
	}
	if result.Usage, err = usage.Get(snapshot, user, now); err != nil {
		return result, err
	}
	if result.Pomodoro, err = pomodoro.Get(snapshot, user.ID); err != nil {
		return result, err
	}
	query := snapshot.Where("user_id = ? AND version > ? AND version <= ?", user.ID, afterVersion, page.lastVersion).
		Order("version").Session(&gorm.Session{})
	err = errors.Join(
		readTable[model.Note](query, page, openapi.RecordTypeNotes, &result.Notes),
		readTable[model.Task](query, page, openapi.RecordTypeTasks, &result.Tasks),
		readTable[model.Entity](query, page, openapi.RecordTypeEntities, &result.Entities),
		readTable[model.Mention](query, page, openapi.RecordTypeMentions, &result.Mentions),
		readTable[model.Meeting](query, page, openapi.RecordTypeMeetings, &result.Meetings),
		readTable[model.Transcript](query, page, openapi.RecordTypeTranscripts, &result.Transcripts),
		readTable[model.Document](query, page, openapi.RecordTypeDocuments, &result.Documents),
		readTable[model.Stroke](query, page, openapi.RecordTypeStrokes, &result.Strokes),
		readTable[model.Digest](query, page, openapi.RecordTypeDigests, &result.Digests),
		readTable[model.Import](query, page, openapi.RecordTypeImports, &result.Imports),
		readTable[model.Tombstone](query, page, tombstoneTable, &result.Deletions),
	)
	return result, err
}

func readTable[Row interface{ ToAPI() Result }, Result any](query *gorm.DB, page page, table openapi.RecordType, target *[]Result) error {
	var rows []Row
	if page.hasRows[table] {
		if err := query.Find(&rows).Error; err != nil {
			return fmt.Errorf("read changed %s: %w", table, err)
		}
	}
	*target = model.ConvertAll(rows)
	return nil
}

// parseCursor returns the version of a cursor of the form "<sync epoch>.<version>".
func parseCursor(user model.User, cursor *string) (int64, error) {
	if cursor == nil || *cursor == "" {
		return 0, nil
	}
	epoch, versionText, _ := strings.Cut(*cursor, ".")
	version, err := strconv.ParseInt(versionText, 10, 64)
	if err != nil || version < 0 {
		return 0, apperror.Invalid("cursor must be a value that GET /changes returned")
	}
	if epoch != user.SyncEpoch.String() || version > user.Version {
		return 0, apperror.New(apperror.CodeCursorReset, "cursor does not belong to this database; request the changes without one")
	}
	return version, nil
}
