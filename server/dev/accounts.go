package main

import (
	"github.com/gin-gonic/gin"

	"daymark/server/internal/account"
	"daymark/server/internal/api"
	"daymark/server/internal/api/openapi"
	"daymark/server/internal/auth"
	"daymark/server/internal/database"
	"daymark/server/internal/deps"
	"daymark/server/internal/events"
	"daymark/server/internal/model"
	"daymark/server/internal/usage"
)

// testAccounts signs in as any address and changes its plan and usage, with no credential.
type testAccounts struct {
	deps.Dependencies
	accounts *account.Service
	sessions *auth.Sessions
}

type signInRequest struct {
	Email      string `json:"email"`
	TimeZone   string `json:"timeZone"`
	DeviceName string `json:"deviceName"`
}

type planRequest struct {
	Email string     `json:"email"`
	Plan  model.Plan `json:"plan" binding:"oneof=free pro unlimited"`
}

type usageRequest struct {
	Email          string `json:"email"`
	MeetingMinutes int    `json:"meetingMinutes"`
	Digests        int    `json:"digests"`
}

func newTestAccounts(dependencies deps.Dependencies) testAccounts {
	return testAccounts{
		Dependencies: dependencies,
		accounts:     account.NewService(dependencies.DB, dependencies.Now),
		sessions:     auth.NewSessions(dependencies.DB, dependencies.Events, dependencies.Config.SessionSecret, dependencies.Now),
	}
}

func (a testAccounts) findUser(c *gin.Context, address, timeZone string) (model.User, error) {
	email, err := auth.NormalizeEmail(address)
	if err != nil {
		return model.User{}, err
	}
	return a.accounts.FindOrCreateUser(c, email, timeZone)
}

func (a testAccounts) signIn(c *gin.Context, request signInRequest) (openapi.SignInResult, error) {
	user, err := a.findUser(c, request.Email, request.TimeZone)
	if err != nil {
		return openapi.SignInResult{}, err
	}
	token, err := a.sessions.CreateSession(c, user.ID, request.DeviceName)
	return openapi.SignInResult{Token: token, User: api.ToUser(user, a.Now())}, err
}

func (a testAccounts) setPlan(c *gin.Context, request planRequest) (openapi.User, error) {
	user, err := a.findUser(c, request.Email, "")
	if err != nil {
		return openapi.User{}, err
	}
	user.Plan, user.PlanExpiresAt = request.Plan, nil
	err = a.DB.Write(c, user.ID, events.NewUserChange(user.ID), func(tx *database.Tx) error {
		return tx.Select("plan", "plan_expires_at").Updates(&user).Error
	})
	return api.ToUser(user, a.Now()), err
}

func (a testAccounts) setUsage(c *gin.Context, request usageRequest) (openapi.Usage, error) {
	user, err := a.findUser(c, request.Email, "")
	if err != nil {
		return openapi.Usage{}, err
	}
	err = a.DB.Write(c, user.ID, events.NewUserChange(user.ID), func(tx *database.Tx) error {
		current, err := usage.Get(tx.DB, tx.User, a.Now())
		if err != nil {
			return err
		}
		return usage.Add(tx, a.Now(), usage.Amount{
			MeetingMinutes: request.MeetingMinutes - current.MeetingMinutes,
			Digests:        request.Digests - current.Digests,
		})
	})
	if err != nil {
		return openapi.Usage{}, err
	}
	return usage.Get(a.DB.WithContext(c), user, a.Now())
}
