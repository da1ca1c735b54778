package imports

import (
	"context"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
	"roundmark/server/internal/imports/procedure"
)

// PreviewProcedureImport returns the template content of the uploaded procedure.
func (h Handler) PreviewProcedureImport(
	ctx context.Context, request api.PreviewProcedureImportRequestObject,
) (api.PreviewProcedureImportResponseObject, error) {
	if _, err := access.RequireMember(ctx, access.ManagerRoles); err != nil {
		return nil, err
	}
	input, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	source, err := readProcedure(input)
	if err != nil {
		return nil, err
	}
	preview, err := procedure.BuildPreview(source, input.Name, columns.Choices(request.Params))
	if err != nil {
		return nil, err
	}
	return api.PreviewProcedureImport200JSONResponse(preview), nil
}

func readProcedure(input upload) (document.Document, error) {
	if input.isPastedText {
		return document.ParseText(string(input.Content))
	}
	return document.ReadFile(input.File)
}
