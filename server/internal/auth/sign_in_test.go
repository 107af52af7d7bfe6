package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"daymark/server/dev/mailcatcher"
	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/auth"
	"daymark/server/internal/testutil"
)

const email = "ana@example.com"

type signInFixture struct {
	*apitest.Server
	client  *apitest.Client
	catcher *mailcatcher.Catcher
	clock   *testutil.Clock
}

func newSignInFixture(t *testing.T) signInFixture {
	t.Helper()
	catcher, err := mailcatcher.Start()
	require.NoError(t, err)
	t.Cleanup(func() { _ = catcher.Close() })
	clock := &testutil.Clock{}
	dependencies := testutil.NewDependencies(t)
	dependencies.Now = clock.Now
	dependencies.Config.SMTP.Host, dependencies.Config.SMTP.Port = catcher.Host, catcher.Port
	server := apitest.StartAPI(t, dependencies)
	return signInFixture{Server: server, client: server.NewClient(""), catcher: catcher, clock: clock}
}

func (f signInFixture) requestLink(t *testing.T) apitest.Response {
	t.Helper()
	return f.client.Do(t, http.MethodPost, "/auth/link", openapi.SignInLinkRequest{Email: email})
}

func (f signInFixture) receiveMail(t *testing.T) mailcatcher.Message {
	t.Helper()
	f.requestLink(t).RequireSuccess(t)
	return f.catcher.ListMessages(email)[0]
}

func (f signInFixture) verifyCode(t *testing.T, code string) apitest.Response {
	t.Helper()
	return f.client.Do(t, http.MethodPost, "/auth/verify", openapi.SignInVerification{Email: new(email), Code: &code})
}

func (f signInFixture) verifyToken(t *testing.T, token string) apitest.Response {
	t.Helper()
	return f.client.Do(t, http.MethodPost, "/auth/verify", openapi.SignInVerification{Token: &token})
}

func (f signInFixture) exhaustAttempts(t *testing.T) {
	t.Helper()
	for range 5 {
		require.Equal(t, openapi.ErrorCodeInvalidCode, f.verifyCode(t, "wrong").GetErrorCode(t))
	}
}

func TestTypedCodeStartsASessionOnANewAccount(t *testing.T) {
	f := newSignInFixture(t)
	code := f.receiveMail(t).Code

	result := apitest.Decode[openapi.SignInResult](t, f.client.Do(t, http.MethodPost, "/auth/verify", openapi.SignInVerification{
		Email: new(" Ana@Example.com "), Code: new(code[:3] + " " + code[3:]), TimeZone: new("Asia/Singapore"),
	}))

	user := apitest.Decode[openapi.User](t, f.NewClient(result.Token).Do(t, http.MethodGet, "/me", nil))
	assert.Equal(t, email, user.Email)
	assert.Equal(t, "Asia/Singapore", user.TimeZone)
}

func TestSecondSignInReturnsTheSameAccount(t *testing.T) {
	f := newSignInFixture(t)

	first := apitest.Decode[openapi.SignInResult](t, f.verifyCode(t, f.receiveMail(t).Code))
	second := apitest.Decode[openapi.SignInResult](t, f.verifyToken(t, f.receiveMail(t).Token))

	assert.Equal(t, first.User, second.User)
}

func TestOpeningTheLinkConsumesNothing(t *testing.T) {
	f := newSignInFixture(t)
	mail := f.receiveMail(t)

	page := f.client.Do(t, http.MethodGet, strings.TrimPrefix(mail.Link, f.Dependencies.Config.PublicURL), nil)

	assert.Contains(t, string(page.Body), `href="daymark://sign-in?token=`+mail.Token+`"`)
	f.verifyToken(t, mail.Token).RequireSuccess(t)
}

func TestLinkPageEscapesItsToken(t *testing.T) {
	page, err := auth.RenderOpenPage(`"><script>`)

	require.NoError(t, err)
	assert.NotContains(t, page.String(), "<script>")
}

