package issues

import (
	"context"
	"fmt"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

// ListMissingRecords returns the IDs that name none of the caller's issues, comments and uploaded
// photos, and no status change in their organisation.
func (h Handler) ListMissingRecords(
	ctx context.Context, request api.ListMissingRecordsRequestObject,
) (api.ListMissingRecordsResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	missingIDs, err := database.New(h.Pool).ListMissingRecordIDs(ctx, database.ListMissingRecordIDsParams{
		Ids: request.Body.Ids, MemberID: member.ID, OrgID: member.OrgID,
	})
	if err != nil {
		return nil, fmt.Errorf("look up %d record IDs: %w", len(request.Body.Ids), err)
	}
	return api.ListMissingRecords200JSONResponse{Ids: missingIDs}, nil
}
