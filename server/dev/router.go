package main

import (
	"html/template"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"daymark/server/dev/mailcatcher"
	"daymark/server/internal/deps"
)

var inboxTemplate = template.Must(template.New("inbox").Parse(`<!doctype html>
<html lang="en"><meta charset="utf-8"><meta http-equiv="refresh" content="3">
<meta name="color-scheme" content="light dark"><title>Daymark inbox</title>
<body style="max-width: 640px; margin: 40px auto; font: 16px/1.5 system-ui, sans-serif">
<h1>Inbox</h1>
{{range .}}<hr><p>{{.ReceivedAt.Format "15:04:05"}} to {{.To}}<h2>{{.Subject}}</h2><a href="{{.Link}}">Sign-in link</a>
{{else}}<p>No mail yet. Ask for a sign-in link in the app.{{end}}`))

// newRouter serves /dev/ and lets the browser preview call the API from another port.
// Requests without an Origin go straight to the API, so benchmarks measure the production path.
func newRouter(dependencies deps.Dependencies, catcher *mailcatcher.Catcher, api http.Handler) http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowOriginFunc: isLoopbackOrigin,
		AllowMethods:    []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Range"},
		ExposeHeaders:   []string{"X-Server-Time", "X-Request-Id", "Retry-After", "Content-Disposition", "Content-Range"},
		MaxAge:          time.Hour,
	}))
	router.SetHTMLTemplate(inboxTemplate)
	router.GET("/dev/inbox", func(c *gin.Context) { c.HTML(http.StatusOK, "inbox", catcher.ListMessages("")) })
	router.GET("/dev/mail", func(c *gin.Context) { c.JSON(http.StatusOK, catcher.ListMessages(c.Query("to"))) })
	accounts := newTestAccounts(dependencies)
	router.POST("/dev/sign-in", handleJSON(accounts.signIn))
	router.POST("/dev/plan", handleJSON(accounts.setPlan))
	router.POST("/dev/usage", handleJSON(accounts.setUsage))
	router.NoRoute(func(c *gin.Context) {
		c.Status(http.StatusOK) // Gin presets 404 for an unmatched route.
		api.ServeHTTP(c.Writer, c.Request)
	})
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Header.Get("Origin") != "" || strings.HasPrefix(request.URL.Path, "/dev/") {
			router.ServeHTTP(writer, request)
		} else {
			api.ServeHTTP(writer, request)
		}
	})
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && slices.Contains([]string{"localhost", "127.0.0.1", "::1"}, parsed.Hostname())
}

func handleJSON[Request, Response any](handle func(*gin.Context, Request) (Response, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request Request
		var response Response
		err := c.ShouldBindJSON(&request)
		if err == nil {
			response, err = handle(c, request)
		}
		if err != nil {
			c.JSON(http.StatusBadRequest, gin.H{"message": err.Error()})
			return
		}
		c.JSON(http.StatusOK, response)
	}
}
