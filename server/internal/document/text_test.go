package document_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/apitest"
	"daymark/server/internal/document/reader"
)

func editText(t *testing.T, client *apitest.Client, path, baseText, text string) string {
	t.Helper()
	patch := openapi.DocumentPatch{BaseText: &baseText, Text: &text, UpdatedAt: time.Now()}
	return apitest.Decode[openapi.Document](t, client.Do(t, http.MethodPatch, path, patch)).Text
}

func TestTypingThatBeganBeforeTheFileWasReadKeepsTheFileText(t *testing.T) {
	client := apitest.NewServer(t).SignIn(t)
	path := createDocument(t, client, openapi.DocumentKindShared, "")
	client.Upload(t, path+"/file", "lease.txt", []byte("Lease\n\nSigned in May.")).RequireSuccess(t)
	waitUntilProcessed(t, client)

	editText(t, client, path, "", "From")
	text := editText(t, client, path, "From", "From the agent")

	assert.Equal(t, "From the agent\n\nLease\n\nSigned in May.", text)
}

func TestTextEditKeepsOnlyTheLinesThatItsDeviceHadNotSeen(t *testing.T) {
	cases := map[string]struct{ stored, base, edited, expected string }{
		"current base":            {"one\n\n\n\ntwo", "one\n\n\n\ntwo", "one\n", "one\n"},
		"replay":                  {"new\n\nfile", "old", "new", "new\n\nfile"},
		"cleared caption":         {"old\n\nfile", "old", "", "file"},
		"caption equal to a line": {"Lease\n\nLease\nbody", "Lease", "Lease 2", "Lease 2\n\nLease\nbody"},
		"other device's edit":     {"one\ntwo!", "one\ntwo", "one!\ntwo", "one!\ntwo\n\ntwo!"},
	}
	server := apitest.NewServer(t)
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			client := server.SignIn(t)
			path := createDocument(t, client, openapi.DocumentKindShared, testCase.stored)

			assert.Equal(t, testCase.expected, editText(t, client, path, testCase.base, testCase.edited))
		})
	}
}

func TestTextEditWhoseResultWouldPassTheLimitIsRefused(t *testing.T) {
	client := apitest.NewServer(t).SignIn(t)
	path := createDocument(t, client, openapi.DocumentKindShared, strings.Repeat("x", reader.MaxCharacterCount))

	response := client.Do(t, http.MethodPatch, path, openapi.DocumentPatch{BaseText: new(""), Text: new("Caption"), UpdatedAt: time.Now()})

	assert.Equal(t, openapi.ErrorCodeTooLarge, response.GetErrorCode(t))
}

func TestFileWhoseTextWouldPassTheLimitWithTheCaptionIsKeptUnread(t *testing.T) {
	client := apitest.NewServer(t).SignIn(t)
	path := createDocument(t, client, openapi.DocumentKindShared, "Caption")

	client.Upload(t, path+"/file", "long.txt", []byte(strings.Repeat("x", reader.MaxCharacterCount))).RequireSuccess(t)

	assert.Equal(t, new(openapi.DocumentFailureTooManyPages), waitUntilProcessed(t, client).Documents[0].Failure)
}
