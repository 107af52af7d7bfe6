package digest

import (
	"fmt"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/model"
)

const (
	maxListLength     = 200
	maxKeyEntityCount = 10
	dayDuration       = 24 * time.Hour
)

// bodyBuilder runs a fixed number of queries, whatever the length of the range.
type bodyBuilder struct {
	// rows selects the user's rows of any table.
	rows             *gorm.DB
	location         *time.Location
	fromDate, toDate time.Time
	body             openapi.DigestBody
}

func buildBody(db *gorm.DB, user model.User, fromDate, toDate time.Time) (*openapi.DigestBody, error) {
	location, err := user.GetLocation()
	if err != nil {
		return nil, err
	}
	builder := bodyBuilder{
		rows: db.Where("user_id = ?", user.ID).Session(&gorm.Session{}), location: location, fromDate: fromDate, toDate: toDate,
		body: openapi.DigestBody{
			DoneTasks: []openapi.DigestTask{}, OpenTasks: []openapi.DigestTask{},
			Meetings: []openapi.DigestMeeting{}, KeyEntities: []openapi.DigestEntity{},
		},
	}
	for date := fromDate; !date.After(toDate); date = date.Add(dayDuration) {
		builder.body.Days = append(builder.body.Days, openapi.DigestDay{Date: types.Date{Time: date}})
	}
	for _, addSection := range []func() error{
		builder.addNotes, builder.addDoneTasks, builder.addMeetings, builder.addKeyEntities, builder.addOpenTasks,
	} {
		if err := addSection(); err != nil {
			return nil, fmt.Errorf("build digest for user %s: %w", user.ID, err)
		}
	}
	return &builder.body, nil
}

// findDay returns nil for a date outside the range.
func (b *bodyBuilder) findDay(date time.Time) *openapi.DigestDay {
	if date.Before(b.fromDate) || date.After(b.toDate) {
		return nil
	}
	return &b.body.Days[date.Sub(b.fromDate)/dayDuration]
}

// selectByInstant selects, latest first, the rows whose column is inside the range in some time zone.
func (b *bodyBuilder) selectByInstant(column string) *gorm.DB {
	return b.rows.Where(column+" BETWEEN ? AND ?", b.fromDate.Add(-dayDuration), b.toDate.Add(2*dayDuration)).Order(column + " DESC, id")
}

func (b *bodyBuilder) addNotes() error {
	var dates []time.Time
	err := b.rows.Model(&model.Note{}).Where("date BETWEEN ? AND ? AND content_html <> ''", b.fromDate, b.toDate).Pluck("date", &dates).Error
	for _, date := range dates {
		b.findDay(date).NoteCount++
	}
	b.body.NoteCount = len(dates)
	return err
}

func (b *bodyBuilder) addDoneTasks() error {
	var tasks []model.Task
	err := b.selectByInstant("completed_at").Select("id, title, completed_at").Find(&tasks).Error
	for _, task := range tasks {
		day := b.findDay(model.GetLocalDate(*task.CompletedAt, b.location))
		if day == nil {
			continue
		}
		day.DoneCount++
		if b.body.DoneCount++; b.body.DoneCount <= maxListLength {
			b.body.DoneTasks = append(b.body.DoneTasks, openapi.DigestTask{ID: task.ID, Title: task.Title, Date: model.ToNullable(&day.Date)})
		}
	}
	return err
}

func (b *bodyBuilder) addMeetings() error {
	var meetings []model.Meeting
	err := b.selectByInstant("started_at").Select("id, title, started_at, duration_sec, agreements").Find(&meetings).Error
	for _, meeting := range meetings {
		day := b.findDay(model.GetLocalDate(meeting.StartedAt, b.location))
		if day == nil {
			continue
		}
		day.MeetingCount++
		if b.body.MeetingCount++; b.body.MeetingCount <= maxListLength {
			b.body.Meetings = append(b.body.Meetings, openapi.DigestMeeting{
				ID: meeting.ID, Title: meeting.Title, Date: day.Date, DurationSec: meeting.DurationSec, Agreements: meeting.ToAPI().Agreements,
			})
		}
	}
	return err
}

func (b *bodyBuilder) addKeyEntities() error {
	counts := b.rows.Model(&model.Mention{}).Select("entity_id, count(*) AS mention_count").
		Where("source_date BETWEEN ? AND ?", b.fromDate, b.toDate).Group("entity_id")
	return b.rows.Model(&model.Entity{}).Select("id, kind, name, mention_count").
		Joins("JOIN (?) AS counts ON entity_id = id", counts).
		Order("mention_count DESC, name, id").Limit(maxKeyEntityCount).Scan(&b.body.KeyEntities).Error
}

// addOpenTasks lists the tasks that are still open and were written down, or due, by the end of the range.
func (b *bodyBuilder) addOpenTasks() error {
	endTime := time.Date(b.toDate.Year(), b.toDate.Month(), b.toDate.Day(), 23, 59, 59, 0, b.location).Add(time.Second)
	query := b.rows.Model(&model.Task{}).
		Where("completed_at IS NULL AND (due_date <= ? OR source_date <= ? OR created_at < ?)", b.toDate, b.toDate, endTime).
		Session(&gorm.Session{})
	var openCount int64
	if err := query.Count(&openCount).Error; err != nil {
		return err
	}
	var tasks []model.Task
	err := query.Select("id, title, due_date").Order("due_date NULLS LAST, created_at DESC, id").Limit(maxListLength).Find(&tasks).Error
	for _, task := range tasks {
		b.body.OpenTasks = append(b.body.OpenTasks, openapi.DigestTask{ID: task.ID, Title: task.Title, Date: model.ToNullableDate(task.DueDate)})
	}
	b.body.OpenCount = int(openCount)
	return err
}
