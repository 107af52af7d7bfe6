// Package usage counts what a user consumes in each month, and holds the limits of the plans.
package usage

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
)

const monthLayout = "2006-01"

// Amount is a quantity of each limited resource.
type Amount struct {
	MeetingMinutes int
	Digests        int
}

type monthlyUsage struct {
	UserID uuid.UUID
	Month  string
	Amount
}

// getLimits returns nil for a resource that plan does not cap.
func getLimits(plan model.Plan) (meetingMinuteLimit, digestLimit *int) {
	switch plan {
	case model.PlanUnlimited:
		return nil, nil
	case model.PlanPro:
		return new(1200), nil
	default:
		return new(120), new(2)
	}
}

// Get returns the usage in the user's month that contains instant, with the limits of the plan active then.
func Get(db *gorm.DB, user model.User, instant time.Time) (openapi.Usage, error) {
	month, err := getMonth(user, instant)
	if err != nil {
		return openapi.Usage{}, err
	}
	var row monthlyUsage
	if err := db.Where("user_id = ? AND month = ?", user.ID, month).Find(&row).Error; err != nil {
		return openapi.Usage{}, fmt.Errorf("read usage of %s: %w", month, err)
	}
	meetingMinuteLimit, digestLimit := getLimits(user.GetActivePlan(instant))
	return openapi.Usage{
		Month:              month,
		MeetingMinutes:     row.MeetingMinutes,
		Digests:            row.Digests,
		MeetingMinuteLimit: model.ToNullable(meetingMinuteLimit),
		DigestLimit:        model.ToNullable(digestLimit),
	}, nil
}

// CheckLimit returns a CodeLimitReached error if the month of instant has no unit of kind left.
// The row lock of tx keeps the answer valid until the caller has called Add.
func CheckLimit(tx *database.Tx, kind openapi.LimitKind, instant time.Time) error {
	current, err := Get(tx.DB, tx.User, instant)
	if err != nil {
		return err
	}
	usedCount, limit := current.Digests, model.FromNullable(current.DigestLimit)
	if kind == openapi.LimitKindMeetingMinutes {
		usedCount, limit = current.MeetingMinutes, model.FromNullable(current.MeetingMinuteLimit)
	}
	if limit != nil && usedCount >= *limit {
		return apperror.LimitReached(string(kind), fmt.Sprintf("%s has reached the limit of %d in %s", kind, *limit, current.Month))
	}
	return nil
}

// Add adds amount to the user's month that contains instant. A negative amount is a refund.
func Add(tx *database.Tx, instant time.Time, amount Amount) error {
	month, err := getMonth(tx.User, instant)
	if err != nil {
		return err
	}
	err = tx.Exec(`INSERT INTO monthly_usages AS stored (user_id, month, meeting_minutes, digests)
		VALUES (@userID, @month, greatest(0, @minutes), greatest(0, @digests))
		ON CONFLICT (user_id, month) DO UPDATE SET
			meeting_minutes = greatest(0, stored.meeting_minutes + @minutes),
			digests = greatest(0, stored.digests + @digests)`,
		map[string]any{"userID": tx.User.ID, "month": month, "minutes": amount.MeetingMinutes, "digests": amount.Digests}).Error
	if err != nil {
		return fmt.Errorf("add to usage of %s: %w", month, err)
	}
	return nil
}

func getMonth(user model.User, instant time.Time) (string, error) {
	location, err := user.GetLocation()
	if err != nil {
		return "", err
	}
	return instant.In(location).Format(monthLayout), nil
}