func TestMailIsRedeemedOnceUnderConcurrency(t *testing.T) {
	f := newSignInFixture(t)
	mail := f.receiveMail(t)
	codes := auth.NewSignInCodes(f.Dependencies.DB, f.Dependencies.Config, time.Now)
	emails := make([]string, 6)

	var group errgroup.Group
	for index := range emails {
		group.Go(func() (err error) {
			if index%2 == 0 {
				emails[index], err = codes.RedeemToken(t.Context(), mail.Token)
			} else {
				emails[index], err = codes.RedeemCode(t.Context(), email, mail.Code)
			}
			return err
		})
	}

	require.Error(t, group.Wait())
	assert.Equal(t, email, strings.Join(emails, ""))
}

func TestMailExpiresAfterFifteenMinutes(t *testing.T) {
	f := newSignInFixture(t)
	mail := f.receiveMail(t)

	f.clock.Advance(15 * time.Minute)

	assert.Equal(t, openapi.ErrorCodeInvalidCode, f.verifyCode(t, mail.Code).GetErrorCode(t))
	assert.Equal(t, openapi.ErrorCodeInvalidCode, f.verifyToken(t, mail.Token).GetErrorCode(t))
}

func TestFiveWrongAttemptsEndTheCodeButNotTheLink(t *testing.T) {
	f := newSignInFixture(t)
	mail := f.receiveMail(t)

	f.exhaustAttempts(t)

	assert.Equal(t, openapi.ErrorCodeInvalidCode, f.verifyCode(t, mail.Code).GetErrorCode(t))
	f.verifyToken(t, mail.Token).RequireSuccess(t)
}

func TestWrongAttemptsAreCappedAcrossMails(t *testing.T) {
	f := newSignInFixture(t)
	for range 6 {
		f.receiveMail(t)
		f.exhaustAttempts(t)
		f.clock.Advance(time.Hour)
	}

	response := f.verifyCode(t, f.receiveMail(t).Code)

	assert.Equal(t, openapi.ErrorCodeRateLimited, response.GetErrorCode(t))
}

func TestSixthMailInAnHourIsRefused(t *testing.T) {
	f := newSignInFixture(t)
	for range 5 {
		f.receiveMail(t)
	}

	response := f.requestLink(t)

	assert.Equal(t, openapi.ErrorCodeRateLimited, response.GetErrorCode(t))
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
	assert.Len(t, f.catcher.ListMessages(email), 5)
}

func TestFailedSendsAreReportedAndNotCounted(t *testing.T) {
	f := newSignInFixture(t)
	require.NoError(t, f.catcher.Close())

	for range 6 {
		assert.Equal(t, openapi.ErrorCodeUnavailable, f.requestLink(t).GetErrorCode(t))
	}
}

func TestSecretsAreStoredHashed(t *testing.T) {
	f := newSignInFixture(t)
	mail := f.receiveMail(t)

	var stored []byte
	err := f.Dependencies.DB.WithContext(t.Context()).Raw("SELECT token_hash || code_hash FROM sign_in_codes").Row().Scan(&stored)

	require.NoError(t, err)
	assert.NotContains(t, string(stored), mail.Token)
	assert.NotContains(t, string(stored), mail.Code)
}

func TestNormalizeEmail(t *testing.T) {
	expectedByInput := map[string]string{
		" Ana@Example.COM\n":                  "ana@example.com",
		"Ana Ruiz <ana+work@example.com>":     "ana+work@example.com",
		"o'neil@münchen.example":              "o'neil@xn--mnchen-3ya.example",
		"ana":                                 "",
		"ana@localhost":                       "",
		"ana@example.com, bo@example.com":     "",
		"ana@example.com\r\nBcc: bo@evil.com": "",
		`"a b"@example.com`:                   "",
		`"a@b.com"@example.com`:               "",
	}
	for input, expected := range expectedByInput {
		actual, err := auth.NormalizeEmail(input)

		assert.Equal(t, expected, actual, input)
		assert.Equal(t, expected == "", err != nil, input)
	}
}
