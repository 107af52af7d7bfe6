package archive

import (
	"fmt"
	"path"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
	"daymark/server/internal/notehtml"
	"daymark/server/internal/record"
	"daymark/server/internal/workspace"
)

// maxSlugLength keeps a file name below 255 bytes at four bytes a character.
const maxSlugLength = 40

var (
	slugSeparatorPattern = regexp.MustCompile(`[^\pL\pM\pN]+`)
	extensionPattern     = regexp.MustCompile(`^\.[A-Za-z0-9]{1,10}$`)
)

func (e *exporter) writeNotes() error {
	entitiesByID := map[uuid.UUID]model.Entity{}
	err := visitRows(e, func(entity model.Entity) error {
		for _, id := range append([]uuid.UUID{entity.ID}, entity.MergedIDs...) {
			entitiesByID[id] = entity
		}
		return nil
	})
	if err != nil {
		return err
	}
	return visitRows(e, func(note model.Note) error { return e.writeNote(note, entitiesByID) })
}

func (e *exporter) writeNote(note model.Note, entitiesByID map[uuid.UUID]model.Entity) error {
	if note.Content.HTML == "" {
		return nil
	}
	markdown, err := notehtml.RenderMarkdown(note.Content.HTML)
	if err != nil {
		return err
	}
	blocks, err := workspace.ReadBlocks(note.Content)
	if err != nil {
		return err
	}
	exported := sidecar{Note: note.ToAPI(), MarkdownSHA256: hashMarkdown(markdown), LinkedEntities: []linkedEntity{}}
	for _, id := range workspace.ListLinkedIDs(blocks...) {
		if entity, exists := entitiesByID[id]; exists {
			exported.LinkedEntities = append(exported.LinkedEntities, linkedEntity{ID: id, Kind: entity.Kind, Name: entity.Name})
		}
	}
	name := "notes/" + note.Date.Format(time.DateOnly) + ".md"
	if err := e.writeText(name, markdown); err != nil {
		return err
	}
	return e.writeJSON(getSidecarPath(name), exported)
}

func (e *exporter) writeMeetings() error {
	return visitPages(e, func(meetings []model.Meeting) error {
		ids := make([]uuid.UUID, len(meetings))
		for index, meeting := range meetings {
			ids[index] = meeting.ID
		}
		var transcripts []model.Transcript
		if err := e.db.Where("user_id = ? AND id = ANY(?)", e.userID, record.NewIDArray(ids)).Find(&transcripts).Error; err != nil {
			return err
		}
		segmentsByID := map[uuid.UUID][]openapi.TranscriptSegment{}
		for _, transcript := range transcripts {
			segmentsByID[transcript.ID] = transcript.Segments
		}
		for _, meeting := range meetings {
			if err := e.writeMeeting(meeting, segmentsByID[meeting.ID]); err != nil {
				return err
			}
		}
		return nil
	})
}

func (e *exporter) writeMeeting(meeting model.Meeting, segments []openapi.TranscriptSegment) error {
	notes, err := notehtml.RenderMarkdown(meeting.Notes.HTML)
	if err != nil {
		return err
	}
	var summary, transcript strings.Builder
	for _, topic := range meeting.Summary {
		summary.WriteString(renderSection("### "+topic.Title, renderPoints(topic.Points)))
	}
	for _, segment := range segments {
		fmt.Fprintf(&transcript, "[%s] %s\n\n", time.UnixMilli(int64(segment.StartMs)).UTC().Format(time.TimeOnly), segment.Text)
	}
	baseName := e.getBaseName("meetings", meeting.StartedAt, meeting.Title, meeting.ID)
	err = e.writeText(baseName+".md", renderSection("# "+meeting.Title, meeting.StartedAt.In(e.location).Format("2006-01-02 15:04 MST"))+
		renderSection("## Summary", summary.String())+renderSection("## Agreements", renderPoints(meeting.Agreements))+
		renderSection("## Notes", notes)+renderSection("## Transcript", transcript.String()))
	if err != nil || !meeting.HasAudio() {
		return err
	}
	return e.copyStoredFile(baseName+getAudioExtension(meeting.AudioContentType), meeting.GetAudioName())
}

func (e *exporter) writeDocuments() error {
	return visitRows(e, func(document model.Document) error {
		baseName := e.getBaseName("documents", document.CreatedAt, document.Title, document.ID)
		if err := e.writeText(baseName+".md", "# "+document.Title+"\n\n"+document.Text+"\n"); err != nil || document.File == nil {
			return err
		}
		return e.copyStoredFile(baseName+"-original"+extensionPattern.FindString(path.Ext(document.File.Name)), document.GetFileName())
	})
}

// getBaseName returns a path that every file system accepts and that import does not take for a daily note.
func (e *exporter) getBaseName(directory string, instant time.Time, title string, id uuid.UUID) string {
	slug := []rune(strings.Trim(slugSeparatorPattern.ReplaceAllString(title, "-"), "-"))
	return fmt.Sprintf("%s/%s-%s-%s", directory, instant.In(e.location).Format(time.DateOnly), string(slug[:min(len(slug), maxSlugLength)]), id)
}

func getAudioExtension(contentType string) string {
	switch subtype := strings.TrimPrefix(path.Base(contentType), "x-"); subtype {
	case "mp4":
		return ".m4a"
	case "mpeg":
		return ".mp3"
	default:
		return extensionPattern.FindString("." + subtype)
	}
}

// renderSection returns nothing for a blank body.
func renderSection(heading, body string) string {
	if body = strings.TrimSpace(body); body == "" {
		return ""
	}
	return heading + "\n\n" + body + "\n\n"
}

func renderPoints(points []openapi.MeetingPoint) string {
	var list strings.Builder
	for _, point := range points {
		list.WriteString("- " + point.Text + "\n")
	}
	return list.String()
}
