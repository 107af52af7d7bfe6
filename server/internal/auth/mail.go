package auth

import (
	"bytes"
	"embed"
	"errors"
	"fmt"
	"html/template"
	"io"
	"time"

	"github.com/google/uuid"
	"gopkg.in/gomail.v2"

	"daymark/server/internal/apperror"
	"daymark/server/internal/config"
)

const mailTimeout = 10 * time.Second

const mailText = `Your Daymark sign-in code is %s

Or open this link on your phone or tablet:
%s

It works once, for 15 minutes. If you didn't ask to sign in, you can ignore this email.
`

//go:embed templates/*.html
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.html"))

type signInMail struct {
	Link string
	Code string
}

// RenderOpenPage returns the page behind a mailed link. It only links to the app,
// so a mail scanner that fetches it consumes nothing.
func RenderOpenPage(token string) (*bytes.Buffer, error) {
	var page bytes.Buffer
	if err := templates.ExecuteTemplate(&page, "open.html", token); err != nil {
		return nil, fmt.Errorf("render sign-in page: %w", err)
	}
	return &page, nil
}

func sendSignInMail(settings config.SMTP, email string, content signInMail) error {
	message := gomail.NewMessage()
	message.SetAddressHeader("From", settings.From.Address, settings.From.Name)
	message.SetHeader("To", email)
	message.SetHeader("Subject", content.Code+" is your Daymark code")
	message.SetHeader("Message-ID", fmt.Sprintf("<%s@daymark>", uuid.New()))
	message.SetBody("text/plain", fmt.Sprintf(mailText, content.Code, content.Link))
	message.AddAlternativeWriter("text/html", func(writer io.Writer) error {
		return templates.ExecuteTemplate(writer, "mail.html", content)
	})
	if err := sendMail(settings, message); err != nil {
		return errors.Join(apperror.Unavailable("the sign-in mail could not be sent"), err)
	}
	return nil
}

// sendMail uses a new dialer, which Dial mutates, and its own timeout, because gomail sets no deadline.
func sendMail(settings config.SMTP, message *gomail.Message) error {
	dialer := gomail.NewDialer(settings.Host, settings.Port, settings.Username, settings.Password)
	result := make(chan error, 1)
	go func() { result <- dialer.DialAndSend(message) }()
	select {
	case err := <-result:
		return err
	case <-time.After(mailTimeout):
		return fmt.Errorf("SMTP server did not answer within %s", mailTimeout)
	}
}
