package main

import (
	"archive/zip"
	"context"
	"errors"
	"flag"
	"fmt"
	"io"

	"gocloud.dev/blob"

	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/config"
	"roundmark/server/internal/database"
	"roundmark/server/internal/evidence"
	"roundmark/server/internal/verification"
)

var errVerifyLogUsage = errors.New(`usage: roundmark verify-log [options] [EVIDENCE.zip]

Checks EVIDENCE.zip or, without it, the database at DATABASE_URL and the store at MEDIA_URL.

  -head CHAIN:SEQUENCE:HASH   also check that this chain head is still in its chain (repeatable)
  -earlier-export FILE.zip    the same for every chain head in an earlier export (repeatable)`)

// runVerifyLog prints what it verified to output, or returns the first mismatch.
func runVerifyLog(ctx context.Context, args []string, output io.Writer) error {
	archivePath, earlierHeads, err := parseVerifyLogArgs(args)
	if err != nil {
		return err
	}
	var result verification.Result
	if archivePath == "" {
		result, err = verifyDatabase(ctx, earlierHeads)
	} else {
		result, err = verifyArchive(archivePath, earlierHeads)
	}
	if mismatch, isMismatch := errors.AsType[*verification.MismatchError](err); isMismatch {
		return fmt.Errorf("NOT VERIFIED: %w", mismatch)
	}
	if err != nil {
		return err
	}

	for _, head := range result.Heads {
		fmt.Fprintf(output, "Chain head: %s\n", head)
	}
	fmt.Fprintf(output, "Verified. Log entries: %d, runs: %d, issues: %d, photo files: %d, earlier heads: %d\n",
		result.EntryCount, result.RunCount, result.IssueCount, result.PhotoCount, len(earlierHeads))
	return nil
}

func parseVerifyLogArgs(args []string) (archivePath string, earlierHeads []auditlog.Head, err error) {
	flags := flag.NewFlagSet("verify-log", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.Func("head", "", func(text string) error {
		var head auditlog.Head
		err := head.UnmarshalText([]byte(text))
		earlierHeads = append(earlierHeads, head)
		return err
	})
	flags.Func("earlier-export", "", func(path string) error {
		heads, err := readArchiveHeads(path)
		earlierHeads = append(earlierHeads, heads...)
		return err
	})
	if err := flags.Parse(args); err != nil || flags.NArg() > 1 {
		return "", nil, errors.Join(err, errVerifyLogUsage)
	}
	return flags.Arg(0), earlierHeads, nil
}

func readArchiveHeads(path string) ([]auditlog.Head, error) {
	archive, err := zip.OpenReader(path)
	if err != nil {
		return nil, err
	}
	defer archive.Close()
	manifest, err := verification.ReadManifest(&archive.Reader)
	return database.MapRows(manifest.Sites, func(site evidence.ManifestSite) auditlog.Head { return site.ChainHead }), err
}

func verifyArchive(path string, earlierHeads []auditlog.Head) (verification.Result, error) {
	archive, err := zip.OpenReader(path)
	if err != nil {
		return verification.Result{}, fmt.Errorf("read evidence export: %w", err)
	}
	defer archive.Close()
	return verification.VerifyArchive(&archive.Reader, earlierHeads)
}

func verifyDatabase(ctx context.Context, earlierHeads []auditlog.Head) (verification.Result, error) {
	settings, err := config.LoadStorage()
	if err != nil {
		return verification.Result{}, err
	}
	bucket, err := blob.OpenBucket(ctx, settings.MediaURL)
	if err != nil {
		return verification.Result{}, fmt.Errorf("open MEDIA_URL: %w", err)
	}
	defer bucket.Close()
	pool, err := database.OpenPool(ctx, settings.DatabaseURL)
	if err != nil {
		return verification.Result{}, err
	}
	defer pool.Close()
	return verification.VerifyDatabase(ctx, pool, bucket, earlierHeads)
}
