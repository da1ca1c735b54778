package mail

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 10 * time.Second

// unknownRecipientStatuses are the enhanced status codes for a bad destination address. Status 550
// alone is not enough, since a server also gives it for a relay setting that the operator can correct.
var unknownRecipientStatuses = []string{"5.1.1", "5.1.2", "5.1.3", "5.1.6", "5.1.10"}

// SMTPConfig holds the settings of the mail server.
type SMTPConfig struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	From     string `env:"FROM,notEmpty"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	// Encryption is "starttls", "tls" or "none".
	Encryption string `env:"ENCRYPTION" envDefault:"starttls"`
}

// SMTPSender is a Sender that opens one connection per message.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates config. It does not connect.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	switch config.Encryption {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_ENCRYPTION %q is not starttls, tls or none", config.Encryption)
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: config.From}, nil
}

// SendMail implements Sender.
func (s *SMTPSender) SendMail(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := email.To(message.To); err != nil {
		// err quotes the address, which must not reach the log.
		return errors.New("recipient is not a valid address")
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	err := s.client.DialAndSendWithContext(ctx, email)
	if email.IsDelivered() {
		// Any error is from ending the session. A retry would send the message twice.
		return nil
	}
	return redactSendError(err)
}

// redactSendError keeps only the status of a refusal, whose text can quote the recipient or message.
func redactSendError(err error) error {
	sendErr, isSendErr := errors.AsType[*gomail.SendError](err)
	if !isSendErr {
		return err
	}
	if sendErr.ErrorCode() == 0 {
		return fmt.Errorf("%s: connection closed or timed out", sendErr.Reason)
	}
	refusal := fmt.Errorf("%s: SMTP status %d %s", sendErr.Reason, sendErr.ErrorCode(), sendErr.EnhancedStatusCode())
	if sendErr.Reason == gomail.ErrSMTPRcptTo && slices.Contains(unknownRecipientStatuses, sendErr.EnhancedStatusCode()) {
		return fmt.Errorf("%w: %w", ErrUnknownRecipient, refusal)
	}
	return refusal
}
