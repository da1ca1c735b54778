package organisations

import (
	"context"
	"time"

	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/mail"
	"roundmark/server/internal/ratelimit"
)

// Anyone with an email address can create an organisation, so these bound the mail they can send.
var (
	resendsPerInvite = ratelimit.Limit{Name: "resends_per_invite", MaxRequestCount: 5, Window: time.Hour}
	// invitesPerOrganisation admits the largest import of members, with room for resends.
	invitesPerOrganisation = ratelimit.Limit{
		Name: "invites_per_organisation", MaxRequestCount: 25_000, Window: 7 * 24 * time.Hour,
		ProblemCode: "invite_limit_exceeded",
	}
	organisationsPerUser = ratelimit.Limit{
		Name: "organisations_per_user", MaxRequestCount: 10, Window: 365 * 24 * time.Hour,
		ProblemCode: "organisation_limit_exceeded",
	}
)

// enqueueInviteEmails queues messages if the organisation's limit allows all of them.
func enqueueInviteEmails(ctx context.Context, tx *auditlog.Transaction, messages ...mail.QueuedMessage) error {
	err := invitesPerOrganisation.CountRequests(ctx, tx.Queries, tx.OrgID.String(), len(messages), tx.Now)
	if err != nil {
		return err
	}
	return mail.EnqueueMessages(ctx, tx.Queries, tx.OrgID, tx.Now, messages)
}
