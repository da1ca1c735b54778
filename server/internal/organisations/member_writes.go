package organisations

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/schedules"
)

// MemberChange updates one member. A nil field keeps the stored value.
type MemberChange struct {
	ID      uuid.UUID
	Name    *string
	Role    *api.Role
	SiteIDs *[]uuid.UUID
	Active  *bool
}

// UpdateMembers applies changes, which name distinct members, and brings upcoming assignments into
// line with them. It refuses to leave the organisation without an active admin, but does not check
// caller's role. It returns the members in the order of changes.
func UpdateMembers(
	ctx context.Context, tx *auditlog.Transaction, caller access.Member, changes []MemberChange,
) ([]database.MemberDetail, error) {
	storedMembers, err := lockChangedMembers(ctx, tx, caller, changes)
	if err != nil {
		return nil, err
	}
	members := make([]database.MemberDetail, len(changes))
	var rescheduledIDs []uuid.UUID
	removesAdmin := false
	for index, change := range changes {
		previous, found := storedMembers[change.ID]
		if !found {
			return nil, apperror.NewNotFoundError("not_found", "member %s does not exist", change.ID)
		}
		member, err := applyMemberChange(previous, change)
		if err != nil {
			return nil, err
		}
		members[index] = member
		recordMemberUpdate(tx, previous, member)
		if !hasSameAccess(previous, member) {
			rescheduledIDs = append(rescheduledIDs, member.ID)
		}
		removesAdmin = removesAdmin || (isActiveAdmin(previous) && !isActiveAdmin(member))
	}
	if err := storeMembers(ctx, tx, members); err != nil {
		return nil, err
	}
	if removesAdmin {
		if err := requireActiveAdmin(ctx, tx); err != nil {
			return nil, err
		}
	}
	if len(rescheduledIDs) == 0 {
		return members, nil
	}
	return members, schedules.Reconcile(ctx, tx, schedules.Scope{MemberIDs: rescheduledIDs})
}

// insertActorAsMember stores the membership that tx's actor names: a new member is the author of
// their own first audit entries.
func insertActorAsMember(
	ctx context.Context, tx *auditlog.Transaction, userID uuid.UUID, input api.MemberInput,
) (database.Member, error) {
	member, err := tx.CreateMember(ctx, database.CreateMemberParams{
		ID: *tx.MemberID, OrgID: tx.OrgID, UserID: userID, Name: input.Name, Role: string(input.Role), Now: tx.Now,
	})
	if err != nil {
		return member, fmt.Errorf("create member: %w", err)
	}
	err = tx.SetMemberSites(ctx, database.SetMemberSitesParams{
		OrgID: tx.OrgID, MemberID: member.ID, SiteIds: input.SiteIds, Now: tx.Now,
	})
	if err != nil {
		return member, fmt.Errorf("set sites of member %s: %w", member.ID, err)
	}
	tx.RecordChange(auditlog.Entry{
		Entity:   auditlog.EntityMember,
		EntityID: member.ID,
		Action:   auditlog.ActionCreated,
		Diff: auditlog.Diff{
			"name": {To: member.Name}, "role": {To: member.Role}, "siteIds": {To: normaliseSiteIDs(input.SiteIds)},
		},
	})
	return member, schedules.Reconcile(ctx, tx, schedules.Scope{MemberIDs: []uuid.UUID{member.ID}})
}

// lockChangedMembers returns the stored members, after an access check of every ID in changes.
func lockChangedMembers(
	ctx context.Context, tx *auditlog.Transaction, caller access.Member, changes []MemberChange,
) (map[uuid.UUID]database.MemberDetail, error) {
	if err := LockOrganisation(ctx, tx); err != nil {
		return nil, err
	}
	// Clearing a push token locks the member's row against the inserts of the assignment generator.
	if err := assignments.LockScheduling(ctx, tx); err != nil {
		return nil, err
	}
	var memberIDs, siteIDs []uuid.UUID
	for _, change := range changes {
		memberIDs = append(memberIDs, change.ID)
		if change.SiteIDs != nil {
			siteIDs = append(siteIDs, *change.SiteIDs...)
		}
	}
	if _, err := caller.LoadSites(ctx, tx.Queries, normaliseSiteIDs(siteIDs)); err != nil {
		return nil, err
	}
	members, err := tx.ListMemberDetailsByID(ctx, memberIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d members: %w", len(memberIDs), err)
	}
	membersByID := make(map[uuid.UUID]database.MemberDetail, len(members))
	for _, member := range members {
		if err := caller.CheckOrganisation(member.OrgID); err != nil {
			return nil, err
		}
		membersByID[member.ID] = member
	}
	return membersByID, nil
}

func applyMemberChange(member database.MemberDetail, change MemberChange) (database.MemberDetail, error) {
	if change.Name != nil {
		name, err := validateName("name", *change.Name)
		if err != nil {
			return member, err
		}
		member.Name = name
	}
	if change.Role != nil {
		member.Role = string(*change.Role)
	}
	if change.SiteIDs != nil {
		member.SiteIds = normaliseSiteIDs(*change.SiteIDs)
	}
	if change.Active != nil {
		member.Active = *change.Active
	}
	return member, nil
}

func storeMembers(ctx context.Context, tx *auditlog.Transaction, members []database.MemberDetail) error {
	var rows database.UpdateMemberRowsParams
	sites := database.ReplaceSitesOfMembersParams{OrgID: tx.OrgID, Now: tx.Now}
	for _, member := range members {
		rows.Ids = append(rows.Ids, member.ID)
		rows.Names = append(rows.Names, member.Name)
		rows.Roles = append(rows.Roles, member.Role)
		rows.ActiveFlags = append(rows.ActiveFlags, member.Active)
		sites.MemberIds = append(sites.MemberIds, member.ID)
		for _, siteID := range member.SiteIds {
			sites.PairMemberIds = append(sites.PairMemberIds, member.ID)
			sites.PairSiteIds = append(sites.PairSiteIds, siteID)
		}
	}
	if err := tx.UpdateMemberRows(ctx, rows); err != nil {
		return fmt.Errorf("update %d members: %w", len(members), err)
	}
	if err := tx.ReplaceSitesOfMembers(ctx, sites); err != nil {
		return fmt.Errorf("replace sites of %d members: %w", len(members), err)
	}
	return nil
}

func requireActiveAdmin(ctx context.Context, tx *auditlog.Transaction) error {
	hasAdmin, err := tx.HasActiveAdmin(ctx, tx.OrgID)
	if err != nil {
		return fmt.Errorf("find an active admin: %w", err)
	}
	if !hasAdmin {
		return apperror.NewConflictError("last_admin", "organisation must keep one active admin")
	}
	return nil
}

func recordMemberUpdate(tx *auditlog.Transaction, previous, member database.MemberDetail) {
	diff := auditlog.Diff{}
	diff.AddChange("name", previous.Name, member.Name)
	diff.AddChange("role", previous.Role, member.Role)
	diff.AddChange("siteIds", previous.SiteIds, member.SiteIds)
	diff.AddChange("active", previous.Active, member.Active)
	if len(diff) > 0 {
		tx.RecordChange(auditlog.Entry{
			Entity: auditlog.EntityMember, EntityID: member.ID, Action: auditlog.ActionUpdated, Diff: diff,
		})
	}
}

func hasSameAccess(a, b database.MemberDetail) bool {
	return a.Role == b.Role && a.Active == b.Active && slices.Equal(a.SiteIds, b.SiteIds)
}

func isActiveAdmin(member database.MemberDetail) bool {
	return member.Active && api.Role(member.Role) == api.RoleAdmin
}
