package fake

import (
	"context"
	"sync"

	"roundmark/server/internal/mail"
	"roundmark/server/internal/notifications"
)

// Mailbox is a mail.Sender that records messages.
type Mailbox struct {
	recorder[mail.Message]
}

// SendMail implements mail.Sender.
func (m *Mailbox) SendMail(_ context.Context, message mail.Message) error {
	return m.recordMessage(message)
}

// PushLog is a notifications.PushSender that records pushes.
type PushLog struct {
	recorder[notifications.Push]
}

// SendPush implements notifications.PushSender.
func (p *PushLog) SendPush(_ context.Context, push notifications.Push) error {
	return p.recordMessage(push)
}

type recorder[Message any] struct {
	mutex    sync.Mutex
	messages []Message
	err      error
}

// ListMessages returns what was sent, oldest first.
func (r *recorder[Message]) ListMessages() []Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]Message{}, r.messages...)
}

// SetError makes every send fail with err, until it is called with nil.
func (r *recorder[Message]) SetError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.err = err
}

func (r *recorder[Message]) recordMessage(message Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.err == nil {
		r.messages = append(r.messages, message)
	}
	return r.err
}
