package imports

import (
	"context"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
)

// The byte order mark makes Excel open and save the files as UTF-8.
const (
	siteSample = "\uFEFF" + `Code,Name,Time zone
LDN-01,London Bridge,Europe/London
MAN-02,Manchester Piccadilly,Europe/London
NYC-03,New York Midtown,America/New_York
`
	memberSample = "\uFEFF" + `Email,Name,Role,Sites
amara.okafor@example.com,Amara Okafor,Worker,LDN-01
tom.reyes@example.com,Tom Reyes,Auditor,MAN-02
mei.lin@example.com,Mei Lin,Manager,"LDN-01, MAN-02"
sam.patel@example.com,Sam Patel,Executive,
`
)

// GetSiteImportSample returns a file that ApplySiteImport accepts.
func (h Handler) GetSiteImportSample(
	ctx context.Context, _ api.GetSiteImportSampleRequestObject,
) (api.GetSiteImportSampleResponseObject, error) {
	if _, err := access.RequireMember(ctx, access.AdminRoles); err != nil {
		return nil, err
	}
	return api.GetSiteImportSample200JSONResponse{FileName: "roundmark-sites.csv", Content: siteSample}, nil
}

// GetMemberImportSample returns a file that ApplyMemberImport accepts once the sample sites exist.
func (h Handler) GetMemberImportSample(
	ctx context.Context, _ api.GetMemberImportSampleRequestObject,
) (api.GetMemberImportSampleResponseObject, error) {
	if _, err := access.RequireMember(ctx, access.AdminRoles); err != nil {
		return nil, err
	}
	return api.GetMemberImportSample200JSONResponse{FileName: "roundmark-members.csv", Content: memberSample}, nil
}
