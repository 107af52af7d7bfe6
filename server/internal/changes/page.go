package changes

import (
	"fmt"
	"strings"

	"gorm.io/gorm"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
)

const (
	tombstoneTable openapi.RecordType = "tombstones"
	// maxPageBytes ends a page of large records before its row limit.
	maxPageBytes = 2 << 20
)

// syncedTables lists each table with the SQL expression of a row's approximate size.
var syncedTables = []struct {
	name      openapi.RecordType
	byteCount string
}{
	{openapi.RecordTypeNotes, "octet_length(content_html)"},
	{openapi.RecordTypeTasks, "0"},
	{openapi.RecordTypeEntities, "0"},
	{openapi.RecordTypeMentions, "0"},
	{openapi.RecordTypeMeetings, "octet_length(notes_html)"},
	{openapi.RecordTypeTranscripts, "pg_column_size(segments)"},
	{openapi.RecordTypeDocuments, "octet_length(text)"},
	{openapi.RecordTypeStrokes, "pg_column_size(points)"},
	{openapi.RecordTypeDigests, "pg_column_size(body)"},
	{openapi.RecordTypeImports, "0"},
	{tombstoneTable, "0"},
}

var listVersionsSQL = buildListVersionsSQL()

func buildListVersionsSQL() string {
	selects := make([]string, len(syncedTables))
	for index, table := range syncedTables {
		selects[index] = fmt.Sprintf(`(SELECT '%s' AS table_name, version, coalesce(%s, 0) AS byte_count FROM %[1]s
			WHERE user_id = @userID AND version > @afterVersion ORDER BY version LIMIT @limit)`, table.name, table.byteCount)
	}
	return strings.Join(selects, " UNION ALL ") + " ORDER BY version LIMIT @limit"
}

// page is the range of versions after afterVersion, up to and including lastVersion.
type page struct {
	afterVersion, lastVersion int64
	// hasRows holds the tables that may have a row in the range.
	hasRows map[openapi.RecordType]bool
}

// findPage ends the page with the transaction that reaches limit rows or maxPageBytes.
func findPage(snapshot *gorm.DB, user model.User, afterVersion int64, limit int) (page, error) {
	result := page{afterVersion: afterVersion, lastVersion: user.Version, hasRows: map[openapi.RecordType]bool{}}
	if afterVersion == user.Version {
		return result, nil
	}
	var rows []struct {
		TableName openapi.RecordType
		Version   int64
		ByteCount int
	}
	err := snapshot.Raw(listVersionsSQL, map[string]any{"userID": user.ID, "afterVersion": afterVersion, "limit": limit}).Scan(&rows).Error
	if err != nil {
		return result, fmt.Errorf("list versions after %d: %w", afterVersion, err)
	}
	byteCount := 0
	for index, row := range rows {
		result.hasRows[row.TableName] = true
		if byteCount += row.ByteCount; byteCount >= maxPageBytes || index+1 == limit {
			// The rest of this transaction may be in any table.
			for _, table := range syncedTables {
				result.hasRows[table.name] = true
			}
			result.lastVersion = row.Version
			break
		}
	}
	return result, nil
}
