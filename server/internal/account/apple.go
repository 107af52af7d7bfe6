package account

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
	"daymark/server/internal/model"
)

// FindOrCreateAppleUser returns the account of an Apple ID. An unknown Apple ID joins
// the account of its verified email, or starts one.
func (s *Service) FindOrCreateAppleUser(ctx context.Context, appleUser auth.AppleUser, timeZone string) (model.User, error) {
	var user model.User
	err := s.db.WithContext(ctx).Take(&user, "id = (SELECT user_id FROM apple_identities WHERE subject = ?)", appleUser.Subject).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		email, emailErr := auth.NormalizeEmail(appleUser.Email)
		if emailErr != nil {
			return user, apperror.Invalid("this Apple ID has no verified email address; sign in by email")
		}
		user, err = s.FindOrCreateUser(ctx, email, timeZone)
	}
	if err == nil {
		err = s.db.WithContext(ctx).Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "subject"}},
			DoUpdates: clause.AssignmentColumns([]string{"refresh_token"}),
		}).Create(&model.AppleIdentity{Subject: appleUser.Subject, UserID: user.ID, RefreshToken: appleUser.RefreshToken}).Error
	}
	if err != nil {
		return user, fmt.Errorf("find or create Apple user: %w", err)
	}
	return user, nil
}
