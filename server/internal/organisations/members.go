package organisations

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// GetMember returns one member of the caller's organisation.
func (h Handler) GetMember(
	ctx context.Context, request api.GetMemberRequestObject,
) (api.GetMemberResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	queries := database.New(h.Pool)
	member, err := loadMember(ctx, queries, admin, request.ID)
	if err != nil {
		return nil, err
	}
	siteNames, err := loadSiteNames(ctx, queries, member.SiteIds)
	if err != nil {
		return nil, err
	}
	return api.GetMember200JSONResponse(toAPIMember(member, siteNames)), nil
}

// UpdateMember changes a member's name, role and sites.
func (h Handler) UpdateMember(
	ctx context.Context, request api.UpdateMemberRequestObject,
) (api.UpdateMemberResponseObject, error) {
	member, err := h.changeMember(ctx, MemberChange{
		ID: request.ID, Name: &request.Body.Name, Role: &request.Body.Role, SiteIDs: &request.Body.SiteIds,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateMember200JSONResponse(member), nil
}

// DeactivateMember refuses a member's requests from now on. Their sessions are kept, so that their
// phones are told the reason.
func (h Handler) DeactivateMember(
	ctx context.Context, request api.DeactivateMemberRequestObject,
) (api.DeactivateMemberResponseObject, error) {
	member, err := h.changeMember(ctx, MemberChange{ID: request.ID, Active: new(false)})
	if err != nil {
		return nil, err
	}
	return api.DeactivateMember200JSONResponse(member), nil
}

// ReactivateMember restores a member's access.
func (h Handler) ReactivateMember(
	ctx context.Context, request api.ReactivateMemberRequestObject,
) (api.ReactivateMemberResponseObject, error) {
	member, err := h.changeMember(ctx, MemberChange{ID: request.ID, Active: new(true)})
	if err != nil {
		return nil, err
	}
	return api.ReactivateMember200JSONResponse(member), nil
}

// SignOutMember revokes all of a member's sessions.
func (h Handler) SignOutMember(
	ctx context.Context, request api.SignOutMemberRequestObject,
) (api.SignOutMemberResponseObject, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return nil, err
	}
	err = h.runTransaction(ctx, admin, func(tx *auditlog.Transaction) error {
		if _, err := loadMember(ctx, tx.Queries, admin, request.ID); err != nil {
			return err
		}
		return revokeSessions(ctx, tx, request.ID)
	})
	if err != nil {
		return nil, err
	}
	return api.SignOutMember204Response{}, nil
}

// changeMember applies change on behalf of the calling admin.
func (h Handler) changeMember(ctx context.Context, change MemberChange) (api.Member, error) {
	admin, err := access.RequireMember(ctx, access.AdminRoles)
	if err != nil {
		return api.Member{}, err
	}
	var members []database.MemberDetail
	err = h.runTransaction(ctx, admin, func(tx *auditlog.Transaction) error {
		members, err = UpdateMembers(ctx, tx, admin, []MemberChange{change})
		return err
	})
	if err != nil {
		return api.Member{}, err
	}
	siteNames, err := loadSiteNames(ctx, database.New(h.Pool), members[0].SiteIds)
	if err != nil {
		return api.Member{}, err
	}
	return toAPIMember(members[0], siteNames), nil
}

func loadMember(
	ctx context.Context, queries *database.Queries, admin access.Member, memberID uuid.UUID,
) (database.MemberDetail, error) {
	member, err := queries.GetMemberDetail(ctx, memberID)
	if err != nil {
		return member, fmt.Errorf("get member %s: %w", memberID, err)
	}
	return member, admin.CheckOrganisation(member.OrgID)
}

func revokeSessions(ctx context.Context, tx *auditlog.Transaction, memberID uuid.UUID) error {
	// The update waits for a concurrent switch to this member, so the delete sees its session too.
	if err := tx.MarkMemberSignedOut(ctx, database.MarkMemberSignedOutParams{ID: memberID, Now: tx.Now}); err != nil {
		return fmt.Errorf("mark member %s as signed out: %w", memberID, err)
	}
	if err := tx.RevokeMemberSessions(ctx, memberID); err != nil {
		return fmt.Errorf("revoke sessions of member %s: %w", memberID, err)
	}
	tx.RecordChange(auditlog.Entry{
		Entity:   auditlog.EntityMember,
		EntityID: memberID,
		Action:   auditlog.ActionUpdated,
		Diff:     auditlog.Diff{"signedOutAt": {To: tx.Now}},
	})
	return nil
}

func toAPIMember(member database.MemberDetail, siteNames siteNamesByID) api.Member {
	return api.Member{
		ID:         member.ID,
		Name:       member.Name,
		Email:      member.Email,
		Role:       api.Role(member.Role),
		SiteIds:    member.SiteIds,
		SiteNames:  siteNames.listFirstNames(member.SiteIds),
		Active:     member.Active,
		CreatedAt:  member.CreatedAt,
		LastUsedAt: member.LastUsedAt,
	}
}
