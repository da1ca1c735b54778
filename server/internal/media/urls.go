package media

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/database"
)

const remoteURLPrefix = "/media/"

func buildRemoteURL(mediaID uuid.UUID) string {
	return remoteURLPrefix + mediaID.String()
}

// FindTrainingFiles returns the content type of each of mediaURLs that is the remoteUrl of a training
// file of the organisation. Any other URL is absent from the result.
func FindTrainingFiles(
	ctx context.Context, queries *database.Queries, orgID uuid.UUID, mediaURLs []string,
) (map[string]string, error) {
	params := database.ListTrainingFileTypesParams{OrgID: orgID}
	for _, mediaURL := range mediaURLs {
		if fileID, err := uuid.Parse(strings.TrimPrefix(mediaURL, remoteURLPrefix)); err == nil {
			params.Ids = append(params.Ids, fileID)
		}
	}
	files, err := queries.ListTrainingFileTypes(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list %d training files: %w", len(params.Ids), err)
	}
	contentTypesByURL := make(map[string]string, len(files))
	for _, file := range files {
		contentTypesByURL[buildRemoteURL(file.ID)] = file.ContentType
	}
	return contentTypesByURL, nil
}
