package exports

import (
	"cmp"
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/gcerrors"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/evidence"
	"roundmark/server/internal/media"
	"roundmark/server/internal/templates"
)

//go:embed archive_readme.txt
var archiveReadme string

// DownloadEvidence streams the records, their photos and the sites' audit logs as a ZIP file.
func (h Handler) DownloadEvidence(
	ctx context.Context, request api.DownloadEvidenceRequestObject,
) (api.DownloadEvidenceResponseObject, error) {
	filter, err := h.authoriseFilter(ctx, api.GetExportSummaryParams(request.Params))
	if err != nil {
		return nil, err
	}
	counts, err := h.countRecords(ctx, filter)
	if err != nil {
		return nil, err
	}
	if err := checkArchiveLimits(counts); err != nil {
		return nil, err
	}
	archive := &archiveExport{Handler: h, filter: filter, versionIDs: map[uuid.UUID]bool{}}
	if archive.runBatches, err = h.selectRuns(ctx, filter); err != nil {
		return nil, err
	}
	if archive.issueBatches, err = h.selectIssues(ctx, filter); err != nil {
		return nil, err
	}
	return download{
		fileName:    filter.buildFileName("evidence", ".zip"),
		contentType: "application/zip",
		writeBody:   func(w io.Writer) error { return archive.writeArchive(ctx, w) },
	}, nil
}

// archiveExport is the state of one evidence download.
type archiveExport struct {
	Handler
	filter                   filter
	runBatches, issueBatches batchesBySite

	zip    *zipWriter
	tables *tableSpool
	// These three grow as the sites are written.
	sites      []evidence.ManifestSite
	versionIDs map[uuid.UUID]bool
	photos     []archivePhoto
}

type archivePhoto struct {
	path, storageKey string
}

func (a *archiveExport) writeArchive(ctx context.Context, w io.Writer) (err error) {
	if a.tables, err = createTableSpool(); err != nil {
		return err
	}
	defer func() { err = cmp.Or(err, a.tables.removeFiles()) }()
	a.zip = newZipWriter(w, a.Clock.Now())

	for _, site := range a.filter.sites {
		if err := a.writeSite(ctx, toEvidenceSite(site)); err != nil {
			return err
		}
	}
	if err := a.writeTemplateVersions(ctx); err != nil {
		return err
	}
	if err := a.tables.copyFiles(a.zip); err != nil {
		return err
	}
	if err := a.writePhotos(ctx); err != nil {
		return err
	}
	if err := a.zip.copyFile(evidence.ReadmePath, strings.NewReader(archiveReadme)); err != nil {
		return err
	}
	return a.zip.closeWithManifest(evidence.Manifest{
		FormatVersion:    evidence.FormatVersion,
		OrganisationID:   a.filter.member.OrgID,
		OrganisationName: a.filter.member.OrganisationName,
		ExportedAt:       a.zip.modifiedAt,
		ExportedBy:       a.filter.member.Name,
		From:             a.filter.from.Format(time.DateOnly),
		To:               a.filter.to.Format(time.DateOnly),
		TemplateIDs:      a.filter.templateIDs,
		Sites:            a.sites,
	})
}

// writeSite reads the chain head, then the records, then the log. In that order each record
// reflects every entry up to the head, and the log holds every entry that a record reflects,
// whatever is written at the site in the meantime.
func (a *archiveExport) writeSite(ctx context.Context, site evidence.Site) error {
	queries := database.New(a.Pool)
	head, err := auditlog.GetHead(ctx, queries, site.ID)
	if err != nil {
		return err
	}
	a.sites = append(a.sites, evidence.ManifestSite{Site: site, ChainHead: head})
	if err := a.writeRuns(ctx, site); err != nil {
		return err
	}
	if err := a.writeIssues(ctx, site); err != nil {
		return err
	}
	return a.zip.encodeFile(evidence.GetSitePath(site.ID, evidence.AuditLogFileName), func(encoder *json.Encoder) error {
		return auditlog.ReadChain(ctx, queries, site.ID, func(entry database.AuditLog) error {
			return encoder.Encode(evidence.LogEntry(entry))
		})
	})
}

func (a *archiveExport) writeRuns(ctx context.Context, site evidence.Site) error {
	return a.zip.encodeFile(evidence.GetSitePath(site.ID, evidence.RunsFileName), func(encoder *json.Encoder) error {
		for _, runIDs := range a.runBatches[site.ID] {
			runs, err := loadBatch(ctx, a.Pool, evidence.LoadRuns, runIDs)
			if err != nil {
				return err
			}
			for _, run := range runs {
				a.versionIDs[run.TemplateVersionID] = true
				a.addPhotos(run.Photos)
				if err := encoder.Encode(run); err != nil {
					return err
				}
			}
			if err := a.tables.appendRuns(site, runs); err != nil {
				return err
			}
		}
		return nil
	})
}

func (a *archiveExport) writeIssues(ctx context.Context, site evidence.Site) error {
	return a.zip.encodeFile(evidence.GetSitePath(site.ID, evidence.IssuesFileName), func(encoder *json.Encoder) error {
		for _, issueIDs := range a.issueBatches[site.ID] {
			issues, err := loadBatch(ctx, a.Pool, evidence.LoadIssues, issueIDs)
			if err != nil {
				return err
			}
			for _, issue := range issues {
				a.addPhotos(issue.Photos)
				if err := encoder.Encode(issue); err != nil {
					return err
				}
			}
			if err := a.tables.appendIssues(site, issues); err != nil {
				return err
			}
		}
		return nil
	})
}

func (a *archiveExport) addPhotos(photos []evidence.Photo) {
	for _, photo := range photos {
		if photo.Path != "" {
			a.photos = append(a.photos, archivePhoto{path: photo.Path, storageKey: photo.StorageKey})
		}
	}
}

func (a *archiveExport) writeTemplateVersions(ctx context.Context) error {
	return a.zip.encodeFile(evidence.TemplateVersionsPath, func(encoder *json.Encoder) error {
		for versionID := range a.versionIDs {
			version, err := templates.LoadVersion(ctx, database.New(a.Pool), versionID)
			if err != nil {
				return err
			}
			if err := encoder.Encode(version.TemplateVersion); err != nil {
				return err
			}
		}
		return nil
	})
}

// writePhotos lists the files that the media store no longer has, so that one lost file does not
// prevent the export of every other record. Any other store error may be temporary, and is returned.
func (a *archiveExport) writePhotos(ctx context.Context) error {
	var missingPaths []string
	for _, photo := range a.photos {
		err := a.writePhoto(ctx, photo)
		if gcerrors.Code(err) == gcerrors.NotFound {
			missingPaths = append(missingPaths, photo.path)
		} else if err != nil {
			return err
		}
	}
	if len(missingPaths) == 0 {
		return nil
	}
	return a.zip.copyFile(evidence.MissingPhotosPath, strings.NewReader(strings.Join(missingPaths, "\n")+"\n"))
}

func (a *archiveExport) writePhoto(ctx context.Context, photo archivePhoto) error {
	content, err := media.OpenObject(ctx, a.MediaBucket, photo.storageKey)
	if err != nil {
		return fmt.Errorf("open %s: %w", photo.path, err)
	}
	defer content.Close()
	return a.zip.copyFile(photo.path, content)
}
